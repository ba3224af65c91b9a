//! A range's snapshots, and its change split into price changes and everything else.

use chrono::{DateTime, NaiveDate, Utc};
use diesel::{dsl::sum, prelude::*};
use diesel_async::RunQueryDsl;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    CollectionHistory, HistoryRange, RangeChange, Snapshot, snapshots::load_snapshot_rows,
    total::load_total,
};
use crate::{
    database::Connection, error::ApiError, exchange_rates::CurrencyConverter, money::round_money,
    schema::refreshes, users::User,
};

/// The refreshes that share one exchange rate.
#[derive(Queryable)]
struct RefreshGroup {
    currency: String,
    rate_date: Option<NaiveDate>,
    price_change: Decimal,
}

/// Under read committed, a refresh between two statements would appear as "added or edited".
pub async fn load_history(
    connection: &mut Connection,
    user: &User,
    range: HistoryRange,
) -> Result<CollectionHistory, ApiError> {
    let start_date = user.get_local_date(range.get_start(Utc::now()));
    connection
        .build_transaction()
        .repeatable_read()
        .run(async |connection| load_history_since(connection, user, start_date).await)
        .await
}

async fn load_history_since(
    connection: &mut Connection,
    user: &User,
    start_date: NaiveDate,
) -> Result<CollectionHistory, ApiError> {
    let total = load_total(connection, user).await?;
    let snapshot_rows = load_snapshot_rows(connection, user.id, start_date).await?;
    let refresh_groups = match snapshot_rows.as_slice() {
        [first_row, ..] => load_refresh_groups(connection, user.id, first_row.created_at).await?,
        [] => Vec::new(),
    };

    let currencies: Vec<&str> = snapshot_rows
        .iter()
        .map(|row| row.currency.as_str())
        .chain(refresh_groups.iter().map(|group| group.currency.as_str()))
        .collect();
    let includes_exchange_rates =
        total.has_converted_values || currencies.iter().any(|&code| code != user.currency);
    let converter = CurrencyConverter::load(connection, currencies, &user.currency).await?;
    let snapshots: Vec<Snapshot> = snapshot_rows
        .iter()
        .map(|row| row.to_snapshot(&converter))
        .collect::<Result<_, _>>()?;
    let price_changes: Decimal = refresh_groups
        .iter()
        .map(|group| converter.convert_amount(group.price_change, &group.currency, group.rate_date))
        .sum::<Result<_, _>>()?;

    let change = match snapshots.as_slice() {
        [first_snapshot, ..] => {
            let total_change = total.value - first_snapshot.total_value;
            Some(RangeChange {
                total: round_money(total_change, &user.currency),
                price_changes: round_money(price_changes, &user.currency),
                added_or_edited: round_money(total_change - price_changes, &user.currency),
                includes_exchange_rates,
            })
        }
        [] => None,
    };
    Ok(CollectionHistory {
        currency: user.currency.clone(),
        snapshots,
        total_value: total.value,
        change,
    })
}

/// Excludes the refresh that wrote the snapshot: it has the same `created_at`, and the snapshot
/// already includes its changes.
async fn load_refresh_groups(
    connection: &mut Connection,
    user_id: Uuid,
    snapshot_created_at: DateTime<Utc>,
) -> QueryResult<Vec<RefreshGroup>> {
    refreshes::table
        .filter(refreshes::user_id.eq(user_id))
        .filter(refreshes::created_at.gt(snapshot_created_at))
        .group_by((refreshes::currency, refreshes::rate_date))
        .select((
            refreshes::currency,
            refreshes::rate_date,
            sum(refreshes::price_change).assume_not_null(),
        ))
        .load(connection)
        .await
}
