import { unreachable } from '../../lib/fault';
import { newCard } from '../../lib/till/predict';
import { Till } from '../../lib/till/till';
import { memoryStorage } from './memory-storage';
import { virtualTime } from './virtual-time';

export const SHOP = {
  id: '0b0e7c1e-52f6-4a55-9f6b-0c4a3d1e2f30',
  name: 'Corner Café',
  serial_prefix: 'CAFE0',
  enrol_token: 'ENR0LT0KEN0000000000Z',
  stamp_goal: 10,
  reward_text: 'One on the house',
  stamp_icon: 'coffee',
  stamp_image_url: null,
  color_bg: '#0D2E2A',
  color_fg: '#F4EFE6',
  subscription: { status: 'trial', trial_ends_at: '2999-01-01T00:00:00Z', period_ends_at: null, plan: null },
};

export const serialOf = (number) => SHOP.serial_prefix + String(number).padStart(16, 'A');

export const wireCard = (number, fields = {}) => ({
  ...newCard(serialOf(number)),
  revision: number,
  ...fields,
});

/** A reply to `request` that accepts every action, or refuses each for `reason`. */
export const replyTo = (request, { reason, ...fields } = {}) => ({
  results: request.actions.map(({ client_id }) =>
    reason ? { client_id, status: 409, reason } : { client_id, status: 200, revision: 1 },
  ),
  cards: [],
  cursor: 1,
  more: false,
  shop: SHOP,
  server_time: request.sent_at,
  ...fields,
});

let ids = 0;

/** A till whose server is `rig.answer`. With none it is offline. */
export async function openRig(storage = memoryStorage()) {
  const rig = { storage, time: virtualTime(), requests: [], answer: undefined };
  rig.till = await Till.open({
    memberId: 'member',
    shop: SHOP,
    storage,
    clock: rig.time,
    newId: () => String(++ids).padStart(21, '0'),
    async send(request) {
      rig.requests.push({ ...request, at: rig.time.now() });
      return rig.answer ? rig.answer(request) : Promise.reject(unreachable());
    },
  });
  /** One exchange with this reply, then offline again. */
  rig.hear = async (fields) => {
    rig.answer = (request) => replyTo(request, fields);
    await rig.till.sync();
    await rig.time.pass(0);
    rig.answer = undefined;
  };
  return rig;
}
