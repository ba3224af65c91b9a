//! Fake providers with results that a test can replace.

mod apple_authenticator;
mod assistant;
mod exchange_rate_source;
mod identifier;
mod mailer;
mod market_source;
mod purchase_verifier;
mod stub;

use std::sync::Arc;

pub use apple_authenticator::*;
pub use assistant::*;
pub use exchange_rate_source::*;
pub use identifier::*;
pub use mailer::*;
pub use market_source::*;
use perfora_server::providers::Providers;
pub use purchase_verifier::*;
pub use stub::Stub;

#[derive(Default)]
pub struct Fakes {
    pub identifier: Arc<FakeIdentifier>,
    pub market_source: Arc<FakeMarketSource>,
    pub assistant: Arc<FakeAssistant>,
    pub mailer: Arc<FakeMailer>,
    pub exchange_rate_source: Arc<FakeExchangeRateSource>,
    pub apple_authenticator: Arc<FakeAppleAuthenticator>,
}

impl Fakes {
    pub fn to_providers(&self) -> Providers {
        Providers {
            identifier: self.identifier.clone(),
            market_source: self.market_source.clone(),
            assistant: self.assistant.clone(),
            mailer: self.mailer.clone(),
            exchange_rate_source: self.exchange_rate_source.clone(),
            apple_authenticator: Some(self.apple_authenticator.clone()),
            purchase_verifier: Arc::new(FakePurchaseVerifier),
        }
    }
}
