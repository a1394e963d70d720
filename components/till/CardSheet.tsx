import { router, useIsFocused } from 'expo-router';
import partition from 'lodash/partition';
import { memo, type PropsWithChildren, useState } from 'react';
import { cardCode } from '@rules/codes';
import { Stamps } from '@/components/card/CardState';
import { IconButton, Sheet } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useFlowState } from '@/hooks/till/useScanFlow';
import { useTill } from '@/hooks/till/useTill';
import type { ScanFlow } from '@/lib/scan/flow';
import { customerName, lastVisit } from '@/lib/text/format';
import { inCooldown, isNew } from '@/lib/till/predict';
import { MAX_STAMPS_AT_ONCE } from '@/lib/till/protocol';
import { AboveSheet } from './AboveSheet';
import { CardActions, StampAgainButtons } from './CardActions';
import { Offers, Standing, UnloadedCard } from './CardSheetParts';
import { StampPicker } from './StampPicker';

/** Keeps its children as they last were. Redrawing a sheet that is about to leave would delay the confirmation. */
const Still = memo(
  function Still({ children }: PropsWithChildren<{ when: boolean }>) {
    return children;
  },
  (_, { when }) => when,
);

const UNTOUCHED = { count: 1, asked: false };

export function CardSheet({ flow }: { flow: ScanFlow }) {
  const till = useTill();
  const { isOwner } = useMembership();
  const { visit, busy, settling } = useFlowState(flow);
  const focused = useIsFocused();
  const [choice, setChoice] = useState({ ...UNTOUCHED, visit: 0 });
  if (!visit) return null;

  const { shop } = till.status;
  const card = till.card(visit.serial);
  const history = isNew(card) ? 'New card' : lastVisit(card.last_visit_at, till.now());
  const { count, asked } = choice.visit === visit.id ? choice : UNTOUCHED;
  const setCount = (wanted: number) =>
    setChoice({ visit: visit.id, asked, count: Math.min(wanted, MAX_STAMPS_AT_ONCE) });
  // One that comes later goes under the stamps, or its button would slide under a finger aimed at them.
  const [offers, lateOffers] = partition(card.offers, ({ id }) =>
    visit.offers.some((offer) => offer.id === id),
  );
  const markUsed = (offer: string) => flow.markUsed(visit, offer);

  const stamp = () => {
    if (!asked && inCooldown(card, till.now()) && till.canStamp())
      setChoice({ visit: visit.id, count, asked: true });
    else void flow.stamp(visit, count);
  };

  return (
    <Still when={busy === 'stamp'}>
      <Sheet
        inWindow
        steadyFor={visit.id}
        inert={settling}
        // The visit outlasts a look at Customer detail.
        open={visit.open && focused}
        title={customerName(card)}
        subtitle={card.display_name ? `${cardCode(card.serial)} · ${history}` : history}
        actions={
          isOwner && (
            <IconButton
              icon="create-outline"
              label="Customer details"
              onPress={() => router.navigate(`/customer/${card.serial}`)}
            />
          )
        }
        above={<AboveSheet flow={flow} />}
        onClose={() => flow.close()}
        footer={
          asked ? (
            <StampAgainButtons count={count} onYes={stamp} onNo={() => flow.close()} />
          ) : (
            <CardActions
              card={card}
              count={count}
              lateOffer={lateOffers.length > 0}
              redeeming={busy === 'redeem'}
              onCount={setCount}
              onStamp={stamp}
              onRedeem={() => flow.redeem(visit)}
            />
          )
        }
      >
        <Standing card={card} asked={asked} />
        <Offers offers={offers} onUse={markUsed} />
        {isNew(card) ? (
          <UnloadedCard />
        ) : (
          <Stamps card={card} shop={shop}>
            <StampPicker goal={shop.stamp_goal} stamps={card.stamps} count={count} onChange={setCount} />
          </Stamps>
        )}
        <Offers offers={lateOffers} onUse={markUsed} />
      </Sheet>
    </Still>
  );
}
