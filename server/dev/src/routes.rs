//! The `/dev` routes, which the app's dev entry and the browser tests use.

use actix_web::web::{Data, Json, Query, ServiceConfig};
use actix_web::{HttpResponse, get, post, put};
use chrono::{DateTime, Utc};
use quadrario_server::error::{ApiResult, ErrorCode};
use quadrario_server::jobs;
use quadrario_server::mail::EmailAddress;
use quadrario_server::state::AppState;
use serde::Deserialize;
use serde_json::{Value, json};

use crate::demo::{MANAGER_EMAIL, OWNER_EMAIL};
use crate::stand_ins::{PushMessage, StandIns};

const DEMO_ACCOUNTS: [(&str, &str); 2] =
    [("Dona da arena", OWNER_EMAIL), ("Gerente", MANAGER_EMAIL)];

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_sign_in_code)
        .service(list_mail)
        .service(list_push_messages)
        .service(set_clock)
        .service(run_jobs)
        .service(list_demo_accounts);
}

#[derive(Deserialize)]
struct RecipientQuery {
    email: EmailAddress,
}

#[derive(Deserialize)]
struct SetClockRequest {
    now: DateTime<Utc>,
}

#[get("/dev/sign-in-code")]
async fn get_sign_in_code(
    stand_ins: Data<StandIns>,
    query: Query<RecipientQuery>,
) -> ApiResult<Json<Value>> {
    let mail = stand_ins.mailer.list_mail(&query.email);
    let code = mail
        .iter()
        .rev()
        .filter_map(|mail| mail.subject.split(' ').next())
        .find(|word| word.parse::<u32>().is_ok())
        .ok_or(ErrorCode::NotFound)?;
    Ok(Json(json!({ "code": code })))
}

#[get("/dev/mail")]
async fn list_mail(stand_ins: Data<StandIns>, query: Query<RecipientQuery>) -> Json<Value> {
    let mail = stand_ins.mailer.list_mail(&query.email).into_iter();
    Json(
        mail.map(|mail| json!({ "subject": mail.subject, "body": mail.body }))
            .collect(),
    )
}

#[get("/dev/push-messages")]
async fn list_push_messages(stand_ins: Data<StandIns>) -> Json<Vec<PushMessage>> {
    Json(stand_ins.push_sender.list_messages())
}

#[put("/dev/clock")]
async fn set_clock(stand_ins: Data<StandIns>, request: Json<SetClockRequest>) -> HttpResponse {
    stand_ins.clock.set(request.now);
    HttpResponse::NoContent().finish()
}

#[post("/dev/run-jobs")]
async fn run_jobs(state: Data<AppState>) -> ApiResult<HttpResponse> {
    jobs::run_all_once(&state).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[get("/dev/demo-accounts")]
async fn list_demo_accounts() -> Json<[Value; 2]> {
    Json(DEMO_ACCOUNTS.map(|(label, email)| json!({ "label": label, "email": email })))
}
