import { buildStampFormValues, editableItemSchema, MAX_LENGTHS } from '@/lib/stamp-schema';

const currentYear = new Date().getUTCFullYear();

const formValues = {
  title: '2½c Numeral',
  condition: 'used',
  quantity: 1,
  notes: '',
  country: 'Netherlands',
  year: '1876',
  denomination: '2½ cents',
  colour: 'violet',
  issue_name: '',
  catalogue_hint: 'Scott 37',
};

function parseForm(overrides) {
  return editableItemSchema.safeParse({ ...formValues, ...overrides });
}

function getErrorMessages(overrides) {
  return parseForm(overrides).error?.issues.map((issue) => issue.message) ?? [];
}

describe('editableItemSchema', () => {
  it.each([
    ['1840', 1840],
    [String(currentYear), currentYear],
    [' 1876 ', 1876],
    ['１８７６', 1876],
    ['', null],
  ])('parses the year "%s"', (year, expected) => {
    expect(parseForm({ year }).data.year).toBe(expected);
  });

  it.each(['1839', String(currentYear + 1), '76', '1876.0', '2e3', 'c. 1876'])(
    'rejects the year "%s"',
    (year) => {
      expect(getErrorMessages({ year })).toEqual([
        `Enter a year from 1840 to ${currentYear}, or leave it empty.`,
      ]);
    },
  );

  it.each(['title', 'country'])('requires a non-blank %s', (field) => {
    expect(getErrorMessages({ [field]: '  ' })).toEqual([`Enter a ${field}.`]);
  });

  it('accepts an empty denomination', () => {
    expect(parseForm({ denomination: '' }).data.denomination).toBe('');
  });

  it.each([
    ['country', 'ＵＳＡ', 'USA'],
    ['denomination', '２½ｃ', '2½c'],
    ['catalogue_hint', 'Ｓｃｏｔｔ\u3000＃２３１', 'Scott #231'],
  ])('converts full-width characters in the %s to ASCII', (field, text, expected) => {
    expect(parseForm({ [field]: text }).data[field]).toBe(expected);
  });

  it.each(['title', 'notes'])('keeps full-width characters in the %s', (field) => {
    expect(parseForm({ [field]: '菊（２銭）' }).data[field]).toBe('菊（２銭）');
  });

  it('parses a blank optional field as null', () => {
    expect(parseForm({ colour: ' ' }).data.colour).toBeNull();
  });

  it('removes U+0000 and surrounding whitespace', () => {
    expect(parseForm({ notes: ' Album\u0000 2\n' }).data.notes).toBe('Album 2');
  });

  it.each(Object.entries(MAX_LENGTHS))('accepts %s with %d code points', (field, maxLength) => {
    expect(getErrorMessages({ [field]: '📮'.repeat(maxLength) })).toEqual([]);
  });

  it.each(Object.entries(MAX_LENGTHS))('rejects %s above %d code points', (field, maxLength) => {
    expect(getErrorMessages({ [field]: 'a'.repeat(maxLength + 1) })).toEqual([
      expect.stringContaining('characters or fewer'),
    ]);
  });

  it.each([0, 1000, 1.5])('rejects the quantity %d', (quantity) => {
    expect(getErrorMessages({ quantity })).toEqual(['Enter a quantity from 1 to 999.']);
  });
});

describe('buildStampFormValues', () => {
  it('restores the form text of parsed fields', () => {
    expect(formValues).toMatchObject(buildStampFormValues(parseForm({}).data));
  });
});
