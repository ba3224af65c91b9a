import type { Page, WebSocketRoute } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { BillingScenario } from '@/dev/fake-billing';
import { API_URL_KEY, BILLING_SCENARIO_KEY, SECURE_STORE_PREFIX } from '@/dev/storage-keys';

import { API_URL } from './environment';
import { emulatePhone } from './phones';
import type { TestUser } from './test-user';

const API_PATTERN = `${API_URL}/**`;
const OFFLINE_KEY = 'e2e/offline';

/** One installation of the app: a page in its own browser context. */
export class Device {
  /** Exceptions that the app did not catch. The fixtures fail a test that has any. */
  readonly pageErrors: Error[] = [];
  private readonly sockets: WebSocketRoute[] = [];
  private isServerBlocked = false;

  private constructor(readonly page: Page) {}

  static async create(page: Page) {
    const device = new Device(page);
    page.on('pageerror', (error) => device.pageErrors.push(error));
    await emulatePhone(page);
    await device.seedStorage({ [API_URL_KEY]: API_URL });
    await page.addInitScript((key) => {
      Object.defineProperty(navigator, 'onLine', {
        get: () => localStorage.getItem(key) !== 'true',
      });
    }, OFFLINE_KEY);
    await page.routeWebSocket(/\/events$/, (socket) => {
      if (device.isServerBlocked) {
        return socket.close();
      }
      socket.connectToServer();
      device.sockets.push(socket);
    });
    return device;
  }

  /** Stores a new session of `user`, with which the next page load starts. */
  async signIn(user: TestUser) {
    const { token, account } = await user.createSession();
    const { subscription } = await user.callApi('GET', '/subscription');
    const profile = { account, subscription, unsentTheme: null };
    await this.seedStorage({
      [`${SECURE_STORE_PREFIX}credentials`]: JSON.stringify({ token, userId: account.id }),
      [`users/${account.id}/profile`]: JSON.stringify({ version: 1, value: profile }),
    });
  }

  /** Airplane mode. It lasts across reloads; the bundle still loads. */
  async goOffline() {
    await this.blockServer();
    await this.setHasNetwork(false);
  }

  /** Makes requests and the WebSocket fail while the device still reports a network. */
  async blockServer() {
    this.isServerBlocked = true;
    await this.page.route(API_PATTERN, (route) => route.abort('internetdisconnected'));
    await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
  }

  /** Ends `goOffline` or `blockServer`. */
  async goOnline() {
    this.isServerBlocked = false;
    await this.page.unroute(API_PATTERN);
    await this.setHasNetwork(true);
  }

  /** Sets the fake store's response, on the open page or before the first one. */
  async setBillingScenario(scenario: BillingScenario) {
    const entries = { [BILLING_SCENARIO_KEY]: scenario };
    await (this.page.url() === 'about:blank'
      ? this.seedStorage(entries)
      : this.writeStorage(entries));
  }

  private async setHasNetwork(hasNetwork: boolean) {
    await this.writeStorage({ [OFFLINE_KEY]: String(!hasNetwork) });
    await this.page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  }

  private writeStorage(entries: Record<string, string>) {
    return this.page.evaluate((values) => void Object.assign(localStorage, values), entries);
  }

  /** Writes `entries` before the next page load only, so that a reload keeps the app's changes. */
  private seedStorage(entries: Record<string, string>) {
    return this.page.addInitScript(
      ({ values, markerKey }) => {
        if (!localStorage.getItem(markerKey)) {
          Object.assign(localStorage, values, { [markerKey]: 'true' });
        }
      },
      { values: entries, markerKey: `e2e/seeded/${randomUUID()}` },
    );
  }
}
