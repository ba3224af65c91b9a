use actix_web::{HttpResponse, get, web::Data};

use crate::{error::ApiError, state::AppState};

/// Reports whether the server can reach its database.
#[utoipa::path(tag = "health", security(()), responses((status = 200, description = "Ready for requests")))]
#[get("/health")]
pub async fn get_health(state: Data<AppState>) -> Result<HttpResponse, ApiError> {
    // The pool runs a test query before it returns a connection.
    let _connection = state.pool.get().await?;
    Ok(HttpResponse::Ok().finish())
}
