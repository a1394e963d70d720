import { test as base, expect } from '@playwright/test';
import { newShop } from '../helpers/backend';
import { openDevice } from '../helpers/device';
import { freshFetch } from '../helpers/fresh-fetch';

globalThis.fetch = freshFetch;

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

/** Makes the Scan screen throw as it renders. */
export async function crash(app) {
  await app.page.evaluate(() => {
    const { normalize } = String.prototype;
    Object.assign(String.prototype, {
      normalize(form) {
        if (String(this) === 'boom') throw new Error('Planted crash');
        return normalize.call(this, form);
      },
    });
  });
  await app.field('Card code or name').fill('boom');
  await app.text('Something went wrong').waitFor();
  expect(app.problems.splice(0).filter((problem) => !/Planted crash|: crash/.test(problem))).toEqual([]);
}
