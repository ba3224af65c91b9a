import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StampPhoto } from '@/components/stamp/stamp-photo';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/constants/theme';
import { useCollectionItem } from '@/contexts/collection-context';
import { createThemedStyles } from '@/contexts/theme-context';
import { formatAge } from '@/lib/dates';
import { capitalizeFirstLetter, joinDetails } from '@/lib/stamp-text';
import type { ChatThread } from '@/services/api/generated';

export function ThreadRow({ thread }: { thread: ChatThread }): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const item = useCollectionItem(thread.item_id);

  function openThread(): void {
    router.navigate({ pathname: '/threads/[threadId]', params: { threadId: thread.id } });
  }

  return (
    <Card variant="row" onPress={openThread}>
      {item ? (
        <StampPhoto imageKey={item.image_key} style={styles.thumbnail} />
      ) : (
        <View style={[styles.thumbnail, styles.iconTile]}>
          <Icon name="chatbubble-ellipses-outline" />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {thread.title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {joinDetails([capitalizeFirstLetter(formatAge(thread.updated_at)), item?.title])}
        </Text>
      </View>
      <Icon name="chevron-forward" size={sizes.iconSmall} color="textSecondary" />
    </Card>
  );
}

export function ThreadRowSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="row">
      <Skeleton style={styles.thumbnail} />
      <View style={[styles.text, styles.skeletonText]}>
        <Skeleton width="80%" />
        <Skeleton width="35%" height={spacing.sm} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: { width: sizes.thumbnailSmall, height: sizes.thumbnailSmall },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
  skeletonText: { gap: spacing.xs },
}));
