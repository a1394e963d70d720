import { useRef } from 'react';
import { z } from 'zod';
import { FIELDS } from '@/lib/text/fields';
import { accountActions, signIn } from '@/services/account';
import type { CodePurpose } from '@/services/factories/sign-in';
import { useForm } from '../platform/useForm';
import { useTask } from '../platform/useTask';

export type Way = 'password' | CodePurpose;

export interface CodeSent {
  email: string;
  purpose: CodePurpose;
}

const PASSWORD_RULES = {
  password: FIELDS.password,
  signup: FIELDS.newPassword,
  email: z.string(),
  recovery: z.string(),
};

export function useEmailForm(way: Way, onCodeSent: (sent: CodeSent) => void) {
  return useForm({ email: FIELDS.email, password: PASSWORD_RULES[way] }, async ({ email, password }) => {
    if (way === 'password') {
      await signIn.withPassword(email, password);
      return accountActions.enter();
    }
    if (way !== 'signup') await signIn.sendCode(email, way);
    else if (await signIn.createAccount(email, password)) return accountActions.enter();
    onCodeSent({ email, purpose: way });
  });
}

export function useCodeForm({ email, purpose }: CodeSent) {
  // A code works once, so a retry after a later step failed must not repeat the steps before it.
  const done = useRef({ code: false, password: '' });
  const shape = {
    code: FIELDS.emailCode,
    password: purpose === 'recovery' ? FIELDS.newPassword : z.string(),
  };

  const form = useForm(shape, async ({ code, password }) => {
    if (!done.current.code) await signIn.withCode(email, code, purpose);
    done.current.code = true;
    if (password !== done.current.password) await signIn.setPassword(password);
    done.current.password = password;
    await accountActions.enter();
  });
  return { ...form, resend: useTask(() => signIn.sendCode(email, purpose)) };
}
