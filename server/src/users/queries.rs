use chrono_tz::Tz;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{DeviceSettings, User};
use crate::{
    database::Connection,
    error::{ApiError, ErrorCode},
    exchange_rates::{DEFAULT_CURRENCY, load_offered_currencies},
    schema::users,
};

#[derive(Insertable)]
#[diesel(table_name = users)]
struct InitialSettings {
    currency: String,
    time_zone: &'static str,
}

async fn resolve_initial_settings(
    connection: &mut Connection,
    device: &DeviceSettings,
) -> QueryResult<InitialSettings> {
    let offered_currencies = load_offered_currencies(connection).await?;
    let currency = device
        .currency
        .clone()
        .filter(|currency| offered_currencies.contains(currency));
    let time_zone = device
        .time_zone
        .as_ref()
        .and_then(|name| name.parse::<Tz>().ok());
    Ok(InitialSettings {
        currency: currency.unwrap_or_else(|| DEFAULT_CURRENCY.to_owned()),
        time_zone: time_zone.unwrap_or(Tz::UTC).name(),
    })
}

pub async fn find_or_create_user_by_email(
    connection: &mut Connection,
    email: &str,
    device: &DeviceSettings,
) -> QueryResult<User> {
    let settings = resolve_initial_settings(connection, device).await?;
    diesel::insert_into(users::table)
        .values((users::email.eq(email), settings))
        .on_conflict(users::email)
        .do_nothing()
        .execute(connection)
        .await?;
    User::query()
        .filter(users::email.eq(email))
        .first(connection)
        .await
}

/// An unknown `subject` signs in to the account of `verified_email`, if there is one, and is linked
/// to it unless another subject already is.
pub async fn find_or_create_user_by_apple_subject(
    connection: &mut Connection,
    subject: &str,
    verified_email: Option<&str>,
    device: &DeviceSettings,
) -> QueryResult<User> {
    let linked_user = User::query().filter(users::apple_subject.eq(subject));
    if let Some(user) = linked_user.first(connection).await.optional()? {
        return Ok(user);
    }
    if let Some(email) = verified_email {
        let user = find_or_create_user_by_email(connection, email, device).await?;
        diesel::update(users::table.find(user.id))
            .filter(users::apple_subject.is_null())
            .set(users::apple_subject.eq(subject))
            .execute(connection)
            .await?;
        return Ok(user);
    }
    let settings = resolve_initial_settings(connection, device).await?;
    diesel::insert_into(users::table)
        .values((users::apple_subject.eq(subject), settings))
        .on_conflict(users::apple_subject)
        .do_nothing()
        .execute(connection)
        .await?;
    linked_user.first(connection).await
}

/// Locks the user's row until the transaction ends, and returns its current state.
///
/// Every transaction that writes items calls this first: mixed lock orders deadlock.
pub async fn lock_user(connection: &mut Connection, user_id: Uuid) -> Result<User, ApiError> {
    User::query()
        .find(user_id)
        .filter(users::deleted_at.is_null())
        .for_no_key_update()
        .first(connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::new(ErrorCode::Unauthorized, "account is deleted"))
}

/// Returns the `sync_version` for the items that the current transaction writes.
pub async fn increment_sync_version(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<i64> {
    diesel::update(users::table.find(user_id))
        .set(users::sync_version.eq(users::sync_version + 1))
        .returning(users::sync_version)
        .get_result(connection)
        .await
}
