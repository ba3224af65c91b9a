use super::*;
use ExclusionReason::NotGenuine;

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
fn gold_replica_is_not_genuine() {
    assert_fragments(Some(NotGenuine), &["22kt gold", "gold plated"]);
}

#[test]
fn album_as_the_origin_is_not_merchandise() {
    assert_fragments(None, &["from an old album"]);
}

#[test]
fn supplies_and_literature_are_not_genuine() {
    assert_fragments(Some(NotGenuine), &["Showgard mounts", "handbook, mint"]);
}
