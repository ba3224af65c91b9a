use perfora_server::collection::{
    CollectionHistory, CollectionRefreshResult, CollectionSummary, ItemRefreshResult,
    LargestChanges,
};
use serde_json::json;
use uuid::Uuid;

use super::TestClient;

impl TestClient {
    pub async fn get_summary(&self) -> CollectionSummary {
        self.get("/collection").await.parse_json()
    }

    pub async fn refresh_collection(&self) -> CollectionRefreshResult {
        self.post("/collection/refresh", json!({}))
            .await
            .parse_json()
    }

    pub async fn refresh_item(&self, item_id: Uuid) -> ItemRefreshResult {
        self.post(&format!("/items/{item_id}/refresh"), json!({}))
            .await
            .parse_json()
    }

    pub async fn get_history(&self, range: &str) -> CollectionHistory {
        self.get(&format!("/collection/history?range={range}"))
            .await
            .parse_json()
    }

    pub async fn get_largest_changes(&self, range: &str) -> LargestChanges {
        self.get(&format!("/collection/largest-changes?range={range}"))
            .await
            .parse_json()
    }

    pub async fn set_currency(&self, currency: &str) {
        self.patch("/account", json!({ "currency": currency }))
            .await
            .assert_success();
    }
}
