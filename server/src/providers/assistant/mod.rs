//! Answers to stamp-collecting questions.

mod client;

use std::time::Duration;

use async_trait::async_trait;
pub use client::ModelAssistant;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::ProviderError;

pub const REPLY_TIMEOUT: Duration = Duration::from_secs(30);
/// The largest number of turns in a `Conversation`, the new question included.
pub const MAX_TURN_COUNT: usize = 21;

#[derive(
    Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize, ToSchema, diesel::types::Enum,
)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ChatRole {
    User,
    Assistant,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Turn {
    pub role: ChatRole,
    pub text: String,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Conversation {
    /// Fields and latest estimate of the attached item. Its text is untrusted user input.
    pub stamp_context: Option<serde_json::Value>,
    /// Oldest first; the last turn is the question to answer.
    pub turns: Vec<Turn>,
}

#[async_trait]
pub trait Assistant: Send + Sync {
    /// Returns the reply as Markdown.
    async fn generate_reply(&self, conversation: &Conversation) -> Result<String, ProviderError>;
}
