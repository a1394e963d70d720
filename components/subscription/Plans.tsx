import { View } from 'react-native';
import type { Plan } from '@rules/plans';
import { Button, Card, Group, Loaded, Meta, Notice, Row, Text } from '@/components/ui';
import { useCheckout } from '@/hooks/data/useBilling';
import { useTask } from '@/hooks/platform/useTask';
import { type Billing, STORES } from '@/lib/billing/billing';
import { checkoutResult } from '@/lib/billing/words';
import { openLink } from '@/lib/platform/open-link';
import { deviceStoreName } from '@/lib/platform/store-name';
import type { Subscription } from '@/lib/shop/membership';
import { isOnHold, isPaying, PLAN_NAMES } from '@/lib/shop/subscription';

const PERIODS = { monthly: 'a month', yearly: 'a year' };

interface Props {
  billing: Billing;
  subscription: Subscription;
  now: number;
}

export function Plans({ billing, subscription, now }: Props) {
  const { plans, checkout } = useCheckout(billing);
  const visit = useTask(openLink);
  const { manageUrl, paymentUrl, switching } = STORES[billing.store];
  const [paying, onHold] = [isPaying(subscription), isOnHold(subscription)];
  const elsewhere = (paying || onHold) && (subscription.store ?? billing.store) !== billing.store;
  const mark = (plan: Plan) =>
    paying &&
    (plan === subscription.plan ? 'Your plan' : plan === subscription.renews_as && 'Your next plan');

  return (
    <>
      <Notice kind="error" text={checkout.error ?? visit.error} />
      {checkout.done && <Notice reveal {...checkoutResult(subscription, now)} />}
      {!elsewhere && (onHold || subscription.status === 'grace') && (
        <Button label="Update payment method" icon="open-outline" onPress={() => visit.run(paymentUrl)} />
      )}
      <Notice
        kind="info"
        title="Managed where it was bought"
        text={
          elsewhere &&
          `This plan is billed by the store on the phone that bought it, not by ${deviceStoreName}. Change it, cancel it or update its payment there.`
        }
      />
      <Notice
        kind="warning"
        text={
          onHold && 'The store may still charge for the plan on hold. Cancel it before you buy a new one.'
        }
      />
      {!(paying && elsewhere) && (
        <>
          <Loaded query={plans}>
            {(offers) =>
              offers.map(({ plan, price }) => (
                <Card key={plan}>
                  <View>
                    <Text variant="label" tone="secondary">
                      {PLAN_NAMES[plan]}
                    </Text>
                    <Text variant="title">{`${price} ${PERIODS[plan]}`}</Text>
                  </View>
                  {mark(plan) ? (
                    <Text variant="row" tone="accentText">
                      {mark(plan)}
                    </Text>
                  ) : (
                    <Button
                      label={`${paying ? 'Switch to' : 'Subscribe'} ${plan}`}
                      kind={paying || onHold ? 'secondary' : 'primary'}
                      busy={checkout.busyWith === plan}
                      disabled={checkout.busy && checkout.busyWith !== plan}
                      onPress={() => checkout.run(plan)}
                    />
                  )}
                </Card>
              ))
            }
          </Loaded>
          <Meta>
            {paying ? switching : 'A plan starts at once.'} Plans renew automatically until you cancel in{' '}
            {deviceStoreName}.
          </Meta>
        </>
      )}
      <Group>
        <Row
          label="Restore purchases"
          detail={checkout.busyWith === 'restore' ? 'Asking the store…' : undefined}
          onPress={() => checkout.run('restore')}
        />
        {!elsewhere && <Row label="Manage subscription" leavesApp onPress={() => visit.run(manageUrl)} />}
      </Group>
    </>
  );
}
