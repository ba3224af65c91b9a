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

#[test]
fn adjacent_gibbons_numbers_with_one_denomination_are_one_stamp() {
    for hint in ["SG 43", "SG 44", "SG 43/44"] {
        assert_comparable(
            &build_stamp_with_hint("Great Britain", "1d", hint),
            &["GB 1d red SG 43/44", "Penny Red SG43-4"],
        );
    }
}

#[test]
fn adjacent_gibbons_numbers_without_a_denomination_are_a_set() {
    assert_reason(
        &build_stamp_with_hint("Great Britain", "1d", "SG 430"),
        Some(ExclusionReason::MultipleStamps),
        &["GB Wembley SG 430/1 MNH"],
    );
}

#[test]
fn hint_that_is_the_range_of_a_set_is_ignored() {
    assert_comparable(
        &build_stamp_with_hint("United States", "2c", "Scott 230-245"),
        &["US Scott 231 2c used"],
    );
}

#[test]
fn national_number_may_omit_the_prefix_of_its_section() {
    assert_comparable(
        &build_stamp_with_hint("France", "50f", "Yvert PA 15"),
        &["France Poste Aérienne n°15 neuf"],
    );
}

#[test]
fn unlabelled_number_of_the_same_section_is_a_different_stamp() {
    assert_different(
        &build_stamp_with_hint("France", "50f", "Yvert PA 15"),
        &["France PA 14 50f neuf", "Timbre 50f PA14"],
    );
}

#[test]
fn number_before_mounted_mint_is_not_a_measurement() {
    assert_different(
        &build_stamp_with_hint("Great Britain", "6d", "SG 245"),
        &["GB SG 249 MM"],
    );
}

#[test]
fn ordinal_is_not_a_catalogue_number() {
    assert_comparable(&build_columbian(), &["US 400th used Columbian"]);
}

#[test]
fn hint_that_resembles_a_year_matches_only_that_number() {
    let stamp = StampDetails {
        year: Some(1981),
        ..build_stamp_with_hint("United States", "18c", "Scott 1890")
    };

    assert_comparable(&stamp, &["US 1890 18c MNH"]);
    assert_different(&stamp, &["US 1891 18c MNH", "US 1890-93 18c MNH"]);
}
