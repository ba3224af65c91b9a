use super::*;
use ExclusionReason::MultipleStamps;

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
            "20pcs",
            "3 val.",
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

#[test]
fn year_or_denomination_after_lot_is_not_a_stock_number() {
    assert_reason(
        &build_columbian(),
        Some(MultipleStamps),
        &["US stamp lot 1893 2c Columbian", "Lot 2c Columbian"],
    );
}

#[test]
fn issue_up_to_a_denomination_is_a_set() {
    assert_reason(
        &build_columbian(),
        Some(MultipleStamps),
        &["US 1893 Columbian to 2c"],
    );
}
