/** The real till engine against the real SQL, on a seeded bad day. */
import sumBy from 'lodash/sumBy';
import { createChecks } from './checks';
import { simulatedCounter } from './counter';
import { simulatedOwner } from './owner';
import { openServer } from './server';
import { createTruth } from './truth';
import { createWorld, HOUR } from './world';

/** `sabotage` takes out one safeguard: 'dedupe', the 'write' before the confirmation, or a field of the request. */
export async function simulate({ actions, seed, sabotage }) {
  const world = createWorld(seed, sabotage);
  const server = await openServer(world, 4);
  return runDay(world, server, actions).finally(server.close);
}

async function runDay(world, server, actions) {
  const { time, dice, sabotage } = world;
  const [taps, idsOnWire, truth] = [new Map(), new Map(), createTruth()];
  const owner = simulatedOwner(world, server, truth, (serial) => checks.changedByOwner(serial));
  const checks = createChecks(world, { taps, truth, owner });
  await server.setPaying(true);

  async function deliver(member, request) {
    const onWire = request.actions.map((action) => {
      const client_id = sabotage === 'dedupe' ? world.newId() : action.client_id;
      idsOnWire.set(client_id, action.client_id);
      return { ...action, client_id };
    });
    const without = sabotage in request && { [sabotage]: undefined };
    const reply = await server.scan(member, { ...request, ...without, actions: onWire });
    reply.cards.forEach(checks.told);
    reply.results.forEach((result, i) => noteAnswer(request, request.actions[i], result));
    return reply;
  }

  function noteAnswer({ context }, action, result) {
    const { client_id } = action;
    const { goal, paying, answered } = truth.shop;
    const tap = taps.get((result.client_id = client_id));
    if (answered.has(client_id)) return;
    answered.add(client_id);
    const { breaks } = tap.counter.device;
    tap.answer = { ...result, at: time.now(), goal, paying, breaks, needs: context?.[client_id]?.needs };
    tap.firstAnsweredAt ??= time.now();
    if (result.reason) world.count(`server_said_${result.cause ?? result.reason}`);
    else truth.apply(action);
    checks.answered(tap);
  }

  const counters = server.members.map((member) =>
    simulatedCounter(world, member, taps, {
      deliver: (request) => deliver(member, request),
      onAlarm: checks.alarm,
    }),
  );

  const confirmed = () => sumBy(counters, 'confirmed');
  while (confirmed() < actions) {
    await owner.act();
    const counter = dice.pick(counters);
    counter.device.tryItsLuck();
    // A restore is hardest to notice for a till that is away until the revisions have passed its cursor.
    if (owner.restores.at(-1)?.at === time.now()) counter.device.cutOff(HOUR / 10);
    if (confirmed() + counters.filter(({ isBusy }) => isBusy()).length < actions)
      counter.serve(owner.serials);
    await time.pass(dice.between(0, 2500));
    for (const other of counters) checks.screen(other, owner.serials.slice(-12));
  }

  world.stormy = false;
  await time.pass(HOUR);
  const tills = counters.map(({ device }) => device.till);
  for (const till of tills) void till.sync();
  await time.pass(HOUR);

  const withTapIds = (rows) => rows.map((row) => ({ ...row, id: idsOnWire.get(row.client_id) }));
  const [events, doubles] = [await server.events(), await server.doubles()].map(withTapIds);
  const { lost, doubled } = checks.end({ tills, cards: await server.cards(), events, doubles });
  return { actions: confirmed(), lost, doubled, violations: world.violations, seen: world.seen };
}
