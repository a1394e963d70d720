import { useState } from 'react';
import { View } from 'react-native';
import { BrandedPage } from '@/components/layout/BrandedPage';
import { SupportButton } from '@/components/support/SupportButton';
import { Button, Field, layout, Meta, Notice } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { type CodeRequest, type SignInWay, useEmailForm } from '@/hooks/data/useSignIn';
import { settings } from '@/lib/platform/settings';
import { EnterCode } from './EnterCode';
import { LegalLinks } from './LegalLinks';
import { PasswordField } from './PasswordField';
import { UnsentScans } from './UnsentScans';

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
  const [way, setWay] = useState<SignInWay>('password');
  const [request, setRequest] = useState<CodeRequest>();
  const form = useEmailForm(way, setRequest);
  const { title, text, action } = WAYS[way];

  function choose(next: SignInWay) {
    form.clearErrors();
    setWay(next);
  }

  if (request) return <EnterCode request={request} onBack={() => setRequest(undefined)} />;
  return (
    <BrandedPage title={title} text={text}>
      {account.phase === 'signedOut' && (
        <Notice kind={account.ended?.why === 'deleted' ? 'success' : 'warning'} text={account.notice} />
      )}
      <UnsentScans />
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
      <Meta center>
        Have an account with {settings.companionName ?? 'our companion service'}? Sign in with the same
        e-mail.
      </Meta>
      <SupportButton topic="sign_in" />
      <LegalLinks />
    </BrandedPage>
  );
}
