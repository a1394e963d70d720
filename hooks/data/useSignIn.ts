import { useState } from 'react';
import { z } from 'zod';
import { FIELDS } from '@/lib/text/fields';
import { accountActions, signIn } from '@/services/account';
import type { CodeRequest, SignInWay } from '@/services/factories/sign-in';
import { useForm } from '../platform/useForm';
import { useTask } from '../platform/useTask';

export type { CodeRequest, SignInWay };

const PASSWORD_RULES = {
  password: FIELDS.password,
  signup: FIELDS.newPassword,
  email: z.string(),
  recovery: z.string(),
};

export function useEmailForm(way: SignInWay, onCodeNeeded: (request: CodeRequest) => void) {
  return useForm({ email: FIELDS.email, password: PASSWORD_RULES[way] }, async ({ email, password }) => {
    const request = await signIn.begin(way, email, password);
    return request ? onCodeNeeded(request) : accountActions.enter();
  });
}

/** Its two buttons clear each other's answer, so that only the latest is on show. */
export function useCodeForm(request: CodeRequest, onResent: () => void) {
  const [takeCode] = useState(() => signIn.codeEntry(request));
  const resend = useTask(() => signIn.sendCode(request).then(onResent));
  const shape = {
    code: FIELDS.emailCode,
    password: request.purpose === 'recovery' ? FIELDS.newPassword : z.string(),
  };

  const form = useForm(shape, async ({ code, password }) => {
    resend.reset();
    await takeCode(code, password || undefined);
    await accountActions.enter();
  });

  function sendNewCode() {
    if (!form.busy) form.clearErrors();
    return resend.run();
  }
  return { ...form, resend: { ...resend, run: sendNewCode } };
}
