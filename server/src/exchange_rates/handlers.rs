use actix_web::{
    get,
    web::{Data, Json},
};

use super::load_offered_currencies;
use crate::{error::ApiError, state::AppState};

/// Lists the ISO 4217 codes that an account can use.
#[utoipa::path(tag = "account", security(()), responses((status = 200, description = "Currency codes in alphabetical order", body = Vec<String>)))]
#[get("/currencies")]
pub async fn list_currencies(state: Data<AppState>) -> Result<Json<Vec<String>>, ApiError> {
    let mut connection = state.pool.get().await?;
    Ok(Json(load_offered_currencies(&mut connection).await?))
}
