//! Builds a marketplace query from a stamp's details, in the words of sellers' titles.

use std::sync::LazyLock;

use regex::Regex;

use super::StampDetails;

/// A listing must contain every word, so a longer query finds nothing.
const MAX_WORD_COUNT: usize = 6;
const MAX_ISSUE_WORD_COUNT: usize = 2;

const SELLERS_ISSUER_NAMES: &[(&str, &str)] = &[
    ("East Germany", "DDR"),
    ("Great Britain", "GB"),
    ("People's Republic of China", "China"),
    ("Soviet Union", "Russia"),
    ("United States", "US"),
    ("West Germany", "Germany"),
];

/// Abbreviations with the singular unit names that they replace.
const UNIT_ABBREVIATIONS: &[(&str, &[&str])] = &[
    (
        "c",
        &["c", "¢", "ct", "cent", "centime", "centavo", "centesimi"],
    ),
    ("d", &["d"]),
    ("k", &["kop", "kopek", "kopeck"]),
    ("kr", &["kr", "kreuzer"]),
    ("p", &["p"]),
    ("pf", &["pf", "pfg", "pfennig"]),
];

/// Words of issue names that sellers usually omit.
const STOP_WORDS: &[&str] = &[
    "and",
    "commemorative",
    "definitive",
    "exposition",
    "issue",
    "of",
    "series",
    "stamp",
    "the",
    "type",
];

static AMOUNT_AND_UNIT: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(.*\p{N})\s*([\p{L}¢]+?)s?\.?$").expect("pattern is a valid regular expression")
});

/// Returns issuer, year and denomination, followed by the most specific other field if it fits.
pub fn build_search_query(details: &StampDetails) -> String {
    let qualifier = details
        .catalogue_hint
        .as_deref()
        .and_then(find_catalogue_number)
        .or_else(|| details.issue_name.as_deref().and_then(shorten_issue_name))
        .or_else(|| details.colour.as_deref().and_then(find_base_colour));
    let year = details.year.map(|year| year.to_string());
    let denomination = abbreviate_denomination(&details.denomination);
    let mut words: Vec<&str> = get_sellers_issuer_name(&details.country)
        .split_whitespace()
        .chain(year.as_deref())
        .chain(denomination.split_whitespace())
        .collect();
    let remaining_word_count = MAX_WORD_COUNT.saturating_sub(words.len());
    let qualifier_words = qualifier.iter().flat_map(|text| text.split_whitespace());
    words.extend(qualifier_words.take(remaining_word_count));
    words.join(" ")
}

fn get_sellers_issuer_name(country: &str) -> &str {
    let entry = SELLERS_ISSUER_NAMES
        .iter()
        .find(|(name, _)| *name == country);
    entry.map_or(country, |(_, sellers_name)| sellers_name)
}

/// Converts "2 cents" to "2c". A denomination whose unit has no abbreviation is unchanged.
pub fn abbreviate_denomination(denomination: &str) -> String {
    let abbreviated = AMOUNT_AND_UNIT
        .captures(&denomination.to_lowercase())
        .and_then(|captures| {
            let (_, [amount, unit]) = captures.extract();
            let (abbreviation, _) = UNIT_ABBREVIATIONS
                .iter()
                .find(|(_, units)| units.contains(&unit))?;
            Some(format!("{amount}{abbreviation}"))
        });
    abbreviated.unwrap_or_else(|| denomination.to_owned())
}

/// Omits the catalogue's name, which sellers abbreviate in many ways.
fn find_catalogue_number(catalogue_hint: &str) -> Option<String> {
    catalogue_hint
        .split(|character: char| !character.is_alphanumeric())
        .find(|word| word.contains(|character: char| character.is_ascii_digit()))
        .map(str::to_owned)
}

fn shorten_issue_name(issue_name: &str) -> Option<String> {
    let words: Vec<&str> = issue_name
        .split_whitespace()
        .filter(|word| !word.contains(char::is_numeric))
        .map(|word| word.trim_matches(|character: char| !character.is_alphabetic()))
        .filter(|word| !word.is_empty() && !STOP_WORDS.contains(&word.to_lowercase().as_str()))
        .take(MAX_ISSUE_WORD_COUNT)
        .collect();
    (!words.is_empty()).then(|| words.join(" "))
}

/// Converts "deep blue" to "blue".
fn find_base_colour(colour: &str) -> Option<String> {
    colour.split_whitespace().next_back().map(str::to_owned)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_query(edit: impl FnOnce(&mut StampDetails)) -> String {
        let mut details = StampDetails {
            country: "United States".into(),
            year: Some(1893),
            denomination: "2c".into(),
            colour: Some("brown violet".into()),
            issue_name: Some("Columbian Exposition Issue (1893)".into()),
            catalogue_hint: None,
        };
        edit(&mut details);
        build_search_query(&details)
    }

    #[test]
    fn uses_the_words_of_sellers_titles() {
        assert_eq!(build_query(|_| {}), "US 1893 2c Columbian");
    }

    #[test]
    fn abbreviates_each_spelling_of_a_unit() {
        for denomination in ["2 cents", "2 Cent", "2¢", "2 c.", "2C"] {
            let query = build_query(|details| details.denomination = denomination.into());

            assert_eq!(query, "US 1893 2c Columbian");
        }
    }

    #[test]
    fn keeps_denomination_without_an_abbreviation() {
        for denomination in ["12 öre", "$2", "1s", "2/6", "Forever"] {
            let query = build_query(|details| details.denomination = denomination.into());

            assert_eq!(query, format!("US 1893 {denomination} Columbian"));
        }
    }

    #[test]
    fn prefers_catalogue_number_to_issue_name() {
        for hint in ["Scott 231", "Sc#231", "No. 231 (SG 236)"] {
            let query = build_query(|details| details.catalogue_hint = Some(hint.into()));

            assert_eq!(query, "US 1893 2c 231");
        }
    }

    #[test]
    fn uses_colour_without_an_issue_name() {
        assert_eq!(
            build_query(|details| details.issue_name = None),
            "US 1893 2c violet"
        );
    }

    #[test]
    fn omits_unknown_year() {
        assert_eq!(
            build_query(|details| details.year = None),
            "US 2c Columbian"
        );
    }

    #[test]
    fn omits_the_qualifier_after_six_words() {
        let query = build_query(|details| details.country = "Cape of Good Hope".into());

        assert_eq!(query, "Cape of Good Hope 1893 2c");
    }

    #[test]
    fn long_issuer_name_does_not_displace_the_denomination() {
        let query =
            build_query(|details| details.country = "St. Vincent and the Grenadines".into());

        assert_eq!(query, "St. Vincent and the Grenadines 1893 2c");
    }
}
