import { getCalendars } from 'expo-localization';

import { grantsAccess, isSubscriptionActive } from '@/lib/subscription';
import { ApiError } from '@/services/api/api-error';
import {
  getAccount,
  getSubscription,
  updateAccount,
  updateSubscription,
  type Account,
  type AccountUpdate,
} from '@/services/api/generated';
import type { Billing, Purchase } from '@/services/billing';
import { ConcurrencyLimiter } from '@/services/concurrency-limiter';
import type { Session, SessionStore } from '@/services/session-store';

/** Keeps the session's cached account and subscription synchronized with the server and the store. */
export class AccountService {
  private readonly limiter = new ConcurrencyLimiter(1);

  constructor(
    private readonly store: SessionStore,
    private readonly billing: Billing,
  ) {}

  /** Never rejects: after a failure the cache stays as it was, until the next refresh. */
  async refresh(): Promise<void> {
    await Promise.allSettled([
      this.enqueue((session) => this.refreshAccount(session)),
      this.refreshSubscription(),
    ]);
  }

  /**
   * The server dates the daily snapshots in the account's time zone. Never call this for a server
   * event: two devices in different time zones would overwrite each other in an endless loop.
   */
  async refreshAndSendTimeZone(): Promise<void> {
    await Promise.allSettled([
      this.refresh(),
      this.enqueue((session) => this.sendTimeZone(session)),
    ]);
  }

  /** A `theme` applies at once and is sent when possible. Other changes need the server. */
  readonly update = async ({ theme, ...otherChanges }: AccountUpdate): Promise<void> => {
    const account = this.store.getSession()?.account;
    if (theme && account) {
      this.store.updateProfile({ account: { ...account, theme }, unsentTheme: theme });
      void this.refresh();
    }
    if (Object.keys(otherChanges).length > 0) {
      await this.enqueue(async () => this.cacheAccount(await updateAccount(otherChanges)));
    }
  };

  /** Has the server verify `purchase`, and caches the resulting subscription. */
  submitPurchase({ receipt }: Purchase): Promise<void> {
    return this.enqueue(async () =>
      this.store.updateProfile(await updateSubscription({ receipt })),
    );
  }

  /** Corrects the cache when a refused request shows that it is out of date. */
  applyRequestError(error: ApiError): void {
    const session = this.store.getSession();
    if (
      error.status === 402 &&
      session?.subscription &&
      grantsAccess(session.subscription.status)
    ) {
      this.store.updateProfile({ subscription: { ...session.subscription, status: 'expired' } });
    } else if (error.code === 'consent_required' && session) {
      this.store.updateProfile({ account: { ...session.account, has_ai_consent: false } });
    }
  }

  private async refreshAccount({ unsentTheme }: Session): Promise<void> {
    const account = await (unsentTheme ? updateAccount({ theme: unsentTheme }) : getAccount());
    this.cacheAccount(account);
  }

  private async sendTimeZone({ account }: Session): Promise<void> {
    const { timeZone } = getCalendars()[0];
    if (timeZone && timeZone !== account.time_zone) {
      this.cacheAccount(await updateAccount({ time_zone: timeZone }));
    }
  }

  private async refreshSubscription(): Promise<void> {
    await this.enqueue(async () => this.store.updateProfile(await getSubscription()));

    // The store renews without the app, so the server may only lack the newest receipt.
    const subscription = this.store.getSession()?.subscription;
    if (subscription && !isSubscriptionActive(subscription)) {
      const purchase = await this.billing.getStatus();
      if (purchase && grantsAccess(purchase.status)) {
        await this.submitPurchase(purchase);
      }
    }
  }

  private cacheAccount(account: Account): void {
    const theme = this.store.getSession()?.unsentTheme ?? account.theme;
    const unsentTheme = theme === account.theme ? null : theme;
    this.store.updateProfile({ account: { ...account, theme }, unsentTheme });
  }

  /** Runs tasks one at a time, so that an older response never overwrites a newer one. */
  private enqueue<T>(task: (session: Session) => Promise<T>): Promise<T> {
    const token = this.store.getSession()?.token;
    return this.limiter.runTask(() => {
      const session = this.store.getSession();
      if (!session || session.token !== token) {
        throw new ApiError('cancelled');
      }
      return task(session);
    });
  }
}
