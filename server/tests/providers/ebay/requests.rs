use futures_util::future::try_join_all;

use super::*;

#[tokio::test]
async fn token_request_uses_the_client_credentials_grant() {
    let ebay = EbayServer::start().await;

    ebay.search_listings().await.unwrap();

    let request = &ebay.get_requests(TOKEN_PATH).await[0];
    assert_eq!(
        request.headers["authorization"],
        "Basic YXBwLWlkOmNlcnQtaWQ="
    );
    assert_eq!(
        String::from_utf8_lossy(&request.body),
        "grant_type=client_credentials&scope=https%3A%2F%2Fapi.ebay.com%2Foauth%2Fapi_scope"
    );
}

#[tokio::test]
async fn search_sends_the_sanitized_query_to_the_us_stamps_category() {
    let ebay = EbayServer::start().await;

    ebay.search_listings().await.unwrap();

    let request = &ebay.get_requests(SEARCH_PATH).await[0];
    assert_eq!(
        request.url.query(),
        Some("q=US+231+2%C2%BDc&category_ids=260&limit=200")
    );
    assert_eq!(request.headers["x-ebay-c-marketplace-id"], "EBAY_US");
}

#[tokio::test]
async fn query_without_words_makes_no_call() {
    let ebay = EbayServer::start().await;

    ebay.client.search_listings(" (*) ").await.unwrap();

    assert_eq!(ebay.get_requests(SEARCH_PATH).await.len(), 0);
}

#[tokio::test]
async fn concurrent_searches_share_one_token() {
    let ebay = EbayServer::start().await;

    try_join_all((0..10).map(|_| ebay.search_listings()))
        .await
        .unwrap();

    assert_eq!(ebay.get_requests(TOKEN_PATH).await.len(), 1);
}

#[tokio::test]
async fn token_is_renewed_five_minutes_before_it_expires() {
    let ebay = EbayServer::start().await;
    ebay.queue_response(TOKEN_PATH, build_token_response("expiring-token", 300))
        .await;
    ebay.search_listings().await.unwrap();

    ebay.search_listings().await.unwrap();

    assert_eq!(ebay.get_requests(TOKEN_PATH).await.len(), 2);
}

#[tokio::test]
async fn rejected_token_is_replaced_for_the_retry() {
    let ebay = EbayServer::start().await;
    ebay.queue_response(TOKEN_PATH, build_token_response("revoked-token", 7200))
        .await;
    ebay.queue_response(SEARCH_PATH, ResponseTemplate::new(401))
        .await;

    ebay.search_listings().await.unwrap();

    let requests = ebay.get_requests(SEARCH_PATH).await;
    let headers: Vec<_> = requests
        .iter()
        .map(|request| &request.headers["authorization"])
        .collect();
    assert_eq!(headers, ["Bearer revoked-token", "Bearer default-token"]);
}
