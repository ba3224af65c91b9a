//! A session token is a JWT that names a session row, so deleting the row revokes it.

use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::ExposeSecret;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::SessionResponse;
use crate::{
    config::Config,
    database::Connection,
    error::{ApiError, ErrorCode},
    schema::{sessions, users},
    state::AppState,
    users::{Account, User},
};

/// Measured from `last_used_at`.
pub const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);
/// Keeps most requests free of a write to `sessions`.
const LAST_USED_UPDATE_INTERVAL: TimeDelta = TimeDelta::hours(1);

/// Extractor for routes that need a signed-in user.
pub struct Session {
    pub id: Uuid,
    pub user: User,
}

#[derive(Deserialize, Serialize)]
struct Claims {
    #[serde(rename = "sid")]
    session_id: Uuid,
}

fn encode_token(config: &Config, claims: &Claims) -> jsonwebtoken::errors::Result<String> {
    let key = EncodingKey::from_secret(config.session_secret.expose_secret().as_bytes())?;
    jsonwebtoken::encode(&Header::new(Algorithm::HS256), claims, &key)
}

fn decode_token(config: &Config, token: &str) -> jsonwebtoken::errors::Result<Claims> {
    let key = DecodingKey::from_secret(config.session_secret.expose_secret().as_bytes())?;
    let mut validation = Validation::new(Algorithm::HS256);
    // The expiry moves with each use, so it is stored in the row instead of an `exp` claim.
    validation.required_spec_claims.clear();
    Ok(jsonwebtoken::decode(token, &key, &validation)?.claims)
}

pub async fn start_session(
    connection: &mut Connection,
    config: &Config,
    user: User,
) -> Result<SessionResponse, ApiError> {
    let session_id = diesel::insert_into(sessions::table)
        .values(sessions::user_id.eq(user.id))
        .returning(sessions::id)
        .get_result(connection)
        .await?;
    let token =
        encode_token(config, &Claims { session_id }).context("cannot sign session token")?;
    Ok(SessionResponse {
        token,
        account: Account::new(user, config),
    })
}

pub async fn revoke_session(connection: &mut Connection, session_id: Uuid) -> QueryResult<()> {
    diesel::delete(sessions::table.find(session_id))
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn authenticate_token(state: &AppState, token: &str) -> Result<Session, ApiError> {
    let Claims { session_id } = decode_token(&state.config, token)
        .map_err(|_| ApiError::new(ErrorCode::Unauthorized, "session token is invalid"))?;
    let now = Utc::now();
    let mut connection = state.pool.get().await?;
    let (user, last_used_at): (User, DateTime<Utc>) = sessions::table
        .find(session_id)
        .inner_join(users::table)
        .filter(sessions::last_used_at.gt(now - SESSION_LIFETIME))
        .filter(users::deleted_at.is_null())
        .select((User::as_select(), sessions::last_used_at))
        .first(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::new(ErrorCode::Unauthorized, "session is expired or revoked"))?;
    if now - last_used_at > LAST_USED_UPDATE_INTERVAL {
        diesel::update(sessions::table.find(session_id))
            .set(sessions::last_used_at.eq(now))
            .execute(&mut connection)
            .await?;
    }
    Ok(Session {
        id: session_id,
        user,
    })
}
