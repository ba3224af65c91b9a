//! Scores the configured vision model on labelled photos. See `docs/identification.md`.

mod labels;
mod report;

use std::{
    path::{Path, PathBuf},
    time::Instant,
};

use anyhow::Context;
use perfora_server::{
    image_store::convert_photo, logging, providers::identifier::ModelIdentifier,
    scans::identify_photo,
};

use crate::report::Evaluation;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    logging::initialize_logging("warn");
    let directory = std::env::args_os().nth(1).map(PathBuf::from);
    let directory = directory.context("usage: evaluate_identifier DIRECTORY")?;
    let identifier = ModelIdentifier::from_environment(&dotenvy::vars().collect())?;

    let labels_path = directory.join("labels.csv");
    let labels = labels::read_labels(&labels_path)
        .with_context(|| format!("cannot read {}", labels_path.display()))?;
    // All photos are read first, so that a bad one stops the run before any paid request.
    let mut photos = Vec::new();
    for label in &labels {
        let path = directory.join(&label.file);
        photos.push(read_photo(&path).with_context(|| format!("cannot read {}", path.display()))?);
    }

    let mut evaluations = Vec::new();
    for (label, jpeg) in labels.into_iter().zip(photos) {
        let started_at = Instant::now();
        let result = identify_photo(&identifier, &jpeg).await;
        let evaluation = Evaluation {
            label,
            result,
            latency: started_at.elapsed(),
        };
        report::print_evaluation(&evaluation);
        evaluations.push(evaluation);
    }
    report::print_summary(&evaluations);
    Ok(())
}

/// Returns the JPEG that the server would send to the model for this file.
fn read_photo(path: &Path) -> anyhow::Result<Vec<u8>> {
    Ok(convert_photo(&std::fs::read(path)?)?.full)
}
