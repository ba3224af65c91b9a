//! The sample illustrations. Their prices and confidence values are invented.

use std::{
    path::{Path, PathBuf},
    sync::LazyLock,
};

use perfora_server::stamps::{Candidate, Condition, StampDetails, build_search_query};
use rust_decimal::Decimal;
use serde::Deserialize;

const SAMPLE_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/dev/samples");

/// One row of samples.csv.
#[derive(Clone, Deserialize)]
pub struct SampleStamp {
    pub file: String,
    pub title: String,
    pub country: String,
    pub year: i32,
    pub denomination: String,
    pub colour: String,
    pub issue_name: String,
    pub scott_number: String,
    pub condition: Condition,
    /// Median asking price in `condition`, in USD.
    pub median: Decimal,
    pub confidence: i32,
    pub variety_note: Option<String>,
}

impl SampleStamp {
    pub fn to_candidate(&self) -> Candidate {
        let details = StampDetails {
            country: self.country.clone(),
            year: Some(self.year),
            denomination: self.denomination.clone(),
            colour: Some(self.colour.clone()),
            issue_name: Some(self.issue_name.clone()),
            catalogue_hint: Some(format!("Scott {}", self.scott_number)),
        };
        Candidate {
            search_query: build_search_query(&details),
            details,
            confidence: self.confidence,
            variety_note: self.variety_note.clone(),
            is_corrected: false,
        }
    }

    /// Returns the candidates of this stamp's illustration, best match first.
    pub fn list_candidates(&self) -> Vec<Candidate> {
        SAMPLE_STAMPS
            .iter()
            .filter(|stamp| stamp.file == self.file)
            .map(Self::to_candidate)
            .collect()
    }

    pub fn get_photo_path(&self) -> PathBuf {
        Path::new(SAMPLE_DIRECTORY).join(&self.file)
    }
}

/// A file's first row is the illustrated stamp; its further rows are the alternative matches.
pub static SAMPLE_STAMPS: LazyLock<Vec<SampleStamp>> = LazyLock::new(|| {
    csv::Reader::from_reader(include_str!("samples/samples.csv").as_bytes())
        .deserialize()
        .collect::<Result<_, _>>()
        .expect("samples.csv matches SampleStamp")
});

pub fn list_illustrated_stamps() -> Vec<&'static SampleStamp> {
    SAMPLE_STAMPS
        .chunk_by(|left, right| left.file == right.file)
        .map(|rows| &rows[0])
        .collect()
}
