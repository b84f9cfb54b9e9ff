//! The legal texts as web pages. The app shows the same files.

use actix_web::http::header::{CONTENT_SECURITY_POLICY, ContentType};
use actix_web::web::Data;
use actix_web::{HttpResponse, get};
use anyhow::Context;
use askama::Template;
use chrono::NaiveDate;
use serde::Deserialize;

use super::Operator;
use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LegalDocument {
    title: String,
    effective_date: NaiveDate,
    sections: Vec<Section>,
}

#[derive(Deserialize)]
struct Section {
    heading: String,
    paragraphs: Vec<String>,
}

#[derive(Template)]
#[template(path = "legal_page.html")]
struct LegalPage {
    document: LegalDocument,
    operator: Operator,
}

impl LegalPage {
    fn fill_placeholders(&self, paragraph: &str) -> String {
        paragraph
            .replace("{{operatorName}}", &self.operator.name)
            .replace("{{operatorEmail}}", &self.operator.contact_email)
    }
}

/// Returns the privacy policy.
#[utoipa::path(
    tag = "public",
    security(()),
    responses((status = 200, body = String, content_type = "text/html"))
)]
#[get("/privacy")]
pub async fn get_privacy_page(state: Data<AppState>) -> ApiResult<HttpResponse> {
    render_page(&state, include_str!("../../../legal/privacy-policy.json"))
}

/// Returns the terms of use.
#[utoipa::path(
    tag = "public",
    security(()),
    responses((status = 200, body = String, content_type = "text/html"))
)]
#[get("/terms")]
pub async fn get_terms_page(state: Data<AppState>) -> ApiResult<HttpResponse> {
    render_page(&state, include_str!("../../../legal/terms.json"))
}

/// Returns the account deletion instructions, which Google Play requires on the web.
#[utoipa::path(
    tag = "public",
    security(()),
    responses((status = 200, body = String, content_type = "text/html"))
)]
#[get("/account-deletion")]
pub async fn get_account_deletion_page(state: Data<AppState>) -> ApiResult<HttpResponse> {
    render_page(&state, include_str!("../../../legal/account-deletion.json"))
}

fn render_page(state: &AppState, document_json: &str) -> ApiResult<HttpResponse> {
    let page = LegalPage {
        document: serde_json::from_str(document_json).context("invalid legal document")?,
        operator: Operator::from(&*state.settings),
    };
    Ok(HttpResponse::Ok()
        .content_type(ContentType::html())
        .insert_header((
            CONTENT_SECURITY_POLICY,
            "default-src 'none'; style-src 'unsafe-inline'",
        ))
        .body(page.render().context("cannot render the legal page")?))
}
