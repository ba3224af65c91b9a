import { sendRequest, setSessionToken } from '@/services/api/http-client';
import { apiMock, buildErrorBody } from '@/test/api-mock';

const request = { url: '/account', method: 'GET' };

afterEach(() => setSessionToken(null));

it('resolves to the response body', async () => {
  apiMock.onGet('/account').reply(200, { currency: 'USD' });

  await expect(sendRequest(request)).resolves.toEqual({ currency: 'USD' });
});

it('sends the session token as a bearer header', async () => {
  apiMock.onGet('/account').reply(200);
  setSessionToken('token-1');

  await sendRequest(request);

  expect(apiMock.history.get[0].headers.Authorization).toBe('Bearer token-1');
});

it('sends no token after sign-out', async () => {
  apiMock.onGet('/account').reply(200);
  setSessionToken('token-1');
  setSessionToken(null);

  await sendRequest(request);

  expect(apiMock.history.get[0].headers.toJSON()).not.toHaveProperty('Authorization');
});

it("rejects with the server's error code and status", async () => {
  apiMock.onGet('/account').reply(402, buildErrorBody('subscription_required'));

  await expect(sendRequest(request)).rejects.toMatchObject({
    code: 'subscription_required',
    status: 402,
  });
});

it("rejects with unexpected_response for a proxy's error page", async () => {
  apiMock.onGet('/account').reply(502, '<h1>Bad Gateway</h1>');

  await expect(sendRequest(request)).rejects.toMatchObject({
    code: 'unexpected_response',
    status: 502,
  });
});

it('rejects with offline when the connection fails', async () => {
  apiMock.onGet('/account').networkError();

  await expect(sendRequest(request)).rejects.toMatchObject({ code: 'offline', status: null });
});

it('rejects with timeout when the server is too slow', async () => {
  apiMock.onGet('/account').timeout();

  await expect(sendRequest(request)).rejects.toMatchObject({ code: 'timeout' });
});

it('cancels a request in flight when the session changes', async () => {
  apiMock.onGet('/account').reply(200);
  const response = sendRequest(request, { signal: new AbortController().signal });

  setSessionToken(null);

  await expect(response).rejects.toMatchObject({ code: 'cancelled' });
});

it("cancels a request through the caller's signal", async () => {
  apiMock.onGet('/account').reply(200);
  const controller = new AbortController();
  const response = sendRequest(request, { signal: controller.signal });

  controller.abort();

  await expect(response).rejects.toMatchObject({ code: 'cancelled' });
});
