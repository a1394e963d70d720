/** Every step can be tried again after its reply was lost, and then carries on from where the server is. */
import { type AuthError, isAuthError, isAuthRetryableFetchError } from '@supabase/supabase-js';
import { logError } from '@/lib/error-log';
import { codeOf, Fault } from '@/lib/fault';
import type { Auth, SessionService } from './session';

export const signInUnreachable = () => new Fault('unreachable', "Can't reach sign-in, retry");

type CodePurpose = 'signup' | 'email' | 'recovery';
export type SignInWay = 'password' | CodePurpose;

export interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  /** For a sign-up, the password that was typed with the address. */
  password?: string;
  /** Why no new code was sent. An earlier one may still work. */
  withheld?: string;
}

/** For `catch`: handles one of Auth's refusals, and passes every other error on. */
const when =
  <T>(code: AuthError['code'], handle: (refusal: Fault) => T) =>
  (error: unknown) => {
    if (error instanceof Fault && isAuthError(error.cause) && error.cause.code === code) return handle(error);
    throw error;
  };

export function createSignIn(session: SessionService) {
  async function attempt<T extends { error: AuthError | null }>(job: (auth: Auth) => Promise<T>) {
    try {
      const answer = await session.run(job);
      if (isAuthRetryableFetchError(answer.error)) throw signInUnreachable();
      if (answer.error) throw new Fault('sign_in_refused', (answer.error as AuthError).message, answer.error);
      return answer;
    } catch (error) {
      logError(error, 'sign-in');
      throw codeOf(error) === 'unreachable' ? signInUnreachable() : error;
    }
  }

  async function withPassword(email: string, password: string) {
    await attempt((auth) => auth.signInWithPassword({ email, password }));
  }

  /** A step of sign-up is refused when an earlier try has done it, and then the password works. */
  const orSignIn = (email: string, password?: string) => (refusal: Fault) =>
    password
      ? withPassword(email, password).catch((error: unknown) => {
          throw codeOf(error) === 'sign_in_refused' ? refusal : error;
        })
      : Promise.reject(refusal);

  const sendCode = ({ email, purpose }: CodeRequest) =>
    attempt<{ error: AuthError | null }>((auth) => {
      if (purpose === 'recovery') return auth.resetPasswordForEmail(email);
      return purpose === 'signup' ? auth.resend({ type: 'signup', email }) : auth.signInWithOtp({ email });
    });

  /** Answers whether a code is needed. */
  async function firstStep(way: SignInWay, request: CodeRequest, password: string) {
    const { email } = request;
    const askForCode = () => sendCode(request).then(() => true);
    if (way === 'password')
      return withPassword(email, password).then(() => false, when('email_not_confirmed', askForCode));
    if (way !== 'signup') return askForCode();
    const signedUp = await attempt((auth) => auth.signUp({ email, password })).catch(
      when('user_already_exists', orSignIn(email, password)),
    );
    return signedUp?.data.session === null;
  }

  async function endOtherSessions() {
    // The SDK reports success when Auth refuses the token, so it is given a new one.
    await session.accessToken(true);
    await attempt((auth) => auth.signOut({ scope: 'others' }));
  }

  return {
    withPassword,
    sendCode,
    endOtherSessions,

    /** Signs in, or answers with the code that is needed first. */
    async begin(way: SignInWay, email: string, password: string): Promise<CodeRequest | undefined> {
      const request: CodeRequest =
        way === 'email' || way === 'recovery'
          ? { email, purpose: way }
          : { email, purpose: 'signup', password };
      return firstStep(way, request, password).then(
        (needsCode) => (needsCode ? request : undefined),
        when('over_email_send_rate_limit', ({ message }) => ({ ...request, withheld: message })),
      );
    },

    /** Makes the function that takes the code. A code works once, so it remembers the one that was accepted. */
    codeEntry({ email, purpose, password }: CodeRequest) {
      let accepted: string | undefined;
      let unanswered: string | undefined;

      /** A code whose reply was lost is spent, and only a new one gets a session. */
      const orNewCode = (token: string) => async (error: unknown) => {
        const refused = codeOf(error) === 'sign_in_refused';
        const spent = refused && token === unanswered;
        unanswered = refused ? undefined : token;
        if (!spent) throw error;
        await sendCode({ email, purpose });
        throw new Fault(
          'sign_in_refused',
          'The line dropped, and that code no longer works. We have sent a new one.',
        );
      };

      return async (token: string, newPassword = password) => {
        if (token !== accepted)
          await attempt((auth) => auth.verifyOtp({ email, token, type: purpose }))
            .catch(when('otp_expired', orSignIn(email, password)))
            .catch(orNewCode(token));
        accepted = token;
        // Also after a sign-up, since Auth keeps the password of an address's first one.
        if (newPassword)
          await attempt((auth) => auth.updateUser({ password: newPassword })).catch(
            when('same_password', () => {}),
          );
        // Auth does this by itself only when the password is a different one.
        if (purpose === 'recovery') await endOtherSessions();
      };
    },
  };
}
