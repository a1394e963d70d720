import { action, ago } from '../../helpers/backend';
import { ANY_MEMBER, closed, EVERYONE, json } from './who';

export const tables = { ...closed('private.ledgers', 'private.scan_receipts', 'private.cursor_tags') };

export const sqlFunctions = {
  server_time: [EVERYONE],
  scan: [
    ANY_MEMBER,
    ({ card }) => ({ sent_at: ago(0), actions: [action('stamp', card)], look_up: card.serial }),
  ],
};

export const edgeFunctions = [
  [
    'scan',
    ANY_MEMBER,
    ({ card }) => json({ sent_at: ago(0), actions: [action('stamp', card)], look_up: card.code }),
  ],
];

export const edgeRequests = [
  [
    'scan',
    'owner',
    ({ owner }) => ({
      sent_at: ago(0),
      actions: [],
      cursor: 0,
      look_up: 'AAAAAA',
      member_id: owner.member.id,
    }),
  ],
];

export const sqlRequests = [
  [
    'scan',
    'owner',
    ({ card }) => ({
      sent_at: ago(0),
      actions: [action('stamp', card)],
      cursor: 0,
      look_up: 'A',
      context: {},
      cursor_tag: '0.a',
      shop_tag: 'a',
      app_version: '1.1.0',
    }),
  ],
];
