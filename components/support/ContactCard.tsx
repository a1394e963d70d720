import { useMemo } from 'react';
import { View } from 'react-native';
import { Button, Card, Disc, Field, Heading, Icon, layout, Meta, Notice } from '@/components/ui';
import { useNow } from '@/hooks/platform/useNow';
import type { HandOvers } from '@/hooks/support/useHandOver';
import type { SupportDraft } from '@/hooks/support/useSupportDraft';
import { support } from '@/lib/platform/support';
import { describeHours } from '@/lib/support/hours';
import { ContinueOnPhone } from './ContinueOnPhone';
import { MessagePreview } from './MessagePreview';
import { HandOverResult, OtherWays } from './OtherWays';

interface Props {
  message: SupportDraft;
  handOver: HandOvers;
  card?: string;
}

export function ContactCard({ message, handOver, card }: Props) {
  const now = useNow();
  const hours = useMemo(() => support.hours && describeHours(support.hours, now), [now]);
  const { words, withDetails } = message.draft;
  const added = card ? `We add card ${card} and device details.` : 'We add device details for you.';

  function startAgain() {
    handOver.clear();
    message.startAgain();
  }

  return (
    <Card style={{ paddingBottom: 6 }}>
      <View style={layout.row}>
        <Disc size={42}>
          <Icon name="chatbubbles-outline" size={22} tone="accentText" />
        </Disc>
        <View style={layout.fill}>
          <Heading>Talk to us</Heading>
          {hours && <Meta tone={hours.open ? 'accentText' : 'secondary'}>{hours.text}</Meta>}
        </View>
      </View>
      <Field
        label="What happened? (optional)"
        hint={withDetails ? added : 'Device details are left out.'}
        multiline
        value={words}
        onChangeText={(typed) => message.edit({ words: typed })}
      />
      <Notice
        kind="warning"
        text={!support.chat && 'This build has no support channel. You can still copy or share your message.'}
      />
      <HandOverResult handOver={handOver}>
        <Button kind="secondary" small label="New message" onPress={startAgain} />
      </HandOverResult>
      <View style={{ gap: 8 }}>
        {support.chat && <ContinueOnPhone handOver={handOver} />}
        <OtherWays handOver={handOver} />
        <MessagePreview message={message} text={handOver.text} />
      </View>
    </Card>
  );
}
