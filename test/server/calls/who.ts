export const NOBODY = [];
export const OWNER = ['owner'];
export const MEMBERS = ['staff', 'owner'];
// These act on the caller's own shop, whichever it is.
export const ANY_OWNER = ['rival', 'owner'];
export const ANY_MEMBER = ['rival', ...MEMBERS];
export const NO_SHOP = ['stranger', 'revoked'];
export const SIGNED_IN = [...NO_SHOP, ...ANY_MEMBER];
export const EVERYONE = ['anonymous', ...SIGNED_IN];

export const closed = (...names) => Object.fromEntries(names.map((name) => [name, [NOBODY]]));

export const json = (body) => ({ method: 'POST', body: JSON.stringify(body) });
export const aboutCard =
  (more = {}) =>
  ({ card }) => ({ card_id: card.id, ...more });
export const page = {
  before_at: new Date().toISOString(),
  before_id: '00000000-0000-0000-0000-000000000000',
};
