import { router } from 'expo-router';
import { Button, Notice } from '@/components/ui';
import { useTill } from '@/hooks/till/useTill';
import { counted, customerName } from '@/lib/text/format';

/** For the paywall, to which a stamp has just led. */
export function KeptStamps() {
  const till = useTill();
  const kept = till.attention().refused.filter(({ canGiveAgain }) => canGiveAgain);
  const [only, ...others] = new Set(kept.map(({ action }) => action.serial));
  if (!only) return null;

  const whose = others.length ? counted(others.length + 1, 'customer') : customerName(till.card(only));
  return (
    <Notice
      kind="warning"
      title={others.length ? 'Stamps not added' : 'Stamp not added'}
      text={`Kept for ${whose}. ${till.canStamp() ? 'Tap' : 'Once the subscription is renewed, tap'} Give again in Activity.`}
    >
      {till.canStamp() && (
        <Button small label="Open Activity" onPress={() => router.dismissTo('/activity')} />
      )}
    </Notice>
  );
}
