use super::*;
use crate::{providers::market_source::Listing, stamps::Condition};

fn classify_in_category(title: &str, category_id: &str) -> Classification {
    let listing = Listing {
        title: title.into(),
        category_ids: vec![category_id.into()],
        ..Listing::default()
    };
    ListingFilter::new(&build_columbian()).classify_listing(&listing)
}

#[test]
fn category_excludes_a_listing_with_a_comparable_title() {
    let reasons = ["683", "689", "139792"]
        .map(|id| classify_in_category("2c Columbian", id).exclusion_reason);

    let expected = [
        ExclusionReason::MultipleStamps,
        ExclusionReason::PostalCover,
        ExclusionReason::NotGenuine,
    ];
    assert_eq!(reasons, expected.map(Some));
}

#[test]
fn category_supplies_a_condition_that_the_title_omits() {
    assert_eq!(
        classify_in_category("2c Columbian", "676").condition,
        Condition::Mint
    );
}

#[test]
fn condition_in_the_title_takes_precedence_over_the_category() {
    assert_eq!(
        classify_in_category("2c Columbian used", "676").condition,
        Condition::Used
    );
}

#[test]
fn listing_with_variations_is_multiple_stamps() {
    let listing = Listing {
        title: "2c Columbian".into(),
        has_variations: true,
        ..Listing::default()
    };

    let classification = ListingFilter::new(&build_columbian()).classify_listing(&listing);

    assert_eq!(
        classification.exclusion_reason,
        Some(ExclusionReason::MultipleStamps)
    );
}
