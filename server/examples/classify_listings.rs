//! Runs the listing filter on each title of a CSV file and scores it against the file's labels.
//!
//! Usage: `cargo run --example classify_listings -- FILE.csv`. docs/valuation.md lists the columns.

use std::{fs, io};

use anyhow::{Context, ensure};
use csv::StringRecord;
use perfora_server::{stamps::StampDetails, valuation::listing_filter::ListingFilter};
use serde::{Deserialize, Serialize};

const REQUIRED_COLUMNS: [&str; 6] = [
    "country",
    "year",
    "denomination",
    "issue_name",
    "catalogue_hint",
    "title",
];
const COMPARABLE: &str = "comparable";
const LABELS: [&str; 5] = [
    COMPARABLE,
    "multiple_stamps",
    "postal_cover",
    "not_genuine",
    "different_stamp",
];
const CONDITION_LABELS: [&str; 4] = ["mint", "used", "damaged", "unknown"];

#[derive(Default, Deserialize)]
#[serde(default)]
struct Case {
    country: String,
    year: Option<String>,
    denomination: String,
    colour: Option<String>,
    issue_name: Option<String>,
    catalogue_hint: Option<String>,
    title: String,
    expected: String,
    expected_condition: String,
}

struct Outcome {
    expected: String,
    expected_condition: String,
    actual: String,
    actual_condition: String,
}

fn main() -> anyhow::Result<()> {
    let path = std::env::args()
        .nth(1)
        .context("usage: classify_listings FILE.csv")?;
    let text =
        fs::read_to_string(&path).with_context(|| format!("cannot read {path} as UTF-8 text"))?;
    let mut reader = csv::ReaderBuilder::new()
        .trim(csv::Trim::All)
        .flexible(true)
        .from_reader(text.as_bytes());
    let header = parse_header(reader.headers()?)?;
    let mut writer = csv::Writer::from_writer(io::stdout());
    writer.write_record(header.iter().chain(["actual", "actual_condition"]))?;

    let mut outcomes = Vec::new();
    for record in reader.records() {
        let mut record = record?;
        if record.iter().all(str::is_empty) {
            continue;
        }
        let line = record.position().map_or(0, csv::Position::line);
        ensure!(
            record.len() <= header.len(),
            "line {line} has more fields than the header; quote titles that contain commas"
        );
        record.extend(vec![""; header.len() - record.len()]);
        let outcome = classify_record(&record, &header)
            .with_context(|| format!("invalid row on line {line}"))?;
        writer.write_record(
            record
                .iter()
                .chain([outcome.actual.as_str(), &outcome.actual_condition]),
        )?;
        outcomes.push(outcome);
    }
    writer.flush()?;
    print_scores(&outcomes);
    Ok(())
}

fn parse_header(record: &StringRecord) -> anyhow::Result<StringRecord> {
    let header: StringRecord = record.iter().map(normalize_name).collect();
    let missing_columns: Vec<_> = REQUIRED_COLUMNS
        .into_iter()
        .filter(|column| !header.iter().any(|name| name == *column))
        .collect();
    ensure!(
        missing_columns.is_empty(),
        "the first row must be a comma-separated header; missing columns: {}",
        missing_columns.join(", ")
    );
    Ok(header)
}

fn classify_record(record: &StringRecord, header: &StringRecord) -> anyhow::Result<Outcome> {
    let case: Case = record.deserialize(Some(header))?;
    ensure!(!case.title.is_empty(), "title is empty");
    let stamp = StampDetails {
        country: case.country,
        year: case.year.as_deref().map(parse_year).transpose()?,
        denomination: case.denomination,
        colour: case.colour,
        issue_name: case.issue_name,
        catalogue_hint: case.catalogue_hint,
    };
    let classification = ListingFilter::new(&stamp).classify_title(&case.title);
    Ok(Outcome {
        expected: parse_label(&case.expected, &LABELS)?,
        expected_condition: parse_label(&case.expected_condition, &CONDITION_LABELS)?,
        actual: classification
            .exclusion_reason
            .map_or(Ok(COMPARABLE.to_owned()), format_variant)?,
        actual_condition: format_variant(classification.condition)?,
    })
}

/// Data frame tools write a column with empty cells as decimals: `1893.0`.
fn parse_year(text: &str) -> anyhow::Result<i32> {
    text.trim_end_matches(".0")
        .parse()
        .with_context(|| format!("year must be a whole number, got {text:?}"))
}

fn normalize_name(name: &str) -> String {
    name.to_lowercase().replace(' ', "_")
}

fn parse_label(text: &str, labels: &[&str]) -> anyhow::Result<String> {
    let label = normalize_name(text);
    ensure!(
        label.is_empty() || labels.contains(&label.as_str()),
        "label must be empty or one of {labels:?}, got {text:?}"
    );
    Ok(label)
}

fn format_variant(variant: impl Serialize) -> serde_json::Result<String> {
    serde_json::from_value(serde_json::to_value(variant)?)
}

fn print_scores(outcomes: &[Outcome]) {
    let labelled = || outcomes.iter().filter(|row| !row.expected.is_empty());
    print_share(
        "error rate, comparable against the rest",
        labelled().map(|row| (row.expected == COMPARABLE) != (row.actual == COMPARABLE)),
    );
    print_share(
        "recall of comparable",
        labelled()
            .filter(|row| row.expected == COMPARABLE)
            .map(|row| row.actual == COMPARABLE),
    );
    print_share(
        "precision of comparable",
        labelled()
            .filter(|row| row.actual == COMPARABLE)
            .map(|row| row.expected == COMPARABLE),
    );
    print_share(
        "exact class correct",
        labelled().map(|row| row.actual == row.expected),
    );
    let mint_or_used = outcomes
        .iter()
        .filter(|row| matches!(row.expected_condition.as_str(), "mint" | "used"));
    print_share(
        "mint or used correct",
        mint_or_used.map(|row| row.actual_condition == row.expected_condition),
    );
}

/// Prints the share of `true` values, or nothing if there are no values.
fn print_share(name: &str, values: impl Iterator<Item = bool>) {
    let values: Vec<bool> = values.collect();
    let (true_count, total_count) = (values.iter().filter(|value| **value).count(), values.len());
    if total_count > 0 {
        let percent = 100.0 * true_count as f64 / total_count as f64;
        eprintln!("{name}: {percent:.1}% ({true_count} of {total_count})");
    }
}
