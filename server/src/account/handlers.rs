use actix_web::{
    HttpResponse, delete, get, patch,
    web::{Data, Json},
};

use super::{
    deletion,
    settings::{self, AccountUpdate},
};
use crate::{auth::Session, error::ApiError, events::Event, state::AppState, users::Account};

/// Returns the user's account.
#[utoipa::path(tag = "account", responses((status = 200, description = "The account", body = Account)))]
#[get("/account")]
pub async fn get_account(state: Data<AppState>, session: Session) -> Json<Account> {
    Json(Account::new(session.user, &state.config))
}

/// Changes the given settings.
#[utoipa::path(tag = "account", responses((status = 200, description = "Updated account", body = Account)))]
#[patch("/account")]
pub async fn update_account(
    state: Data<AppState>,
    session: Session,
    update: Json<AccountUpdate>,
) -> Result<Json<Account>, ApiError> {
    let mut connection = state.pool.get().await?;
    let user = settings::update_settings(&mut connection, session.user, &update).await?;
    state.events.publish_event(user.id, Event::AccountChanged);
    Ok(Json(Account::new(user, &state.config)))
}

/// Revokes every session at once and schedules the removal of the account's data.
#[utoipa::path(tag = "account", responses((status = 204, description = "Deleted")))]
#[delete("/account")]
pub async fn delete_account(
    state: Data<AppState>,
    session: Session,
) -> Result<HttpResponse, ApiError> {
    deletion::delete_account(&state, &session.user).await?;
    Ok(HttpResponse::NoContent().finish())
}
