import { useState } from 'react';
import { Confirm, Group, Row } from '@/components/ui';
import { accountActions } from '@/contexts/AccountContext';
import { useCanGiveUpShop } from '@/hooks/data/useAccountTasks';
import { useShop } from '@/hooks/till/useTill';

/** The way back for staff who started a shop when they meant to join one. */
export function GiveUpShop() {
  const { name } = useShop();
  const possible = useCanGiveUpShop();
  const [asking, setAsking] = useState(false);
  return (
    <>
      {possible && (
        <Group>
          <Row
            icon="swap-horizontal-outline"
            label="Join another shop"
            detail="If you started this one by mistake"
            onPress={() => setAsking(true)}
          />
        </Group>
      )}
      {asking && (
        <Confirm
          title={`Give up ${name}?`}
          text="The shop and its design go for good. Its counter display stops working, and any staff lose access. You keep your account, and can join a shop with its invite code."
          action="Give up this shop"
          onConfirm={accountActions.giveUpShop}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
