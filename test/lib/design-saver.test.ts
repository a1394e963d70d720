import fc from 'fast-check';
import isMatch from 'lodash/isMatch';
import { DesignSaver } from '@/lib/design/saver';
import { saveProgress } from '@/lib/design/state';
import { Fault, unreachable } from '@/lib/fault';
import { memoryStorage } from '../helpers/memory-storage';
import { virtualTime } from '../helpers/virtual-time';

const SHOP = {
  id: 'shop',
  name: 'Café',
  color_bg: '#000000',
  color_fg: '#FFFFFF',
  stamp_icon: 'star',
  stamp_image_url: null,
  stamp_goal: 10,
  reward_text: 'A bun',
};
const DRAFT_KEY = 'user.v1.ann.design';
const LONG = 600_000;

/** One device, and a server that keeps the rules of `save_design`. */
function setUp(stored = {}) {
  const clock = virtualTime();
  const storage = memoryStorage(new Map(Object.entries(stored)));
  const files = new Map();
  const server = {
    design: { ...SHOP, type: 'cafe', logo_url: null, lat: 1, lng: 2 },
    line: 'quick',
    fullCards: 0,
    uploads: 0,
  };
  const wait = (ms) => new Promise((resolve) => clock.after(ms, resolve));
  let [sent, taken] = [0, 0];

  async function call(answer) {
    const { line } = server;
    if (line === 'dead') throw unreachable();
    const reply = wait({ slow: 2500, late: 20_000 }[line] ?? 10).then(answer);
    if (line === 'quick' || line === 'slow') return reply;
    await Promise.race([reply.catch(() => {}), wait(10_000)]);
    throw unreachable();
  }

  function save(changes, expected) {
    const edit = ++sent;
    return call(() => {
      if (edit < taken) return server.design;
      if (!isMatch(server.design, expected)) throw new Fault('design_changed', 'Changed');
      taken = edit;
      return (server.design = { ...server.design, ...changes });
    });
  }

  async function start() {
    const saver = new DesignSaver({
      userId: 'ann',
      shop: SHOP,
      storage,
      clock,
      save,
      newId: () => `${clock.now()}`,
      files: {
        names: async () => [...files.keys()],
        read: async (name) => files.get(name),
        write: async (name, png) => void files.set(name, png),
        remove: async (name) => void files.delete(name),
      },
      load: () => call(() => server.design),
      countFullCards: () => call(() => server.fullCards),
      fetchPicture: () => Promise.reject(new Fault('bad_picture', 'Gone')),
      upload: (kind, png) =>
        call(() =>
          ++server.uploads && server.refusal ? Promise.reject(server.refusal) : `shop/${kind}-${png}`,
        ),
    });
    void saver.sync();
    await clock.pass(100);
    return saver;
  }
  const saveElsewhere = (changes) => (server.design = { ...server.design, ...changes });
  return { clock, storage, files, server, start, saveElsewhere };
}

test('on any line, the last choice is what is saved, "Saved" is true, and the owner is asked nothing', () => {
  const step = fc.record({
    color_bg: fc.constantFrom('#000000', '#111111', '#222222'),
    line: fc.constantFrom('quick', 'slow', 'dead', 'lossy', 'late'),
    pause: fc.constantFrom(100, 1100, 3000, 12_000),
  });
  async function holds(steps) {
    const { clock, server, start } = setUp();
    const saver = await start();
    for (const { color_bg, line, pause } of steps) {
      server.line = line;
      saver.edit({ color_bg });
      await clock.pass(pause);
      expect(saver.state).toMatchObject({ preview: { color_bg }, clashes: [] });
      if (saveProgress(saver.state) === 'saved') expect(server.design.color_bg).toBe(color_bg);
    }
    server.line = 'quick';
    await clock.pass(LONG);
    expect([server.design.color_bg, saveProgress(saver.state)]).toEqual([steps.at(-1).color_bg, 'saved']);
  }
  const thereAndBack = ['#111111', '#222222', '#111111'].map((color_bg) => ({
    color_bg,
    line: 'slow',
    pause: 1100,
  }));
  return fc.assert(fc.asyncProperty(fc.array(step, { minLength: 1 }), holds), {
    seed: 1,
    numRuns: 300,
    examples: [[thereAndBack]],
  });
});

test.each([
  ['insist', 'Mine'],
  ['discard', 'Theirs'],
])('an old edit waits for the owner to %s, and holds up no other', async (answer, reward_text) => {
  const { clock, server, storage, start, saveElsewhere } = setUp();
  const before = await start();
  server.line = 'dead';
  before.edit({ reward_text: 'Mine', name: 'Bar', lat: '5' });
  await before.close();
  saveElsewhere({ reward_text: 'Theirs', lng: 9 });
  server.line = 'quick';

  const saver = await start();
  expect(server.design).toMatchObject({ reward_text: 'Theirs', name: 'Bar', lat: 5, lng: 9 });
  expect([saver.state.clashes, saveProgress(saver.state)]).toEqual([['reward'], 'asking']);
  saver[answer]('reward');
  await clock.pass(100);
  expect([server.design, saver.state.inputs]).toMatchObject([{ reward_text }, { reward_text }]);
  expect(storage.data.has(DRAFT_KEY)).toBe(false);
});

test('edits that release 1.0.0 stored open whole, and replace nothing unasked', async () => {
  const edits = { reward_text: 'Two buns', name: 'Café', color_bg: 'blue', logo_url: 'blob:gone' };
  const { server, start } = setUp({ [DRAFT_KEY]: JSON.stringify(edits) });
  expect((await start()).state).toMatchObject({
    inputs: { ...edits, logo_url: null },
    unsaved: ['reward', 'background'],
    clashes: ['reward'],
    pictures: { logo: { refusal: 'Gone' } },
  });
  expect(server.design).toMatchObject(SHOP);
});

test("edits made for an earlier shop are not this one's", async () => {
  const { start } = setUp({
    [DRAFT_KEY]: JSON.stringify({ name: 'Old', replaces: { name: ['Café'] }, shop: 'other' }),
  });
  expect((await start()).state).toMatchObject({ saved: SHOP, unsaved: [] });
});

test('a lower goal goes at once unless it fills cards, and each new one asks again', async () => {
  const { clock, server, start } = setUp();
  const saver = await start();
  const lowerTo = async (stamp_goal) => {
    saver.edit({ stamp_goal });
    await clock.pass(2000);
    return [server.design.stamp_goal, saver.state.fullCards];
  };
  expect(await lowerTo(9)).toEqual([9, 0]);
  server.fullCards = 3;
  expect(await lowerTo(5)).toEqual([9, 3]);
  saver.agreeToGoal();
  await clock.pass(100);
  expect(await lowerTo(4)).toEqual([5, 3]);
  expect(await lowerTo(12)).toEqual([12, 0]);
});

test('a picture over the day’s allowance is kept, tried again only when asked, and holds up nothing', async () => {
  const { clock, server, files, start } = setUp();
  const before = await start();
  server.refusal = new Fault('too_many_pictures', 'Try again tomorrow.');
  before.choosePicture('logo', 'AAAA');
  before.edit({ name: 'Bar' });
  await clock.pass(LONG);
  expect([server.design.name, server.uploads, saveProgress(before.state)]).toEqual(['Bar', 1, 'failed']);
  expect(before.state.pictures.logo.failure).toBe('Try again tomorrow.');
  await before.close();

  server.refusal = undefined;
  const saver = await start();
  expect([server.design.logo_url, saveProgress(saver.state)]).toEqual(['shop/logo-AAAA', 'saved']);
  await saver.close();
  expect([...files]).toEqual([['shop-logo-AAAA', 'AAAA']]);
});

test('when storage fails, edits still go out, and are not said to be kept', async () => {
  const { clock, server, storage, start } = setUp();
  const saver = await start();
  storage.multiSet = () => Promise.reject(new Error('Full'));
  saver.edit({ name: 'Bar' });
  await clock.pass(100);
  expect(saver.state.stored).toBe(false);
  await clock.pass(2000);
  expect(server.design.name).toBe('Bar');
});
