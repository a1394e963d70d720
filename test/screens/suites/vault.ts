import { vault } from '@/lib/platform/vault';
import { held, setItemAsync } from '../native/secure-store';

const long = (character) => `x${character.repeat(1700)}`;

test('a session past the 2 KB limit comes back whole, and goes without a trace', async () => {
  for (const value of [long('🍰'), 'short', long('é')]) {
    await vault.setItem('probe', value);
    expect(await vault.getItem('probe')).toBe(value);
  }
  await vault.removeItem('probe');
  expect([...held.keys()].filter((key) => key.startsWith('probe'))).toEqual([]);
});

test('a session stored by release 1.0 opens', async () => {
  held.set('old', 'old.b0 old.b1').set('old.b0', '{"access_').set('old.b1', 'token":"x"}');
  expect(await vault.getItem('old')).toBe('{"access_token":"x"}');
});

test.each([0, 1, 2, 3, 4])(
  'killed after %i writes of a new session, the old one is whole',
  async (writes) => {
    await vault.setItem('killed', long('a'));
    for (let i = 0; i < writes; i++)
      setItemAsync.mockImplementationOnce(async (key, value) => void held.set(key, value));
    setItemAsync.mockRejectedValueOnce(new Error('Killed'));
    await expect(vault.setItem('killed', long('b'))).rejects.toThrow('Killed');
    expect(await vault.getItem('killed')).toBe(long('a'));
  },
);
