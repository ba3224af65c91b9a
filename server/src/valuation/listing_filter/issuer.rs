//! Compares the issuers that a title names with the stamp's.

use std::collections::HashMap;
use std::sync::LazyLock;

use super::terms::{Meaning, find_leading_issuers, find_meaning};
use super::text::{row_contains, split_row, split_words};
use super::title::{ParsedTitle, parse_title};
use super::vocabulary::issuers::{
    AMBIGUOUS_NAMES, COLLECTIVE_NAMES, GENERIC_COUNTRY_WORDS, PARENT_ISSUERS, REGION_NAMES,
    list_alias_rows,
};

const MIN_WORD_LENGTH: usize = 4;
const SUBJECT_PREPOSITIONS: &str = "to, in, of, for, with, over";

static ISSUERS_BY_ALIAS: LazyLock<HashMap<&str, &str>> = LazyLock::new(|| {
    list_alias_rows()
        .flat_map(|row| split_row(row).zip(split_row(row).next().into_iter().cycle()))
        .collect()
});

/// How closely a title agrees with the stamp, apart from the issuer.
#[derive(Clone, Copy, PartialEq, Eq)]
pub enum MatchStrength {
    None,
    /// The catalogue number, or the denomination with the year or issue.
    Identified,
    /// The catalogue number with the issue, or with both the denomination and the year.
    Confirmed,
}

pub struct TargetIssuer {
    own_issuers: Vec<&'static str>,
    /// `own_issuers`, their collective names, and the issuers in the name of the issue.
    accepted_issuers: Vec<&'static str>,
    /// The distinctive words of a country that is outside the vocabulary.
    unlisted_words: Vec<String>,
    issue_text: String,
    is_parent: bool,
}

impl TargetIssuer {
    pub fn new(country: &str, issue: &ParsedTitle) -> Self {
        let country = parse_title(country);
        let own_issuers: Vec<_> = list_issuers(&country).collect();
        let collective_names = COLLECTIVE_NAMES
            .iter()
            .filter(|(_, members)| split_row(members).any(|name| own_issuers.contains(&name)))
            .flat_map(|(names, _)| split_row(names));
        let unlisted_words = list_unlisted_words(&country.remaining_text);
        Self {
            accepted_issuers: collective_names
                .chain(own_issuers.iter().copied())
                .chain(list_issuers(issue))
                .collect(),
            is_parent: unlisted_words.is_empty()
                && matches!(own_issuers[..], [issuer] if row_contains(PARENT_ISSUERS, issuer)),
            issue_text: issue.remaining_text.clone(),
            own_issuers,
            unlisted_words,
        }
    }

    /// Whether `title` offers another issuer's stamp. A name may also be the stamp's subject, so
    /// the greater `strength` is, the more prominent the name must be.
    pub fn conflicts_with(&self, title: &ParsedTitle, strength: MatchStrength) -> bool {
        let other_names: Vec<_> = title
            .list_phrases(Meaning::Issuer)
            .filter(|name| !self.accepted_issuers.contains(&resolve_alias(name)))
            .collect();
        if other_names.is_empty() || strength == MatchStrength::Confirmed {
            return false;
        }
        let leading_names = find_leading_issuers(&title.remaining_text);
        let names_own_issuer = self.is_named_by(title);
        other_names.iter().any(|name| {
            let is_leading = leading_names.contains(name);
            if row_contains(AMBIGUOUS_NAMES, name) {
                is_leading && !names_own_issuer && strength == MatchStrength::None
            } else if names_own_issuer {
                // `US Canal Zone`, `France colonies Algeria`
                is_leading && self.is_parent
            } else {
                let may_be_subject = row_contains(REGION_NAMES, resolve_alias(name))
                    || (strength == MatchStrength::Identified
                        && self.is_in_description(title, name));
                is_leading || !may_be_subject
            }
        })
    }

    /// Whether `name` is part of a longer phrase: `voyage to Peru`, `Hungarian patriot`.
    fn is_in_description(&self, title: &ParsedTitle, name: &str) -> bool {
        let Some((before, after)) = title.remaining_text.split_once(name) else {
            return false;
        };
        let is_subject_word = |word: &str| {
            word.len() >= MIN_WORD_LENGTH
                && find_meaning(word).is_none()
                && !row_contains(GENERIC_COUNTRY_WORDS, word)
                && !self.issue_text.contains(word)
        };
        let previous_word = before.split_whitespace().next_back();
        previous_word.is_some_and(|word| row_contains(SUBJECT_PREPOSITIONS, word))
            || after.split_whitespace().next().is_some_and(is_subject_word)
    }

    fn is_named_by(&self, title: &ParsedTitle) -> bool {
        title.contains_any_word(&self.unlisted_words)
            || title.list_phrases(Meaning::Issuer).any(|name| {
                // `British` also describes a colony.
                let may_describe_colony = self.is_parent && row_contains(AMBIGUOUS_NAMES, name);
                self.own_issuers.contains(&resolve_alias(name)) && !may_describe_colony
            })
    }
}

fn resolve_alias(name: &'static str) -> &'static str {
    ISSUERS_BY_ALIAS.get(name).copied().unwrap_or(name)
}

fn list_issuers(title: &ParsedTitle) -> impl Iterator<Item = &'static str> {
    title.list_phrases(Meaning::Issuer).map(resolve_alias)
}

fn list_unlisted_words(country: &str) -> Vec<String> {
    if find_meaning(country) == Some(Meaning::Issuer) {
        return Vec::new();
    }
    split_words(country)
        .filter(|word| word.len() >= MIN_WORD_LENGTH && find_meaning(word).is_none())
        .filter(|word| !row_contains(GENERIC_COUNTRY_WORDS, word))
        .map(str::to_owned)
        .collect()
}
