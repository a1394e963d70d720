import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CustomerRow } from '@/components/card/CustomerRow';
import { PagedList } from '@/components/layout/PagedList';
import { Empty, layout, Loading, SearchField } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import type { Pages } from '@/hooks/data/queries';
import type { CustomerSearch, ListedCard } from '@/hooks/data/useCustomerList';

interface Props {
  list: Omit<CustomerSearch, 'pages'> & { pages: Pages<ListedCard> };
  width?: number;
  /** Over and under the search field. */
  above?: ReactNode;
  below?: ReactNode;
  /** For a list that is empty with nothing typed. */
  empty: ReactElement;
  onPick(id: string): void;
}

const NO_MATCH = (
  <Empty
    icon="search-outline"
    title="No customer matches"
    text="Try part of a name, or the code under their QR code."
  />
);

/** A list of cards under its search field. */
export function SearchedCards({ list, width, above, below, empty, onPick }: Props) {
  const { till } = useMembership();
  const nothing = list.search ? NO_MATCH : empty;
  return (
    <PagedList
      pages={list.pages}
      width={width}
      header={
        <View style={[layout.stack, { marginBottom: 4 }]}>
          {above}
          <SearchField label="Search by name or card code" value={list.typed} onChangeText={list.setTyped} />
          {below}
        </View>
      }
      row={(card) => (
        <CustomerRow card={card} goal={list.goal} now={till.now()} onPress={() => onPick(card.id)} />
      )}
      empty={list.typing || list.loading ? <Loading /> : nothing}
    />
  );
}
