use std::collections::HashMap;

use aws_lc_rs::signature::KeyPair;
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use perfora_server::providers::{
    ProviderError,
    apple_authenticator::{AppleAuthenticator, AppleClient},
};
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use super::server::{
    APPLE_ORIGIN, AppleServer, BUNDLE_ID, DEVELOPER_KEY, build_environment, get_developer_key_pem,
};

async fn start_with_response(path: &str, response: ResponseTemplate) -> AppleServer {
    let apple = AppleServer::start().await;
    apple.set_response(path, response).await;
    apple
}

async fn get_submitted_form(apple: &AppleServer) -> HashMap<String, String> {
    let request = apple.get_requests().await.remove(0);
    url::form_urlencoded::parse(&request.body)
        .into_owned()
        .collect()
}

async fn capture_revocation_form() -> HashMap<String, String> {
    let apple = start_with_response("/auth/revoke", ResponseTemplate::new(200)).await;
    apple
        .client
        .revoke_refresh_token("refresh-token")
        .await
        .unwrap();
    get_submitted_form(&apple).await
}

fn build_error(code: &str) -> ResponseTemplate {
    ResponseTemplate::new(400).set_body_json(json!({ "error": code }))
}

#[tokio::test]
async fn authorization_code_is_exchanged_for_a_refresh_token() {
    let tokens = json!({ "access_token": "access-token", "refresh_token": "refresh-token" });
    let apple = start_with_response(
        "/auth/token",
        ResponseTemplate::new(200).set_body_json(tokens),
    )
    .await;

    let refresh_token = apple.client.exchange_authorization_code("test-code").await;

    assert_eq!(refresh_token.unwrap(), "refresh-token");
    let form = get_submitted_form(&apple).await;
    assert_eq!(form["grant_type"], "authorization_code");
    assert_eq!(form["code"], "test-code");
}

#[tokio::test]
async fn used_authorization_code_is_rejected() {
    let apple = start_with_response("/auth/token", build_error("invalid_grant")).await;

    let result = apple.client.exchange_authorization_code("test-code").await;

    assert!(matches!(result, Err(ProviderError::Rejected(_))));
}

#[tokio::test]
async fn revocation_submits_the_refresh_token() {
    let form = capture_revocation_form().await;

    assert_eq!(form["client_id"], BUNDLE_ID);
    assert_eq!(form["token"], "refresh-token");
    assert_eq!(form["token_type_hint"], "refresh_token");
}

#[tokio::test]
async fn invalid_client_is_a_provider_failure() {
    let apple = start_with_response("/auth/revoke", build_error("invalid_client")).await;

    let result = apple.client.revoke_refresh_token("refresh-token").await;

    assert!(
        matches!(result, Err(ProviderError::Failed(message)) if message.contains("invalid_client"))
    );
}

#[tokio::test]
async fn client_secret_is_signed_with_the_developer_key() {
    let form = capture_revocation_form().await;

    let public_key = DecodingKey::from_ec_der(DEVELOPER_KEY.public_key().as_ref());
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_audience(&[APPLE_ORIGIN]);
    let secret =
        jsonwebtoken::decode::<Value>(&form["client_secret"], &public_key, &validation).unwrap();
    assert_eq!(secret.header.kid.unwrap(), "KEY1234567");
    assert_eq!(secret.claims["iss"], "TEAM123456");
    assert_eq!(secret.claims["sub"], BUNDLE_ID);
    assert_eq!(secret.claims["aud"], APPLE_ORIGIN);
}

#[test]
fn private_key_may_have_escaped_line_breaks() {
    let environment = build_environment(&get_developer_key_pem().replace('\n', r"\n"));

    assert!(AppleClient::from_environment(&environment).is_ok());
}

#[test]
fn path_in_place_of_the_private_key_is_a_configuration_error() {
    let error = AppleClient::from_environment(&build_environment("AuthKey.p8"))
        .err()
        .unwrap();

    assert!(error.to_string().contains("APPLE_PRIVATE_KEY"));
}
