import { useQueryClient } from '@tanstack/react-query';
import omitBy from 'lodash/omitBy';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Design } from '@rules/pass-face';
import type { PictureKind } from '@rules/pictures';
import { type Inputs, inputsSchema, readEdits, toInputs } from '@/lib/design/inputs';
import { codeOf, explain } from '@/lib/fault';
import { pickPicture } from '@/lib/platform/pictures';
import { isUnsent } from '@/lib/shop/links';
import { design } from '@/services/design';
import { useInView } from '../platform/useInView';
import { useStoredDraft } from '../platform/useStoredDraft';
import { useScreenQuery, useWrite } from './queries';

const IDLE_MS = 1000;
const designKeys = { all: ['design'] };

type Edits = Partial<Inputs>;
const editsSchema = inputsSchema.partial();
const NONE: Edits = {};
const storedOrNone = (stored?: Edits) => stored ?? NONE;

export const useDesign = () => useScreenQuery(designKeys.all, design.get);

/** Saves after a second's pause, and at once when the tab or the app is left. Unsaved edits survive a restart. */
export function useDesignEditor(saved: Design) {
  const queries = useQueryClient();
  const send = useWrite(design.save, { changesTill: true });
  const inView = useInView();
  const [unsaved = NONE, setUnsaved] = useStoredDraft('design', editsSchema, storedOrNone);
  // Fields keep what was typed until the screen is left, so that a save cannot tidy text under the cursor.
  const [typed, setTyped] = useState(NONE);
  if (!inView && typed !== NONE) setTyped(NONE);
  const [failure, setFailure] = useState<string>();
  const [pictureError, setPictureError] = useState<string>();

  const { changes, errors } = readEdits(saved, unsaved);
  const changed = Object.keys(changes).length > 0;

  async function save() {
    setFailure(undefined);
    if (!changed) return;
    const settle = (done: (field: keyof Edits, value: unknown) => boolean) =>
      setUnsaved((latest) => omitBy(latest, (value, field) => done(field as keyof Edits, value)));
    try {
      const result = await send(changes);
      await queries.cancelQueries({ queryKey: designKeys.all });
      queries.setQueryData<Design>(designKeys.all, (shown) => (shown?.id === result.id ? result : shown));
      settle((field, value) => field in changes && value === unsaved[field]);
      setFailure(undefined);
    } catch (error) {
      if (codeOf(error) !== 'bad_picture') return setFailure(explain(error));
      // No retry can help, and the other edits must not wait on it.
      settle((field, value) => field.endsWith('_url') && isUnsent(String(value)));
      setPictureError(explain(error));
    }
  }

  const autoSave = useEffectEvent(() => changed && void save());
  useEffect(() => {
    // A phone in the background may never run a timer.
    if (!inView) return queueMicrotask(autoSave);
    const timer = setTimeout(autoSave, IDLE_MS);
    return () => clearTimeout(timer);
  }, [unsaved, inView]);

  function edit(change: Edits) {
    setTyped((before) => ({ ...before, ...change }));
    setUnsaved((before) => ({ ...before, ...change }));
  }

  return {
    inputs: { ...toInputs(saved), ...unsaved, ...typed },
    preview: { ...saved, ...changes },
    errors,
    failure,
    saving: changed,
    retry: save,
    edit,
    pictureError,
    async choosePicture(kind: PictureKind) {
      setPictureError(undefined);
      const picture = await pickPicture(kind).catch((error: unknown) => setPictureError(explain(error)));
      if (picture) edit(kind === 'logo' ? { logo_url: picture } : { stamp_image_url: picture });
    },
  };
}
export type DesignEditor = ReturnType<typeof useDesignEditor>;
