//! Client of the eBay Browse API.

mod query;
mod response;
mod token;

use std::time::Duration;

use async_trait::async_trait;
pub use query::sanitize_query;
use reqwest::{Client, Response, StatusCode};
use secrecy::SecretString;
use tokio::{sync::Mutex, time::Instant};

use self::{response::SearchResponse, token::TokenCache};
use super::{Listing, MarketSource};
use crate::{
    config::{ConfigError, Environment, HttpUrl},
    providers::ProviderError,
};

/// Category ids, here and in the listing filter, are specific to this marketplace.
const MARKETPLACE_ID: &str = "EBAY_US";
pub const STAMPS_CATEGORY_ID: &str = "260";
const DEFAULT_BASE_URL: &str = "https://api.ebay.com";
/// The largest page that the API returns.
const PAGE_SIZE: usize = 200;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(8);
const RATE_LIMIT_SUSPENSION: Duration = Duration::from_secs(60);

#[derive(Clone)]
pub struct EbayConfig {
    /// Without a trailing slash.
    pub base_url: String,
    pub client_id: String,
    pub client_secret: SecretString,
    pub request_timeout: Duration,
}

pub struct EbayClient {
    config: EbayConfig,
    http_client: Client,
    token_cache: TokenCache,
    suspended_until: Mutex<Instant>,
}

impl EbayClient {
    pub const REQUIRED_VARIABLES: &[&str] = &["EBAY_CLIENT_ID", "EBAY_CLIENT_SECRET"];

    pub fn new(config: EbayConfig) -> Self {
        Self {
            config,
            http_client: Client::new(),
            token_cache: TokenCache::default(),
            suspended_until: Mutex::new(Instant::now()),
        }
    }

    pub fn from_environment(environment: &Environment) -> Result<Self, ConfigError> {
        environment.require_all(Self::REQUIRED_VARIABLES)?;
        let base_url = environment.parse_optional("EBAY_BASE_URL")?;
        let base_url = base_url
            .as_ref()
            .map_or(DEFAULT_BASE_URL, |HttpUrl(url)| url.as_str());
        Ok(Self::new(EbayConfig {
            base_url: base_url.trim_end_matches('/').to_owned(),
            client_id: environment.parse_required("EBAY_CLIENT_ID")?,
            client_secret: environment.get_secret("EBAY_CLIENT_SECRET")?,
            request_timeout: REQUEST_TIMEOUT,
        }))
    }

    async fn send_search(&self, query: &str) -> Result<Response, ProviderError> {
        let token = self
            .token_cache
            .get_token(&self.http_client, &self.config)
            .await?;
        let response = self
            .http_client
            .get(format!(
                "{}/buy/browse/v1/item_summary/search",
                self.config.base_url
            ))
            .query(&[
                ("q", query),
                ("category_ids", STAMPS_CATEGORY_ID),
                ("limit", &PAGE_SIZE.to_string()),
            ])
            .header("X-EBAY-C-MARKETPLACE-ID", MARKETPLACE_ID)
            .bearer_auth(&token)
            .timeout(self.config.request_timeout)
            .send()
            .await?;
        if response.status() == StatusCode::UNAUTHORIZED {
            self.token_cache.invalidate_token(&token).await;
        }
        Ok(response)
    }
}

#[async_trait]
impl MarketSource for EbayClient {
    async fn search_listings(&self, query: &str) -> Result<Vec<Listing>, ProviderError> {
        let query = sanitize_query(query);
        if query.is_empty() {
            return Ok(Vec::new());
        }
        if Instant::now() < *self.suspended_until.lock().await {
            return Err(ProviderError::QuotaExceeded);
        }

        let mut response = self.send_search(&query).await?;
        if response.status() == StatusCode::UNAUTHORIZED || response.status().is_server_error() {
            response = self.send_search(&query).await?;
        }

        let status = response.status();
        if status == StatusCode::TOO_MANY_REQUESTS {
            *self.suspended_until.lock().await = Instant::now() + RATE_LIMIT_SUSPENSION;
            return Err(ProviderError::QuotaExceeded);
        }
        if !status.is_success() {
            let body: SearchResponse = response.json().await.unwrap_or_default();
            return Err(ProviderError::Failed(format!(
                "eBay search returned {status}: {}",
                body.format_notices()
            )));
        }
        let body: SearchResponse = response.json().await?;
        body.into_listings(&self.config.client_secret)
    }
}
