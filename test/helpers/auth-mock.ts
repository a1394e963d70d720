/**
 * Supabase Auth's e-mail endpoints in memory, written from github.com/supabase/auth at 95779f4 (internal/api:
 * signup, token, magic_link, recover, resend, verify, user, logout). It covers what a local stack does otherwise
 * or too slowly: tokens that expire, a second sign-up, the limit on e-mails, and a new password ending sessions.
 */
import { randomInt, randomUUID } from 'node:crypto';

const TOKEN_SECONDS = 3600;
const MAIL_GAP_SECONDS = 60;

const reply = (body, status = 200) =>
  Response.json(body, { status, headers: { 'x-supabase-api-version': '2024-01-01' } });
function refuse(status, code, message): never {
  throw reply({ code, message }, status);
}
const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

export function authMock({ confirmEmail = false } = {}) {
  const users = new Map();
  const sessions = new Map();
  const inbox = new Map();
  let secondsAhead = 0;
  const now = () => Math.floor(Date.now() / 1000) + secondsAhead;
  const shown = ({ id, email }) => ({ id, email, aud: 'authenticated' });

  function tokens(user, session = { id: randomUUID(), user }) {
    sessions.set(session.id, Object.assign(session, { refreshToken: randomUUID() }));
    const claims = { sub: user.id, session_id: session.id, exp: now() + TOKEN_SECONDS };
    return {
      access_token: `${encode({ alg: 'HS256' })}.${encode(claims)}.${encode(randomUUID())}`,
      token_type: 'bearer',
      expires_in: TOKEN_SECONDS,
      expires_at: claims.exp,
      refresh_token: session.refreshToken,
      user: shown(user),
    };
  }

  /** A sign-in code and a reset code share the `recovery` slot. */
  function mail(user, slot) {
    const left = (user[slot]?.sentAt ?? 0) + MAIL_GAP_SECONDS - now();
    if (left > 0)
      refuse(
        429,
        'over_email_send_rate_limit',
        `For security purposes, you can only request this after ${left} seconds.`,
      );
    user[slot] = { code: String(randomInt(100_000, 1_000_000)), sentAt: now() };
    inbox.set(user.email, user[slot].code);
    return {};
  }

  /** The claims of a request's token, unless it has expired. */
  function claimsOf(request) {
    const claims = JSON.parse(Buffer.from(request.headers.get('authorization').split('.')[1], 'base64url'));
    return claims.exp > now() ? claims : undefined;
  }

  function sessionOf(request) {
    const claims = claimsOf(request) ?? refuse(403, 'bad_jwt', 'invalid JWT: token is expired');
    return (
      sessions.get(claims.session_id) ??
      refuse(403, 'session_not_found', 'Session from session_id claim in JWT does not exist')
    );
  }

  function endOthers(mine) {
    for (const other of sessions.values())
      if (other.user === mine.user && other !== mine) sessions.delete(other.id);
  }

  function register(email, password) {
    // An address that is not yet confirmed keeps its first password.
    if (!users.has(email)) users.set(email, { id: randomUUID(), email, password, confirmed: !confirmEmail });
    return users.get(email);
  }

  const endpoints = {
    signup({ email, password }) {
      if (users.get(email)?.confirmed) {
        if (!confirmEmail) refuse(422, 'user_already_exists', 'User already registered');
        return { ...shown({ id: randomUUID(), email }), identities: [] };
      }
      const user = register(email, password);
      return user.confirmed ? tokens(user) : { ...mail(user, 'confirmation'), ...shown(user) };
    },

    token({ email, password, refresh_token }) {
      if (refresh_token) {
        const session = [...sessions.values()].find(({ refreshToken }) => refreshToken === refresh_token);
        if (!session)
          refuse(400, 'refresh_token_not_found', 'Invalid Refresh Token: Refresh Token Not Found');
        return tokens(session.user, session);
      }
      const user = users.get(email);
      if (user?.password !== password) refuse(400, 'invalid_credentials', 'Invalid login credentials');
      return user.confirmed ? tokens(user) : refuse(400, 'email_not_confirmed', 'Email not confirmed');
    },

    otp({ email }) {
      const user = register(email, randomUUID());
      if (!user.confirmed) user.password = undefined;
      return mail(user, user.confirmed ? 'recovery' : 'confirmation');
    },

    recover: ({ email }) => (users.has(email) ? mail(users.get(email), 'recovery') : {}),

    resend: ({ email }) =>
      users.get(email)?.confirmed === false ? mail(users.get(email), 'confirmation') : {},

    verify({ email, token, type }) {
      const user = users.get(email);
      const slots = { signup: ['confirmation'], recovery: ['recovery'], email: ['confirmation', 'recovery'] }[
        type
      ];
      const slot = slots.find((name) => user?.[name]?.code === token);
      if (!slot) refuse(403, 'otp_expired', 'Token has expired or is invalid');
      if (slot === 'recovery' && !user.confirmed) user.password = undefined;
      user[slot].code = undefined;
      user.confirmed = true;
      return tokens(user);
    },

    user({ password }, request) {
      const session = sessionOf(request);
      if (password === session.user.password)
        refuse(422, 'same_password', 'New password should be different from the old password.');
      Object.assign(session.user, { password, confirmation: undefined, recovery: undefined });
      endOthers(session);
      return shown(session.user);
    },

    logout(_, request) {
      const [session, scope] = [sessionOf(request), new URL(request.url).searchParams.get('scope')];
      if (scope !== 'local') endOthers(session);
      if (scope !== 'others') sessions.delete(session.id);
    },
  };

  return {
    users,
    sessions,
    claimsOf,
    codeSentTo: (email) => inbox.get(email),
    /** Moves the server's clock, and not the devices'. */
    wait: (seconds) => void (secondsAhead += seconds),

    answer(name, body, request) {
      try {
        const answer = endpoints[name](body, request);
        return answer ? reply(answer) : new Response(null, { status: 204 });
      } catch (refusal) {
        if (refusal instanceof Response) return refusal;
        throw refusal;
      }
    },
  };
}
