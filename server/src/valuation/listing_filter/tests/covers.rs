use super::*;
use ExclusionReason::PostalCover;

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
