//! Identification of a stamp from its photo.

mod client;
mod reply;

use std::time::Duration;

use async_trait::async_trait;
pub use client::ModelIdentifier;

use super::ProviderError;
use crate::stamps::Candidate;

pub const IDENTIFICATION_TIMEOUT: Duration = Duration::from_secs(15);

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
