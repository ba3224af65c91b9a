/** Characters that Unicode does not decompose, and what a keyboard without them types instead. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ð: 'd',
  đ: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '¢': 'c',
  '⁄': '/',
};

const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const QUOTES = /['"`´‘’‚“”„«»ʻʼ]/g;
/** Prefixed with a tilde, which sorts after letters; 2½ would otherwise decompose to 21/2. */
const FRACTIONS = /[¼-¾⅐-⅞]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const TERM_SEPARATORS = /[\s,.;:#()~·–—-]+/;

/** Removes the differences that search ignores: case, accents, ligatures and quotes. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(QUOTES, '')
    .replace(FRACTIONS, '~$&')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

/** Returns a predicate for normalized text that contains every term of `query`, in any order. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const terms = normalizeSearchText(query).split(TERM_SEPARATORS);
  return (normalizedText) => terms.every((term) => normalizedText.includes(term));
}
