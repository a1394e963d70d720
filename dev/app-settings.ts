/** The app's settings for a local backend. The number is from a range that is kept for fiction. */
export const localAppSettings = (url: string, anonKey: string) => ({
  EXPO_PUBLIC_SUPABASE_URL: url,
  EXPO_PUBLIC_SUPABASE_ANON_KEY: anonKey,
  EXPO_PUBLIC_SUPPORT_CHANNEL: 'whatsapp:+1 202 555 0142',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@stampfinch.test',
  EXPO_PUBLIC_SUPPORT_HOURS: 'Mon-Fri 09:00-18:00',
  EXPO_PUBLIC_SUPPORT_TIME_ZONE: 'Europe/Berlin',
  EXPO_PUBLIC_TERMS_URL: 'https://stampfinch.test/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://stampfinch.test/privacy',
});
