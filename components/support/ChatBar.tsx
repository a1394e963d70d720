import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, layout, Meta } from '@/components/ui';
import type { HandOvers } from '@/hooks/support/useHandOver';
import { usePalette } from '@/hooks/theme/usePalette';
import { SIDE_SPACE, WIDTH } from '@/theme/metrics';

/** Pinned to the bottom, so that no finding can move the button or push it off the screen. */
export function ChatBar({ chat: { app, copiedBecause, open } }: { chat: NonNullable<HandOvers['chat']> }) {
  const { sheet, hairline } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const why = {
    too_long: 'Your message is too long for a link.',
    no_prefill: `${app} cannot fill in a message.`,
  };
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={{ backgroundColor: sheet, borderTopColor: hairline, borderTopWidth: 1, paddingBottom: bottom }}
    >
      <View
        style={[
          layout.column,
          { maxWidth: WIDTH.form, paddingHorizontal: SIDE_SPACE.page, paddingVertical: 10, gap: 8 },
        ]}
      >
        {copiedBecause && <Meta center>{`${why[copiedBecause]} We will copy it, for you to paste.`}</Meta>}
        <Button icon="open-outline" label={`Open ${app}`} onPress={open} />
      </View>
    </KeyboardStickyView>
  );
}
