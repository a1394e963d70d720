import { Field, type FieldProps } from '@/components/ui';
import { FIELDS, LIMITS } from '@/lib/text/fields';
import { lengthOf, tidy } from '@/lib/text/tidy';

/** Counts as it goes, and never cuts what was typed or pasted. */
export function MessageField({ label, value = '', error, onChangeText }: FieldProps) {
  const length = lengthOf(tidy(value));
  return (
    <Field
      multiline
      label={label}
      value={value}
      onChangeText={onChangeText}
      hint={`${length} of ${LIMITS.message} characters`}
      error={length > LIMITS.message ? FIELDS.message.safeParse(value).error?.issues[0]?.message : error}
    />
  );
}
