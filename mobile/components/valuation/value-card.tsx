import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FadeIn } from '@/components/ui/fade-in';
import { Icon, type IconName } from '@/components/ui/icon';
import { PerforatedPanel } from '@/components/ui/perforated-panel';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { EstimateSummary, EstimateSummarySkeleton } from '@/components/valuation/estimate-summary';
import { sizes, spacing } from '@/constants/theme';
import type { EstimateState, NoEstimateStatus } from '@/lib/estimate';

interface NoEstimateContent {
  icon: IconName;
  message: string;
  /** Absent where another request cannot give a different result. */
  retryLabel?: string;
}

const NO_ESTIMATE_CONTENT: Record<NoEstimateStatus, NoEstimateContent> = {
  too_few_listings: {
    icon: 'search-outline',
    message: 'Fewer than 3 comparable copies are listed on eBay right now.',
  },
  unavailable: {
    icon: 'cloud-offline-outline',
    message: 'eBay isn’t responding right now.',
    retryLabel: 'Try again',
  },
  quota_exceeded: {
    icon: 'hourglass-outline',
    message: 'Today’s eBay price checks are used up. They will be back within a day.',
    retryLabel: 'Try again',
  },
  request_failed: {
    icon: 'alert-circle-outline',
    message: 'Perfora couldn’t check prices just now.',
    retryLabel: 'Try again',
  },
  offline: { icon: 'cloud-offline-outline', message: 'Checking prices needs a connection.' },
  subscription_required: {
    icon: 'lock-closed-outline',
    message: 'Checking eBay prices needs a subscription.',
    retryLabel: 'See plans',
  },
  unpriced: {
    icon: 'pricetag-outline',
    message: 'This stamp doesn’t have a price yet.',
    retryLabel: 'Check prices',
  },
};

interface ValueCardProps {
  state: EstimateState;
  /** Requests a new estimate. Without it the card has no button. */
  onRetry?: () => void;
}

/** The asking prices for one copy of a stamp, or the reason why there are none. */
export function ValueCard({ state, onRetry }: ValueCardProps): ReactElement {
  function renderContent(): ReactElement {
    switch (state.status) {
      case 'loading':
        return <EstimateSummarySkeleton />;
      case 'priced':
        return <EstimateSummary estimate={state.estimate} />;
      default:
        return <NoEstimate {...NO_ESTIMATE_CONTENT[state.status]} onRetry={onRetry} />;
    }
  }

  return (
    <PerforatedPanel aria-live="polite" testID="value-card">
      {renderContent()}
    </PerforatedPanel>
  );
}

function NoEstimate({
  icon,
  message,
  retryLabel,
  onRetry,
}: NoEstimateContent & Pick<ValueCardProps, 'onRetry'>): ReactElement {
  return (
    <FadeIn style={styles.noEstimate}>
      <Icon name={icon} size={sizes.iconLarge} />
      <Text variant="cardTitle" align="center">
        No current market data
      </Text>
      <Text variant="caption" align="center">
        {message}
      </Text>
      {retryLabel && onRetry ? <TextButton label={retryLabel} onPress={() => onRetry()} /> : null}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  noEstimate: { alignItems: 'center', gap: spacing.xxs, padding: spacing.sm },
});
