import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StampPhoto } from '@/components/stamp/stamp-photo';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing, type ColorName } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { getChangeColor, parsePercent } from '@/lib/price-change';
import { formatAmount, formatSignedPercent } from '@/lib/money';
import { joinDetails } from '@/lib/stamp-text';
import type { Item } from '@/services/api/generated';

interface ItemRowProps {
  item: Item;
  /** Replaces the item's value. */
  amount?: string;
  /** Replaces the item's latest price change; null shows none. */
  changeRatio?: number | null;
}

function getValueNote(
  item: Item,
  changeRatio: number | null,
): { text: string; color: ColorName } | null {
  if (item.is_value_outdated && item.current_value !== null) {
    return { text: 'Out of date', color: 'warning' };
  }
  return changeRatio
    ? { text: formatSignedPercent(changeRatio), color: getChangeColor(changeRatio) }
    : null;
}

/** A saved stamp in a list. Opens Stamp Detail. */
export function ItemRow({
  item,
  amount = item.current_value === null
    ? undefined
    : formatAmount(item.current_value, item.currency),
  changeRatio = parsePercent(item.price_change_percent),
}: ItemRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const details = joinDetails([item.year, item.country, item.quantity > 1 && `×${item.quantity}`]);
  const note = getValueNote(item, changeRatio);

  return (
    <Card variant="row" onPress={() => router.navigate(`/stamps/${item.id}`)}>
      <StampPhoto imageKey={item.image_key} />
      <View style={[styles.content, !hasLargeText && styles.columns]}>
        <View style={!hasLargeText && styles.description}>
          <Text variant="rowTitle" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="small" numberOfLines={2}>
            {details}
          </Text>
        </View>
        <View style={!hasLargeText && styles.value}>
          {amount ? (
            <Text variant="rowTitle" shrinkToFit>
              {amount}
            </Text>
          ) : (
            <Text variant="caption">No price</Text>
          )}
          {note && (
            <Text variant="small" color={note.color}>
              {note.text}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  description: { flex: 1 },
  value: { maxWidth: '60%', alignItems: 'flex-end' },
});
