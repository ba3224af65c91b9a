use async_trait::async_trait;
use perfora_server::providers::{
    ProviderError,
    apple_authenticator::{AppleAuthenticator, AppleIdentity},
};

use super::Stub;

pub struct FakeAppleAuthenticator {
    /// Receives the expected nonce.
    pub verification: Stub<String, AppleIdentity>,
    /// Receives the refresh token.
    pub revocation: Stub<String, ()>,
}

impl Default for FakeAppleAuthenticator {
    fn default() -> Self {
        let identity = AppleIdentity {
            subject: "apple-subject".to_owned(),
            verified_email: None,
        };
        Self {
            verification: Stub::new(identity),
            revocation: Stub::new(()),
        }
    }
}

#[async_trait]
impl AppleAuthenticator for FakeAppleAuthenticator {
    async fn verify_identity_token(
        &self,
        _identity_token: &str,
        expected_nonce: &str,
    ) -> Result<AppleIdentity, ProviderError> {
        self.verification
            .handle_call(expected_nonce.to_owned())
            .await
    }

    async fn exchange_authorization_code(
        &self,
        authorization_code: &str,
    ) -> Result<String, ProviderError> {
        Ok(format!("refresh-token-for-{authorization_code}"))
    }

    async fn revoke_refresh_token(&self, refresh_token: &str) -> Result<(), ProviderError> {
        self.revocation.handle_call(refresh_token.to_owned()).await
    }
}
