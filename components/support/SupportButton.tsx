import { router } from 'expo-router';
import { Button } from '@/components/ui';
import type { SupportEntry } from '@/lib/support/topics';

/** Never two pages of it, since the older would still show a message that the newer handed over. */
export const openSupport = (entry: SupportEntry = {}) =>
  router.navigate({ pathname: '/support', params: { ...entry } }, { dangerouslySingular: true });

export function SupportButton(entry: SupportEntry) {
  return (
    <Button
      kind="quiet"
      icon="help-circle-outline"
      label="Contact support"
      onPress={() => openSupport(entry)}
    />
  );
}
