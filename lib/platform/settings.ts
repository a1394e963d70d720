const given = (value: string | undefined) => value?.trim() || undefined;

/** Every setting that the app reads. `.env.example` explains them. */
export const settings = {
  supabaseUrl: given(process.env.EXPO_PUBLIC_SUPABASE_URL)?.replace(/\/+$/, '') ?? '',
  supabaseKey: given(process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY) ?? '',
  termsUrl: given(process.env.EXPO_PUBLIC_TERMS_URL),
  privacyUrl: given(process.env.EXPO_PUBLIC_PRIVACY_URL),
  companionName: given(process.env.EXPO_PUBLIC_COMPANION_NAME),
  support: {
    channel: given(process.env.EXPO_PUBLIC_SUPPORT_CHANNEL),
    email: given(process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
    hours: given(process.env.EXPO_PUBLIC_SUPPORT_HOURS),
    timeZone: given(process.env.EXPO_PUBLIC_SUPPORT_TIME_ZONE),
  },
};

export const hasServer = /^https?:\/\/\S+$/.test(settings.supabaseUrl) && settings.supabaseKey !== '';
