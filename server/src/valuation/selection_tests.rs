use proptest::prelude::*;
use rust_decimal::{Decimal, dec};

use super::{
    classification::ClassifiedListing,
    models::ExclusionReason::{self, *},
    selection::{PriceConverter, Selection, select_listings},
    test_support::{build_comparable_listing, build_seeded_config},
};
use crate::stamps::Condition::{self, *};

fn select_in_usd(listings: &[ClassifiedListing], condition: Condition) -> Selection<'_> {
    let converter = PriceConverter {
        currency: "USD".into(),
        rate_date: None,
        rates: Default::default(),
    };
    select_listings(listings, condition, &converter)
}

fn build_used_listings(prices: &str) -> Vec<ClassifiedListing> {
    let prices = prices
        .split(' ')
        .map(|price| price.parse::<Decimal>().unwrap());
    prices
        .map(|price| build_comparable_listing(Used, price))
        .collect()
}

fn list_reasons(listings: &[ClassifiedListing]) -> Vec<Option<ExclusionReason>> {
    let entries = select_in_usd(listings, Used).entries;
    entries.iter().map(|entry| entry.exclusion_reason).collect()
}

/// Low, median, high and average.
fn format_figures(prices: &str) -> String {
    let figures = select_in_usd(&build_used_listings(prices), Used)
        .statistics
        .unwrap();
    format!(
        "{} {} {} {}",
        figures.low, figures.median, figures.high, figures.average
    )
}

/// Returns the conditions of the counted listings, and whether the fallback was used.
fn select_conditions(offered: &[Condition], chosen: Condition) -> (Vec<Condition>, bool) {
    let listings: Vec<_> = offered
        .iter()
        .zip(10..)
        .map(|(condition, price)| build_comparable_listing(*condition, price))
        .collect();
    let selection = select_in_usd(&listings, chosen);
    let counted_entries = selection
        .entries
        .iter()
        .filter(|entry| entry.exclusion_reason.is_none());
    (
        counted_entries
            .map(|entry| entry.listing.condition)
            .collect(),
        selection.is_condition_fallback,
    )
}

#[test]
fn three_prices_have_no_outlier() {
    assert_eq!(format_figures("1 2 5000"), "1.20 2.00 4000.40 1667.67");
}

#[test]
fn outlier_is_dropped_before_the_figures_are_computed() {
    assert_eq!(
        format_figures("0.99 1.25 1.50 2 24.99"),
        "1.07 1.38 1.85 1.44"
    );
}

#[test]
fn percentiles_interpolate_between_prices() {
    assert_eq!(
        format_figures("1 1 1.50 2 2 25 30 35 60 80"),
        "1.00 13.50 62.00 23.75"
    );
}

#[test]
fn outlier_bounds_are_inclusive() {
    assert_eq!(list_reasons(&build_used_listings("1 2 3 4 7"))[4], None);
    assert_eq!(
        list_reasons(&build_used_listings("1 2 3 4 7.01"))[4],
        Some(Outlier)
    );
}

#[test]
fn two_prices_give_no_estimate() {
    assert_eq!(
        select_in_usd(&build_used_listings("1 2"), Used).statistics,
        None
    );
}

#[test]
fn three_listings_of_the_chosen_condition_need_no_fallback() {
    assert_eq!(
        select_conditions(&[Used, Used, Used, Unknown, Mint], Used),
        (vec![Used; 3], false)
    );
}

#[test]
fn fallback_never_mixes_mint_and_used() {
    let offered = [Mint, Used, Damaged, Unknown];

    assert_eq!(
        select_conditions(&offered, Used),
        (vec![Used, Unknown], true)
    );
    assert_eq!(
        select_conditions(&offered, Mint),
        (vec![Mint, Unknown], true)
    );
}

#[test]
fn fallback_for_damaged_adds_used_listings() {
    assert_eq!(
        select_conditions(&[Mint, Used, Damaged, Unknown], Damaged),
        (vec![Used, Damaged, Unknown], true)
    );
}

#[test]
fn unknown_condition_uses_every_undamaged_listing() {
    assert_eq!(
        select_conditions(&[Mint, Used, Damaged, Unknown], Unknown),
        (vec![Mint, Used, Unknown], false)
    );
}

#[test]
fn only_a_sellers_three_lowest_prices_count() {
    let mut listings = build_used_listings("4 3 2 1");
    for listing in &mut listings {
        listing.seller_key = Some("dealer".into());
    }

    assert_eq!(
        list_reasons(&listings),
        [None, None, None, Some(SellerLimit)]
    );
}

#[test]
fn listings_without_a_seller_are_distinct() {
    assert_eq!(list_reasons(&build_used_listings("1 2 3 4")), [None; 4]);
}

#[test]
fn listing_in_a_currency_without_a_rate_is_excluded() {
    let listing = ClassifiedListing {
        currency: "RUB".into(),
        ..build_comparable_listing(Used, 100)
    };

    assert_eq!(list_reasons(&[listing]), [Some(UnconvertibleCurrency)]);
}

fn generate_condition() -> impl Strategy<Value = Condition> {
    prop::sample::select(vec![Mint, Used, Damaged, Unknown])
}

fn generate_listings() -> impl Strategy<Value = Vec<ClassifiedListing>> {
    let cents = prop_oneof![1..10_i64, 1..1_000_i64, 1..100_000_000_i64];
    let listing = (generate_condition(), cents, prop::option::of("[abc]")).prop_map(
        |(condition, cents, seller_key)| ClassifiedListing {
            seller_key,
            ..build_comparable_listing(condition, Decimal::from(cents) * dec!(0.01))
        },
    );
    prop::collection::vec(listing, 0..40)
}

proptest! {
    #![proptest_config(build_seeded_config())]

    #[test]
    fn median_is_between_low_and_high(
        listings in generate_listings(),
        condition in generate_condition(),
    ) {
        let statistics = select_in_usd(&listings, condition).statistics;

        prop_assume!(statistics.is_some());
        let figures = statistics.unwrap();
        prop_assert!(figures.low <= figures.median && figures.median <= figures.high);
    }

    #[test]
    fn three_eligible_listings_always_give_an_estimate(
        listings in generate_listings(),
        condition in generate_condition(),
    ) {
        let selection = select_in_usd(&listings, condition);

        prop_assert_eq!(selection.statistics.is_some(), selection.eligible_count >= 3);
    }

    #[test]
    fn listing_order_does_not_matter(
        (listings, shuffled_listings) in generate_listings()
            .prop_flat_map(|listings| (Just(listings.clone()), Just(listings).prop_shuffle())),
        condition in generate_condition(),
    ) {
        prop_assert_eq!(
            select_in_usd(&shuffled_listings, condition),
            select_in_usd(&listings, condition)
        );
    }
}
