/** Build-time settings: see `.env.example`. Expo inlines only the dotted form of `process.env`. */
export const environment = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
  privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
};
