//! Daily snapshots of the total.

use anyhow::Context;
use chrono::{DateTime, NaiveDate, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{Snapshot, total::load_total};
use crate::{
    database::Connection,
    error::ApiError,
    exchange_rates::{CurrencyConverter, find_latest_rate_date},
    schema::collection_snapshots,
    users::User,
};

#[derive(HasQuery, Insertable)]
#[diesel(table_name = collection_snapshots)]
pub struct SnapshotRow {
    date: NaiveDate,
    total_value: Decimal,
    item_count: i32,
    pub currency: String,
    rate_date: Option<NaiveDate>,
    pub created_at: DateTime<Utc>,
}

impl SnapshotRow {
    pub fn to_snapshot(&self, converter: &CurrencyConverter) -> anyhow::Result<Snapshot> {
        Ok(Snapshot {
            date: self.date,
            total_value: converter.convert_amount(
                self.total_value,
                &self.currency,
                self.rate_date,
            )?,
            item_count: self.item_count,
            created_at: self.created_at,
        })
    }
}

/// Records the live total, unless the user's local date already has a snapshot.
pub async fn insert_daily_snapshot(
    connection: &mut Connection,
    user: &User,
    now: DateTime<Utc>,
) -> Result<(), ApiError> {
    let total = load_total(connection, user).await?;
    let snapshot = SnapshotRow {
        date: user.get_local_date(now),
        total_value: total.value,
        item_count: i32::try_from(total.item_count).context("item_count exceeds i32::MAX")?,
        currency: user.currency.clone(),
        rate_date: find_latest_rate_date(connection).await?,
        created_at: now,
    };
    diesel::insert_into(collection_snapshots::table)
        .values((collection_snapshots::user_id.eq(user.id), snapshot))
        .on_conflict_do_nothing()
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns the snapshots from `start_date` on, oldest first.
pub async fn load_snapshot_rows(
    connection: &mut Connection,
    user_id: Uuid,
    start_date: NaiveDate,
) -> QueryResult<Vec<SnapshotRow>> {
    SnapshotRow::query()
        .filter(collection_snapshots::user_id.eq(user_id))
        .filter(collection_snapshots::date.ge(start_date))
        .order(collection_snapshots::date)
        .load(connection)
        .await
}
