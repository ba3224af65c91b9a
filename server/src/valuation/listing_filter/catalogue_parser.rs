//! Reads catalogue numbers in the forms that sellers write them.

use std::collections::HashMap;
use std::sync::LazyLock;

use regex::Regex;

use super::catalogue::{CatalogueNumber, Label};
use super::denomination::starts_with_denomination;
use super::terms::{Meaning, find_meaning};
use super::text::{
    PatternMatch, SEPARATOR, compile_pattern, extract_matches, find_matches, normalize_text,
    split_row, split_words,
};
use super::vocabulary::catalogues::{CATALOGUES, NON_CATALOGUE_SUFFIXES};
use super::years::{expand_range_end, is_year};

/// The largest difference between two numbers that are read as a range or a list.
const MAX_RANGE_LENGTH: u32 = 300;
/// Longer numbers are stock numbers.
const MAX_NUMBER: u32 = 9999;
const MAX_ISSUER_WORD_COUNT: usize = 5;

static CATALOGUE_NAMES: LazyLock<HashMap<&str, &str>> = LazyLock::new(|| {
    let rows = CATALOGUES.iter();
    rows.flat_map(|(name, row)| split_row(row).map(|spelling| (spelling, *name)))
        .collect()
});

static LABELLED_NUMBER: LazyLock<Regex> = LazyLock::new(|| {
    let spellings: Vec<String> = CATALOGUES
        .iter()
        .flat_map(|(_, row)| split_row(row))
        .map(regex::escape)
        .collect();
    let catalogue = format!(
        r"\b(?<catalogue>{})[ .:-]*(?:catalog(?:ue)?|cat)?[ .]*(?:#|number|nos?|nr|n°|n\.)?",
        spellings.join("|")
    );
    compile_pattern(&format!(
        r"(?:{catalogue}|(?<marker>#|\b(?:no|nr|n ?°|n\.)))[ .:#]*(?<prefix>[a-z]{{1,3}}-?|(?:[bcejoq]|pa|rw) )?(?<number>\d+)(?<suffix>[a-z]{{1,2}}\d?\b)?"
    ))
});

static UNLABELLED_NUMBER: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"\b(?<prefix>pa |[a-z]{0,2})(?<number>[1-9]\d*)(?<suffix>[a-z]{1,2}\d?)?\b")
});

static NEXT_NUMBER: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"^(?<separator> ?(?:-|//?|,|&|\+|#|and|to|thru|through|bis|und|et) ?#?)[a-z]{0,2}(?<number>\d{1,4})[a-z]?\b",
    )
});

static SUFFIX_RANGE: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"^[-/][b-z](?: |,|$)"));

pub fn extract_labelled_numbers(text: &mut String) -> Vec<CatalogueNumber> {
    extract_matches(text, &LABELLED_NUMBER, SEPARATOR, |found| {
        parse_number(found, read_label(found)?)
    })
}

/// Extracts the numbers left in `text` after every other kind of number has been removed.
pub fn extract_unlabelled_numbers(text: &mut String) -> Vec<CatalogueNumber> {
    extract_matches(text, &UNLABELLED_NUMBER, SEPARATOR, |found| {
        let label = if is_issuer_or_empty(found.before) && starts_with_description(found.after) {
            Label::ImpliedScott
        } else {
            Label::Missing
        };
        parse_number(found, label)
    })
}

/// Parses the first number of a catalogue hint such as `Scott C3a` or `231`. The range of a whole
/// set identifies no stamp and gives `None`.
pub fn parse_hint(hint: &str) -> Option<CatalogueNumber> {
    let mut text = normalize_text(hint);
    let labelled_numbers = extract_labelled_numbers(&mut text);
    labelled_numbers
        .into_iter()
        .chain(extract_unlabelled_numbers(&mut text))
        .next()
        .filter(|number| number.next_number.is_none() || number.is_shade_pair())
}

fn read_label(found: &PatternMatch) -> Option<Label> {
    // Dealers end a title with their stock number.
    let may_be_stock_number = split_words(found.after).next().is_none()
        && found.get_group("prefix").len() + found.get_group("number").len() >= 4;
    match found.get_group("marker") {
        "" => CATALOGUE_NAMES
            .get(found.get_group("catalogue"))
            .map(|name| Label::Catalogue(name)),
        "#" if may_be_stock_number => Some(Label::Missing),
        "#" => Some(Label::ImpliedScott),
        _ => Some(Label::ImpliedNational),
    }
}

fn is_issuer_or_empty(text: &str) -> bool {
    let words: Vec<&str> = split_words(text)
        .filter(|word| !word.starts_with("stamp"))
        .take(MAX_ISSUER_WORD_COUNT + 1)
        .collect();
    text.is_empty() || find_meaning(&words.join(" ")) == Some(Meaning::Issuer)
}

/// Whether `text` starts with a colon, a denomination, a condition or a grade.
fn starts_with_description(text: &str) -> bool {
    let first_meaning = split_words(text).next().and_then(find_meaning);
    text.trim_start_matches([' ', ',', '-'])
        .starts_with([':', '¤'])
        || matches!(first_meaning, Some(Meaning::Condition(_) | Meaning::Grade))
}

fn parse_number(found: &PatternMatch, label: Label) -> Option<CatalogueNumber> {
    let number = found
        .get_group("number")
        .parse()
        .ok()
        .filter(|number| *number <= MAX_NUMBER)?;
    let suffix = found.get_group("suffix");
    if NON_CATALOGUE_SUFFIXES.contains(&suffix) {
        return None;
    }
    let next_number = if !suffix.is_empty() && SUFFIX_RANGE.is_match(found.after) {
        Some(number)
    } else {
        read_next_number(number, found.after)
            .filter(|next| *next > number && next - number <= MAX_RANGE_LENGTH)
    };
    Some(CatalogueNumber {
        label,
        prefix: found
            .get_group("prefix")
            .trim_end_matches([' ', '-'])
            .to_uppercase(),
        number,
        suffix: suffix.to_owned(),
        next_number,
    })
}

/// Reads the number that continues a range or list at the start of `text`: 622 for `620-22`.
fn read_next_number(first_number: u32, text: &str) -> Option<u32> {
    let found = find_matches(&NEXT_NUMBER, text).next()?;
    let (separator, digits) = (found.get_group("separator"), found.get_group("number"));
    let number: u32 = digits.parse().ok()?;
    let is_issue_year = separator.contains(' ') && is_year(number);
    if is_issue_year || starts_with_denomination(&text[separator.len()..]) {
        return None;
    }
    if separator.contains(['-', '/']) {
        expand_range_end(first_number, digits)
    } else {
        Some(number)
    }
}
