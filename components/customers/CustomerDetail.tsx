import { View } from 'react-native';
import { cardCode } from '@rules/codes';
import { CardState } from '@/components/card/CardState';
import { BackFrame } from '@/components/layout/Frame';
import { LeaveGuard } from '@/components/layout/LeaveGuard';
import { Page } from '@/components/layout/Page';
import { PagedList } from '@/components/layout/PagedList';
import { Button, Empty, Field, Heading, Loaded, Meta, Row, Section } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import {
  type Customer,
  type HistoryEvent,
  useCustomer,
  useHistory,
  useRename,
} from '@/hooks/data/useCustomers';
import { useForm } from '@/hooks/platform/useForm';
import { useOpenIfSubscribed, useShop } from '@/hooks/till/useTill';
import { FIELDS } from '@/lib/text/fields';
import { counted, customerName, dayAndTime, lastVisit } from '@/lib/text/format';
import { WIDTH } from '@/theme/metrics';

function describe({ kind, delta }: HistoryEvent) {
  const undone = (label: string) => ({ label, icon: 'arrow-undo-outline' }) as const;
  switch (kind) {
    case 'stamp':
      if (delta < 0) return undone(`${counted(-delta, 'stamp')} undone`);
      return {
        label: `+${counted(delta, 'stamp')}`,
        icon: 'add-circle-outline',
        tone: 'accentText',
      } as const;
    case 'redeem':
      return delta > 0
        ? undone('Redeem undone')
        : ({ label: 'Reward redeemed', icon: 'gift-outline', tone: 'accentText' } as const);
    case 'offer':
      return { label: 'Offer sent', icon: 'pricetag-outline' } as const;
    case 'no_reward':
      return {
        label: 'Redeemed, but no reward was left',
        icon: 'alert-circle-outline',
        tone: 'warning',
      } as const;
  }
}

function NameForm({ customer }: { customer: Customer }) {
  const rename = useRename(customer.id);
  const saved = customer.display_name ?? '';
  const form = useForm({ name: FIELDS.customerName }, ({ name }) => rename(name), { name: saved });
  const field = form.field('name');
  return (
    <>
      <Field
        label="Name"
        hint="Only your shop sees it."
        autoCapitalize="words"
        {...field}
        error={field.error ?? form.error}
      />
      {form.edited && <Button label="Save name" busy={form.busy} onPress={form.submit} />}
      <LeaveGuard unsaved={form.edited} />
    </>
  );
}

export function CustomerDetail({ id }: { id: string }) {
  const { isOwner, till } = useMembership();
  const shop = useShop();
  const openIfSubscribed = useOpenIfSubscribed();
  const query = useCustomer(id);
  const history = useHistory(id);
  const customer = query.data;

  if (!customer) {
    return (
      <Page title="Customer">
        <Loaded query={query} />
      </Page>
    );
  }
  return (
    <BackFrame width={WIDTH.form}>
      <PagedList
        pages={history}
        width={WIDTH.form}
        header={
          <>
            <View>
              <Heading level={1} variant="title">
                {customerName(customer)}
              </Heading>
              <Meta>{`Card ${cardCode(customer.serial)} · ${lastVisit(customer.last_visit_at, till.now())}`}</Meta>
            </View>
            {isOwner && <NameForm customer={customer} />}
            <CardState card={customer} shop={shop} />
            {isOwner && (
              <Button
                kind="secondary"
                icon="pricetag-outline"
                label="Send offer"
                onPress={() => openIfSubscribed({ pathname: '/compose', params: { card: id } })}
              />
            )}
            <Section title="History" />
          </>
        }
        row={(event) => <Row {...describe(event)} detail={`${event.by} · ${dayAndTime(event.at)}`} />}
        empty={<Empty icon="time-outline" title="Nothing yet" text="Stamps, rewards and offers show here." />}
      />
    </BackFrame>
  );
}
