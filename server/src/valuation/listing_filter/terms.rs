//! Finds the vocabulary's phrases in a title: whole words, longest phrase first, with negation.

use std::collections::HashMap;
use std::sync::LazyLock;

use regex::Regex;

use super::text::{compile_pattern, row_contains, split_row};
use super::vocabulary::{german::COMPOUND_ENDINGS, issuers::HEADING_WORDS, list_rows};

/// How many unknown words may separate a negation from its term: `no hidden faults`.
const NEGATION_WORD_LIMIT: usize = 1;
/// The same for an origin: `from an old time collection`.
const ORIGIN_WORD_LIMIT: usize = 4;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Meaning {
    Condition(ConditionTerm),
    Variety(Variety),
    NotGenuine,
    /// Merchandise, unless the title states a stamp's condition; stamps also depict these things.
    PossibleMerchandise,
    Cover,
    /// The occasion of an event cover; stamps also commemorate these.
    PossibleCover,
    Multiple,
    /// Several stamps, unless the title offers a single from them.
    Group,
    /// A lot, unless the title gives a catalogue number.
    PossibleLot,
    Single,
    /// Introduces where a single came from: `from set`.
    Origin,
    Negation,
    Conjunction,
    Issuer,
    Colour,
    Grade,
    /// A philatelic phrase that is no evidence. It hides the shorter phrases that it contains.
    Neutral,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum ConditionTerm {
    Mint,
    Gum,
    Used,
    CancelledToOrder,
    Postmark,
    Damage,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Variety {
    Imperforate,
    Overprint,
    Coil,
    /// Postage due, official, revenue and other stamps that are not for ordinary postage.
    SpecialService,
    Error,
    Perfin,
    Precancel,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Term {
    pub phrase: &'static str,
    pub meaning: Meaning,
}

struct Entry {
    tokens: Vec<&'static str>,
    term: Term,
}

/// An abbreviation such as `s/s` or `o.g`, a word, a symbol, or punctuation that ends a clause.
static TOKEN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"[a-z][/.][a-z]\b|[a-z0-9]+|⊙|¤|[,;|]"));

/// The vocabulary by first token, longest phrase first.
static ENTRIES: LazyLock<HashMap<&str, Vec<Entry>>> = LazyLock::new(|| {
    let mut entries: HashMap<&str, Vec<Entry>> = HashMap::new();
    for (meaning, row) in list_rows() {
        for phrase in split_row(row) {
            let tokens = split_tokens(phrase);
            let term = Term { phrase, meaning };
            entries
                .entry(tokens[0])
                .or_default()
                .push(Entry { tokens, term });
        }
    }
    for alternatives in entries.values_mut() {
        alternatives.sort_by_key(|entry| std::cmp::Reverse(entry.tokens.len()));
    }
    entries
});

/// Returns the meaning of `phrase` if the whole of it is in the vocabulary.
pub fn find_meaning(phrase: &str) -> Option<Meaning> {
    let tokens = split_tokens(phrase);
    let (term, token_count) = find_leading_term(&tokens)?;
    (token_count == tokens.len()).then_some(term.meaning)
}

/// Returns the terms of normalized `text` that no negation or origin cancels.
pub fn find_terms(text: &str) -> Vec<Term> {
    let tokens = split_tokens(text);
    let mut terms = Vec::new();
    let mut scope: Option<Scope> = None;
    let mut index = 0;
    while index < tokens.len() {
        let Some((term, token_count)) = find_leading_term(&tokens[index..]) else {
            scope = scope.and_then(|scope| scope.skip_token(tokens[index]));
            index += 1;
            continue;
        };
        let follows_used_in = tokens[..index].ends_with(&["used", "in"]);
        index += token_count;
        match (term.meaning, scope) {
            (Meaning::Negation, _) => scope = Some(Scope::new(term.meaning, NEGATION_WORD_LIMIT)),
            (Meaning::Origin, _) => scope = Some(Scope::new(term.meaning, ORIGIN_WORD_LIMIT)),
            (Meaning::Conjunction, _) => {}
            // `red cancel`, `Malta cancel` and `used in Malta` describe the postmark, not the stamp.
            (Meaning::Colour | Meaning::Issuer, _) if starts_with_postmark(&tokens[index..]) => {}
            (Meaning::Issuer, _) if follows_used_in => {}
            // Only a list continues the scope: `no thins or tears`.
            (meaning, Some(open_scope)) if open_scope.cancels(meaning) => {
                scope = Some(Scope::new(open_scope.opener, 0));
            }
            _ => {
                scope = scope.and_then(|scope| scope.skip_token(term.phrase));
                terms.push(term);
            }
        }
    }
    terms
}

/// Returns the consecutive issuers that start `text`, after any year or catalogue number.
pub fn find_leading_issuers(text: &str) -> Vec<&'static str> {
    let tokens = split_tokens(text);
    let mut names = Vec::new();
    let mut index = 0;
    while let Some(&token) = tokens.get(index) {
        let is_skipped = row_contains(HEADING_WORDS, token)
            || token == ","
            || (token == "|" && names.is_empty());
        match find_leading_term(&tokens[index..]) {
            Some((term, token_count)) if term.meaning == Meaning::Issuer => {
                names.push(term.phrase);
                index += token_count;
            }
            _ if is_skipped => index += 1,
            _ => break,
        }
    }
    names
}

/// The words that follow a negation or an origin.
#[derive(Clone, Copy)]
struct Scope {
    opener: Meaning,
    words_left: usize,
}

impl Scope {
    fn new(opener: Meaning, words_left: usize) -> Self {
        Self { opener, words_left }
    }

    fn cancels(self, meaning: Meaning) -> bool {
        match meaning {
            Meaning::Multiple
            | Meaning::Group
            | Meaning::PossibleLot
            | Meaning::PossibleMerchandise => true,
            Meaning::Condition(ConditionTerm::Damage | ConditionTerm::Postmark)
            | Meaning::Variety(_)
            | Meaning::NotGenuine
            | Meaning::Cover => self.opener == Meaning::Negation,
            _ => false,
        }
    }

    fn skip_token(self, token: &str) -> Option<Self> {
        let words_left = self.words_left.checked_sub(1)?;
        (!matches!(token, "," | ";")).then_some(Self { words_left, ..self })
    }
}

fn split_tokens(text: &str) -> Vec<&str> {
    TOKEN.find_iter(text).map(|token| token.as_str()).collect()
}

/// Returns the longest term that starts `tokens`, with its token count.
fn find_leading_term(tokens: &[&str]) -> Option<(Term, usize)> {
    let first_token = *tokens.first()?;
    let mut alternatives = ENTRIES.get(first_token).into_iter().flatten();
    match alternatives.find(|entry| tokens.starts_with(&entry.tokens)) {
        Some(entry) => Some((entry.term, entry.tokens.len())),
        None => Some((find_compound_term(first_token)?, 1)),
    }
}

fn find_compound_term(word: &str) -> Option<Term> {
    COMPOUND_ENDINGS
        .iter()
        .find(|(ending, _)| word.ends_with(ending))
        .map(|&(phrase, meaning)| Term { phrase, meaning })
}

fn starts_with_postmark(tokens: &[&str]) -> bool {
    find_leading_term(tokens)
        .is_some_and(|(term, _)| term.meaning == Meaning::Condition(ConditionTerm::Postmark))
}
