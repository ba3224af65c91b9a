import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { ChartLayout } from '@/lib/chart-layout';

/** Larger labels would leave no room for the plot; the scrubbed value scales fully instead. */
const MAX_LABEL_FONT_SCALE = 1.2;
const LABEL_HEIGHT = spacing.lg;

function AxisLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
      {label}
    </Text>
  );
}

/** A column as wide as its longest label, with each label centered on its grid line. */
export function ValueAxisLabels({ layout }: { layout: ChartLayout }): ReactElement {
  const { height, padding, valueAxis } = layout;
  return (
    <View
      style={[
        styles.valueAxis,
        {
          height,
          paddingTop: padding.top - LABEL_HEIGHT / 2,
          paddingBottom: padding.bottom - LABEL_HEIGHT / 2,
        },
      ]}
    >
      {valueAxis.ticks.map(({ value, label }) => (
        <View key={value} style={styles.valueLabel}>
          <AxisLabel label={label} />
        </View>
      ))}
    </View>
  );
}

export function TimeAxisLabels({ layout }: { layout: ChartLayout }): ReactElement {
  const { ticks } = layout.timeAxis;
  const justifyContent = ticks.length === 1 ? 'center' : 'space-between';
  const paddingRight = layout.padding.right - layout.padding.left;
  return (
    <View style={[styles.timeAxis, { justifyContent, paddingRight }]}>
      {ticks.map(({ value, label }) => (
        <AxisLabel key={value} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueAxis: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  valueLabel: { height: LABEL_HEIGHT, justifyContent: 'center' },
  timeAxis: { flexDirection: 'row', marginTop: spacing.xxs },
});
