//! Years of issue, single (`1893`) or as the span of a series (`1922-25`).

use std::ops::RangeInclusive;
use std::sync::LazyLock;

use regex::Regex;

use super::text::{PatternMatch, SEPARATOR, compile_pattern, extract_matches};

/// From the first postage stamp; larger numbers are catalogue or stock numbers.
const YEARS: RangeInclusive<u32> = 1840..=2040;

/// A longer span is the lifetime of the subject, not that of a series.
const MAX_SERIES_YEAR_COUNT: u32 = 30;

static YEAR_SPAN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"\b\d{4}(?:[-/](?:\d{4}|\d\d?))?\b"));

pub fn is_year(number: u32) -> bool {
    YEARS.contains(&number)
}

pub fn extract_years(text: &mut String) -> Vec<RangeInclusive<u32>> {
    let mut spans = extract_matches(text, &YEAR_SPAN, SEPARATOR, parse_year_span);
    spans.retain(|span| span.end() - span.start() <= MAX_SERIES_YEAR_COUNT);
    spans
}

fn parse_year_span(found: &PatternMatch) -> Option<RangeInclusive<u32>> {
    let text = found.get_text();
    let (first_digits, last_digits) = text.split_once(['-', '/']).unwrap_or((text, ""));
    let first_year: u32 = first_digits.parse().ok()?;
    let last_year = expand_range_end(first_year, last_digits).unwrap_or(first_year);
    is_year(first_year).then_some(first_year..=last_year.max(first_year))
}

/// Completes the abbreviated end of a range from its start: 622 for `620-22`.
pub fn expand_range_end(start: u32, end_digits: &str) -> Option<u32> {
    let modulus = 10_u32.checked_pow(end_digits.len().try_into().ok()?)?;
    Some(start - start % modulus + end_digits.parse::<u32>().ok()?)
}
