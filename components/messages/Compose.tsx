import { useEffect, useState } from 'react';
import { stepBack } from '@/components/layout/Frame';
import { Page } from '@/components/layout/Page';
import { Button, Card, Confirm, Loaded, Loading, Notice, Text } from '@/components/ui';
import { useComposer } from '@/hooks/data/useComposer';
import { useCustomer } from '@/hooks/data/useCustomers';
import { useCardPass, useMessaging } from '@/hooks/data/useMessages';
import { useTask } from '@/hooks/platform/useTask';
import { isFailing } from '@/lib/messages/pass-state';
import { FIELDS } from '@/lib/text/fields';
import { counted, customerName, dayAndTime } from '@/lib/text/format';
import { MessageField } from './MessageField';
import { OpenOffers } from './OpenOffers';

export const nextBroadcast = (at: string | null | undefined) =>
  at ? `One a day. The next is possible from ${dayAndTime(at)}.` : undefined;

interface Props {
  cardId?: string;
  /** Why nothing can be sent now. */
  blocked?: string;
  /** What to ask before sending. */
  question?: string;
}

function Composer({ cardId, blocked, question }: Props) {
  const { ready, text, wentOut, write, send } = useComposer(cardId);
  const sending = useTask(send);
  const [step, setStep] = useState<'writing' | 'invalid' | 'asking'>('writing');
  const { data: message, error } = FIELDS.message.safeParse(text);
  const atRest = !sending.busy && !sending.done;

  useEffect(() => {
    if (sending.done) stepBack();
  }, [sending.done]);

  function edit(typed: string) {
    sending.reset();
    setStep('writing');
    write(typed);
  }

  function submit() {
    if (!message) setStep('invalid');
    else if (question) setStep('asking');
    else void sending.run(message);
  }

  if (!ready && atRest) return <Loading />;
  return (
    <>
      <Notice
        kind="info"
        text={
          atRest && !!wentOut && `Your last message went out on ${dayAndTime(wentOut.at)}: ${wentOut.text}`
        }
      />
      <MessageField
        label="Message"
        value={text}
        error={step === 'invalid' ? error?.issues[0]?.message : sending.error}
        onChangeText={edit}
      />
      <Notice kind="info" text={atRest && blocked} />
      <Button
        icon="paper-plane-outline"
        label="Send"
        disabled={Boolean(blocked)}
        busy={sending.busy}
        onPress={submit}
      />
      {step === 'asking' && question && message && (
        <Confirm
          kind="primary"
          title={question}
          text="It cannot be taken back, and you cannot send another today."
          action="Send to all"
          onConfirm={() => sending.run(message)}
          onClose={() => setStep('writing')}
        >
          <Card>
            <Text>{message}</Text>
          </Card>
        </Confirm>
      )}
    </>
  );
}

export function ComposeBroadcast() {
  const { next_broadcast_at, holders } = useMessaging().data ?? {};
  const audience = holders === undefined ? 'all card holders' : counted(holders, 'card holder');
  return (
    <Page title="Message all card holders">
      <Text tone="secondary">
        It shows on every pass for a week, with a notification. You can send one a day.
      </Text>
      <Composer blocked={nextBroadcast(next_broadcast_at)} question={`Send to ${audience}?`} />
    </Page>
  );
}

function PassWarning({ cardId }: { cardId: string }) {
  const pass = useCardPass(cardId).data;
  if (!pass || (pass.in_wallet && !isFailing(pass))) return null;
  return (
    <Notice
      kind="warning"
      title={pass.in_wallet ? 'Updates are not reaching this pass' : 'This card is not in a wallet'}
      text={`The customer ${pass.in_wallet ? 'may' : 'will'} not be told. Staff still see the offer when they scan or look up the card.`}
    />
  );
}

export function ComposeOffer({ cardId }: { cardId: string }) {
  return (
    <Page title="Send an offer">
      <Loaded query={useCustomer(cardId)}>
        {(customer) => (
          <>
            <Text tone="secondary">
              It stays on the pass of {customerName(customer)} until it is used or you withdraw it.
            </Text>
            <PassWarning cardId={cardId} />
            <Composer key={cardId} cardId={cardId} />
            <OpenOffers cardId={cardId} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
