import { ScanFlow } from '../../lib/scan/flow';
import { openRig } from './till';

/** A Scan screen without its views, on a till that has loaded `cards` and then gone offline. */
export async function openFlow(cards, fields = {}) {
  const rig = await openRig();
  await rig.hear({ cards, ...fields });
  const flow = new ScanFlow(rig.till, rig.time);
  const cues = [];
  flow.listen();
  flow.announced.subscribe(({ cue }) => cue && cues.push(cue));

  return Object.assign(rig, {
    flow,
    cues,
    onSheet: () => (flow.state.visit?.open ? flow.state.visit.serial : undefined),
    confirmed: () => flow.board.shown.confirmation,
    notes: () => flow.board.shown.notes.map(({ outcome }) => outcome.title),
    /** Keeps these codes before the camera for `ms`. */
    async film(codes, ms = 100) {
      for (let held = 0; held < ms; held += 1000) {
        for (const code of [codes].flat()) flow.fromCamera(code);
        await rig.time.pass(Math.min(1000, ms));
      }
    },
  });
}
