use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use crate::{
    account,
    auth::SESSION_LIFETIME,
    database::Connection,
    items,
    schema::{apple_nonces, chat_threads, magic_codes, sessions, usage_counters},
    state::AppState,
    valuation,
};

/// Longer than the longest quota window.
const USAGE_COUNTER_RETENTION: TimeDelta = TimeDelta::days(2);
const EMPTY_THREAD_RETENTION: TimeDelta = TimeDelta::days(1);

/// Removes everything whose retention period has ended at `now`.
pub async fn purge_deleted_data(state: &AppState, now: DateTime<Utc>) -> anyhow::Result<()> {
    delete_expired_rows(&mut *state.pool.get().await?, now).await?;
    items::purge_deleted_items(state, now).await?;
    account::purge_deleted_accounts(state, now).await?;
    Ok(())
}

async fn delete_expired_rows(connection: &mut Connection, now: DateTime<Utc>) -> QueryResult<()> {
    let codes = magic_codes::table.filter(magic_codes::expires_at.le(now));
    diesel::delete(codes).execute(connection).await?;

    let nonces = apple_nonces::table.filter(apple_nonces::expires_at.le(now));
    diesel::delete(nonces).execute(connection).await?;

    let sessions = sessions::table.filter(sessions::last_used_at.le(now - SESSION_LIFETIME));
    diesel::delete(sessions).execute(connection).await?;

    let counters = usage_counters::table
        .filter(usage_counters::window_start.le(now - USAGE_COUNTER_RETENTION));
    diesel::delete(counters).execute(connection).await?;

    let empty_threads = chat_threads::table
        .filter(chat_threads::title.is_null())
        .filter(chat_threads::created_at.le(now - EMPTY_THREAD_RETENTION));
    diesel::delete(empty_threads).execute(connection).await?;

    valuation::purge_expired_searches(connection, now).await
}
