const password = 'stampfinch';

export const DEMO_LOGINS = {
  owner: { email: 'owner@stampfinch.test', password },
  staff: { email: 'staff@stampfinch.test', password },
};
