// The stand-ins' storage keys. End-to-end tests set these in localStorage before the app starts.
export const API_URL_KEY = 'dev/api-url';
export const BILLING_SCENARIO_KEY = 'dev/billing-scenario';
export const PURCHASE_KEY = 'dev/purchase';
export const SECURE_STORE_PREFIX = 'dev/secure-store/';
