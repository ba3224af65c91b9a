import axios, { type AxiosRequestConfig } from 'axios';

import { toApiError, type ApiError } from '@/services/api/api-error';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Called after each request with its error, or with null if it succeeded. */
type RequestListener = (error: ApiError | null) => void;

export const httpClient = axios.create({ timeout: DEFAULT_TIMEOUT_MS });

const requestListeners = new Set<RequestListener>();
const pendingRequests = new Set<AbortController>();

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

/** Cancels the requests in flight, so that no response reaches another session. */
export function setSessionToken(token: string | null): void {
  pendingRequests.forEach((controller) => controller.abort());
  httpClient.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

/** Returns a function that removes `listener`. */
export function addRequestListener(listener: RequestListener): () => void {
  requestListeners.add(listener);
  return () => requestListeners.delete(listener);
}

function notifyListeners(error: ApiError | null): void {
  requestListeners.forEach((listener) => listener(error));
}

/** Sends a request of the generated client. Resolves to the body, or rejects with an `ApiError`. */
export async function sendRequest<T>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<T> {
  const controller = new AbortController();
  pendingRequests.add(controller);
  const signal = options?.signal
    ? AbortSignal.any([controller.signal, options.signal as AbortSignal])
    : controller.signal;
  try {
    const response = await httpClient.request<T>({ ...config, ...options, signal });
    notifyListeners(null);
    return response.data;
  } catch (cause) {
    const error = toApiError(cause);
    notifyListeners(error);
    throw error;
  } finally {
    pendingRequests.delete(controller);
    // Expo's AbortSignal.any keeps its listener on `options.signal` until a signal aborts.
    controller.abort();
  }
}
