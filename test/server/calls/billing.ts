import { ANY_OWNER, closed, json, MEMBERS, NOBODY, OWNER } from './who';

export const tables = { 'public.subscriptions': [MEMBERS], ...closed('private.purchases') };

export const sqlFunctions = {
  ...closed('record_purchase', 'end_purchase', 'followed_purchases', 'claim_due_purchases'),
};

export const edgeFunctions = [
  ['billing', OWNER, ({ purchase }) => json({ store: 'apple', key: purchase })],
  ['billing/refresh', ANY_OWNER, () => json({})],
  ['billing/recheck', NOBODY, () => json({})],
];

export const edgeRequests = [['billing', 'owner', ({ purchase }) => ({ store: 'google', key: purchase })]];
