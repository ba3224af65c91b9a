import { describeDifferences, isSameStamp } from '@/lib/candidates';
import { buildCandidate } from '@/test/builders/scan';

describe('describeDifferences', () => {
  it('lists only the fields that differ', () => {
    const alternative = buildCandidate({ year: 1894, colour: 'lilac' });

    expect(describeDifferences(alternative, buildCandidate())).toEqual([
      '1894 instead of 1876',
      'Lilac instead of violet',
    ]);
  });

  it('names a field that only the selected candidate has', () => {
    const alternative = buildCandidate({ catalogue_hint: null });

    expect(describeDifferences(alternative, buildCandidate())).toEqual(['No catalogue hint']);
  });

  it('names a field that only the alternative has', () => {
    const selected = buildCandidate({ year: null });

    expect(describeDifferences(buildCandidate(), selected)).toEqual(['Year: 1876']);
  });
});

describe('isSameStamp', () => {
  it.each([
    { catalogue_hint: 'scott #37', denomination: '2½c' },
    { catalogue_hint: null },
    { catalogue_hint: null, colour: null, denomination: '2 1/2 Cents' },
  ])('matches a stamp with %j', (overrides) => {
    expect(isSameStamp(buildCandidate(overrides), buildCandidate())).toBe(true);
  });

  it.each([
    { country: 'Belgium' },
    { catalogue_hint: 'Scott 37a' },
    { catalogue_hint: null, denomination: '1 cent' },
    { catalogue_hint: null, colour: 'green' },
    { catalogue_hint: null, issue_name: 'Postage Due' },
  ])('does not match a stamp with %j', (overrides) => {
    expect(isSameStamp(buildCandidate(overrides), buildCandidate())).toBe(false);
  });

  it('does not match on the country alone', () => {
    const stamp = buildCandidate({ catalogue_hint: null, year: null, denomination: '' });

    expect(isSameStamp(stamp, stamp)).toBe(false);
  });
});
