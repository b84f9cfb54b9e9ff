//! Applies a PATCH request to one booking.

use super::edit::{BookingEdit, Cancellation};
use super::model::{Booking, BookingStatus, CancellationSource, DepositOutcome};
use super::pricing::{PriceRequest, choose_edited_price};
use super::requests::UpdateBookingRequest;
use super::rules::BookingRules;
use super::slot_rules::BookingActor;
use super::writes::{record_alert, save_booking_edits};
use crate::customers::repository::load_customer;
use crate::error::{ApiError, ApiResult, ErrorCode, FieldErrorCode};
use crate::facility::repository::load_locked_facility;
use crate::notifications::NotificationType;
use crate::payments::model::PaymentMethod;
use crate::payments::repository::find_latest_payment;
use crate::transaction::FacilityTransaction;

/// Applies the request's fields in order: slot, customer and price, then status, then payment.
pub async fn apply_booking_update(
    transaction: &mut FacilityTransaction,
    booking: Booking,
    request: UpdateBookingRequest,
) -> ApiResult<()> {
    if request.version != booking.version {
        return Err(ErrorCode::VersionConflict.into());
    }
    let mut edit = BookingEdit::new(booking);
    edit.request_id = Some(request.request_id);

    apply_terms(transaction, &mut edit, &request).await?;
    edit.is_series_exception = edit.has_changes() && edit.booking.series_id.is_some();
    if let Some(note) = &request.note {
        edit.set_note(note.clone());
    }
    apply_status(transaction, &mut edit, &request).await?;
    apply_paid_flag(transaction, &mut edit, &request).await?;

    let bookings = save_booking_edits(transaction, vec![edit]).await?;
    if request.status == Some(BookingStatus::Cancelled) {
        record_alert(transaction, NotificationType::Cancellation, &bookings).await?;
    }
    Ok(())
}

/// Applies the slot, the customer and the price. A new slot is priced again, unless the request
/// has a manual price.
async fn apply_terms(
    transaction: &mut FacilityTransaction,
    edit: &mut BookingEdit,
    request: &UpdateBookingRequest,
) -> ApiResult<()> {
    let booking = edit.booking();
    let slot = request.apply_to_slot(booking.get_slot());
    let customer_id = request.customer_id.unwrap_or(booking.customer_id);
    let is_new_slot = slot != booking.get_slot();
    let is_new_customer = customer_id != booking.customer_id;
    let is_new_price = request
        .price_cents
        .is_some_and(|cents| cents != Some(booking.price_cents));
    if !(is_new_slot || is_new_customer || is_new_price) {
        return Ok(());
    }
    if is_new_slot && !booking.status.is_open() {
        return Err(ErrorCode::BookingNotEditable.into());
    }

    let actor = BookingActor::from(&*transaction);
    let rules = BookingRules::load(transaction).await?;
    if is_new_slot {
        let business_date = rules.check_slot(&slot)?;
        rules.grid.check_move(booking, &slot, actor)?;
        edit.reschedule(slot.clone(), business_date)?;
    }
    if is_new_customer {
        load_customer(transaction, customer_id).await?;
        edit.set_customer(customer_id);
    }
    if is_new_slot || is_new_price {
        let price_request = PriceRequest {
            manual_cents: request.price_cents.flatten(),
            expected_cents: request.expected_price_cents,
        };
        let calculated_cents = rules.calculate_price(&slot);
        edit.set_price(choose_edited_price(
            calculated_cents,
            price_request,
            actor.is_owner,
            is_new_slot,
        )?);
    }
    Ok(())
}

async fn apply_status(
    transaction: &mut FacilityTransaction,
    edit: &mut BookingEdit,
    request: &UpdateBookingRequest,
) -> ApiResult<()> {
    match (request.status, request.deposit_outcome) {
        (Some(BookingStatus::Cancelled), _) => {
            let cancellation = build_cancellation(transaction, edit.booking(), request).await?;
            edit.cancel(&cancellation)?;
        }
        (Some(status), _) => edit.set_status(status)?,
        (None, Some(outcome)) => edit.settle_deposit(outcome)?,
        (None, None) => {}
    }
    Ok(())
}

async fn build_cancellation(
    transaction: &mut FacilityTransaction,
    booking: &Booking,
    request: &UpdateBookingRequest,
) -> ApiResult<Cancellation> {
    if !booking.status.can_become(BookingStatus::Cancelled) {
        return Err(ErrorCode::InvalidStatusTransition.into());
    }
    if request.cancel_reason.is_none() {
        return Err(ApiError::invalid_field(
            "cancelReason",
            FieldErrorCode::Required,
        ));
    }
    if booking.paid_cents > 0 && request.deposit_outcome.is_none() {
        return Err(ApiError::invalid_field(
            "depositOutcome",
            FieldErrorCode::Required,
        ));
    }
    Ok(Cancellation {
        source: request
            .cancellation_source
            .unwrap_or(CancellationSource::Customer),
        reason: request.cancel_reason.clone(),
        cancelled_at: transaction.now,
        notice_hours: load_locked_facility(transaction).await?.cancel_notice_hours,
        deposit_outcome: request.deposit_outcome.unwrap_or(DepositOutcome::Kept),
    })
}

async fn apply_paid_flag(
    transaction: &mut FacilityTransaction,
    edit: &mut BookingEdit,
    request: &UpdateBookingRequest,
) -> ApiResult<()> {
    let booking = edit.booking();
    match request.paid {
        Some(true) => edit.pay_balance(request.payment_method.unwrap_or(PaymentMethod::Pix))?,
        Some(false) if booking.paid_cents > 0 && booking.get_balance_cents() == 0 => {
            if let Some(payment) = find_latest_payment(transaction, booking.id).await? {
                edit.remove_payment(&payment);
            }
        }
        _ => {}
    }
    Ok(())
}
