import type { settings } from './platform/settings';
import type { readSupportSettings } from './support/settings';

const isHttps = (link = '') => /^https:\/\/\S+$/i.test(link);

/** A secret key stops every build, and a missing setting stops a store build. */
export function checkBuildSettings(
  given: typeof settings,
  { chat }: ReturnType<typeof readSupportSettings>,
  forStore: boolean,
) {
  if (given.supabaseKey.startsWith('sb_secret_')) {
    throw new Error(
      'EXPO_PUBLIC_SUPABASE_ANON_KEY: a secret key must not be in the app. Use the publishable key.',
    );
  }

  const missing = [
    !isHttps(given.supabaseUrl) &&
      "EXPO_PUBLIC_SUPABASE_URL: a store build needs its project's https address.",
    !given.supabaseKey && "EXPO_PUBLIC_SUPABASE_ANON_KEY: a store build needs its project's publishable key.",
    !chat && 'EXPO_PUBLIC_SUPPORT_CHANNEL: a store build needs a support channel. See docs/support.md.',
    !isHttps(given.termsUrl) && 'EXPO_PUBLIC_TERMS_URL: a store build needs an https link to your terms.',
    !isHttps(given.privacyUrl) &&
      'EXPO_PUBLIC_PRIVACY_URL: a store build needs an https link to your privacy policy.',
  ].filter(Boolean);
  if (forStore && missing.length) throw new Error(missing.join('\n'));
}
