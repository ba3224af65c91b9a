//! The query of the second search.

use crate::stamps::StampDetails;

const MIN_WORD_COUNT: usize = 2;

/// Keeps the words of `query` that give the issuer and the denomination and, while the result is
/// still shorter, the year or else one word of the issue. Returns `None` if no word can be dropped.
pub fn shorten_query(query: &str, stamp: &StampDetails) -> Option<String> {
    let words: Vec<&str> = query.split_whitespace().collect();
    // A query starts with the issuer as sellers spell it, such as "US" for "United States".
    let is_essential = |word: &str| {
        word == words[0] || has_word(&stamp.country, word) || has_word(&stamp.denomination, word)
    };
    let optional_words: Vec<&str> = words
        .iter()
        .copied()
        .filter(|word| !is_essential(word))
        .collect();
    let year = stamp.year.map(|year| year.to_string());
    let retained_word = [&year, &stamp.issue_name]
        .into_iter()
        .flatten()
        .find_map(|field| {
            optional_words
                .iter()
                .copied()
                .find(|word| has_word(field, word))
        })
        .filter(|_| optional_words.len() > 1);
    let short_words: Vec<&str> = words
        .iter()
        .copied()
        .filter(|word| is_essential(word) || Some(*word) == retained_word)
        .collect();
    (MIN_WORD_COUNT..words.len())
        .contains(&short_words.len())
        .then(|| short_words.join(" "))
}

fn has_word(text: &str, word: &str) -> bool {
    text.split_whitespace()
        .any(|other| other.eq_ignore_ascii_case(word))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::valuation::test_support::build_columbian;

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
    fn minimal_or_empty_query_has_no_short_form() {
        assert_short_query("US 2c", None);
        assert_short_query(" ", None);
    }
}
