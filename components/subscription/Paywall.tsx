import { useEffect } from 'react';
import { Page } from '@/components/layout/Page';
import { SupportButton } from '@/components/support/SupportButton';
import { KeptStamps } from '@/components/till/KeptStamps';
import { Card, Heading, Notice, Text } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { usePurchaseCatchUp } from '@/hooks/data/useBilling';
import { useTill } from '@/hooks/till/useTill';
import { deviceStoreName } from '@/lib/platform/store-name';
import { describeSubscription, statusAt } from '@/lib/shop/subscription';
import { billingFor } from '@/services/billing';
import { Plans } from './Plans';

const MEANINGS = {
  trial: 'After the trial, stamps and messages need a subscription. Rewards can always be redeemed.',
  active: 'Stamps and messages are on, for every device in your shop.',
  grace:
    'The store could not take the payment. Everything still works for now: please update your payment method.',
  expired:
    'Stamps and messages need a subscription. Rewards that customers have earned can still be redeemed.',
};

/** The subscription's own screen, and where a stamp or message leads once it has ended. */
export function Paywall() {
  const { isOwner } = useMembership();
  const till = useTill();
  const { id, subscription } = till.status.shop;
  const billing = billingFor(id);
  const status = statusAt(subscription, till.now());
  const paying = status === 'active' || status === 'grace';

  usePurchaseCatchUp();
  // It may have been renewed on another device.
  useEffect(() => void till.sync(), [till]);

  return (
    <Page title="Subscription">
      <KeptStamps />
      <Card style={{ gap: 4 }}>
        <Heading variant="bar" aria-live="polite">
          {describeSubscription(subscription, till.now())}
        </Heading>
        <Text tone="secondary">{MEANINGS[status]}</Text>
      </Card>
      {!isOwner ? (
        <Notice
          kind="info"
          text={status !== 'active' && 'Ask the owner to renew, under More → Subscription on their phone.'}
        />
      ) : billing ? (
        <Plans billing={billing} current={paying ? subscription.plan : null} />
      ) : (
        <Notice
          kind="info"
          text={`To subscribe or manage your plan, open the Stampfinch app from ${deviceStoreName}, and go to More → Subscription.`}
        />
      )}
      <SupportButton topic="subscription" />
    </Page>
  );
}
