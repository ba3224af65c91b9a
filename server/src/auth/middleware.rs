//! Authentication of the `Authorization` header.
//!
//! Actix polls a handler's extractors concurrently. Looking the session up beforehand makes a 401
//! take precedence over a body error, and leaves the body of such a request unread.

use std::future::{Ready, ready};

use actix_web::{
    Error, FromRequest, HttpMessage, HttpRequest,
    body::MessageBody,
    dev::{Payload, ServiceRequest, ServiceResponse},
    http::header,
    middleware::Next,
    web::Data,
};

use super::{Session, authenticate_token};
use crate::{
    error::{ApiError, ErrorCode},
    state::AppState,
};

/// Stores the result for the `Session` extractor. Routes without that extractor ignore it.
pub async fn authenticate_request(
    state: Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    if let Some(token) = get_bearer_token(&request) {
        let session = authenticate_token(&state, token).await;
        request.extensions_mut().insert(session);
    }
    next.call(request).await
}

fn get_bearer_token(request: &ServiceRequest) -> Option<&str> {
    let header_value = request
        .headers()
        .get(header::AUTHORIZATION)?
        .to_str()
        .ok()?;
    let (scheme, token) = header_value.split_once(' ')?;
    scheme
        .eq_ignore_ascii_case("Bearer")
        .then_some(token.trim())
}

impl FromRequest for Session {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let session = request.extensions_mut().remove::<Result<Self, ApiError>>();
        ready(session.unwrap_or_else(|| {
            Err(ApiError::new(
                ErrorCode::Unauthorized,
                "Authorization header with a Bearer token is missing",
            ))
        }))
    }
}
