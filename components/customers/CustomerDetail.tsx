import { router } from 'expo-router';
import { View } from 'react-native';
import { cardCode } from '@rules/codes';
import { CardState } from '@/components/card/CardState';
import { BackFrame } from '@/components/layout/Frame';
import { LeaveGuard } from '@/components/layout/LeaveGuard';
import { Page } from '@/components/layout/Page';
import { PagedList } from '@/components/layout/PagedList';
import { OpenOffers } from '@/components/messages/OpenOffers';
import { PassState } from '@/components/messages/PassState';
import { openSupport } from '@/components/support/SupportButton';
import { Button, Empty, Field, Heading, Loaded, Meta, Notice, Section } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import {
  type Customer,
  useCardId,
  useCustomer,
  useHistory,
  useReloadCustomer,
  useRename,
} from '@/hooks/data/useCustomers';
import { useForm } from '@/hooks/platform/useForm';
import { useShop, useTill } from '@/hooks/till/useTill';
import { connectionAfter, isCutOff } from '@/lib/connection';
import { FIELDS } from '@/lib/text/fields';
import { customerName, lastVisit } from '@/lib/text/format';
import { isNew } from '@/lib/till/predict';
import { WIDTH } from '@/theme/metrics';
import { CardActions } from './CardActions';
import { FromTill } from './FromTill';
import { HistoryLine } from './HistoryLine';

function NameForm({ customer }: { customer: Customer }) {
  const rename = useRename(customer.id);
  const saved = customer.display_name ?? '';
  const form = useForm({ name: FIELDS.customerName }, ({ name }) => rename(name), { name: saved });
  const field = form.field('name');
  return (
    <>
      <Field
        label="Name"
        placeholder="Only your shop sees it"
        autoCapitalize="words"
        {...field}
        error={field.error ?? form.error}
      />
      {form.edited && <Button label="Save name" busy={form.busy} onPress={form.submit} />}
      <LeaveGuard unsaved={form.edited} />
    </>
  );
}

function OutOfUse({ customer: { replaced_by: next } }: { customer: Customer }) {
  if (!next)
    return <Notice kind="info" title="Card removed" text="Its pass no longer works. Its history stays." />;
  return (
    <Notice
      kind="info"
      title="This card was replaced"
      text="Its stamps and rewards were moved. Its history stays here."
    >
      <Button
        kind="secondary"
        small
        label={`Open card ${cardCode(next.serial)}`}
        onPress={() => router.push(`/customer/${next.id}`)}
      />
    </Notice>
  );
}

function GetHelp({ serial }: { serial?: string }) {
  return (
    <Button
      kind="quiet"
      icon="help-circle-outline"
      label="Get help with this card"
      onPress={() => openSupport({ topic: 'customer', card: serial && cardCode(serial) })}
    />
  );
}

export function CustomerDetail({ id }: { id: string }) {
  const { isOwner, till } = useMembership();
  const shop = useShop();
  const query = useCustomer(id);
  const history = useHistory(id);
  const refetch = useReloadCustomer(id);
  const customer = query.data;

  if (!customer) {
    return (
      <Page title="Customer">
        <Loaded query={query} />
        {query.isError && <GetHelp />}
      </Page>
    );
  }
  return (
    <BackFrame width={WIDTH.form}>
      <PagedList
        pages={{ ...history, error: history.error ?? query.error, refetch }}
        width={WIDTH.form}
        header={
          <>
            <View>
              <Heading level={1} variant="title">
                {customerName(customer)}
              </Heading>
              <Meta>{`Card ${cardCode(customer.serial)} · ${lastVisit(customer.last_visit_at, till.now())}`}</Meta>
            </View>
            {customer.deleted ? (
              <OutOfUse customer={customer} />
            ) : (
              <>
                {isOwner && <NameForm customer={customer} />}
                <CardState card={customer} shop={{ ...shop, stamp_goal: customer.stamp_goal }} />
                {isOwner && <CardActions customer={customer} />}
                <OpenOffers cardId={id} />
                <PassState cardId={id} />
              </>
            )}
            <GetHelp serial={customer.serial} />
            <Section title="History" />
          </>
        }
        row={(event) => <HistoryLine event={event} />}
        empty={<Empty icon="time-outline" title="Nothing yet" text="Stamps, rewards and offers show here." />}
      />
    </BackFrame>
  );
}

/** A card that was opened from the till. Until the server answers, it shows what the till knows. */
export function CustomerBySerial({ serial }: { serial: string }) {
  const till = useTill();
  const query = useCardId(serial);
  if (query.data) return <CustomerDetail id={query.data} />;

  const { connection, shop } = till.status;
  const card = till.card(serial);
  const stored = (query.isError || isCutOff(connection)) && !isNew(card) && !card.deleted;
  return (
    <Page title={customerName(card)}>
      {stored ? (
        <>
          <CardState card={card} shop={shop} />
          <FromTill trouble={query.isError ? connectionAfter(query.error) : connection} query={query} />
        </>
      ) : (
        <Loaded query={query} />
      )}
      <GetHelp serial={serial} />
    </Page>
  );
}
