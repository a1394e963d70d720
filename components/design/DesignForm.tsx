import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Field, type FieldProps, Labelled, Notice, Section, Stepper } from '@/components/ui';
import { useRewardHolders } from '@/hooks/data/useDesign';
import { type DesignEditor, useDesignFields } from '@/hooks/data/useDesignFields';
import { useInView } from '@/hooks/platform/useInView';
import { isReadable } from '@/lib/design/ink';
import { GOAL } from '@/lib/shop/business-types';
import { counted } from '@/lib/text/format';
import { CARD_SWATCHES } from '@/theme/palette';
import { ColourField } from './ColourField';
import { Pictures } from './Pictures';
import { GoalQuestion } from './Questions';

// The number pads have no minus sign.
const DEGREES = { keyboardType: 'numbers-and-punctuation', autoCorrect: false } as const;

function RewardHolders() {
  const count = useRewardHolders();
  if (!count) return null;
  const holders = `${counted(count, 'customer')} ${count === 1 ? 'has' : 'have'}`;
  return <Notice kind="info" text={`${holders} a reward waiting. A change here changes theirs too.`} />;
}

function RewardField(field: Omit<FieldProps, 'label'>) {
  const [touched, setTouched] = useState(false);
  if (!useInView() && touched) setTouched(false);
  return (
    <>
      <Field label="Reward" onFocus={() => setTouched(true)} {...field} />
      {touched && <RewardHolders />}
    </>
  );
}

export function DesignForm(editor: DesignEditor) {
  const { inputs, preview, partial } = editor.state;
  const text = useDesignFields(editor);
  const colour = (field: keyof typeof CARD_SWATCHES) => ({
    swatches: CARD_SWATCHES[field],
    chosen: preview[field],
    ...text(field),
  });

  return (
    <>
      <Field label="Business name" autoCapitalize="words" {...text('name')} />
      <RewardField {...text('reward_text')} />
      <Labelled label="Stamp goal">
        <Stepper
          unit="stamps"
          value={inputs.stamp_goal}
          min={GOAL.min}
          max={GOAL.max}
          onChange={(stamp_goal) => editor.saver.edit({ stamp_goal })}
        />
      </Labelled>
      <GoalQuestion {...editor} />
      <Pictures {...editor} />
      <Section title="Colours">
        <ColourField label="Background colour" {...colour('color_bg')} />
        <ColourField label="Text and stamp colour" {...colour('color_fg')} />
        <Notice
          kind="warning"
          text={!isReadable(preview) && 'These two colours are hard to read together.'}
        />
      </Section>
      <Section title="Store location">
        <Field
          label="Latitude"
          hint="You can paste both numbers, or a link, from a maps app."
          {...DEGREES}
          {...text('lat')}
        />
        <Field label="Longitude" {...DEGREES} {...text('lng')} />
        <Notice
          kind="info"
          text={
            preview.lat === null
              ? !partial && 'Without a location there is no lock screen hint.'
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
