export {};

declare global {
  namespace NodeJS {
    interface ProcessEnv {
      EXPO_PUBLIC_API_URL?: string;
      EXPO_PUBLIC_TERMS_URL?: string;
      EXPO_PUBLIC_PRIVACY_URL?: string;
      EXPO_PUBLIC_SENTRY_DSN?: string;
    }
  }
}
