//! Parses a listing title once, without reference to any stamp.

use std::ops::RangeInclusive;
use std::sync::LazyLock;

use regex::Regex;

use super::catalogue::{CatalogueNumber, Label};
use super::catalogue_parser::{extract_labelled_numbers, extract_unlabelled_numbers};
use super::denomination::{Denomination, extract_denominations};
use super::noise::{remove_full_dates, remove_noise};
use super::quantity::{
    extract_quantities, has_described_count, lists_catalogue_numbers, lists_denominations,
};
use super::terms::{ConditionTerm, Meaning, Term, find_terms};
use super::text::{compile_pattern, normalize_text, row_contains, split_words};
use super::unknown_unit::{PossibleDenomination, find_possible_denominations};
use super::vocabulary::german::{GERMAN_ABBREVIATIONS, GERMAN_WORDS};
use super::years::extract_years;
use crate::stamps::Condition;

/// `Galveston, TX`: where a cover was posted.
static US_TOWN: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"[a-z], (?:A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADL]|K[SY]|LA|M[ADENOST]|N[CDEJMVY]|OH|PA|RI|SD|T[NX]|UT|V[AT]|W[AIVY])\b",
    )
});

/// In a German title, `MH 12` is booklet (Markenheftchen) number 12.
static BOOKLET_NUMBER: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"\bmh ?\d{1,3}\b"));

#[derive(Debug)]
pub struct ParsedTitle {
    pub catalogue_numbers: Vec<CatalogueNumber>,
    pub denominations: Vec<Denomination>,
    /// Empty if `denominations` is not.
    pub possible_denominations: Vec<PossibleDenomination>,
    pub years: Vec<RangeInclusive<u32>>,
    pub terms: Vec<Term>,
    /// Whether a count, or a list of numbers or denominations, shows more than one stamp.
    pub counts_several_stamps: bool,
    pub counts_one_stamp: bool,
    pub has_mailing_place_or_date: bool,
    /// The normalized title without its numbers.
    pub remaining_text: String,
}

/// Each step removes what it has read, so the order of the steps is their precedence.
pub fn parse_title(title: &str) -> ParsedTitle {
    let mut text = normalize_text(title);
    let has_full_date = remove_full_dates(&mut text);
    remove_noise(&mut text);
    let is_booklet = BOOKLET_NUMBER.is_match(&text) && is_german(&text);
    let mut catalogue_numbers = extract_labelled_numbers(&mut text);
    let denominations = extract_denominations(&mut text);
    let years = extract_years(&mut text);
    let has_described_count = has_described_count(&text);
    let quantities = extract_quantities(&mut text);
    let possible_denominations = if denominations.is_empty() {
        find_possible_denominations(&text)
    } else {
        Vec::new()
    };
    catalogue_numbers.extend(extract_unlabelled_numbers(&mut text));
    let terms: Vec<Term> = find_terms(&text)
        .into_iter()
        .map(|term| resolve_abbreviation(term, &text))
        .collect();
    ParsedTitle {
        counts_one_stamp: quantities.contains(&1),
        counts_several_stamps: is_booklet
            || has_described_count
            || quantities.iter().any(|quantity| *quantity > 1)
            || lists_catalogue_numbers(&catalogue_numbers, &denominations)
            || lists_denominations(&text, &denominations),
        has_mailing_place_or_date: has_full_date || US_TOWN.is_match(title),
        terms,
        possible_denominations,
        catalogue_numbers,
        denominations,
        years,
        remaining_text: text,
    }
}

fn is_german(text: &str) -> bool {
    split_words(text).any(|word| row_contains(GERMAN_WORDS, word))
}

fn resolve_abbreviation(term: Term, text: &str) -> Term {
    match GERMAN_ABBREVIATIONS
        .iter()
        .find(|(phrase, _)| *phrase == term.phrase)
    {
        Some((_, meaning)) if is_german(text) => Term {
            meaning: *meaning,
            ..term
        },
        _ => term,
    }
}

impl ParsedTitle {
    pub fn has_term(&self, meaning: Meaning) -> bool {
        self.list_phrases(meaning).next().is_some()
    }

    pub fn list_phrases(&self, meaning: Meaning) -> impl Iterator<Item = &'static str> {
        self.terms
            .iter()
            .filter(move |term| term.meaning == meaning)
            .map(|term| term.phrase)
    }

    pub fn contains_any_word(&self, words: &[String]) -> bool {
        split_words(&self.remaining_text).any(|word| words.iter().any(|other| other == word))
    }

    pub fn has_catalogue_number(&self) -> bool {
        self.catalogue_numbers
            .iter()
            .any(|number| number.label != Label::Missing)
    }

    pub fn get_condition(&self) -> Condition {
        let states = |term| self.has_term(Meaning::Condition(term));
        if states(ConditionTerm::Damage) {
            return Condition::Damaged;
        }
        if states(ConditionTerm::CancelledToOrder) {
            return Condition::Used;
        }
        // A used stamp can be hinged too, so gum decides last.
        match (states(ConditionTerm::Mint), states(ConditionTerm::Used)) {
            (true, false) => Condition::Mint,
            (false, true) => Condition::Used,
            (false, false) if states(ConditionTerm::Postmark) => Condition::Used,
            (false, false) if states(ConditionTerm::Gum) || self.has_gum_symbol() => {
                Condition::Mint
            }
            // A final `o` is the catalogues' symbol for a postmark.
            (false, false) if self.remaining_text.ends_with(" o") => Condition::Used,
            _ => Condition::Unknown,
        }
    }

    /// One `*` or `**` is the catalogues' symbol for gum. More asterisks are decoration.
    fn has_gum_symbol(&self) -> bool {
        let runs = self.remaining_text.split(|character| character != '*');
        let runs: Vec<&str> = runs.filter(|run| !run.is_empty()).collect();
        matches!(runs[..], ["*" | "**"])
    }
}
