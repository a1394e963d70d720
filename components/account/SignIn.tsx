import { useState } from 'react';
import { View } from 'react-native';
import { BrandedPage } from '@/components/layout/BrandedPage';
import { SupportButton } from '@/components/support/SupportButton';
import { Button, Field, layout, Meta, Notice } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { type CodeSent, useEmailForm, type Way } from '@/hooks/data/useSignIn';
import { counted } from '@/lib/text/format';
import { EnterCode } from './EnterCode';
import { PasswordField } from './PasswordField';

const WAYS = {
  password: {
    title: 'Welcome',
    text: "Stamp cards that live in your customers' wallets.",
    action: 'Sign in',
  },
  signup: {
    title: 'Create your account',
    text: 'Owners get 30 days free, with no payment details. Staff join their shop in the next step.',
    action: 'Create account',
  },
  email: {
    title: 'Sign in with a code',
    text: 'We e-mail you a one-time code. No password needed.',
    action: 'Send code',
  },
  recovery: {
    title: 'Reset your password',
    text: 'We e-mail you a code, and you choose a new password.',
    action: 'Send code',
  },
};

export function SignIn() {
  const account = useAccount();
  const [way, setWay] = useState<Way>('password');
  const [sent, setSent] = useState<CodeSent>();
  const form = useEmailForm(way, setSent);
  const { title, text, action } = WAYS[way];

  function choose(next: Way) {
    form.clearErrors();
    setWay(next);
  }

  if (sent) return <EnterCode sent={sent} onBack={() => setSent(undefined)} />;
  return (
    <BrandedPage title={title} text={text}>
      {account.phase === 'signedOut' && (
        <>
          <Notice kind="warning" text={account.notice} />
          <Notice
            kind="warning"
            text={
              account.waiting > 0 &&
              `${counted(account.waiting, 'unsent scan')} on this device. To send, sign in with the account that scanned.`
            }
          />
        </>
      )}
      <Field
        label="E-mail"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('email')}
      />
      {(way === 'password' || way === 'signup') && (
        <PasswordField label="Password" isNew={way === 'signup'} {...form.field('password')} />
      )}
      <Notice kind="error" text={form.error} />
      <Button label={action} busy={form.busy} onPress={form.submit} />
      {way === 'password' ? (
        <>
          <View style={[layout.wrap, { justifyContent: 'space-around' }]}>
            <Button kind="quiet" label="E-mail me a code" onPress={() => choose('email')} />
            <Button kind="quiet" label="Forgot password?" onPress={() => choose('recovery')} />
          </View>
          <Button kind="secondary" label="Create an account" onPress={() => choose('signup')} />
        </>
      ) : (
        <Button kind="secondary" label="Back to sign-in" onPress={() => choose('password')} />
      )}
      <Meta center>Have an account with our companion service? Sign in with the same e-mail.</Meta>
      <SupportButton topic="sign_in" />
    </BrandedPage>
  );
}
