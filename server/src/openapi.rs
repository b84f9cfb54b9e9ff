//! The OpenAPI document, generated from the handlers' annotations.

use std::sync::LazyLock;

use actix_web::http::header::ContentType;
use actix_web::{App, HttpResponse, get};
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::application::configure_routes;
use crate::error::{PROBLEM_CONTENT_TYPE, Problem};

#[derive(OpenApi)]
#[openapi(
    info(title = "Quadrário API"),
    components(schemas(Problem)),
    security(("accessToken" = []))
)]
struct BaseDocument;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_openapi_document);
}

/// Returns this document.
#[utoipa::path(tag = "health", security(()), responses((status = 200, body = Object)))]
#[get("/openapi.json")]
async fn get_openapi_document() -> HttpResponse {
    HttpResponse::Ok()
        .content_type(ContentType::json())
        .body(get_document_json())
}

pub fn get_document_json() -> &'static str {
    static DOCUMENT_JSON: LazyLock<String> = LazyLock::new(|| {
        build_document()
            .to_pretty_json()
            .expect("the document has only string keys")
    });
    &DOCUMENT_JSON
}

fn build_document() -> utoipa::openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(configure_routes)
        .split_for_parts();
    document.info.license = None;

    let components = document.components.get_or_insert_default();
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    components.add_security_scheme("accessToken", bearer_scheme);
    let problem_response = ResponseBuilder::new()
        .description("A problem document")
        .content(
            PROBLEM_CONTENT_TYPE,
            Content::new(Some(Ref::from_schema_name("Problem"))),
        );
    components
        .responses
        .insert("Problem".to_owned(), problem_response.into());

    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let problem_responses = ["4XX", "5XX"]
                .map(|range| (range.to_owned(), Ref::from_response_name("Problem").into()));
            operation.responses.responses.extend(problem_responses);
        }
    }
    document
}
