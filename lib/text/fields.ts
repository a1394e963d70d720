/** The rules of each text field. The database holds the same limits as constraints. */
import { z } from 'zod';
import { cleanCode } from '@rules/codes';
import { lengthOf, tidy } from './tidy';

export const LIMITS = { name: 40, reward: 60, customerName: 60, message: 150, reason: 150 };

const within = (longest: number) =>
  z.string().refine((text) => lengthOf(text) <= longest, {
    error: ({ input }) => `Use at most ${longest} characters. This has ${lengthOf(String(input))}.`,
  });

const oneLine = z.string().transform((text) => tidy(text).replace(/\s+/g, ' '));
/** For what is read, not shown: full-width letters and digits count as plain ones. */
const plainLine = oneLine.transform((text) => text.normalize('NFKC'));
const required = (longest: number, missing: string) => within(longest).min(1, missing);
const code = z.string().transform(cleanCode);

export const FIELDS = {
  email: plainLine
    .transform((text) => text.toLowerCase())
    // The pattern that Supabase Auth applies. Zod's own refuses b&b@example.com.
    .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter an e-mail address, with its @.' }))
    .pipe(z.string().regex(/@.+\./, 'Add the end of the address, such as .com.')),
  password: z.string().min(1, 'Enter your password.'),
  newPassword: z.string().min(8, 'Use at least 8 characters.'),
  emailCode: code.pipe(z.string().regex(/^\d{6,10}$/, 'Enter the digits from the e-mail.')),
  inviteCode: code.pipe(z.string().regex(/^[0-9A-Z]{8}$/, 'An invite code has 8 letters and digits.')),
  businessName: oneLine.pipe(required(LIMITS.name, 'Enter the name of your business.')),
  deviceName: oneLine.pipe(required(LIMITS.name, 'Name this device, such as "Front till".')),
  reward: oneLine.pipe(required(LIMITS.reward, 'Say what a full card earns.')),
  absenceDays: plainLine
    .transform((text) => Number(text.replace(/ ?days?$/i, '').replace(',', '.')))
    .pipe(z.int('Enter a whole number of days from 7 to 180.').min(7).max(180)),
  customerName: oneLine.pipe(within(LIMITS.customerName)),
  reason: oneLine.pipe(required(LIMITS.reason, 'Say why, in a few words.')),
  message: z.string().transform(tidy).pipe(required(LIMITS.message, 'Write a message.')),
};
