import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import type { ChartLayout } from '@/lib/chart-layout';
import type { ChartPoint } from '@/lib/chart-scale';
import { formatPointDate } from '@/lib/chart-summary';
import { formatMoney } from '@/lib/money';

const HALO_SIZE = 18;

interface ChartCursorProps {
  point: ChartPoint;
  layout: ChartLayout;
  hasCrosshair: boolean;
}

/** Highlights one point of the plot. */
export function ChartCursor({ point, layout, hasCrosshair }: ChartCursorProps): ReactElement {
  const styles = useStyles();
  const [x, y] = [layout.scaleX(point.time), layout.scaleY(point.value)];
  return (
    <>
      {hasCrosshair && <View style={[styles.crosshair, { left: x - sizes.border / 2 }]} />}
      <View style={[styles.halo, { left: x - HALO_SIZE / 2, top: y - HALO_SIZE / 2 }]}>
        <View style={styles.dot} />
      </View>
    </>
  );
}

interface ChartTooltipProps {
  point: ChartPoint;
  layout: ChartLayout;
  currency: string;
}

/** Shows a point's figures in the plot's top corner that is farther from the point. */
export function ChartTooltip({ point, layout, currency }: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  const isPointOnLeft = layout.scaleX(point.time) < layout.width / 2;
  return (
    <View style={[styles.tooltip, isPointOnLeft ? { right: 0 } : { left: 0 }]}>
      <Text variant="small">{formatPointDate(point)}</Text>
      <Text variant="rowTitle">{formatMoney(point.value, currency)}</Text>
      {point.band && (
        <Text variant="small" color="accentSecondary">
          {`${formatMoney(point.band.low, currency)} – ${formatMoney(point.band.high, currency)}`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  crosshair: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.border,
    backgroundColor: colors.borderStrong,
  },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  dot: {
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  tooltip: {
    position: 'absolute',
    top: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.small,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
