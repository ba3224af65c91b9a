//! Seeds accounts with the samples. It writes rows directly, so it never calls a real provider.

mod price_history;
mod sample_item;

use chrono::{TimeDelta, Utc};
use diesel::{prelude::*, sql_types};
use diesel_async::{AsyncConnection, RunQueryDsl};
use perfora_server::{
    events::Event,
    schema::subscriptions,
    state::AppState,
    subscriptions::store_subscription,
    users::{DeviceSettings, find_or_create_user_by_email},
};
use sample_item::SampleItem;
use serde::Deserialize;
use uuid::Uuid;

use crate::samples::list_illustrated_stamps;

pub const DEMO_EMAIL: &str = "collector@example.com";

#[derive(Deserialize)]
pub struct SeedOptions {
    count: i64,
    #[serde(default)]
    priced_days_ago: i64,
    /// Length of the first item's price history. Later items were added at intervals since then.
    #[serde(default)]
    history_days: i64,
}

/// Does nothing if the demo account has been seeded.
pub async fn seed_demo_account(state: &AppState) -> anyhow::Result<()> {
    let mut connection = state.pool.get().await?;
    let user =
        find_or_create_user_by_email(&mut connection, DEMO_EMAIL, &DeviceSettings::default())
            .await?;
    let has_subscription = diesel::select(diesel::dsl::exists(subscriptions::table.find(user.id)));
    if has_subscription.get_result(&mut connection).await? {
        return Ok(());
    }
    let count = list_illustrated_stamps().len().try_into()?;
    seed_items(
        state,
        user.id,
        &SeedOptions {
            count,
            priced_days_ago: 2,
            history_days: 365,
        },
    )
    .await?;
    let purchase = state
        .providers
        .purchase_verifier
        .verify_receipt("dev:annual:active")
        .await?;
    Ok(store_subscription(&mut connection, user.id, &purchase).await?)
}

pub async fn seed_items(
    state: &AppState,
    user_id: Uuid,
    options: &SeedOptions,
) -> anyhow::Result<()> {
    let priced_at = Utc::now() - TimeDelta::days(options.priced_days_ago);
    let mut items = Vec::new();
    for (index, stamp) in (0..options.count).zip(list_illustrated_stamps().into_iter().cycle()) {
        let later_item_count = options.count - index;
        items.push(SampleItem {
            id: Uuid::new_v4(),
            scan_id: Uuid::new_v4(),
            user_id,
            stamp,
            image_key: state
                .image_store
                .save_photo(user_id, &stamp.get_photo_path())
                .await?,
            quantity: if index % 5 == 1 { 2 } else { 1 },
            priced_at,
            // Quadratic, so that the last 30 days also contain additions.
            history_days: options.history_days * later_item_count.pow(2) / options.count.pow(2),
        });
    }
    let mut connection = state.pool.get().await?;
    connection
        .transaction(async |connection| {
            for item in &items {
                item.insert_rows(connection, &state.config).await?;
            }
            if options.history_days > 0 {
                diesel::sql_query(include_str!("insert_collection_history.sql"))
                    .bind::<sql_types::Uuid, _>(user_id)
                    .execute(connection)
                    .await?;
            }
            anyhow::Ok(())
        })
        .await?;
    state.events.publish_event(user_id, Event::ItemsChanged);
    Ok(())
}
