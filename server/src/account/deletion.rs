//! Deletion marks the user's row; the purge job then removes the files and rows.

use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use uuid::Uuid;

use crate::{
    database::Connection,
    error::ApiError,
    schema::{magic_codes, sessions, usage_counters, users},
    state::AppState,
    users::User,
};

/// Lets requests that were in flight at deletion finish, so that none writes after the purge.
const PURGE_DELAY: TimeDelta = TimeDelta::minutes(10);
/// How long a failing Apple revocation is retried before the account is purged without it.
const REVOCATION_RETRY_PERIOD: TimeDelta = TimeDelta::days(7);

pub async fn delete_account(state: &AppState, user: &User) -> Result<(), ApiError> {
    state
        .pool
        .get()
        .await?
        .transaction(async |connection| mark_user_deleted(connection, user).await)
        .await?;
    state.events.disconnect_user(user.id);
    if let Err(error) = revoke_apple_token(state, user.id).await {
        tracing::warn!(user_id = %user.id, "Apple token revocation is left to the purge job: {error:#}");
    }
    Ok(())
}

/// Clears the sign-in identifiers, so that they can create a new account at once.
async fn mark_user_deleted(connection: &mut Connection, user: &User) -> QueryResult<()> {
    diesel::update(users::table.find(user.id))
        .set((
            users::deleted_at.eq(Utc::now()),
            users::email.eq(None::<String>),
            users::apple_subject.eq(None::<String>),
        ))
        .execute(connection)
        .await?;
    diesel::delete(sessions::table.filter(sessions::user_id.eq(user.id)))
        .execute(connection)
        .await?;
    if let Some(email) = &user.email {
        diesel::delete(magic_codes::table.find(email))
            .execute(connection)
            .await?;
    }
    Ok(())
}

async fn revoke_apple_token(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    let user_row = users::table.find(user_id);
    let refresh_token: Option<String> = user_row
        .select(users::apple_refresh_token)
        .first(&mut state.pool.get().await?)
        .await?;
    let Some(refresh_token) = refresh_token else {
        return Ok(());
    };
    let authenticator = state
        .providers
        .apple_authenticator
        .as_ref()
        .context("Apple sign-in is not configured")?;
    authenticator.revoke_refresh_token(&refresh_token).await?;
    diesel::update(user_row)
        .set(users::apple_refresh_token.eq(None::<String>))
        .execute(&mut state.pool.get().await?)
        .await?;
    Ok(())
}

/// An account that fails to purge is logged and stays marked for the next run.
pub async fn purge_deleted_accounts(state: &AppState, now: DateTime<Utc>) -> anyhow::Result<()> {
    let deleted_users: Vec<(Uuid, DateTime<Utc>)> = users::table
        .filter(users::deleted_at.le(now - PURGE_DELAY))
        .select((users::id, users::deleted_at.assume_not_null()))
        .load(&mut state.pool.get().await?)
        .await?;
    for (user_id, deleted_at) in deleted_users {
        if let Err(error) = purge_account(state, user_id, now - deleted_at).await {
            tracing::error!(%user_id, "account purge failed: {error:#}");
        }
    }
    Ok(())
}

/// The user's row is deleted last, so an interrupted purge is repeated.
async fn purge_account(
    state: &AppState,
    user_id: Uuid,
    time_since_deletion: TimeDelta,
) -> anyhow::Result<()> {
    let revocation = revoke_apple_token(state, user_id).await;
    if time_since_deletion < REVOCATION_RETRY_PERIOD {
        revocation?;
    }
    state.image_store.delete_user_images(user_id).await?;
    let mut connection = state.pool.get().await?;
    diesel::delete(usage_counters::table.filter(usage_counters::subject.eq(user_id.to_string())))
        .execute(&mut connection)
        .await?;
    diesel::delete(users::table.find(user_id))
        .execute(&mut connection)
        .await?;
    Ok(())
}
