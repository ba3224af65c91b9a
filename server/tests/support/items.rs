use chrono::TimeDelta;
use perfora_server::{
    items::{Item, ItemEditResult, ItemHistory, ItemPage},
    stamps::Condition,
};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestClient, TestResponse, find_estimate};

/// Returns the JSON object `base` with the fields of `overrides`.
pub fn merge_json(mut base: Value, overrides: Value) -> Value {
    for (field, value) in overrides.as_object().unwrap() {
        base[field] = value.clone();
    }
    base
}

impl TestClient {
    /// Scans and prices a used stamp, and returns the body of `POST /items` that saves it.
    pub async fn prepare_new_item(&self, overrides: Value) -> Value {
        let (scan_id, valuation) = self.price_new_scan().await;
        let estimate = find_estimate(&valuation, Condition::Used);
        let new_item = json!({
            "scan_id": scan_id,
            "estimate_id": estimate.map(|estimate| estimate.id),
            "title": "2c Columbian",
            "condition": "used",
            "quantity": 1,
        });
        merge_json(new_item, overrides)
    }

    /// Saves one used copy at the fake marketplace's current median.
    pub async fn create_item(&self) -> Item {
        self.create_item_with(json!({})).await
    }

    pub async fn create_item_with(&self, overrides: Value) -> Item {
        let new_item = self.prepare_new_item(overrides).await;
        self.post("/items", new_item).await.parse_json()
    }

    pub async fn create_unpriced_item(&self) -> Item {
        self.create_item_with(json!({ "estimate_id": null })).await
    }

    /// Sends an edit dated `offset_ms` after `item.updated_at`.
    pub async fn send_edit(&self, item: &Item, offset_ms: i64, changes: Value) -> TestResponse {
        let updated_at = item.updated_at + TimeDelta::milliseconds(offset_ms);
        let edit = merge_json(json!({ "updated_at": updated_at }), changes);
        self.put(&format!("/items/{}", item.id), edit).await
    }

    /// `item` must have the stored `updated_at`.
    pub async fn edit_item(&self, item: &Item, changes: Value) -> Item {
        let result: ItemEditResult = self.send_edit(item, 1, changes).await.parse_json();
        assert!(
            result.is_applied,
            "edit of item {} was not applied",
            item.id
        );
        result.item
    }

    pub async fn delete_item(&self, item: &Item) -> Item {
        self.edit_item(item, json!({ "deleted": true })).await
    }

    /// Edits an identifying field that the fake listings do not contradict.
    pub async fn outdate_item(&self, item: &Item) -> Item {
        self.edit_item(item, json!({ "colour": "violet" })).await
    }

    pub async fn get_first_item_page(&self) -> ItemPage {
        self.get("/items").await.parse_json()
    }

    pub async fn get_item_page(&self, cursor: &str) -> ItemPage {
        self.get(&format!("/items?cursor={cursor}"))
            .await
            .parse_json()
    }

    /// Runs a full sync.
    pub async fn list_items(&self) -> Vec<Item> {
        let mut items = Vec::new();
        let mut page = self.get_first_item_page().await;
        loop {
            items.extend(page.items);
            if !page.has_more {
                return items;
            }
            page = self.get_item_page(&page.cursor).await;
        }
    }

    pub async fn get_item(&self, item_id: Uuid) -> Item {
        let items = self.list_items().await;
        items.into_iter().find(|item| item.id == item_id).unwrap()
    }

    pub async fn get_item_history(&self, item_id: Uuid) -> ItemHistory {
        self.get(&format!("/items/{item_id}/history"))
            .await
            .parse_json()
    }
}
