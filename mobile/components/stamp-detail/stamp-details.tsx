import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { formatDate } from '@/lib/dates';
import { capitalizeFirstLetter, CONDITION_LABELS } from '@/lib/stamp-text';
import type { Item } from '@/services/api/generated';

interface StampDetailsProps {
  item: Item;
  onEdit: () => void;
}

/** An item's notes and every other field, read-only. */
export function StampDetails({ item, onEdit }: StampDetailsProps): ReactElement {
  const fields = [
    { label: 'Country', value: item.country },
    { label: 'Year', value: item.year },
    { label: 'Denomination', value: item.denomination },
    { label: 'Issue name', value: item.issue_name },
    { label: 'Colour', value: item.colour && capitalizeFirstLetter(item.colour) },
    { label: 'Catalogue hint', value: item.catalogue_hint },
    { label: 'Condition', value: CONDITION_LABELS[item.condition] },
    { label: 'Quantity', value: item.quantity },
    { label: 'Added', value: formatDate(item.created_at) },
  ];

  return (
    <>
      <ListGroup title="Notes">
        {item.notes ? (
          <Text selectable style={styles.notes}>
            {item.notes}
          </Text>
        ) : (
          <ListRow icon="create-outline" title="Add a note" onPress={onEdit} />
        )}
      </ListGroup>
      <ListGroup title="Details">
        {fields.map(({ label, value }) => (
          <View key={label} accessible style={styles.field}>
            <Text color="textSecondary">{label}</Text>
            <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
              {value || 'Not set'}
            </Text>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { padding: spacing.md },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flexShrink: 1 },
});
