import { View } from 'react-native';
import type { Plan } from '@rules/plans';
import { LegalLinks } from '@/components/account/LegalLinks';
import { Button, Card, Group, Loaded, Meta, Notice, Row, Text } from '@/components/ui';
import { useBilling } from '@/hooks/data/useBilling';
import { useTask } from '@/hooks/platform/useTask';
import { type Billing, STORES } from '@/lib/billing/billing';
import { openLink } from '@/lib/platform/open-link';
import { deviceStoreName } from '@/lib/platform/store-name';
import { PLAN_NAMES } from '@/lib/shop/subscription';

const PERIODS = { monthly: 'a month', yearly: 'a year' };

export function Plans({ billing, current }: { billing: Billing; current: Plan | null }) {
  const { plans, checkout } = useBilling(billing);
  const visit = useTask(openLink);

  return (
    <>
      <Notice kind="error" text={checkout.error ?? visit.error} />
      <Notice kind="success" text={checkout.done && current !== null && 'Your subscription is up to date.'} />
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
              {plan === current ? (
                <Text variant="row" tone="accentText">
                  Your plan
                </Text>
              ) : (
                <Button
                  label={`${current ? 'Switch to' : 'Subscribe'} ${plan}`}
                  busy={checkout.busy}
                  onPress={() => checkout.run(plan)}
                />
              )}
            </Card>
          ))
        }
      </Loaded>
      <Meta>A plan starts at once, and renews automatically until you cancel it in {deviceStoreName}.</Meta>
      <Group>
        <Row label="Restore purchases" onPress={() => checkout.run('restore')} />
        <Row
          label="Manage subscription"
          leavesApp
          onPress={() => visit.run(STORES[billing.store].manageUrl)}
        />
      </Group>
      <LegalLinks />
    </>
  );
}
