import { router } from 'expo-router';
import { View } from 'react-native';
import type { Design } from '@rules/pass-face';
import { StampMeter } from '@/components/card/StampMeter';
import { TabFrame } from '@/components/layout/Frame';
import { Scroller } from '@/components/layout/Page';
import { SupportButton } from '@/components/support/SupportButton';
import {
  Button,
  Card,
  Field,
  Labelled,
  layout,
  Loaded,
  Meta,
  Notice,
  Section,
  Stepper,
} from '@/components/ui';
import { type DesignEditor, useDesign, useDesignEditor } from '@/hooks/data/useDesign';
import { isReadable } from '@/lib/design/inputs';
import { splitPair } from '@/lib/design/location';
import { GOAL } from '@/lib/shop/business-types';
import { SIDE_SPACE, WIDTH } from '@/theme/metrics';
import { CARD_SWATCHES } from '@/theme/palette';
import { ColourField } from './ColourField';
import { PassPreview, sampleStamps } from './PassPreview';
import { Pictures } from './Pictures';

function DesignForm({ editor }: { editor: DesignEditor }) {
  const { inputs, preview, errors, edit } = editor;
  const text = (field: 'name' | 'reward_text' | 'color_bg' | 'color_fg' | 'lat' | 'lng') => ({
    value: inputs[field],
    error: errors[field],
    onChangeText: (value: string) => edit({ [field]: value }),
  });

  function spreadPastedPair() {
    const pair = splitPair(inputs);
    if (pair.lat !== inputs.lat || pair.lng !== inputs.lng) edit(pair);
  }
  // The number pads have no minus sign.
  const degrees = {
    keyboardType: 'numbers-and-punctuation',
    autoCorrect: false,
    onBlur: spreadPastedPair,
  } as const;

  return (
    <>
      <Field label="Business name" autoCapitalize="words" {...text('name')} />
      <Field label="Reward" {...text('reward_text')} />
      <Labelled label="Stamp goal">
        <Stepper
          unit="stamps"
          value={inputs.stamp_goal}
          min={GOAL.min}
          max={GOAL.max}
          onChange={(stamp_goal) => edit({ stamp_goal })}
        />
      </Labelled>
      <Pictures editor={editor} />
      <Section title="Colours">
        {/* The preview has scrolled out of view by here. */}
        <Card aria-hidden style={{ padding: 0, overflow: 'hidden' }}>
          <StampMeter design={preview} stamps={sampleStamps(preview)} />
        </Card>
        <ColourField
          label="Background colour"
          swatches={CARD_SWATCHES.color_bg}
          chosen={preview.color_bg}
          {...text('color_bg')}
        />
        <ColourField
          label="Text and stamp colour"
          swatches={CARD_SWATCHES.color_fg}
          chosen={preview.color_fg}
          {...text('color_fg')}
        />
        <Notice
          kind="warning"
          text={!isReadable(preview) && 'These two colours are hard to read together.'}
        />
      </Section>
      <Section title="Store location">
        <Field
          label="Latitude"
          hint="You can paste both numbers from a maps app."
          {...degrees}
          {...text('lat')}
        />
        <Field label="Longitude" {...degrees} {...text('lng')} />
        <Notice
          kind="info"
          text={
            preview.lat === null
              ? 'Without a location there is no lock screen hint.'
              : 'Near your shop, the card shows on the lock screen.'
          }
        />
      </Section>
      <Button
        kind="secondary"
        icon="print-outline"
        label="Print counter display"
        onPress={() => router.navigate('/counter-display')}
      />
    </>
  );
}

function Editor({ saved }: { saved: Design }) {
  const editor = useDesignEditor(saved);
  const { failure, saving, errors } = editor;
  const invalid = Object.keys(errors).length > 0;
  const status = (
    <Meta
      role="status"
      aria-live="polite"
      tone={invalid ? 'warning' : 'secondary'}
      style={{ paddingRight: 12 }}
    >
      {saving ? 'Saving…' : invalid ? 'Check the marked field' : 'Saved'}
    </Meta>
  );

  return (
    <TabFrame title="Design" width={WIDTH.form} actions={!failure && status}>
      {failure && (
        <View
          style={[
            layout.column,
            { maxWidth: WIDTH.form, paddingHorizontal: SIDE_SPACE.page, paddingBottom: 8 },
          ]}
        >
          <Notice kind="error" text={failure}>
            <Button small label="Not saved – retry" onPress={editor.retry} />
            <SupportButton topic="design" />
          </Notice>
        </View>
      )}
      <Scroller width={WIDTH.form}>
        <PassPreview design={editor.preview} />
        <DesignForm editor={editor} />
      </Scroller>
    </TabFrame>
  );
}

export function DesignTab() {
  const query = useDesign();
  if (query.data) return <Editor saved={query.data} />;
  return (
    <TabFrame title="Design" width={WIDTH.form}>
      <Loaded query={query} />
    </TabFrame>
  );
}
