//! Compares the issuers that a title names with the stamp's.

use super::terms::Meaning;
use super::text::{find_synonyms, split_row, split_words};
use super::title::ParsedTitle;
use super::vocabulary::issuers::{ISSUERS, SINGLE_NAME_ISSUERS};

/// Returns the names of the normalized `country`, or none if it is outside the vocabulary.
pub fn find_issuer_names(country: &str) -> Vec<&'static str> {
    let own_row = ISSUERS
        .iter()
        .find(|row| split_row(row).next() == Some(country));
    let mut names = own_row.map_or_else(
        || find_synonyms(ISSUERS, country),
        |row| split_row(row).collect(),
    );
    names.extend(split_row(SINGLE_NAME_ISSUERS).filter(|name| *name == country));
    names
}

/// Only an issuer that starts the title counts: a later one may be the stamp's subject.
pub fn has_other_issuer(title: &ParsedTitle, issuer_names: &[&str]) -> bool {
    let first_word = split_words(&title.remaining_text).next();
    !issuer_names.is_empty()
        && title
            .list_phrases(Meaning::Issuer)
            .any(|name| split_words(name).next() == first_word)
        && !title
            .list_phrases(Meaning::Issuer)
            .any(|name| issuer_names.contains(&name))
}
