import { useState } from 'react';
import { z } from 'zod';
import { useTask } from './useTask';

/** Text fields that say what is wrong once a submit was tried, and keep their text whatever happens. */
export function useForm<Shape extends Record<string, z.ZodType>>(
  shape: Shape,
  onValid: (values: z.output<z.ZodObject<Shape>>) => Promise<unknown>,
  saved: Partial<Record<keyof Shape, string>> = {},
) {
  const [edits, setEdits] = useState<typeof saved>({});
  const typed = { ...saved, ...edits };
  const [attempt, setAttempt] = useState(0);
  const values = Object.fromEntries(Object.keys(shape).map((name) => [name, typed[name] ?? '']));
  const parsed = z.object(shape).safeParse(values);

  const { run, reset, ...task } = useTask(async () => {
    setAttempt((before) => before + 1);
    if (parsed.success) await onValid(parsed.data as z.output<z.ZodObject<Shape>>);
  });

  const field = (name: keyof Shape & string) => ({
    value: typed[name] ?? '',
    onChangeText: (text: string) => setEdits((before) => ({ ...before, [name]: text })),
    onSubmitEditing: run,
    attempt,
    error: attempt ? parsed.error?.issues.find(({ path }) => path[0] === name)?.message : undefined,
  });

  function clearErrors() {
    setAttempt(0);
    reset();
  }

  const edited =
    !parsed.success || Object.entries(parsed.data).some(([name, value]) => String(value) !== saved[name]);
  return { ...task, field, edited, submit: run, clearErrors };
}
