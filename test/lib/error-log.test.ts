import { forgetErrors, keepErrorsIn, logError, recentErrors } from '@/lib/error-log';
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
