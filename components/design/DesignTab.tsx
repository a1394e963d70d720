import { useState } from 'react';
import { View } from 'react-native';
import { TabFrame } from '@/components/layout/Frame';
import { Scroller } from '@/components/layout/Page';
import { layout, Loading } from '@/components/ui';
import { useDesign } from '@/hooks/data/useDesign';
import type { DesignEditor } from '@/hooks/data/useDesignFields';
import { WIDTH } from '@/theme/metrics';
import { DesignForm } from './DesignForm';
import { PassPreview } from './PassPreview';
import { PinnedPreview } from './PinnedPreview';
import { ClashQuestions } from './Questions';
import { SaveProgress, SaveTrouble } from './SaveProgress';

/** How much of the preview lies under its stamps. */
const PREVIEW_FOOT = 150;

function Editor(editor: DesignEditor) {
  const [stampsEnd, setStampsEnd] = useState(Infinity);
  const [scrolledAway, setScrolledAway] = useState(false);
  const { preview } = editor.state;

  return (
    <View style={layout.fill}>
      <Scroller
        width={WIDTH.form}
        onScroll={({ nativeEvent }) => setScrolledAway(nativeEvent.contentOffset.y > stampsEnd)}
      >
        <View
          style={layout.form}
          onLayout={({ nativeEvent }) => setStampsEnd(nativeEvent.layout.height - PREVIEW_FOOT)}
        >
          <SaveTrouble {...editor} />
          <ClashQuestions {...editor} />
          <PassPreview design={preview} />
        </View>
        <DesignForm {...editor} />
      </Scroller>
      {scrolledAway && <PinnedPreview design={preview} />}
    </View>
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
