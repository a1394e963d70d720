import { aboutCard, MEMBERS, OWNER, page } from './who';

export const tables = { 'public.cards': [MEMBERS], 'public.stamp_events': [MEMBERS] };

export const sqlFunctions = {
  customer: [MEMBERS, aboutCard()],
  card_history: [MEMBERS, aboutCard()],
  rename_customer: [OWNER, aboutCard({ display_name: 'Anna' })],
};

export const sqlRequests = [
  ['customer', 'owner', aboutCard()],
  ['card_history', 'owner', aboutCard(page)],
  ['rename_customer', 'owner', aboutCard({ display_name: 'Anna' })],
];
