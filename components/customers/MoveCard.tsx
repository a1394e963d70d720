import { router } from 'expo-router';
import { useState } from 'react';
import { cardCode } from '@rules/codes';
import { BackFrame } from '@/components/layout/Frame';
import { Button, Confirm, Empty, Heading, Loaded, Notice, Text } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useCustomerList } from '@/hooks/data/useCustomerList';
import { type Customer, useCustomer, useMoveCard } from '@/hooks/data/useCustomers';
import { afterMove } from '@/lib/customers/mending';
import { timeAgo } from '@/lib/text/format';
import { WIDTH } from '@/theme/metrics';
import { Preview } from './Preview';
import { SearchedCards } from './SearchedCards';

function BothCards({ from, to }: { from: Customer; to: Customer }) {
  const now = useMembership().till.now();
  const end = (which: string, card: Customer) => ({
    label: [`${which} ${cardCode(card.serial)}`, card.display_name, `Added ${timeAgo(card.created_at, now)}`]
      .filter(Boolean)
      .join(' · '),
    card,
  });
  return (
    <>
      <Preview
        goal={to.stamp_goal}
        cards={[end('From', from), end('To', to)]}
        result={afterMove(from, to, to.stamp_goal)}
      />
      <Notice kind="warning" text={!to.in_wallet && `Card ${cardCode(to.serial)} is not in a wallet yet.`} />
    </>
  );
}

function ConfirmMove({ from, to, onClose }: { from: string; to: string; onClose(): void }) {
  const [source, target] = [useCustomer(from), useCustomer(to)];
  const move = useMoveCard(from, to);
  return (
    <Confirm
      title="Move to this card?"
      text="Stamps, rewards and open offers go across, and the old pass stops working. This cannot be undone."
      action="Move"
      kind="primary"
      disabled={[source, target].some(({ isSuccess, isFetching }) => !isSuccess || isFetching)}
      onConfirm={() => move().then(() => router.dismissTo(`/customer/${to}`))}
      onClose={onClose}
    >
      <Loaded query={source}>
        {(from) => <Loaded query={target}>{(to) => <BothCards from={from} to={to} />}</Loaded>}
      </Loaded>
    </Confirm>
  );
}

export function MoveCard({ id }: { id: string }) {
  const list = useCustomerList({ newestFirst: true });
  const [picked, setPicked] = useState<string>();
  const { pages } = list;
  return (
    <BackFrame width={WIDTH.form}>
      <SearchedCards
        list={{ ...list, pages: { ...pages, data: pages.data?.filter((card) => card.id !== id) } }}
        width={WIDTH.form}
        above={
          <>
            <Heading level={1} variant="title">
              Move to another card
            </Heading>
            <Text tone="secondary">
              For a new phone, or two cards. Let the customer take a card from your counter display, then pick
              it here. The newest come first.
            </Text>
          </>
        }
        empty={
          <Empty
            icon="wallet-outline"
            title="No other card yet"
            text="A new card shows here as soon as it is taken."
          >
            <Button label="Counter display" onPress={() => router.navigate('/counter-display')} />
          </Empty>
        }
        onPick={setPicked}
      />
      {picked && <ConfirmMove from={id} to={picked} onClose={() => setPicked(undefined)} />}
    </BackFrame>
  );
}
