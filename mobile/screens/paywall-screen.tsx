import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandOverline } from '@/components/app/brand-overline';
import { LegalLinks } from '@/components/app/legal-links';
import { BenefitList } from '@/components/paywall/benefit-list';
import { CheckoutBanner } from '@/components/paywall/checkout-banner';
import { PlanList, PlanListSkeleton } from '@/components/paywall/plan-list';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { spacing } from '@/constants/theme';
import { useAccessGate } from '@/contexts/access-gate-context';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useServices } from '@/contexts/services-context';
import { useSession, useSubscription } from '@/contexts/session-context';
import { useCheckout } from '@/hooks/use-checkout';
import { useGoBack } from '@/hooks/use-go-back';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { describeRenewalTerms, sortOffers } from '@/lib/plans';
import type { Plan } from '@/services/api/generated';

/** Closes the Paywall once the user is subscribed, and tells the access gate when it has closed. */
function usePaywallLifecycle(): void {
  const { accountService } = useSession();
  const { isSubscribed } = useSubscription();
  const { onPaywallClosed } = useAccessGate();
  const goBack = useGoBack();

  useEffect(() => {
    // The cache may not have a renewal or a purchase on another device yet.
    void accountService.refresh();
    return onPaywallClosed;
  }, [accountService, onPaywallClosed]);

  useFocusEffect(
    useCallback(() => {
      if (isSubscribed) {
        goBack();
      }
    }, [isSubscribed, goBack]),
  );
}

export function PaywallScreen(): ReactElement {
  usePaywallLifecycle();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const goBack = useGoBack();
  const isNarrowScreen = useIsNarrowScreen();
  const isShortScreen = useIsShortScreen();
  const hasLargeText = useHasLargeText();
  const checkout = useCheckout();
  const plans = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    select: sortOffers,
  });
  const [selectedPlan, setSelectedPlan] = useState<Plan>();

  const offers = plans.data ?? [];
  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];
  const isRestoring = checkout.isPending && checkout.variables === 'restore';
  const isPurchasing = checkout.isPending && !isRestoring;

  const header = (
    <View style={styles.header}>
      <BrandOverline label="Perfora membership" />
      <IconButton icon="close" label="Close" onPress={goBack} style={styles.closeButton} />
    </View>
  );

  const footer = (
    <>
      <CheckoutBanner outcome={checkout.data} />
      {selectedOffer && (
        <Text variant="caption" align="center" style={styles.terms}>
          {describeRenewalTerms(selectedOffer)} Your saved stamps stay yours either way.
        </Text>
      )}
      {(selectedOffer || plans.isPending) && (
        <Button
          label="Subscribe"
          disabled={!selectedOffer || !isOnline || isRestoring}
          isLoading={isPurchasing}
          onPress={() => selectedOffer && checkout.mutate(selectedOffer.plan)}
        />
      )}
      <LegalLinks>
        <TextButton
          label="Restore"
          disabled={!isOnline || isPurchasing}
          isLoading={isRestoring}
          onPress={() => checkout.mutate('restore')}
        />
      </LegalLinks>
    </>
  );

  return (
    <Screen
      header={header}
      footer={!hasLargeText && footer}
      contentStyle={!isNarrowScreen && styles.content}
    >
      <Text variant={isNarrowScreen ? 'sectionTitle' : 'screenTitle'} accessibilityRole="header">
        Identify and value all your stamps.
      </Text>
      {/* On a short screen the plans come first, so that all three are visible. */}
      {!isShortScreen && <BenefitList />}
      {plans.isPending && <PlanListSkeleton />}
      {selectedOffer && (
        <PlanList
          offers={offers}
          selectedPlan={selectedOffer.plan}
          onSelect={setSelectedPlan}
          disabled={checkout.isPending}
        />
      )}
      {!plans.isPending && !selectedOffer && (
        <StateView
          isCompact
          icon="storefront-outline"
          title="Plans aren’t available"
          message="The store can’t be reached right now. You can still view and edit your saved stamps."
          action={{ label: 'Try again', onPress: () => void plans.refetch() }}
        />
      )}
      {isShortScreen && <BenefitList />}
      {/* With large text, a pinned footer would leave no room for the plans. */}
      {hasLargeText && footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  closeButton: { marginRight: -spacing.sm },
  content: { gap: spacing.md, paddingTop: spacing.sm },
  terms: { paddingVertical: spacing.xxs },
});
