import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing, typography, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { useLayoutSize } from '@/hooks/use-layout-size';

import { Text } from './text';

/** A digit of the serif font is about 0.55 em wide; the rest keeps values off the separators. */
const VALUE_CHARACTER_WIDTH = typography.rowTitle.fontSize * 0.6;

interface Metric {
  label: string;
  /** Text, or an element such as a sparkline or a skeleton. */
  value: string | ReactElement;
  valueColor?: ColorName;
  /** A legend symbol before the label. */
  symbol?: ReactNode;
}

interface MetricRowProps {
  metrics: Metric[];
  style?: StyleProp<ViewStyle>;
}

/** Labelled values in equal columns, or one per line when a value is wider than its column. */
export function MetricRow({ metrics, style }: MetricRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useLayoutSize();
  const maxValueLength = width / metrics.length / (VALUE_CHARACTER_WIDTH * fontScale);
  const isStacked =
    width > 0 &&
    metrics.some(({ value }) => typeof value === 'string' && value.length > maxValueLength);

  return (
    <View onLayout={onLayout} style={[isStacked ? styles.stack : styles.row, style]}>
      {metrics.map(({ label, value, valueColor, symbol }, index) => (
        <View
          key={label}
          accessible
          style={isStacked ? styles.line : [styles.column, index > 0 && styles.separator]}
        >
          <View style={styles.label}>
            {symbol}
            <Text variant="small" align={isStacked ? 'left' : 'center'} style={styles.labelText}>
              {label}
            </Text>
          </View>
          {typeof value === 'string' ? (
            <Text variant="rowTitle" color={valueColor} shrinkToFit style={styles.value}>
              {value}
            </Text>
          ) : (
            value
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignSelf: 'stretch', flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'space-between', gap: spacing.xxs / 2 },
  separator: { borderLeftWidth: sizes.border, borderLeftColor: colors.border },
  stack: { alignSelf: 'stretch', gap: spacing.xxs, paddingHorizontal: spacing.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  label: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  labelText: { flexShrink: 1 },
  // The label wraps instead.
  value: { flexShrink: 0 },
}));
