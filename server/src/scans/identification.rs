//! One call of the `Identifier`, under the timeout and with its result validated.

use super::{Identification, ScanErrorCode};
use crate::{
    providers::{
        ProviderError,
        identifier::{IDENTIFICATION_TIMEOUT, Identifier, IdentifierOutcome},
    },
    stamps::{Condition, sanitize_candidates},
};

pub async fn identify_photo(
    identifier: &dyn Identifier,
    jpeg: &[u8],
) -> Result<Identification, ScanErrorCode> {
    let outcome = tokio::time::timeout(IDENTIFICATION_TIMEOUT, identifier.identify_stamp(jpeg))
        .await
        .unwrap_or(Err(ProviderError::Timeout))
        .inspect_err(|error| tracing::warn!(%error, "identification failed"));
    let (candidates, has_postmark) = match outcome {
        Ok(IdentifierOutcome::Stamp {
            candidates,
            has_postmark,
        }) => (sanitize_candidates(&candidates), has_postmark),
        Ok(IdentifierOutcome::NotAStamp) => return Err(ScanErrorCode::NotAStamp),
        Err(ProviderError::Timeout) => return Err(ScanErrorCode::Timeout),
        Err(_) => return Err(ScanErrorCode::ProviderError),
    };
    if candidates.is_empty() {
        tracing::warn!("identification has no valid candidate");
        return Err(ScanErrorCode::ProviderError);
    }
    Ok(Identification {
        candidates,
        selected_index: 0,
        suggested_condition: match has_postmark {
            Some(true) => Condition::Used,
            Some(false) => Condition::Mint,
            None => Condition::Unknown,
        },
    })
}

#[cfg(test)]
mod tests {
    use std::time::Duration;

    use async_trait::async_trait;
    use tokio::time::Instant;

    use super::*;

    struct UnresponsiveIdentifier;

    #[async_trait]
    impl Identifier for UnresponsiveIdentifier {
        async fn identify_stamp(&self, _: &[u8]) -> Result<IdentifierOutcome, ProviderError> {
            std::future::pending().await
        }
    }

    #[tokio::test(start_paused = true)]
    async fn times_out_after_15_seconds() {
        let started_at = Instant::now();

        let result = identify_photo(&UnresponsiveIdentifier, &[]).await;

        assert_eq!(result, Err(ScanErrorCode::Timeout));
        assert_eq!(started_at.elapsed(), Duration::from_secs(15));
    }
}
