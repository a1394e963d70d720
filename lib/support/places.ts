export type Standing = 'owner' | 'staff' | 'no shop yet' | 'signed out';

const OWNER: Standing[] = ['owner'];
const MEMBERS: Standing[] = ['owner', 'staff'];

/** The screens that advice leads to, and who is led there. One that lies `beneath` Support is gone back to. */
export const PLACES = {
  signIn: { label: 'Go to sign-in', path: '/sign-in', beneath: true, who: ['signed out'] as Standing[] },
  scan: { label: 'Open Scan', path: '/scan', beneath: true, who: MEMBERS },
  activity: { label: 'Open Activity', path: '/activity', who: MEMBERS },
  scanOptions: { label: 'Open Scan options', path: '/scan-options', who: MEMBERS },
  counterCode: { label: 'Show the counter code', path: '/counter-code', who: MEMBERS },
  card: { label: 'Find the customer', path: '/customers', beneath: true, who: MEMBERS },
  cardToChange: { label: 'Find the customer', path: '/customers', beneath: true, who: OWNER },
  more: { label: 'Open More', path: '/more', beneath: true, who: OWNER },
  design: { label: 'Open Design', path: '/design', beneath: true, who: OWNER },
  staff: { label: 'Open Staff devices', path: '/staff', who: OWNER },
  subscription: { label: 'Open Subscription', path: '/subscription', who: OWNER },
} as const;
export type Place = keyof typeof PLACES;
