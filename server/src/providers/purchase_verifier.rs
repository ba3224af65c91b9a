//! Verification of store receipts.

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::ProviderError;

#[derive(
    Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize, ToSchema, diesel::types::Enum,
)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum Plan {
    Weekly,
    Monthly,
    Annual,
}

#[derive(
    Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize, ToSchema, diesel::types::Enum,
)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum SubscriptionStatus {
    Active,
    Trialing,
    PastDue,
    Canceled,
    Expired,
}

#[derive(Clone, Debug)]
pub struct VerifiedPurchase {
    pub plan: Plan,
    pub status: SubscriptionStatus,
    pub current_period_end: DateTime<Utc>,
    pub provider_customer_id: String,
}

#[async_trait]
pub trait PurchaseVerifier: Send + Sync {
    /// An invalid receipt is `Rejected`.
    async fn verify_receipt(&self, receipt: &str) -> Result<VerifiedPurchase, ProviderError>;
}

/// The production verifier. No store is integrated, so no receipt is valid.
pub struct RejectingPurchaseVerifier;

#[async_trait]
impl PurchaseVerifier for RejectingPurchaseVerifier {
    async fn verify_receipt(&self, _receipt: &str) -> Result<VerifiedPurchase, ProviderError> {
        Err(ProviderError::Rejected("no store is integrated".to_owned()))
    }
}
