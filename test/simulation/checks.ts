/** What must hold during and after a simulated day. Each tap has its `answer` once the server has given one. */
import countBy from 'lodash/countBy';
import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import { MINUTE } from './world';

/** A till stores the time of an answer once a minute, and a request can be 90 s on its way. */
const DATING_SLACK_MS = 2 * MINUTE;

const faceOf = ({ stamps, rewards_open, deleted, offers }) =>
  JSON.stringify({ stamps, rewards_open, deleted, offers: offers.map((offer) => offer.id ?? offer).sort() });

export function createChecks({ violations, time }, { taps, truth, owner }) {
  /** Cards as the server has told them, and when each was changed by whom. */
  const [told, changes] = [new Map(), []];
  const acceptedOn = {};
  const undos = new Map();
  const ensure = (holds, otherwise) => holds || violations.push(otherwise);
  const restoredSince = (since) => owner.restores.some(({ at }) => at >= since);
  const wasWiped = ({ firstAnsweredAt }) =>
    owner.restores.some(({ from, at }) => firstAnsweredAt >= from && firstAnsweredAt <= at);

  /** Whether a refusal is what really happened. */
  function isTrue(tap, { reason, cause }) {
    // A till that has lost its last write knows what it knew one answer earlier.
    const since = tap.root.heardAt - MINUTE;
    if (restoredSince(since)) return true;
    const heir = truth.heirOf(tap.serial);
    const byOthers = (from, what = (_change) => true) =>
      changes.some(
        (c) => c.at >= from && c.counter !== tap.counter && truth.heirOf(c.serial) === heir && what(c),
      );
    const undone = taps.get(tap.undoes);
    switch (cause === 'paywall' ? reason : (cause ?? reason)) {
      case 'subscription_expired':
        return tap.declined || !tap.answer.paying;
      case 'stamp_refused':
        return tap.answer.needs.some((id) => taps.get(id).answer?.reason === 'subscription_expired');
      case 'undo_refused':
        return tap.answer.needs.some((id) => taps.get(id).answer?.reason === 'cannot_undo');
      case 'goal_raised':
        return tap.answer.goal > tap.root.goal;
      case 'no_reward':
        return byOthers(since, ({ kind }) => kind !== 'stamp' && kind !== 'use_offer');
      case 'offer_used':
        return changes.some(({ offer, counter }) => offer === tap.offer && counter !== tap.counter);
      case 'withdrawn':
        return !heir.offers.includes(tap.offer);
      case 'unknown_card':
        return !heir;
      case 'card_removed':
        return heir.deleted;
      case 'cannot_undo':
        return !undone.answer.reason;
    }
  }

  return {
    changedByOwner: (serial) => changes.push({ serial, at: time.now() }),
    told: (card) => told.set(card.serial + card.revision, card),
    answered(tap) {
      if (tap.undoes) undos.set(tap.undoes, tap);
      if (tap.answer.reason) return;
      changes.push({ ...tap, at: time.now() });
      (acceptedOn[tap.serial] ??= new Set()).add(tap);
    },

    alarm({ entries }) {
      for (const entry of entries) {
        const tap = taps.get(entry.action.client_id);
        ensure(
          isTrue(tap, entry),
          `A till gave the false reason ${entry.cause ?? entry.reason} for ${tap.id}.`,
        );
        tap.raisedAlarm = true;
      }
    },

    /** A till may show the server's card at some revision, plus its own taps that this revision lacks, and no more. */
    screen(counter, serials) {
      const { till } = counter.device;
      if (!till || restoredSince((till.status.heardAt ?? 0) - MINUTE)) return;
      const pending = till.pending().map(({ client_id }) => taps.get(client_id));
      const worth = (card) => card.rewards_open * till.status.shop.stamp_goal + card.stamps;
      for (const serial of serials) {
        const shown = till.card(serial);
        const unseen = [...new Set([...pending, ...(acceptedOn[serial] ?? [])])].filter(
          (tap) =>
            tap.serial === serial && tap.counter === counter && !(tap.answer?.revision <= shown.revision),
        );
        // Undoing what the card includes brings back an earlier state, which may be worth more.
        if (unseen.some(({ undoes }) => undoes && !unseen.includes(taps.get(undoes)))) continue;
        const known = told.get(serial + shown.revision) ?? { stamps: 0, rewards_open: 0 };
        const most = worth(known) + sumBy(unseen, ({ count }) => count ?? 0);
        ensure(
          worth(shown) <= most,
          `A till showed ${worth(shown)} on ${serial}, where ${most} is the most.`,
        );
      }
    },

    /** Once all has settled. `events` have their tap's id. */
    end({ tills, cards, events, doubles }) {
      const serials = cards.filter(({ deleted }) => !deleted).map(({ serial }) => serial);
      for (const till of tills) {
        const held = till.cards().filter(({ revision }) => revision > 0);
        ensure(isEqual(held.map(({ serial }) => serial).sort(), serials.sort()), 'A till holds other cards.');
      }
      for (const card of cards) {
        const [face, expected] = [faceOf(card), faceOf(truth.shop.cards[card.serial])];
        ensure(face === expected, `${card.serial} is ${face}, and should be ${expected}.`);
        for (const till of tills)
          ensure(
            faceOf(till.card(card.serial)) === face,
            `A till differs from the server on ${card.serial}.`,
          );
      }

      for (const { id, age } of events) {
        const tap = taps.get(id);
        const dated = tap.answer.at - age;
        ensure(age >= 0 && dated >= tap.heardAt - DATING_SLACK_MS, `${id} has a date that cannot be.`);
        if (tap.breaksWhenHeard === tap.answer.breaks)
          ensure(Math.abs(dated - tap.at) <= DATING_SLACK_MS, `${id} is dated ${dated - tap.at} ms off.`);
      }

      for (const id of undos.keys())
        ensure(!taps.get(id).raisedAlarm, `${id} was undone, but raised an alarm.`);
      for (const { id } of doubles)
        ensure(!undos.has(id) || wasWiped(undos.get(id)), `${id} was undone, but history shows a double.`);

      const listed = tills.flatMap((till) => till.attention().refused).flatMap(({ actions }) => actions);
      const ids = [...events.map(({ id }) => id), ...listed.map(({ client_id }) => client_id)];
      const outcomes = countBy(ids, (id) => taps.get(id).root.id);
      const all = [...taps.values()];
      const triedAgain = (tap) =>
        all.some(
          (t) => t.id > tap.id && t.kind === 'stamp' && t.serial === tap.serial && t.counter === tap.counter,
        );
      // Besides a restore, only staff can make a refusal go: by an undo, or by another try after the paywall.
      const mayBeGone = (tap) =>
        wasWiped(tap) ||
        (tap.answer?.reason && (undos.has(tap.id) || taps.get(tap.undoes)?.answer.reason)) ||
        (tap.answer?.reason === 'subscription_expired' && tap.answer.at - tap.at < 10_000 && triedAgain(tap));
      const excused = new Set(
        all.filter((tap) => !outcomes[tap.root.id] && mayBeGone(tap)).map(({ root }) => root),
      );
      const lost = all.filter(({ confirmed, root }) => confirmed && !outcomes[root.id] && !excused.has(root));
      const doubled = all.filter(({ id }) => outcomes[id] > 1);
      for (const { counter, root, ...tap } of [...lost, ...doubled])
        violations.push(`Counted ${outcomes[root.id] ?? 0} times: ${JSON.stringify(tap)}`);
      return { lost: lost.length, doubled: doubled.length };
    },
  };
}
