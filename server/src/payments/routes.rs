use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::NewPayment;
use super::repository::find_payment;
use crate::auth::Member;
use crate::bookings::edit::BookingEdit;
use crate::bookings::model::BookingDetail;
use crate::bookings::repository::{load_booking, load_booking_detail};
use crate::bookings::writes::save_booking_edits;
use crate::error::{ApiError, ApiResult, ErrorCode, FieldErrorCode};
use crate::state::AppState;
use crate::transaction::{DeletionType, FacilityTransaction};
use crate::validation::ValidatedJson;

pub fn configure(config: &mut ServiceConfig) {
    config.service(create_payment).service(delete_payment);
}

/// Record a deposit or another payment for a booking.
#[utoipa::path(
    tag = "payments",
    request_body = NewPayment,
    responses((status = 201, body = BookingDetail), (status = 200, body = BookingDetail))
)]
#[post("/bookings/{id}/payments")]
async fn create_payment(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    ValidatedJson(payment): ValidatedJson<NewPayment>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    let booking = load_booking(&mut transaction, *id).await?;
    if let Some((_, booking_id)) = find_payment(&mut transaction, payment.id).await? {
        if booking_id != booking.id {
            return Err(ApiError::invalid_field("id", FieldErrorCode::Invalid));
        }
        let detail = load_booking_detail(transaction.connection(), member.facility_id, *id).await?;
        return Ok(HttpResponse::Ok().json(detail));
    }
    if transaction
        .is_deleted(DeletionType::Payment, payment.id)
        .await?
    {
        return Err(ErrorCode::NotFound.into());
    }

    let mut edit = BookingEdit::new(booking);
    edit.record_payment(payment)?;
    save_booking_edits(&mut transaction, vec![edit]).await?;
    let detail = load_booking_detail(transaction.connection(), member.facility_id, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(detail))
}

/// Remove a payment that was entered by mistake. The booking's history records the removal.
#[utoipa::path(tag = "payments", responses((status = 204)))]
#[delete("/payments/{id}")]
async fn delete_payment(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = FacilityTransaction::begin(&state, &member).await?;
    if let Some((payment, booking_id)) = find_payment(&mut transaction, *id).await? {
        let mut edit = BookingEdit::new(load_booking(&mut transaction, booking_id).await?);
        edit.remove_payment(&payment);
        save_booking_edits(&mut transaction, vec![edit]).await?;
        transaction.commit().await?;
    } else if !transaction.is_deleted(DeletionType::Payment, *id).await? {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(HttpResponse::NoContent().finish())
}
