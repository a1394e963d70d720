import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { TabFrame } from '@/components/layout/Frame';
import { Scroller } from '@/components/layout/Page';
import { layout, Loading } from '@/components/ui';
import { useDesign } from '@/hooks/data/useDesign';
import type { DesignEditor } from '@/hooks/data/useDesignFields';
import { WIDTH } from '@/theme/metrics';
import { DesignForm } from './DesignForm';
import { PassPreview } from './PassPreview';
import { PINNED_HEIGHT, PinnedPreview } from './PinnedPreview';
import { ClashQuestions } from './Questions';
import { SaveProgress, SaveTrouble } from './SaveProgress';

/** How much of the preview lies under its stamps. */
const PREVIEW_FOOT = 150;
/** With less of the screen free, the form needs all of it. */
const ROOM_TO_PIN = 300;

function Editor(editor: DesignEditor) {
  const [stampsEnd, setStampsEnd] = useState(Infinity);
  const [scrolledAway, setScrolledAway] = useState(false);
  const room = useWindowDimensions().height - useKeyboardState(({ height }) => height);
  const pinned = scrolledAway && room >= ROOM_TO_PIN;
  const { preview } = editor.state;

  return (
    <>
      {pinned && <PinnedPreview design={preview} />}
      <Scroller
        width={WIDTH.form}
        onScroll={({ nativeEvent }) => setScrolledAway(nativeEvent.contentOffset.y > stampsEnd)}
      >
        {/* The margin makes up for the pinned preview, so that nothing moves under the finger. */}
        <View style={[layout.form, pinned && { marginTop: -PINNED_HEIGHT }]}>
          <View
            style={layout.form}
            onLayout={({ nativeEvent }) =>
              setStampsEnd(Math.max(PINNED_HEIGHT, nativeEvent.layout.height - PREVIEW_FOOT))
            }
          >
            <SaveTrouble {...editor} />
            <ClashQuestions {...editor} />
            <PassPreview design={preview} />
          </View>
          <DesignForm {...editor} />
        </View>
      </Scroller>
    </>
  );
}

export function DesignTab() {
  const { saver, state } = useDesign();
  return (
    <TabFrame
      title="Design"
      width={WIDTH.form}
      actions={state && <SaveProgress saver={saver} state={state} />}
    >
      {state ? <Editor saver={saver} state={state} /> : <Loading />}
    </TabFrame>
  );
}
