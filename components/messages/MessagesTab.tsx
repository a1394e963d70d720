import { router } from 'expo-router';
import { View } from 'react-native';
import { TabFrame } from '@/components/layout/Frame';
import { PagedList } from '@/components/layout/PagedList';
import { Button, Empty, Group, layout, Meta, Row, Section, Text } from '@/components/ui';
import { type Reminder, useMessaging, useSentMessages } from '@/hooks/data/useMessages';
import { useOpenIfSubscribed } from '@/hooks/till/useTill';
import { describeSent, type SentMessage } from '@/lib/messages/sent';
import { dayAndTime } from '@/lib/text/format';
import { nextBroadcast } from './Compose';

function SentRow({ message }: { message: SentMessage }) {
  const { title, status, note } = describeSent(message);
  return (
    <Row label={title}>
      <View style={[layout.wrap, { justifyContent: 'space-between' }]}>
        <Meta>{dayAndTime(message.at)}</Meta>
        {status && (
          <Text variant="label" tone={status.tone}>
            {status.label}
          </Text>
        )}
      </View>
      {message.text ? <Text>{message.text}</Text> : null}
      {note ? <Meta>{note}</Meta> : null}
    </Row>
  );
}

function reminderState({ enabled, days }: Reminder, paused?: boolean) {
  if (!enabled) return 'Off';
  return paused ? 'Paused: reminders need a subscription' : `On, after ${days} days away`;
}

export function MessagesTab() {
  const open = useOpenIfSubscribed();
  const { next_broadcast_at, reminder, paused } = useMessaging().data ?? {};
  return (
    <TabFrame title="Messages">
      <PagedList
        pages={useSentMessages()}
        header={
          <>
            <Group>
              <Row
                icon="megaphone-outline"
                label="Message all card holders"
                detail={nextBroadcast(next_broadcast_at)}
                onPress={() => open('/compose')}
              />
              <Row
                icon="pricetag-outline"
                label="Offer to one customer"
                onPress={() => open('/choose-customer')}
              />
              <Row
                icon="heart-outline"
                label={'"We miss you" reminder'}
                detail={reminder && reminderState(reminder, paused)}
                onPress={() => router.navigate('/reminder')}
              />
            </Group>
            <Section title="Sent messages" />
          </>
        }
        row={(message) => <SentRow message={message} />}
        empty={
          <Empty
            icon="chatbubble-outline"
            title="No messages yet"
            text="A message shows on your customers' passes, with a notification."
          >
            <Button label="Compose your first message" onPress={() => open('/compose')} />
          </Empty>
        }
      />
    </TabFrame>
  );
}
