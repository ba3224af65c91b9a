import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { PhotoFrame } from '@/components/ui/photo-frame';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useOpenLink } from '@/hooks/use-open-link';
import { describeListing } from '@/lib/listings';
import { formatAmount } from '@/lib/money';
import type { SimilarListing } from '@/services/api/generated';

export function ListingRow({ listing }: { listing: SimilarListing }): ReactElement {
  const styles = useStyles();
  const openLink = useOpenLink();
  const hasLargeText = useHasLargeText();
  const isExcluded = listing.exclusion_reason !== null;
  const color = isExcluded ? 'textSecondary' : 'text';
  const price = (
    <Text variant="rowTitle" color={color}>
      {formatAmount(listing.price, listing.currency)}
    </Text>
  );

  return (
    <Touchable
      accessibilityRole="link"
      accessibilityHint="Opens the listing on eBay"
      onPress={() => openLink(listing.item_url)}
      style={styles.row}
    >
      {/* eBay's licence allows only temporary copies of its content. */}
      <PhotoFrame uri={listing.image_url} cachePolicy="memory" style={styles.thumbnail} />
      <View style={styles.text}>
        <Text color={color} numberOfLines={3}>
          {listing.title}
        </Text>
        <Text variant="caption" color={isExcluded ? 'warning' : 'textSecondary'}>
          {describeListing(listing)}
        </Text>
        {hasLargeText && price}
      </View>
      {!hasLargeText && price}
      <Icon name="open-outline" size={sizes.iconSmall} color="textSecondary" />
    </Touchable>
  );
}

export function ListingRowSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Skeleton width={sizes.thumbnailSmall} height={sizes.thumbnailSmall} />
      <View style={[styles.text, styles.skeletonText]}>
        <Skeleton />
        <Skeleton width="50%" />
      </View>
      <Skeleton width={sizes.thumbnailSmall} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.borderSubtle,
  },
  thumbnail: { width: sizes.thumbnailSmall, height: sizes.thumbnailSmall },
  text: { flex: 1 },
  skeletonText: { gap: spacing.xs },
}));
