use super::*;

#[test]
fn another_year_is_a_different_stamp() {
    assert_different(&build_columbian(), &["US 1992 2c Columbian"]);
}

#[test]
fn adjacent_year_or_enclosing_span_is_comparable() {
    assert_comparable(
        &build_columbian(),
        &["US 1892 2c Columbian", "US 1890-99 2c Columbian"],
    );
}

#[test]
fn year_of_a_certificate_is_no_evidence() {
    assert_comparable(
        &build_columbian(),
        &[
            "US 2c Columbian 2019 PSE cert",
            "US 2c Columbian PF cert 2019",
        ],
    );
}

#[test]
fn another_leading_issuer_is_a_different_stamp() {
    assert_different(
        &build_columbian(),
        &["Colombia 1893 2c used", "Canada Scott 231"],
    );
}

#[test]
fn issuer_alias_is_comparable() {
    assert_comparable(
        &build_stamp("Switzerland", "10c"),
        &["Helvetia 10c", "Schweiz 10 Rp"],
    );
}

#[test]
fn country_in_the_subject_is_no_evidence() {
    assert_comparable(&build_columbian(), &["2c Columbian, ships from Spain"]);
}

#[test]
fn german_issuers_are_distinct() {
    assert_different(
        &build_stamp("West Germany", "10pf"),
        &["Germany DDR 10pf", "Berlin 10pf"],
    );
}

#[test]
fn distant_colour_is_a_different_stamp() {
    let stamp = StampDetails {
        colour: Some("black".into()),
        ..build_stamp("Great Britain", "1d")
    };

    assert_different(&stamp, &["GB Penny Red"]);
}

#[test]
fn similar_shade_is_comparable() {
    let stamp = StampDetails {
        colour: Some("carmine".into()),
        ..build_stamp("Great Britain", "1d")
    };

    assert_comparable(&stamp, &["GB 1d rose", "GB 1d red-brown"]);
}

#[test]
fn variety_that_the_stamp_lacks_is_a_different_stamp() {
    assert_different(
        &build_columbian(),
        &[
            "2c Columbian imperf",
            "2c Columbian ovpt",
            "2c Columbian ND neuf",
            "2c Columbian PF I",
            "Scott 231 perfin",
            "Scott 231 error",
        ],
    );
}

#[test]
fn variety_named_by_the_issue_is_comparable() {
    let stamp = StampDetails {
        issue_name: Some("Kansas overprint".into()),
        ..build_stamp("United States", "2c")
    };

    assert_comparable(&stamp, &["US 2c Kansas ovpt"]);
}

#[test]
fn variety_of_the_matching_number_is_comparable() {
    assert_comparable(
        &build_stamp_with_hint("United States", "2c", "Scott 599"),
        &["Scott 599 2c coil"],
    );
}

#[test]
fn imperforate_classic_is_comparable() {
    let stamp = StampDetails {
        year: Some(1849),
        ..build_stamp("France", "20c")
    };

    assert_comparable(&stamp, &["France 20c imperf"]);
}

#[test]
fn title_unrelated_to_stamps_is_excluded() {
    assert_different(&build_columbian(), &["Leather hiking boots brown"]);
}

#[test]
fn number_or_denomination_with_year_or_issue_identifies_the_stamp() {
    for title in ["Scott 231", "US 1893 2c", "2c Columbian"] {
        assert!(classify_columbian(title).identifies_stamp, "{title}");
    }
}

#[test]
fn denomination_or_issue_alone_does_not_identify_the_stamp() {
    for title in ["US 2c stamp", "US 1893 Columbian"] {
        assert!(!classify_columbian(title).identifies_stamp, "{title}");
    }
}

#[test]
fn lifetime_of_the_subject_is_no_evidence() {
    assert_comparable(&build_columbian(), &["US 2c Columbian, engraver 1845-1885"]);
}

#[test]
fn title_without_evidence_against_it_is_comparable() {
    assert_comparable(
        &build_columbian(),
        &["US 1893 2c Columbian stamp used", "Columbian", "Old stamp"],
    );
}

#[test]
fn adjacent_year_does_not_identify_the_stamp() {
    assert!(!classify_columbian("US 1894 2c Washington").identifies_stamp);
}

#[test]
fn forever_stamp_is_identified_by_its_issue_only() {
    let filter = ListingFilter::new(&StampDetails {
        year: Some(2019),
        issue_name: Some("Marvin Gaye".into()),
        ..build_stamp("United States", "Forever")
    });

    assert!(
        filter
            .classify_title("Marvin Gaye Forever")
            .identifies_stamp
    );
    assert!(!filter.classify_title("US 2019 Forever").identifies_stamp);
}

#[test]
fn colour_of_a_postmark_is_no_evidence() {
    assert_fragments(None, &["green cancel", "green CDS"]);
}

#[test]
fn colour_in_the_issue_name_is_compared() {
    let stamp = StampDetails {
        issue_name: Some("Penny Black".into()),
        ..build_stamp("Great Britain", "1d")
    };

    assert_different(&stamp, &["GB Penny Red"]);
}

#[test]
fn year_after_watermark_is_not_a_watermark_number() {
    assert_different(&build_columbian(), &["US 2c no wmk 1916"]);
}

#[test]
fn special_service_is_a_different_stamp() {
    assert_different(
        &build_columbian(),
        &["US 1893 2c postage due", "US 2c revenue"],
    );
}

#[test]
fn special_service_is_comparable_with_a_prefixed_hint() {
    assert_comparable(
        &build_stamp_with_hint("United States", "2c", "Scott J2"),
        &["US 2c postage due"],
    );
}
