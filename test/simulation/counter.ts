import { simulatedDevice } from './device';

/**
 * Staff at one till. Every action that the till makes is noted in `taps` under its id. One that gives a refused
 * action again has that one's `root`, since together they must count once.
 */
export function simulatedCounter(world, member, taps, { deliver, onAlarm }) {
  const { dice, time } = world;
  let [busyTill, last, upcoming] = [undefined, undefined, []];
  let breaksWhenHeard;

  function newId() {
    const tap = upcoming.shift();
    const { heardAt = -Infinity, shop } = busyTill.status;
    const id = world.newId();
    taps.set(id, Object.assign(tap, { id, at: time.now(), heardAt, breaksWhenHeard, goal: shop.stamp_goal }));
    tap.root ??= tap;
    return id;
  }

  function onOpen(till) {
    let { heardAt } = till.status;
    // Outside the engine, which would take a check that throws for a failed sync and carry on.
    till.refusedByServer.subscribe((item) => time.after(0, () => onAlarm(item)));
    till.changed.subscribe(() => {
      if (till.status.heardAt !== heardAt) [heardAt, breaksWhenHeard] = [till.status.heardAt, device.breaks];
    });
  }

  /** What to do next: a call on the till, and the actions that it will make. */
  function choose(till, serials) {
    const item = dice.chance(0.1) && till.attention().refused.find(({ canGiveAgain }) => canGiveAgain);
    if (item) {
      const again = item.actions.map((action) => ({ ...action, root: taps.get(action.client_id).root }));
      return [() => till.giveAgain(item), again];
    }
    if (last && dice.chance(0.08)) {
      const action = last;
      return [() => till.undo(action), [{ kind: 'undo', serial: action.serial, undoes: action.client_id }]];
    }

    // A customer whose card has just filled often takes the reward at once.
    const stays = last && till.card(last.serial).rewards_open > 0 && dice.chance(0.5);
    const serial = stays ? last.serial : dice.pick(serials.slice(-12));
    const { rewards_open, offers } = till.card(serial);
    void till.refresh(serial);
    if (rewards_open && dice.chance(0.6)) return [() => till.redeem(serial), [{ kind: 'redeem', serial }]];
    if (offers.length && dice.chance(0.3)) {
      const offer = offers[0].id;
      return [() => till.useOffer(serial, offer), [{ kind: 'use_offer', serial, offer }]];
    }
    const count = dice.chance(0.8) ? 1 : dice.between(2, 10);
    return [() => till.stamp(serial, count), [{ kind: 'stamp', serial, count }]];
  }

  const device = simulatedDevice(world, member, { deliver, newId, onOpen });
  const counter = {
    device,
    confirmed: 0,
    isBusy: () => busyTill !== undefined && busyTill === device.till,
    serve(serials) {
      const { till } = device;
      if (!till || !device.isAwake() || counter.isBusy()) return;
      const [tapIt, actions] = choose(till, serials);
      const made = actions.map((action) => ({ ...action, counter }));
      [busyTill, upcoming] = [till, [...made]];
      tapIt()
        .then(
          ({ action }) => {
            for (const tap of made) tap.confirmed = true;
            if (made[0].root !== made[0])
              world.count(made.length > 1 ? 'given_again_with_redeem' : 'given_again');
            counter.confirmed++;
            last = action;
          },
          ({ code }) => {
            for (const tap of made) tap.declined = code;
            world.count(`till_said_${code}`);
          },
        )
        .finally(() => busyTill === till && (busyTill = undefined));
    },
  };
  return counter;
}
