import { router, useIsFocused } from 'expo-router';
import { memo, type PropsWithChildren, useState } from 'react';
import { cardCode } from '@rules/codes';
import { CardState } from '@/components/card/CardState';
import { IconButton, Notice, Sheet } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useNow } from '@/hooks/platform/useNow';
import { useFlowState } from '@/hooks/till/useScanFlow';
import { useTill } from '@/hooks/till/useTill';
import type { ScanFlow } from '@/lib/scan/flow';
import { customerName, lastVisit, timeAgo } from '@/lib/text/format';
import { inCooldown, isNew } from '@/lib/till/predict';
import { type Card, MAX_STAMPS_AT_ONCE } from '@/lib/till/protocol';
import { AboveSheet } from './AboveSheet';
import { CardActions, StampAgainButtons } from './CardActions';
import { OfferCard, UnloadedCard } from './CardSheetParts';
import { StampPicker } from './StampPicker';

/** Once `asked`, the question stays though the minute runs out. */
function StampAgain({ card, asked }: { card: Card; asked?: boolean }) {
  const { till } = useMembership();
  useNow(1000);
  const stampedAt = (asked || inCooldown(card, till.now())) && card.last_stamp_at;
  if (!stampedAt) return null;
  return (
    <Notice
      kind="warning"
      title="Stamp again?"
      text={`This card was stamped ${timeAgo(stampedAt, till.now())}.`}
    />
  );
}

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

  const stamp = () => {
    if (!asked && inCooldown(card, till.now()) && till.canStamp())
      setChoice({ visit: visit.id, count, asked: true });
    else void flow.stamp(visit, count);
  };

  return (
    <Still when={busy === 'stamp'}>
      <Sheet
        inWindow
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
            <>
              <StampAgain card={card} asked />
              <StampAgainButtons count={count} onYes={stamp} onNo={() => flow.close()} />
            </>
          ) : (
            <CardActions
              key={visit.id}
              card={card}
              count={count}
              redeeming={busy === 'redeem'}
              onCount={setCount}
              onStamp={stamp}
              onRedeem={() => flow.redeem(visit)}
            />
          )
        }
      >
        {!asked && <StampAgain card={card} />}
        {isNew(card) ? (
          <UnloadedCard />
        ) : (
          <CardState
            card={card}
            shop={shop}
            overStamps={
              <StampPicker goal={shop.stamp_goal} stamps={card.stamps} count={count} onChange={setCount} />
            }
          >
            {card.offers.map(({ id, text }) => (
              <OfferCard key={id} text={text} onUse={() => flow.markUsed(visit, id)} />
            ))}
          </CardState>
        )}
      </Sheet>
    </Still>
  );
}
