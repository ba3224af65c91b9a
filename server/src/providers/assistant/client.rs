use async_trait::async_trait;
use serde_json::{Value, json};

use super::{Assistant, ChatRole, Conversation, REPLY_TIMEOUT, Turn};
use crate::{
    config::Environment,
    providers::{ProviderError, model_client::ModelClient},
};

const SYSTEM_PROMPT: &str = include_str!("prompt.md");
/// In code points, the question included. Three messages of the maximum length fit.
const MAX_HISTORY_LENGTH: usize = 12_000;

/// Answers questions with a language model.
pub struct ModelAssistant {
    client: ModelClient,
}

impl ModelAssistant {
    pub const REQUIRED_VARIABLES: &[&str] = &["MODEL_BASE_URL", "CHAT_MODEL"];

    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        environment.require_all(Self::REQUIRED_VARIABLES)?;
        let client = ModelClient::from_environment(environment, "CHAT_MODEL")?;
        Ok(Self { client })
    }
}

#[async_trait]
impl Assistant for ModelAssistant {
    async fn generate_reply(&self, conversation: &Conversation) -> Result<String, ProviderError> {
        let messages = build_messages(conversation);
        match self
            .client
            .create_completion(&messages, None, REPLY_TIMEOUT)
            .await
        {
            // A refusal is addressed to the user, and a retry would only repeat it.
            Err(ProviderError::Rejected(refusal)) => Ok(refusal),
            result => result,
        }
    }
}

/// The stamp goes in the first user message: its text must not have the system role's authority.
fn build_messages(conversation: &Conversation) -> Vec<Value> {
    let mut messages = vec![json!({ "role": "system", "content": SYSTEM_PROMPT })];
    for (index, turn) in select_recent_turns(&conversation.turns).iter().enumerate() {
        let content = match &conversation.stamp_context {
            Some(stamp) if index == 0 => {
                format!("{}\n\n{}", format_stamp_element(stamp), turn.text)
            }
            _ => turn.text.clone(),
        };
        messages.push(json!({ "role": turn.role, "content": content }));
    }
    messages
}

/// Returns the latest turns within the length limit. Chat templates require a user turn first.
fn select_recent_turns(mut turns: &[Turn]) -> &[Turn] {
    while turns.len() > 1 {
        let length: usize = turns.iter().map(|turn| turn.text.chars().count()).sum();
        if length <= MAX_HISTORY_LENGTH && turns[0].role == ChatRole::User {
            break;
        }
        turns = &turns[1..];
    }
    turns
}

/// Escapes `<` in the JSON, so that no field can close the element.
fn format_stamp_element(stamp: &Value) -> String {
    format!(
        "<stamp>{}</stamp>",
        stamp.to_string().replace('<', r"\u003c")
    )
}
