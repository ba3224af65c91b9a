import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { HISTORY_RANGES } from '@/lib/history-range';
import { HistoryRange } from '@/services/api/generated';

const OPTIONS = Object.values(HistoryRange).map((value) => ({ value, ...HISTORY_RANGES[value] }));

interface RangeSelectorProps {
  value: HistoryRange;
  onChange: (range: HistoryRange) => void;
  style?: StyleProp<ViewStyle>;
}

export function RangeSelector(props: RangeSelectorProps): ReactElement {
  return <SegmentedControl label="Time range" options={OPTIONS} {...props} />;
}
