import { router } from 'expo-router';
import clamp from 'lodash/clamp';
import { useEffect } from 'react';
import { View } from 'react-native';
import { stepBack } from '@/components/layout/Frame';
import { LeaveGuard } from '@/components/layout/LeaveGuard';
import { Page } from '@/components/layout/Page';
import { Button, Field, type FieldProps, IconButton, Loaded, Notice, Text } from '@/components/ui';
import { useCorrection } from '@/hooks/data/useCorrection';
import { type Customer, useCustomer } from '@/hooks/data/useCustomers';
import { LARGEST_CORRECTION } from '@/lib/customers/mending';
import { customerName } from '@/lib/text/format';
import { Preview } from './Preview';

type DifferenceProps = FieldProps & {
  unit: string;
  amount: number;
  held: number;
  onChangeText(text: string): void;
};

/** A number with its sign, typed or stepped. The steps stop at taking away all that is `held`. */
function Difference({ unit, amount, held, ...field }: DifferenceProps) {
  function step(by: number) {
    const next = clamp(amount + by, -held, LARGEST_CORRECTION);
    field.onChangeText(next > 0 ? `+${next}` : `${next}`);
  }
  return (
    <Field
      keyboardType="numbers-and-punctuation"
      selectTextOnFocus
      trail={
        <View style={{ flexDirection: 'row' }}>
          <IconButton
            repeats
            icon="remove"
            label={`Fewer ${unit}`}
            disabled={amount <= -held}
            onPress={() => step(-1)}
          />
          <IconButton repeats icon="add" label={`More ${unit}`} onPress={() => step(1)} />
        </View>
      }
      {...field}
    />
  );
}

const MAY_BE_SAVED = {
  title: 'Leave without an answer?',
  text: "The correction may have been saved. Look in the card's history before you make it again.",
  action: 'Leave',
};

function CorrectionForm({ customer }: { customer: Customer }) {
  const { form, before, change, after, needsSubscription, touched, saved, unanswered } =
    useCorrection(customer);
  useEffect(() => {
    if (saved) stepBack();
  }, [saved]);

  const difference = (unit: 'stamps' | 'rewards', held: number) => {
    const field = form.field(unit);
    const short = change[unit] < -held && `The card has ${held ? `only ${held}` : 'none'} to take away.`;
    return { ...field, unit, held, amount: change[unit], error: short || field.error };
  };

  return (
    <>
      <Text tone="secondary">For {customerName(customer)}. The pass and the tills follow.</Text>
      <Difference label="Stamps to add or take away" {...difference('stamps', before.stamps)} />
      <Difference
        label="Rewards to add or take away"
        {...difference('rewards', after.rewards_open - change.rewards)}
      />
      <Preview goal={before.stamp_goal} cards={[{ label: 'Now', card: before }]} result={after} />
      <Field label="Reason" hint="It shows in the card's history, to staff too." {...form.field('reason')} />
      <Notice kind="error" text={!needsSubscription && form.error} />
      <Notice
        kind="warning"
        text={needsSubscription && 'Adding needs a subscription. You can still take away.'}
      >
        <Button kind="secondary" small label="See plans" onPress={() => router.navigate('/subscription')} />
      </Notice>
      <Button label="Save correction" busy={form.busy} disabled={needsSubscription} onPress={form.submit} />
      <LeaveGuard unsaved={touched && !saved} {...(unanswered && MAY_BE_SAVED)} />
    </>
  );
}

export function CorrectCard({ id }: { id: string }) {
  return (
    <Page title="Correct this card">
      <Loaded query={useCustomer(id)}>{(customer) => <CorrectionForm customer={customer} />}</Loaded>
    </Page>
  );
}
