use perfora_server::chat::{ChatExchange, ChatMessage, ChatThread};
use serde_json::json;
use uuid::Uuid;

use super::{TestClient, TestResponse};

impl TestClient {
    pub async fn create_thread(&self, item_id: Option<Uuid>) -> Uuid {
        let body = json!({ "id": Uuid::new_v4(), "item_id": item_id });
        self.post("/chat/threads", body)
            .await
            .parse_json::<ChatThread>()
            .id
    }

    pub async fn send_message(&self, thread_id: Uuid, text: &str) -> TestResponse {
        let body = json!({ "id": Uuid::new_v4(), "text": text });
        self.post(&format!("/chat/threads/{thread_id}/messages"), body)
            .await
    }

    /// Returns the id of the reply.
    pub async fn create_reported_reply(&self, thread_id: Uuid) -> Uuid {
        let exchange: ChatExchange = self
            .send_message(thread_id, "Is it rare?")
            .await
            .parse_json();
        let path = format!("/chat/messages/{}/report", exchange.reply.id);
        self.post(&path, json!({ "reason": "inaccurate" }))
            .await
            .assert_success();
        exchange.reply.id
    }

    pub async fn list_messages(&self, thread_id: Uuid) -> Vec<ChatMessage> {
        self.get(&format!("/chat/threads/{thread_id}/messages"))
            .await
            .parse_json()
    }
}
