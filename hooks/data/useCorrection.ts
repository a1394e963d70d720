import { useState } from 'react';
import { afterCorrection, typedDifference } from '@/lib/customers/mending';
import { codeOf, Fault } from '@/lib/fault';
import { newClientId } from '@/lib/platform/random';
import { FIELDS } from '@/lib/text/fields';
import { useForm } from '../platform/useForm';
import { useTill } from '../till/useTill';
import { type Customer, useCorrectCard, useReloadCustomer } from './useCustomers';

const SHAPE = { stamps: typedDifference, rewards: typedDifference, reason: FIELDS.reason };

/** One correction of a card. Every try goes under the same client_id, so a retry counts once. */
export function useCorrection(customer: Customer) {
  const till = useTill();
  const correct = useCorrectCard();
  const reload = useReloadCustomer(customer.id);
  const [client_id, setClientId] = useState(newClientId);
  const [saved, setSaved] = useState(false);

  const form = useForm(
    SHAPE,
    async (values) => {
      if (!values.stamps && !values.rewards)
        throw new Fault('invalid', 'Change the stamps or the rewards first.');
      await correct({ ...values, card_id: customer.id, client_id }).catch(async (refusal: unknown) => {
        const code = codeOf(refusal);
        if (code === 'already_sent') setClientId(newClientId());
        if (code === 'subscription_expired') await till.sync();
        if (['already_sent', 'too_few_stamps', 'no_reward'].includes(code)) await reload();
        throw refusal;
      });
      setSaved(true);
    },
    { stamps: '0', rewards: '0' },
  );

  // A save loads the card again, and the preview must not add the correction to that a second time.
  const [before, setBefore] = useState(customer);
  if (before !== customer && !form.busy && !saved) setBefore(customer);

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
  };
}
