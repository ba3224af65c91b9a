use async_trait::async_trait;
use perfora_server::{
    providers::{
        ProviderError,
        identifier::{Identifier, IdentifierOutcome},
    },
    stamps::{Candidate, StampDetails},
};

use super::Stub;

pub type FakeIdentifier = Stub<Vec<u8>, IdentifierOutcome>;

/// A used 2c Columbian at confidence 92, with the 1c as the alternative at confidence 30.
impl Default for FakeIdentifier {
    fn default() -> Self {
        Self::new(build_stamp_outcome(vec![
            build_candidate("2c", "Scott 231", 92),
            build_candidate("1c", "Scott 230", 30),
        ]))
    }
}

#[async_trait]
impl Identifier for FakeIdentifier {
    async fn identify_stamp(&self, jpeg: &[u8]) -> Result<IdentifierOutcome, ProviderError> {
        self.handle_call(jpeg.to_vec()).await
    }
}

pub fn build_stamp_outcome(candidates: Vec<Candidate>) -> IdentifierOutcome {
    IdentifierOutcome::Stamp {
        candidates,
        has_postmark: Some(true),
    }
}

pub fn build_candidate(denomination: &str, catalogue_hint: &str, confidence: i32) -> Candidate {
    Candidate {
        details: StampDetails {
            country: "United States".to_owned(),
            year: Some(1893),
            denomination: denomination.to_owned(),
            colour: Some("brown violet".to_owned()),
            issue_name: Some("Columbian".to_owned()),
            catalogue_hint: Some(catalogue_hint.to_owned()),
        },
        confidence,
        search_query: format!("US 1893 {denomination} Columbian"),
        ..Candidate::default()
    }
}
