import { ANY_MEMBER, page } from './who';

export const sqlFunctions = {
  list_customers: [ANY_MEMBER, ({ card }) => ({ search: card.code, code_start: card.code })],
};

export const sqlRequests = [
  ['list_customers', 'owner', () => ({ search: 'ann', code_start: 'ANN', ...page })],
];
