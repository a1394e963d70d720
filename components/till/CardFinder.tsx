import { type PropsWithChildren, useDeferredValue, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { cleanCode, isSerial } from '@rules/codes';
import { CustomerRow } from '@/components/card/CustomerRow';
import { Field, Group, layout } from '@/components/ui';
import { useMembership } from '@/contexts/AccountContext';
import { useTask } from '@/hooks/platform/useTask';
import { useTill } from '@/hooks/till/useTill';
import { type Reading, readTyped } from '@/lib/till/reading';
import { DOUBLE_TAP_MS } from '@/theme/metrics';

function Matches({ typed, onPick }: { typed: string; onPick(serial: string): void }) {
  const till = useTill();
  const cards = till.search(typed, 8);
  if (!cards.length) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.matches}>
      <Group>
        {cards.map((card) => (
          <CustomerRow
            key={card.serial}
            card={card}
            goal={till.status.shop.stamp_goal}
            now={till.now()}
            onPress={() => onPick(card.serial)}
          />
        ))}
      </Group>
    </ScrollView>
  );
}

type Props = PropsWithChildren<{ serving: boolean; onFound(reading: Reading): void }>;

/** The card-code field. Its matches are laid over its children, the viewfinder. */
export function CardFinder({ serving, onFound, children }: Props) {
  const { till } = useMembership();
  const [typed, setTyped] = useState('');
  const searched = useDeferredValue(typed);
  const input = useRef<TextInput>(null);
  const scannerInUse = useRef(false);

  function pick(reading: Reading) {
    setTyped('');
    onFound(reading);
  }

  const lookUp = useTask(async (text: string) => {
    // Only a keyboard-style scanner types a whole serial.
    scannerInUse.current = isSerial(cleanCode(text));
    if (text.trim()) pick(await readTyped(till, text));
  });

  useEffect(() => {
    if (serving || !scannerInUse.current) return;
    scannerInUse.current = false;
    const onceSheetIsGone = setTimeout(() => input.current?.focus(), DOUBLE_TAP_MS + 80);
    return () => clearTimeout(onceSheetIsGone);
  }, [serving]);

  return (
    <>
      <View style={layout.fill}>
        {children}
        {typed !== '' && <Matches typed={searched} onPick={(serial) => pick({ serial })} />}
      </View>
      <Field
        ref={input}
        label="Card code or name"
        value={typed}
        error={lookUp.error}
        hint={lookUp.busy ? 'Looking it up…' : undefined}
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="search"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(text) => {
          setTyped(text);
          lookUp.reset();
        }}
        onSubmitEditing={({ nativeEvent }) => lookUp.run(nativeEvent.text)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  matches: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '100%' },
});
