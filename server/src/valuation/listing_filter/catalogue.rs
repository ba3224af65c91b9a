//! Catalogue numbers, and how those of a title compare with a stamp's hint.

use std::fmt;

use super::agreement::Agreement;
use super::vocabulary::catalogues::{GIBBONS, SCOTT};

/// A stock number is unlikely to fall this close to the hint by chance.
const MAX_NEIGHBOUR_DISTANCE: u32 = 15;
/// Smaller unlabelled numbers are usually counts or part of a subject, such as `Apollo 11`.
const MIN_UNLABELLED_NUMBER: u32 = 101;

/// What a title says about the catalogue of a number.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Label {
    /// `Scott 231`, `SG 8`.
    Catalogue(&'static str),
    /// `#231` or `US 231 used`, which on eBay US mean Scott.
    ImpliedScott,
    /// `No. 12`, `Nr. 12`: the seller's national catalogue.
    ImpliedNational,
    /// Possibly no catalogue number at all.
    Missing,
}

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct CatalogueNumber {
    pub label: Label,
    pub prefix: String,
    pub number: u32,
    pub suffix: String,
    /// The number that continues a range or list, as in `230-245` or `808, 809`.
    pub next_number: Option<u32>,
}

impl CatalogueNumber {
    /// The catalogue of a hint; Scott if it names none.
    pub fn get_catalogue(&self) -> &'static str {
        match self.label {
            Label::Catalogue(name) => name,
            _ => SCOTT,
        }
    }

    /// Whether this may be one stamp. Gibbons gives each shade its own number, and a seller who
    /// has not determined the shade cites both: `SG 43/44`.
    pub fn is_shade_pair(&self) -> bool {
        self.label == Label::Catalogue(GIBBONS) && self.next_number == Some(self.number + 1)
    }

    pub fn has_named_catalogue(&self) -> bool {
        matches!(self.label, Label::Catalogue(_))
    }

    /// Compares this hint with the `numbers` of a title, within the hint's catalogue only.
    pub fn compare_with(&self, numbers: &[Self]) -> Agreement {
        if self.is_among(numbers) {
            Agreement::Match
        } else if self.find_conflict(numbers).is_some() {
            Agreement::Conflict
        } else {
            Agreement::Unknown
        }
    }

    /// Returns the number that a title gives in place of this hint.
    pub fn find_conflict<'title>(&self, numbers: &'title [Self]) -> Option<&'title Self> {
        if self.is_among(numbers) {
            return None;
        }
        let is_scott = self.get_catalogue() == SCOTT;
        self.select_comparable(numbers)
            .find(|number| match number.label {
                Label::Catalogue(_) => true,
                Label::ImpliedScott => is_scott || self.is_neighbour(number),
                Label::ImpliedNational => !is_scott,
                Label::Missing => self.is_neighbour(number),
            })
    }

    fn is_among(&self, numbers: &[Self]) -> bool {
        self.select_comparable(numbers)
            .any(|number| self.is_same_number(number))
    }

    /// Selects the numbers labelled with this hint's catalogue or, failing that, with none.
    fn select_comparable<'title>(
        &self,
        numbers: &'title [Self],
    ) -> impl Iterator<Item = &'title Self> + use<'title> {
        let label = Label::Catalogue(self.get_catalogue());
        let is_catalogue_named = numbers.iter().any(|number| number.label == label);
        numbers.iter().filter(move |number| {
            number.label == label || !(is_catalogue_named || number.has_named_catalogue())
        })
    }

    fn is_same_number(&self, other: &Self) -> bool {
        // Sellers spell out the section of a national catalogue: `Poste aérienne n°15` is PA15.
        let is_prefix_omitted = other.label == Label::ImpliedNational && other.prefix.is_empty();
        (self.prefix == other.prefix || is_prefix_omitted)
            && (self.includes_number(other.number) || other.includes_number(self.number))
            && self.suffix == other.suffix
    }

    fn includes_number(&self, number: u32) -> bool {
        self.number == number || (self.is_shade_pair() && self.next_number == Some(number))
    }

    /// Whether the unlabelled `other` is close enough to this hint to be from its catalogue.
    pub fn is_neighbour(&self, other: &Self) -> bool {
        let may_be_scott = self.get_catalogue() == SCOTT && other.number >= MIN_UNLABELLED_NUMBER;
        self.prefix == other.prefix
            && self.number.abs_diff(other.number) <= MAX_NEIGHBOUR_DISTANCE
            && (!other.prefix.is_empty() || may_be_scott)
    }
}

impl fmt::Display for CatalogueNumber {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}{}{}", self.prefix, self.number, self.suffix)
    }
}
