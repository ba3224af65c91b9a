// Expo inlines these variables when it bundles the app. app.config.ts requires them for a release
// build. The fallbacks use a reserved domain, so any other bundle cannot send data anywhere.
export const API_URL = (process.env.EXPO_PUBLIC_API_URL || 'https://api.perfora.invalid').replace(
  /\/$/,
  '',
);
export const TERMS_URL = process.env.EXPO_PUBLIC_TERMS_URL || 'https://perfora.invalid/terms';
export const PRIVACY_URL = process.env.EXPO_PUBLIC_PRIVACY_URL || 'https://perfora.invalid/privacy';
