import { ANY_OWNER, closed, MEMBERS, NO_SHOP, OWNER, SIGNED_IN } from './who';

export const tables = {
  'public.businesses': [MEMBERS],
  'public.members': [MEMBERS],
  ...closed('private.invites', 'private.invite_guesses', 'private.revoked_sessions'),
};

export const sqlFunctions = {
  my_membership: [SIGNED_IN],
  my_account: [SIGNED_IN],
  revoke_member: [OWNER, ({ spare }) => ({ member_id: spare.member.id })],
  owned_business: [ANY_OWNER],
  create_invite: [ANY_OWNER],
  list_staff: [ANY_OWNER],
  list_invites: [ANY_OWNER],
  cancel_invite: [ANY_OWNER, () => ({ code: 'AAAAAAAA' })],
  can_give_up_shop: [ANY_OWNER],
  // Last, since they change who the callers are.
  join_business: [NO_SHOP, () => ({ code: 'AAAAAAAA', device_name: 'Till' })],
  create_business: [NO_SHOP, () => ({ name: 'Mine', type: 'bar' })],
  // By now those with no shop have started one, and only the owner's has cards.
  give_up_shop: [[...NO_SHOP, 'rival']],
  delete_account: [SIGNED_IN],
};

export const sqlRequests = [
  ['revoke_member', 'owner', ({ spare }) => ({ member_id: spare.member.id })],
  ['cancel_invite', 'owner', () => ({ code: 'AAAAAAAA' })],
  ['join_business', 'newcomer', () => ({ code: 'AAAAAAAA', device_name: 'Till' })],
  ['create_business', 'newcomer', () => ({ name: 'A', type: 'bar', stamp_goal: 5, time_zone: 'UTC' })],
];
