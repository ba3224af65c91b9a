//! Reads `labels.csv`, also as spreadsheets save it.

use std::path::Path;

use anyhow::{Context, ensure};
use csv::{ReaderBuilder, StringRecord, Trim};
use perfora_server::stamps::StampDetails;

const COLUMN_NAMES: [&str; 4] = ["file", "country", "year", "denomination"];
const DELIMITERS: [u8; 3] = *b",;\t";

/// A field that is `None` is not scored.
pub struct Label {
    pub file: String,
    pub country: Option<String>,
    pub year: Option<i32>,
    pub denomination: Option<String>,
}

struct Table {
    /// The index of each of `COLUMN_NAMES`.
    column_indexes: [usize; 4],
    column_count: usize,
    rows: Vec<StringRecord>,
}

pub fn read_labels(path: &Path) -> anyhow::Result<Vec<Label>> {
    let text = std::fs::read_to_string(path)?;
    let table = DELIMITERS
        .into_iter()
        .find_map(|delimiter| find_table(&text, delimiter))
        .with_context(|| format!("no row has the column names {}", COLUMN_NAMES.join(",")))?;
    ensure!(!table.rows.is_empty(), "no row follows the header");
    let labels = table.rows.iter().map(|row| {
        let line_number = row.position().map_or(0, csv::Position::line);
        parse_label(&table, row).with_context(|| format!("line {line_number}"))
    });
    labels.collect()
}

/// Skips empty rows and any rows above the header.
fn find_table(text: &str, delimiter: u8) -> Option<Table> {
    let mut rows = ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .trim(Trim::All)
        .from_reader(text.as_bytes())
        .into_records()
        // A flexible reader of valid UTF-8 in memory has no errors.
        .flatten()
        .filter(|row| row.iter().any(|cell| !cell.is_empty()));
    let (column_indexes, column_count) =
        rows.find_map(|row| Some((find_column_indexes(&row)?, row.len())))?;
    Some(Table {
        column_indexes,
        column_count,
        rows: rows.collect(),
    })
}

fn find_column_indexes(row: &StringRecord) -> Option<[usize; 4]> {
    let [file, country, year, denomination] =
        COLUMN_NAMES.map(|name| row.iter().position(|cell| cell.eq_ignore_ascii_case(name)));
    Some([file?, country?, year?, denomination?])
}

fn parse_label(table: &Table, row: &StringRecord) -> anyhow::Result<Label> {
    ensure!(
        row.iter().skip(table.column_count).all(str::is_empty),
        "row has more cells than the header; quote values that contain the delimiter"
    );
    let [file, country, year, denomination] = table
        .column_indexes
        .map(|index| row.get(index).filter(|cell| !cell.is_empty()));
    Ok(Label {
        file: file.context("file is empty")?.to_owned(),
        country: country.map(str::to_owned),
        year: year.map(parse_year).transpose()?,
        denomination: denomination.map(str::to_owned),
    })
}

fn parse_year(text: &str) -> anyhow::Result<i32> {
    let range = StampDetails::get_year_range();
    // Data frames export an integer column that has empty cells as "1893.0".
    let year = text
        .trim_end_matches(".0")
        .parse()
        .ok()
        .filter(|year| range.contains(year));
    year.with_context(|| format!("year must be empty or an integer in {range:?}, got {text:?}"))
}
