import { ago, newId } from '../../helpers/backend';
import { aboutCard, ANY_MEMBER, ANY_OWNER, closed, MEMBERS, OWNER, page } from './who';

const correction = ({ card }) => ({
  card_id: card.id,
  stamps: 1,
  rewards: 0,
  reason: 'Missed',
  client_id: newId(),
});
const move = ({ spareCards }) => ({ from_card: spareCards[0].id, to_card: spareCards[1].id });
const removal = ({ spareCards }) => ({ card_id: spareCards[2].id });
const seen = () => ({ arrived_at: ago(0) });

export const tables = {
  'public.cards': [MEMBERS],
  'public.stamp_events': [MEMBERS],
  ...closed('private.card_counts', 'private.seen_doubles'),
};

export const sqlFunctions = {
  customer: [MEMBERS, aboutCard()],
  card_history: [MEMBERS, aboutCard()],
  customer_counts: [ANY_MEMBER],
  newest_cards: [ANY_MEMBER],
  rename_customer: [OWNER, aboutCard({ display_name: 'Anna' })],
  adjust_card: [OWNER, correction],
  move_card: [OWNER, move],
  remove_card: [OWNER, removal],
  shop_activity: [ANY_OWNER, ({ staff }) => ({ member_id: staff.member.id })],
  activity_tills: [ANY_OWNER],
  unseen_doubles: [ANY_OWNER],
  mark_doubles_seen: [ANY_OWNER, seen],
};

export const sqlRequests = [
  ['customer', 'owner', aboutCard()],
  ['card_history', 'owner', aboutCard(page)],
  ['newest_cards', 'owner', () => page],
  ['rename_customer', 'owner', aboutCard({ display_name: 'Anna' })],
  ['adjust_card', 'owner', correction],
  ['move_card', 'owner', move],
  ['remove_card', 'owner', removal],
  ['shop_activity', 'owner', ({ staff }) => ({ member_id: staff.member.id, ...page })],
  ['mark_doubles_seen', 'owner', seen],
];
