import { router } from 'expo-router';
import { TabFrame } from '@/components/layout/Frame';
import { PagedList } from '@/components/layout/PagedList';
import { Button, Empty, Group, Meta, Row, Section, Text } from '@/components/ui';
import { type Message, useMessaging, useSentMessages } from '@/hooks/data/useMessages';
import { useOpenIfSubscribed } from '@/hooks/till/useTill';
import { dayAndTime } from '@/lib/text/format';
import { nextBroadcast } from './Compose';

const STATUSES = {
  queued: { label: 'Queued', tone: 'secondary' },
  sent: { label: 'Sent', tone: 'accentText' },
  failed: { label: 'Failed', tone: 'danger' },
} as const;

function SentMessage({ kind, recipient, at, text, status }: Message) {
  const { label, tone } = STATUSES[status];
  return (
    <Row
      label={
        {
          broadcast: 'To all card holders',
          offer: `Offer to ${recipient}`,
          reminder: `Reminder to ${recipient}`,
        }[kind]
      }
      detail={dayAndTime(at)}
      trail={
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      }
    >
      <Text>{text}</Text>
      {status === 'failed' && <Meta>Some wallets did not take it. We keep trying those.</Meta>}
    </Row>
  );
}

export function MessagesTab() {
  const open = useOpenIfSubscribed();
  const { next_broadcast_at, reminder } = useMessaging().data ?? {};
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
                detail={reminder && (reminder.enabled ? `On, after ${reminder.days} days away` : 'Off')}
                onPress={() => router.navigate('/reminder')}
              />
            </Group>
            <Section title="Sent messages" />
          </>
        }
        row={(message) => <SentMessage {...message} />}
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
