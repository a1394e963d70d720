import { View } from 'react-native';
import { Group, Section, Text } from '@/components/ui';
import { deviceStoreName } from '@/lib/platform/store-name';
import { type Answer, ANSWERS } from '@/lib/support/answers';
import { type Topic, TOPICS } from '@/lib/support/topics';
import { Fold } from './Fold';
import { PlaceButton } from './PlaceButton';

function Reply({ text, place }: Answer) {
  return (
    <>
      <Text tone="secondary">{text.replace('{store}', deviceStoreName)}</Text>
      {place && <PlaceButton place={place} />}
    </>
  );
}

export function Answers({ topic }: { topic: Topic }) {
  // "Something else" only repeats the answers that are asked for most.
  const more = (Object.keys(TOPICS) as Topic[]).filter((other) => other !== topic && other !== 'other');
  return (
    <>
      <Section title="Quick answers">
        <Group>
          {ANSWERS[topic].map((answer) => (
            <Fold key={answer.question} label={answer.question}>
              <Reply {...answer} />
            </Fold>
          ))}
        </Group>
      </Section>
      <Section title="More answers">
        <Group>
          {more.map((other) => (
            <Fold key={other} label={TOPICS[other]}>
              <View style={{ gap: 20 }}>
                {ANSWERS[other].map((answer) => (
                  <View key={answer.question} style={{ gap: 8 }}>
                    <Text variant="label">{answer.question}</Text>
                    <Reply {...answer} />
                  </View>
                ))}
              </View>
            </Fold>
          ))}
        </Group>
      </Section>
    </>
  );
}
