import { makePng } from '../../helpers/pictures';
import { ANY_OWNER, closed, EVERYONE, NOBODY } from './who';

export const tables = closed('private.allowances');

export const sqlFunctions = closed('enrol_page', 'enrol_card', 'admit_picture');

export const edgeFunctions = [
  ['pictures/stamp', ANY_OWNER, () => ({ method: 'POST', body: makePng(8) })],
  ['enrol/', EVERYONE, ({ owner }) => ({ rest: owner.shop.enrol_token })],
  [
    'enrol/',
    NOBODY,
    ({ owner, card }) => ({ rest: `${owner.shop.enrol_token}/${card.serial}/${card.serial}` }),
  ],
];
