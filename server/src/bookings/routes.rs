use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{Booking, BookingDetail};
use super::repository::{find_booking, is_request_applied, load_booking, load_booking_detail};
use super::requests::{CreateBookingRequest, UpdateBookingRequest};
use super::submission::{Submission, submit_booking};
use super::tasks;
use super::update::apply_booking_update;
use super::writes::delete_bookings;
use crate::auth::{AccessToken, Member, Owner};
use crate::error::{ApiResult, ErrorCode};
use crate::payments::repository::has_payments;
use crate::state::AppState;
use crate::transaction::{DeletionType, FacilityTransaction};
use crate::validation::ValidatedJson;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_booking)
        .service(get_booking)
        .service(update_booking)
        .service(delete_booking)
        .service(tasks::list_booking_tasks)
        .service(tasks::complete_bookings);
}

/// Book a court for a customer.
#[utoipa::path(
    tag = "bookings",
    request_body = CreateBookingRequest,
    responses((status = 201, body = Booking), (status = 200, body = Booking))
)]
#[post("/bookings")]
async fn create_booking(
    token: AccessToken,
    state: Data<AppState>,
    ValidatedJson(request): ValidatedJson<CreateBookingRequest>,
) -> ApiResult<HttpResponse> {
    Ok(
        match submit_booking(&state, token.user_id, &request).await? {
            Submission::Created(booking) => HttpResponse::Created().json(booking),
            Submission::Repeated(booking) => HttpResponse::Ok().json(booking),
        },
    )
}

/// Get a booking with its history and payments.
#[utoipa::path(tag = "bookings", responses((status = 200, body = BookingDetail)))]
#[get("/bookings/{id}")]
async fn get_booking(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<BookingDetail>> {
    Ok(Json(
        load_booking_detail(&state.pool, member.facility_id, *id).await?,
    ))
}

/// Edit or move a booking, change its status, or mark it as paid.
#[utoipa::path(
    tag = "bookings",
    request_body = UpdateBookingRequest,
    responses((status = 200, body = BookingDetail))
)]
#[patch("/bookings/{id}")]
async fn update_booking(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidatedJson(request): ValidatedJson<UpdateBookingRequest>,
) -> ApiResult<Json<BookingDetail>> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    let booking = load_booking(&mut transaction, *id).await?;
    if is_request_applied(&mut transaction, *id, request.request_id).await? {
        return Ok(Json(
            load_booking_detail(transaction.connection(), member.facility_id, *id).await?,
        ));
    }
    apply_booking_update(&mut transaction, booking, request).await?;
    let detail = load_booking_detail(transaction.connection(), member.facility_id, *id).await?;
    transaction.commit().await?;
    Ok(Json(detail))
}

/// Delete a booking that was entered by mistake and has no payments.
#[utoipa::path(tag = "bookings", responses((status = 204)))]
#[delete("/bookings/{id}")]
async fn delete_booking(
    Owner(owner): Owner,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &owner).await?;
    if find_booking(&mut transaction, *id).await?.is_some() {
        if has_payments(&mut transaction, *id).await? {
            return Err(ErrorCode::BookingHasPayments.into());
        }
        delete_bookings(&mut transaction, &[*id]).await?;
        transaction.commit().await?;
    } else if !transaction.is_deleted(DeletionType::Booking, *id).await? {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(HttpResponse::NoContent().finish())
}
