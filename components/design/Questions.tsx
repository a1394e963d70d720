import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Design } from '@rules/pass-face';
import { ShopLogo } from '@/components/card/ShopLogo';
import { Button, Group, layout, Notice, Row } from '@/components/ui';
import type { DesignEditor } from '@/hooks/data/useDesignFields';
import type { DesignPart } from '@/lib/design/draft';
import { counted } from '@/lib/text/format';
import { ColourDot } from './ColourField';
import { OneStamp } from './OneStamp';

interface Wording {
  name: string;
  text?(design: Design): string;
  picture?(design: Design): ReactNode;
}

const colour = (name: string, field: 'color_bg' | 'color_fg'): Wording => ({
  name,
  text: (design) => design[field],
  picture: (design) => <ColourDot colour={design[field]} />,
});

const WORDING: Record<DesignPart, Wording> = {
  name: { name: 'business name', text: ({ name }) => name },
  reward: { name: 'reward', text: ({ reward_text }) => reward_text },
  goal: { name: 'stamp goal', text: ({ stamp_goal }) => counted(stamp_goal, 'stamp') },
  logo: {
    name: 'logo',
    picture: (design) => <ShopLogo design={design} picture={design.logo_url} size={42} />,
  },
  stamp: { name: 'stamp', picture: (design) => <OneStamp design={design} size={42} /> },
  background: colour('background colour', 'color_bg'),
  ink: colour('text colour', 'color_fg'),
  location: { name: 'location', text: ({ lat, lng }) => (lat === null ? 'None' : `${lat}, ${lng}`) },
};

export function ClashQuestions({ saver, state: { clashes, saved, preview } }: DesignEditor) {
  return clashes.map((part) => {
    const { name, text, picture } = WORDING[part];
    const option = (design: Design) => ({ detail: text?.(design), lead: picture?.(design) });
    return (
      <Notice
        key={part}
        reveal
        kind="warning"
        title={`Which ${name} do you want?`}
        text="This device has an unsaved edit, but what is saved may be newer."
      >
        <View style={layout.fill}>
          <Group>
            <Row label="Keep the saved one" {...option(saved)} onPress={() => saver.discard(part)} />
            <Row label="Use this device's" {...option(preview)} onPress={() => saver.insist(part)} />
          </Group>
        </View>
      </Notice>
    );
  });
}

export function GoalQuestion({ saver, state: { fullCards, saved, inputs } }: DesignEditor) {
  if (!fullCards) return null;
  const goal = inputs.stamp_goal;
  return (
    <Notice
      reveal
      kind="warning"
      title={`${counted(fullCards, 'card')} already ${fullCards === 1 ? 'has' : 'have'} ${goal} or more stamps`}
      text={`No stamp is lost. At a card's next stamp, every ${goal === 1 ? 'stamp becomes' : `${goal} stamps become`} a reward.`}
    >
      <Button small label={`Lower to ${goal}`} onPress={() => saver.agreeToGoal()} />
      <Button
        small
        kind="secondary"
        label={`Keep ${saved.stamp_goal}`}
        onPress={() => saver.discard('goal')}
      />
    </Notice>
  );
}
