import { useState } from 'react';
import type { FaultCode } from '@rules/faults';
import { afterCorrection, typedDifference } from '@/lib/customers/mending';
import { codeOf, Fault } from '@/lib/fault';
import { newClientId } from '@/lib/platform/random';
import { FIELDS } from '@/lib/text/fields';
import { useForm } from '../platform/useForm';
import { useTill } from '../till/useTill';
import { type Customer, useCorrectCard, useReloadCustomer } from './useCustomers';

const SHAPE = { stamps: typedDifference, rewards: typedDifference, reason: FIELDS.reason };

// Each means that the card or the shop is no longer as the form showed it.
const REFUSALS: FaultCode[] = [
  'already_sent',
  'too_few_stamps',
  'no_reward',
  'subscription_expired',
  'card_removed',
  'card_replaced',
];

/** One correction of a card. It keeps its client_id until the server has answered, so a retry counts once. */
export function useCorrection(customer: Customer) {
  const till = useTill();
  const correct = useCorrectCard();
  const reload = useReloadCustomer(customer.id);
  const [client_id, setClientId] = useState(newClientId);
  const [outcome, setOutcome] = useState<'unanswered' | 'refused' | 'saved'>();
  const saved = outcome === 'saved';

  const form = useForm(
    SHAPE,
    async (values) => {
      if (!values.stamps && !values.rewards)
        throw new Fault('invalid', 'Change the stamps or the rewards first.');
      setOutcome('unanswered');
      await correct({ ...values, card_id: customer.id, client_id }).catch(async (error: unknown) => {
        if (!REFUSALS.includes(codeOf(error))) throw error;
        setOutcome('refused');
        setClientId(newClientId());
        await Promise.all([reload(), till.sync()]);
        throw error;
      });
      setOutcome('saved');
    },
    { stamps: '0', rewards: '0' },
  );

  // Once it is sent, the card may hold the correction, and the preview must not add it a second time.
  const [before, setBefore] = useState(customer);
  if (before !== customer && outcome !== 'unanswered' && !saved) setBefore(customer);

  const typed = (name: keyof typeof SHAPE) => form.field(name).value;
  const amount = (name: 'stamps' | 'rewards') => typedDifference.safeParse(typed(name)).data ?? 0;
  const change = { stamps: amount('stamps'), rewards: amount('rewards') };

  return {
    form,
    before,
    change,
    after: afterCorrection(before, change, before.stamp_goal),
    needsSubscription: (change.stamps > 0 || change.rewards > 0) && !till.canStamp(),
    touched: Boolean(change.stamps || change.rewards || typed('reason')),
    saved,
    unanswered: outcome === 'unanswered',
  };
}
