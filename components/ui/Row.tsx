import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/palette';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Meta, Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  lead?: ReactNode;
  /** In place of the chevron. */
  trail?: ReactNode;
  /** Under the detail. */
  children?: ReactNode;
  onPress?(): unknown;
  leavesApp?: boolean;
  /** One line each for the label and the detail, so that its height never changes. */
  oneLine?: boolean;
}

export function Row({
  label,
  detail,
  icon,
  tone,
  lead,
  trail,
  children,
  onPress,
  leavesApp,
  oneLine,
}: Props) {
  const arrow = onPress && (
    <Icon name={leavesApp ? 'open-outline' : 'chevron-forward'} size={18} tone="secondary" />
  );
  const content = (
    <>
      {lead ?? (icon && <Icon name={icon} tone={tone} />)}
      <View style={styles.text}>
        <Text variant="row" numberOfLines={oneLine ? 1 : undefined}>
          {label}
        </Text>
        {detail ? <Meta oneLine={oneLine}>{detail}</Meta> : null}
        {children}
      </View>
      {trail ?? arrow}
    </>
  );
  const style = [layout.row, styles.row];
  return onPress ? (
    <Touch onPress={onPress} style={style}>
      {content}
    </Touch>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: 16, paddingVertical: 12 },
  text: { flex: 1, gap: 2 },
});
