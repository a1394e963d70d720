import { StyleSheet, View } from 'react-native';
import { Button, Card, layout, Text } from '@/components/ui';
import { useFlowState, useOutcomes } from '@/hooks/till/useScanFlow';
import { useTill } from '@/hooks/till/useTill';
import type { ScanFlow } from '@/lib/scan/flow';
import type { Confirmation } from '@/lib/scan/outcome-board';
import { canRedeem } from '@/lib/till/predict';
import { OutcomeCard, OutcomeNote } from './OutcomeCard';

/** A button that no longer applies is disabled, and a new one goes on top, so that none moves. */
function NextSteps({ confirmation, flow }: { confirmation: Confirmation; flow: ScanFlow }) {
  const till = useTill();
  const { busy, settling } = useFlowState(flow);
  const { tap, stamp, next } = confirmation;
  const { action } = tap;
  const steps = {
    redeem: {
      icon: 'gift-outline',
      label: 'Redeem now',
      disabled: !canRedeem(till.card(action.serial)),
      busy: busy === 'redeem',
      onPress: () => flow.redeem(action),
    },
    offer: { icon: 'pricetag-outline', label: 'Show offer', onPress: () => flow.open(action) },
  } as const;

  return (
    <View style={[styles.steps, settling && layout.inert]}>
      {next.map((step) => <Button key={step} kind="secondary" {...steps[step]} />).reverse()}
      <View style={[layout.row, styles.steps]}>
        {action.kind !== 'undo' && (
          <Button
            kind="secondary"
            label="Undo"
            disabled={!till.canUndo(action)}
            style={layout.fill}
            onPress={() => flow.undo(tap)}
          />
        )}
        <Button
          kind={stamp ? 'primary' : 'secondary'}
          label={stamp ?? 'Done'}
          style={layout.fill}
          onPress={() => (stamp ? flow.stampAfter(confirmation) : flow.board.dismiss())}
        />
      </View>
    </View>
  );
}

/** Refusals, and news of earlier cards. */
export function Notes({ flow }: { flow: ScanFlow }) {
  const { notes } = useOutcomes(flow);
  const { visit, lookingUp } = useFlowState(flow);
  if (visit?.open) return null;

  return (
    <>
      {lookingUp && (
        <Card role="status">
          <Text variant="heading">Looking up the scanned card…</Text>
        </Card>
      )}
      {notes.map(({ id, outcome }) => (
        <OutcomeNote key={id} outcome={outcome} />
      ))}
    </>
  );
}

/** It leaves by itself; Activity offers the same Undo for longer. */
export function LatestConfirmation({ flow }: { flow: ScanFlow }) {
  const { confirmation } = useOutcomes(flow);
  if (!confirmation) return null;

  return (
    <OutcomeCard key={confirmation.tap.action.client_id} {...confirmation}>
      <NextSteps confirmation={confirmation} flow={flow} />
    </OutcomeCard>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 8 },
});
