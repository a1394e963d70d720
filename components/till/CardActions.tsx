import { View } from 'react-native';
import { Button, layout, Meta, Stepper } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useNow } from '@/hooks/platform/useNow';
import { describeKnowledge } from '@/lib/scan/status';
import { counted } from '@/lib/text/format';
import { canRedeem } from '@/lib/till/predict';
import { type Card, MAX_STAMPS_AT_ONCE } from '@/lib/till/protocol';

const thumbSized = { minHeight: 56 };

interface LineProps {
  card: Card;
  /** One has come since the sheet opened, and may be scrolled out of view. */
  lateOffer: boolean;
}

/** Always there, so that losing the network moves nothing. */
function KnowledgeLine({ card, lateOffer }: LineProps) {
  const { till } = useMembership();
  useNow(5000);
  const { text, doubtful } = describeKnowledge(card, till.status, till.now());
  const stressed = doubtful || lateOffer;
  return (
    <Meta center oneLine variant={stressed ? 'label' : 'meta'} tone={stressed ? 'warning' : 'secondary'}>
      {lateOffer && !doubtful ? 'New offer – scroll down to read it' : text}
    </Meta>
  );
}

interface Props extends LineProps {
  count: number;
  redeeming: boolean;
  onCount(count: number): void;
  onStamp(): void;
  onRedeem(): void;
}

export function CardActions({ card, lateOffer, count, redeeming, onCount, onStamp, onRedeem }: Props) {
  return (
    <>
      <View style={layout.tight}>
        <KnowledgeLine card={card} lateOffer={lateOffer} />
        <Button
          kind="secondary"
          icon="gift-outline"
          label="Redeem reward"
          disabled={!canRedeem(card)}
          busy={redeeming}
          style={thumbSized}
          onPress={onRedeem}
        />
      </View>
      <View style={layout.row}>
        <Stepper unit="stamps" value={count} min={1} max={MAX_STAMPS_AT_ONCE} onChange={onCount} />
        <Button label={`+${counted(count, 'stamp')}`} style={[layout.fill, thumbSized]} onPress={onStamp} />
      </View>
    </>
  );
}

/** "No" takes the stamp button's place, so that tapping twice cannot answer yes. */
export function StampAgainButtons({ count, onYes, onNo }: { count: number; onYes(): void; onNo(): void }) {
  return (
    <>
      <View style={layout.tight}>
        <Meta center oneLine role="alert" variant="label" tone="warning">
          Stamp this card again?
        </Meta>
        <Button label={`Yes, +${counted(count, 'stamp')}`} style={thumbSized} onPress={onYes} />
      </View>
      <Button kind="secondary" label="No, leave it" style={thumbSized} onPress={onNo} />
    </>
  );
}
