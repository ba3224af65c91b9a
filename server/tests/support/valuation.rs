use perfora_server::{
    stamps::Condition,
    valuation::{Estimate, SimilarListings, Valuation},
};
use serde_json::json;
use uuid::Uuid;

use super::{TestClient, TestResponse};

pub fn find_estimate(valuation: &Valuation, condition: Condition) -> Option<&Estimate> {
    valuation
        .estimates
        .iter()
        .find(|estimate| estimate.condition == condition)
}

/// Each request selects the condition `used`.
impl TestClient {
    pub async fn request_valuation(&self, scan_id: Uuid) -> TestResponse {
        self.post(
            &format!("/scans/{scan_id}/valuation"),
            json!({ "condition": "used" }),
        )
        .await
    }

    pub async fn price_scan(&self, scan_id: Uuid) -> Valuation {
        self.request_valuation(scan_id).await.parse_json()
    }

    /// Returns the id of a new scan and its valuation.
    pub async fn price_new_scan(&self) -> (Uuid, Valuation) {
        let scan_id = self.create_scan().await.id;
        (scan_id, self.price_scan(scan_id).await)
    }

    pub async fn get_valuation(&self, scan_id: Uuid) -> TestResponse {
        self.get(&format!("/scans/{scan_id}/valuation")).await
    }

    pub async fn get_listings(&self, scan_id: Uuid) -> SimilarListings {
        self.get(&format!("/scans/{scan_id}/listings?condition=used"))
            .await
            .parse_json()
    }
}
