//! External services: one trait and its real client each.

pub mod apple_authenticator;
pub mod assistant;
pub mod exchange_rate_source;
pub mod identifier;
pub mod mailer;
pub mod market_source;
mod model_client;
pub mod purchase_verifier;

use std::sync::Arc;

#[derive(Clone)]
pub struct Providers {
    pub identifier: Arc<dyn identifier::Identifier>,
    pub market_source: Arc<dyn market_source::MarketSource>,
    pub assistant: Arc<dyn assistant::Assistant>,
    pub mailer: Arc<dyn mailer::Mailer>,
    pub exchange_rate_source: Arc<dyn exchange_rate_source::ExchangeRateSource>,
    /// `None` disables Apple sign-in.
    pub apple_authenticator: Option<Arc<dyn apple_authenticator::AppleAuthenticator>>,
    pub purchase_verifier: Arc<dyn purchase_verifier::PurchaseVerifier>,
}

#[derive(Clone, Debug, PartialEq, thiserror::Error)]
pub enum ProviderError {
    #[error("provider did not respond before the timeout")]
    Timeout,
    #[error("provider quota is exhausted")]
    QuotaExceeded,
    /// The user's input (a token, a receipt, an address) is invalid, so a retry cannot succeed.
    #[error("provider rejected the input: {0}")]
    Rejected(String),
    #[error("provider request failed: {0}")]
    Failed(String),
}

impl From<reqwest::Error> for ProviderError {
    fn from(error: reqwest::Error) -> Self {
        if error.is_timeout() {
            return Self::Timeout;
        }
        Self::Failed(format!("{:#}", anyhow::Error::from(error.without_url())))
    }
}
