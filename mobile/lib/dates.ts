import { formatCount } from '@/lib/stamp-text';

/** A `Date`, epoch milliseconds, an RFC 3339 timestamp or a `YYYY-MM-DD` calendar date. */
type DateInput = Date | number | string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CALENDAR_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;

const AGE_UNITS = [
  { name: 'year', durationMs: 365 * DAY_MS },
  { name: 'month', durationMs: 30 * DAY_MS },
  { name: 'day', durationMs: DAY_MS },
  { name: 'hour', durationMs: HOUR_MS },
  { name: 'minute', durationMs: MINUTE_MS },
];

/**
 * A calendar date becomes local midnight. `new Date` would read it as UTC midnight, which is the
 * previous day in time zones behind UTC.
 */
export function parseDate(input: DateInput): Date {
  const match = typeof input === 'string' ? CALENDAR_DATE_PATTERN.exec(input) : null;
  if (!match) return new Date(input);
  return new Date(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
}

function formatDateFields(input: DateInput, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat(undefined, options).format(parseDate(input));
}

/** `Mar 4, 2027` */
export function formatDate(input: DateInput): string {
  return formatDateFields(input, { year: 'numeric', month: 'short', day: 'numeric' });
}

/** `2027-03-04`, the local calendar date; the inverse of `parseDate`. */
export function formatCalendarDate(input: DateInput): string {
  const date = parseDate(input);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((field) => String(field).padStart(2, '0'))
    .join('-');
}

/** `Mar 4` */
export function formatMonthDay(input: DateInput): string {
  return formatDateFields(input, { month: 'short', day: 'numeric' });
}

/** `Mar 2027` */
export function formatMonthYear(input: DateInput): string {
  return formatDateFields(input, { year: 'numeric', month: 'short' });
}

/** `9:41 AM` */
function formatTime(input: DateInput): string {
  return formatDateFields(input, { hour: 'numeric', minute: '2-digit' });
}

/** `at 9:41 AM` on the local day of `now`, otherwise `on Mar 4, 2027 at 9:41 AM`. */
export function formatDateTimePhrase(input: DateInput, now: number = Date.now()): string {
  const timePhrase = `at ${formatTime(input)}`;
  const isToday = parseDate(input).toDateString() === new Date(now).toDateString();
  return isToday ? timePhrase : `on ${formatDate(input)} ${timePhrase}`;
}

/** `just now` or `2 days ago`. A future time, which a wrong device clock produces, is `just now`. */
export function formatAge(input: DateInput, now: number = Date.now()): string {
  const ageMs = now - parseDate(input).getTime();
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  return unit ? `${formatCount(Math.floor(ageMs / unit.durationMs), unit.name)} ago` : 'just now';
}

/** The epoch milliseconds at which the server's daily limits reset. */
export function getNextUtcMidnight(now: number = Date.now()): number {
  return (Math.floor(now / DAY_MS) + 1) * DAY_MS;
}
