import { type AuthError, isAuthRetryableFetchError } from '@supabase/supabase-js';
import { codeOf, Fault } from '@/lib/fault';
import { logError } from '@/lib/error-log';
import type { Auth, SessionService } from './session';

export const signInUnreachable = () => new Fault('unreachable', "Can't reach sign-in, retry");

export type CodePurpose = 'signup' | 'email' | 'recovery';

export function createSignIn(session: SessionService) {
  async function attempt<T extends { error: AuthError | null }>(job: (auth: Auth) => Promise<T>) {
    try {
      const answer = await session.run(job);
      if (isAuthRetryableFetchError(answer.error)) throw signInUnreachable();
      if (answer.error) throw new Fault('sign_in_refused', (answer.error as AuthError).message);
      return answer;
    } catch (error) {
      logError(error, 'sign-in');
      throw codeOf(error) === 'unreachable' ? signInUnreachable() : error;
    }
  }

  return {
    withPassword: (email: string, password: string) =>
      attempt((auth) => auth.signInWithPassword({ email, password })),

    /** Answers false when the address must first be confirmed with a code. */
    async createAccount(email: string, password: string) {
      const { data } = await attempt((auth) => auth.signUp({ email, password }));
      return data.session !== null;
    },

    sendCode: (email: string, purpose: CodePurpose) =>
      attempt<{ error: AuthError | null }>((auth) => {
        if (purpose === 'recovery') return auth.resetPasswordForEmail(email);
        return purpose === 'signup' ? auth.resend({ type: 'signup', email }) : auth.signInWithOtp({ email });
      }),

    withCode: (email: string, token: string, type: CodePurpose) =>
      attempt((auth) => auth.verifyOtp({ email, token, type })),

    setPassword: (password: string) => attempt((auth) => auth.updateUser({ password })),
  };
}
