//! Finds face values whose currency unit is outside the vocabulary.

use std::sync::LazyLock;

use regex::Regex;
use rust_decimal::Decimal;

use super::terms::{Meaning, find_meaning};
use super::text::{PatternMatch, compile_pattern, find_matches, row_contains, split_words};
use super::vocabulary::units::NON_UNIT_WORDS;

/// Larger face values are nearly always multiples of 5.
const MAX_UNROUNDED_AMOUNT: u32 = 10;
/// A longer word before a condition is usually the subject: `Vostok 1 spacecraft MNH`.
const MAX_UNIT_LENGTH: usize = 5;

static NUMBER_WITH_WORD: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r" (?<amount>[1-9]\d{0,3}) ?(?<unit>[a-z]+)\b"));

#[derive(Debug)]
pub struct PossibleDenomination {
    pub amount: Decimal,
    pub unit: String,
}

/// `text` is a title without its labelled catalogue numbers, years and quantities.
pub fn find_possible_denominations(text: &str) -> Vec<PossibleDenomination> {
    find_matches(&NUMBER_WITH_WORD, text)
        .filter_map(|found| parse_possible_denomination(&found))
        .collect()
}

fn parse_possible_denomination(found: &PatternMatch) -> Option<PossibleDenomination> {
    let amount: u32 = found.get_group("amount").parse().ok()?;
    let unit = found.get_group("unit");
    let is_round = amount <= MAX_UNROUNDED_AMOUNT || amount.is_multiple_of(5);
    let is_unknown_word = find_meaning(unit).is_none() && !row_contains(NON_UNIT_WORDS, unit);
    (is_round && is_unknown_word && is_in_denomination_position(found)).then(|| {
        PossibleDenomination {
            amount: amount.into(),
            unit: unit.to_owned(),
        }
    })
}

/// Sellers write a face value after the year or number, or before the colour or condition.
fn is_in_denomination_position(found: &PatternMatch) -> bool {
    let follows_number = found.before.trim_end().ends_with('|');
    follows_number
        || match split_words(found.after).next().and_then(find_meaning) {
            Some(Meaning::Colour) => true,
            Some(Meaning::Condition(_) | Meaning::Grade) => {
                found.get_group("unit").len() <= MAX_UNIT_LENGTH
            }
            _ => false,
        }
}
