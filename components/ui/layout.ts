import { StyleSheet } from 'react-native';

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  tight: { gap: 6 },
  stack: { gap: 12 },
  form: { gap: 16 },
  fieldEnd: { position: 'absolute', top: 0, right: 2, bottom: 0, justifyContent: 'center' },
  /** Takes touches, and passes none to what is inside. */
  inert: { pointerEvents: 'box-only' },
  column: { width: '100%', alignSelf: 'center' },
});
