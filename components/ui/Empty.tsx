import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Disc, Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Heading, Text } from './Text';

export function Empty({
  icon,
  title,
  text,
  children,
}: PropsWithChildren<{ icon: IconName; title: string; text?: string }>) {
  return (
    <View style={[layout.center, layout.stack, { paddingVertical: 24, paddingHorizontal: 12 }]}>
      <Disc size={56}>
        <Icon name={icon} size={26} tone="accentText" />
      </Disc>
      <Heading variant="empty" center>
        {title}
      </Heading>
      {text ? (
        <Text tone="secondary" center>
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export const Loading = () => <ActivityIndicator aria-label="Loading" style={{ padding: 32 }} />;
