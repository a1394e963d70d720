import { newId } from '../../helpers/backend';
import { ANY_OWNER } from './who';

export const sqlFunctions = {
  shop_design: [ANY_OWNER],
  design_reach: [ANY_OWNER, () => ({ goal: 5 })],
  save_design: [
    ANY_OWNER,
    ({ owner }) => ({ changes: { id: owner.shop.id, name: 'Mine' }, editor: 'a', edit: 1 }),
  ],
};

export const sqlRequests = [
  ['save_design', 'owner', () => ({ changes: {}, editor: newId(), edit: 1, expected: {} })],
  ['design_reach', 'owner', () => ({ goal: 5 })],
];
