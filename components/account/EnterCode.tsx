import { BrandedPage } from '@/components/layout/BrandedPage';
import { SupportButton } from '@/components/support/SupportButton';
import { Button, Field, Notice } from '@/components/ui';
import { type CodeSent, useCodeForm } from '@/hooks/data/useSignIn';
import { PasswordField } from './PasswordField';

export function EnterCode({ sent, onBack }: { sent: CodeSent; onBack(): void }) {
  const form = useCodeForm(sent);
  const resetting = sent.purpose === 'recovery';
  const hint = `No e-mail? Look in spam${sent.purpose === 'signup' ? ', or sign in if you already have an account' : ''}.`;
  return (
    <BrandedPage title="Check your e-mail" text={`We sent a code to ${sent.email}.`}>
      <Field
        label="Code"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        hint={hint}
        {...form.field('code')}
      />
      {resetting && <PasswordField label="New password" isNew {...form.field('password')} />}
      <Notice kind="error" text={form.resend.error ?? form.error} />
      <Notice kind="success" text={form.resend.done && 'A new code is on its way.'} />
      <Button label={resetting ? 'Set password' : 'Continue'} busy={form.busy} onPress={form.submit} />
      <Button kind="secondary" label="Send a new code" busy={form.resend.busy} onPress={form.resend.run} />
      <Button kind="quiet" label="Use another e-mail" onPress={onBack} />
      <SupportButton topic="sign_in" />
    </BrandedPage>
  );
}
