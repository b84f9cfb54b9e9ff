//! Stores changes to existing bookings. The caller records the alert, one for a bulk action.

use sqlx::types::Json;
use uuid::Uuid;

use super::edit::{BookingEdit, Cancellation};
use super::model::Booking;
use crate::customers::statistics::refresh_customer_statistics;
use crate::error::ApiResult;
use crate::notifications::{self, BookingAlert, NotificationType};
use crate::payments::repository::apply_payment_write;
use crate::transaction::{DeletionType, FacilityTransaction};

/// Stores the edits with their history and payments, and returns the bookings in the same order.
///
/// Overlaps are checked once all are stored, so bookings can move into one another's slots.
pub async fn save_booking_edits(
    transaction: &mut FacilityTransaction,
    edits: Vec<BookingEdit>,
) -> ApiResult<Vec<Booking>> {
    let is_bulk_edit = edits.len() > 1;
    if is_bulk_edit {
        sqlx::query!("SET CONSTRAINTS court_allocations_no_overlap DEFERRED")
            .execute(transaction.connection())
            .await?;
    }
    let mut bookings = Vec::new();
    let mut customer_ids = Vec::new();
    for edit in edits {
        if !edit.has_changes() {
            bookings.push(edit.booking);
            continue;
        }
        for payment_write in &edit.payment_writes {
            apply_payment_write(transaction, edit.booking.id, payment_write).await?;
        }
        bookings.push(update_booking(transaction, &edit).await?);
        customer_ids.extend([edit.previous_customer_id, edit.booking.customer_id]);
    }
    if is_bulk_edit {
        sqlx::query!("SET CONSTRAINTS court_allocations_no_overlap IMMEDIATE")
            .execute(transaction.connection())
            .await?;
    }
    refresh_customer_statistics(transaction, &customer_ids).await?;
    Ok(bookings)
}

async fn update_booking(
    transaction: &mut FacilityTransaction,
    edit: &BookingEdit,
) -> ApiResult<Booking> {
    let booking = &edit.booking;
    Ok(sqlx::query_scalar!(
        r#"WITH history AS (
               INSERT INTO booking_history (facility_id, booking_id, created_at, user_id,
                   request_id, change)
               SELECT $1, $2, $4, $5, $6, jsonb_array_elements($7)
           )
           UPDATE bookings SET revision = $3, updated_at = $4, version = version + 1,
               court_id = $8, customer_id = $9, sport = $10, starts_at = $11, ends_at = $12,
               business_date = $13, price_cents = $14, price_overridden = $15, paid_cents = $16,
               status = $17, cancel_reason = $18, cancellation_source = $19, cancelled_at = $20,
               late_cancel = $21, note = $22, is_series_exception = is_series_exception OR $23,
               start_minute = get_local_minute($11, $13, facilities.timezone),
               end_minute = get_local_minute($12, $13, facilities.timezone)
           FROM facilities
           WHERE facilities.id = $1 AND bookings.facility_id = $1 AND bookings.id = $2
           RETURNING bookings AS "booking!: Booking""#,
        transaction.facility_id,
        booking.id,
        transaction.revision,
        transaction.now,
        transaction.user_id,
        edit.request_id,
        Json(&edit.changes) as _,
        booking.court_id,
        booking.customer_id,
        booking.sport,
        booking.starts_at,
        booking.ends_at,
        booking.business_date,
        booking.price_cents,
        booking.price_overridden,
        booking.paid_cents,
        booking.status as _,
        booking.cancel_reason,
        booking.cancellation_source as _,
        booking.cancelled_at,
        booking.late_cancel,
        booking.note,
        edit.is_series_exception,
    )
    .fetch_one(transaction.connection())
    .await?)
}

/// Cancels `bookings`, which must be pending or confirmed.
pub async fn cancel_bookings(
    transaction: &mut FacilityTransaction,
    bookings: Vec<Booking>,
    cancellation: &Cancellation,
) -> ApiResult<Vec<Booking>> {
    let mut edits: Vec<_> = bookings.into_iter().map(BookingEdit::new).collect();
    for edit in &mut edits {
        edit.cancel(cancellation)?;
    }
    save_booking_edits(transaction, edits).await
}

/// Deletes bookings with their history, payments and alerts, so that they count nowhere.
pub async fn delete_bookings(
    transaction: &mut FacilityTransaction,
    booking_ids: &[Uuid],
) -> ApiResult<()> {
    let customer_ids = sqlx::query_scalar!(
        "DELETE FROM bookings WHERE facility_id = $1 AND id = ANY($2) RETURNING customer_id",
        transaction.facility_id,
        booking_ids,
    )
    .fetch_all(transaction.connection())
    .await?;
    transaction
        .record_deletions(DeletionType::Booking, booking_ids)
        .await?;
    notifications::delete_booking_notifications(transaction, booking_ids).await?;
    refresh_customer_statistics(transaction, &customer_ids).await
}

/// Records one alert for all of `bookings`, with the ids that they have in common.
pub async fn record_alert(
    transaction: &mut FacilityTransaction,
    notification_type: NotificationType,
    bookings: &[Booking],
) -> ApiResult<()> {
    let Some(first_booking) = bookings.iter().min_by_key(|booking| booking.starts_at) else {
        return Ok(());
    };
    let find_common_id = |get_id: fn(&Booking) -> Uuid| {
        Some(get_id(first_booking)).filter(|id| bookings.iter().all(|other| get_id(other) == *id))
    };
    let alert = BookingAlert {
        notification_type,
        booking_id: find_common_id(|booking| booking.id),
        booking_count: bookings.len() as i32,
        customer_id: find_common_id(|booking| booking.customer_id),
        court_id: find_common_id(|booking| booking.court_id),
        starts_at: Some(first_booking.starts_at),
    };
    notifications::record_booking_alert(transaction, alert).await
}
