//! What anyone can read without signing in: the operator's contact and the legal pages.

mod legal_pages;

use actix_web::get;
use actix_web::web::{Data, Json};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::settings::Settings;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_operator)
        .service(legal_pages::get_privacy_page)
        .service(legal_pages::get_terms_page)
        .service(legal_pages::get_account_deletion_page);
}

/// Whoever runs this server and answers for support and privacy requests.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Operator {
    name: String,
    contact_email: String,
}

impl From<&Settings> for Operator {
    fn from(settings: &Settings) -> Self {
        let contact_email = settings.operator_email.as_ref();
        Self {
            name: settings.operator_name.clone(),
            contact_email: contact_email
                .unwrap_or(&settings.mail_from.email)
                .to_string(),
        }
    }
}

/// Returns the operator's name and contact.
#[utoipa::path(tag = "public", security(()), responses((status = 200, body = Operator)))]
#[get("/operator")]
async fn get_operator(state: Data<AppState>) -> Json<Operator> {
    Json(Operator::from(&*state.settings))
}
