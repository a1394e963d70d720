import cloneDeep from 'lodash/cloneDeep';

/** Whatever happens to the shop behind its tills' backs. `changed` is told of each card that may have lost something. */
export function simulatedOwner(world, server, truth, changed) {
  const { dice, newId, time } = world;
  const live = () => Object.values(truth.shop.cards).filter(({ deleted }) => !deleted);
  let backup;

  const deeds = {
    async enrolments() {
      const { id, serial } = await server.enrol();
      truth.shop.cards[serial] = { id, serial, stamps: 0, rewards_open: 0, deleted: false, offers: [] };
      owner.serials.push(serial);
    },
    async offers(card) {
      if (!truth.shop.paying || card.offers.length >= 3) return;
      const client_id = newId();
      await server.asOwner('send_message', { client_id, text: 'A free bun', card_id: card.id });
      card.offers.push(await server.offerSentAs(client_id));
    },
    async withdrawals(card) {
      if (card.offers.length) await server.asOwner('withdraw_offer', { message_id: card.offers.pop() });
    },
    async corrections(card) {
      const stamps = dice.between(-card.stamps, truth.shop.paying ? 5 : 0);
      const rewards = card.rewards_open && dice.chance(0.5) ? -1 : 0;
      if (!stamps && !rewards) return;
      const client_id = newId();
      await server.asOwner('adjust_card', { card_id: card.id, stamps, rewards, reason: 'A slip', client_id });
      card.rewards_open += rewards;
      if (stamps > 0) truth.addStamps(card, stamps);
      else card.stamps += stamps;
      changed(card.serial);
    },
    async moves(card) {
      const to = live().findLast((other) => other !== card);
      if (!to) return;
      await server.asOwner('move_card', { from_card: card.id, to_card: to.id });
      truth.addStamps(to, card.stamps);
      to.rewards_open += card.rewards_open;
      to.offers.push(...card.offers);
      Object.assign(card, { stamps: 0, rewards_open: 0, offers: [], deleted: true, movedTo: to.serial });
      changed(card.serial);
    },
    async removals(card) {
      await server.asOwner('remove_card', { card_id: card.id });
      Object.assign(card, { offers: [], deleted: true });
    },
    goal_changes: () => server.setGoal((truth.shop.goal = dice.between(4, 14))),
    lapses: () => server.setPaying((truth.shop.paying = false)),
    renewals: () => server.setPaying((truth.shop.paying = true)),
    async backups() {
      backup = { restore: await server.backUp(), shop: cloneDeep(truth.shop), at: time.now() };
    },
    async restores() {
      await backup.restore();
      truth.shop = backup.shop;
      owner.restores.push({ from: backup.at, at: time.now() });
      backup = undefined;
    },
  };

  const odds = () => ({
    enrolments: live().length < 3 ? 1 : 0.02,
    offers: 0.03,
    withdrawals: 0.01,
    corrections: 0.01,
    moves: 0.005,
    removals: 0.002,
    goal_changes: 0.01,
    lapses: 0.004,
    renewals: truth.shop.paying ? 0 : 0.03,
    // Each copies the whole history, so they thin out as it grows.
    backups: backup ? 0 : 0.0007 * Math.min(1, 0.6 ** (owner.restores.length - 5)),
    restores: backup ? 0.03 : 0,
  });

  const owner = {
    /** Of every card that a customer holds, whatever has become of it. */
    serials: [],
    restores: [],
    async act() {
      for (const [name, chance] of Object.entries(odds())) {
        if (!dice.chance(chance)) continue;
        world.count(name);
        await deeds[name](dice.pick(live().slice(-12))).catch(({ message }) =>
          world.violations.push(`One of the ${name} failed: ${message}`),
        );
      }
    },
  };
  return owner;
}
