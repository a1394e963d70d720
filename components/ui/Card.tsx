import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { usePalette } from '@/hooks/theme/usePalette';
import { RADIUS } from '@/theme/metrics';
import { Heading } from './Text';

export function Card({ style, ...rest }: ViewProps) {
  const { card, hairline } = usePalette();
  return <View {...rest} style={[styles.card, { backgroundColor: card, borderColor: hairline }, style]} />;
}

/** Rows in one card, with a hairline between them. */
export function Group({ children }: PropsWithChildren) {
  return (
    <Card style={{ padding: 0, gap: 0, borderRadius: RADIUS.control, overflow: 'hidden' }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, i) => (
          <Fragment key={row.key}>
            {i > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={{ gap: 10, marginTop: 4 }}>
      <Heading variant="section" tone="secondary">
        {title}
      </Heading>
      {children}
    </View>
  );
}

// On the web an inline padding would beat a caller's `paddingVertical`, as it does not on a phone.
const styles = StyleSheet.create({
  card: { padding: 16, gap: 12, borderWidth: 1, borderRadius: RADIUS.card },
});
