use super::*;

#[test]
fn another_issuer_later_in_the_title_is_a_different_stamp() {
    assert_different(
        &build_stamp("Gambia", "3d"),
        &[
            "KGV Jubilee 3d St. Helena used",
            "3d mint - British Solomon Islands",
        ],
    );
}

#[test]
fn demonym_of_another_issuer_is_a_different_stamp() {
    assert_different(&build_columbian(), &["Old Canadian 2c stamp 1893"]);
}

#[test]
fn spelling_of_the_stored_country_is_an_issuer() {
    assert_different(&build_stamp("Bavaria", "3pf"), &["Sachsen 3 Pf"]);
}

#[test]
fn territory_beside_its_parent_is_a_different_stamp() {
    assert_different(
        &build_columbian(),
        &["US Canal Zone 2c", "US possessions Guam 2c"],
    );
}

#[test]
fn parent_beside_its_territory_is_comparable() {
    assert_comparable(
        &build_stamp("Algeria", "5c"),
        &["France colonies Algeria 5c"],
    );
}

#[test]
fn collective_name_alone_is_comparable() {
    assert_comparable(&build_stamp("Bavaria", "3kr"), &["German States 3kr blue"]);
}

#[test]
fn another_state_under_the_collective_name_is_a_different_stamp() {
    assert_different(
        &build_stamp("Bavaria", "3kr"),
        &["German States 3kr blue Baden"],
    );
}

#[test]
fn subject_after_the_own_issuer_is_no_evidence() {
    assert_fragments(None, &["Columbus leaves Spain"]);
}

#[test]
fn issuer_in_the_issue_name_is_no_evidence() {
    let stamp = StampDetails {
        issue_name: Some("Swedish Pioneers".into()),
        ..build_stamp("United States", "5c")
    };

    assert_comparable(&stamp, &["5c pioneers from Sweden"]);
}

#[test]
fn number_with_the_issue_outweighs_another_issuer() {
    assert_comparable(&build_columbian(), &["Scott 231 Bahamas landing Columbian"]);
}

#[test]
fn ambiguous_name_is_no_evidence_in_an_identifying_title() {
    assert_comparable(&build_columbian(), &["Georgia estate 1893 2c Columbian"]);
}

#[test]
fn leading_ambiguous_name_is_otherwise_a_different_stamp() {
    assert_different(&build_stamp("Great Britain", "1d"), &["Victoria 1d rose"]);
}

#[test]
fn later_region_is_no_evidence() {
    assert_comparable(
        &build_stamp("Canada", "50c"),
        &["50c schooner of Nova Scotia"],
    );
}

#[test]
fn country_of_a_postmark_or_seller_is_no_evidence() {
    assert_comparable(
        &build_stamp("Great Britain", "1d"),
        &[
            "1d red Malta cancel",
            "1d red used in Gibraltar",
            "1d red US seller",
        ],
    );
}

#[test]
fn unlisted_country_conflicts_with_a_listed_issuer() {
    assert_different(&build_stamp("Utopia", "2c"), &["Ceylon 2c"]);
}

#[test]
fn unlisted_country_is_recognized_by_its_own_name() {
    assert_comparable(
        &build_stamp("Kingdom of Utopia", "2c"),
        &["Ceylon 2c issued for Utopia"],
    );
}

#[test]
fn issuer_in_the_description_of_an_identified_stamp_is_no_evidence() {
    assert_comparable(
        &build_columbian(),
        &[
            "2c Columbian voyage to Cuba",
            "1893 2c honours Italian explorer",
        ],
    );
}

#[test]
fn standalone_issuer_outweighs_the_denomination_and_year() {
    assert_different(&build_columbian(), &["1893 2c Columbian Nicaragua used"]);
}
