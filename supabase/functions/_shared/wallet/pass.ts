import type { Design } from '../rules/pass-face.ts';

export type Wallet = 'apple' | 'google';

export interface PassCard {
  stamps: number;
  rewards_open: number;
  design: Design;
  message: { text: string; sent: string } | null;
}

/** A pass as the database describes it. A voided one has no card. */
export interface Pass {
  serial: string;
  platform: Wallet;
  secret: string;
  modified: string;
  card: PassCard | null;
}
