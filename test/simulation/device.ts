import { Till } from '../../lib/till/till';
import { memoryStorage } from '../helpers/memory-storage';
import { badNetwork } from './network';

const never = () => new Promise(() => {});

/** A phone that runs the real engine. It can be killed before any storage write, and starts again from what is stored. */
export function simulatedDevice(world, member, deliver) {
  const { time, dice } = world;
  const data = new Map();
  const device = { till: undefined, offlineUntil: 0, clockError: 0, kill: () => {} };

  async function boot() {
    let alive = true;
    device.kill = () => {
      if (!alive) return;
      alive = false;
      device.till = undefined;
      world.count('kills');
      time.after(dice.between(100, 5000), boot);
    };

    const storage = memoryStorage(data, async () => {
      if (world.stormy && dice.chance(0.004)) device.kill();
      // A slow write lets taps and replies fall in between.
      if (dice.chance(0.02)) await new Promise((resolve) => time.after(dice.between(1, 300), resolve));
      if (!alive) await never();
    });
    const confirmingFirst = {
      ...storage,
      multiSet: async (pairs) => void time.after(2000, () => void storage.multiSet(pairs)),
    };

    const send = badNetwork(world, () => time.now() < device.offlineUntil, deliver);
    device.till = await Till.open({
      memberId: member.member.id,
      shop: member.shop,
      storage: world.sabotage === 'write' ? confirmingFirst : storage,
      send: (request) => (alive ? send(request).finally(() => alive || never()) : never()),
      clock: { ...time, now: () => time.now() + device.clockError, random: dice.random },
      newId: world.newId,
    });
    void device.till.sync();
  }

  time.after(0, boot);
  return device;
}
