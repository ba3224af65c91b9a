use std::time::Duration;

use futures_util::future::join_all;
use perfora_server::providers::{ProviderError, apple_authenticator::AppleIdentity};
use wiremock::ResponseTemplate;

use super::server::{AppleServer, KEY_ID, SIGNING_KEY, build_claims, sign_token};

const MINUTE: Duration = Duration::from_secs(60);

async fn verify_with_key(
    apple: &AppleServer,
    key_id: &str,
) -> Result<AppleIdentity, ProviderError> {
    apple
        .verify_token(&sign_token(&build_claims(), key_id, &SIGNING_KEY))
        .await
}

async fn start_with_cache_age(age: Duration) -> AppleServer {
    let apple = AppleServer::start().await;
    verify_with_key(&apple, KEY_ID).await.unwrap();
    tokio::time::pause();
    tokio::time::advance(age).await;
    tokio::time::resume();
    apple
}

#[tokio::test]
async fn concurrent_sign_ins_share_one_fetch() {
    let apple = AppleServer::start().await;

    let results = join_all((0..5).map(|_| verify_with_key(&apple, KEY_ID))).await;

    assert!(results.iter().all(Result::is_ok));
    assert_eq!(apple.get_requests().await.len(), 1);
}

#[tokio::test]
async fn new_key_is_fetched() {
    let apple = start_with_cache_age(MINUTE).await;
    apple.publish_key("second-key").await;

    assert!(verify_with_key(&apple, "second-key").await.is_ok());
}

#[tokio::test]
async fn unknown_key_id_causes_no_immediate_second_fetch() {
    let apple = start_with_cache_age(Duration::ZERO).await;

    verify_with_key(&apple, "unknown-key").await.unwrap_err();

    assert_eq!(apple.get_requests().await.len(), 1);
}

#[tokio::test]
async fn withdrawn_key_is_rejected_after_an_hour() {
    let apple = start_with_cache_age(60 * MINUTE).await;
    apple.publish_key("second-key").await;

    let result = verify_with_key(&apple, KEY_ID).await;

    assert!(matches!(result, Err(ProviderError::Rejected(_))));
}

#[tokio::test]
async fn cached_key_is_used_during_an_outage() {
    let apple = start_with_cache_age(60 * MINUTE).await;
    apple
        .set_response("/auth/keys", ResponseTemplate::new(503))
        .await;

    assert!(verify_with_key(&apple, KEY_ID).await.is_ok());
}

#[tokio::test]
async fn outage_without_a_cached_key_is_a_provider_failure() {
    let apple = AppleServer::start().await;
    apple
        .set_response("/auth/keys", ResponseTemplate::new(503))
        .await;

    let result = verify_with_key(&apple, KEY_ID).await;

    assert!(matches!(result, Err(ProviderError::Failed(_))));
}
