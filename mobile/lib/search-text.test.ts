import { createSearchMatcher, normalizeSearchText } from './search-text';

function isMatch(query, text) {
  return createSearchMatcher(query)(normalizeSearchText(text));
}

it.each([
  ['case', 'BAVARIA', 'Bavaria'],
  ['word order', '1849 bavaria', 'Bavaria 1849'],
  ['an umlaut', '5 ore', '5 öre Ring Type'],
  ['a slashed o', '10 ore', '10 Øre Posthorn'],
  ['a sharp s', 'preussen', 'Preußen'],
  ['an accent in the query only', 'Réunion', 'Reunion'],
  ['a decomposed accent', 'Re\u0301union', 'Réunion'],
  ['a dotted capital I', 'istanbul', 'İstanbul'],
  ['a curly apostrophe in the text', "bull's eye", 'Bull’s Eye'],
  ['a curly apostrophe in the query', 'bull’s eye', "Bull's Eye"],
  ['a missing apostrophe', 'bulls eye', 'Bull’s Eye'],
  ['quotes around the query', '“penny black”', 'Penny Black'],
  ['punctuation between terms', 'Bavaria, #1', 'Bavaria Scott 1'],
  ['surrounding whitespace', '  jenny\u00a0', 'Curtiss Jenny'],
  ['a cent sign', '24c', '24¢ Curtiss Jenny'],
  ['a fraction glyph', '2 1/2d', '2½d Jubilee'],
  ['full-width digits', '１８９９', 'Japan 1899'],
])('ignores %s', (_difference, query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

it('matches text in a script without word separators', () => {
  expect(isMatch('菊', '菊切手')).toBe(true);
});

it('requires every term', () => {
  expect(isMatch('bavaria 1850', 'Bavaria 1849')).toBe(false);
});

it('treats regular expression syntax as text', () => {
  expect(isMatch('[a-z]*', 'Bavaria')).toBe(false);
});

it('matches everything with a blank query', () => {
  expect(isMatch('  ', 'Bavaria')).toBe(true);
});
