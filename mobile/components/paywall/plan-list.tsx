import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { FadeIn } from '@/components/ui/fade-in';
import { RadioIcon } from '@/components/ui/radio-icon';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { formatAmount } from '@/lib/money';
import {
  calculateSavingPercent,
  describeOffer,
  formatBilledPrice,
  PLAN_DETAILS,
} from '@/lib/plans';
import type { Plan } from '@/services/api/generated';
import type { PlanOffer } from '@/services/billing';

const CARD_HEIGHT = 74;

interface PlanListProps {
  offers: PlanOffer[];
  selectedPlan: Plan;
  onSelect: (plan: Plan) => void;
  disabled: boolean;
}

export function PlanList({
  offers,
  selectedPlan,
  onSelect,
  disabled,
}: PlanListProps): ReactElement {
  return (
    <FadeIn accessibilityRole="radiogroup" accessibilityLabel="Plan" style={styles.list}>
      {offers.map((offer) => (
        <PlanCard
          key={offer.plan}
          offer={offer}
          savingPercent={calculateSavingPercent(offer, offers)}
          isSelected={offer.plan === selectedPlan}
          onPress={() => onSelect(offer.plan)}
          disabled={disabled && offer.plan !== selectedPlan}
        />
      ))}
    </FadeIn>
  );
}

export function PlanListSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading plans" style={styles.list}>
      {Object.keys(PLAN_DETAILS).map((plan) => (
        <Card key={plan} style={styles.card}>
          <Skeleton width={sizes.iconLarge} height={sizes.iconLarge} radius={radii.full} />
          <View style={styles.skeletonLines}>
            <Skeleton width="45%" height={spacing.lg} />
            <Skeleton width="35%" height={spacing.sm} />
          </View>
          <Skeleton width="20%" height={spacing.lg} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

interface PlanCardProps {
  offer: PlanOffer;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
  disabled: boolean;
}

function PlanCard({ offer, savingPercent, isSelected, ...cardProps }: PlanCardProps): ReactElement {
  const { name, period } = PLAN_DETAILS[offer.plan];
  const caption = describeOffer(offer);
  const hasLargeText = useHasLargeText();

  return (
    <Card
      accessibilityRole="radio"
      accessibilityLabel={`${name}, ${formatBilledPrice(offer)}`}
      accessibilityHint={caption}
      aria-checked={isSelected}
      isSelected={isSelected}
      style={styles.card}
      {...cardProps}
    >
      <RadioIcon isSelected={isSelected} />
      <View style={[styles.details, !hasLargeText && styles.detailsRow]}>
        <View style={styles.plan}>
          <View style={styles.titleRow}>
            <Text variant="cardTitle">{name}</Text>
            {savingPercent > 0 && (
              <Badge tone="accentSecondary" label={`Save ${savingPercent}%`} style={styles.badge} />
            )}
          </View>
          <Text variant="caption">{caption}</Text>
        </View>
        <View style={!hasLargeText && styles.price}>
          <Text variant="cardTitle">{formatAmount(offer.price, offer.currency)}</Text>
          <Text variant="caption">{period}</Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: {
    minHeight: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  skeletonLines: { flex: 1, gap: spacing.xs },
  details: { flex: 1, gap: spacing.xxs },
  detailsRow: { flexDirection: 'row', justifyContent: 'space-between' },
  plan: { flexShrink: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  badge: { alignSelf: 'center' },
  price: { alignItems: 'flex-end' },
});
