// Expo inlines these variables when it bundles the app. The fallbacks use a reserved domain, so a
// build without its configuration cannot send data anywhere.
export const API_URL = (process.env.EXPO_PUBLIC_API_URL || 'https://api.perfora.invalid').replace(
  /\/$/,
  '',
);
export const TERMS_URL = process.env.EXPO_PUBLIC_TERMS_URL || 'https://perfora.invalid/terms';
export const PRIVACY_URL = process.env.EXPO_PUBLIC_PRIVACY_URL || 'https://perfora.invalid/privacy';
