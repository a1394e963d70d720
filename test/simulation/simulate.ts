/** The real till engine against the real SQL, on a seeded bad day. */
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import seedrandom from 'seedrandom';
import { virtualTime } from '../helpers/virtual-time';
import { simulatedDevice } from './device';
import { GOAL, openServer } from './server';

const HOUR = 3_600_000;

/** A card's stamps and rewards as one number, and what an event adds to it. */
const worth = (card) => card.rewards_open * GOAL + card.stamps;
const effect = ({ kind, delta }) => (kind === 'stamp' ? delta : delta * GOAL);

function createWorld(seed, sabotage) {
  const random = seedrandom(String(seed));
  const between = (min, max) => min + Math.floor(random() * (max - min + 1));
  const seen = {};
  let ids = 0;
  return {
    sabotage,
    seen,
    stormy: true,
    time: virtualTime(),
    dice: {
      random,
      between,
      chance: (odds) => random() < odds,
      pick: (list) => list[between(0, list.length - 1)],
    },
    count: (what) => (seen[what] = (seen[what] ?? 0) + 1),
    newId: () => String(++ids).padStart(21, '0'),
  };
}

/** `sabotage` takes out one safeguard: 'dedupe', or the 'write' before the confirmation. */
export async function simulate({ actions, seed, sabotage }) {
  const world = createWorld(seed, sabotage);
  const { time, dice } = world;
  const server = await openServer(4);
  const cards = [await server.enrol()];
  const confirmed = new Set();
  const violations = [];
  const wireIds = new Map();
  /** From the server's own replies: each card's worth by revision, and the revision that took in each action. */
  const [worthAt, takenAt] = [new Map([[0, 0]]), new Map()];
  const redeems = new Set();

  async function deliver(member, request) {
    const onWire = request.actions.map((action) => {
      const client_id = sabotage === 'dedupe' ? world.newId() : action.client_id;
      wireIds.set(client_id, action.client_id);
      return { ...action, client_id };
    });
    const reply = await server.scan(member, { ...request, actions: onWire });
    for (const card of reply.cards) worthAt.set(card.revision, worth(card));
    for (const result of reply.results) {
      result.client_id = wireIds.get(result.client_id);
      if (!takenAt.has(result.client_id)) takenAt.set(result.client_id, result.revision);
    }
    return reply;
  }

  const counters = server.members.map((member) => {
    const counter = { taps: {}, tapping: undefined, last: undefined };
    const newId = () => (counter.tapping.id = world.newId());
    counter.device = simulatedDevice(Object.assign(Object.create(world), { newId }), member, (request) =>
      deliver(member, request),
    );
    return counter;
  });

  /** A till may show the server's card at some revision, plus its own taps that this revision lacks, and no more. */
  function lookAt({ device, taps }, serial) {
    const shown = device.till?.card(serial);
    if (!shown) return;
    const unseen = taps[serial]?.filter(({ id }) => id && !(takenAt.get(id) <= shown.revision));
    const most = worthAt.get(shown.revision) + sumBy(unseen, 'adds');
    if (!(worth(shown) <= most))
      violations.push(`A till showed ${worth(shown)} on ${serial}, where ${most} is the most.`);
  }

  function serveCustomer(counter) {
    const { till } = counter.device;
    const underWay = counters.filter(({ device, tapping }) => device.till && tapping?.till === device.till);
    if (!till || underWay.includes(counter) || confirmed.size + underWay.length >= actions) return;
    const undoing = counter.last && dice.chance(0.08) && counter.last;
    const { serial } = undoing || dice.pick(cards.slice(-12));
    const count = dice.chance(0.8) ? 1 : dice.between(2, 10);
    const redeeming = !undoing && till.card(serial).rewards_open > 0 && dice.chance(0.6);
    if (!undoing) void till.refresh(serial);

    const tap = { till, adds: undoing ? (redeems.has(undoing.client_id) ? GOAL : 0) : redeeming ? 0 : count };
    (counter.taps[serial] ??= []).push(tap);
    counter.tapping = tap;
    (undoing ? till.undo(undoing) : redeeming ? till.redeem(serial) : till.stamp(serial, count))
      .then(
        ({ action }) => {
          confirmed.add(action.client_id);
          if (redeeming) redeems.add(action.client_id);
          counter.last = action;
        },
        (refusal) => world.count(`till_said_${refusal.code}`),
      )
      .finally(() => (tap.till = undefined));
  }

  while (confirmed.size < actions) {
    const counter = dice.pick(counters);
    if (dice.chance(0.02)) cards.push(await server.enrol());
    if (dice.chance(0.004))
      counter.device.offlineUntil = time.now() + dice.between(5000, dice.chance(0.2) ? HOUR / 3 : 90_000);
    if (dice.chance(0.005)) counter.device.clockError = dice.between(-48 * HOUR, 48 * HOUR);
    if (dice.chance(0.005)) counter.device.kill();
    serveCustomer(counter);
    await time.pass(dice.between(0, 2500));
    for (const other of counters) for (const { serial } of cards.slice(-12)) lookAt(other, serial);
  }

  world.stormy = false;
  await time.pass(HOUR);
  for (const { device } of counters) void device.till.sync();
  await time.pass(HOUR);

  const events = await server.events();
  const refusals = counters.flatMap(({ device }) => device.till.attention().refused);
  const outcomes = countBy([
    ...events.map(({ client_id }) => wireIds.get(client_id)),
    ...refusals.map(({ action }) => action.client_id),
  ]);
  const eventsByCard = groupBy(events, 'card_id');
  for (const card of await server.cards()) {
    if (sumBy(eventsByCard[card.id], effect) !== worth(card))
      violations.push(`${card.serial} is not the sum of its events.`);
    if (counters.some(({ device }) => worth(device.till.card(card.serial)) !== worth(card))) {
      violations.push(`A till differs from the server on ${card.serial}.`);
    }
  }
  server.close();

  return {
    actions: confirmed.size,
    lost: [...confirmed].filter((id) => !outcomes[id]).length,
    doubled: Object.values(outcomes).filter((count) => count > 1).length,
    violations,
    seen: { ...world.seen, ...countBy(refusals, ({ reason }) => `server_said_${reason}`) },
  };
}
