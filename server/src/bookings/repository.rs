//! Reads bookings. `creation` and `writes` store them.

use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use super::history::BookingHistoryEntry;
use super::model::{Booking, BookingDetail};
use crate::error::{ApiResult, ErrorCode};
use crate::payments::model::Payment;
use crate::transaction::FacilityTransaction;

pub async fn find_booking(
    transaction: &mut FacilityTransaction,
    booking_id: Uuid,
) -> ApiResult<Option<Booking>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT bookings AS "booking!: Booking" FROM bookings WHERE facility_id = $1 AND id = $2"#,
        transaction.facility_id,
        booking_id,
    )
    .fetch_optional(transaction.connection())
    .await?)
}

/// Fails with `not_found` for an unknown or deleted booking.
pub async fn load_booking(
    transaction: &mut FacilityTransaction,
    booking_id: Uuid,
) -> ApiResult<Booking> {
    Ok(find_booking(transaction, booking_id)
        .await?
        .ok_or(ErrorCode::NotFound)?)
}

/// Lists the bookings by start time, and leaves out unknown ids.
pub async fn load_bookings(
    transaction: &mut FacilityTransaction,
    booking_ids: &[Uuid],
) -> ApiResult<Vec<Booking>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT bookings AS "booking!: Booking" FROM bookings
           WHERE facility_id = $1 AND id = ANY($2) ORDER BY starts_at, id"#,
        transaction.facility_id,
        booking_ids,
    )
    .fetch_all(transaction.connection())
    .await?)
}

pub async fn load_booking_detail(
    executor: impl PgExecutor<'_>,
    facility_id: Uuid,
    booking_id: Uuid,
) -> ApiResult<BookingDetail> {
    let row = sqlx::query!(
        r#"SELECT bookings AS "booking!: Booking",
               to_json(ARRAY(
                   SELECT json_build_object(
                       'id', id, 'createdAt', created_at, 'userId', user_id, 'change', change)
                   FROM booking_history WHERE facility_id = $1 AND booking_id = $2 ORDER BY id
               )) AS "history!: Json<Vec<BookingHistoryEntry>>",
               ARRAY(
                   SELECT payments FROM payments
                   WHERE facility_id = $1 AND booking_id = $2 ORDER BY creation_order
               ) AS "payments!: Vec<Payment>"
           FROM bookings WHERE facility_id = $1 AND id = $2"#,
        facility_id,
        booking_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    Ok(BookingDetail {
        booking: row.booking,
        history: row.history.0,
        payments: row.payments,
    })
}

/// Whether the PATCH request with `request_id` has already changed the booking.
pub async fn is_request_applied(
    transaction: &mut FacilityTransaction,
    booking_id: Uuid,
    request_id: Uuid,
) -> ApiResult<bool> {
    Ok(sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM booking_history
               WHERE facility_id = $1 AND booking_id = $2 AND request_id = $3
           ) AS "exists!""#,
        transaction.facility_id,
        booking_id,
        request_id,
    )
    .fetch_one(transaction.connection())
    .await?)
}
