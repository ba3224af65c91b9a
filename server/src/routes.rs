//! The route table and the OpenAPI document generated from it.

use actix_web::{App, HttpRequest, HttpResponse, error::JsonPayloadError, web};
use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};
use utoipa_actix_web::{AppExt, service_config::ServiceConfig};

use crate::{
    account, auth, chat, collection,
    error::{ApiError, ErrorCode, ErrorResponse},
    events, exchange_rates, health, image_store, items, scans, subscriptions, valuation,
};

const MAX_JSON_BODY_BYTES: usize = 64 * 1024;

fn register_handlers(config: &mut ServiceConfig) {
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

#[derive(OpenApi)]
#[openapi(
    info(title = "Perfora API", description = "Amounts of money are decimal strings."),
    security(("session" = [])),
    // Types that occur in no request or response body of a handler.
    components(schemas(ErrorResponse, events::Event, image_store::ImageSize, collection::HistoryRange))
)]
struct ApiDocument;

pub fn build_openapi_document() -> openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(ApiDocument::openapi())
        .configure(register_handlers)
        .split_for_parts();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "session",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    let error_response = ResponseBuilder::new()
        .description("Failure, identified by `code`")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorResponse"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}
