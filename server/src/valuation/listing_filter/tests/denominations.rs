use super::*;

/// Asserts a match, which is more than the absence of a conflict.
#[track_caller]
fn assert_same_denomination(denomination: &str, titles: &[&str]) {
    let filter = ListingFilter::new(&build_stamp("Utopia", denomination));
    let mismatches: Vec<_> = titles
        .iter()
        .filter(|title| !filter.classify_title(title).is_single_of_denomination)
        .collect();
    assert!(
        mismatches.is_empty(),
        "{denomination} does not match {mismatches:?}"
    );
}

#[test]
fn spellings_of_a_unit_match() {
    assert_same_denomination(
        "2c",
        &[
            "2¢", "2 cents", "2-cent", "2 c.", "Two Cent", "cent 2", "$0.02",
        ],
    );
}

#[test]
fn fraction_notations_match() {
    assert_same_denomination("2½d", &["2 1/2d", "21/2d", "2.5d", "two and a half pence"]);
}

#[test]
fn halfpenny_notations_match() {
    assert_same_denomination("½d", &["1/2d", "halfpenny", "half penny", "SG 12 ½d"]);
}

#[test]
fn penny_alone_is_one_penny() {
    assert_same_denomination("1d", &["Penny Black"]);
}

#[test]
fn shilling_notations_match() {
    assert_same_denomination("10s", &["10/-", "10sh", "ten shillings"]);
}

#[test]
fn shillings_with_pence_are_one_denomination() {
    assert_same_denomination("2s6d", &["2/6", "2/6d", "2sh6p", "half crown"]);
}

#[test]
fn unit_in_place_of_the_decimal_point_matches() {
    assert_same_denomination("1.50f", &["1f50", "1,50 Fr"]);
}

#[test]
fn thousands_notations_match() {
    assert_same_denomination("20000m", &["20,000 Mark", "20.000 M", "20 Tsd"]);
}

#[test]
fn charity_premium_is_part_of_one_denomination() {
    assert_same_denomination("10pf+5pf", &["10+5 Pf", "10pf + 5pf"]);
}

#[test]
fn stamp_without_a_unit_matches_any_unit() {
    assert_same_denomination("25", &["25 ore", "25c"]);
}

#[test]
fn another_amount_is_a_different_stamp() {
    assert_different(
        &build_columbian(),
        &["US 1893 4c Columbian", "US 1893 FOUR CENT Columbian"],
    );
}

#[test]
fn same_amount_of_another_unit_is_a_different_stamp() {
    assert_different(&build_columbian(), &["US 1893 $2 Columbian"]);
}

#[test]
fn old_penny_is_not_a_new_penny() {
    assert_different(&build_stamp("Great Britain", "1d"), &["GB 1p Machin"]);
}

#[test]
fn old_value_of_a_surcharge_is_not_its_denomination() {
    assert_different(&build_stamp("Canada", "3c"), &["Canada 2c on 3c used"]);
}

#[test]
fn catalogue_value_is_not_a_denomination() {
    assert_comparable(
        &build_columbian(),
        &[
            "US Columbian used CV $250",
            "US Columbian used SCV: 30.00",
            "US Columbian Mi. 80,- €",
            "US Columbian ($30)",
            "US Columbian 2021 SCV $1.50",
        ],
    );
}

#[test]
fn amount_in_a_foreign_currency_is_a_price() {
    assert_comparable(&build_stamp("Germany", "10pf"), &["Germania used $12"]);
}

#[test]
fn list_of_denominations_is_multiple_stamps() {
    assert_reason(
        &build_columbian(),
        Some(ExclusionReason::MultipleStamps),
        &[
            "Columbian 1c-10c",
            "Columbian 1c, 2c & 3c",
            "Columbian 2c to $5",
            "Columbian 1c 2c 3c",
        ],
    );
}

#[test]
fn year_before_a_unit_name_is_not_an_amount() {
    assert_same_denomination("1d", &["1840 Penny Black"]);
    assert_same_denomination("25c", &["1929 cent 25"]);
}

#[test]
fn units_match_without_their_diacritics() {
    assert_same_denomination("10 øre", &["10 ØRE", "10 öre", "10o"]);
}

#[test]
fn p_with_a_predecimal_year_is_an_old_penny() {
    assert_same_denomination("1d", &["1840 1p black"]);
    assert_same_denomination("1p", &["1840 1d black"]);
}

#[test]
fn terms_of_sale_are_not_denominations() {
    assert_comparable(
        &build_columbian(),
        &[
            "US Columbian $1 shipping",
            "US Columbian 99 cent start",
            "US Columbian only $1.50",
            "US Columbian 2c - $0.99",
        ],
    );
}

#[test]
fn described_denominations_joined_by_and_are_multiple_stamps() {
    assert_fragments(
        Some(ExclusionReason::MultipleStamps),
        &["violet and Flagship 3c green"],
    );
}

#[test]
fn another_amount_of_an_unknown_unit_is_a_different_stamp() {
    assert_different(
        &build_stamp("Utopia", "5 zorkmids"),
        &[
            "Utopia 1913 10 zorkmids",
            "Utopia harbour 25q MH",
            "Utopia harbour 2 groats blue",
        ],
    );
}

#[test]
fn same_amount_of_an_unknown_unit_matches() {
    assert_same_denomination("5 zorkmids", &["Utopia 1913 5 zork"]);
}

#[test]
fn number_in_the_subject_is_not_a_denomination() {
    assert_comparable(
        &build_stamp("Utopia", "5 zorkmids"),
        &[
            "Utopia 1963 50 years of flight",
            "Utopia Vostok 1 spacecraft MNH",
        ],
    );
}

#[test]
fn subunit_is_not_its_main_unit() {
    assert_different(&build_stamp("Turkey", "10 piastres"), &["Turkey 10 paras"]);
}
