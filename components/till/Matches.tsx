import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CustomerRow } from '@/components/card/CustomerRow';
import { Group, Meta, Row } from '@/components/ui';
import { useKeptPlaces } from '@/hooks/platform/useKeptPlaces';
import { useTill } from '@/hooks/till/useTill';
import type { Objection } from '@/lib/scan/reading';
import { isNew } from '@/lib/till/predict';

const SHOWN = 8;

interface Props {
  typed: string;
  /** What Enter led to, when it opened no card. */
  answer?: Objection;
  onPick(serial: string): void;
}

/** Only typing puts them in another order, or the end of the till's loading. Another till's stamp does not. */
export function Matches({ typed, ...rest }: Props) {
  const { rosterLoaded } = useTill().status;
  const settled = useDeferredValue(typed);
  return <List key={`${rosterLoaded} ${settled}`} typed={settled} {...rest} />;
}

function List({ typed, answer, onPick }: Props) {
  const till = useTill();
  const paddingBottom = useKeyboardState(({ height }) => height);
  const places = useKeptPlaces(till.search(typed, SHOWN + 1), ({ serial }) => serial);
  const cards = places.map(({ first }) => till.card(first.serial));
  if (!cards.length && !answer) return null;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={{ paddingBottom }}
    >
      <Group>
        {answer && (
          <View role="alert" aria-live="polite">
            <Row
              icon="search-outline"
              tone="warning"
              label={answer.title}
              detail={answer.advice}
              oneLine={cards.length > 0}
            />
          </View>
        )}
        {cards.slice(0, SHOWN).map((card) => (
          <CustomerRow
            key={card.serial}
            card={card}
            goal={till.status.shop.stamp_goal}
            now={till.now()}
            oneLine
            unloaded={isNew(card)}
            onPress={() => onPick(card.serial)}
          />
        ))}
        {cards.length > SHOWN && (
          <Meta center style={styles.more}>
            More customers match. Keep typing.
          </Meta>
        )}
      </Group>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It takes only the room that a confirmation leaves.
  list: { flexGrow: 0, flexShrink: 10_000, marginBottom: 'auto' },
  more: { padding: 12 },
});
