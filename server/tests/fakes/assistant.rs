use async_trait::async_trait;
use perfora_server::providers::{
    ProviderError,
    assistant::{Assistant, Conversation},
};

use super::Stub;

pub const CANNED_REPLY: &str = "Keep stamps dry, in an acid-free stockbook.";

pub type FakeAssistant = Stub<Conversation, String>;

impl Default for FakeAssistant {
    fn default() -> Self {
        Self::new(CANNED_REPLY.to_owned())
    }
}

#[async_trait]
impl Assistant for FakeAssistant {
    async fn generate_reply(&self, conversation: &Conversation) -> Result<String, ProviderError> {
        self.handle_call(conversation.clone()).await
    }
}
