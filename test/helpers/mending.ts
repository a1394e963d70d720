import { newId, sql } from './backend';

export const adjust = (owner, card, stamps, rewards = 0, more = {}) =>
  owner.call('adjust_card', {
    card_id: card.id,
    stamps,
    rewards,
    reason: 'Wrong card',
    client_id: newId(),
    ...more,
  });

export const move = (owner, from, to) => owner.call('move_card', { from_card: from.id, to_card: to.id });

export const remove = (owner, card) => owner.call('remove_card', { card_id: card.id });

/** Answers the offer's id. */
export async function offerTo(owner, card, text) {
  const client_id = newId();
  await owner.call('send_message', { client_id, text, card_id: card.id });
  return (await sql('select id from messages where card_id = $1 and client_id = $2', card.id, client_id))[0]
    .id;
}

/** Every row of a paged list. `key` is the time that it is ordered by. */
export async function allPages(member, name, args = {}, key = 'at') {
  const rows = [];
  for (let page; page?.length !== 0; rows.push(...page)) {
    page = await member.call(name, { ...args, before_at: rows.at(-1)?.[key], before_id: rows.at(-1)?.id });
  }
  return rows;
}
