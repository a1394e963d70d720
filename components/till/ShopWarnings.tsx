import { router } from 'expo-router';
import { Button, Icon, layout, Notice, Text, Touch } from '@/components/ui';
import { accountActions, useMembership } from '@/contexts/AccountContext';
import { useNow } from '@/hooks/platform/useNow';
import { usePalette } from '@/hooks/theme/usePalette';
import { useTill } from '@/hooks/till/useTill';
import { subscriptionWarning } from '@/lib/scan/status';
import { bannerShape } from './QueueBanner';

/** What Scan says of the subscription and the account, which is usually nothing. */
export function ShopWarnings() {
  const till = useTill();
  const { isOwner, notice } = useMembership();
  const { warningTint, hairline } = usePalette();
  useNow();
  const warning = subscriptionWarning(till.status, till.now());

  return (
    <>
      {warning && (
        <Touch
          onPress={() => router.navigate('/subscription')}
          style={[bannerShape, { backgroundColor: warningTint, borderColor: hairline }]}
        >
          <Icon name="hourglass-outline" tone="warning" />
          <Text variant="row" style={layout.fill}>
            {warning}
          </Text>
          <Text variant="label" tone="warning">
            {isOwner ? 'See plans' : 'Tell the owner'}
          </Text>
        </Touch>
      )}
      <Notice kind="warning" text={notice}>
        <Button kind="secondary" small label="OK" onPress={accountActions.dismissNotice} />
      </Notice>
    </>
  );
}
