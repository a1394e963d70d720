import { type PropsWithChildren, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Disc, Field, Heading, Icon, layout, Meta, Notice } from '@/components/ui';
import { useNow } from '@/hooks/platform/useNow';
import { type HandOvers, support } from '@/hooks/support/useHandOver';
import type { SupportDraft } from '@/hooks/support/useSupportDraft';
import { describeHours } from '@/lib/support/hours';
import { ContinueOnPhone } from './ContinueOnPhone';
import { LinkButton, OtherWays } from './OtherWays';

type Props = PropsWithChildren<{ message: SupportDraft; handOver: HandOvers }>;

export function ContactCard({ message, handOver, children }: Props) {
  const { chat, result } = handOver;
  const now = useNow();
  const hours = useMemo(() => support.hours && describeHours(support.hours, now), [now]);
  const [otherWays, setOtherWays] = useState(!chat);
  if (result?.kind === 'failed' && !otherWays) setOtherWays(true);

  const answer = (then: () => void) => () => {
    handOver.clearResult();
    then();
  };

  return (
    <Card>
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
        multiline
        value={message.draft.words}
        onChangeText={(words) => message.edit({ words })}
      />
      {chat ? (
        <LinkButton link={chat} icon="open-outline" />
      ) : (
        <Notice
          kind="warning"
          text="This build has no support channel. You can still copy or share your message."
        />
      )}
      <Notice kind={result?.kind === 'failed' ? 'error' : 'success'} text={result?.text}>
        {result?.kind === 'opened' && (
          <>
            <Button
              kind="secondary"
              small
              label="It did not open"
              onPress={answer(() => setOtherWays(true))}
            />
            <Button kind="secondary" small label="New message" onPress={answer(message.startAgain)} />
          </>
        )}
      </Notice>
      {otherWays && <OtherWays handOver={handOver} />}
      {support.chat && (
        <ContinueOnPhone
          setting={support.chat.setting}
          app={support.chat.channel.name}
          draft={message.draft}
        />
      )}
      {children}
    </Card>
  );
}
