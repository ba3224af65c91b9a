import { AccountService } from '@/services/account-service';
import { SessionStore } from '@/services/session-store';
import { apiMock, getRequestBodies } from '@/test/api-mock';
import { buildAccount, buildSessionResponse, buildSubscription } from '@/test/builders/account';
import { createFakeServices } from '@/test/fake-services';

const purchase = { status: 'active', receipt: 'receipt-1' };
let services, store, accountService;

beforeEach(async () => {
  services = createFakeServices();
  store = new SessionStore(services);
  accountService = new AccountService(store, services.billing);
  await store.signIn(buildSessionResponse());
});

describe('refresh', () => {
  it("caches the server's account", async () => {
    apiMock.onGet('/account').reply(200, buildAccount({ currency: 'EUR' }));

    await accountService.refresh();

    expect(store.getSession().account.currency).toBe('EUR');
  });

  it('keeps the time zone that another device has set', async () => {
    apiMock.onGet('/account').reply(200, buildAccount({ time_zone: 'Europe/Oslo' }));

    await accountService.refresh();

    expect(getRequestBodies('patch', '/account')).toEqual([]);
  });

  it('submits the receipt of a renewal that the server has not seen', async () => {
    apiMock
      .onGet('/subscription')
      .reply(200, { subscription: buildSubscription({ status: 'expired' }) });
    services.billing.getStatus.mockResolvedValue(purchase);

    await accountService.refresh();

    expect(getRequestBodies('put', '/subscription')).toEqual([{ receipt: 'receipt-1' }]);
  });

  it("does not submit the device's purchase for an account that never subscribed", async () => {
    apiMock.onGet('/subscription').reply(200, { subscription: null });
    services.billing.getStatus.mockResolvedValue(purchase);

    await accountService.refresh();

    expect(apiMock.history.put).toEqual([]);
  });

  it('does not overwrite a purchase with a slower, older response', async () => {
    apiMock
      .onGet('/subscription')
      .reply(
        () => new Promise((resolve) => setTimeout(resolve, 20, [200, { subscription: null }])),
      );
    apiMock.onPut('/subscription').reply(200, { subscription: buildSubscription() });

    await Promise.all([accountService.refresh(), accountService.submitPurchase(purchase)]);

    expect(store.getSession().subscription).toMatchObject({ status: 'active' });
  });
});

describe('update', () => {
  it('applies a theme offline', async () => {
    apiMock.onAny().networkError();

    await accountService.update({ theme: 'dark' });
    await accountService.refresh();

    expect(store.getSession().account.theme).toBe('dark');
  });

  it('sends a theme again until the server acknowledges it', async () => {
    apiMock.onPatch('/account').networkErrorOnce();
    apiMock.onAny('/account').reply(200, buildAccount({ theme: 'dark' }));
    await accountService.update({ theme: 'dark' });

    await accountService.refresh();
    await accountService.refresh();

    expect(getRequestBodies('patch', '/account')).toEqual([{ theme: 'dark' }, { theme: 'dark' }]);
  });

  it('keeps the currency when the change fails', async () => {
    apiMock.onPatch('/account').networkError();

    await expect(accountService.update({ currency: 'EUR' })).rejects.toMatchObject({
      code: 'offline',
    });

    expect(store.getSession().account.currency).toBe('USD');
  });

  it('does not send a queued change after the session has ended', async () => {
    void accountService.refresh();
    const update = accountService.update({ has_ai_consent: true });

    void store.expire();

    await expect(update).rejects.toMatchObject({ code: 'cancelled' });
    expect(apiMock.history.patch).toEqual([]);
  });
});
