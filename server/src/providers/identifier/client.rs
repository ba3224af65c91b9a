use async_trait::async_trait;
use base64::prelude::*;
use serde_json::json;

use super::{IDENTIFICATION_TIMEOUT, Identifier, IdentifierOutcome, reply};
use crate::{
    config::Environment,
    providers::{ProviderError, model_client::ModelClient},
};

const SYSTEM_PROMPT: &str = include_str!("prompt.md");

/// Identifies stamps with a vision model.
pub struct ModelIdentifier {
    client: ModelClient,
}

impl ModelIdentifier {
    pub const REQUIRED_VARIABLES: &[&str] = &["MODEL_BASE_URL", "VISION_MODEL"];

    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        environment.require_all(Self::REQUIRED_VARIABLES)?;
        let client = ModelClient::from_environment(environment, "VISION_MODEL")?;
        Ok(Self { client })
    }
}

#[async_trait]
impl Identifier for ModelIdentifier {
    async fn identify_stamp(&self, jpeg: &[u8]) -> Result<IdentifierOutcome, ProviderError> {
        let data_url = format!("data:image/jpeg;base64,{}", BASE64_STANDARD.encode(jpeg));
        let messages = [
            json!({ "role": "system", "content": SYSTEM_PROMPT }),
            json!({ "role": "user", "content": [
                { "type": "image_url", "image_url": { "url": data_url } },
                { "type": "text", "text": "Identify this stamp." },
            ] }),
        ];
        let response_format = Some(reply::build_response_format());
        let text = self
            .client
            .create_completion(&messages, response_format, IDENTIFICATION_TIMEOUT)
            .await?;
        reply::parse_reply(&text)
    }
}
