import { describeEvent } from '../../lib/customers/history';
import { describeSubscription } from '../../lib/shop/subscription';
import { utcMinute } from '../../lib/support/details';
import { passInBrief } from '../../lib/support/passes';
import { counted, timeAgo } from '../../lib/text/format';
import { CAUSES, likelyCauses } from './causes';
import type { Known } from './look-up';
import type { PastedMessage } from './read-message';

const EVENTS_SHOWN = 10;

type Part = string | false | 0 | null | undefined;

/** A message, and any name in the database, is a stranger's text: it must not steer a terminal or forge a line. */
export const harmless = (line: string) => line.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu, '\uFFFD');

const list = (...parts: Part[]) => parts.filter(Boolean).join(', ');
const when = (time: string) => `${utcMinute(time)} (${timeAgo(time, Date.now())})`;
const section = (title: string, ...lines: Part[]) =>
  [title, ...lines.flatMap((line) => (line ? `  ${line}` : []))].map(harmless).join('\n');

const aboutMessage = ({ reference, app, pending, found, checked, crash }: PastedMessage) =>
  section(
    `Message ${reference ?? 'with no reference'}`,
    list(app && `App ${app}`, pending && `${counted(pending, 'scan')} waiting`),
    (checked || found.length) && `The device found: ${list(...found) || 'nothing'}`,
    !checked && "It does not hold all of the device's checks",
    crash && `Last crash: ${crash}`,
  );

const aboutShop = ({ shop, subscription, stuck }: Known) =>
  section(
    `Shop ${shop.id}`,
    shop.name,
    describeSubscription(subscription, Date.now()),
    stuck && list(`${counted(stuck.count, 'pass update')} stuck since ${when(stuck.since)}`, stuck.answer),
  );

const aboutTills = ({ tills }: Known, sender: string | undefined) =>
  section(
    'Tills',
    ...tills.map(({ id, name, role, revoked, app_version, last_contact_at }) =>
      list(
        `${name}: ${role}`,
        revoked && 'revoked',
        `app ${app_version ?? 'unknown'}`,
        last_contact_at ? `last contact ${when(last_contact_at)}` : 'no contact yet',
        sender && id.startsWith(sender) && 'named in the message',
      ),
    ),
  );

const aboutRefusal = ({ refusal }: Known) =>
  refusal &&
  section(
    'Refusal',
    list(refusal.reason, refusal.cause, refusal.card && `card ${refusal.card}`, refusal.by, when(refusal.at)),
  );

function aboutCard({ card, shop }: Known, asked: string | undefined) {
  if (!card) return asked && section(`Card ${asked}`, 'This shop has no such card.');
  return section(
    `Card ${card.code}`,
    card.deleted
      ? list('Void', card.replaced_by && `replaced by ${card.replaced_by}`)
      : `${card.stamps} of ${shop.stamp_goal} stamps, ${counted(card.rewards_open, 'open reward')}`,
    `Pass: ${passInBrief(card)}`,
    card.pass.answer && `The wallet's last answer: ${card.pass.answer}`,
    ...card.events.slice(0, EVENTS_SHOWN).map((event) => {
      const { label, marks } = describeEvent(event);
      return `${utcMinute(event.at)}  ${list(label, event.by, ...marks)}`;
    }),
  );
}

function aboutCauses(message: PastedMessage, known: Known | undefined) {
  const causes = likelyCauses(message, known).map((cause) => CAUSES[cause]);
  const unchecked =
    'If it may be the device, have them update the app and write again once Support has checked it.';
  if (known && !causes.length)
    return [section('No fault found', 'Next: Answer from their words.', !message.checked && unchecked)];
  return causes.map(([cause, next], i) =>
    section(`${i ? 'Also' : 'Likely cause'}: ${cause}`, `Next: ${next}`),
  );
}

/** Without `known`, only what the message itself tells. */
export const reportOn = (message: PastedMessage, known?: Known) =>
  [
    message.app && aboutMessage(message),
    ...(known
      ? [
          aboutShop(known),
          aboutTills(known, message.till),
          aboutRefusal(known),
          aboutCard(known, message.card),
        ]
      : []),
    ...aboutCauses(message, known),
  ]
    .filter(Boolean)
    .map((part) => `${part}\n\n`)
    .join('');
