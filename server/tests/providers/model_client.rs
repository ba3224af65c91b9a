//! The client that `Identifier` and `Assistant` share, tested through `ModelIdentifier`.

use std::time::{Duration, Instant};

use perfora_server::{
    config::Environment,
    providers::{ProviderError, identifier::ModelIdentifier},
};
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use crate::model_server::{ModelServer, build_error, build_success, capture_identifier_request};

#[tokio::test]
async fn api_key_is_sent_as_bearer_token() {
    let request = capture_identifier_request(&[("MODEL_API_KEY", "test-key")]).await;

    assert_eq!(request.headers["authorization"], "Bearer test-key");
}

#[tokio::test]
async fn request_without_api_key_has_no_authorization() {
    assert!(
        !capture_identifier_request(&[])
            .await
            .headers
            .contains_key("authorization")
    );
}

#[tokio::test]
async fn configured_parameters_are_sent() {
    let request = capture_identifier_request(&[("MODEL_REASONING_EFFORT", "low")]).await;

    let body: Value = request.body_json().unwrap();
    assert_eq!(body["model"], "vision-model");
    assert_eq!(body["reasoning_effort"], "low");
    assert_eq!(body["max_completion_tokens"], 4096);
}

#[tokio::test]
async fn unset_parameters_are_omitted() {
    let request = capture_identifier_request(&[("MODEL_MAX_COMPLETION_TOKENS", "0")]).await;

    let body: serde_json::Map<String, Value> = request.body_json().unwrap();
    assert_eq!(
        Vec::from_iter(body.keys()),
        ["messages", "model", "response_format"]
    );
}

#[tokio::test]
async fn base_url_may_end_with_a_slash_or_the_endpoint_path() {
    for suffix in ["/", "/chat/completions"] {
        let server = ModelServer::start([build_success()]).await;
        let base_url = server.get_base_url() + suffix;

        assert!(
            server
                .identify_stamp(&[("MODEL_BASE_URL", &base_url)])
                .await
                .is_ok()
        );
    }
}

#[test]
fn base_url_without_a_scheme_is_a_configuration_error() {
    let environment = Environment::from_iter([
        ("MODEL_BASE_URL", "localhost:11434/v1"),
        ("VISION_MODEL", "vision-model"),
    ]);

    let error = ModelIdentifier::from_environment(&environment)
        .err()
        .unwrap();

    assert!(error.to_string().contains("MODEL_BASE_URL"));
}

#[tokio::test]
async fn transient_error_is_retried() {
    for status in [408, 429, 500, 503] {
        let error = build_error(status, "transient").insert_header("retry-after-ms", "1");
        let server = ModelServer::start([error, build_success()]).await;

        assert!(server.identify_stamp(&[]).await.is_ok(), "status {status}");
    }
}

#[tokio::test]
async fn second_transient_error_is_not_retried() {
    let error = build_error(500, "server_error");
    let server = ModelServer::start([error.clone(), error, build_success()]).await;

    let result = server.identify_stamp(&[]).await;

    assert!(matches!(result, Err(ProviderError::Failed(_))));
}

#[tokio::test]
async fn retry_waits_for_retry_after() {
    let error = build_error(429, "rate_limit_exceeded").insert_header("retry-after", "2");
    let server = ModelServer::start([error, build_success()]).await;
    let started_at = Instant::now();

    server.identify_stamp(&[]).await.unwrap();

    assert!(started_at.elapsed() >= Duration::from_secs(2));
}

#[tokio::test]
async fn retry_after_past_the_timeout_fails_without_a_retry() {
    let error = build_error(429, "rate_limit_exceeded").insert_header("retry-after", "20");
    let server = ModelServer::start([error, build_success()]).await;

    let result = server.identify_stamp(&[]).await;

    assert!(matches!(result, Err(ProviderError::Failed(_))));
}

#[tokio::test]
async fn quota_exhaustion_is_not_retried() {
    let server =
        ModelServer::start([build_error(429, "insufficient_quota"), build_success()]).await;

    assert_eq!(
        server.identify_stamp(&[]).await,
        Err(ProviderError::QuotaExceeded)
    );
}

#[tokio::test]
async fn client_error_is_not_retried() {
    let server =
        ModelServer::start([build_error(400, "invalid_request_error"), build_success()]).await;

    let result = server.identify_stamp(&[]).await;

    let expected_message = "HTTP 400 Bad Request: Request failed.".to_owned();
    assert_eq!(result, Err(ProviderError::Failed(expected_message)));
}

#[tokio::test]
async fn rejected_api_key_is_named_but_not_quoted() {
    let body = json!({ "error": { "message": "Incorrect API key provided: test-key" } });
    let server = ModelServer::start([
        ResponseTemplate::new(401).set_body_json(body),
        build_success(),
    ])
    .await;

    let result = server
        .identify_stamp(&[("MODEL_API_KEY", "test-key")])
        .await;

    let expected_message = "HTTP 401 Unauthorized: MODEL_API_KEY was rejected".to_owned();
    assert_eq!(result, Err(ProviderError::Failed(expected_message)));
}

#[tokio::test]
async fn error_message_is_read_from_an_array_body() {
    let body = json!([{ "error": { "code": 400, "message": "Unknown field." } }]);
    let server = ModelServer::start([ResponseTemplate::new(400).set_body_json(body)]).await;

    let error = server.identify_stamp(&[]).await.unwrap_err();

    assert!(error.to_string().contains("Unknown field."));
}

#[tokio::test]
async fn success_status_without_a_completion_is_an_error() {
    for body in ["<html>", r#"{"choices": []}"#] {
        let server = ModelServer::start([ResponseTemplate::new(200).set_body_string(body)]).await;

        let error = server.identify_stamp(&[]).await.unwrap_err();

        assert!(error.to_string().contains("not a chat completion"));
    }
}

#[tokio::test]
async fn unresponsive_server_times_out() {
    let server = ModelServer::start([build_success().set_delay(Duration::from_secs(60))]).await;
    tokio::time::pause();

    assert_eq!(
        server.identify_stamp(&[]).await,
        Err(ProviderError::Timeout)
    );
}
