//! A mock Chat Completions endpoint.

use perfora_server::{
    config::Environment,
    providers::{
        ProviderError,
        identifier::{Identifier, IdentifierOutcome, ModelIdentifier},
    },
};
use serde_json::{Value, json};
use wiremock::{
    Mock, MockServer, Request, ResponseTemplate,
    matchers::{method, path},
};

pub struct ModelServer {
    server: MockServer,
}

impl ModelServer {
    /// Sends each of `responses` once, in order.
    pub async fn start(responses: impl IntoIterator<Item = ResponseTemplate>) -> Self {
        let server = MockServer::builder().start().await;
        for response in responses {
            Mock::given(method("POST"))
                .and(path("/v1/chat/completions"))
                .respond_with(response)
                .up_to_n_times(1)
                .mount(&server)
                .await;
        }
        Self { server }
    }

    pub fn get_base_url(&self) -> String {
        format!("{}/v1", self.server.uri())
    }

    pub fn build_environment(&self, overrides: &[(&str, &str)]) -> Environment {
        let base_url = self.get_base_url();
        let variables = [
            ("MODEL_BASE_URL", base_url.as_str()),
            ("VISION_MODEL", "vision-model"),
            ("CHAT_MODEL", "chat-model"),
        ];
        variables.iter().chain(overrides).copied().collect()
    }

    /// Calls this server through `ModelIdentifier`, with `overrides` in its environment.
    pub async fn identify_stamp(
        &self,
        overrides: &[(&str, &str)],
    ) -> Result<IdentifierOutcome, ProviderError> {
        let environment = self.build_environment(overrides);
        let identifier = ModelIdentifier::from_environment(&environment).unwrap();
        identifier.identify_stamp(b"jpeg").await
    }

    pub async fn get_first_request(&self) -> Request {
        self.server.received_requests().await.unwrap().remove(0)
    }
}

pub async fn capture_identifier_request(overrides: &[(&str, &str)]) -> Request {
    let server = ModelServer::start([build_success()]).await;
    server.identify_stamp(overrides).await.unwrap();
    server.get_first_request().await
}

pub fn build_choice_response(message: Value, finish_reason: &str) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({
        "object": "chat.completion",
        "choices": [{ "index": 0, "message": message, "finish_reason": finish_reason }],
    }))
}

pub fn build_completion(content: &str) -> ResponseTemplate {
    build_choice_response(json!({ "role": "assistant", "content": content }), "stop")
}

pub fn build_success() -> ResponseTemplate {
    build_completion(r#"{"is_stamp": false}"#)
}

pub fn build_refusal(refusal: &str) -> ResponseTemplate {
    build_choice_response(json!({ "content": null, "refusal": refusal }), "stop")
}

pub fn build_error(status: u16, error_type: &str) -> ResponseTemplate {
    let error = json!({ "message": "Request failed.", "type": error_type });
    ResponseTemplate::new(status).set_body_json(json!({ "error": error }))
}
