//! Checks and stores new bookings.

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::types::Json;
use uuid::Uuid;

use super::history::BookingChange;
use super::model::{Booking, BookingStatus};
use super::pricing::{BookingPrice, PriceRequest, choose_price};
use super::requests::CreateBookingRequest;
use super::rules::BookingRules;
use super::slot_rules::BookingActor;
use crate::error::ApiResult;
use crate::transaction::FacilityTransaction;

/// A booking that has passed the facility's rules. The database checks for overlaps.
#[derive(Clone, Debug, sqlx::Type)]
#[sqlx(type_name = "new_booking")]
pub struct NewBooking {
    pub id: Uuid,
    pub court_id: Uuid,
    pub customer_id: Uuid,
    pub series_id: Option<Uuid>,
    pub sport: String,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub business_date: NaiveDate,
    pub price_cents: i64,
    pub price_overridden: bool,
    pub status: BookingStatus,
    pub note: String,
    pub history_change: Json<BookingChange>,
}

impl From<&FacilityTransaction> for BookingActor {
    fn from(transaction: &FacilityTransaction) -> Self {
        Self {
            now: transaction.now,
            is_owner: transaction.is_owner(),
        }
    }
}

/// The first entry of a booking's history.
pub fn build_creation_change(
    status: BookingStatus,
    price: BookingPrice,
    client_created_at: Option<DateTime<Utc>>,
) -> Json<BookingChange> {
    Json(BookingChange::Created {
        status,
        price_cents: price.cents,
        is_manual_price: price.is_manual,
        calculated_price_cents: price.calculated_cents,
        client_created_at,
    })
}

/// Applies the facility's rules. The caller checks the id and the customer.
pub fn check_new_booking(
    rules: &BookingRules,
    actor: BookingActor,
    request: &CreateBookingRequest,
) -> ApiResult<NewBooking> {
    let slot = request.get_slot();
    let business_date = rules.check_slot(&slot)?;
    rules
        .grid
        .check_start(slot.starts_at, actor.backdate(request.client_created_at))?;
    let price_request = PriceRequest {
        manual_cents: request.price_cents,
        expected_cents: request.expected_price_cents,
    };
    let price = choose_price(rules.calculate_price(&slot), price_request, actor.is_owner)?;
    let status = request.status.unwrap_or(BookingStatus::Pending);
    Ok(NewBooking {
        id: request.id,
        court_id: slot.court_id,
        customer_id: request.customer_id,
        series_id: None,
        sport: slot.sport,
        starts_at: slot.starts_at,
        ends_at: slot.ends_at,
        business_date,
        price_cents: price.cents,
        price_overridden: price.is_manual,
        status,
        note: request.note.clone().unwrap_or_default(),
        history_change: build_creation_change(status, price, request.client_created_at),
    })
}

/// Stores the bookings in order, or fails with `slot_conflict`. The caller records the alert.
pub async fn insert_bookings(
    transaction: &mut FacilityTransaction,
    bookings: &[NewBooking],
) -> ApiResult<Vec<Booking>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT insert_booking(facilities, $2, $3, booking) AS "booking!: Booking"
           FROM facilities, unnest($4::new_booking[]) AS booking
           WHERE facilities.id = $1"#,
        transaction.facility_id,
        transaction.user_id,
        transaction.now,
        bookings as _,
    )
    .fetch_all(transaction.connection())
    .await?)
}
