import { normalizeSearchText } from '@/lib/search-text';
import type { Candidate, Item, StampDetails } from '@/services/api/generated';
import { capitalizeFirstLetter, STAMP_FIELD_LABELS, type StampField } from '@/lib/stamp-text';

const MIN_MEDIUM_CONFIDENCE = 40;
const MIN_HIGH_CONFIDENCE = 75;

export type ConfidenceLevel = 'low' | 'medium' | 'high' | 'corrected';

/** The model's confidence does not apply to details that the user has corrected. */
export function getConfidenceLevel({ confidence, is_corrected }: Candidate): ConfidenceLevel {
  if (is_corrected) return 'corrected';
  if (confidence < MIN_MEDIUM_CONFIDENCE) return 'low';
  return confidence < MIN_HIGH_CONFIDENCE ? 'medium' : 'high';
}

/** Empty if the field is unknown. */
function normalizeField(stamp: StampDetails, field: StampField): string {
  return normalizeSearchText(String(stamp[field] ?? '')).replace(/[\s#~]/g, '');
}

function hasEqualField(first: StampDetails, second: StampDetails, field: StampField): boolean {
  return normalizeField(first, field) === normalizeField(second, field);
}

/** One phrase for each field in which `alternative` differs from `selected`. */
export function describeDifferences(alternative: StampDetails, selected: StampDetails): string[] {
  return STAMP_FIELD_LABELS.filter(([field]) => !hasEqualField(alternative, selected, field))
    .map(([field, label]) => {
      if (!alternative[field]) return `no ${label.toLowerCase()}`;
      if (!selected[field]) return `${label}: ${alternative[field]}`;
      return `${alternative[field]} instead of ${selected[field]}`;
    })
    .map(capitalizeFirstLetter);
}

/**
 * Within one country, catalogue hints decide if both stamps have one. Otherwise the year and the
 * denomination must be known and equal, and no other known field may differ.
 */
export function isSameStamp(first: StampDetails, second: StampDetails): boolean {
  const isKnown = (field: StampField): boolean => Boolean(first[field] && second[field]);
  const isMatch = (field: StampField): boolean =>
    isKnown(field) && hasEqualField(first, second, field);
  const isConflict = (field: StampField): boolean => isKnown(field) && !isMatch(field);

  if (!isMatch('country')) return false;
  if (isKnown('catalogue_hint')) return isMatch('catalogue_hint');
  return (
    isMatch('year') && isMatch('denomination') && !isConflict('issue_name') && !isConflict('colour')
  );
}

/** The summed quantity of the `items` that are the same stamp as `stamp`. */
export function countCopies(stamp: StampDetails, items: readonly Item[]): number {
  return items
    .filter((item) => isSameStamp(item, stamp))
    .reduce((count, item) => count + item.quantity, 0);
}
