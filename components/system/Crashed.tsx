import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { BrandedPage } from '@/components/layout/BrandedPage';
import { SupportPage } from '@/components/support/SupportPage';
import { Button } from '@/components/ui';
import { useBackgroundSync } from '@/hooks/till/useBackgroundSync';

/** Shows Support in place, since the navigator may be what crashed. */
export function Crashed({ retry }: { retry(): unknown }) {
  const [askingForHelp, setAskingForHelp] = useState(false);
  useBackgroundSync();

  useEffect(() => SplashScreen.hide(), []);

  if (askingForHelp) return <SupportPage topic="crash" onBack={() => setAskingForHelp(false)} />;
  return (
    <BrandedPage
      title="Something went wrong"
      text="Every stamp you have given is safe, on this device or on the server."
    >
      <Button label="Try again" onPress={retry} />
      <Button
        kind="secondary"
        icon="help-circle-outline"
        label="Contact support"
        onPress={() => setAskingForHelp(true)}
      />
    </BrandedPage>
  );
}
