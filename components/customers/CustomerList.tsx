import { router } from 'expo-router';
import { BackFrame, TabFrame } from '@/components/layout/Frame';
import { Button, Empty, Heading, Meta } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useCustomerList, useTillsCards } from '@/hooks/data/useCustomerList';
import { counted } from '@/lib/text/format';
import { WIDTH } from '@/theme/metrics';
import { FromTill } from './FromTill';
import { SearchedCards } from './SearchedCards';

function NoCustomers() {
  const { isOwner } = useMembership();
  return (
    <Empty
      icon="people-outline"
      title="Print your counter display to get your first customer"
      text={isOwner ? undefined : 'The owner finds it under More.'}
    >
      {isOwner && <Button label="Counter display" onPress={() => router.navigate('/counter-display')} />}
    </Empty>
  );
}

export function CustomersTab() {
  const list = useCustomerList();
  const stored = useTillsCards(list);
  const { counts } = list;
  const searching = list.typing || list.pages.isPlaceholderData;
  const tally = counts && counts.cards > 0 && (
    <Meta>
      {searching
        ? 'Searching…'
        : `${counted(counts.cards, 'card')} · ${counted(counts.rewards_open, 'open reward')}`}
    </Meta>
  );

  return (
    <TabFrame title="Customers">
      <SearchedCards
        list={{ ...list, ...stored }}
        below={
          stored ? <FromTill trouble={stored.trouble} heardAt={stored.heardAt} query={list.pages} /> : tally
        }
        empty={
          stored ? <Empty icon="people-outline" title="No cards are stored on this till" /> : <NoCustomers />
        }
        onPick={(id) => router.navigate(`/customer/${id}`)}
      />
    </TabFrame>
  );
}

export function ChooseCustomer() {
  return (
    <BackFrame width={WIDTH.page}>
      <SearchedCards
        list={useCustomerList()}
        above={
          <Heading level={1} variant="title">
            Who gets the offer?
          </Heading>
        }
        empty={<NoCustomers />}
        onPick={(card) => router.replace({ pathname: '/compose', params: { card } })}
      />
    </BackFrame>
  );
}
