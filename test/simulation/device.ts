import { Till } from '../../lib/till/till';
import { memoryStorage } from '../helpers/memory-storage';
import { badNetwork } from './network';
import { HOUR } from './world';

const never = () => new Promise(() => {});

/** A phone that runs the real engine. It can be killed before any storage write, and starts again from what is stored. */
export function simulatedDevice(world, member, { deliver, newId, onOpen }) {
  const { time, dice } = world;
  const data = new Map();
  let [offlineUntil, fullUntil, clockError, slept, asleepUntil] = [0, 0, 0, 0, 0];
  let kill = () => {};

  const mishaps = [
    ['outages', 0.008, () => device.cutOff(dice.between(5000, dice.chance(0.2) ? HOUR / 3 : 90_000))],
    ['clock_jumps', 0.01, () => (clockError = dice.pick([0, 48, 50_000]) * dice.between(-HOUR, HOUR))],
    ['full_storage', 0.002, () => (fullUntil = time.now() + dice.between(1000, 30_000))],
    ['kills_from_outside', 0.005, () => kill()],
    ['sleeps', 0.002, sleep],
  ];
  const device = {
    till: undefined,
    /** Goes up whenever its count of elapsed time is broken. */
    breaks: 0,
    isAwake: () => time.now() >= asleepUntil,
    cutOff: (ms) => (offlineUntil = time.now() + ms),
    tryItsLuck() {
      for (const [name, odds, happen] of mishaps) {
        if (!dice.chance(odds)) continue;
        world.count(name);
        happen();
      }
    },
  };

  function sleep() {
    if (!device.isAwake()) return;
    const ms = dice.between(1000, 200_000);
    [slept, asleepUntil] = [slept + ms, time.now() + ms];
    device.breaks++;
    time.after(ms, () => device.breaks++);
  }

  async function boot() {
    let alive = true;
    kill = () => {
      if (!alive) return;
      alive = false;
      device.till = undefined;
      device.breaks++;
      world.count('kills');
      time.after(dice.between(100, 5000), boot);
    };

    const storage = memoryStorage(data, async (_, value) => {
      if (alive && world.stormy && dice.chance(0.004)) kill();
      // A slow write lets taps and replies fall in between.
      if (dice.chance(0.02)) await new Promise((resolve) => time.after(dice.between(1, 300), resolve));
      if (!alive) await never();
      if (world.stormy && (dice.chance(0.003) || (value && time.now() < fullUntil))) {
        world.count('failed_writes');
        throw new Error('I/O error');
      }
    });
    const confirmingFirst = {
      ...storage,
      multiSet: async (pairs) =>
        void time.after(2000, () => void Promise.allSettled([storage.multiSet(pairs)])),
    };

    const send = badNetwork(world, () => time.now() < offlineUntil, deliver);
    device.till = await Till.open({
      memberId: member.member.id,
      shop: member.shop,
      storage: world.sabotage === 'write' ? confirmingFirst : storage,
      send: (request) => (alive ? send(request).finally(() => alive || never()) : never()),
      clock: {
        now: () => time.now() + clockError,
        elapsed: () => Math.max(time.now(), asleepUntil) - slept,
        random: dice.random,
        after: time.after,
      },
      newId,
    });
    onOpen(device.till);
    void device.till.sync();
  }

  time.after(0, boot);
  return device;
}
