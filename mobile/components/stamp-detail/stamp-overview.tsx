import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoViewer } from '@/components/stamp/photo-viewer';
import { StampPhoto } from '@/components/stamp/stamp-photo';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import { formatAmount } from '@/lib/money';
import { CONDITION_LABELS, joinDetails } from '@/lib/stamp-text';
import type { Item } from '@/services/api/generated';

/** A longer title gets the full width, below the photo. */
const MAX_INLINE_TITLE_LENGTH = 40;
const INLINE_PHOTO_SIZE = { width: '38%', maxWidth: 180, height: 128 } as const;
const WIDE_PHOTO_HEIGHT = 168;

/** The photo, title and value at the top of Stamp Detail. */
export function StampOverview({ item }: { item: Item }): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photoUri = usePhotoUri(item.image_key, 'full');
  const isStacked = useHasLargeText() || item.title.length > MAX_INLINE_TITLE_LENGTH;
  const details = joinDetails([
    item.year,
    item.condition !== 'unknown' && CONDITION_LABELS[item.condition],
    item.catalogue_hint,
  ]);

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <StampPhoto
        imageKey={item.image_key}
        variant="large"
        {...(photoUri && { label: 'Enlarge photo', onPress: () => setIsViewerOpen(true) })}
        style={isStacked ? styles.widePhoto : styles.inlinePhoto}
      />
      <View style={[styles.description, !isStacked && styles.inlineDescription]}>
        <Text variant="overline">{item.country}</Text>
        <Text variant="sectionTitle" accessibilityRole="header">
          {item.title}
        </Text>
        {details ? <Text variant="caption">{details}</Text> : null}
        <ItemValue item={item} />
      </View>
      <PhotoViewer uri={photoUri} isVisible={isViewerOpen} onClose={() => setIsViewerOpen(false)} />
    </View>
  );
}

export function StampOverviewSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton radius={radii.card} style={styles.inlinePhoto} />
      <View style={styles.skeletonLines}>
        <Skeleton width="50%" height={spacing.sm} />
        <Skeleton height={spacing.xl} />
        <Skeleton width="70%" height={spacing.sm} />
      </View>
    </View>
  );
}

function ItemValue({ item }: { item: Item }): ReactElement {
  const { current_value: value, currency, quantity } = item;
  return (
    <View accessible style={styles.value}>
      <Text
        variant="cardTitle"
        color={value === null ? 'textSecondary' : 'text'}
        shrinkToFit
        testID="item-value"
      >
        {value === null ? 'No price' : formatAmount(value, currency)}
      </Text>
      {quantity > 1 && <Text variant="caption">{`for your ${quantity}`}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { gap: spacing.sm },
  inlinePhoto: INLINE_PHOTO_SIZE,
  widePhoto: { height: WIDE_PHOTO_HEIGHT },
  description: { gap: spacing.xxs / 2 },
  inlineDescription: { flex: 1 },
  skeletonLines: { flex: 1, gap: spacing.sm },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
    marginTop: spacing.xxs,
  },
});
