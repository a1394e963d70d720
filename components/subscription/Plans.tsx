import { View } from 'react-native';
import type { Plan } from '@rules/plans';
import { Button, Card, Group, Loaded, Meta, Notice, Row, Text } from '@/components/ui';
import { useBilling } from '@/hooks/data/useBilling';
import { useTask } from '@/hooks/platform/useTask';
import { type Billing, STORES } from '@/lib/billing/billing';
import { openLink } from '@/lib/platform/open-link';
import { settings } from '@/lib/platform/settings';
import { PLAN_NAMES } from '@/lib/shop/subscription';

const PERIODS = { monthly: 'a month', yearly: 'a year' };

export function Plans({ billing, current }: { billing: Billing; current: Plan | null }) {
  const { plans, checkout } = useBilling(billing);
  const visit = useTask(openLink);
  const { name, manageUrl } = STORES[billing.store];
  const links = {
    'Manage subscription': manageUrl,
    'Terms of use': settings.termsUrl,
    'Privacy policy': settings.privacyUrl,
  };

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
      <Meta>A plan starts at once, and renews automatically until you cancel it in {name}.</Meta>
      <Group>
        <Row label="Restore purchases" onPress={() => checkout.run('restore')} />
        {Object.entries(links).map(
          ([label, url]) => url && <Row key={label} label={label} leavesApp onPress={() => visit.run(url)} />,
        )}
      </Group>
    </>
  );
}
