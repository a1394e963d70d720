import { useState } from 'react';
import { Button, Card, Confirm, Group, Row, Section, Text } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { type OpenOffer, useCardPass, useWithdrawOffer } from '@/hooks/data/useMessages';

export function OpenOffers({ cardId }: { cardId: string }) {
  const { isOwner } = useMembership();
  const offers = useCardPass(cardId).data?.offers ?? [];
  const withdraw = useWithdrawOffer();
  const [chosen, setChosen] = useState<OpenOffer>();

  return (
    <>
      {offers.length > 0 && (
        <Section title="Open offers">
          <Group>
            {offers.map((offer) => (
              <Row
                key={offer.id}
                icon="pricetag-outline"
                label={offer.text}
                trail={isOwner && <Button kind="quiet" label="Withdraw" onPress={() => setChosen(offer)} />}
              />
            ))}
          </Group>
        </Section>
      )}
      {chosen && (
        <Confirm
          title="Withdraw this offer?"
          text="It comes off the pass and the tills. The customer is not notified."
          action="Withdraw offer"
          onConfirm={() => withdraw(chosen.id)}
          onClose={() => setChosen(undefined)}
        >
          <Card>
            <Text>{chosen.text}</Text>
          </Card>
        </Confirm>
      )}
    </>
  );
}
