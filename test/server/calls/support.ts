import { ANY_MEMBER, NOBODY } from './who';

export const sqlFunctions = {
  check_passes: [ANY_MEMBER, ({ card }) => ({ card_code: card.code })],
  support_report: [NOBODY, ({ owner }) => ({ shop_id: owner.shop.id })],
};

export const sqlRequests = [['check_passes', 'owner', ({ card }) => ({ card_code: card.code })]];
