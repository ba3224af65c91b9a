//! Merges search results and classifies each listing against the stamp.

use std::collections::{BTreeMap, HashSet};

use diesel::prelude::*;
use rust_decimal::Decimal;

use super::listing_filter::ListingFilter;
use super::models::ExclusionReason;
use crate::{
    providers::market_source::Listing,
    schema::similar_listings,
    stamps::{Condition, StampDetails},
};

/// One listing's number could be a typing error.
const MIN_SUGGESTION_LISTING_COUNT: usize = 2;

/// A listing with the filter's result, which depends on neither currency nor chosen condition.
#[derive(Clone, Debug, HasQuery, Insertable, PartialEq)]
#[diesel(table_name = similar_listings)]
pub struct ClassifiedListing {
    pub external_id: String,
    pub title: String,
    pub price: Decimal,
    pub currency: String,
    pub image_url: Option<String>,
    pub item_url: String,
    pub seller_key: Option<String>,
    pub condition: Condition,
    pub exclusion_reason: Option<ExclusionReason>,
}

#[derive(Clone, Copy, Eq, PartialEq)]
pub enum QueryKind {
    Original,
    /// Fewer words match more stamps, so a result must identify this one itself.
    Shortened,
}

/// The distinct listings of all searches for one stamp.
pub struct SearchResults {
    pub listings: Vec<ClassifiedListing>,
    filter: ListingFilter,
    external_ids: HashSet<String>,
    /// For each single of the stamp's denomination, the number that it gives in place of the hint.
    conflicting_numbers: Vec<Option<String>>,
}

impl SearchResults {
    pub fn new(stamp: &StampDetails) -> Self {
        Self {
            listings: Vec::new(),
            filter: ListingFilter::new(stamp),
            external_ids: HashSet::new(),
            conflicting_numbers: Vec::new(),
        }
    }

    pub fn add_listings(&mut self, listings: Vec<Listing>, query_kind: QueryKind) {
        for listing in listings {
            if self.external_ids.insert(listing.external_id.clone()) {
                self.add_listing(listing, query_kind);
            }
        }
    }

    /// Returns the other catalogue number that most singles of the stamp's denomination share.
    pub fn suggest_catalogue_hint(&self) -> Option<String> {
        let mut listing_counts: BTreeMap<&String, usize> = BTreeMap::new();
        for number in self.conflicting_numbers.iter().flatten() {
            *listing_counts.entry(number).or_default() += 1;
        }
        let majority = (self.conflicting_numbers.len() / 2 + 1).max(MIN_SUGGESTION_LISTING_COUNT);
        let (number, _) = listing_counts
            .into_iter()
            .find(|(_, count)| *count >= majority)?;
        Some(number.clone())
    }

    fn add_listing(&mut self, listing: Listing, query_kind: QueryKind) {
        let classification = self.filter.classify_listing(&listing);
        if query_kind == QueryKind::Shortened && !classification.identifies_stamp {
            return;
        }
        if classification.is_single_of_denomination {
            self.conflicting_numbers
                .push(classification.conflicting_catalogue_number);
        }
        self.listings.push(ClassifiedListing {
            external_id: listing.external_id,
            title: listing.title,
            price: listing.price,
            currency: listing.currency,
            image_url: listing.image_url,
            item_url: listing.item_url,
            seller_key: listing.seller_key,
            condition: classification.condition,
            exclusion_reason: classification.exclusion_reason,
        });
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::valuation::test_support::build_columbian;

    fn build_listings(titles: &[&str]) -> Vec<Listing> {
        let build_listing = |(index, title): (usize, &&str)| Listing {
            external_id: index.to_string(),
            title: title.to_string(),
            ..Listing::default()
        };
        titles.iter().enumerate().map(build_listing).collect()
    }

    fn collect_results(titles: &[&str], query_kind: QueryKind) -> SearchResults {
        let mut results = SearchResults::new(&build_columbian());
        results.add_listings(build_listings(titles), query_kind);
        results
    }

    fn suggest_hint(titles: &[&str]) -> Option<String> {
        collect_results(titles, QueryKind::Original).suggest_catalogue_hint()
    }

    #[test]
    fn searches_merge_by_external_id() {
        let mut results = collect_results(&["Scott 231"], QueryKind::Original);

        results.add_listings(
            build_listings(&["Scott 231", "Scott 231"]),
            QueryKind::Shortened,
        );

        assert_eq!(results.listings.len(), 2);
    }

    #[test]
    fn result_of_the_shortened_query_must_identify_the_stamp() {
        let results = collect_results(&["US 2c used", "US 1893 2c used"], QueryKind::Shortened);

        let titles: Vec<_> = results
            .listings
            .iter()
            .map(|listing| &listing.title)
            .collect();
        assert_eq!(titles, ["US 1893 2c used"]);
    }

    #[test]
    fn number_shared_by_most_singles_is_suggested() {
        let hint = suggest_hint(&["Scott 233 2c", "US #233 2c", "US 2c Columbian"]);

        assert_eq!(hint.as_deref(), Some("Scott 233"));
    }

    #[test]
    fn number_without_a_majority_is_not_suggested() {
        assert_eq!(
            suggest_hint(&["Scott 233 2c", "Scott 233 2c", "Scott 220 2c", "US 2c"]),
            None
        );
    }

    #[test]
    fn another_issuers_number_is_not_suggested() {
        assert_eq!(suggest_hint(&["Canada Scott 36 2c", "Canada #36 2c"]), None);
    }

    #[test]
    fn multiples_and_other_denominations_do_not_support_a_suggestion() {
        assert_eq!(
            suggest_hint(&["Scott 233 2c", "Scott 233 2c pair", "Scott 233 4c"]),
            None
        );
    }
}
