import type { Subscription, SubscriptionStatus } from '@/services/api/generated';

export function grantsAccess(status: SubscriptionStatus): boolean {
  return status === 'active' || status === 'trialing';
}

/** The server applies the same rule; a cached status can outlast its period. */
export function isSubscriptionActive(subscription: Subscription | null): boolean {
  return (
    subscription !== null &&
    grantsAccess(subscription.status) &&
    Date.parse(subscription.current_period_end) > Date.now()
  );
}
