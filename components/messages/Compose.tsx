import { useEffect } from 'react';
import { stepBack } from '@/components/layout/Frame';
import { Page } from '@/components/layout/Page';
import { Button, Loaded, Notice, Text } from '@/components/ui';
import { useCustomer } from '@/hooks/data/useCustomers';
import { useComposer, useMessaging } from '@/hooks/data/useMessages';
import { customerName, dayAndTime } from '@/lib/text/format';
import { MessageField } from './MessageField';

export const nextBroadcast = (at: string | null | undefined) =>
  at ? `One a day. The next is possible from ${dayAndTime(at)}.` : undefined;

function Composer({ cardId, blocked }: { cardId?: string; blocked?: string }) {
  const { text, write, send } = useComposer(cardId);

  useEffect(() => {
    if (send.done) stepBack();
  }, [send.done]);

  return (
    <>
      <MessageField label="Message" value={text} error={send.error} onChangeText={write} />
      <Notice kind="info" text={!send.busy && blocked} />
      <Button
        icon="paper-plane-outline"
        label="Send"
        disabled={Boolean(blocked)}
        busy={send.busy}
        onPress={send.run}
      />
    </>
  );
}

export function ComposeBroadcast() {
  return (
    <Page title="Message all card holders">
      <Text tone="secondary">It shows on every pass, with a notification. You can send one a day.</Text>
      <Composer blocked={nextBroadcast(useMessaging().data?.next_broadcast_at)} />
    </Page>
  );
}

export function ComposeOffer({ cardId }: { cardId: string }) {
  return (
    <Page title="Send an offer">
      <Loaded query={useCustomer(cardId)}>
        {(customer) => (
          <>
            <Text tone="secondary">
              It shows on the pass of {customerName(customer)}, with a notification.
            </Text>
            <Composer cardId={cardId} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
