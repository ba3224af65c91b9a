use async_trait::async_trait;
use chrono::{TimeDelta, Utc};
use perfora_server::providers::{
    ProviderError,
    purchase_verifier::{Plan, PurchaseVerifier, SubscriptionStatus, VerifiedPurchase},
};
use serde_json::json;

/// Accepts receipts of the form `dev:<plan>:<status>`, such as `dev:annual:trialing`.
pub struct FakePurchaseVerifier;

#[async_trait]
impl PurchaseVerifier for FakePurchaseVerifier {
    async fn verify_receipt(&self, receipt: &str) -> Result<VerifiedPurchase, ProviderError> {
        let (plan, status) = parse_receipt(receipt).ok_or_else(|| {
            ProviderError::Rejected("receipt must be dev:<plan>:<status>".to_owned())
        })?;
        let remaining_days = match (status, plan) {
            (SubscriptionStatus::Expired, _) => -1,
            (SubscriptionStatus::Trialing, _) | (_, Plan::Weekly) => 7,
            (_, Plan::Monthly) => 30,
            (_, Plan::Annual) => 365,
        };
        Ok(VerifiedPurchase {
            plan,
            status,
            current_period_end: Utc::now() + TimeDelta::days(remaining_days),
            provider_customer_id: "fake-customer".to_owned(),
        })
    }
}

fn parse_receipt(receipt: &str) -> Option<(Plan, SubscriptionStatus)> {
    let (plan, status) = receipt.strip_prefix("dev:")?.split_once(':')?;
    serde_json::from_value(json!([plan, status])).ok()
}
