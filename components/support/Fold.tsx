import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, layout, Text, Touch } from '@/components/ui';

/** A row of a `Group` that opens in place. */
export function Fold({ label, lead, children }: PropsWithChildren<{ label: string; lead?: ReactNode }>) {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Touch aria-expanded={open} onPress={() => setOpen(!open)} style={[layout.row, styles.head]}>
        {lead}
        <Text variant="row" style={layout.fill}>
          {label}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
      </Touch>
      {open && <View style={[layout.stack, styles.body]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: 52, paddingHorizontal: 16, paddingVertical: 12 },
  body: { paddingHorizontal: 16, paddingBottom: 16 },
});
