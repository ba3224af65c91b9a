use super::*;
use ExclusionReason::MultipleStamps;

#[test]
fn count_before_described_stamps_is_multiple_stamps() {
    assert_fragments(
        Some(MultipleStamps),
        &[
            "25 old used stamps",
            "five mint stamps",
            "16 postage stamps",
        ],
    );
}

#[test]
fn count_notations_are_multiple_stamps() {
    assert_fragments(
        Some(MultipleStamps),
        &[
            "×4",
            "10-pack",
            "quantity: 6",
            "1000 pcs",
            "3 ex.",
            "(4) MNH",
        ],
    );
}

#[test]
fn catalogue_number_before_described_stamps_is_not_a_count() {
    assert_comparable(&build_columbian(), &["US 231 used stamps 2c Columbian"]);
}

#[test]
fn consecutive_numbers_are_multiple_stamps() {
    assert_fragments(Some(MultipleStamps), &["231 232 233", "Scott 231 thru 240"]);
}

#[test]
fn three_ascending_denominations_are_multiple_stamps() {
    assert_fragments(Some(MultipleStamps), &["violet 3c green 4c blue"]);
}
