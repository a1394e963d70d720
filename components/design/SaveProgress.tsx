import { StyleSheet } from 'react-native';
import { SupportButton } from '@/components/support/SupportButton';
import { Button, Meta, Notice } from '@/components/ui';
import type { DesignEditor } from '@/hooks/data/useDesignFields';
import { useTask } from '@/hooks/platform/useTask';
import { saveProgress } from '@/lib/design/state';

const WORDS = {
  saved: ['Saved', 'secondary'],
  saving: ['Saving…', 'secondary'],
  asking: ['Needs your answer', 'warning'],
  invalid: ['Check the marked field', 'warning'],
} as const;

export function SaveProgress({ saver, state }: DesignEditor) {
  const retry = useTask(() => saver.sync());
  const progress = saveProgress(state);
  if (progress === 'failed')
    return (
      <Button
        small
        kind="danger"
        icon="refresh"
        label="Not saved – retry"
        busy={retry.busy}
        onPress={retry.run}
        style={styles.retry}
      />
    );

  const [words, tone] = WORDS[progress];
  return (
    <Meta role="status" aria-live="polite" tone={tone} style={styles.words}>
      {words}
    </Meta>
  );
}

export function SaveTrouble({ state }: DesignEditor) {
  const { failure, partial, stored } = state;
  if (!failure) return null;
  const sentences = [
    failure,
    saveProgress(state) !== 'failed'
      ? 'This is the design as this device last saw it.'
      : stored
        ? 'Your edits are kept on this device, and go out by themselves.'
        : 'This device could not store your edits, so keep the app open.',
    partial && 'Your logo and location, if you have them, are not shown.',
  ];
  return (
    <Notice kind="warning" text={sentences.filter(Boolean).join(' ')}>
      <SupportButton topic="design" />
    </Notice>
  );
}

const styles = StyleSheet.create({
  retry: { flexShrink: 1, borderWidth: 0, backgroundColor: 'transparent', paddingHorizontal: 12 },
  words: { flexShrink: 1, paddingRight: 12 },
});
