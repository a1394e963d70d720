import { forgetErrors, keepErrorsIn, logCrash, logError, recentErrors } from '@/lib/error-log';
import { Fault, unreachable } from '@/lib/fault';
import { memoryStorage } from '../helpers/memory-storage';
import { openRig } from '../helpers/till';

let storage;
beforeEach(async () => {
  jest.spyOn(console, 'error').mockReset().mockImplementation();
  console.debug.mockClear();
  await keepErrorsIn((storage = memoryStorage()));
  forgetErrors();
});

test('the console gets the cause, and the device keeps no text but the latest codes, across a restart', async () => {
  const cause = new TypeError('PLANTED');
  logError(new Fault('crash', 'PLANTED', cause), '/scan');
  expect(console.error.mock.calls[0]).toContain(cause);
  for (let i = 0; i < 50; i++) logError(unreachable(cause), 'request');
  expect(console.debug.mock.calls).toEqual([['request: unreachable', expect.any(Fault), cause]]);

  await new Promise(setImmediate);
  await jest.isolateModulesAsync(async () => {
    const restarted = jest.requireActual('@/lib/error-log');
    await restarted.keepErrorsIn(storage);
    expect(restarted.recentErrors()).toMatchObject([
      { code: 'unreachable' },
      { code: 'crash', where: '/scan' },
    ]);
  });
  expect(JSON.stringify(await storage.multiGet(['errors.v1']))).not.toContain('PLANTED');
});

test('a failed sync is logged with its cause', async () => {
  const rig = await openRig();
  const bug = new RangeError('A bug');
  rig.answer = () => Promise.reject(bug);
  await rig.till.sync();
  expect(recentErrors()).toMatchObject([{ code: 'other', where: 'sync' }]);
  expect(console.error.mock.calls[0]).toContain(bug);
});

test('errors are still listed while storage fails', async () => {
  const fail = () => Promise.reject(new Error('Full'));
  await keepErrorsIn({ multiGet: fail, multiSet: fail });
  logError(new Fault('storage_failed', ''), 'scan');
  expect(recentErrors()).toMatchObject([{ code: 'storage_failed' }]);
});

test('a crash is stored with its screen, kind and place in the bundle, and outlasts everyday faults', async () => {
  const error = new TypeError('Anna came at 12:30\n    at PLANTED (0151:2345678)');
  error.name = 'PLANTED';
  error.stack = `${error.name}: ${error.message}
    at PLANTED (address at /data/PLANTED/index.android.bundle:1:482113)
    at map (native)
    at renderWithHooks (address at index.android.bundle:1:90210)`;
  await logCrash(error, '/customer/[id]');
  const [[, stored]] = await storage.multiGet(['errors.v1']);
  const crash = { code: 'crash', where: '/customer/[id] TypeError 1:482113 1:90210', at: expect.any(Number) };
  expect(JSON.parse(stored)).toEqual([crash]);

  for (const code of ['unreachable', 'no_reward', 'unknown_card', 'server_error', 'no_app', 'invalid'])
    logError(new Fault(code, ''), 'scan');
  expect(recentErrors()).toHaveLength(6);
  expect(recentErrors().at(-1)).toEqual(crash);

  await logCrash('PLANTED', '/scan');
  expect(recentErrors()[0].where).toBe('/scan');
});
