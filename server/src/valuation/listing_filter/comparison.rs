//! Compares the identity that a title states with the stamp being priced.

use super::agreement::{Agreement, compare_values};
use super::catalogue::CatalogueNumber;
use super::catalogue_parser::parse_hint;
use super::denomination_comparison::TargetDenomination;
use super::terms::{Meaning, Term, Variety};
use super::text::{find_synonyms, normalize_text, row_contains, split_row, split_words};
use super::title::{ParsedTitle, parse_title};
use super::vocabulary::colours::COLOUR_FAMILIES;
use super::vocabulary::issuers::{ISSUERS, SINGLE_NAME_ISSUERS};
use crate::stamps::StampDetails;

/// Catalogues disagree by a year on some issues.
const YEAR_TOLERANCE: u32 = 1;
/// Before this year an imperforate stamp is ordinary.
const FIRST_PERFORATED_ONLY_YEAR: i32 = 1880;
const MIN_ISSUE_WORD_LENGTH: usize = 4;
const GENERIC_ISSUE_WORDS: &str = "issue, series, stamp, stamps, postage, definitive, definitives, commemorative, anniversary, with, from";

/// The stamp's details in the parser's terms, prepared once for all listings.
pub struct TargetStamp {
    pub catalogue_hint: Option<CatalogueNumber>,
    denomination: TargetDenomination,
    year: Option<i32>,
    /// Numbers that a title of this stamp may show as a year, its catalogue number included.
    accepted_years: Vec<u32>,
    issuer_names: Vec<&'static str>,
    accepted_colours: Vec<&'static str>,
    country_words: Vec<String>,
    issue_words: Vec<String>,
    issue_terms: Vec<Term>,
}

impl TargetStamp {
    pub fn new(stamp: &StampDetails) -> Self {
        let issue_name = stamp.issue_name.as_deref().unwrap_or_default();
        let implied_variety = if stamp.denomination.contains(" on ") {
            "surcharge"
        } else {
            ""
        };
        let issue = parse_title(&format!("{issue_name} {implied_variety}"));
        let colour = parse_title(stamp.colour.as_deref().unwrap_or_default());
        let country = normalize_text(&stamp.country);
        let catalogue_hint = stamp.catalogue_hint.as_deref().and_then(parse_hint);
        let accepted_years = (stamp.year.map(i32::unsigned_abs).into_iter())
            .chain(issue.years.iter().map(|span| *span.start()))
            .chain(catalogue_hint.as_ref().map(|hint| hint.number))
            .collect();
        Self {
            catalogue_hint,
            denomination: TargetDenomination::new(&stamp.denomination),
            year: stamp.year,
            accepted_years,
            issuer_names: find_issuer_names(&country),
            accepted_colours: colour
                .list_phrases(Meaning::Colour)
                .flat_map(|name| find_synonyms(COLOUR_FAMILIES, name))
                .collect(),
            country_words: split_words(&country).map(str::to_owned).collect(),
            issue_words: split_words(&issue.remaining_text)
                .filter(|word| {
                    word.len() >= MIN_ISSUE_WORD_LENGTH && !row_contains(GENERIC_ISSUE_WORDS, word)
                })
                .map(str::to_owned)
                .collect(),
            issue_terms: issue.terms,
        }
    }

    /// Whether `term` only repeats the issue's name, as `block` does for Block Island Lighthouse.
    pub fn is_subject_term(&self, term: &Term) -> bool {
        term.meaning != Meaning::Group
            && term.meaning != Meaning::Colour
            && self.issue_terms.contains(term)
    }

    pub fn is_different_stamp(&self, title: &ParsedTitle) -> bool {
        let catalogue_agreement = self.compare_catalogue_number(title);
        if self.has_other_issuer(title) || self.has_other_variety(title, catalogue_agreement) {
            return true;
        }
        match catalogue_agreement {
            Agreement::Conflict => true,
            // The hint is a guess, so its number does not outweigh another amount of the same unit.
            Agreement::Match => {
                self.compare_denomination(title) == Agreement::Conflict
                    && title
                        .denominations
                        .iter()
                        .any(|other| self.denomination.has_unit_of(other))
            }
            Agreement::Unknown => {
                self.compare_denomination(title) == Agreement::Conflict
                    || self.compare_year(title) == Agreement::Conflict
                    || self.compare_colour(title) == Agreement::Conflict
            }
        }
    }

    /// Whether `title` names the catalogue number, or the denomination with the year or issue.
    pub fn is_identified_by(&self, title: &ParsedTitle) -> bool {
        self.compare_catalogue_number(title) == Agreement::Match
            || (self.compare_denomination(title) == Agreement::Match
                && (self.compare_year(title) == Agreement::Match
                    || contains_any(title, &self.issue_words)))
    }

    pub fn shares_word_with(&self, title: &ParsedTitle) -> bool {
        contains_any(title, &self.issue_words) || contains_any(title, &self.country_words)
    }

    pub fn compare_denomination(&self, title: &ParsedTitle) -> Agreement {
        self.denomination.compare_with(&title.denominations)
    }

    fn compare_catalogue_number(&self, title: &ParsedTitle) -> Agreement {
        self.catalogue_hint
            .as_ref()
            .map_or(Agreement::Unknown, |hint| {
                hint.compare_with(&title.catalogue_numbers)
            })
    }

    fn compare_year(&self, title: &ParsedTitle) -> Agreement {
        if self.year.is_none() {
            return Agreement::Unknown;
        }
        compare_values(title.years.iter(), |span| {
            let widened_span = span.start() - YEAR_TOLERANCE..=span.end() + YEAR_TOLERANCE;
            self.accepted_years
                .iter()
                .any(|year| widened_span.contains(year))
        })
    }

    fn compare_colour(&self, title: &ParsedTitle) -> Agreement {
        if self.accepted_colours.is_empty() {
            return Agreement::Unknown;
        }
        compare_values(title.list_phrases(Meaning::Colour), |colour| {
            self.accepted_colours.contains(&colour)
        })
    }

    /// Only an issuer that starts the title counts: a later one may be the stamp's subject.
    fn has_other_issuer(&self, title: &ParsedTitle) -> bool {
        let first_word = split_words(&title.remaining_text).next();
        !self.issuer_names.is_empty()
            && title
                .list_phrases(Meaning::Issuer)
                .any(|name| split_words(name).next() == first_word)
            && !title
                .list_phrases(Meaning::Issuer)
                .any(|name| self.issuer_names.contains(&name))
    }

    fn has_other_variety(&self, title: &ParsedTitle, catalogue_agreement: Agreement) -> bool {
        // Overprints, coils and imperforates have their own catalogue numbers.
        let is_number_unconfirmed = catalogue_agreement != Agreement::Match;
        let is_part_of_issue =
            |meaning| self.issue_terms.iter().any(|term| term.meaning == meaning);
        title.terms.iter().any(|term| match term.meaning {
            meaning if is_part_of_issue(meaning) => false,
            Meaning::Variety(Variety::Imperforate) => {
                is_number_unconfirmed
                    && self
                        .year
                        .is_some_and(|year| year >= FIRST_PERFORATED_ONLY_YEAR)
            }
            Meaning::Variety(Variety::Overprint | Variety::Coil) => is_number_unconfirmed,
            Meaning::Variety(Variety::Error | Variety::Perfin | Variety::Precancel) => true,
            _ => false,
        })
    }
}

fn contains_any(title: &ParsedTitle, words: &[String]) -> bool {
    split_words(&title.remaining_text).any(|word| words.iter().any(|other| other == word))
}

/// Returns no names for an issuer outside the vocabulary.
fn find_issuer_names(country: &str) -> Vec<&'static str> {
    let own_row = ISSUERS
        .iter()
        .find(|row| split_row(row).next() == Some(country));
    let mut names = own_row.map_or_else(
        || find_synonyms(ISSUERS, country),
        |row| split_row(row).collect(),
    );
    names.extend(split_row(SINGLE_NAME_ISSUERS).filter(|name| *name == country));
    names
}
