use perfora_server::{
    auth::SessionResponse,
    error::{ErrorCode, ErrorResponse},
};
use reqwest::{Method, RequestBuilder, StatusCode, header::HeaderMap};
use serde::de::DeserializeOwned;
use serde_json::{Value, json};
use uuid::Uuid;

pub struct TestClient {
    http_client: reqwest::Client,
    base_url: String,
    session: Option<SessionResponse>,
}

impl TestClient {
    pub fn new(base_url: &str, session: Option<SessionResponse>) -> Self {
        // Loading the system's root certificates is slow, and the test server has no TLS.
        let http_client = reqwest::Client::builder()
            .tls_certs_only([])
            .no_proxy()
            .build()
            .unwrap();
        Self {
            http_client,
            base_url: base_url.to_owned(),
            session,
        }
    }

    pub fn with_base_url(self, base_url: &str) -> Self {
        Self::new(base_url, self.session)
    }

    pub fn user_id(&self) -> Uuid {
        self.session.as_ref().unwrap().account.id
    }

    pub fn token(&self) -> &str {
        &self.session.as_ref().unwrap().token
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, format!("{}{path}", self.base_url));
        match &self.session {
            Some(session) => request.bearer_auth(&session.token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn set_subscription_status(&self, status: &str) {
        self.put(
            "/subscription",
            json!({ "receipt": format!("dev:annual:{status}") }),
        )
        .await
        .assert_success();
    }
}

pub async fn send_request(request: RequestBuilder) -> TestResponse {
    let response = request.send().await.unwrap();
    TestResponse {
        status: response.status(),
        headers: response.headers().clone(),
        body: response.bytes().await.unwrap().to_vec(),
    }
}

pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Vec<u8>,
}

impl TestResponse {
    pub fn to_text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    #[track_caller]
    pub fn assert_success(&self) {
        assert!(
            self.status.is_success(),
            "status {}: {}",
            self.status,
            self.to_text()
        );
    }

    /// Panics unless the status is 2xx.
    #[track_caller]
    pub fn parse_json<T: DeserializeOwned>(&self) -> T {
        self.assert_success();
        serde_json::from_slice(&self.body).unwrap()
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: ErrorCode) {
        assert_eq!(
            self.status.as_u16(),
            expected_status,
            "body: {}",
            self.to_text()
        );
        let error: ErrorResponse = serde_json::from_slice(&self.body).unwrap();
        assert_eq!(error.code, expected_code, "message: {}", error.message);
    }
}
