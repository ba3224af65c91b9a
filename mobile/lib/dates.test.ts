import {
  DAY_MS,
  formatAge,
  formatDate,
  formatDateTimePhrase,
  getNextUtcMidnight,
  HOUR_MS,
  MINUTE_MS,
  parseDate,
} from '@/lib/dates';

const now = new Date(2027, 2, 4, 12, 0).getTime();

describe('parseDate', () => {
  it('parses a calendar date as local midnight', () => {
    expect(parseDate('2027-03-04')).toEqual(new Date(2027, 2, 4));
  });

  it('parses a timestamp with microseconds', () => {
    expect(parseDate('2027-03-04T09:41:00.123456Z').toISOString()).toBe('2027-03-04T09:41:00.123Z');
  });
});

describe('formatDate', () => {
  it('includes the month name and the year', () => {
    expect(formatDate('2027-03-04')).toBe('Mar 4, 2027');
  });
});

describe('formatDateTimePhrase', () => {
  it('omits the date on the current day', () => {
    expect(formatDateTimePhrase(new Date(2027, 2, 4, 9, 41), now)).toMatch(/^at 9:41\sAM$/);
  });

  it('includes the date on another day', () => {
    const phrase = formatDateTimePhrase(new Date(2027, 2, 3, 23, 59), now);

    expect(phrase).toMatch(/^on Mar 3, 2027 at 11:59\sPM$/);
  });
});

describe('formatAge', () => {
  it.each([
    [MINUTE_MS - 1, 'just now'],
    [MINUTE_MS, '1 minute ago'],
    [5 * HOUR_MS, '5 hours ago'],
    [2 * DAY_MS, '2 days ago'],
    [75 * DAY_MS, '2 months ago'],
    [400 * DAY_MS, '1 year ago'],
  ])('formats an age of %d ms as "%s"', (ageMs, expected) => {
    expect(formatAge(now - ageMs, now)).toBe(expected);
  });

  it('formats a future time as "just now"', () => {
    expect(formatAge(now + HOUR_MS, now)).toBe('just now');
  });
});

describe('getNextUtcMidnight', () => {
  it.each(['2027-03-04T00:00:00Z', '2027-03-04T23:59:59Z'])(
    'returns the next day at %s',
    (time) => {
      expect(getNextUtcMidnight(Date.parse(time))).toBe(Date.parse('2027-03-05T00:00:00Z'));
    },
  );
});
