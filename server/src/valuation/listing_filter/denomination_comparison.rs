//! Compares the denominations of a title with the stamp's.

use rust_decimal::Decimal;

use super::agreement::{Agreement, compare_values};
use super::denomination::{Denomination, parse_denomination};
use super::text::{find_synonyms, normalize_text, row_contains, split_row};
use super::title::ParsedTitle;
use super::vocabulary::units::{DOLLAR_AND_STERLING_UNITS, PRICE_UNITS, UNITS};

const FIRST_DECIMAL_PENNY_YEAR: u32 = 1971;

pub struct TargetDenomination {
    /// `None` for a stamp without a figure, such as Forever.
    denomination: Option<Denomination>,
    unit_spellings: Vec<&'static str>,
    accepts_unknown_units: bool,
}

impl TargetDenomination {
    pub fn new(text: &str) -> Self {
        let denomination = parse_denomination(&normalize_text(text));
        let unit = denomination.and_then(|denomination| denomination.unit);
        Self {
            denomination,
            unit_spellings: find_synonyms(UNITS, unit.unwrap_or_default()),
            accepts_unknown_units: !unit
                .is_some_and(|unit| row_contains(DOLLAR_AND_STERLING_UNITS, unit)),
        }
    }

    pub fn has_amount(&self) -> bool {
        self.denomination.is_some()
    }

    /// A word of `issue_words` is never read as an unknown unit: `Vostok 1 Gagarin`.
    pub fn compare_with(&self, title: &ParsedTitle, issue_words: &[String]) -> Agreement {
        let Some(denomination) = self.denomination else {
            return Agreement::Unknown;
        };
        if title.denominations.is_empty() && self.accepts_unknown_units {
            let face_values = title
                .possible_denominations
                .iter()
                .filter(|other| !issue_words.contains(&other.unit));
            return compare_values(face_values, |other| other.amount == denomination.amount);
        }
        let face_values = title
            .denominations
            .iter()
            .filter(|other| !self.is_price(other));
        compare_values(face_values, |other| {
            let is_same_unit = self.has_unit_of(other)
                || (is_old_pence(&denomination, title) && is_old_pence(other, title));
            let is_unit_missing = denomination.unit.is_none() || other.unit.is_none();
            (other.amount == denomination.amount && (is_same_unit || is_unit_missing))
                || (!is_same_unit && is_same_in_hundredths(other.amount, denomination.amount))
        })
    }

    pub fn has_unit_of(&self, other: &Denomination) -> bool {
        other
            .unit
            .is_some_and(|unit| self.unit_spellings.contains(&unit))
    }

    fn is_price(&self, other: &Denomination) -> bool {
        PRICE_UNITS.iter().any(|(symbols, face_units)| {
            other.unit.is_some_and(|unit| row_contains(symbols, unit))
                && !split_row(face_units).any(|unit| self.unit_spellings.contains(&unit))
        })
    }
}

/// Scott abbreviates the old penny as `p`, so `1p` is `1d` in a title with a pre-decimal year.
fn is_old_pence(denomination: &Denomination, title: &ParsedTitle) -> bool {
    matches!(denomination.unit, Some("d" | "p"))
        && title
            .years
            .iter()
            .any(|span| *span.end() < FIRST_DECIMAL_PENNY_YEAR)
}

/// `0,50 F` is `50c`.
fn is_same_in_hundredths(first: Decimal, second: Decimal) -> bool {
    let smaller = first.min(second);
    smaller < Decimal::ONE && smaller * Decimal::ONE_HUNDRED == first.max(second)
}
