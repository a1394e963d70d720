import { useState } from 'react';
import { BrandedPage } from '@/components/layout/BrandedPage';
import { SupportButton } from '@/components/support/SupportButton';
import { Button, Field, Notice } from '@/components/ui';
import { type CodeRequest, useCodeForm } from '@/hooks/data/useSignIn';
import { PasswordField } from './PasswordField';

export const CODE_INPUT = {
  label: 'Code',
  keyboardType: 'number-pad',
  autoComplete: 'one-time-code',
  autoFocus: true,
} as const;

// In these cases Auth sends nothing, and does not say so.
const PROVISOS = {
  signup: ', unless it has an account already',
  recovery: ', if it has an account',
  email: '',
};

export function EnterCode({ request, onBack }: { request: CodeRequest; onBack(): void }) {
  const { email, purpose } = request;
  const [withheld, setWithheld] = useState(request.withheld);
  const form = useCodeForm(request, () => setWithheld(undefined));
  const resetting = purpose === 'recovery';
  const error = form.error ?? form.resend.error;
  return (
    <BrandedPage
      title="Check your e-mail"
      text={
        withheld
          ? `No new code was sent. If ${email} has one from a moment ago, it still works.`
          : `We sent a code to ${email}${PROVISOS[purpose]}.`
      }
    >
      <Field {...CODE_INPUT} hint="Use the newest code. No e-mail? Look in spam." {...form.field('code')} />
      {resetting && <PasswordField label="New password" isNew {...form.field('password')} />}
      <Notice kind={error ? 'error' : 'warning'} text={error ?? withheld} />
      <Notice
        kind="success"
        text={form.resend.done && `A new code is on its way to that address${PROVISOS[purpose]}.`}
      />
      <Button label={resetting ? 'Set password' : 'Continue'} busy={form.busy} onPress={form.submit} />
      <Button kind="secondary" label="Send a new code" busy={form.resend.busy} onPress={form.resend.run} />
      <Button kind="quiet" label="Use another e-mail" disabled={form.busy} onPress={onBack} />
      <SupportButton topic="sign_in" />
    </BrandedPage>
  );
}
