//! The OpenAPI document, generated from the route table.

use actix_web::App;
use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};
use utoipa_actix_web::AppExt;

use crate::{collection, error::ErrorResponse, events, image_store, routes::register_handlers};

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
