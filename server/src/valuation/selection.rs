//! Selects the listings that price a stamp in one condition and currency.

use std::collections::HashMap;

use chrono::NaiveDate;
use rust_decimal::Decimal;

use super::classification::ClassifiedListing;
use super::models::ExclusionReason;
use super::statistics::{PriceStatistics, calculate_inlier_range, calculate_statistics};
use crate::{exchange_rates::ExchangeRates, stamps::Condition};

pub const MIN_LISTING_COUNT: usize = 3;
const MAX_LISTINGS_PER_SELLER: usize = 3;

/// Converts listing prices to one currency with the rates of one date.
#[derive(Clone, Debug)]
pub struct PriceConverter {
    pub currency: String,
    pub rate_date: Option<NaiveDate>,
    pub rates: ExchangeRates,
}

#[derive(Debug, PartialEq)]
pub struct SelectionEntry<'listings> {
    pub listing: &'listings ClassifiedListing,
    /// `None` if the listing's currency is unconvertible.
    pub converted_price: Option<Decimal>,
    pub exclusion_reason: Option<ExclusionReason>,
}

#[derive(Debug, PartialEq)]
pub struct Selection<'listings> {
    /// Every listing, by ascending converted price.
    pub entries: Vec<SelectionEntry<'listings>>,
    /// Number of listings before the seller limit and the outlier test.
    pub eligible_count: usize,
    pub is_condition_fallback: bool,
    /// `None` if fewer than `MIN_LISTING_COUNT` prices are counted.
    pub statistics: Option<PriceStatistics>,
}

pub fn select_listings<'listings>(
    listings: &'listings [ClassifiedListing],
    condition: Condition,
    converter: &PriceConverter,
) -> Selection<'listings> {
    let mut entries: Vec<_> = listings
        .iter()
        .map(|listing| convert_listing(listing, converter))
        .collect();
    entries.sort_by_key(|entry| (entry.converted_price, &entry.listing.external_id));
    let is_condition_fallback = exclude_other_conditions(&mut entries, condition);
    let eligible_count = list_counted_prices(&entries).len();
    exclude_above_seller_limit(&mut entries);
    exclude_outliers(&mut entries);
    let prices = list_counted_prices(&entries);
    Selection {
        entries,
        eligible_count,
        is_condition_fallback,
        statistics: (prices.len() >= MIN_LISTING_COUNT)
            .then(|| calculate_statistics(&prices, &converter.currency)),
    }
}

fn convert_listing<'listings>(
    listing: &'listings ClassifiedListing,
    converter: &PriceConverter,
) -> SelectionEntry<'listings> {
    let PriceConverter {
        currency,
        rate_date,
        rates,
    } = converter;
    let converted_price =
        rates.convert_amount(listing.price, &listing.currency, currency, *rate_date);
    let currency_exclusion = converted_price
        .is_none()
        .then_some(ExclusionReason::UnconvertibleCurrency);
    SelectionEntry {
        listing,
        converted_price,
        exclusion_reason: listing.exclusion_reason.or(currency_exclusion),
    }
}

/// Returns whether the fallback conditions were needed.
fn exclude_other_conditions(entries: &mut [SelectionEntry], condition: Condition) -> bool {
    use Condition::{Damaged, Mint, Unknown, Used};
    let (preferred, fallback): (&[Condition], &[Condition]) = match condition {
        Mint => (&[Mint], &[Unknown]),
        Used => (&[Used], &[Unknown]),
        Damaged => (&[Damaged], &[Used, Unknown]),
        Unknown => (&[Mint, Used, Unknown], &[]),
    };
    let preferred_count = entries
        .iter()
        .filter(|entry| {
            entry.exclusion_reason.is_none() && preferred.contains(&entry.listing.condition)
        })
        .count();
    let is_fallback = preferred_count < MIN_LISTING_COUNT && !fallback.is_empty();
    let accepted = if is_fallback {
        [preferred, fallback].concat()
    } else {
        preferred.to_vec()
    };
    exclude_entries(entries, ExclusionReason::DifferentCondition, |entry| {
        !accepted.contains(&entry.listing.condition)
    });
    is_fallback
}

/// `entries` ascend by price, so each seller's lowest prices are the ones kept.
fn exclude_above_seller_limit(entries: &mut [SelectionEntry]) {
    let mut listing_counts: HashMap<&str, usize> = HashMap::new();
    exclude_entries(entries, ExclusionReason::SellerLimit, |entry| {
        entry
            .listing
            .seller_key
            .as_deref()
            .is_some_and(|seller_key| {
                let listing_count = listing_counts.entry(seller_key).or_default();
                *listing_count += 1;
                *listing_count > MAX_LISTINGS_PER_SELLER
            })
    });
}

fn exclude_outliers(entries: &mut [SelectionEntry]) {
    let prices = list_counted_prices(entries);
    if prices.len() >= MIN_LISTING_COUNT {
        let inlier_range = calculate_inlier_range(&prices);
        exclude_entries(entries, ExclusionReason::Outlier, |entry| {
            entry
                .converted_price
                .is_some_and(|price| !inlier_range.contains(&price))
        });
    }
}

/// Applies `is_excluded` to the entries that are still counted, in order.
fn exclude_entries<'listings>(
    entries: &mut [SelectionEntry<'listings>],
    reason: ExclusionReason,
    mut is_excluded: impl FnMut(&SelectionEntry<'listings>) -> bool,
) {
    for entry in entries {
        if entry.exclusion_reason.is_none() && is_excluded(entry) {
            entry.exclusion_reason = Some(reason);
        }
    }
}

fn list_counted_prices(entries: &[SelectionEntry]) -> Vec<Decimal> {
    let counted_entries = entries
        .iter()
        .filter(|entry| entry.exclusion_reason.is_none());
    counted_entries
        .filter_map(|entry| entry.converted_price)
        .collect()
}
