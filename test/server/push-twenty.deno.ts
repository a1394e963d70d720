import { pushToApple } from '../../supabase/functions/pass-worker/apns.ts';

await Promise.all(Array.from({ length: 20 }, (_, i) => pushToApple(`token${i}`)));
