/** What each card should hold, worked out apart from both the engine and the SQL. */
export function createTruth() {
  const truth = {
    /** All that a backup holds. `taken` has what each accepted action did. */
    shop: { goal: 10, paying: true, cards: {}, taken: {}, answered: new Set() },

    /** The card on which an action for this serial counts. */
    heirOf(serial) {
      const card = truth.shop.cards[serial];
      return card?.movedTo ? truth.heirOf(card.movedTo) : card;
    },

    addStamps(card, count) {
      for (card.stamps += count; card.stamps >= truth.shop.goal; card.rewards_open++)
        card.stamps -= truth.shop.goal;
    },

    /** Takes in an action that the server has accepted for the first time. */
    apply(action) {
      const card = truth.heirOf(action.serial);
      const { stamps, rewards_open } = card;
      if (action.kind === 'stamp') truth.addStamps(card, action.count);
      if (action.kind === 'redeem') card.rewards_open--;
      if (action.kind === 'use_offer') card.offers = card.offers.filter((id) => id !== action.offer);
      if (action.kind === 'undo') {
        // As differences, so that an undo that wiped out anything else would show.
        const undone = truth.shop.taken[action.undoes];
        card.stamps -= undone.stamps;
        card.rewards_open -= undone.rewards;
        if (undone.offer) card.offers.push(undone.offer);
      }
      truth.shop.taken[action.client_id] = {
        stamps: card.stamps - stamps,
        rewards: card.rewards_open - rewards_open,
        offer: action.offer,
      };
    },
  };
  return truth;
}
