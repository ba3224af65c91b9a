//! Scores identifications against their labels.

use std::time::Duration;

use perfora_server::{
    scans::{Identification, ScanErrorCode},
    stamps::{StampDetails, abbreviate_denomination, normalize_country},
};
use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};

use crate::labels::Label;

/// Returns whether the field matches, or `None` if it has no label.
type FieldComparison = fn(&Label, &StampDetails) -> Option<bool>;

const FIELDS: [(&str, FieldComparison); 3] = [
    ("country", |label, details| {
        Some(fold_text(&normalize_country(label.country.as_ref()?)) == fold_text(&details.country))
    }),
    ("year", |label, details| {
        Some(Some(label.year?) == details.year)
    }),
    ("denomination", |label, details| {
        let normalize = |text| fold_text(&abbreviate_denomination(text));
        Some(normalize(label.denomination.as_ref()?) == normalize(&details.denomination))
    }),
];

pub struct Evaluation {
    pub label: Label,
    pub result: Result<Identification, ScanErrorCode>,
    pub latency: Duration,
}

impl Evaluation {
    /// Whether one of the first `candidate_count` candidates matches. A failure has no candidates.
    fn has_match(&self, compare: FieldComparison, candidate_count: usize) -> bool {
        self.result
            .iter()
            .flat_map(|identification| &identification.candidates)
            .take(candidate_count)
            .any(|candidate| compare(&self.label, &candidate.details) == Some(true))
    }

    fn has_label(&self, compare: FieldComparison) -> bool {
        compare(&self.label, &StampDetails::default()).is_some()
    }
}

pub fn print_evaluation(evaluation: &Evaluation) {
    let file = &evaluation.label.file;
    let best_match = match &evaluation.result {
        Ok(identification) => &identification.candidates[0],
        Err(code) => return println!("{file}: failed with {code:?}"),
    };
    let StampDetails {
        country,
        year,
        denomination,
        ..
    } = &best_match.details;
    let year = year.map_or("no year".to_owned(), |year| year.to_string());
    print!(
        "{file}: {country}, {year}, {denomination}, confidence {}",
        best_match.confidence
    );
    for (field, compare) in FIELDS {
        if compare(&evaluation.label, &best_match.details) == Some(false) {
            print!(" [wrong {field}]");
        }
    }
    println!();
}

/// `evaluations` must not be empty.
pub fn print_summary(evaluations: &[Evaluation]) {
    let count_where =
        |predicate: &dyn Fn(&&Evaluation) -> bool| evaluations.iter().filter(predicate).count();
    println!("\n{:<14}{:<18}any candidate", "field", "best match");
    for (field, compare) in FIELDS {
        let label_count = count_where(&|evaluation| evaluation.has_label(compare));
        let [best_match, any_candidate] = [1, usize::MAX].map(|candidate_count| {
            let match_count =
                count_where(&|evaluation| evaluation.has_match(compare, candidate_count));
            format_share(match_count, label_count)
        });
        println!("{field:<14}{best_match:<18}{any_candidate}");
    }

    let failure_count = count_where(&|evaluation| evaluation.result.is_err());
    println!(
        "\nfailed: {}",
        format_share(failure_count, evaluations.len())
    );
    let mut latencies: Vec<_> = evaluations
        .iter()
        .map(|evaluation| evaluation.latency)
        .collect();
    latencies.sort();
    let (median, maximum) = (
        latencies[latencies.len() / 2],
        latencies[latencies.len() - 1],
    );
    println!("latency: median {median:.1?}, maximum {maximum:.1?}");
}

fn format_share(count: usize, total: usize) -> String {
    if total == 0 {
        return "no labels".to_owned();
    }
    format!(
        "{count}/{total} ({:.0}%)",
        100.0 * count as f64 / total as f64
    )
}

/// Ignores case, accents and spaces. Punctuation stays: "2/6" is not "26".
fn fold_text(text: &str) -> String {
    let is_significant =
        |character: &char| !character.is_whitespace() && !is_combining_mark(*character);
    text.to_lowercase().nfd().filter(is_significant).collect()
}
