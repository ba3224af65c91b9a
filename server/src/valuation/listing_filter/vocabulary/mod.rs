//! The words of listing titles. A row is a comma-separated list of phrases in lower case without
//! accents; a space in a phrase also matches a hyphen, and `¤` matches any denomination.

pub mod catalogues;
pub mod colours;
mod conditions;
mod formats;
pub mod german;
pub mod issuers;
pub mod units;

use super::terms::Meaning;

const GRAMMAR: &[(Meaning, &str)] = &[
    (
        Meaning::Negation,
        "no, not, never, without, w/o, free of, ohne, kein, keine, sans, senza, sin",
    ),
    (Meaning::Origin, "from, ex, out of, aus, issu, provenant"),
    (Meaning::Conjunction, "or, nor, oder, ou, ni"),
];

/// Lists every row that the term finder looks for.
pub fn list_rows() -> impl Iterator<Item = (Meaning, &'static str)> {
    let issuer_rows = issuers::list_alias_rows().map(|row| (Meaning::Issuer, row));
    let colour_rows = colours::COLOUR_FAMILIES
        .iter()
        .map(|row| (Meaning::Colour, *row));
    [
        GRAMMAR,
        conditions::CONDITIONS,
        formats::FORMATS,
        formats::VARIETIES,
    ]
    .concat()
    .into_iter()
    .chain(issuer_rows)
    .chain([
        (Meaning::Issuer, issuers::SINGLE_NAME_ISSUERS),
        (Meaning::Neutral, issuers::NON_ISSUER_PHRASES),
    ])
    .chain(colour_rows)
}
