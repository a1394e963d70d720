import { useState } from 'react';
import { View } from 'react-native';
import { cardCode } from '@rules/codes';
import { CardState } from '@/components/card/CardState';
import { Button, layout, Notice, Sheet, Stepper } from '@/components/ui';
import { useNow } from '@/hooks/platform/useNow';
import type { ScanFlow } from '@/hooks/till/useScanFlow';
import { useTill } from '@/hooks/till/useTill';
import { counted, customerName, lastVisit, timeAgo } from '@/lib/text/format';
import { canRedeem, inCooldown, isNew } from '@/lib/till/predict';
import { type Card, MAX_STAMPS_AT_ONCE } from '@/lib/till/protocol';

const thumbSized = { minHeight: 56 };

function Actions({ card, flow }: { card: Card; flow: ScanFlow }) {
  const till = useTill();
  const [count, setCount] = useState(1);
  const [confirming, setConfirming] = useState(false);
  useNow(1000);
  const stamps = `+${counted(count, 'stamp')}`;
  const justStamped = flow.visit?.open && (confirming || inCooldown(card, till.now()));

  return (
    <>
      <Notice
        kind="warning"
        title="Stamp again?"
        text={
          justStamped &&
          card.last_stamp_at !== null &&
          `This card was stamped ${timeAgo(card.last_stamp_at, till.now())}.`
        }
      />
      {confirming ? (
        // "No" takes the stamp button's place, so a double tap cannot answer yes.
        <>
          <Button key="yes" label={`Yes, ${stamps}`} style={thumbSized} onPress={() => flow.stamp(count)} />
          <Button key="no" kind="secondary" label="No, leave it" style={thumbSized} onPress={flow.close} />
        </>
      ) : (
        <>
          <Button
            kind="secondary"
            icon="gift-outline"
            label="Redeem reward"
            disabled={!canRedeem(card)}
            busy={flow.busy}
            style={thumbSized}
            onPress={flow.redeem}
          />
          <View style={layout.row}>
            <Stepper unit="stamps" value={count} min={1} max={MAX_STAMPS_AT_ONCE} onChange={setCount} />
            <Button
              label={stamps}
              style={[layout.fill, thumbSized]}
              onPress={() => (justStamped && till.canStamp() ? setConfirming(true) : flow.stamp(count))}
            />
          </View>
        </>
      )}
    </>
  );
}

export function CardSheet({ flow }: { flow: ScanFlow }) {
  const till = useTill();
  const { visit } = flow;
  if (!visit) return null;

  const card = till.card(visit.serial);
  const history = isNew(card) ? 'New card' : lastVisit(card.last_visit_at, till.now());
  return (
    <Sheet
      open={visit.open}
      title={customerName(card)}
      subtitle={card.display_name ? `${cardCode(card.serial)} · ${history}` : history}
      onClose={flow.close}
      footer={<Actions key={visit.id} card={card} flow={flow} />}
    >
      <CardState card={card} shop={till.status.shop} />
    </Sheet>
  );
}
