import { test as base, expect } from '@playwright/test';
import { newShop } from '../helpers/backend';
import { openDevice } from '../helpers/device';

export { expect };

export const test = base.extend({
  /** Opens devices. A console error, or a request to another machine, on any of them fails the test. */
  newDevice: async ({ browser }, provide) => {
    const devices = [];
    await provide(async (options) => {
      const device = await openDevice(browser, options);
      devices.push(device);
      return device;
    });
    expect(devices.flatMap(({ problems }) => problems)).toEqual([]);
    for (const { context } of devices) await context.close();
  },
  app: async ({ newDevice }, provide) => provide(await newDevice()),
  owner: async ({ browserName: _ }, provide) => provide(await newShop()),
});
