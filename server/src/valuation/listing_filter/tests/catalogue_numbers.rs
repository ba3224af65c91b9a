use super::*;

#[test]
fn another_number_of_the_same_catalogue_is_a_different_stamp() {
    assert_different(
        &build_columbian(),
        &[
            "US 1893 2c Columbian Scott 233",
            "US Sc#233",
            "US Scott Catalog No. 233",
        ],
    );
}

#[test]
fn number_without_a_catalogue_name_is_read_as_scott() {
    assert_different(
        &build_columbian(),
        &[
            "US #233 Columbian",
            "US 233 used",
            "US 231c used 2c",
            "US Stamp 372 2c",
            "372: Columbian",
            "233 VF Columbian",
        ],
    );
}

#[test]
fn unlabelled_number_close_to_the_hint_is_a_different_stamp() {
    assert_different(&build_columbian(), &["Columbian Exposition 233 nice"]);
}

#[test]
fn prefix_and_suffix_letters_are_significant() {
    assert_different(
        &build_stamp_with_hint("United States", "24c", "Scott C3"),
        &["Scott C3a", "Scott 3"],
    );
}

#[test]
fn prefix_may_be_detached() {
    assert_comparable(
        &build_stamp_with_hint("United States", "24c", "Scott C3"),
        &["Scott C-3", "Scott C 3"],
    );
}

#[test]
fn number_of_another_catalogue_is_no_evidence() {
    assert_comparable(
        &build_columbian(),
        &[
            "US 2c Columbian SG 236",
            "USA MiNr. 74 2c",
            "231 VF 2c (Yvert 82)",
        ],
    );
}

#[test]
fn hash_number_is_not_compared_with_another_catalogue() {
    assert_comparable(
        &build_stamp_with_hint("Great Britain", "1d", "SG 43"),
        &["GB #33 1d used"],
    );
}

#[test]
fn national_number_marker_is_compared_with_a_national_catalogue() {
    assert_different(
        &build_stamp_with_hint("France", "10c", "Yvert 129"),
        &["France n°130 oblitéré"],
    );
}

#[test]
fn stock_numbers_are_not_catalogue_numbers() {
    assert_comparable(
        &build_columbian(),
        &[
            "US 2c Columbian used #48213",
            "US 2c Columbian used #A482",
            "K482 US 2c Columbian",
            "[482] US 2c Columbian",
        ],
    );
}

#[test]
fn range_or_list_of_numbers_is_multiple_stamps() {
    assert_reason(
        &build_columbian(),
        Some(ExclusionReason::MultipleStamps),
        &[
            "Sc 230-245",
            "Sc 231 - 33",
            "SG 450/2",
            "#231, 232",
            "#231 #232",
            "US 230-237 used",
            "Scott 231a-d",
        ],
    );
}

#[test]
fn year_or_denomination_after_a_number_is_not_a_range() {
    assert_comparable(
        &build_columbian(),
        &[
            "Scott 231 - 1893 Columbian",
            "Scott 231-2c Columbian",
            "#231, 2 cent Columbian",
        ],
    );
}

#[test]
fn matching_number_outweighs_another_year() {
    assert_comparable(&build_columbian(), &["Scott 231 Columbian 1992"]);
}

#[test]
fn matching_number_does_not_outweigh_another_amount() {
    assert_different(&build_columbian(), &["Scott 231 4c Columbian"]);
}

#[test]
fn person_named_scott_is_not_the_catalogue() {
    assert_comparable(
        &build_stamp_with_hint("United States", "24c", "Scott 153"),
        &["US Winfield Scott 24c used"],
    );
}

#[test]
fn conflicting_number_is_reported_with_its_catalogue() {
    let classification = classify_columbian("US #c3a 2c");

    assert_eq!(
        classification.conflicting_catalogue_number.as_deref(),
        Some("Scott C3a")
    );
}
