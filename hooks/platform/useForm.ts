import { useState } from 'react';
import { z } from 'zod';
import { useTask } from './useTask';

/** Text fields that say what is wrong once a submit was tried, and keep their text whatever happens. */
export function useForm<Shape extends Record<string, z.ZodType>>(
  shape: Shape,
  onValid: (values: z.output<z.ZodObject<Shape>>) => Promise<unknown>,
  initial: Partial<Record<keyof Shape, string>> = {},
) {
  const [typed, setTyped] = useState(initial);
  const [tried, setTried] = useState(false);
  const values = Object.fromEntries(Object.keys(shape).map((name) => [name, typed[name] ?? '']));
  const parsed = z.object(shape).safeParse(values);

  const { run, reset, busy, error } = useTask(async () => {
    setTried(true);
    if (parsed.success) await onValid(parsed.data as z.output<z.ZodObject<Shape>>);
  });

  const field = (name: keyof Shape & string) => ({
    value: typed[name] ?? '',
    onChangeText: (text: string) => setTyped((before) => ({ ...before, [name]: text })),
    onSubmitEditing: run,
    error: tried ? parsed.error?.issues.find(({ path }) => path[0] === name)?.message : undefined,
  });

  function clearErrors() {
    setTried(false);
    reset();
  }

  return { field, submit: run, clearErrors, busy, error };
}
