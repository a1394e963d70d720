import { addCard, newShop, newStaff, pool } from '../helpers/backend';

export const GOAL = 10;

/** One shop on the real database, called as the `scan` function calls it. */
export async function openServer(tills) {
  const owner = await newShop({ stamp_goal: GOAL });
  const members = [owner];
  while (members.length < tills) members.push(await newStaff(owner));
  const connection = await pool.connect();
  await connection.query('set synchronous_commit = off');
  const sql = async (text, ...values) => (await connection.query(text, values)).rows;

  return {
    members,
    enrol: () => addCard(owner),
    async scan(member, { sent_at, actions, cursor, look_up, member_id }) {
      await sql("select set_config('request.jwt.claim.sub', $1, false)", member.userId);
      const [{ reply }] = await sql(
        'select scan($1, $2, $3, $4, $5) reply',
        sent_at,
        JSON.stringify(actions),
        cursor,
        look_up,
        member_id,
      );
      return reply;
    },
    cards: () => sql('select * from cards where business_id = $1', owner.shop.id),
    events: () =>
      sql(
        'select e.* from stamp_events e join cards c on c.id = e.card_id where c.business_id = $1',
        owner.shop.id,
      ),
    close: () => connection.release(true),
  };
}
