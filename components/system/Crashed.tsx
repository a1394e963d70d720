import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { BrandedPage } from '@/components/layout/BrandedPage';
import { SupportPage } from '@/components/support/SupportPage';
import { Button } from '@/components/ui';
import { useBackgroundSync } from '@/hooks/till/useBackgroundSync';
import { logError } from '@/lib/error-log';
import { Fault } from '@/lib/fault';

/** Shows Support in place, since the navigator may be what crashed. */
export function Crashed({ error, retry }: { error?: Error; retry(): unknown }) {
  const [askingForHelp, setAskingForHelp] = useState(false);
  useBackgroundSync();

  useEffect(() => {
    if (error) logError(new Fault('crash', 'A screen crashed.', error), 'screen');
    SplashScreen.hide();
  }, [error]);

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
