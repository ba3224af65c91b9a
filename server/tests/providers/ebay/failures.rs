use super::*;

#[track_caller]
fn assert_failure(result: Result<Vec<Listing>, ProviderError>, expected_text: &str) {
    assert!(
        matches!(&result, Err(ProviderError::Failed(message)) if message.contains(expected_text)),
        "{result:?}"
    );
}

#[tokio::test]
async fn invalid_credentials_name_the_variables() {
    let ebay = EbayServer::start().await;
    ebay.queue_response(TOKEN_PATH, ResponseTemplate::new(401))
        .await;

    assert_failure(ebay.search_listings().await, "EBAY_CLIENT_SECRET");
}

#[tokio::test]
async fn server_error_is_retried() {
    let result = search_with_responses([ResponseTemplate::new(500)]).await;

    assert_eq!(result, Ok(Vec::new()));
}

#[tokio::test]
async fn search_is_retried_only_once() {
    let result = search_with_responses([401, 401].map(ResponseTemplate::new)).await;

    assert_failure(result, "401");
}

#[tokio::test]
async fn client_error_reports_ebays_error_id() {
    let body = json!({ "errors": [{ "errorId": 1100, "message": "Access denied" }] });

    let result = search_with_responses([ResponseTemplate::new(403).set_body_json(body)]).await;

    assert_failure(result, "1100 Access denied");
}

#[tokio::test]
async fn rate_limit_suspends_further_calls() {
    let ebay = EbayServer::start().await;
    ebay.queue_response(SEARCH_PATH, ResponseTemplate::new(429))
        .await;

    let results = [ebay.search_listings().await, ebay.search_listings().await];

    assert_eq!(results, [const { Err(ProviderError::QuotaExceeded) }; 2]);
    assert_eq!(ebay.get_requests(SEARCH_PATH).await.len(), 1);
}

#[tokio::test]
async fn slow_response_is_a_timeout() {
    let ebay = EbayServer::start_with_timeout(Duration::from_millis(200)).await;
    let slow_response = ResponseTemplate::new(200).set_delay(Duration::from_secs(60));
    ebay.queue_response(SEARCH_PATH, slow_response).await;

    assert_eq!(ebay.search_listings().await, Err(ProviderError::Timeout));
}

#[tokio::test]
async fn body_that_is_not_json_is_a_failure() {
    let result =
        search_with_responses([ResponseTemplate::new(200).set_body_string("<html>")]).await;

    assert_failure(result, "decoding");
}

#[tokio::test]
async fn unrelated_json_is_not_an_empty_result() {
    let result = search_with_responses([build_json_response(json!({ "status": "ok" }))]).await;

    assert_failure(result, "itemSummaries");
}
