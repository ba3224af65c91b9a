//! Client of an OpenAI-compatible Chat Completions endpoint, shared by `Identifier` and `Assistant`.

mod response;
mod response_format;

use std::time::Duration;

pub use response_format::{ResponseFormat, Schema};
use secrecy::{ExposeSecret, SecretString};
use serde::Serialize;
use serde_json::Value;
use tokio::time::Instant;
use url::Url;

use self::response::{AttemptError, read_completion};
use super::ProviderError;
use crate::config::{Environment, HttpUrl};

/// Includes a model's hidden reasoning, so it is far above the length of a reply.
const DEFAULT_MAX_COMPLETION_TOKENS: u32 = 4096;

pub struct ModelClient {
    http_client: reqwest::Client,
    completions_url: Url,
    /// Local servers need none.
    api_key: Option<SecretString>,
    parameters: ModelParameters,
}

/// Unset parameters are omitted, because some servers reject a null.
#[derive(Serialize)]
struct ModelParameters {
    model: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    max_completion_tokens: Option<u32>,
    #[serde(skip_serializing_if = "Option::is_none")]
    reasoning_effort: Option<String>,
}

#[derive(Serialize)]
struct RequestBody<'a> {
    #[serde(flatten)]
    parameters: &'a ModelParameters,
    messages: &'a [Value],
    #[serde(skip_serializing_if = "Option::is_none")]
    response_format: Option<ResponseFormat>,
}

impl ModelClient {
    /// `model_variable` is the name of the variable that holds the model's name.
    pub fn from_environment(
        environment: &Environment,
        model_variable: &'static str,
    ) -> anyhow::Result<Self> {
        let api_key: Option<String> = environment.parse_optional("MODEL_API_KEY")?;
        let max_completion_tokens = environment
            .parse_optional("MODEL_MAX_COMPLETION_TOKENS")?
            .unwrap_or(DEFAULT_MAX_COMPLETION_TOKENS);
        Ok(Self {
            http_client: reqwest::Client::builder().build()?,
            completions_url: build_completions_url(environment.parse_required("MODEL_BASE_URL")?),
            api_key: api_key.map(SecretString::from),
            parameters: ModelParameters {
                model: environment.parse_required(model_variable)?,
                max_completion_tokens: Some(max_completion_tokens).filter(|limit| *limit > 0),
                reasoning_effort: environment.parse_optional("MODEL_REASONING_EFFORT")?,
            },
        })
    }

    /// Returns the text of the reply. A refusal is `Rejected`, with the model's explanation.
    ///
    /// A transient error is retried once if the delay before the retry ends within `timeout`.
    pub async fn create_completion(
        &self,
        messages: &[Value],
        response_format: Option<ResponseFormat>,
        timeout: Duration,
    ) -> Result<String, ProviderError> {
        let deadline = Instant::now() + timeout;
        let body = RequestBody {
            parameters: &self.parameters,
            messages,
            response_format,
        };
        let mut result = self.send_request(&body, deadline).await;
        if let Err(AttemptError {
            error,
            retry_delay: Some(retry_delay),
        }) = &result
            && *retry_delay < deadline - Instant::now()
        {
            tracing::warn!(%error, ?retry_delay, "retrying model request");
            tokio::time::sleep(*retry_delay).await;
            result = self.send_request(&body, deadline).await;
        }
        result.map_err(|attempt| attempt.error)
    }

    async fn send_request(
        &self,
        body: &RequestBody<'_>,
        deadline: Instant,
    ) -> Result<String, AttemptError> {
        let mut request = self
            .http_client
            .post(self.completions_url.clone())
            .json(body);
        if let Some(api_key) = &self.api_key {
            request = request.bearer_auth(api_key.expose_secret());
        }
        read_completion(request.timeout(deadline - Instant::now()).send().await?).await
    }
}

/// Accepts the base URL with or without a trailing slash, and the endpoint's own URL.
fn build_completions_url(HttpUrl(mut url): HttpUrl) -> Url {
    const ENDPOINT_PATH: &str = "/chat/completions";
    let base_path = url
        .path()
        .trim_end_matches('/')
        .trim_end_matches(ENDPOINT_PATH);
    url.set_path(&format!("{base_path}{ENDPOINT_PATH}"));
    url
}
