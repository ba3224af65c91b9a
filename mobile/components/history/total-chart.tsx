import { useMemo, useState, type ReactElement } from 'react';

import { ValueChart } from '@/components/chart/value-chart';
import { Diamond } from '@/components/ui/diamond';
import { Divider } from '@/components/ui/divider';
import { MetricRow } from '@/components/ui/metric-row';
import { Text } from '@/components/ui/text';
import { useCollectionTotal } from '@/contexts/collection-context';
import { buildTotalPoints, splitRangeChange } from '@/lib/history-points';
import { formatSignedMoney } from '@/lib/money';
import { getChangeColor } from '@/lib/price-change';
import type { CollectionHistory } from '@/services/api/generated';

const PLOT_HEIGHT = 172;

/** The daily totals of a range, above the range's change split by cause. */
export function TotalChart({ history }: { history: CollectionHistory }): ReactElement {
  const total = useCollectionTotal();
  const [now] = useState(Date.now);
  const points = useMemo(() => buildTotalPoints(history, total, now), [history, total, now]);
  const split = splitRangeChange(history, total);
  const { currency } = history;

  return (
    <>
      <ValueChart
        label="Total value"
        points={points}
        currency={currency}
        height={PLOT_HEIGHT}
        emptyMessage="Your history starts once a stamp has a price."
        hasAreaFill
      />
      <Divider />
      {split ? (
        <MetricRow
          metrics={[
            {
              label: 'Price changes',
              value: formatSignedMoney(split.priceChanges, currency),
              valueColor: getChangeColor(split.priceChanges),
            },
            // The remainder keeps the text color, because it is neither a gain nor a loss.
            {
              label: history.change?.includes_exchange_rates
                ? 'Added, edited or exchange rates'
                : 'Added or edited',
              value: formatSignedMoney(split.remainder, currency),
              symbol: <Diamond color="accentSecondary" />,
            },
          ]}
        />
      ) : (
        <Text variant="caption" align="center">
          Pull down on Collection to record today’s total.
        </Text>
      )}
    </>
  );
}
