import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StampPhoto } from '@/components/stamp/stamp-photo';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { sizes } from '@/constants/theme';
import { joinDetails } from '@/lib/stamp-text';
import type { Item } from '@/services/api/generated';

export function AttachedStamp({ item }: { item: Item }): ReactElement {
  return (
    <Card variant="row" accessible>
      <StampPhoto imageKey={item.image_key} style={styles.photo} />
      <View style={styles.text}>
        <Text variant="overline">About this stamp</Text>
        <Text variant="rowTitle" numberOfLines={2}>
          {joinDetails([item.title, item.year])}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: sizes.thumbnailSmall, height: sizes.thumbnailSmall },
  text: { flex: 1 },
});
