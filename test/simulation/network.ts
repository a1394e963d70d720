import { LoginPageFault } from '../../lib/connection';
import { Fault, unreachable } from '../../lib/fault';

const TIMEOUT_MS = 10_000;

/** A till's way to the server, with everything that can go wrong on it. `deliver` runs the request there. */
export function badNetwork(world, isCutOff, deliver) {
  const { time, dice } = world;
  return (request) =>
    new Promise((resolve, reject) => {
      const lag = () => dice.between(5, 600);
      const fail = (error, ms = lag()) => time.after(ms, () => reject(error));
      // No request outlasts a restore, for which the server is down.
      const { restores } = world.seen;
      const arrive = (ms, then = (_reply) => {}) =>
        time.after(ms, async () => {
          if (world.seen.restores === restores) then(await deliver(request));
          else reject(unreachable());
        });
      const answer = () => arrive(lag(), (reply) => time.after(lag(), () => resolve(reply)));

      const troubles = {
        dropped: () => fail(unreachable(), TIMEOUT_MS),
        lost_reply: () => arrive(lag(), () => fail(unreachable())),
        duplicated: () => [answer(), arrive(dice.between(1, 30_000))],
        late: () => [fail(unreachable(), TIMEOUT_MS), arrive(dice.between(TIMEOUT_MS, 90_000))],
        http_401: () => fail(new Fault('token_refused', '')),
        http_429: () => fail(new Fault('rate_limited', '')),
        http_500: () => fail(new Fault('server_error', '')),
        http_504_after_commit: () => arrive(lag(), () => fail(new Fault('server_error', ''))),
        login_page: () => fail(new LoginPageFault()),
        other_json: () => time.after(lag(), () => resolve({ results: 'none' })),
      };

      if (world.stormy && isCutOff()) return fail(unreachable());
      if (!world.stormy || !dice.chance(0.3)) return answer();
      const trouble = dice.pick(Object.keys(troubles));
      world.count(trouble);
      troubles[trouble]();
    });
}
