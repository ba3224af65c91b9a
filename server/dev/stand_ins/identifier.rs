//! Recognizes the sample illustrations by comparing small thumbnails.

use std::sync::LazyLock;

use async_trait::async_trait;
use image::{DynamicImage, GenericImageView};
use perfora_server::{
    providers::{
        ProviderError,
        identifier::{Identifier, IdentifierOutcome},
    },
    stamps::Condition,
};

use crate::{
    samples::{SampleStamp, list_illustrated_stamps},
    scenario::{IdentifierScenario, SharedScenario, simulate_latency},
};

const WORKING_SIZE: u32 = 128;
const FINGERPRINT_SIZE: u32 = 12;
/// The thresholds are 8-bit channel values.
const MAX_BACKGROUND_LEVEL: u8 = 90;
const MAX_BLANK_CONTRAST: u8 = 24;
const MAX_MATCH_DISTANCE: usize = 13;
const LOW_CONFIDENCE: i32 = 30;

static FINGERPRINTS: LazyLock<Vec<(&SampleStamp, Vec<u8>)>> = LazyLock::new(|| {
    let mut fingerprints = Vec::new();
    for stamp in list_illustrated_stamps() {
        let image = image::open(stamp.get_photo_path()).expect("sample file is a valid image");
        let image = image.thumbnail_exact(WORKING_SIZE, WORKING_SIZE);
        for rotated_image in [
            image.rotate90(),
            image.rotate180(),
            image.rotate270(),
            image,
        ] {
            fingerprints.push((stamp, compute_fingerprint(&rotated_image)));
        }
    }
    fingerprints
});

pub struct SampleIdentifier {
    pub scenario: SharedScenario,
}

#[async_trait]
impl Identifier for SampleIdentifier {
    async fn identify_stamp(&self, jpeg: &[u8]) -> Result<IdentifierOutcome, ProviderError> {
        let scenario = *self.scenario.borrow();
        simulate_latency(scenario.identifier_delay_ms).await;
        match scenario.identifier {
            Some(IdentifierScenario::Timeout) => return Err(ProviderError::Timeout),
            Some(IdentifierScenario::Error) => {
                return Err(ProviderError::Failed(
                    "scenario.identifier is error".to_owned(),
                ));
            }
            Some(IdentifierScenario::LowConfidence) | None => {}
        }

        let image = image::load_from_memory(jpeg)
            .map_err(|error| ProviderError::Failed(error.to_string()))?
            .thumbnail_exact(WORKING_SIZE, WORKING_SIZE);
        if is_blank(&image) {
            return Ok(IdentifierOutcome::NotAStamp);
        }
        let (stamp, distance) = find_nearest_stamp(&compute_fingerprint(&image));
        let mut candidates = stamp.list_candidates();
        if distance > MAX_MATCH_DISTANCE
            || scenario.identifier == Some(IdentifierScenario::LowConfidence)
        {
            let best_confidence = candidates[0].confidence;
            for candidate in &mut candidates {
                candidate.confidence = candidate.confidence * LOW_CONFIDENCE / best_confidence;
            }
        }
        Ok(IdentifierOutcome::Stamp {
            candidates,
            has_postmark: Some(stamp.condition == Condition::Used),
        })
    }
}

fn is_blank(image: &DynamicImage) -> bool {
    let levels = image.to_luma8().into_raw();
    levels
        .iter()
        .all(|level| level.abs_diff(levels[0]) <= MAX_BLANK_CONTRAST)
}

/// Crops the dark background first, so that the margin around the stamp does not matter.
fn compute_fingerprint(image: &DynamicImage) -> Vec<u8> {
    let (columns, rows): (Vec<u32>, Vec<u32>) = image
        .pixels()
        .filter(|(_, _, pixel)| {
            pixel.0[..3]
                .iter()
                .any(|level| *level > MAX_BACKGROUND_LEVEL)
        })
        .map(|(x, y, _)| (x, y))
        .unzip();
    let (left, width) = find_extent(&columns);
    let (top, height) = find_extent(&rows);
    image
        .crop_imm(left, top, width, height)
        .thumbnail_exact(FINGERPRINT_SIZE, FINGERPRINT_SIZE)
        .into_rgb8()
        .into_raw()
}

/// Returns the start and length of the interval that contains `coordinates`.
fn find_extent(coordinates: &[u32]) -> (u32, u32) {
    match (coordinates.iter().min(), coordinates.iter().max()) {
        (Some(first), Some(last)) => (*first, last - first + 1),
        _ => (0, WORKING_SIZE),
    }
}

fn find_nearest_stamp(fingerprint: &[u8]) -> (&'static SampleStamp, usize) {
    FINGERPRINTS
        .iter()
        .map(|(stamp, sample_fingerprint)| {
            (*stamp, calculate_distance(fingerprint, sample_fingerprint))
        })
        .min_by_key(|(_, distance)| *distance)
        .expect("samples.csv has at least one row")
}

/// Mean absolute difference per channel.
fn calculate_distance(left: &[u8], right: &[u8]) -> usize {
    let differences = left
        .iter()
        .zip(right)
        .map(|(left, right)| usize::from(left.abs_diff(*right)));
    differences.sum::<usize>() / left.len()
}
