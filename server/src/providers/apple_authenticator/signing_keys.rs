//! Cache of the public keys that sign Apple's identity tokens.

use std::time::Duration;

use jsonwebtoken::{DecodingKey, jwk::JwkSet};
use tokio::{sync::Mutex, time::Instant};

use crate::providers::ProviderError;

/// Limits how long a key that Apple has withdrawn is still trusted.
const MAX_AGE: Duration = Duration::from_secs(60 * 60);
/// Keeps tokens with invented key ids from causing one request to Apple each.
const MIN_FETCH_INTERVAL: Duration = Duration::from_secs(10);

pub struct SigningKeys {
    http_client: reqwest::Client,
    url: String,
    /// Held during a fetch, so that concurrent sign-ins share one request.
    cache: Mutex<Cache>,
}

struct Cache {
    key_set: JwkSet,
    last_fetch_at: Option<Instant>,
    last_fetch_error: Option<ProviderError>,
}

impl SigningKeys {
    pub fn new(http_client: reqwest::Client, url: String) -> Self {
        let cache = Mutex::new(Cache {
            key_set: JwkSet { keys: Vec::new() },
            last_fetch_at: None,
            last_fetch_error: None,
        });
        Self {
            http_client,
            url,
            cache,
        }
    }

    /// A cached key stays usable while Apple is unreachable.
    pub async fn get_key(&self, key_id: &str) -> Result<DecodingKey, ProviderError> {
        let mut cache = self.cache.lock().await;
        let is_cached = cache.key_set.find(key_id).is_some();
        let fetch_interval = if is_cached {
            MAX_AGE
        } else {
            MIN_FETCH_INTERVAL
        };
        if cache
            .last_fetch_at
            .is_none_or(|time| time.elapsed() >= fetch_interval)
        {
            let result = self.fetch_key_set().await;
            cache.last_fetch_at = Some(Instant::now());
            cache.last_fetch_error = result.as_ref().err().cloned();
            if let Ok(key_set) = result {
                cache.key_set = key_set;
            }
        }
        match (cache.key_set.find(key_id), &cache.last_fetch_error) {
            (Some(key), _) => DecodingKey::from_jwk(key)
                .map_err(|error| ProviderError::Failed(format!("signing key is invalid: {error}"))),
            (None, Some(fetch_error)) => Err(fetch_error.clone()),
            (None, None) => Err(ProviderError::Rejected(
                "kid matches no signing key".to_owned(),
            )),
        }
    }

    async fn fetch_key_set(&self) -> Result<JwkSet, ProviderError> {
        let response = self.http_client.get(&self.url).send().await?;
        Ok(response.error_for_status()?.json().await?)
    }
}
