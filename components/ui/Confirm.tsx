import { Animated, ScrollView } from 'react-native';
import { useTask } from '@/hooks/platform/useTask';
import { usePalette } from '@/hooks/theme/usePalette';
import { useTween } from '@/hooks/theme/useTween';
import { SIDE_SPACE, RADIUS, WIDTH } from '@/theme/metrics';
import { Button } from './Button';
import { layout } from './layout';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Heading, Text } from './Text';

interface Props {
  title: string;
  text: string;
  action: string;
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

/** Asks before something that cannot be taken back, and stays open to show a failure. */
export function Confirm({ title, text, action, onConfirm, onClose }: Props) {
  const { sheet } = usePalette();
  const opacity = useTween(1);
  const task = useTask(() => onConfirm().then(onClose));
  const box = {
    maxWidth: WIDTH.dialog,
    maxHeight: '85%',
    borderRadius: RADIUS.dialog,
    backgroundColor: sheet,
  } as const;

  return (
    <Overlay
      label={title}
      onClose={onClose}
      opacity={opacity}
      style={{ justifyContent: 'center', padding: SIDE_SPACE.page }}
    >
      <Animated.View style={[layout.column, box, { opacity }]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[layout.stack, { padding: SIDE_SPACE.page }]}
        >
          <Heading variant="bar">{title}</Heading>
          <Text tone="secondary">{text}</Text>
          <Notice kind="error" text={task.error} />
          <Button kind="danger" label={action} busy={task.busy} onPress={task.run} />
          <Button kind="secondary" label="Cancel" onPress={onClose} />
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}
