import { startOfDay } from 'date-fns/startOfDay';
import { describeKnowledge } from '@/lib/scan/status';
import { openFlow } from '../helpers/scan-flow';
import { serialOf, SHOP, wireCard } from '../helpers/till';

const [A, B, C] = [1, 2, 3].map(serialOf);
const MINUTE = 60_000;
const COUNTER_CODE = `https://example.com/enrol/${SHOP.enrol_token}`;
const OFFER = { id: '7b0e7c1e-52f6-4a55-9f6b-0c4a3d1e2f30', text: 'A free bun' };
const ENDED = { shop: { ...SHOP, subscription: { ...SHOP.subscription, status: 'expired' } } };
const ago = (ms) => new Date(Date.now() - ms).toISOString();
const threeCards = (first = {}) => [wireCard(1, first), wireCard(2), wireCard(3)];
const stamped = (till) => till.pending().map(({ serial }) => serial);

describe('the sheet', () => {
  test('another card is offered, never swapped in, and is served next while it stays in view', async () => {
    const { flow, film, onSheet, cues, till } = await openFlow(threeCards());
    await film(A);
    await film([A, B, C], 3000);
    expect([onSheet(), flow.state.waiting, cues]).toMatchObject([A, { serial: B, inView: true }, ['look']]);

    const { visit } = flow.state;
    for (let taps = 0; taps < 2; taps++) await flow.stamp(visit, 1);
    await film([A, B]);
    await flow.stamp(visit, 1);
    expect([onSheet(), stamped(till)]).toEqual([B, [A]]);
  });

  test('a card that was removed while its row stayed listed does not open', async () => {
    const { flow, hear, onSheet, notes } = await openFlow(threeCards({ rewards_open: 1 }));
    await hear({ cards: [wireCard(1, { rewards_open: 1, deleted: true, revision: 9 })] });
    flow.open({ serial: A, typed: true });
    expect([onSheet(), notes()]).toEqual([undefined, ['Card removed']]);
  });

  test('a card that has left the view is no longer said to be in it, and one switched to opens once', async () => {
    const { flow, film, onSheet } = await openFlow(threeCards());
    await film([A, B]);
    await film([], 2000);
    expect(flow.state.waiting).toMatchObject({ serial: B, inView: false });
    flow.open(flow.state.waiting);
    await film(B);
    flow.close();
    await film(B, 5000);
    expect(onSheet()).toBeUndefined();
  });

  test('a card that a keyboard scanner read meanwhile opens next', async () => {
    const { flow, onSheet } = await openFlow(threeCards());
    for (const keys of [A, A, B]) await flow.fromScanner(keys);
    expect(onSheet()).toBe(A);
    await flow.stamp(flow.state.visit, 1);
    expect(onSheet()).toBe(B);
  });

  test('of three cards from a scanner, the stamped one and the one passed over are both named', async () => {
    const { flow, onSheet, notes } = await openFlow(threeCards());
    for (const keys of [A, B, C]) await flow.fromScanner(keys);
    await flow.stamp(flow.state.visit, 1);
    expect([onSheet(), notes()]).toEqual([C, ['Not served', 'Stamp added']]);
  });

  test('a confirmation goes when its stamp is undone from Activity', async () => {
    const { flow, film, confirmed, till, time } = await openFlow(threeCards({ stamps: 9 }));
    await film(A);
    await flow.stamp(flow.state.visit, 1);
    await time.pass(2000);
    await till.undo(confirmed().tap.action);
    expect(confirmed()).toBeUndefined();
  });

  test('on a line that has only stalled, it says how old its knowledge is', async () => {
    const { till } = await openFlow(threeCards());
    expect(till.status.connection).toBe('online');
    expect(describeKnowledge(till.card(A), till.status, till.now() + 61 * MINUTE).text).toBe(
      'Last checked 1 hour ago',
    );
  });

  test('a card found by typing marks every action of its visit as typed', async () => {
    const { flow, confirmed, till } = await openFlow(threeCards({ rewards_open: 1 }));
    flow.open({ serial: A, typed: true });
    await flow.redeem(flow.state.visit);
    await flow.stampAfter(confirmed());
    expect(till.pending()).toMatchObject([
      { kind: 'redeem', typed: true },
      { kind: 'stamp', typed: true },
    ]);
  });
});

describe('stamp on scan', () => {
  async function unattended(...setup) {
    const rig = await openFlow(...setup);
    rig.flow.setStampOnScan(true);
    return rig;
  }
  const untilMorning = (time) => time.pass(startOfDay(time.now()).getTime() + 32 * 60 * MINUTE - time.now());

  test('stamps an ordinary card, and "+1 more" asks nothing', async () => {
    const { flow, film, onSheet, confirmed, cues } = await unattended(
      threeCards({ last_visit_at: ago(11 * MINUTE) }),
    );
    await film(A);
    await flow.stampAfter(confirmed());
    expect([onSheet(), confirmed(), cues]).toMatchObject([
      undefined,
      { outcome: { count: '2 of 10' }, stamp: '+1 more' },
      ['stamp', 'stamp'],
    ]);
  });

  test.each(
    [
      ['a waiting reward', threeCards({ rewards_open: 1 })],
      ['an offer', threeCards({ offers: [OFFER] })],
      ['a visit 9 minutes ago', threeCards({ last_visit_at: ago(9 * MINUTE) })],
      ['an undo 9 minutes ago', threeCards({ undone_at: ago(9 * MINUTE) })],
      ['a card that is not loaded', []],
      ['an ended subscription', threeCards(), ENDED],
    ].map(([why, ...setup]) => [why, setup]),
  )('opens the sheet for %s', async (_, setup) => {
    const { film, onSheet, till, cues } = await unattended(...setup);
    await film(A);
    expect([onSheet(), stamped(till), cues]).toEqual([A, [], ['look']]);
  });

  test('the card served last is asked about all day, and stamped again the next', async () => {
    const { flow, film, time, till, onSheet } = await unattended(threeCards());
    await untilMorning(time);
    await film(A);
    await time.pass(120 * MINUTE);
    await film(A);
    expect([onSheet(), stamped(till)]).toEqual([A, [A]]);
    flow.close();
    for (const clock of ['now', 'elapsed']) {
      const tomorrow = time[clock]() + 24 * 60 * MINUTE;
      jest.spyOn(time, clock).mockReturnValue(tomorrow);
    }
    await film(A);
    expect(stamped(till)).toEqual([A, A]);
  });

  test('a card left lying is stamped once: in view, uncovered again, or when the camera starts', async () => {
    const { flow, film, time, till, onSheet } = await unattended(threeCards());
    await film(A, 11 * MINUTE);
    await film(B, 2000);
    await film(A);
    expect(onSheet()).toBe(A);
    flow.close();
    await time.pass(11 * MINUTE);
    flow.cameraStarted();
    await film(A);
    expect([onSheet(), stamped(till)]).toEqual([A, [A, B]]);
  });

  test('nor is it stamped again after a sheet that was left open, or when the clock jumps', async () => {
    const { flow, film, time, till } = await unattended(threeCards({ rewards_open: 1 }));
    await film(B, 2000);
    jest.spyOn(time, 'now').mockReturnValueOnce(time.now() + 24 * 60 * MINUTE);
    await film(B, 2000);
    await film(A, 3000);
    await film(B, 11 * MINUTE);
    await flow.stamp(flow.state.visit, 1);
    await film(B, 2000);
    expect(stamped(till)).toEqual([B, A]);
  });

  test('two cards in one frame get one stamp each', async () => {
    const { film, till } = await unattended(threeCards());
    await film([A, B], 5000);
    expect(stamped(till)).toEqual([A, B]);
  });
});

describe('outcomes', () => {
  test('"Card full!" stays through the counter code and the next card, and then leaves', async () => {
    const { flow, film, confirmed, notes, time } = await openFlow(threeCards({ stamps: 9 }));
    await flow.stamp({ serial: A }, 1);
    await film(COUNTER_CODE);
    expect([confirmed().outcome.kind, notes()]).toEqual(['earned', ['That is your counter code']]);
    await film(B);
    await flow.stamp(flow.state.visit, 1);
    expect([confirmed().outcome.title, notes()]).toEqual(['Stamp added', ['Card full! Reward waiting']]);
    await time.pass(12_000);
    expect([confirmed(), notes()]).toEqual([undefined, []]);
  });

  test('a confirmation offers whatever the visit has left', async () => {
    const { flow, confirmed } = await openFlow(threeCards({ rewards_open: 2, offers: [OFFER] }));
    await flow.markUsed({ serial: A }, OFFER.id);
    expect(confirmed()).toMatchObject({
      outcome: { detail: OFFER.text },
      stamp: '+1 stamp',
      next: ['redeem'],
    });
    await flow.undo(confirmed().tap);
    await flow.stamp({ serial: A }, 1);
    expect(confirmed()).toMatchObject({ stamp: undefined, next: ['redeem', 'offer'] });
    await flow.redeem({ serial: A });
    expect(confirmed()).toMatchObject({ stamp: undefined, next: ['offer'] });
  });

  /** The server's answer to a stamp on A, which another till had taken to `stamps` just before. */
  const answerAfterAnother = ({ hear, till }, stamps, now) => {
    const [{ client_id, at }] = till.pending();
    const undo = { client_id, stamps, rewards_open: 0, last_visit_at: ago(5000), last_stamp_at: ago(5000) };
    return hear({
      cards: [wireCard(1, { ...now, revision: 9, last_visit_at: at, last_stamp_at: at, undo })],
    });
  };

  test("a confirmation corrects itself for another till's stamp", async () => {
    const rig = await openFlow(threeCards({ stamps: 8 }));
    await rig.flow.stamp({ serial: A }, 1);
    expect(rig.confirmed().outcome.count).toBe('9 of 10');
    await answerAfterAnother(rig, 9, { stamps: 0, rewards_open: 1 });
    expect([rig.confirmed(), rig.cues]).toMatchObject([
      { outcome: { kind: 'earned', warning: expect.stringContaining('Another till') }, next: ['redeem'] },
      ['stamp', 'reward'],
    ]);
  });

  test('a correction that comes during the next card is a note, and leaves that card its buttons', async () => {
    const rig = await openFlow(threeCards({ stamps: 8 }));
    for (const serial of [A, B]) await rig.flow.stamp({ serial }, 1);
    await answerAfterAnother(rig, 9, { stamps: 0, rewards_open: 1 });
    expect([rig.confirmed().outcome.serial, rig.notes()]).toEqual([B, ['Card full! Reward waiting']]);
  });

  test('a card that is not loaded is given no count until the server has told it', async () => {
    const rig = await openFlow([]);
    await rig.flow.stamp({ serial: A }, 1);
    expect(rig.confirmed().outcome.count).toBeUndefined();
    await answerAfterAnother(rig, 4, { stamps: 5 });
    expect(rig.confirmed().outcome.count).toBe('5 of 10');
  });

  test("the server's refusal takes the place of the confirmation that it refutes", async () => {
    const { flow, hear, confirmed, notes } = await openFlow(threeCards());
    await flow.stamp({ serial: A }, 1);
    await hear({ reason: 'card_removed' });
    expect([confirmed(), notes()]).toEqual([undefined, ['Card removed']]);
  });
});
