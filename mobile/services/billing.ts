import type { Plan, SubscriptionStatus } from '@/services/api/generated';

/** A plan as the store sells it to this user. */
export interface PlanOffer {
  plan: Plan;
  /** The decimal amount billed each period, in `currency`. */
  price: string;
  currency: string;
  /** The length of the free trial, or 0 if this user has none. */
  trialDays: number;
}

/** The store's record of a subscription. Access is granted only after the server verifies it. */
export interface Purchase {
  status: SubscriptionStatus;
  receipt: string;
}

export type BillingErrorCode = 'unavailable' | 'cancelled' | 'failed';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`billing request ended with code ${code}`);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** The app store. Every method rejects with a `BillingError`. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<Purchase>;
  /** Looks up the store account's latest purchase, and may prompt for its credentials. */
  restore(): Promise<Purchase | null>;
  /** Returns the latest purchase known to this device, without a prompt. */
  getStatus(): Promise<Purchase | null>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** The `Billing` of a build that is not connected to a store. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getStatus: rejectAsUnavailable,
};
