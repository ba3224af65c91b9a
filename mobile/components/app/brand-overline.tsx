import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/ui/brand-mark';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

export function BrandOverline({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.row}>
      <BrandMark />
      <Text variant="overline" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
