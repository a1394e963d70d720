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

export const manyCards = (count, fields?) => Array.from({ length: count }, (_, i) => wireCard(i + 1, fields));

export const keysOf = (storage, word) => [...storage.data.keys()].filter((key) => key.includes(word));

/** A reply to `request` that accepts every action, or refuses each for `reason`, which may be a function of it. */
export const replyTo = (request, { reason, ...fields } = {}) => ({
  results: request.actions.map((action) => {
    const refusal = typeof reason === 'function' ? reason(action) : reason && { reason };
    return {
      client_id: action.client_id,
      ...(refusal ? { status: 409, ...refusal } : { status: 200, revision: 1 }),
    };
  }),
  cards: [],
  cursor: 1,
  more: false,
  shop: SHOP,
  server_time: request.sent_at,
  ...fields,
});

let ids = 0;

/** A till whose server is `rig.answer`. With none it is offline. */
export async function openRig(storage = memoryStorage(), { shop = SHOP, time = virtualTime() } = {}) {
  const rig = { storage, time, clockError: 0, requests: [], answer: undefined };
  rig.till = await Till.open({
    memberId: 'member',
    shop,
    storage,
    clock: { ...time, now: () => time.now() + rig.clockError },
    newId: () => String(++ids).padStart(21, '0'),
    async send(request, via) {
      rig.requests.push({ ...request, via, at: rig.time.now() });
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
