import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { cardCode } from '@rules/codes';
import { CardState } from '@/components/card/CardState';
import { BackFrame } from '@/components/layout/Frame';
import { Page } from '@/components/layout/Page';
import { PagedList } from '@/components/layout/PagedList';
import { OpenOffers } from '@/components/messages/OpenOffers';
import { PassState } from '@/components/messages/PassState';
import { openSupport } from '@/components/support/SupportButton';
import { Button, Empty, Loaded, Notice, Section } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import {
  type Customer,
  useCardId,
  useCustomer,
  useHistory,
  useReloadCustomer,
} from '@/hooks/data/useCustomers';
import { useShop, useTill } from '@/hooks/till/useTill';
import { connectionAfter, isCutOff } from '@/lib/connection';
import { customerName } from '@/lib/text/format';
import { isNew } from '@/lib/till/predict';
import { WIDTH } from '@/theme/metrics';
import { CardActions } from './CardActions';
import { CustomerName } from './CustomerName';
import { FromTill } from './FromTill';
import { HistoryLine } from './HistoryLine';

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

/** While the server's card cannot be had, the till's stands in, if it has one. */
function NotLoaded({ idOrSerial, query }: { idOrSerial: string } & ComponentProps<typeof Loaded>) {
  const till = useTill();
  const { connection, shop, heardAt } = till.status;
  const trouble = query.error ? connectionAfter(query.error) : isCutOff(connection) && connection;
  const card = trouble ? till.cards().find(({ id, serial }) => [id, serial].includes(idOrSerial)) : undefined;
  return (
    <Page title={card ? customerName(card) : 'Customer'}>
      {trouble && card && !isNew(card) ? (
        <>
          <CardState card={card} shop={shop} />
          <FromTill trouble={trouble} heardAt={heardAt} query={query} />
        </>
      ) : (
        <Loaded query={query} />
      )}
      {trouble && <GetHelp serial={card?.serial} />}
    </Page>
  );
}

export function CustomerDetail({ id }: { id: string }) {
  const { isOwner } = useMembership();
  const shop = useShop();
  const refetch = useReloadCustomer(id);
  const query = { ...useCustomer(id), refetch };
  const history = useHistory(id);
  const customer = query.data;

  if (!customer) return <NotLoaded idOrSerial={id} query={query} />;
  return (
    <BackFrame width={WIDTH.form}>
      <PagedList
        // When the card could not be loaded again either, one notice at the top says so for both.
        pages={{ ...history, error: query.error && history.data ? null : history.error, refetch }}
        width={WIDTH.form}
        header={
          <>
            <CustomerName customer={customer} />
            <Loaded query={query} />
            {customer.deleted ? (
              <OutOfUse customer={customer} />
            ) : (
              <>
                <CardState card={customer} shop={{ ...shop, stamp_goal: customer.stamp_goal }} />
                {isOwner && <CardActions customer={customer} />}
                <PassState cardId={id} />
              </>
            )}
            <GetHelp serial={customer.serial} />
            {!customer.deleted && <OpenOffers cardId={id} />}
            <Section title="History" />
          </>
        }
        row={(event) => <HistoryLine event={event} />}
        empty={<Empty icon="time-outline" title="Nothing yet" text="Stamps, rewards and offers show here." />}
      />
    </BackFrame>
  );
}

export function CustomerBySerial({ serial }: { serial: string }) {
  const query = useCardId(serial);
  return query.data ? <CustomerDetail id={query.data} /> : <NotLoaded idOrSerial={serial} query={query} />;
}
