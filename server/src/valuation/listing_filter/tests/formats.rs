use super::*;
use ExclusionReason::{MultipleStamps, NotGenuine, PostalCover};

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

#[test]
fn title_without_evidence_against_it_is_comparable() {
    assert_comparable(
        &build_columbian(),
        &["US 1893 2c Columbian stamp used", "Columbian", "Old stamp"],
    );
}

#[test]
fn pairs_strips_and_blocks_are_multiple_stamps() {
    assert_fragments(
        Some(MultipleStamps),
        &[
            "pair",
            "strip of 3",
            "plate block",
            "blk/4",
            "PB6",
            "Viererblock",
            "bloc de 4",
            "quartina",
        ],
    );
}

#[test]
fn sheets_and_booklets_are_multiple_stamps() {
    assert_fragments(
        Some(MultipleStamps),
        &["full sheet", "S/S", "booklet pane", "Kleinbogen"],
    );
}

#[test]
fn sets_are_multiple_stamps() {
    assert_fragments(
        Some(MultipleStamps),
        &["short set", "cpl.", "Satz", "série complète"],
    );
}

#[test]
fn lots_are_multiple_stamps() {
    assert_fragments(
        Some(MultipleStamps),
        &[
            "Lot of 12",
            "lot de 12",
            "lot 12 stamps",
            "stamp lot",
            "collection",
        ],
    );
}

#[test]
fn count_above_one_is_multiple_stamps() {
    assert_fragments(
        Some(MultipleStamps),
        &[
            "x10",
            "(x 5)",
            "3x",
            "5v",
            "50 different",
            "6 stamps",
            "qty: 4",
        ],
    );
}

#[test]
fn count_of_one_is_a_single() {
    assert_fragments(None, &["x1", "1v complete", "set of 1"]);
}

#[test]
fn buyers_choice_is_multiple_stamps() {
    assert_fragments(Some(MultipleStamps), &["You Pick", "U-Pick", "au choix"]);
}

#[test]
fn stock_number_is_not_a_lot() {
    assert_fragments(
        None,
        &[
            "used Lot #123",
            "Los Nr. 45",
            "lot n°12",
            "lotto 381",
            "Lot#B7",
            "item 240",
        ],
    );
}

#[test]
fn single_from_a_larger_unit_is_comparable() {
    assert_fragments(
        None,
        &[
            "single from set",
            "top value of set",
            "Einzelmarke aus Block 2",
            "valor suelto",
            "booklet single",
        ],
    );
}

#[test]
fn provenance_and_series_names_are_not_sets() {
    assert_fragments(
        None,
        &[
            "from old collection",
            "from an old time collection",
            "ex Miller collection",
            "Series 1893",
            "serie Castelli",
            "set-off",
        ],
    );
}

#[test]
fn margin_copy_is_a_single() {
    assert_fragments(
        None,
        &[
            "sheet margin",
            "Bogenrand",
            "bord de feuille",
            "plate number single",
        ],
    );
}

#[test]
fn production_details_are_not_quantities() {
    assert_fragments(
        None,
        &[
            "1893-94",
            "perf 11x10½",
            "13 1/2 x 13",
            "4 margins",
            "plate 77",
        ],
    );
}

#[test]
fn trailing_number_in_parentheses_is_no_evidence() {
    assert_fragments(None, &["(12)"]);
}

#[test]
fn terms_match_whole_words_only() {
    assert_fragments(
        None,
        &["Sierra Leone", "Somerset", "Charlotte", "Discovery"],
    );
}

#[test]
fn numbered_mh_in_a_german_title_is_a_booklet() {
    assert_fragments(Some(MultipleStamps), &["MH 12 postfrisch"]);
}

#[test]
fn covers_and_stationery_are_postal_covers() {
    assert_fragments(
        Some(PostalCover),
        &[
            "on cover",
            "FDC",
            "cut square",
            "postcard",
            "auf Brief",
            "sur lettre",
            "addressed",
        ],
    );
}

#[test]
fn cover_takes_precedence_over_multiple_stamps() {
    assert_fragments(Some(PostalCover), &["pair on cover"]);
}

#[test]
fn words_that_resemble_cover_terms_are_not_covers() {
    assert_fragments(
        None,
        &[
            "Briefmarke",
            "Briefstück",
            "carta sottile",
            "negro sobre amarillo",
            "off cover",
            "on piece",
        ],
    );
}

#[test]
fn ef_in_a_german_title_is_a_cover() {
    assert_fragments(Some(PostalCover), &["EF gestempelt"]);
}

#[test]
fn ef_in_an_english_title_is_a_grade() {
    assert_fragments(None, &["EF used"]);
}

#[test]
fn event_without_a_face_value_is_a_cover() {
    assert_reason(
        &build_columbian(),
        Some(PostalCover),
        &[
            "USS Columbia naval review 1893",
            "Exposition opening, Chicago, IL",
            "Columbian fair May 1, 1893",
        ],
    );
}

#[test]
fn postmark_place_and_date_of_a_stamp_are_not_a_cover() {
    assert_fragments(None, &["used, Chicago, IL", "May 1, 1893 cancel"]);
}

#[test]
fn forgeries_and_reprints_are_not_genuine() {
    assert_fragments(
        Some(NotGenuine),
        &[
            "forgery?",
            "reference copy",
            "REPLICA",
            "Sperati",
            "Fälschung",
            "fac-similé",
        ],
    );
}

#[test]
fn proofs_and_specimens_are_not_genuine() {
    assert_fragments(
        Some(NotGenuine),
        &["plate proof on card", "specimen", "épreuve"],
    );
}

#[test]
fn merchandise_is_not_genuine() {
    assert_fragments(Some(NotGenuine), &["fridge magnet", "framed", "poster"]);
}

#[test]
fn depicted_object_on_a_stamp_with_a_condition_is_not_merchandise() {
    assert_fragments(None, &["medal design MNH"]);
}

#[test]
fn nd_in_a_german_title_is_a_reprint() {
    assert_fragments(Some(NotGenuine), &["ND ungebraucht"]);
}

#[test]
fn negated_or_figurative_forgery_term_is_comparable() {
    assert_fragments(
        None,
        &["nice copy", "not a reprint", "proof-like impression"],
    );
}

#[test]
fn term_in_the_issue_name_is_no_evidence() {
    let stamp = StampDetails {
        issue_name: Some("Block Island Lighthouse".into()),
        ..build_stamp("United States", "45c")
    };

    assert_comparable(&stamp, &["US 45c Block Island Lighthouse MNH"]);
}

#[test]
fn leading_count_is_multiple_stamps() {
    assert_reason(
        &build_columbian(),
        Some(MultipleStamps),
        &[
            "(4) 2c Columbian",
            "Three 1893 2c Columbian stamps",
            "10 used 2c Columbian stamps",
        ],
    );
}

#[test]
fn collection_with_one_catalogue_number_is_a_single() {
    assert_comparable(&build_columbian(), &["US Stamp Collection Scott 231 used"]);
}

#[test]
fn corner_letters_after_a_plate_number_are_not_terms() {
    assert_comparable(
        &build_stamp("Great Britain", "1d"),
        &["GB 1d plate 6 PB used", "GB 1d Pl.1b (BF)"],
    );
}
