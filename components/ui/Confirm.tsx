import { type ReactNode, useState } from 'react';
import { Animated } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useTask } from '@/hooks/platform/useTask';
import { usePalette } from '@/hooks/theme/usePalette';
import { useTween } from '@/hooks/theme/useTween';
import { SIDE_SPACE, RADIUS, WIDTH } from '@/theme/metrics';
import { Button } from './Button';
import { layout } from './layout';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { RevealingScroll } from './Reveal';
import { Heading, Text } from './Text';

interface Props {
  title: string;
  text: string;
  action: string;
  /** Primary for a step that destroys nothing. */
  kind?: 'danger' | 'primary';
  cancel?: string;
  disabled?: boolean;
  /** Between the text and the buttons. */
  children?: ReactNode;
  /** What the children ask for now. An earlier step's error is not shown. */
  step?: unknown;
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

/** Asks before something that cannot be taken back, and stays open until the answer has come. */
export function Confirm({
  title,
  text,
  action,
  kind = 'danger',
  cancel = 'Cancel',
  disabled,
  children,
  step,
  onConfirm,
  onClose,
}: Props) {
  const { sheet } = usePalette();
  const opacity = useTween(1);
  const keyboard = useKeyboardState(({ height }) => height);
  const [triedStep, setTriedStep] = useState(step);
  const task = useTask(() => {
    setTriedStep(step);
    return onConfirm().then(onClose);
  });
  const box = {
    maxWidth: WIDTH.dialog,
    maxHeight: '85%',
    borderRadius: RADIUS.dialog,
    backgroundColor: sheet,
  } as const;

  return (
    <Overlay
      label={title}
      onClose={() => task.busy || onClose()}
      opacity={opacity}
      style={{
        justifyContent: 'center',
        padding: SIDE_SPACE.page,
        paddingBottom: SIDE_SPACE.page + keyboard,
      }}
    >
      <Animated.View style={[layout.column, box, { opacity }]}>
        <RevealingScroll
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.stack, { padding: SIDE_SPACE.page }]}
        >
          <Heading variant="bar">{title}</Heading>
          <Text tone="secondary">{text}</Text>
          {children}
          <Notice kind="error" text={triedStep === step && task.error} />
          <Button kind={kind} label={action} disabled={disabled} busy={task.busy} onPress={task.run} />
          <Button kind="secondary" label={cancel} disabled={task.busy} onPress={onClose} />
        </RevealingScroll>
      </Animated.View>
    </Overlay>
  );
}
