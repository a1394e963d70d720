/** Every fault that the server or the app can name. */
export const FAULT_CODES = [
  // Any request
  'invalid',
  'not_found',
  'not_set_up',
  'rate_limited',
  'server_error',
  'too_large',
  'unauthorized',
  'unreachable',
  'update_required',
  // Accounts
  'already_member',
  'bad_invite',
  'not_signed_in',
  'owner_only',
  'revoked',
  'session_ended',
  'shop_in_use',
  'sign_in_again',
  'sign_in_refused',
  'token_refused',
  'too_many_guesses',
  'too_many_invites',
  'unknown_member',
  // Cards and the till
  'cannot_undo',
  'card_removed',
  'card_replaced',
  'counter_code',
  'no_reward',
  'offer_used',
  'outbox_full',
  'several',
  'subscription_expired',
  'too_few_stamps',
  'unknown_card',
  // Passes, messages and design
  'already_sent',
  'bad_picture',
  'broadcast_limit',
  'design_changed',
  'too_many_cards',
  'too_many_offers',
  'too_many_pictures',
  'unknown_offer',
  'unknown_shop',
  'wallet_busy',
  // Purchases
  'cancelled',
  'managed_elsewhere',
  'other_business',
  'pending',
  'store_unreachable',
  'unknown_purchase',
  // The device
  'crash',
  'no_app',
  'no_clipboard',
  'no_settings',
  'no_share',
  'storage_failed',
  // A bug, or a code that only a newer server knows
  'other',
] as const;
export type FaultCode = (typeof FAULT_CODES)[number];

export const knownCode = (code: string): FaultCode => FAULT_CODES.find((known) => known === code) ?? 'other';
