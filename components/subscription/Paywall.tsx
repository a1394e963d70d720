import { useEffect } from 'react';
import { LegalLinks } from '@/components/account/LegalLinks';
import { Page } from '@/components/layout/Page';
import { SupportButton } from '@/components/support/SupportButton';
import { KeptStamps } from '@/components/till/KeptStamps';
import { Card, Heading, Notice, Text } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useBilling, usePurchaseCatchUp } from '@/hooks/data/useBilling';
import { useTill } from '@/hooks/till/useTill';
import { explainSubscription } from '@/lib/billing/words';
import { deviceStoreName } from '@/lib/platform/store-name';
import { describeSubscription, statusAt } from '@/lib/shop/subscription';
import { Plans } from './Plans';

const OWNER_MUST = { trial: 'subscribe', grace: 'update the payment method', expired: 'renew' };

/** The subscription's own screen, and where a stamp or message leads once it has ended. */
export function Paywall() {
  const { isOwner } = useMembership();
  const billing = useBilling();
  const till = useTill();
  const { subscription } = till.status.shop;
  const now = till.now();
  const status = statusAt(subscription, now);

  usePurchaseCatchUp();
  // It may have been renewed on another device.
  useEffect(() => void till.sync(), [till]);

  return (
    <Page title="Subscription">
      <KeptStamps />
      <Card style={{ gap: 4 }}>
        <Heading variant="bar" aria-live="polite">
          {describeSubscription(subscription, now)}
        </Heading>
        <Text tone="secondary">{explainSubscription(subscription, now)}</Text>
      </Card>
      {!isOwner ? (
        <Notice
          kind="info"
          text={
            status !== 'active' &&
            `Ask the owner to ${OWNER_MUST[status]}, under More → Subscription on their phone.`
          }
        />
      ) : billing ? (
        <Plans billing={billing} subscription={subscription} now={now} />
      ) : (
        <Notice
          kind="info"
          text={`To subscribe or manage your plan, open the Stampfinch app from ${deviceStoreName}, and go to More → Subscription.`}
        />
      )}
      <LegalLinks />
      <SupportButton topic="subscription" />
    </Page>
  );
}
