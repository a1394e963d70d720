import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { CustomerRow } from '@/components/card/CustomerRow';
import { BackFrame, TabFrame } from '@/components/layout/Frame';
import { PagedList } from '@/components/layout/PagedList';
import { Button, Empty, Field, Heading, layout } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useCustomers } from '@/hooks/data/useCustomers';
import { useShop } from '@/hooks/till/useTill';
import { WIDTH } from '@/theme/metrics';

function CustomerList({ title, onPick }: { title?: ReactNode; onPick(id: string): void }) {
  const { isOwner, till } = useMembership();
  const goal = useShop().stamp_goal;
  const [typed, setTyped] = useState('');
  const { search, pages } = useCustomers(typed);

  return (
    <PagedList
      pages={pages}
      header={
        <View style={[layout.form, { marginBottom: 8 }]}>
          {title}
          <Field
            label="Search by name or card code"
            autoCorrect={false}
            returnKeyType="search"
            value={typed}
            onChangeText={setTyped}
          />
        </View>
      }
      row={(card) => <CustomerRow card={card} goal={goal} now={till.now()} onPress={() => onPick(card.id)} />}
      empty={
        search || pages.isPlaceholderData ? (
          <Empty
            icon="search-outline"
            title="No customer matches"
            text="Try part of a name, or the code under their QR code."
          />
        ) : (
          <Empty
            icon="people-outline"
            title="Print your counter display to get your first customer"
            text={isOwner ? undefined : 'The owner finds it under More.'}
          >
            {isOwner && (
              <Button label="Counter display" onPress={() => router.navigate('/counter-display')} />
            )}
          </Empty>
        )
      }
    />
  );
}

export function CustomersTab() {
  return (
    <TabFrame title="Customers">
      <CustomerList onPick={(id) => router.navigate(`/customer/${id}`)} />
    </TabFrame>
  );
}

export function ChooseCustomer() {
  return (
    <BackFrame width={WIDTH.page}>
      <CustomerList
        title={
          <Heading level={1} variant="title">
            Who gets the offer?
          </Heading>
        }
        onPick={(card) => router.replace({ pathname: '/compose', params: { card } })}
      />
    </BackFrame>
  );
}
