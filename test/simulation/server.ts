import mapValues from 'lodash/mapValues';
import { addCard, newShop, newStaff, pool } from '../helpers/backend';
import { backUp } from '../helpers/backup';

/** One shop on the real database, called as the `scan` function and the app call it. */
export async function openServer({ time }, tills) {
  const owner = await newShop();
  const members = [owner];
  while (members.length < tills) members.push(await newStaff(owner));
  const connection = await pool.connect();
  await connection.query('set synchronous_commit = off');
  const sql = async (text, ...values) => (await connection.query(text, values)).rows;
  const inShop = (text, ...values) => sql(text, owner.shop.id, ...values);

  /** `argsFor` is told how far the database's clock is ahead of the simulated one, which is the same for all of it. */
  async function call(member, name, argsFor) {
    const [, { rows }] = await connection.query(
      `begin; select now(), set_config('request.jwt.claim.sub', '${member.userId}', true)`,
    );
    const args = argsFor(rows[0].now - time.now());
    const list = Object.keys(args).map((key, i) => `${key} => $${i + 1}`);
    const [{ reply }] = await sql(`select ${name}(${list}) reply`, ...Object.values(args)).finally(() =>
      sql('commit'),
    );
    return reply;
  }

  return {
    members,
    enrol: () => addCard(owner),
    asOwner: (name, args) => call(owner, name, () => args),
    async scan(member, { actions, context, ...request }) {
      const reply = await call(member, 'scan', (ahead) => {
        const shift = (at) => at && new Date(Date.parse(at) + ahead);
        const shifted = mapValues(context, (known) => ({
          ...known,
          not_before: shift(known.not_before),
          believed_at: shift(known.believed_at),
        }));
        return { ...request, actions: JSON.stringify(actions), context: shifted };
      });
      return { ...reply, server_time: new Date(time.now()).toISOString() };
    },
    setGoal: (goal) => inShop('update businesses set stamp_goal = $2 where id = $1', goal),
    setPaying: (paying) =>
      inShop('update subscriptions set status = $2 where business_id = $1', paying ? 'active' : 'expired'),
    backUp: () => backUp(owner),
    cards: () =>
      inShop('select *, array(select private.open_offers(id)) offers from cards where business_id = $1'),
    offerSentAs: async (id) =>
      (await inShop('select id from messages where business_id = $1 and client_id = $2', id))[0].id,
    /** `age` is how long before its request the server took an event to have happened. */
    events: () =>
      inShop(
        `select client_id, extract(epoch from arrived_at - at)::float * 1000 age from stamp_events
         where business_id = $1 and kind in ('stamp', 'redeem', 'use_offer')`,
      ),
    doubles: () =>
      inShop(
        `select client_id from private.scan_receipts
         where business_id = $1 and reason in ('no_reward', 'offer_used') and cause is null`,
      ),
    close: () => connection.release(true),
  };
}
