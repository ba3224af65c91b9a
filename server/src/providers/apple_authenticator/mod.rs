//! Sign in with Apple.

mod client;
mod signing_keys;

use async_trait::async_trait;
pub use client::AppleClient;

use super::ProviderError;

#[derive(Clone, Debug, PartialEq)]
pub struct AppleIdentity {
    pub subject: String,
    /// The `email` claim, if `email_verified` is true.
    pub verified_email: Option<String>,
}

#[async_trait]
pub trait AppleAuthenticator: Send + Sync {
    /// Checks signature, issuer, audience, expiry and nonce. An invalid token is `Rejected`.
    async fn verify_identity_token(
        &self,
        identity_token: &str,
        expected_nonce: &str,
    ) -> Result<AppleIdentity, ProviderError>;

    /// Returns the refresh token, which is needed only for revocation.
    async fn exchange_authorization_code(
        &self,
        authorization_code: &str,
    ) -> Result<String, ProviderError>;

    async fn revoke_refresh_token(&self, refresh_token: &str) -> Result<(), ProviderError>;
}
