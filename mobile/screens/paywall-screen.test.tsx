import { screen, waitFor } from '@testing-library/react-native';

import { PaywallScreen } from '@/screens/paywall-screen';
import { BillingError, unavailableBilling } from '@/services/billing';
import { apiMock, buildErrorBody, getRequestBodies } from '@/test/api-mock';
import { buildSubscription } from '@/test/builders/account';
import { createFakeServices, PLAN_OFFERS } from '@/test/fake-services';
import { pressButton } from '@/test/press-button';
import { getCurrentSession, getCurrentUrl, renderWithProviders } from '@/test/render';
import { selectOption } from '@/test/select-option';

function renderPaywall(billingOverrides = {}, options = {}) {
  const billing = { ...createFakeServices().billing, ...billingOverrides };
  return renderWithProviders(<PaywallScreen />, {
    route: 'paywall',
    url: '/paywall',
    subscription: null,
    services: { billing },
    ...options,
  });
}

async function subscribeToPlan(name) {
  await selectOption(name);
  await pressButton('Subscribe');
}

function expectPaywallToClose() {
  return waitFor(() => expect(getCurrentUrl()).toBe('/'));
}

describe('plans', () => {
  it("lists the store's prices with the annual plan selected", async () => {
    await renderPaywall();

    expect(await screen.findByRole('radio', { name: 'Annual, $29.99 a year' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, $5.99 a month' })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: 'Weekly, $2.99 a week' })).not.toBeChecked();
  });

  it('states the renewal terms of the selected plan', async () => {
    await renderPaywall();

    await selectOption(/Weekly/);

    expect(screen.getByText(/Renews at \$2.99 a week until you cancel/)).toBeOnTheScreen();
  });

  it('shows a skeleton while they load', async () => {
    await renderPaywall({ getPlans: () => new Promise(() => {}) });

    expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
  });

  it('offers no purchase in a build without a store', async () => {
    await renderPaywall(unavailableBilling);

    expect(await screen.findByText('Plans aren’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  it('loads them again on request', async () => {
    const getPlans = jest
      .fn(async () => PLAN_OFFERS)
      .mockRejectedValueOnce(new BillingError('unavailable'));
    await renderPaywall({ getPlans });

    await pressButton('Try again');

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });
});

describe('Subscribe', () => {
  it('sends the receipt of the selected plan and closes the Paywall', async () => {
    apiMock.onPut('/subscription').reply(200, { subscription: buildSubscription() });
    await renderPaywall();

    await subscribeToPlan(/Monthly/);

    await expectPaywallToClose();
    expect(getRequestBodies('put', '/subscription')).toEqual([{ receipt: 'receipt-monthly' }]);
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase didn’t go through'],
    ['unavailable', 'The store isn’t available right now'],
  ])(
    'leaves the subscription unchanged when the store reports %s',
    async (code, expectedMessage) => {
      await renderPaywall({ purchase: () => Promise.reject(new BillingError(code)) });

      await subscribeToPlan(/Annual/);

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(getCurrentSession().subscription).toBeNull();
    },
  );

  it('grants no access when the server rejects the receipt', async () => {
    apiMock.onPut('/subscription').reply(400, buildErrorBody('invalid_receipt'));
    await renderPaywall();

    await subscribeToPlan(/Annual/);

    expect(await screen.findByText('We couldn’t confirm your purchase yet')).toBeOnTheScreen();
    expect(getCurrentSession().subscription).toBeNull();
  });

  it('is disabled offline', async () => {
    await renderPaywall({}, { isOnline: false });
    await screen.findAllByRole('radio');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
    expect(screen.getByText('Subscribing needs a connection')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('sends the receipt of an earlier purchase and closes the Paywall', async () => {
    apiMock.onPut('/subscription').reply(200, { subscription: buildSubscription() });
    await renderPaywall({ restore: async () => ({ status: 'active', receipt: 'receipt-1' }) });

    await pressButton('Restore');

    await expectPaywallToClose();
    expect(getRequestBodies('put', '/subscription')).toEqual([{ receipt: 'receipt-1' }]);
  });

  it.each([null, { status: 'expired', receipt: 'receipt-1' }])(
    'has nothing to restore when the store returns %j',
    async (purchase) => {
      await renderPaywall({ restore: async () => purchase });

      await pressButton('Restore');

      expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
    },
  );

  it('reports a store failure', async () => {
    await renderPaywall(unavailableBilling);

    await pressButton('Restore');

    expect(await screen.findByText('Couldn’t check your purchases')).toBeOnTheScreen();
  });
});

it('closes when the user has already subscribed on another device', async () => {
  apiMock.onGet('/subscription').replyOnce(200, { subscription: null });
  apiMock.onGet('/subscription').reply(200, { subscription: buildSubscription() });

  await renderPaywall();

  await expectPaywallToClose();
});
