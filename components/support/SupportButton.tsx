import { router } from 'expo-router';
import { Button } from '@/components/ui';
import type { SupportEntry } from '@/hooks/support/useSupportDraft';

export const openSupport = (entry: SupportEntry = {}) =>
  router.navigate({ pathname: '/support', params: { ...entry } });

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
