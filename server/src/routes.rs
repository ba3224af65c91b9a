//! The route table.

use actix_web::{HttpRequest, HttpResponse, error::JsonPayloadError, web};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::{
    account, auth, chat, collection,
    error::{ApiError, ErrorCode},
    events, exchange_rates, health, items, scans, subscriptions, valuation,
};

const MAX_JSON_BODY_BYTES: usize = 64 * 1024;

pub(crate) fn register_handlers(config: &mut ServiceConfig) {
    config
        .configure(auth::configure_routes)
        .configure(account::configure_routes)
        .configure(subscriptions::configure_routes)
        .configure(exchange_rates::configure_routes)
        .configure(scans::configure_routes)
        .configure(valuation::configure_routes)
        .configure(items::configure_routes)
        .configure(collection::configure_routes)
        .configure(chat::configure_routes)
        .configure(events::configure_routes)
        .service(health::get_health);
}

/// Registers every route, and maps extractor failures to `ApiError`.
pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .app_data(
            web::JsonConfig::default()
                .limit(MAX_JSON_BODY_BYTES)
                .error_handler(|error, _| convert_json_error(&error).into()),
        )
        .app_data(
            web::QueryConfig::default()
                .error_handler(|error, _| ApiError::invalid_request(error.to_string()).into()),
        )
        .app_data(
            web::PathConfig::default()
                .error_handler(|_, request| ApiError::not_found("resource", request.path()).into()),
        )
        .default_service(web::to(reject_unknown_route));
    register_handlers(&mut ServiceConfig::new(config));
}

fn convert_json_error(error: &JsonPayloadError) -> ApiError {
    match error {
        JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
            ApiError::new(
                ErrorCode::BodyTooLarge,
                format!("JSON body must be at most {MAX_JSON_BODY_BYTES} bytes"),
            )
        }
        _ => ApiError::invalid_request(error.to_string()),
    }
}

async fn reject_unknown_route(request: HttpRequest) -> Result<HttpResponse, ApiError> {
    Err(ApiError::not_found(
        "route",
        format!("{} {}", request.method(), request.path()),
    ))
}
