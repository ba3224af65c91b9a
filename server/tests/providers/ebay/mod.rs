mod failures;
mod listings;
mod requests;

use std::time::Duration;

use perfora_server::providers::{
    ProviderError,
    market_source::{EbayClient, Listing, MarketSource, ebay::EbayConfig},
};
use serde_json::{Value, json};
use wiremock::{Mock, MockServer, Request, ResponseTemplate, matchers::path};

const TOKEN_PATH: &str = "/identity/v1/oauth2/token";
const SEARCH_PATH: &str = "/buy/browse/v1/item_summary/search";

/// The real client and a mock API that issues tokens and, by default, finds nothing.
struct EbayServer {
    server: MockServer,
    client: EbayClient,
}

impl EbayServer {
    async fn start() -> Self {
        Self::start_with_timeout(Duration::from_secs(30)).await
    }

    async fn start_with_timeout(request_timeout: Duration) -> Self {
        let server = MockServer::builder().start().await;
        let default_responses = [
            (TOKEN_PATH, build_token_response("default-token", 7200)),
            (SEARCH_PATH, build_json_response(json!({ "total": 0 }))),
        ];
        for (request_path, response) in default_responses {
            Mock::given(path(request_path))
                .respond_with(response)
                .mount(&server)
                .await;
        }
        let client = EbayClient::new(EbayConfig {
            base_url: server.uri(),
            client_id: "app-id".into(),
            client_secret: "cert-id".into(),
            request_timeout,
        });
        Self { server, client }
    }

    /// Queued responses are sent once each, in order, before the default one.
    async fn queue_response(&self, request_path: &str, response: ResponseTemplate) {
        Mock::given(path(request_path))
            .respond_with(response)
            .up_to_n_times(1)
            .with_priority(1)
            .mount(&self.server)
            .await;
    }

    async fn search_listings(&self) -> Result<Vec<Listing>, ProviderError> {
        self.client.search_listings("US #231 2½c").await
    }

    async fn get_requests(&self, request_path: &str) -> Vec<Request> {
        let mut requests = self.server.received_requests().await.unwrap();
        requests.retain(|request| request.url.path() == request_path);
        requests
    }
}

fn build_json_response(body: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(body)
}

fn build_token_response(token: &str, expires_in: u32) -> ResponseTemplate {
    build_json_response(json!({
        "access_token": token,
        "expires_in": expires_in,
        "token_type": "Application Access Token",
    }))
}

async fn search_with_responses(
    responses: impl IntoIterator<Item = ResponseTemplate>,
) -> Result<Vec<Listing>, ProviderError> {
    let ebay = EbayServer::start().await;
    for response in responses {
        ebay.queue_response(SEARCH_PATH, response).await;
    }
    ebay.search_listings().await
}
