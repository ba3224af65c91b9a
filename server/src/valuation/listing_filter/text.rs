//! Text handling shared by the steps of the title parser.

use regex::{Captures, Regex, RegexBuilder};
use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};

/// Replaces extracted text, so that the words on either side do not become neighbours.
pub const SEPARATOR: &str = " | ";

/// A pattern match with the text on either side of it.
pub struct PatternMatch<'text> {
    captures: Captures<'text>,
    pub before: &'text str,
    pub after: &'text str,
}

impl<'text> PatternMatch<'text> {
    pub fn get_text(&self) -> &'text str {
        self.captures.get_match().as_str()
    }

    /// Returns the named capture group, or an empty string if it did not participate.
    pub fn get_group(&self, name: &str) -> &'text str {
        self.captures.name(name).map_or("", |group| group.as_str())
    }
}

/// Compiles a constant pattern with ASCII `\b`, `\d` and `\w`, which keep the fast regex engine
/// usable on titles that contain other characters.
pub fn compile_pattern(pattern: &str) -> Regex {
    RegexBuilder::new(pattern)
        .unicode(false)
        .build()
        .expect("title patterns are valid constants")
}

/// Folds case, accents, dashes and whitespace, and spells `2½¢` as `2 1/2c`.
pub fn normalize_text(text: &str) -> String {
    let folded_text = if text.is_ascii() {
        text.to_ascii_lowercase()
    } else {
        fold_characters(text).to_lowercase()
    };
    let words: Vec<&str> = folded_text.split_whitespace().collect();
    words.join(" ")
}

fn fold_characters(text: &str) -> String {
    // Compatibility decomposition alone would join the digits of `2½` into `21⁄2`.
    text.replace('½', " ½")
        .replace('¼', " ¼")
        .replace('¾', " ¾")
        .nfkd()
        .filter(|character| character.is_ascii() || !is_combining_mark(*character))
        .map(|character| match character {
            '¢' => 'c',
            'ø' | 'Ø' => 'o',
            'ł' | 'Ł' => 'l',
            '⁄' => '/',
            '×' => 'x',
            '‐' | '–' | '—' | '−' => '-',
            other => other,
        })
        .collect()
}

pub fn find_matches<'text>(
    pattern: &Regex,
    text: &'text str,
) -> impl Iterator<Item = PatternMatch<'text>> {
    pattern.captures_iter(text).map(|captures| {
        let range = captures.get_match().range();
        PatternMatch {
            captures,
            before: &text[..range.start],
            after: &text[range.end..],
        }
    })
}

/// Returns the value of each match that `parse` accepts, and replaces those matches in `text`
/// with `placeholder` so that no later step reads them again.
pub fn extract_matches<Value>(
    text: &mut String,
    pattern: &Regex,
    placeholder: &str,
    parse: impl Fn(&PatternMatch) -> Option<Value>,
) -> Vec<Value> {
    let mut values = Vec::new();
    let mut ranges = Vec::new();
    for found in find_matches(pattern, text) {
        if let Some(value) = parse(&found) {
            values.push(value);
            ranges.push(found.before.len()..text.len() - found.after.len());
        }
    }
    for range in ranges.into_iter().rev() {
        text.replace_range(range, placeholder);
    }
    values
}

pub fn split_words(text: &str) -> impl Iterator<Item = &str> {
    text.split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
}

/// Splits one comma-separated row of a vocabulary table.
pub fn split_row(row: &'static str) -> impl Iterator<Item = &'static str> {
    row.split(',').map(str::trim)
}

pub fn row_contains(row: &'static str, phrase: &str) -> bool {
    split_row(row).any(|entry| entry == phrase)
}

/// Returns the entries of every row of `table` that contains `phrase`.
pub fn find_synonyms(table: &[&'static str], phrase: &str) -> Vec<&'static str> {
    let rows = table.iter().filter(|row| row_contains(row, phrase));
    rows.flat_map(|row| split_row(row)).collect()
}
