import { useState } from 'react';
import { readEdits } from '@/lib/design/inputs';
import { spreadPair } from '@/lib/design/location';
import type { DesignSaver } from '@/lib/design/saver';
import type { DesignState } from '@/lib/design/state';

type TextField = 'name' | 'reward_text' | 'color_bg' | 'color_fg' | 'lat' | 'lng';

export interface DesignEditor {
  saver: DesignSaver;
  state: DesignState;
}

/** Gives the props of one of Design's text fields. */
export function useDesignFields({ saver, state: { saved, inputs, errors, preview } }: DesignEditor) {
  const [typed, setTyped] = useState<Partial<Record<TextField, string>>>({});

  // A save must not tidy the text under the cursor, so it stays as typed while it means what the design has.
  function textOf(field: TextField) {
    const text = typed[field];
    return text !== undefined && readEdits(saved, { ...inputs, ...typed }).changes[field] === preview[field]
      ? text
      : inputs[field];
  }

  return (field: TextField) => ({
    value: textOf(field),
    error: errors[field],
    onChangeText(text: string) {
      setTyped({ [field]: text });
      saver.edit({ [field]: text });
    },
    onBlur() {
      setTyped({});
      const pair = (field === 'lat' || field === 'lng') && spreadPair(inputs[field]);
      if (pair) saver.edit(pair);
    },
  });
}
