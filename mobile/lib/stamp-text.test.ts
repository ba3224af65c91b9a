import { buildDefaultTitle, formatCount, joinDetails } from '@/lib/stamp-text';

const stamp = {
  country: 'Netherlands',
  year: 1876,
  denomination: '2½ cents',
  colour: 'violet',
  issue_name: 'Numeral',
  catalogue_hint: null,
};

describe('buildDefaultTitle', () => {
  it.each([
    ['2½ cents', '2½c Numeral'],
    ['10 øre', '10 øre Numeral'],
    ['One cent', 'One cent Numeral'],
    ['', 'Numeral'],
  ])('combines the denomination "%s" with the issue name', (denomination, expected) => {
    expect(buildDefaultTitle({ ...stamp, denomination })).toBe(expected);
  });

  it.each(['24c', '24 cents', '24¢'])(
    'uses the cent sign for the US denomination "%s"',
    (denomination) => {
      const title = buildDefaultTitle({ ...stamp, country: 'United States', denomination });

      expect(title).toBe('24¢ Numeral');
    },
  );

  it('uses the country and year without an issue name', () => {
    expect(buildDefaultTitle({ ...stamp, issue_name: null })).toBe('Netherlands 1876 2½c');
  });

  it('truncates to the title limit', () => {
    expect(buildDefaultTitle({ ...stamp, issue_name: 'a'.repeat(120) })).toHaveLength(120);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 stamps'],
    [1, '1 stamp'],
    [1200, '1,200 stamps'],
  ])('formats %d as "%s"', (count, expected) => {
    expect(formatCount(count, 'stamp')).toBe(expected);
  });
});

describe('joinDetails', () => {
  it('skips empty parts', () => {
    expect(joinDetails([1918, null, '', false, 'Mint'])).toBe('1918 · Mint');
  });
});
