//! Sign in with Apple.

use chrono::{TimeDelta, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;

use super::{models::AppleSignIn, parse_email};
use crate::{
    error::{ApiError, ErrorCode},
    providers::{ProviderError, apple_authenticator::AppleAuthenticator},
    schema::{apple_nonces, users},
    state::AppState,
    users::{User, find_or_create_user_by_apple_subject},
};

const NONCE_LIFETIME: TimeDelta = TimeDelta::minutes(15);

fn get_authenticator(state: &AppState) -> Result<&dyn AppleAuthenticator, ApiError> {
    let authenticator = state.providers.apple_authenticator.as_deref();
    authenticator.ok_or_else(|| {
        ApiError::new(
            ErrorCode::AppleUnavailable,
            "Apple sign-in is not configured",
        )
    })
}

pub async fn create_nonce(state: &AppState) -> Result<String, ApiError> {
    get_authenticator(state)?;
    let nonce = hex::encode(rand::random::<[u8; 32]>());
    diesel::insert_into(apple_nonces::table)
        .values((
            apple_nonces::nonce.eq(&nonce),
            apple_nonces::expires_at.eq(Utc::now() + NONCE_LIFETIME),
        ))
        .execute(&mut state.pool.get().await?)
        .await?;
    Ok(nonce)
}

async fn consume_nonce(state: &AppState, nonce: &str) -> Result<(), ApiError> {
    let unexpired_nonce = apple_nonces::table
        .find(nonce)
        .filter(apple_nonces::expires_at.gt(Utc::now()));
    match diesel::delete(unexpired_nonce)
        .execute(&mut state.pool.get().await?)
        .await?
    {
        0 => Err(ApiError::new(
            ErrorCode::InvalidAppleToken,
            "nonce is unknown, expired or already used",
        )),
        _ => Ok(()),
    }
}

pub async fn authenticate_user(state: &AppState, request: &AppleSignIn) -> Result<User, ApiError> {
    let authenticator = get_authenticator(state)?;
    let identity = authenticator
        .verify_identity_token(&request.identity_token, &request.nonce)
        .await
        .map_err(convert_verification_error)?;
    consume_nonce(state, &request.nonce).await?;
    let refresh_token =
        fetch_refresh_token(authenticator, request.authorization_code.as_deref()).await;

    let email = identity
        .verified_email
        .and_then(|email| parse_email(&email).ok());
    let mut connection = state.pool.get().await?;
    let user = find_or_create_user_by_apple_subject(
        &mut connection,
        &identity.subject,
        email.as_ref().map(AsRef::as_ref),
        &request.device,
    )
    .await?;
    if let Some(refresh_token) = refresh_token {
        diesel::update(users::table.find(user.id))
            .set(users::apple_refresh_token.eq(refresh_token))
            .execute(&mut connection)
            .await?;
    }
    Ok(user)
}

/// The refresh token serves only revocation, so a failed exchange does not fail the sign-in.
async fn fetch_refresh_token(
    authenticator: &dyn AppleAuthenticator,
    authorization_code: Option<&str>,
) -> Option<String> {
    authenticator
        .exchange_authorization_code(authorization_code?)
        .await
        .inspect_err(|error| tracing::warn!(%error, "Apple authorization code exchange failed"))
        .ok()
}

fn convert_verification_error(error: ProviderError) -> ApiError {
    let api_error = match error {
        ProviderError::Rejected(_) => {
            ApiError::new(ErrorCode::InvalidAppleToken, "identity_token is invalid")
        }
        _ => ApiError::new(
            ErrorCode::AppleUnavailable,
            "Apple's signing keys could not be fetched",
        ),
    };
    api_error.with_cause(error)
}
