import { ago, newId } from '../../helpers/backend';
import { aboutCard, ANY_OWNER, closed, json, MEMBERS, NOBODY, OWNER, page } from './who';

const passPath = ({ wallet: { pass } }) => `${pass.passTypeIdentifier}/${pass.serialNumber}`;

export const tables = {
  'public.messages': [OWNER],
  ...closed('public.device_registrations', 'private.passes', 'private.pass_jobs', 'private.sweeps'),
  ...closed('private.closed_shops', 'private.schedule', 'private.google_calls'),
};

export const sqlFunctions = {
  send_message: [OWNER, aboutCard({ client_id: newId(), text: 'Hi' })],
  sent_message: [ANY_OWNER, () => ({ client_id: newId() })],
  withdraw_offer: [OWNER, ({ offer }) => ({ message_id: offer })],
  card_pass: [MEMBERS, aboutCard()],
  resend_pass: [OWNER, aboutCard()],
  list_messages: [ANY_OWNER],
  messaging: [ANY_OWNER],
  save_reminder: [ANY_OWNER, () => ({ enabled: false, days: 9, text: 'Hi' })],
  ...closed('open_pass', 'register_device', 'unregister_device', 'changed_passes', 'queue_reminders'),
  ...closed('note_google_pass', 'take_google_call', 'pause_google_calls'),
  ...closed('advance_sweep', 'claim_pass_jobs', 'finish_pass_jobs', 'clear_closed_shop', 'tidy_closed_shops'),
};

export const edgeFunctions = [
  ['messages', OWNER, ({ card }) => json({ client_id: newId(), text: 'Hi', card_id: card.id })],
  ['pass-worker', NOBODY, () => json({})],
  ['reminders', NOBODY, () => json({})],
  // A pass opens to its own secret alone.
  ['passes/v1/passes/', NOBODY, (shop) => ({ rest: passPath(shop) })],
  [
    'passes/v1/devices/x/registrations/',
    NOBODY,
    (shop) => ({ rest: passPath(shop), ...json({ pushToken: 'x' }) }),
  ],
  ['passes/v1/devices/y/registrations/', NOBODY, (shop) => ({ rest: passPath(shop), method: 'DELETE' })],
];

export const edgeRequests = [
  ['messages', 'owner', ({ card }) => ({ client_id: newId(), text: 'Hi', card_id: card.id })],
  ['pass-worker', 'schedule', () => ({ only: 'urgent', began: ago(0), task: 'apple' })],
  ['passes/v1/log', 'wallet', () => ({ logs: [] })],
  ['passes/v1/devices/phone/registrations/:type/:serial', 'wallet', () => ({ pushToken: 'abc' })],
];

export const sqlRequests = [
  ['list_messages', 'owner', () => page],
  [
    'send_message',
    'owner',
    ({ spareCards }) => ({ client_id: newId(), text: 'Hi', card_id: spareCards[1].id }),
  ],
  ['sent_message', 'owner', () => ({ client_id: newId() })],
  ['withdraw_offer', 'owner', ({ offer }) => ({ message_id: offer })],
  ['card_pass', 'owner', aboutCard()],
  ['resend_pass', 'owner', aboutCard()],
  ['save_reminder', 'owner', () => ({ enabled: false, days: 30, text: 'Hi' })],
];
