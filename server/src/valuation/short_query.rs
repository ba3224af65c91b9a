//! The query of the second search.
//!
//! A listing must contain every word, so the query keeps only words that sellers spell alike. It
//! omits the catalogue number: a wrong hint would find and price another stamp.

use std::sync::LazyLock;

use regex::Regex;

use crate::stamps::{StampDetails, build_search_query};

const MIN_WORD_COUNT: usize = 2;
/// The number of words that follow the issuer.
const MAX_DETAIL_COUNT: usize = 2;

/// `2c`, `10pf` or `$5`. Sellers spell `2½d`, `1.50f` and `12 öre` in several ways.
static PLAIN_DENOMINATION: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(?:[0-9]+[A-Za-z]{1,2}|[$£][0-9]+)$").expect("pattern is a valid constant")
});

/// Keeps the issuer and up to two other words of `query`. Returns `None` if that is no shorter.
pub fn shorten_query(query: &str, stamp: &StampDetails) -> Option<String> {
    let words: Vec<&str> = query.split_whitespace().collect();
    let has_amount = stamp.denomination.contains(char::is_numeric);
    let short_query = if !has_amount && stamp.issue_name.is_some() {
        build_issue_query(stamp)
    } else {
        select_words(&words, stamp).join(" ")
    };
    (MIN_WORD_COUNT..words.len())
        .contains(&short_query.split_whitespace().count())
        .then_some(short_query)
}

/// Only the issue distinguishes one Forever stamp from the others of its year.
fn build_issue_query(stamp: &StampDetails) -> String {
    build_search_query(&StampDetails {
        country: stamp.country.clone(),
        issue_name: stamp.issue_name.clone(),
        ..StampDetails::default()
    })
}

fn select_words<'query>(words: &[&'query str], stamp: &StampDetails) -> Vec<&'query str> {
    // A query starts with the issuer as sellers spell it, such as "US" for "United States".
    let is_issuer = |word: &str| word == words[0] || has_word(&stamp.country, word);
    let other_words: Vec<&str> = words
        .iter()
        .copied()
        .filter(|word| !is_issuer(word))
        .collect();
    let mut details = rank_details(&other_words, stamp);
    details.truncate(MAX_DETAIL_COUNT.min(other_words.len().saturating_sub(1)));
    words
        .iter()
        .copied()
        .filter(|word| is_issuer(word) || details.contains(word))
        .collect()
}

/// Returns those of `words` that give a plain denomination, the year and the issue, in that order.
fn rank_details<'query>(words: &[&'query str], stamp: &StampDetails) -> Vec<&'query str> {
    let year = stamp.year.map(|year| year.to_string()).unwrap_or_default();
    let issue_name = stamp.issue_name.as_deref().unwrap_or_default();
    let denomination_word = words.iter().find(|word| is_plain_denomination(word, stamp));
    let year_word = words.iter().find(|word| **word == year);
    let issue_words = words
        .iter()
        .filter(|word| **word != year && has_word(issue_name, word));
    denomination_word
        .into_iter()
        .chain(year_word)
        .chain(issue_words)
        .copied()
        .collect()
}

/// Compares the digits only, because the query has "35k" where the stamp has "35 kopecks".
fn is_plain_denomination(word: &str, stamp: &StampDetails) -> bool {
    PLAIN_DENOMINATION.is_match(word)
        && word
            .matches(char::is_numeric)
            .eq(stamp.denomination.matches(char::is_numeric))
}

fn has_word(text: &str, word: &str) -> bool {
    text.split_whitespace()
        .any(|other| other.eq_ignore_ascii_case(word))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::valuation::test_support::build_columbian;

    fn build_stamp(year: i32, denomination: &str, issue_name: &str) -> StampDetails {
        StampDetails {
            year: Some(year),
            denomination: denomination.into(),
            issue_name: Some(issue_name.into()),
            ..build_columbian()
        }
    }

    #[track_caller]
    fn assert_short_query(query: &str, expected: Option<&str>) {
        assert_eq!(
            shorten_query(query, &build_columbian()).as_deref(),
            expected
        );
    }

    #[test]
    fn short_query_keeps_issuer_year_and_denomination() {
        assert_short_query("US 1893 2c Columbian Scott 231", Some("US 1893 2c"));
    }

    #[test]
    fn issue_word_replaces_a_missing_year() {
        assert_short_query("US 2c violet Columbian", Some("US 2c Columbian"));
    }

    #[test]
    fn year_is_dropped_if_it_is_the_only_optional_word() {
        assert_short_query("United States 1893 2c", Some("United States 2c"));
    }

    #[test]
    fn abbreviation_of_a_spelled_out_denomination_is_kept() {
        let stamp = build_stamp(1893, "2 cents", "Columbian");

        let query = shorten_query("US 1893 2c 231c", &stamp);

        assert_eq!(query.as_deref(), Some("US 1893 2c"));
    }

    #[test]
    fn denomination_with_several_spellings_is_dropped() {
        for denomination in ["2 million marks", "2½d", "10+5 pf"] {
            let stamp = build_stamp(1923, denomination, "Inflation");

            let query = shorten_query(&format!("Germany 1923 {denomination} inflation"), &stamp);

            assert_eq!(query.as_deref(), Some("Germany 1923 inflation"));
        }
    }

    #[test]
    fn stamp_without_an_amount_is_searched_by_its_issue() {
        let stamp = build_stamp(2019, "Forever", "Marvin Gaye");

        let query = shorten_query("US 2019 Forever 5371", &stamp);

        assert_eq!(query.as_deref(), Some("US Marvin Gaye"));
    }

    #[test]
    fn minimal_or_empty_query_has_no_short_form() {
        assert_short_query("US 2c", None);
        assert_short_query(" ", None);
    }
}
