import {
  AppleAuthenticationScope,
  signInAsync,
  type AppleAuthenticationCredential,
} from 'expo-apple-authentication';
import { getCalendars, getLocales } from 'expo-localization';

import { ApiError } from '@/services/api/api-error';
import {
  createAppleNonce,
  signInWithApple,
  verifyMagicCode,
  type DeviceSettings,
  type SessionResponse,
} from '@/services/api/generated';

function getDeviceSettings(): DeviceSettings {
  return { currency: getLocales()[0].currencyCode, time_zone: getCalendars()[0].timeZone };
}

export function authenticateWithCode(email: string, code: string): Promise<SessionResponse> {
  return verifyMagicCode({ email, code, ...getDeviceSettings() });
}

async function requestAppleCredential(nonce: string): Promise<AppleAuthenticationCredential> {
  try {
    return await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] });
  } catch (error) {
    const isCancelled = (error as { code?: string }).code === 'ERR_REQUEST_CANCELED';
    throw new ApiError(isCancelled ? 'cancelled' : 'apple_unavailable', null, String(error));
  }
}

/** Rejects with the code `cancelled` if the user closes Apple's sheet. */
export async function authenticateWithApple(): Promise<SessionResponse> {
  const { nonce } = await createAppleNonce();
  const { identityToken, authorizationCode } = await requestAppleCredential(nonce);
  if (identityToken === null) {
    throw new ApiError('invalid_apple_token', null, 'credential has no identityToken');
  }
  return signInWithApple({
    identity_token: identityToken,
    authorization_code: authorizationCode,
    nonce,
    ...getDeviceSettings(),
  });
}
