import { MAX_LENGTHS } from '@/lib/stamp-schema';
import type { Condition, StampDetails } from '@/services/api/generated';

export type StampField = keyof StampDetails;

export const STAMP_FIELD_LABELS: [StampField, string][] = [
  ['country', 'Country'],
  ['year', 'Year'],
  ['denomination', 'Denomination'],
  ['colour', 'Colour'],
  ['issue_name', 'Issue name'],
  ['catalogue_hint', 'Catalogue hint'],
];

export const CONDITION_LABELS: Record<Condition, string> = {
  unknown: 'Not sure',
  mint: 'Mint',
  used: 'Used',
  damaged: 'Damaged',
};

export const CONDITION_HINTS: Record<Condition, string> = {
  unknown: 'Priced from every undamaged copy, mint or used.',
  mint: 'Mint means it was never used and has no postmark.',
  used: 'Used means it has a postmark.',
  damaged: 'Damaged means torn, creased, thinned or stained.',
};

/** Issuers whose stamps write cents as `¢`. */
const CENT_SIGN_COUNTRIES = new Set(['United States', 'Canada']);

/** `1 stamp` or `1,200 stamps` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with middle dots: `1918 · Mint · Scott C3`. */
export function joinDetails(parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `2½c Numeral`, or `Netherlands 1876 2½c` without an issue name. Always a valid item title. */
export function buildDefaultTitle(stamp: StampDetails): string {
  const centSymbol = CENT_SIGN_COUNTRIES.has(stamp.country) ? '¢' : 'c';
  const denomination = stamp.denomination.replace(/([\d½¼¾])\s*c(ents?)?$/i, `$1${centSymbol}`);
  const parts = stamp.issue_name
    ? [denomination, stamp.issue_name]
    : [stamp.country, stamp.year, denomination];
  const title = parts.filter(Boolean).join(' ');
  return Array.from(title).slice(0, MAX_LENGTHS.title).join('').trim();
}
