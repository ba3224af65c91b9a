import { DAY_MS } from '@/lib/dates';
import type { HistoryRange } from '@/services/api/generated';

interface HistoryRangeDetails {
  label: string;
  accessibilityLabel: string;
  /** Completes a sentence such as "No price changes …". */
  phrase: string;
  durationMs: number;
}

export const HISTORY_RANGES: Record<HistoryRange, HistoryRangeDetails> = {
  '30d': {
    label: '30 d',
    accessibilityLabel: '30 days',
    phrase: 'in the last 30 days',
    durationMs: 30 * DAY_MS,
  },
  '1y': {
    label: '1 y',
    accessibilityLabel: '1 year',
    phrase: 'in the last year',
    durationMs: 365 * DAY_MS,
  },
  all: { label: 'All', accessibilityLabel: 'All time', phrase: 'so far', durationMs: Infinity },
};
