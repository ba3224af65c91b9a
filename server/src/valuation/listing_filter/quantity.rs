//! Reads how many stamps a title offers from its counts and its lists of numbers.

use std::sync::LazyLock;

use regex::Regex;

use super::catalogue::{CatalogueNumber, Label};
use super::denomination::Denomination;
use super::text::{SEPARATOR, compile_pattern, extract_matches};

/// Words that turn the preceding number into a count.
pub const COUNT_NOUNS: &str = "stamps|diff|different|values|vals?|pcs|pieces|count|werte|marken|stuck|\
    timbres|exemplaires|valeurs|valori|francobolli|sellos|valores|briefmarken|stuks|zegels|\
    postzegels|pezzi|esemplari|selos|units|pc|pk|pack";
const COUNT_WORDS: &str =
    "two|three|four|five|six|seven|eight|nine|ten|twelve|fifteen|twenty|fifty|hundred";
const COUNT_ADJECTIVES: &str = "used|unused|mint|mnh|mh|new|old|vintage|rare|postage|forever|us";

static QUANTITY: LazyLock<Regex> = LazyLock::new(|| {
    let patterns = [
        // `x10`, `qty 10`, `lot of 1`, `blk4`. A leading `X3` is a catalogue number.
        r"(?:[ (\[]x ?|\b(?:qty|quantity)(?: of)?[ .:=-]*|\b(?:lot of |set of |block|blk|pb|strip|pane))\d{1,3}\b",
        // `10x`, `5v`, `6 stamps`
        &format!(r"\b(?:\d{{1,3}}|\d000)(?: ?x|v|\+?[ -]?(?:{COUNT_NOUNS}))\b"),
        // A leading `(4)`
        r"^\(\d\d?\)",
    ];
    compile_pattern(&patterns.join("|"))
});

static DESCRIBED_COUNT: LazyLock<Regex> = LazyLock::new(|| {
    let patterns = [
        // `Ten unused Love stamps`: a leading count with a plural later in the title.
        format!(r"^(?:[2-9]|[1-9]\d|100|{COUNT_WORDS}) (?u:.*)\bstamps\b"),
        // `25 old used stamps`. Other numbers are more often catalogue numbers.
        format!(
            r"\b(?:[2-9]|[1-9][05]|[1-9]00|{COUNT_WORDS}) (?:(?:{COUNT_ADJECTIVES}) )*stamps\b"
        ),
        // `16 Forever stamps`, French `3 ex.`
        r"\b(?:[2-9]|[1-9]\d) (?:(?:usps|forever|postage) )+stamps\b".to_owned(),
        r"\b(?:[2-9]|[1-9]0) ?ex\.".to_owned(),
        // `(4) MNH`. At the end of a title, `(4)` may be a stock number.
        r"\((?:[2-9]|[1-5]0)\) (?:used|unused|mint|mnh)\b".to_owned(),
    ];
    compile_pattern(&patterns.join("|"))
});

/// `1c-10c` or `1c, 2c & 3c`, after the denominations have been replaced by their placeholder.
static DENOMINATION_LIST: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"¤ +(?:-|,|&|and|to|thru|¤) +¤"));

/// `1c green and 2c red`, likewise.
static DESCRIBED_DENOMINATION_LIST: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"¤[a-z ]* (?:&|and) [a-z ]*¤"));

pub fn extract_quantities(text: &mut String) -> Vec<u32> {
    extract_matches(text, &QUANTITY, SEPARATOR, |found| {
        found
            .get_text()
            .trim_matches(|character: char| !character.is_ascii_digit())
            .parse()
            .ok()
    })
}

pub fn has_described_count(text: &str) -> bool {
    DESCRIBED_COUNT.is_match(text)
}

/// `text` is the title from which `denominations` have been extracted.
pub fn lists_denominations(text: &str, denominations: &[Denomination]) -> bool {
    // Two amounts are not enough: one may be a price, or a catalogue number such as `30c`.
    let has_ascending_amounts = denominations.array_windows().any(|[first, second, third]| {
        first.unit == second.unit && first.amount < second.amount && second.amount < third.amount
    });
    has_ascending_amounts
        || denominations.array_windows().any(|[first, second]| {
            // In `2c black & red $5`, the amount in another unit is a price.
            let is_described_list =
                first.unit == second.unit && DESCRIBED_DENOMINATION_LIST.is_match(text);
            first != second && (is_described_list || DENOMINATION_LIST.is_match(text))
        })
}

/// Whether `numbers` hold a range, a list, or two numbers of one named catalogue.
pub fn lists_catalogue_numbers(
    numbers: &[CatalogueNumber],
    denominations: &[Denomination],
) -> bool {
    numbers.iter().any(|first| {
        let is_one_stamp = first.is_shade_pair() && has_one_amount(denominations);
        let is_other_stamp =
            |second: &CatalogueNumber| first.label == second.label && first.number != second.number;
        // `230 231 232`
        let is_next_in_list = |second: &CatalogueNumber| {
            second.label == Label::Missing
                && second.number == first.number + 1
                && first.is_neighbour(second)
        };
        (first.next_number.is_some() && !is_one_stamp)
            || (first.next_number.is_none() && numbers.iter().any(is_next_in_list))
            || (first.has_named_catalogue() && numbers.iter().any(is_other_stamp))
    })
}

fn has_one_amount(denominations: &[Denomination]) -> bool {
    denominations.first().is_some_and(|first| {
        denominations
            .iter()
            .all(|other| other.amount == first.amount)
    })
}
