//! Identification of a stamp from its photo.

use async_trait::async_trait;

use super::ProviderError;
use crate::stamps::Candidate;

#[derive(Clone, Debug, PartialEq)]
pub enum IdentifierOutcome {
    NotAStamp,
    Stamp {
        /// Untrusted: the caller validates, sorts and truncates them.
        candidates: Vec<Candidate>,
        /// `None` if the photo does not show whether the stamp is cancelled.
        has_postmark: Option<bool>,
    },
}

#[async_trait]
pub trait Identifier: Send + Sync {
    async fn identify_stamp(&self, jpeg: &[u8]) -> Result<IdentifierOutcome, ProviderError>;
}
