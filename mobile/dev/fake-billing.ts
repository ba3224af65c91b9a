import AsyncStorage from '@react-native-async-storage/async-storage';

import { BILLING_SCENARIO_KEY, PURCHASE_KEY } from '@/dev/storage-keys';
import { BillingError, type Billing, type PlanOffer, type Purchase } from '@/services/billing';

export type BillingScenario =
  'success' | 'free_trial' | 'cancelled' | 'failed' | 'unavailable' | 'unresponsive';

const TRIAL_DAYS = 7;

export async function getBillingScenario(): Promise<BillingScenario> {
  return ((await AsyncStorage.getItem(BILLING_SCENARIO_KEY)) ?? 'success') as BillingScenario;
}

export function setBillingScenario(scenario: BillingScenario): Promise<void> {
  return AsyncStorage.setItem(BILLING_SCENARIO_KEY, scenario);
}

/** Records a purchase whose receipt the dev server's stand-in verifier accepts. */
export async function recordPurchase(
  plan: PlanOffer['plan'],
  status: Purchase['status'],
): Promise<Purchase> {
  const purchase = { status, receipt: `dev:${plan}:${status}` };
  await AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
  return purchase;
}

async function connectToStore(): Promise<BillingScenario> {
  const scenario = await getBillingScenario();
  if (scenario === 'unavailable') {
    throw new BillingError('unavailable');
  }
  return scenario === 'unresponsive' ? new Promise(() => {}) : scenario;
}

async function readPurchase(): Promise<Purchase | null> {
  await connectToStore();
  return JSON.parse((await AsyncStorage.getItem(PURCHASE_KEY)) ?? 'null');
}

/** A store that charges nothing. It has nothing to restore until a purchase is made. */
export const fakeBilling: Billing = {
  async getPlans() {
    const trialDays = (await connectToStore()) === 'free_trial' ? TRIAL_DAYS : 0;
    return [
      { plan: 'weekly', price: '2.99', currency: 'USD', trialDays },
      { plan: 'monthly', price: '5.99', currency: 'USD', trialDays },
      { plan: 'annual', price: '29.99', currency: 'USD', trialDays },
    ];
  },

  async purchase(plan) {
    const scenario = await connectToStore();
    if (scenario === 'cancelled' || scenario === 'failed') {
      throw new BillingError(scenario);
    }
    return recordPurchase(plan, scenario === 'free_trial' ? 'trialing' : 'active');
  },

  restore: readPurchase,
  getStatus: readPurchase,
};
