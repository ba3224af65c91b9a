import { AxiosError, isAxiosError, isCancel } from 'axios';

import type { ErrorCode } from '@/services/api/generated';

export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'cancelled' | 'unexpected_response';

/** A failed request. `message` is for logs; `getErrorMessage` gives the text for users. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;

  constructor(code: ApiErrorCode, status: number | null = null, message: string = code) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

/** Whether `error` is an `ApiError` with one of `codes`. */
export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the server refused the request for lack of a subscription or of consent. */
export function isAccessDenied(error: unknown): boolean {
  return hasErrorCode(error, 'subscription_required', 'consent_required');
}

/** Converts what axios rejects with to an `ApiError`. */
export function toApiError(error: unknown): ApiError {
  if (isCancel(error)) {
    return new ApiError('cancelled');
  }
  if (!isAxiosError(error)) {
    return new ApiError('unexpected_response', null, String(error));
  }
  if (error.response?.status) {
    const { data, status } = error.response;
    return new ApiError(data?.code ?? 'unexpected_response', status, data?.message);
  }
  const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
  return new ApiError(isTimeout ? 'timeout' : 'offline', null, error.message);
}
