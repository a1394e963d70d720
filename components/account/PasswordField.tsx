import { Field, type FieldProps } from '@/components/ui';

export function PasswordField({ isNew, ...field }: FieldProps & { isNew: boolean }) {
  return (
    <Field
      secureTextEntry
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? 'At least 8 characters.' : undefined}
      {...field}
    />
  );
}
