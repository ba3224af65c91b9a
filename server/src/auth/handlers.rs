use actix_web::{
    HttpRequest, HttpResponse, delete, get,
    http::header::{self, ContentType},
    post,
    web::{Data, Json, Query},
};

use super::{
    Session, apple, client_address::get_client_network, magic_code, magic_link, models::*, session,
};
use crate::{error::ApiError, state::AppState, users::find_or_create_user_by_email};

/// Mails a sign-in code and link. The response does not depend on whether the account exists.
#[utoipa::path(tag = "auth", security(()), responses((status = 204, description = "Mail sent")))]
#[post("/auth/magic/request")]
pub async fn request_magic_code(
    state: Data<AppState>,
    http_request: HttpRequest,
    request: Json<MagicCodeRequest>,
) -> Result<HttpResponse, ApiError> {
    let email = magic_code::parse_email(&request.email)?;
    let client_network = get_client_network(&http_request);
    // In its own task, a mailed code is stored even if the connection drops.
    tokio::spawn(async move { magic_code::send_code(&state, &email, &client_network).await })
        .await??;
    Ok(HttpResponse::NoContent().finish())
}

/// Consumes a sign-in code and starts a session, creating the account if it is new.
#[utoipa::path(tag = "auth", security(()), responses(
    (status = 200, description = "New session", body = SessionResponse),
))]
#[post("/auth/magic/verify")]
pub async fn verify_magic_code(
    state: Data<AppState>,
    request: Json<MagicCodeVerification>,
) -> Result<Json<SessionResponse>, ApiError> {
    let email = magic_code::parse_email(&request.email)?;
    let code = magic_code::parse_code(&request.code)?;
    let mut connection = state.pool.get().await?;
    magic_code::consume_code(&mut connection, &state.config, email.as_ref(), &code).await?;
    let user =
        find_or_create_user_by_email(&mut connection, email.as_ref(), &request.device).await?;
    Ok(Json(
        session::start_session(&mut connection, &state.config, user).await?,
    ))
}

/// Serves the page behind the mailed link, which opens the app. It does not consume the code.
#[utoipa::path(tag = "auth", security(()), params(MagicLinkQuery), responses(
    (status = 200, description = "Page with the app link", content_type = "text/html"),
))]
#[get("/auth/magic/open")]
pub async fn open_magic_link(query: Query<MagicLinkQuery>) -> Result<HttpResponse, ApiError> {
    let email = magic_code::parse_email(&query.email)?;
    let code = magic_code::parse_code(&query.code)?;
    Ok(HttpResponse::Ok()
        .content_type(ContentType::html())
        .insert_header((header::REFERRER_POLICY, "no-referrer"))
        .insert_header((
            header::CONTENT_SECURITY_POLICY,
            "default-src 'none'; style-src 'unsafe-inline'",
        ))
        .body(magic_link::render_page(&email, &code)))
}

/// Issues the single-use nonce for one Apple sign-in.
#[utoipa::path(tag = "auth", security(()), responses(
    (status = 200, description = "New nonce", body = AppleNonce),
))]
#[post("/auth/apple/nonce")]
pub async fn create_apple_nonce(state: Data<AppState>) -> Result<Json<AppleNonce>, ApiError> {
    Ok(Json(AppleNonce {
        nonce: apple::create_nonce(&state).await?,
    }))
}

/// Verifies an Apple identity token and starts a session, creating the account if it is new.
#[utoipa::path(tag = "auth", security(()), responses(
    (status = 200, description = "New session", body = SessionResponse),
))]
#[post("/auth/apple")]
pub async fn sign_in_with_apple(
    state: Data<AppState>,
    request: Json<AppleSignIn>,
) -> Result<Json<SessionResponse>, ApiError> {
    let user = apple::authenticate_user(&state, &request).await?;
    let mut connection = state.pool.get().await?;
    Ok(Json(
        session::start_session(&mut connection, &state.config, user).await?,
    ))
}

/// Revokes the current session.
#[utoipa::path(tag = "auth", responses((status = 204, description = "Signed out")))]
#[delete("/auth/session")]
pub async fn delete_session(
    state: Data<AppState>,
    session: Session,
) -> Result<HttpResponse, ApiError> {
    let mut connection = state.pool.get().await?;
    session::revoke_session(&mut connection, session.id).await?;
    Ok(HttpResponse::NoContent().finish())
}
