import { formatAmount, formatMoney, parseMinorUnits } from '@/lib/money';
import { formatCount } from '@/lib/stamp-text';
import type { Plan } from '@/services/api/generated';
import type { PlanOffer } from '@/services/billing';

export const PLAN_DETAILS: Record<Plan, { name: string; period: string; periodsPerYear: number }> =
  {
    annual: { name: 'Annual', period: 'a year', periodsPerYear: 1 },
    monthly: { name: 'Monthly', period: 'a month', periodsPerYear: 12 },
    weekly: { name: 'Weekly', period: 'a week', periodsPerYear: 52 },
  };

function calculateYearlyCost({ plan, price, currency }: PlanOffer): number {
  return parseMinorUnits(price, currency) * PLAN_DETAILS[plan].periodsPerYear;
}

/** Longest period first. */
export function sortOffers(offers: PlanOffer[]): PlanOffer[] {
  return [...offers].sort(
    (left, right) =>
      PLAN_DETAILS[left.plan].periodsPerYear - PLAN_DETAILS[right.plan].periodsPerYear,
  );
}

/** The whole percent that `offer` saves over the monthly plan, rounded down; 0 if it saves nothing. */
export function calculateSavingPercent(offer: PlanOffer, offers: PlanOffer[]): number {
  const monthlyCost = calculateYearlyCost(offers.find(({ plan }) => plan === 'monthly') ?? offer);
  return Math.max(0, Math.floor((100 * (monthlyCost - calculateYearlyCost(offer))) / monthlyCost));
}

/** `$29.99 a year` */
export function formatBilledPrice({ plan, price, currency }: PlanOffer): string {
  return `${formatAmount(price, currency)} ${PLAN_DETAILS[plan].period}`;
}

/** The free trial if there is one, otherwise the cost per week, such as `$0.58 a week`. */
export function describeOffer(offer: PlanOffer): string {
  if (offer.trialDays > 0) {
    return `${formatCount(offer.trialDays, 'day')} free`;
  }
  if (offer.plan === 'weekly') {
    return 'For one album';
  }
  const { period, periodsPerYear } = PLAN_DETAILS.weekly;
  const weeklyCost = Math.round(calculateYearlyCost(offer) / periodsPerYear);
  return `${formatMoney(weeklyCost, offer.currency)} ${period}`;
}

export function describeRenewalTerms(offer: PlanOffer): string {
  const start =
    offer.trialDays > 0 ? `Free for ${formatCount(offer.trialDays, 'day')}, then renews` : 'Renews';
  return `${start} at ${formatBilledPrice(offer)} until you cancel.`;
}
