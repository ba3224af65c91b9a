import { ApiError, type ApiErrorCode } from '@/services/api/api-error';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Please try again.';
const SERVER_ERROR_MESSAGE = 'Perfora is having trouble right now. Try again in a moment.';

const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  offline: 'Can’t reach Perfora. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  cancelled: 'That was cancelled before it finished.',
  unexpected_response: SERVER_ERROR_MESSAGE,
  internal_error: SERVER_ERROR_MESSAGE,
  database_unavailable: SERVER_ERROR_MESSAGE,
  invalid_request: 'Some of those details weren’t accepted. Check them and try again.',
  body_too_large: 'That is too much text. Shorten it and try again.',
  not_found: 'This is no longer available. It may have been deleted.',

  unauthorized: 'You’ve been signed out. Sign in again to continue.',
  invalid_email: 'Enter an email address like name@example.com.',
  invalid_code: 'That code isn’t right. Check the newest email.',
  code_expired: 'That code has expired or was already used.',
  code_attempt_limit_reached: 'Too many wrong tries for this code. Send a new one.',
  sign_in_limit_reached: 'Too many sign-in emails. Try again in an hour.',
  mail_unavailable: 'We couldn’t send the email. Check the address and try again.',
  invalid_apple_token: 'Apple couldn’t confirm your sign-in. Try again, or use your email.',
  apple_unavailable: 'Sign in with Apple isn’t available right now. Use your email instead.',

  subscription_required: 'This needs an active subscription.',
  invalid_receipt: 'The store couldn’t confirm this purchase.',
  store_unavailable: 'The store isn’t responding. Try again in a moment.',
  consent_required: 'This needs your permission to use AI.',
  unsupported_currency: 'That currency isn’t available. Choose another.',

  photo_empty: 'This photo is empty. Take or choose another.',
  photo_corrupt: 'This photo is damaged and can’t be read. Take or choose another.',
  photo_unsupported_format: 'This file isn’t a photo Perfora can read. Choose another.',
  photo_too_large: 'This photo is larger than 10 MB. Crop it or choose another.',
  photo_too_many_pixels: 'This photo is larger than 16 megapixels. Crop it or choose another.',
  storage_unavailable: 'Perfora couldn’t store the photo. Try again in a moment.',
  identification_limit_reached: 'You’ve reached today’s limit for identifying. Try again tomorrow.',
  scan_state_conflict: 'This scan has changed in the meantime. Open it again.',

  estimate_mismatch: 'The value has changed in the meantime. Check it and save again.',
  item_limit_reached: 'Your collection is full at 20,000 stamps. Delete some to add more.',
  item_purged: 'This stamp was deleted.',

  chat_limit_reached: 'You’ve used today’s 100 messages.',
  assistant_unavailable: 'The assistant couldn’t answer. Try again in a moment.',
};

/** Describes `error` in the user's words. */
export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this build does not know.
  return (error instanceof ApiError && ERROR_MESSAGES[error.code]) || UNKNOWN_ERROR_MESSAGE;
}
