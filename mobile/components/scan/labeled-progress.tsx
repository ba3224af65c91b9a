import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

interface LabeledProgressProps {
  label: string;
  completedCount: number;
  totalCount: number;
}

export function LabeledProgress({
  label,
  completedCount,
  totalCount,
}: LabeledProgressProps): ReactElement {
  return (
    <View style={styles.container}>
      <View accessible aria-live="polite" style={styles.row}>
        <Text variant="captionStrong">{label}</Text>
        <Text variant="caption">{`${completedCount} of ${totalCount} done`}</Text>
      </View>
      <ProgressBar label={label} progress={completedCount / totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
