import { LeaveGuard } from '@/components/layout/LeaveGuard';
import { Page } from '@/components/layout/Page';
import { Loading, Meta } from '@/components/ui';
import { useHandOver } from '@/hooks/support/useHandOver';
import { useSituation } from '@/hooks/support/useSituation';
import { type SupportDraft, useSupportDraft } from '@/hooks/support/useSupportDraft';
import { support } from '@/lib/platform/support';
import { displayAddress } from '@/lib/support/channels';
import { runChecks } from '@/lib/support/checks';
import { deviceDetails } from '@/lib/support/details';
import type { SupportEntry } from '@/lib/support/topics';
import { Answers } from './Answers';
import { ChatBar } from './ChatBar';
import { ContactCard } from './ContactCard';
import { Findings } from './Findings';
import { Reader } from './PlaceButton';

/** With `onBack` it stands outside the navigator, as on the crash screen. */
type Props = SupportEntry & { onBack?(): void };

function Sections({ message, onBack, ...entry }: Props & { message: SupportDraft }) {
  const { topic } = message.draft;
  const { situation, ...tools } = useSituation({ ...entry, topic });
  const checks = runChecks(situation);
  const handOver = useHandOver(message, deviceDetails(situation, checks));
  const { chat, email } = support;
  const addresses = [chat && `${chat.app}: ${displayAddress(chat)}`, email && `E-mail: ${email}`].filter(
    Boolean,
  );

  return (
    <Page title="Support" onBack={onBack} footer={handOver.chat && <ChatBar chat={handOver.chat} />}>
      <Reader
        value={{ standing: situation.standing, canNavigate: !onBack, cardId: situation.passes?.card?.id }}
      >
        <Findings checks={checks} {...tools} />
        <ContactCard message={message} handOver={handOver} card={entry.card} />
        <Answers topic={topic} />
      </Reader>
      <Meta center selectable>
        {addresses.join('\n')}
      </Meta>
      {!onBack && (
        <LeaveGuard
          unsaved={message.unsaved}
          title="Discard your message?"
          text="While nobody is signed in, it is not kept on this device."
          action="Discard message"
        />
      )}
    </Page>
  );
}

export function SupportPage(props: Props) {
  const message = useSupportDraft(props.topic);
  if (message) return <Sections message={message} {...props} />;
  return (
    <Page title="Support" onBack={props.onBack}>
      <Loading />
    </Page>
  );
}
