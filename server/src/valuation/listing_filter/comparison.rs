//! Compares the identity that a title states with the stamp being priced.

use super::agreement::{Agreement, compare_values};
use super::catalogue::CatalogueNumber;
use super::catalogue_parser::parse_hint;
use super::denomination_comparison::TargetDenomination;
use super::issuer::{MatchStrength, TargetIssuer};
use super::terms::{Meaning, Term, Variety};
use super::text::{find_synonyms, normalize_text, row_contains, split_words};
use super::title::{ParsedTitle, parse_title};
use super::vocabulary::colours::COLOUR_FAMILIES;
use crate::stamps::StampDetails;

/// Catalogues disagree by a year on some issues.
const YEAR_TOLERANCE: u32 = 1;
/// Before this year an imperforate stamp is ordinary.
const FIRST_PERFORATED_ONLY_YEAR: i32 = 1880;
const MIN_ISSUE_WORD_LENGTH: usize = 4;
const GENERIC_ISSUE_WORDS: &str = "issue, series, stamp, stamps, postage, definitive, definitives, commemorative, anniversary, with, from";

pub struct Comparison {
    pub is_different_stamp: bool,
    /// Whether the title names the catalogue number, or the denomination with the year or issue.
    pub identifies_stamp: bool,
    pub has_same_issuer_and_denomination: bool,
}

/// The stamp's details in the parser's terms, prepared once for all listings.
pub struct TargetStamp {
    pub catalogue_hint: Option<CatalogueNumber>,
    denomination: TargetDenomination,
    year: Option<i32>,
    /// The stamp's year and any in the name of its issue.
    accepted_years: Vec<u32>,
    issuer: TargetIssuer,
    accepted_colours: Vec<&'static str>,
    country_words: Vec<String>,
    denomination_words: Vec<String>,
    issue_words: Vec<String>,
    issue_terms: Vec<Term>,
}

impl TargetStamp {
    pub fn new(stamp: &StampDetails) -> Self {
        let issue = parse_issue(stamp);
        let colour = parse_title(stamp.colour.as_deref().unwrap_or_default());
        let country = normalize_text(&stamp.country);
        let catalogue_hint = stamp.catalogue_hint.as_deref().and_then(parse_hint);
        let accepted_years = (stamp.year.map(i32::unsigned_abs).into_iter())
            .chain(issue.years.iter().map(|span| *span.start()))
            .collect();
        Self {
            catalogue_hint,
            denomination: TargetDenomination::new(&stamp.denomination),
            year: stamp.year,
            accepted_years,
            issuer: TargetIssuer::new(&country, &issue),
            accepted_colours: colour
                .list_phrases(Meaning::Colour)
                .chain(issue.list_phrases(Meaning::Colour))
                .flat_map(|name| find_synonyms(COLOUR_FAMILIES, name))
                .collect(),
            country_words: split_words(&country).map(str::to_owned).collect(),
            denomination_words: split_words(&normalize_text(&stamp.denomination))
                .map(str::to_owned)
                .collect(),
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

    pub fn compare_with(&self, title: &ParsedTitle) -> Comparison {
        let number = self.compare_catalogue_number(title);
        let denomination = self.denomination.compare_with(title, &self.issue_words);
        let strength = self.measure_match(title, number, denomination);
        let has_other_issuer = self.issuer.conflicts_with(title, strength);
        Comparison {
            is_different_stamp: has_other_issuer
                || self.has_other_variety(title, number)
                || self.has_conflict(title, number, denomination),
            identifies_stamp: strength != MatchStrength::None,
            has_same_issuer_and_denomination: !has_other_issuer && denomination == Agreement::Match,
        }
    }

    pub fn shares_word_with(&self, title: &ParsedTitle) -> bool {
        title.contains_any_word(&self.issue_words) || title.contains_any_word(&self.country_words)
    }

    fn measure_match(
        &self,
        title: &ParsedTitle,
        number: Agreement,
        denomination: Agreement,
    ) -> MatchStrength {
        let has_number = number == Agreement::Match;
        let has_denomination_and_year =
            denomination == Agreement::Match && self.compare_year(title, 0) == Agreement::Match;
        if has_number && (has_denomination_and_year || title.contains_any_word(&self.issue_words)) {
            MatchStrength::Confirmed
        } else if has_number || self.is_described_by(title, denomination) {
            MatchStrength::Identified
        } else {
            MatchStrength::None
        }
    }

    fn has_conflict(
        &self,
        title: &ParsedTitle,
        number: Agreement,
        denomination: Agreement,
    ) -> bool {
        match number {
            Agreement::Conflict => true,
            // The hint is a guess, so its number does not outweigh another amount of the same unit.
            Agreement::Match => {
                denomination == Agreement::Conflict
                    && title
                        .denominations
                        .iter()
                        .any(|other| self.denomination.has_unit_of(other))
            }
            Agreement::Unknown => {
                denomination == Agreement::Conflict
                    || self.compare_year(title, YEAR_TOLERANCE) == Agreement::Conflict
                    || self.compare_colour(title) == Agreement::Conflict
            }
        }
    }

    /// Whether `title` names the denomination with the issue or the exact year.
    fn is_described_by(&self, title: &ParsedTitle, denomination: Agreement) -> bool {
        if !self.denomination.has_amount() {
            // Most stamps of a year share a denomination such as Forever, so the issue is required.
            return title.contains_any_word(&self.denomination_words)
                && title.contains_any_word(&self.issue_words);
        }
        denomination == Agreement::Match
            && (self.compare_year(title, 0) == Agreement::Match
                || title.contains_any_word(&self.issue_words))
    }

    fn compare_catalogue_number(&self, title: &ParsedTitle) -> Agreement {
        self.catalogue_hint
            .as_ref()
            .map_or(Agreement::Unknown, |hint| {
                hint.compare_with(&title.catalogue_numbers)
            })
    }

    fn compare_year(&self, title: &ParsedTitle, tolerance: u32) -> Agreement {
        if self.year.is_none() {
            return Agreement::Unknown;
        }
        let hint_number = self.catalogue_hint.as_ref().map(|hint| hint.number);
        compare_values(title.years.iter(), |span| {
            // The parser reads the catalogue number in `US 1890 MNH` as a year.
            let is_hint_number = hint_number.is_some_and(|number| *span == (number..=number));
            let widened_span = span.start() - tolerance..=span.end() + tolerance;
            is_hint_number
                || self
                    .accepted_years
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
            // A prefix, as in Scott J1, shows that the stamp is itself for a special service.
            Meaning::Variety(Variety::SpecialService) => {
                is_number_unconfirmed
                    && self
                        .catalogue_hint
                        .as_ref()
                        .is_none_or(|hint| hint.prefix.is_empty())
            }
            Meaning::Variety(Variety::Error | Variety::Perfin | Variety::Precancel) => true,
            _ => false,
        })
    }
}

/// A denomination such as `2c on 3c` makes the issue a surcharge, whatever its name.
fn parse_issue(stamp: &StampDetails) -> ParsedTitle {
    let issue_name = stamp.issue_name.as_deref().unwrap_or_default();
    if stamp.denomination.contains(" on ") {
        parse_title(&format!("{issue_name} surcharge"))
    } else {
        parse_title(issue_name)
    }
}
