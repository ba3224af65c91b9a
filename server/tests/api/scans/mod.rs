mod identification;
mod images;
mod retry;
mod selection;
mod unsaved_scans;
mod upload;

use perfora_server::{providers::ProviderError, scans::Scan};

use crate::{
    fakes::{build_candidate, build_stamp_outcome},
    support::{TestApp, TestClient},
};

/// Later identifications succeed.
async fn create_failed_scan(app: &TestApp, client: &TestClient) -> Scan {
    app.fakes.identifier.set_error(ProviderError::Timeout);
    let scan = client.create_scan().await;
    let outcome = build_stamp_outcome(vec![build_candidate("2c", "Scott 231", 92)]);
    app.fakes.identifier.set_output(outcome);
    scan
}

async fn create_saved_scan(app: &TestApp, client: &TestClient) -> Scan {
    let scan = client.create_scan().await;
    let mut connection = app.state.pool.get().await.unwrap();
    perfora_server::scans::mark_scan_saved(&mut connection, scan.id)
        .await
        .unwrap();
    scan
}

/// Requires an earlier identification on the same day.
async fn set_identification_count(app: &TestApp, count: u32) {
    let sql =
        format!("UPDATE usage_counters SET usage_count = {count} WHERE name = 'identifications'");
    app.execute_sql(&sql).await;
}
