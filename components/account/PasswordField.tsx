import { useState } from 'react';
import { Field, type FieldProps, IconButton } from '@/components/ui';

export function PasswordField({ isNew, ...field }: FieldProps & { isNew: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? 'At least 8 characters.' : undefined}
      trail={
        <IconButton
          label={shown ? 'Hide password' : 'Show password'}
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          tone="secondary"
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
