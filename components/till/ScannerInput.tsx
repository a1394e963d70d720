import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useKeyBurst } from '@/hooks/till/useKeyBurst';

export interface ScannerInputProps {
  /** While someone types in the search field. */
  paused: boolean;
  onScan(text: string): void;
}

/** Long enough to hear that the search field took the focus. */
const REFOCUS_MS = 100;

/** React Native gives a hardware keyboard's keys only to a focused text field, so Scan keeps an unseen one. */
export function ScannerInput({ paused, onScan }: ScannerInputProps) {
  const input = useRef<TextInput>(null);
  const refocus = useRef<ReturnType<typeof setTimeout>>(undefined);
  // A phone ignores clear() when more keys have arrived meanwhile, so what was read may still be in the field.
  const alreadyRead = useRef('');
  const burst = useKeyBurst((text) => {
    alreadyRead.current += text;
    input.current?.clear();
    onScan(text);
  });

  useEffect(() => {
    if (!paused) input.current?.focus();
    return () => clearTimeout(refocus.current);
  }, [paused]);

  return (
    <TextInput
      ref={input}
      testID="scanner"
      aria-hidden
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      caretHidden
      contextMenuHidden
      autoCorrect={false}
      spellCheck={false}
      autoCapitalize="none"
      autoComplete="off"
      submitBehavior="submit"
      style={styles.unseen}
      onChangeText={(text) => {
        const read = alreadyRead.current;
        if (text.length <= read.length || !text.startsWith(read)) alreadyRead.current = '';
        burst.hold(text.slice(alreadyRead.current.length));
      }}
      onSubmitEditing={burst.end}
      onBlur={() => {
        // A Tab suffix shows only as a move of the focus, which may go to the search field: take it back at once.
        if (burst.text) input.current?.focus();
        else if (!paused) refocus.current = setTimeout(() => input.current?.focus(), REFOCUS_MS);
        burst.end();
      }}
    />
  );
}

const styles = StyleSheet.create({
  // Android gives no focus to a view of no size.
  unseen: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
