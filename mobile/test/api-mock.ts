import { AxiosError } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/services/api/http-client';

/** Answers the app's requests. Handlers are reset after each test; other requests get 404. */
export const apiMock = new MockAdapter(httpClient);

/** The body of an error response: `apiMock.onGet('/items').reply(500, buildErrorBody(code))`. */
export function buildErrorBody(code: string) {
  return { code, message: `test error: ${code}` };
}

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** The parsed JSON bodies of the requests that were sent with `method` to `url`, oldest first. */
export function getRequestBodies(method: 'post' | 'put' | 'patch', url: string) {
  return apiMock.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data));
}

afterEach(() => apiMock.reset());
