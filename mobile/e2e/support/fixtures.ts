import { test as base, expect } from '@playwright/test';

import type { SubscriptionStatus } from '@/services/api/generated';

import { Device } from './device';
import { callApi, createEmail, TestUser } from './test-user';

/** How the dev server's stand-ins respond. */
interface Scenario {
  identifier?: 'timeout' | 'error' | 'low_confidence';
  market?:
    | 'no_listings'
    | 'two_listings'
    | 'few_listings'
    | 'wide_range'
    | 'other_catalogue_number'
    | 'unavailable';
  assistant?: 'error';
  identifier_delay_ms?: number;
  market_delay_ms?: number;
  assistant_delay_ms?: number;
}

/** Set with `test.use`. */
interface Options {
  isSignedIn: boolean;
  /** Signs in as the seeded demo account, which tests share and therefore must not change. */
  isDemoAccount: boolean;
  subscriptionStatus: SubscriptionStatus | null;
  hasConsent: boolean;
}

interface Fixtures {
  /** By default a new subscriber who has given consent and has no items. */
  user: TestUser;
  /** The installation behind `page`. */
  device: Device;
  /** Another installation, signed in as `user`. */
  secondDevice: Device;
  setScenario: (scenario: Scenario) => Promise<void>;
}

export const test = base.extend<Options & Fixtures>({
  isSignedIn: [true, { option: true }],
  isDemoAccount: [false, { option: true }],
  subscriptionStatus: ['active', { option: true }],
  hasConsent: [true, { option: true }],

  setScenario: [
    async ({ request }, use) => {
      const setScenario = (data: Scenario) => callApi(request, 'PUT', '/dev/scenario', { data });
      await setScenario({});
      await use(setScenario);
    },
    { auto: true },
  ],

  user: async ({ request, isDemoAccount, subscriptionStatus, hasConsent }, use) => {
    const user = new TestUser(request, isDemoAccount ? undefined : createEmail());
    await user.signIn();
    await user.callApi('PATCH', '/account', { data: { has_ai_consent: hasConsent } });
    if (subscriptionStatus) {
      await user.setSubscription(subscriptionStatus);
    }
    await use(user);
  },

  device: [
    async ({ page, user, isSignedIn }, use) => {
      const device = await Device.create(page);
      if (isSignedIn) {
        await device.signIn(user);
      }
      await use(device);
      expect(device.pageErrors).toEqual([]);
    },
    { auto: true },
  ],

  secondDevice: async ({ browser, user }, use) => {
    const device = await Device.create(await browser.newPage());
    await device.signIn(user);
    await use(device);
    await device.page.close();
    expect(device.pageErrors).toEqual([]);
  },
});

export { expect };
