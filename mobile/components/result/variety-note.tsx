import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

export function VarietyNote({ note }: { note: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <Icon name="eye-outline" />
      <View style={styles.text}>
        <Text variant="rowTitle" accessibilityRole="header">
          What a photo can’t show
        </Text>
        <Text color="textSecondary">{note}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
});
