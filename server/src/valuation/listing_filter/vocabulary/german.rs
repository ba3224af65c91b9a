use crate::valuation::listing_filter::terms::{ConditionTerm, Meaning};

/// Words that mark a title as German.
pub const GERMAN_WORDS: &str =
    "postfrisch, gestempelt, ungebraucht, briefmarke, minr, deutsches, deutschland, bund, mit, auf";

/// Abbreviations that mean something else in a German title: Neudruck and Einzelfrankatur.
pub const GERMAN_ABBREVIATIONS: &[(&str, Meaning)] =
    &[("nd", Meaning::NotGenuine), ("ef", Meaning::Cover)];

/// A word outside the other tables has the meaning of its last part: Rundstempel, Ersttagsbrief.
pub const COMPOUND_ENDINGS: &[(&str, Meaning)] = &[
    ("stempel", Meaning::Condition(ConditionTerm::Postmark)),
    ("falz", Meaning::Condition(ConditionTerm::Gum)),
    ("mangel", Meaning::Condition(ConditionTerm::Damage)),
    ("falschung", Meaning::NotGenuine),
    ("brief", Meaning::Cover),
    ("beleg", Meaning::Cover),
    ("karte", Meaning::Cover),
    ("frankatur", Meaning::Cover),
    ("block", Meaning::Multiple),
    ("paar", Meaning::Multiple),
    ("streifen", Meaning::Multiple),
    ("bogen", Meaning::Group),
    ("satz", Meaning::Group),
    ("sammlung", Meaning::PossibleLot),
];
