//! Checks and stores new bookings.

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::types::Json;
use uuid::Uuid;

use super::context::BookingContext;
use super::history::BookingChange;
use super::model::{Booking, BookingSlot, BookingStatus};
use super::pricing::{BookingPrice, PriceRequest, choose_price};
use super::requests::CreateBookingRequest;
use super::slot_rules::BookingActor;
use crate::error::ApiResult;
use crate::transaction::FacilityTransaction;

/// A booking that has passed every rule except the overlap check, which the database makes.
#[derive(Clone, Debug)]
pub struct NewBooking {
    pub id: Uuid,
    pub customer_id: Uuid,
    pub series_id: Option<Uuid>,
    pub slot: BookingSlot,
    pub business_date: NaiveDate,
    pub price: BookingPrice,
    pub status: BookingStatus,
    pub note: String,
    pub client_created_at: Option<DateTime<Utc>>,
}

impl From<&FacilityTransaction> for BookingActor {
    fn from(transaction: &FacilityTransaction) -> Self {
        Self {
            now: transaction.now,
            is_owner: transaction.is_owner(),
        }
    }
}

pub fn check_new_booking(
    context: &BookingContext,
    actor: BookingActor,
    request: CreateBookingRequest,
) -> ApiResult<NewBooking> {
    let slot = request.get_slot();
    context.check_customer()?;
    let business_date = context.check_slot(&slot)?;
    context
        .grid
        .check_start(slot.starts_at, actor.backdate(request.client_created_at))?;
    let price_request = PriceRequest {
        manual_cents: request.price_cents,
        expected_cents: request.expected_price_cents,
    };
    Ok(NewBooking {
        id: request.id,
        customer_id: request.customer_id,
        series_id: None,
        price: choose_price(
            context.calculate_price(&slot),
            price_request,
            actor.is_owner,
        )?,
        slot,
        business_date,
        status: request.status.unwrap_or(BookingStatus::Pending),
        note: request.note.unwrap_or_default(),
        client_created_at: request.client_created_at,
    })
}

/// Stores the booking with its first history entry, or fails with `slot_conflict`.
///
/// The customer's statistics are adjusted rather than recalculated, so the cost does not grow
/// with their history. A series occurrence counts from its start.
pub async fn insert_booking(
    transaction: &mut FacilityTransaction,
    booking: &NewBooking,
) -> ApiResult<Booking> {
    let change = BookingChange::Created {
        status: booking.status,
        price_cents: booking.price.cents,
        is_manual_price: booking.price.is_manual,
        calculated_price_cents: booking.price.calculated_cents,
        client_created_at: booking.client_created_at,
    };
    let is_future_occurrence =
        booking.series_id.is_some() && booking.slot.starts_at > transaction.now;
    Ok(sqlx::query_scalar!(
        r#"WITH history AS (
               INSERT INTO booking_history (facility_id, booking_id, created_at, user_id, change)
               VALUES ($1, $5, $3, $4, $17)
           ), customer AS (
               UPDATE customers SET revision = $2,
                   booking_count = booking_count + CASE WHEN $18 THEN 0 ELSE 1 END,
                   statistics_expire_at =
                       least(statistics_expire_at, CASE WHEN $18 THEN $10::timestamptz END)
               WHERE facility_id = $1 AND id = $7
           )
           INSERT INTO bookings (facility_id, revision, updated_at, created_by, id, court_id,
               customer_id, series_id, sport, starts_at, ends_at, business_date, price_cents,
               price_overridden, status, note, start_minute, end_minute)
           SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16,
               get_local_minute($10, $12, timezone), get_local_minute($11, $12, timezone)
           FROM facilities WHERE id = $1
           RETURNING bookings AS "booking!: Booking""#,
        transaction.facility_id,
        transaction.revision,
        transaction.now,
        transaction.user_id,
        booking.id,
        booking.slot.court_id,
        booking.customer_id,
        booking.series_id,
        booking.slot.sport,
        booking.slot.starts_at,
        booking.slot.ends_at,
        booking.business_date,
        booking.price.cents,
        booking.price.is_manual,
        booking.status as _,
        booking.note,
        Json(change) as _,
        is_future_occurrence,
    )
    .fetch_one(transaction.connection())
    .await?)
}
