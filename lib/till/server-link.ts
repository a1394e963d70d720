import { type Connection, connectionAfter, isCutOff, serverProblem } from '../connection';
import { codeOf } from '../fault';
import { neededBy, type RefusedItem } from './attention';
import { type Answer, type Entry, isUnanswered } from './entry';
import type { TillMemory } from './memory';
import { type ActionContext, MAX_BATCH, scanReply, type ScanRequest, type ScanResult } from './protocol';
import { type Clock, isoTime } from './server-clock';
import { SyncLoop } from './sync-loop';

/** A refusal that comes this soon after its tap is seen with the customer still there. */
const AT_ONCE_MS = 10_000;
const HAND_OVER_WAIT_MS = 1000;
const SAVE_RETRY_MS = 15_000;

export interface LinkParts {
  memberId: string;
  clock: Clock;
  /** Calls `scan`: the Edge Function, or the SQL function behind it, which costs less and wakes no pass worker. */
  send(request: ScanRequest, via: 'function' | 'sql'): Promise<unknown>;
}

const idsOf = (items: { client_id: string }[]) => items.map(({ client_id }) => client_id).join();

/** A till's side of `scan`: it sends the outbox, and takes the reply into the till's memory. */
export class ServerLink {
  readonly loop: SyncLoop;
  connection: Connection = 'unknown';
  /** Answered since the queue was last empty. */
  sent = 0;
  /** The card being served. */
  lookUp?: { code: string; asked: Promise<boolean>; answered?: boolean };
  /** From start-up, a check or a failed call until the function answers, so that no poll can vouch for it. */
  private functionInDoubt = true;
  private savedAt = -Infinity;

  /** `onChange` is handed any new refusals. */
  constructor(
    private readonly parts: LinkParts,
    private readonly memory: TillMemory,
    private readonly onChange: (refused?: RefusedItem[]) => void,
  ) {
    this.loop = new SyncLoop(
      parts.clock,
      () => this.exchange(),
      () => this.longestWait(),
    );
  }

  check() {
    this.functionInDoubt = true;
    this.savedAt = -Infinity;
    return this.loop.request();
  }

  refresh(code: string) {
    const lookUp = { code, asked: Promise.resolve(false) };
    this.lookUp = lookUp;
    return (lookUp.asked = this.loop.request());
  }

  /** What has been handed over cannot be taken back, so those taps wait briefly for the scan's sync. */
  async awaitLookUp(serial: string) {
    const { lookUp, connection } = this;
    if (lookUp?.code !== serial || (connection !== 'online' && connection !== 'unknown')) return;
    await new Promise<void>((resolve) => {
      const cancel = this.parts.clock.after(HAND_OVER_WAIT_MS, resolve);
      void lookUp.asked.then(cancel).then(resolve);
    });
  }

  private longestWait() {
    // Trying a dead network costs the server nothing, and the queue must move within 5 s of its return.
    if (isCutOff(this.connection)) return 3000;
    if (this.connection === 'update_required') return 300_000;
    return this.memory.outbox.pending.size ? 30_000 : 60_000;
  }

  private async exchange() {
    const { outbox, roster, lastSync } = this.memory;
    // Always the oldest, so that a reply answers every action that was ever sent.
    const batch = outbox.oldest(MAX_BATCH);
    const lookUp = this.lookUp?.answered ? undefined : this.lookUp;
    const wasOnline = this.connection === 'online';
    const sentAt = this.parts.clock.now();
    const contexts = batch.flatMap((entry) => {
      const context = this.contextOf(entry, sentAt);
      return context ? [[entry.action.client_id, context] as const] : [];
    });
    const reply = await this.ask({
      sent_at: isoTime(sentAt),
      member_id: this.parts.memberId,
      cursor: roster.place?.cursor,
      cursor_tag: roster.place?.tag,
      shop_tag: lastSync.shopTag,
      look_up: lookUp?.code,
      actions: batch.map(({ action }) => action),
      context: contexts.length ? Object.fromEntries(contexts) : undefined,
    });

    const answers = reply.results.map((result, i) => this.answerTo(batch[i]!, result, wasOnline));
    await this.memory.inTurn(async () => {
      try {
        await this.memory.take({ batch, sentAt, reply, answers }, this.lookUp?.code);
        if (lookUp && reply.cards) lookUp.answered = true;
        this.sent = outbox.pending.size ? this.sent + batch.length : 0;
      } finally {
        this.onChange(this.memory.refused.filter(({ entries }) => batch.includes(entries.at(-1)!)));
      }
    });

    await this.save();
    return (reply.more && roster.place?.cursor === reply.cursor) || outbox.pending.size > 0;
  }

  private async ask(request: ScanRequest) {
    const via = request.actions.length || this.functionInDoubt ? 'function' : 'sql';
    this.functionInDoubt = false;
    try {
      const { data: reply, error } = scanReply.safeParse(await this.parts.send(request, via));
      if (!reply || idsOf(reply.results) !== idsOf(request.actions))
        throw serverProblem(error ?? 'The reply answers other actions.');
      this.connection = 'online';
      return reply;
    } catch (error) {
      this.functionInDoubt ||= via === 'function';
      const connection = connectionAfter(error);
      if (codeOf(error) !== 'revoked' && connection !== this.connection) {
        this.connection = connection;
        this.onChange();
      }
      // Storage may have room again long before the network is back.
      if (this.parts.clock.elapsed() - this.savedAt > SAVE_RETRY_MS) await this.save();
      throw error;
    }
  }

  private async save() {
    const before = this.memory.storage;
    this.savedAt = this.parts.clock.elapsed();
    await this.memory.save();
    if (this.memory.storage !== before) this.onChange();
  }

  private contextOf(entry: Entry, sentAt: number): ActionContext | undefined {
    const bounds = this.memory.clock.boundsOf(entry, sentAt);
    if (!entry.predicted) return bounds;
    const needed = neededBy(this.memory.outbox, entry);
    // One refusal is cause enough, which keeps the request small.
    const refused = needed.filter(({ reason }) => reason).slice(0, 1);
    const needs = [...refused, ...needed.filter(isUnanswered)].map(({ action }) => action.client_id);
    return { ...bounds, needs, goal: entry.predicted.goal };
  }

  private answerTo({ elapsed = -Infinity }: Entry, result: ScanResult, wasOnline: boolean): Answer {
    if ('revision' in result) return { revision: result.revision };
    const { reason, cause } = result;
    const seenAtOnce = wasOnline && this.parts.clock.elapsed() - elapsed < AT_ONCE_MS;
    return { reason, cause: reason === 'subscription_expired' && seenAtOnce ? 'paywall' : cause };
  }
}
