import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { grantsAccess, isSubscriptionActive } from '@/lib/subscription';
import type { Plan } from '@/services/api/generated';
import { BillingError, type BillingErrorCode, type Purchase } from '@/services/billing';

/** `unconfirmed`: the store has the purchase, but the server has not accepted it. */
export type CheckoutOutcome =
  BillingErrorCode | 'subscribed' | 'unconfirmed' | 'nothing_to_restore' | 'restore_failed';

type CheckoutRequest = Plan | 'restore';

/** Buys a plan or restores a purchase, then has the server verify it. The data is the outcome. */
export function useCheckout(): UseMutationResult<CheckoutOutcome, Error, CheckoutRequest> {
  const { billing } = useServices();
  const { accountService, getSession } = useSession();

  async function confirmPurchase(purchase: Purchase): Promise<CheckoutOutcome> {
    try {
      await accountService.submitPurchase(purchase);
      return isSubscriptionActive(getSession()?.subscription ?? null)
        ? 'subscribed'
        : 'unconfirmed';
    } catch {
      return 'unconfirmed';
    }
  }

  async function purchasePlan(plan: Plan): Promise<CheckoutOutcome> {
    try {
      return await confirmPurchase(await billing.purchase(plan));
    } catch (error) {
      return error instanceof BillingError ? error.code : 'failed';
    }
  }

  async function restorePurchase(): Promise<CheckoutOutcome> {
    try {
      const purchase = await billing.restore();
      return purchase && grantsAccess(purchase.status)
        ? await confirmPurchase(purchase)
        : 'nothing_to_restore';
    } catch {
      return 'restore_failed';
    }
  }

  return useMutation({
    mutationFn: (request: CheckoutRequest) =>
      request === 'restore' ? restorePurchase() : purchasePlan(request),
  });
}
