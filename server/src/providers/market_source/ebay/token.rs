//! The OAuth application token. eBay issues at most 1,000 a day, so all searches share one.

use std::time::Duration;

use reqwest::{Client, StatusCode};
use secrecy::ExposeSecret;
use serde::Deserialize;
use tokio::{sync::Mutex, time::Instant};

use super::EbayConfig;
use crate::providers::ProviderError;

const SCOPE: &str = "https://api.ebay.com/oauth/api_scope";
const RENEWAL_MARGIN: Duration = Duration::from_secs(5 * 60);

#[derive(Deserialize)]
struct TokenResponse {
    access_token: String,
    expires_in: u32,
}

struct CachedToken {
    value: String,
    renew_at: Instant,
}

#[derive(Default)]
pub struct TokenCache(Mutex<Option<CachedToken>>);

impl TokenCache {
    /// The lock is held during a renewal, so concurrent callers wait for one request.
    pub async fn get_token(
        &self,
        http_client: &Client,
        config: &EbayConfig,
    ) -> Result<String, ProviderError> {
        let mut cached_token = self.0.lock().await;
        if let Some(token) = cached_token.as_ref()
            && Instant::now() < token.renew_at
        {
            return Ok(token.value.clone());
        }
        let token = cached_token.insert(request_token(http_client, config).await?);
        Ok(token.value.clone())
    }

    /// Keeps a newer token that a concurrent search has already obtained.
    pub async fn invalidate_token(&self, rejected_token: &str) {
        self.0
            .lock()
            .await
            .take_if(|token| token.value == rejected_token);
    }
}

async fn request_token(
    http_client: &Client,
    config: &EbayConfig,
) -> Result<CachedToken, ProviderError> {
    let response = http_client
        .post(format!("{}/identity/v1/oauth2/token", config.base_url))
        .basic_auth(
            &config.client_id,
            Some(config.client_secret.expose_secret()),
        )
        .form(&[("grant_type", "client_credentials"), ("scope", SCOPE)])
        .timeout(config.request_timeout)
        .send()
        .await?;
    if response.status() == StatusCode::UNAUTHORIZED {
        return Err(ProviderError::Failed(
            "eBay rejected EBAY_CLIENT_ID or EBAY_CLIENT_SECRET".to_owned(),
        ));
    }
    let token: TokenResponse = response.error_for_status()?.json().await?;
    let lifetime = Duration::from_secs(token.expires_in.into());
    Ok(CachedToken {
        value: token.access_token,
        renew_at: Instant::now() + lifetime.saturating_sub(RENEWAL_MARGIN),
    })
}
