/** `npm run support < message.txt` tells what the server knows about a support message. It only reads. */
import { text } from 'node:stream/consumers';
import { parseProjectEnv } from '@expo/env';
import { PlainError } from '../dev/plain-error';
import { lookUp } from './support/look-up';
import { harmless, reportOn } from './support/print';
import { readMessage } from './support/read-message';

async function main() {
  if (process.stdin.isTTY) console.error('Paste the message, then press Enter and Ctrl+D.');
  const message = readMessage(await text(process.stdin));
  const settings = { ...parseProjectEnv(process.cwd(), { silent: true }).env, ...process.env };
  try {
    const known = await lookUp(
      message,
      settings.EXPO_PUBLIC_SUPABASE_URL?.trim(),
      process.env.SUPABASE_SECRET_KEY?.trim(),
    );
    process.stdout.write(reportOn(message, known));
  } catch (error) {
    process.stdout.write(reportOn(message));
    console.error(harmless(error instanceof PlainError ? error.message : String(error)));
    process.exitCode = 1;
  }
}

void main();
