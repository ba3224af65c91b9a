//! Reads a Chat Completions response and classifies its failures.

use std::time::Duration;

use reqwest::{Response, StatusCode, header::HeaderMap};
use serde::Deserialize;
use serde_json::Value;

use crate::providers::ProviderError;

const DEFAULT_RETRY_DELAY: Duration = Duration::from_millis(500);
/// Some servers echo the request, photo included, in their error message.
const MAX_ERROR_MESSAGE_LENGTH: usize = 200;

pub struct AttemptError {
    pub error: ProviderError,
    /// `None` if a retry cannot succeed.
    pub retry_delay: Option<Duration>,
}

impl From<ProviderError> for AttemptError {
    fn from(error: ProviderError) -> Self {
        Self {
            error,
            retry_delay: None,
        }
    }
}

impl From<reqwest::Error> for AttemptError {
    fn from(error: reqwest::Error) -> Self {
        Self {
            retry_delay: (!error.is_timeout()).then_some(DEFAULT_RETRY_DELAY),
            error: error.into(),
        }
    }
}

#[derive(Deserialize)]
struct Completion {
    choices: [Choice; 1],
}

#[derive(Deserialize)]
struct Choice {
    message: Message,
    finish_reason: Option<String>,
}

#[derive(Deserialize)]
struct Message {
    content: Option<String>,
    refusal: Option<String>,
}

pub async fn read_completion(response: Response) -> Result<String, AttemptError> {
    let status = response.status();
    let retry_delay = parse_retry_delay(response.headers()).unwrap_or(DEFAULT_RETRY_DELAY);
    let body = response.bytes().await?;
    if !status.is_success() {
        return Err(classify_error(status, &body, retry_delay));
    }
    Ok(parse_completion(&body)?)
}

fn parse_completion(body: &[u8]) -> Result<String, ProviderError> {
    let Completion { choices: [choice] } = serde_json::from_slice(body).map_err(|error| {
        ProviderError::Failed(format!("response is not a chat completion: {error}"))
    })?;
    if let Some(refusal) = choice.message.refusal.filter(|refusal| !refusal.is_empty()) {
        return Err(ProviderError::Rejected(refusal));
    }
    if let Some(reason @ ("length" | "content_filter")) = choice.finish_reason.as_deref() {
        return Err(ProviderError::Failed(format!(
            "reply is incomplete: finish_reason is {reason}"
        )));
    }
    match strip_reasoning(&choice.message.content.unwrap_or_default()) {
        "" => Err(ProviderError::Failed("reply is empty".to_owned())),
        text => Ok(text.to_owned()),
    }
}

/// Some local servers put the model's reasoning before the reply, in a `<think>` element.
fn strip_reasoning(content: &str) -> &str {
    content
        .split_once("</think>")
        .map_or(content, |(_, reply)| reply)
        .trim()
}

fn classify_error(status: StatusCode, body: &[u8], retry_delay: Duration) -> AttemptError {
    // The body of a 401 often quotes the key, which must stay out of the log.
    if status == StatusCode::UNAUTHORIZED {
        return ProviderError::Failed(format!("HTTP {status}: MODEL_API_KEY was rejected")).into();
    }
    let body: Value = serde_json::from_slice(body).unwrap_or_default();
    // Gemini wraps the error body in an array.
    let details = &body.get(0).unwrap_or(&body)["error"];
    if details["type"] == "insufficient_quota" {
        return ProviderError::QuotaExceeded.into();
    }
    let message = details["message"].as_str().unwrap_or("no error message");
    let is_transient = status.is_server_error() || matches!(status.as_u16(), 408 | 409 | 429);
    AttemptError {
        error: ProviderError::Failed(format!(
            "HTTP {status}: {message:.MAX_ERROR_MESSAGE_LENGTH$}"
        )),
        retry_delay: is_transient.then_some(retry_delay),
    }
}

fn parse_retry_delay(headers: &HeaderMap) -> Option<Duration> {
    let parse_header = |name: &str| headers.get(name)?.to_str().ok()?.parse::<u64>().ok();
    parse_header("retry-after-ms")
        .map(Duration::from_millis)
        .or_else(|| parse_header("retry-after").map(Duration::from_secs))
}
