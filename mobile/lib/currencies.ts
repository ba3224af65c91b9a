import { createSearchMatcher, normalizeSearchText } from '@/lib/search-text';

// Hermes has no Intl.DisplayNames. These are the currencies of the European Central Bank's rates.
const CURRENCIES: Record<string, [name: string, searchKeywords: string]> = {
  AUD: ['Australian dollar', '$'],
  BGN: ['Bulgarian lev', ''],
  BRL: ['Brazilian real', 'R$'],
  CAD: ['Canadian dollar', 'Canada $'],
  CHF: ['Swiss franc', 'Switzerland'],
  CNY: ['Chinese yuan', 'China renminbi RMB ¥'],
  CZK: ['Czech koruna', 'Czechia Kč'],
  DKK: ['Danish krone', 'Denmark'],
  EUR: ['Euro', 'Europe €'],
  GBP: ['British pound', 'United Kingdom UK Great Britain sterling £'],
  HKD: ['Hong Kong dollar', '$'],
  HUF: ['Hungarian forint', 'Hungary'],
  IDR: ['Indonesian rupiah', ''],
  ILS: ['Israeli shekel', '₪'],
  INR: ['Indian rupee', '₹'],
  ISK: ['Icelandic króna', ''],
  JPY: ['Japanese yen', '¥'],
  KRW: ['South Korean won', '₩'],
  MXN: ['Mexican peso', 'Mexico $'],
  MYR: ['Malaysian ringgit', ''],
  NOK: ['Norwegian krone', 'Norway'],
  NZD: ['New Zealand dollar', '$'],
  PHP: ['Philippine peso', 'Philippines ₱'],
  PLN: ['Polish złoty', 'Poland'],
  RON: ['Romanian leu', ''],
  SEK: ['Swedish krona', 'Sweden'],
  SGD: ['Singapore dollar', '$'],
  THB: ['Thai baht', 'Thailand ฿'],
  TRY: ['Turkish lira', 'Türkiye Turkey ₺'],
  USD: ['US dollar', 'United States USA American $'],
  ZAR: ['South African rand', ''],
};

/** Falls back to `code` for a currency that the server offers and this build does not know. */
export function getCurrencyName(code: string): string {
  return CURRENCIES[code]?.[0] ?? code;
}

/** Returns the `codes` whose code, name, country or symbol matches `query`, ordered by name. */
export function searchCurrencies(codes: string[], query: string): string[] {
  const isMatch = createSearchMatcher(query);
  return codes
    .filter((code) => {
      const [name, searchKeywords] = CURRENCIES[code] ?? [code, ''];
      // The plural contains the singular, so both "euro" and "euros" match.
      return isMatch(normalizeSearchText(`${code} ${name}s ${searchKeywords}`));
    })
    .sort((left, right) => getCurrencyName(left).localeCompare(getCurrencyName(right)));
}
