//! One spelling for each stamp issuer, so that filters and searches treat it as one.

use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

/// English names with their other spellings and inscriptions.
///
/// Successive issuers of one territory (Ceylon and Sri Lanka, Russia and the Soviet Union) are
/// separate in the catalogues and must not be listed as spellings of each other.
pub const ISSUER_SPELLINGS: &[(&str, &[&str])] = &[
    ("Austria", &["Österreich", "Oesterreich"]),
    ("Bavaria", &["Bayern", "Kingdom of Bavaria"]),
    ("Belgium", &["Belgique", "België"]),
    ("Brazil", &["Brasil"]),
    ("Czechoslovakia", &["Československo", "ČSSR"]),
    ("Czech Republic", &["Czechia", "Česká republika"]),
    ("Denmark", &["Danmark"]),
    (
        "East Germany",
        &[
            "DDR",
            "GDR",
            "German Democratic Republic",
            "Deutsche Demokratische Republik",
            "Germany (East)",
        ],
    ),
    ("Finland", &["Suomi"]),
    ("France", &["République française"]),
    (
        "Germany",
        &[
            "Deutschland",
            "Deutsches Reich",
            "German Reich",
            "German Empire",
        ],
    ),
    (
        "Great Britain",
        &["GB", "UK", "United Kingdom", "Britain", "England"],
    ),
    ("Greece", &["Hellas", "Ελλάς"]),
    ("Hungary", &["Magyar", "Magyar Posta", "Magyarország"]),
    ("Iceland", &["Ísland"]),
    ("Ireland", &["Éire"]),
    ("Italy", &["Italia", "Poste Italiane"]),
    ("Japan", &["Nippon"]),
    ("Netherlands", &["Nederland", "Holland"]),
    ("New Zealand", &["NZ"]),
    ("Norway", &["Norge", "Noreg"]),
    (
        "People's Republic of China",
        &["PRC", "PR China", "China (PRC)"],
    ),
    ("Poland", &["Polska"]),
    ("Prussia", &["Preussen", "Preußen"]),
    ("Romania", &["Rumania", "Roumania", "Posta Romana"]),
    ("Russia", &["Rossija", "Россия", "Russian Empire"]),
    ("Saxony", &["Sachsen"]),
    ("South Africa", &["RSA", "Suid-Afrika"]),
    ("Soviet Union", &["USSR", "CCCP", "СССР"]),
    ("Spain", &["España"]),
    ("Sweden", &["Sverige"]),
    ("Switzerland", &["Helvetia", "Schweiz", "Suisse"]),
    ("Turkey", &["Türkiye"]),
    ("United Arab Emirates", &["UAE"]),
    ("United Nations", &["UN"]),
    ("United States", &["US", "USA", "United States of America"]),
    (
        "West Germany",
        &["BRD", "FRG", "Deutsche Bundespost", "Germany (West)"],
    ),
    ("Württemberg", &["Wuerttemberg"]),
    ("Yugoslavia", &["Jugoslavija", "Jugoslavia"]),
];

const LOWERCASE_WORDS: &[&str] = &["and", "da", "de", "in", "of", "the"];

/// Returns the stored spelling of `country`. An unlisted issuer keeps its name, capitalized.
pub fn normalize_country(country: &str) -> String {
    let key = build_comparison_key(country);
    let has_same_key = |spelling: &&str| build_comparison_key(spelling) == key;
    ISSUER_SPELLINGS
        .iter()
        .find(|(name, spellings)| has_same_key(name) || spellings.iter().any(has_same_key))
        .map_or_else(
            || normalize_unlisted_name(country),
            |(name, _)| (*name).to_owned(),
        )
}

/// Ignores case, accents, punctuation, spaces and a leading "the".
fn build_comparison_key(name: &str) -> String {
    name.trim()
        .to_lowercase()
        .trim_start_matches("the ")
        .nfd()
        .filter(|character| character.is_alphanumeric() && !is_combining_mark(*character))
        .collect()
}

/// Converts "hong kong" and "HONG KONG" to "Hong Kong", and "The Gambia" to "Gambia".
fn normalize_unlisted_name(name: &str) -> String {
    let is_uppercase = !name.chars().any(char::is_lowercase);
    let name = if is_uppercase {
        name.to_lowercase()
    } else {
        name.to_owned()
    };
    let words: Vec<String> = name.split_whitespace().map(normalize_word).collect();
    words.join(" ").trim_start_matches("the ").to_owned()
}

fn normalize_word(word: &str) -> String {
    match word.to_lowercase().as_str() {
        "&" => "and".to_owned(),
        "saint" | "st" => "St.".to_owned(),
        lowercase_word if LOWERCASE_WORDS.contains(&lowercase_word) => lowercase_word.to_owned(),
        _ => word.split_inclusive('-').map(capitalize_word).collect(),
    }
}

fn capitalize_word(word: &str) -> String {
    let mut characters = word.chars();
    let initial = characters.next().into_iter().flat_map(char::to_uppercase);
    initial.chain(characters).collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn merges_spellings_of_one_issuer() {
        for spelling in [
            "USA",
            "U.S.",
            "u.s.a",
            " united  states ",
            "The United States of America",
        ] {
            assert_eq!(normalize_country(spelling), "United States");
        }
    }

    #[test]
    fn translates_inscriptions() {
        assert_eq!(normalize_country("HELVETIA"), "Switzerland");
        assert_eq!(normalize_country("СССР"), "Soviet Union");
    }

    #[test]
    fn ignores_missing_accents() {
        assert_eq!(normalize_country("Wurttemberg"), "Württemberg");
    }

    #[test]
    fn keeps_historical_issuers() {
        for issuer in [
            "Bavaria",
            "Ceylon",
            "East Germany",
            "Siam",
            "Cape of Good Hope",
        ] {
            assert_eq!(normalize_country(issuer), issuer);
        }
    }

    #[test]
    fn capitalizes_unlisted_issuer() {
        for spelling in ["isle of man", "Isle of man", "Isle Of Man", "ISLE OF MAN"] {
            assert_eq!(normalize_country(spelling), "Isle of Man");
        }
    }

    #[test]
    fn merges_spellings_of_an_unlisted_issuer() {
        for (spelling, expected) in [
            ("The Gambia", "Gambia"),
            ("Trinidad & Tobago", "Trinidad and Tobago"),
            ("Saint Helena", "St. Helena"),
            ("ST HELENA", "St. Helena"),
        ] {
            assert_eq!(normalize_country(spelling), expected);
        }
    }

    #[test]
    fn assigns_no_spelling_to_two_issuers() {
        for (name, spellings) in ISSUER_SPELLINGS {
            for spelling in spellings.iter().chain([name]) {
                assert_eq!(normalize_country(spelling), *name);
            }
        }
    }
}
