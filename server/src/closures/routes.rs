use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, post, put};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{
    ClosureDetail, ClosurePreview, ClosureScope, CourtClosure, CreateClosureRequest,
    PreviewClosureRequest,
};
use super::repository::{
    find_closure, load_affected_bookings, load_cancelled_bookings, load_closure,
    load_latest_closures, save_closure,
};
use super::writes::{close_courts, reopen_courts};
use crate::auth::Member;
use crate::bookings::repository::load_bookings;
use crate::error::{ApiResult, ErrorCode};
use crate::state::AppState;
use crate::transaction::FacilityTransaction;
use crate::validation::ValidatedJson;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(preview_closure)
        .service(create_closure)
        .service(list_closures)
        .service(get_closure)
        .service(lift_closure)
        .service(mark_customer_notified);
}

/// List the bookings that a closure would cancel. Nothing is stored.
#[utoipa::path(
    tag = "closures",
    request_body = PreviewClosureRequest,
    responses((status = 200, body = ClosurePreview))
)]
#[post("/court-closures/preview")]
async fn preview_closure(
    member: Member,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<PreviewClosureRequest>,
) -> ApiResult<Json<ClosurePreview>> {
    let period = request.starts_at..request.ends_at;
    let scope = ClosureScope::parse(request.court_ids, period, state.clock.now())?;
    let bookings = load_affected_bookings(&state.pool, member.facility_id, &scope).await?;
    Ok(Json(ClosurePreview { bookings }))
}

/// Close courts for a period: cancel their bookings as the facility and block the free time.
#[utoipa::path(
    tag = "closures",
    request_body = CreateClosureRequest,
    responses((status = 201, body = CourtClosure), (status = 200, body = CourtClosure))
)]
#[post("/court-closures")]
async fn create_closure(
    member: Member,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<CreateClosureRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    let stored_closure =
        find_closure(transaction.connection(), member.facility_id, request.id).await?;
    if let Some(closure) = stored_closure {
        return Ok(HttpResponse::Ok().json(closure));
    }
    let closure = close_courts(&mut transaction, request).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(closure))
}

/// List the 100 closures that start latest, latest first.
#[utoipa::path(tag = "closures", responses((status = 200, body = Vec<CourtClosure>)))]
#[get("/court-closures")]
async fn list_closures(
    member: Member,
    state: Data<AppState>,
) -> ApiResult<Json<Vec<CourtClosure>>> {
    Ok(Json(
        load_latest_closures(&state.pool, member.facility_id).await?,
    ))
}

/// Get a closure with the bookings that it cancelled.
#[utoipa::path(tag = "closures", responses((status = 200, body = ClosureDetail)))]
#[get("/court-closures/{id}")]
async fn get_closure(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<ClosureDetail>> {
    let closure = load_closure(&state.pool, member.facility_id, *id).await?;
    let bookings = load_cancelled_bookings(&state.pool, member.facility_id, &closure).await?;
    Ok(Json(ClosureDetail { closure, bookings }))
}

/// Lift a closure: its remaining time is freed, and its cancelled bookings stay cancelled.
#[utoipa::path(tag = "closures", responses((status = 200, body = CourtClosure)))]
#[post("/court-closures/{id}/lift")]
async fn lift_closure(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<CourtClosure>> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    let mut closure = load_closure(transaction.connection(), member.facility_id, *id).await?;
    if closure.lifted_at.is_none() {
        closure = reopen_courts(&mut transaction, closure).await?;
        transaction.commit().await?;
    }
    Ok(Json(closure))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
struct NotifiedCustomerPath {
    id: Uuid,
    customer_id: Uuid,
}

/// Record that a customer was told about a closure, so that other members do not tell them again.
#[utoipa::path(tag = "closures", params(NotifiedCustomerPath), responses((status = 204)))]
#[put("/court-closures/{id}/notified-customers/{customerId}")]
async fn mark_customer_notified(
    member: Member,
    state: Data<AppState>,
    path: Path<NotifiedCustomerPath>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    let mut closure = load_closure(transaction.connection(), member.facility_id, path.id).await?;
    let bookings = load_bookings(&mut transaction, &closure.cancelled_booking_ids).await?;
    if !bookings
        .iter()
        .any(|booking| booking.customer_id == path.customer_id)
    {
        return Err(ErrorCode::NotFound.into());
    }
    if !closure.notified_customer_ids.contains(&path.customer_id) {
        closure.notified_customer_ids.push(path.customer_id);
        save_closure(&mut transaction, &closure).await?;
        transaction.commit().await?;
    }
    Ok(HttpResponse::NoContent().finish())
}
