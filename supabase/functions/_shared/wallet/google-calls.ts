/** Every call to Google Wallet waits here for its place in the budget that all functions share. */
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import type { Enums } from '../database-types.ts';
import { callAsService } from '../database.ts';
import { callGoogle, GoogleError } from '../google-api.ts';
import { Refusal } from '../http.ts';
import { addresses, wallets } from '../settings.ts';

type Purpose = Enums<'google_purpose'>;

const PATIENCE_MS = { enrolment: 3000, stamp: 15_000, bulk: 15_000 };
/** Shorter than the worker's patience, so that it sits a pause out. */
const LONGEST_PAUSE_S = 10;

export class WalletBusy extends Refusal {
  constructor(readonly seconds: number) {
    super(503, 'wallet_busy', 'Google Wallet is busy. Please try again in a moment.');
  }
}

async function takeTurn(purpose: Purpose) {
  const deadline = Date.now() + PATIENCE_MS[purpose];
  for (;;) {
    const wait = await callAsService('take_google_call', z.int(), { purpose });
    if (!wait) return;
    if (Date.now() + wait > deadline) throw new WalletBusy(Math.ceil(wait / 1000));
    await sleep(wait);
  }
}

export const walletCalls = (purpose: Purpose) => async (method: string, path: string, body?: object) => {
  const account = wallets.google.get();
  await takeTurn(purpose);
  try {
    const url = `${addresses.googleWallet}/walletobjects/v1/${path}`;
    return await callGoogle(account, 'wallet_object.issuer', method, url, body);
  } catch (error) {
    if (!(error instanceof GoogleError && error.status === 429)) throw error;
    console.warn(error.message);
    const seconds = Math.min(error.retryAfter ?? 1, LONGEST_PAUSE_S);
    await callAsService('pause_google_calls', z.unknown(), { seconds });
    throw new WalletBusy(seconds);
  }
};
export type WalletCall = ReturnType<typeof walletCalls>;
