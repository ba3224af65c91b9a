//! Decides whether a listing offers one genuine copy of a stamp, and in which condition.
//!
//! `title` parses, `comparison` compares the result with the stamp, and `vocabulary` holds the
//! words. A title with no evidence against it is comparable.

mod agreement;
mod catalogue;
mod catalogue_parser;
mod categories;
mod comparison;
mod denomination;
mod denomination_comparison;
mod issuer;
mod noise;
mod quantity;
mod terms;
#[cfg(test)]
mod tests;
mod text;
mod title;
mod unknown_unit;
mod vocabulary;
mod years;

use self::categories::{CONDITION_CATEGORIES, EXCLUDED_CATEGORIES, find_category_value};
use self::comparison::TargetStamp;
use self::terms::Meaning;
use self::title::{ParsedTitle, parse_title};
use crate::providers::market_source::Listing;
use crate::stamps::{Condition, StampDetails};
use crate::valuation::models::ExclusionReason;

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Classification {
    /// `None` for a comparable listing.
    pub exclusion_reason: Option<ExclusionReason>,
    /// `Unknown` if the title states none.
    pub condition: Condition,
    /// Whether the title names the catalogue number, or the denomination with the year or issue.
    pub identifies_stamp: bool,
    /// Whether the listing is a single of the stamp's issuer and denomination, whatever its number.
    pub is_single_of_denomination: bool,
    /// The number that the title gives in place of the stamp's hint, such as `Scott 233`.
    pub conflicting_catalogue_number: Option<String>,
}

pub struct ListingFilter {
    stamp: TargetStamp,
}

impl ListingFilter {
    pub fn new(stamp: &StampDetails) -> Self {
        Self {
            stamp: TargetStamp::new(stamp),
        }
    }

    /// Adds the evidence of the listing's primary category and variations to that of its title.
    pub fn classify_listing(&self, listing: &Listing) -> Classification {
        let mut classification = self.classify_title(&listing.title);
        let category_id = listing.category_ids.first().map_or("", String::as_str);
        let buyers_choice = listing
            .has_variations
            .then_some(ExclusionReason::MultipleStamps);
        if let Some(reason) =
            find_category_value(EXCLUDED_CATEGORIES, category_id).or(buyers_choice)
        {
            classification.exclusion_reason.get_or_insert(reason);
            classification.is_single_of_denomination = false;
        }
        if classification.condition == Condition::Unknown
            && let Some(condition) = find_category_value(CONDITION_CATEGORIES, category_id)
        {
            classification.condition = condition;
        }
        classification
    }

    pub fn classify_title(&self, title: &str) -> Classification {
        let mut title = parse_title(title);
        title.terms.retain(|term| !self.stamp.is_subject_term(term));
        let condition = title.get_condition();
        let format_exclusion = find_format_exclusion(&title, condition);
        let comparison = self.stamp.compare_with(&title);
        let is_different_stamp =
            comparison.is_different_stamp || self.is_unrelated(&title, condition);
        Classification {
            exclusion_reason: format_exclusion
                .or(is_different_stamp.then_some(ExclusionReason::DifferentStamp)),
            condition,
            identifies_stamp: comparison.identifies_stamp,
            is_single_of_denomination: format_exclusion.is_none()
                && comparison.has_same_issuer_and_denomination,
            conflicting_catalogue_number: self.format_conflicting_number(&title),
        }
    }

    /// Whether the title says nothing about stamps in general or this one in particular.
    fn is_unrelated(&self, title: &ParsedTitle, condition: Condition) -> bool {
        !describes_stamp(title, condition)
            && title.years.is_empty()
            && title
                .terms
                .iter()
                .all(|term| term.meaning == Meaning::Colour)
            && !self.stamp.shares_word_with(title)
    }

    fn format_conflicting_number(&self, title: &ParsedTitle) -> Option<String> {
        let hint = self.stamp.catalogue_hint.as_ref()?;
        let number = hint.find_conflict(&title.catalogue_numbers)?;
        Some(format!("{} {number}", hint.get_catalogue()))
    }
}

fn find_format_exclusion(title: &ParsedTitle, condition: Condition) -> Option<ExclusionReason> {
    if is_not_genuine(title, condition) {
        Some(ExclusionReason::NotGenuine)
    } else if is_postal_cover(title, condition) {
        Some(ExclusionReason::PostalCover)
    } else if has_multiple_stamps(title) {
        Some(ExclusionReason::MultipleStamps)
    } else {
        None
    }
}

fn is_not_genuine(title: &ParsedTitle, condition: Condition) -> bool {
    title.has_term(Meaning::NotGenuine)
        || (title.has_term(Meaning::PossibleMerchandise) && condition == Condition::Unknown)
}

/// An event cover's title gives an occasion, place or date where a stamp's gives a face value.
fn is_postal_cover(title: &ParsedTitle, condition: Condition) -> bool {
    let names_occasion = title.has_term(Meaning::PossibleCover)
        && title.denominations.is_empty()
        && condition != Condition::Mint;
    let names_mailing = title.has_mailing_place_or_date && !describes_stamp(title, condition);
    title.has_term(Meaning::Cover) || names_occasion || names_mailing
}

fn has_multiple_stamps(title: &ParsedTitle) -> bool {
    let offers_single = title.counts_one_stamp || title.has_term(Meaning::Single);
    let is_lot = title.has_term(Meaning::PossibleLot) && !title.has_catalogue_number();
    title.counts_several_stamps
        || title.has_term(Meaning::Multiple)
        || ((is_lot || title.has_term(Meaning::Group)) && !offers_single)
}

fn describes_stamp(title: &ParsedTitle, condition: Condition) -> bool {
    condition != Condition::Unknown
        || !title.denominations.is_empty()
        || title.has_catalogue_number()
}
