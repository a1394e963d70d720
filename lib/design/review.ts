import type { Design } from '@rules/pass-face';
import { clashesOf, type DesignDraft, partsIn } from './draft';
import { readEdits } from './inputs';
import type { PictureSlot } from './picture-slot';

/** Sorts edits into what is ready to go and what waits: for a correction, an answer, a count or an upload. */
export function reviewDraft(draft: DesignDraft, saved: Design, pictures: PictureSlot[], agreedGoal?: number) {
  const { changes, errors } = readEdits(saved, draft.edits);
  for (const { field, held } of pictures) if (held?.path) changes[field] = held.path;
  const clashes = clashesOf(draft, saved, changes);
  const goal = changes.stamp_goal ?? saved.stamp_goal;
  const lowerGoal = goal < saved.stamp_goal && goal !== agreedGoal ? goal : undefined;

  const waiting = new Set(clashes);
  if (lowerGoal) waiting.add('goal');
  for (const { kind, awaitsUpload } of pictures) if (awaitsUpload) waiting.add(kind);
  return {
    changes,
    errors,
    clashes,
    lowerGoal,
    ready: partsIn(changes).filter((part) => !waiting.has(part)),
  };
}
