use super::*;
use crate::stamps::Condition;
use crate::valuation::listing_filter::{
    terms::Meaning, text::split_row, title::parse_title, vocabulary::list_rows,
};

#[test]
fn every_phrase_is_found_with_its_meaning() {
    let grammar = [Meaning::Negation, Meaning::Origin, Meaning::Conjunction];
    let unreachable_phrases: Vec<_> = list_rows()
        .filter(|(meaning, _)| !grammar.contains(meaning))
        .flat_map(|(meaning, row)| split_row(row).map(move |phrase| (meaning, phrase)))
        .filter(|(meaning, phrase)| !parse_title(phrase).has_term(*meaning))
        .collect();

    assert_eq!(unreachable_phrases, []);
}

#[test]
fn german_compound_has_the_meaning_of_its_last_part() {
    assert_fragments(Some(ExclusionReason::PostalCover), &["Auslandsbrief"]);
    assert_fragments(Some(ExclusionReason::MultipleStamps), &["Luxussatz"]);
    assert_eq!(
        classify_columbian("2c Vollstempel").condition,
        Condition::Used
    );
}
