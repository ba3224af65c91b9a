import type { Tone } from '@/constants/theme';
import { formatDate } from '@/lib/dates';
import { PLAN_DETAILS } from '@/lib/plans';
import { joinDetails } from '@/lib/stamp-text';
import type { Subscription, SubscriptionStatus } from '@/services/api/generated';

interface SubscriptionSummary {
  badge: { label: string; tone: Tone };
  detail: string;
}

const BADGES: Record<SubscriptionStatus, SubscriptionSummary['badge']> = {
  active: { label: 'Active', tone: 'success' },
  trialing: { label: 'Trial', tone: 'accentSecondary' },
  past_due: { label: 'Past due', tone: 'warning' },
  canceled: { label: 'Cancelled', tone: 'warning' },
  expired: { label: 'Expired', tone: 'error' },
};

export function summarizeSubscription(
  subscription: Subscription,
  now = Date.now(),
): SubscriptionSummary {
  const endDate = formatDate(subscription.current_period_end);
  const hasEnded = Date.parse(subscription.current_period_end) <= now;
  // A cached status can outlast its period.
  const status = hasEnded ? 'expired' : subscription.status;
  const phrases: Record<SubscriptionStatus, string | null> = {
    active: `renews ${endDate}`,
    trialing: `trial ends ${endDate}`,
    past_due: 'the last payment failed',
    canceled: null,
    expired: hasEnded ? `ended ${endDate}` : null,
  };
  return {
    badge: BADGES[status],
    detail: joinDetails([PLAN_DETAILS[subscription.plan].name, phrases[status]]),
  };
}
