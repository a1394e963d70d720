/** Where a till keeps things. The outbox has a prefix of its own, so clearing a cache cannot touch it. */
const OUTBOX = 'outbox.v1.';
export const CACHE = 'cache.v1.';

/** With no member, the prefix of every outbox on the device. */
export const outboxPrefix = (memberId?: string) => (memberId ? `${OUTBOX}${memberId}.` : OUTBOX);
export const rosterPrefix = (memberId: string) => `${CACHE}${memberId}.roster.`;
export const lastSyncKey = (memberId: string) => `${CACHE}${memberId}.desk`;
