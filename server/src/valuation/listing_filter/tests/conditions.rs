use super::*;
use crate::stamps::Condition::{self, Damaged, Mint, Unknown, Used};

#[track_caller]
fn assert_condition(expected: Condition, fragments: &[&str]) {
    let results = fragments.iter().map(|fragment| {
        (
            fragment,
            classify_columbian(&format!("2c Columbian {fragment}")).condition,
        )
    });
    let mismatches: Vec<_> = results.filter(|(_, actual)| *actual != expected).collect();
    assert!(
        mismatches.is_empty(),
        "expected {expected:?}, got {mismatches:?}"
    );
}

#[test]
fn mint_terms_are_mint() {
    assert_condition(Mint, &["MNH", "MH", "U/M", "postfrisch", "neuf", "nuovo"]);
}

#[test]
fn gum_terms_are_mint() {
    assert_condition(
        Mint,
        &[
            "never hinged",
            "sans charnière",
            "OG",
            "o.G.",
            "s.g.",
            "no gum",
            "VF H",
        ],
    );
}

#[test]
fn catalogue_symbols_for_gum_are_mint() {
    assert_condition(Mint, &["**", "*", "(*)"]);
}

#[test]
fn words_that_contain_a_used_term_are_mint() {
    assert_condition(
        Mint,
        &["unused", "ungebraucht", "ungestempelt", "never used"],
    );
}

#[test]
fn condition_attached_to_a_catalogue_number_is_read() {
    assert_condition(Mint, &["#231MNH"]);
}

#[test]
fn used_terms_are_used() {
    assert_condition(
        Used,
        &["used", "VFU", "gestempelt", "oblitéré", "usato", "⊙"],
    );
}

#[test]
fn postmark_is_used() {
    assert_condition(Used, &["light cancel", "CDS", "on piece"]);
}

#[test]
fn hinged_used_stamp_is_used() {
    assert_condition(Used, &["used, hinged", "no gum, fancy cancel"]);
}

#[test]
fn cancelled_to_order_is_used_despite_its_gum() {
    assert_condition(Used, &["CTO MNH"]);
}

#[test]
fn fault_overrides_other_conditions() {
    assert_condition(
        Damaged,
        &[
            "used, small thin",
            "MNH crease",
            "regummed",
            "short perfs",
            "dünne Stelle",
        ],
    );
}

#[test]
fn negated_faults_are_undamaged() {
    assert_condition(
        Used,
        &[
            "used no faults",
            "used no thins or tears",
            "used, fault free",
            "used w/o hidden faults",
            "gestempelt ohne Mängel",
            "oblitéré sans défaut",
        ],
    );
}

#[test]
fn negation_ends_at_a_comma() {
    assert_condition(Damaged, &["no gum, thin", "no tears, creased"]);
}

#[test]
fn paper_type_and_shade_are_not_damage() {
    assert_condition(Unknown, &["thin paper", "bleu clair"]);
}

#[test]
fn decoration_is_not_a_condition_symbol() {
    assert_condition(Unknown, &["***RARE***", "*see scan*"]);
}

#[test]
fn initials_are_not_conditions() {
    assert_condition(
        Unknown,
        &["U.S.", "U. S. postage", "W. H. Smith", "S.G. 236"],
    );
}

#[test]
fn title_that_offers_mint_and_used_is_unknown() {
    assert_condition(Unknown, &["nuovo o usato", "mint or used"]);
}
