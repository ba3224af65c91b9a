mod concurrency;
mod currency;
mod history;
mod largest_changes;
mod price_changes;
mod properties;
mod refresh;
mod snapshots;
mod total;

use rust_decimal::Decimal;
use uuid::Uuid;

use crate::support::TestClient;

async fn get_snapshot_totals(client: &TestClient, range: &str) -> Vec<Decimal> {
    let snapshots = client.get_history(range).await.snapshots;
    snapshots
        .iter()
        .map(|snapshot| snapshot.total_value)
        .collect()
}

async fn get_history_medians(client: &TestClient, item_id: Uuid) -> Vec<Decimal> {
    let points = client.get_item_history(item_id).await.points;
    points.iter().map(|point| point.median).collect()
}

async fn get_last_change_amount(client: &TestClient) -> Option<Decimal> {
    Some(client.get_summary().await.last_change?.amount)
}
