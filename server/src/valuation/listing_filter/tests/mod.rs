mod catalogue_numbers;
mod conditions;
mod covers;
mod denominations;
mod identity;
mod issuers;
mod marketplace_fields;
mod multiple_stamps;
mod not_genuine;
mod properties;
mod quantities;
mod vocabulary;

use super::{Classification, ListingFilter};
use crate::stamps::StampDetails;
use crate::valuation::models::ExclusionReason;
use crate::valuation::test_support::build_columbian;

/// A stamp of which only the issuer and the denomination are known.
fn build_stamp(country: &str, denomination: &str) -> StampDetails {
    StampDetails {
        country: country.into(),
        year: None,
        denomination: denomination.into(),
        colour: None,
        issue_name: None,
        catalogue_hint: None,
    }
}

fn build_stamp_with_hint(country: &str, denomination: &str, hint: &str) -> StampDetails {
    StampDetails {
        catalogue_hint: Some(hint.into()),
        ..build_stamp(country, denomination)
    }
}

fn classify_columbian(title: &str) -> Classification {
    ListingFilter::new(&build_columbian()).classify_title(title)
}

#[track_caller]
fn assert_reason(stamp: &StampDetails, expected: Option<ExclusionReason>, titles: &[&str]) {
    let filter = ListingFilter::new(stamp);
    let results = titles
        .iter()
        .map(|title| (title, filter.classify_title(title).exclusion_reason));
    let mismatches: Vec<_> = results.filter(|(_, actual)| *actual != expected).collect();
    assert!(
        mismatches.is_empty(),
        "expected {expected:?}, got {mismatches:?}"
    );
}

#[track_caller]
fn assert_comparable(stamp: &StampDetails, titles: &[&str]) {
    assert_reason(stamp, None, titles);
}

#[track_caller]
fn assert_different(stamp: &StampDetails, titles: &[&str]) {
    assert_reason(stamp, Some(ExclusionReason::DifferentStamp), titles);
}

/// Appends each fragment to a title that is comparable by itself.
#[track_caller]
fn assert_fragments(expected: Option<ExclusionReason>, fragments: &[&str]) {
    let titles: Vec<_> = fragments
        .iter()
        .map(|fragment| format!("US 1893 2c Columbian {fragment}"))
        .collect();
    let titles: Vec<_> = titles.iter().map(String::as_str).collect();
    assert_reason(&build_columbian(), expected, &titles);
}
