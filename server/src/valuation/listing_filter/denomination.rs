//! Face values in the notations that sellers use.

use std::collections::HashSet;
use std::sync::LazyLock;

use regex::Regex;
use rust_decimal::Decimal;

use super::text::{
    PatternMatch, compile_pattern, extract_matches, find_matches, row_contains, split_row,
};
use super::vocabulary::units::{AMBIGUOUS_LETTERS, MULTIPLIERS, NUMBER_WORDS, UNITS};
use super::years::is_year;

/// Replaces each extracted denomination, so that later steps can see where one stood.
pub const DENOMINATION_PLACEHOLDER: &str = " ¤ ";

const AMOUNT: &str = r"(?:(?:1?\d|22)[ -]?)?[13]/[24]|\d{1,9}(?:[.,]\d{1,3}){0,3}";
const PENCE_PER_SHILLING: u32 = 12;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Denomination {
    pub amount: Decimal,
    /// A spelling from `UNITS`, or `None` if the text names no known unit.
    pub unit: Option<&'static str>,
}

type NotationParser = fn(&PatternMatch) -> Option<Denomination>;

/// The notations in order of precedence.
static NOTATIONS: LazyLock<Vec<(Regex, NotationParser)>> = LazyLock::new(|| {
    let number_word = NUMBER_WORDS.map(|(word, _)| word).join("|");
    let notations: [(&str, NotationParser); 6] = [
        // `1f50`, `3$00`
        (
            r"\b(?<whole>\d{1,3})(?<unit>\$|[a-z]{1,2})(?<hundredths>\d\d)\b",
            parse_infix_unit,
        ),
        // `2/6`, `10/-`, `2s6d`
        (
            r"\b(?<shillings>\d\d?)(?:/[-=]|(?<separator>/|sh?[ .]*)(?<pence>\d\d?)[dp]?\b)",
            parse_shillings,
        ),
        // `$5`
        (
            &format!(r"(?<unit>\$|£|€|¥) ?(?<amount>{AMOUNT}|\.\d\d)"),
            parse_amount_and_unit,
        ),
        // `2c`, `2 1/2 pence`, `10+5 pf`
        (
            &format!(
                r"\b(?<amount>{AMOUNT})(?: ?\+ ?(?:{AMOUNT}))?(?<gap>[ -]?)(?<unit>[a-z]+\b|\$|€)"
            ),
            parse_trailing_unit,
        ),
        // `cent 30`, `l. 100`
        (
            &format!(r"\b(?:(?<unit>cent|lire|rs|chf)[ .]*|l\. ?)(?<amount>{AMOUNT})\b"),
            parse_amount_and_unit,
        ),
        // `two cents`, `halfpenny`, `penny`
        (
            &format!(
                r"\b(?:(?<words>(?:(?:{number_word})[ -]?(?:and (?:a |one[ -])?)?)+)(?<unit>cents?|pence|penny|shillings?|dollars?|pounds?|annas?|crown)|penny)\b"
            ),
            parse_number_words,
        ),
    ];
    notations
        .map(|(pattern, parse)| (compile_pattern(pattern), parse))
        .into()
});

static UNIT_SPELLINGS: LazyLock<HashSet<&str>> =
    LazyLock::new(|| UNITS.iter().flat_map(|row| split_row(row)).collect());

/// Extracts the face values from normalized `text`. The old value of a surcharge (`2c on 3c`) and
/// a charity premium (`3pf+2pf`) are removed but not returned.
pub fn extract_denominations(text: &mut String) -> Vec<Denomination> {
    let mut denominations = Vec::new();
    for (pattern, parse) in NOTATIONS.iter() {
        let values = extract_matches(text, pattern, DENOMINATION_PLACEHOLDER, |found| {
            let denomination = parse(found)?;
            Some((!is_secondary_value(found.before)).then_some(denomination))
        });
        denominations.extend(values.into_iter().flatten());
    }
    denominations
}

/// Parses the normalized denomination of a stamp, whose unit may be missing or unknown.
pub fn parse_denomination(text: &str) -> Option<Denomination> {
    let denominations = extract_denominations(&mut text.to_owned());
    denominations.first().copied().or_else(|| {
        let amount_text = text
            .split(|character: char| character.is_alphabetic() || character == '+')
            .next()?;
        Some(Denomination {
            amount: parse_amount(amount_text.trim())?,
            unit: None,
        })
    })
}

pub fn starts_with_denomination(text: &str) -> bool {
    NOTATIONS.iter().any(|(pattern, parse)| {
        let first_match = find_matches(pattern, text).next();
        first_match.is_some_and(|found| found.before.is_empty() && parse(&found).is_some())
    })
}

fn is_secondary_value(before: &str) -> bool {
    ["+", " on", " auf", " sur", " su"]
        .iter()
        .any(|link| before.trim_end().ends_with(link))
}

fn find_unit(spelling: &str) -> Option<&'static str> {
    UNIT_SPELLINGS.get(spelling).copied()
}

/// Parses `2 1/2`, `0,50` or `10,000`. A separator before three digits groups thousands.
fn parse_amount(text: &str) -> Option<Decimal> {
    if let Some((digits, denominator)) = text.split_once('/') {
        let (whole, numerator) = digits.split_at_checked(digits.len().checked_sub(1)?)?;
        let whole: u32 = whole.trim_end_matches([' ', '-']).parse().unwrap_or(0);
        let fraction = numerator
            .parse::<Decimal>()
            .ok()?
            .checked_div(denominator.parse().ok()?)?;
        return fraction.checked_add(whole.into());
    }
    match text.rsplit_once(['.', ',']) {
        Some((whole, decimals)) if decimals.len() < 3 => {
            format!("0{}.{decimals}", whole.replace(['.', ','], ""))
                .parse()
                .ok()
        }
        _ => text.replace(['.', ','], "").parse().ok(),
    }
}

fn parse_amount_and_unit(found: &PatternMatch) -> Option<Denomination> {
    Some(Denomination {
        amount: parse_amount(found.get_group("amount"))?,
        unit: find_unit(found.get_group("unit")),
    })
}

fn parse_infix_unit(found: &PatternMatch) -> Option<Denomination> {
    let amount = format!(
        "{}.{}",
        found.get_group("whole"),
        found.get_group("hundredths")
    );
    Some(Denomination {
        amount: amount.parse().ok()?,
        unit: Some(find_unit(found.get_group("unit"))?),
    })
}

fn parse_trailing_unit(found: &PatternMatch) -> Option<Denomination> {
    let spelling = found.get_group("unit");
    let denomination = parse_amount_and_unit(found)?;
    if let Some((_, factor)) = MULTIPLIERS.iter().find(|(word, _)| *word == spelling) {
        return Some(Denomination {
            amount: denomination.amount.checked_mul((*factor).into())?,
            unit: None,
        });
    }
    (denomination.unit.is_some() && !is_other_kind_of_number(found)).then_some(denomination)
}

/// Whether a whole number before a unit is a catalogue number with a suffix (`634d`) or a grade
/// (`17 F`), or a year before a name (`1840 Penny Black`). Large face values are round numbers.
fn is_other_kind_of_number(found: &PatternMatch) -> bool {
    let Ok(number) = found.get_group("amount").parse::<u32>() else {
        return false;
    };
    if found.get_group("gap").is_empty() {
        return number > 100 && !number.is_multiple_of(5);
    }
    row_contains(AMBIGUOUS_LETTERS, found.get_group("unit"))
        || (is_year(number) && !number.is_multiple_of(1000))
}

/// Whole shillings keep their unit; shillings with pence become pence.
fn parse_shillings(found: &PatternMatch) -> Option<Denomination> {
    let shillings: u32 = found.get_group("shillings").parse().ok()?;
    let Ok(pence) = found.get_group("pence").parse::<u32>() else {
        return Some(Denomination {
            amount: shillings.into(),
            unit: Some("s"),
        });
    };
    let is_fraction = found.get_group("separator") == "/"
        && matches!((shillings % 10, pence), (1, 2) | (1 | 3, 4));
    (!is_fraction && pence < PENCE_PER_SHILLING).then(|| Denomination {
        amount: (shillings * PENCE_PER_SHILLING + pence).into(),
        unit: Some("d"),
    })
}

fn parse_number_words(found: &PatternMatch) -> Option<Denomination> {
    let words = found
        .get_group("words")
        .replace('-', " ")
        .replace("one half", "half");
    let amount: Decimal = words
        .split(' ')
        .filter_map(|word| NUMBER_WORDS.iter().find(|(name, _)| *name == word))
        .map(|(_, value)| value)
        .sum();
    Some(match found.get_group("unit") {
        "" => Denomination {
            amount: Decimal::ONE,
            unit: Some("penny"),
        },
        "crown" => Denomination {
            amount: amount * Decimal::from(5 * PENCE_PER_SHILLING),
            unit: Some("d"),
        },
        spelling => Denomination {
            amount,
            unit: find_unit(spelling),
        },
    })
}
