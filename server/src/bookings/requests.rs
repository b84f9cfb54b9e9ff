use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{BookingSlot, BookingStatus, CancellationSource, DepositOutcome};
use crate::courts::model::MAX_SPORT_LENGTH;
use crate::error::FieldErrorCode;
use crate::payments::model::PaymentMethod;
use crate::prices::model::MAX_PRICE_CENTS;
use crate::validation::{deserialize_nullable, validate_instant};

pub const MAX_NOTE_LENGTH: usize = 500;

#[derive(Clone, Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CreateBookingRequest {
    pub id: Uuid,
    pub court_id: Uuid,
    pub customer_id: Uuid,
    #[garde(length(chars, min = 1, max = MAX_SPORT_LENGTH))]
    pub sport: String,
    #[garde(custom(validate_instant))]
    pub starts_at: DateTime<Utc>,
    #[garde(custom(validate_instant))]
    pub ends_at: DateTime<Utc>,
    /// `pending`, which is the default, or `confirmed`.
    #[garde(inner(custom(validate_initial_status)))]
    pub status: Option<BookingStatus>,
    /// A manual price. A manager may send one only when the rules do not cover the booking.
    #[garde(range(min = 0, max = MAX_PRICE_CENTS))]
    pub price_cents: Option<i64>,
    /// The calculated price that the user saw. Any other result fails with `price_changed`.
    pub expected_price_cents: Option<i64>,
    #[garde(length(chars, max = MAX_NOTE_LENGTH))]
    pub note: Option<String>,
    /// When a booking that was queued offline was entered. It is judged at that time, up to seven
    /// days back.
    #[garde(inner(custom(validate_instant)))]
    pub client_created_at: Option<DateTime<Utc>>,
}

impl CreateBookingRequest {
    pub fn get_slot(&self) -> BookingSlot {
        BookingSlot {
            court_id: self.court_id,
            sport: self.sport.clone(),
            starts_at: self.starts_at,
            ends_at: self.ends_at,
        }
    }
}

#[derive(Debug, Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpdateBookingRequest {
    /// Repeating a request with the same id writes nothing.
    pub request_id: Uuid,
    /// The version that the user saw. Any other fails with `version_conflict`.
    pub version: i32,
    pub court_id: Option<Uuid>,
    pub customer_id: Option<Uuid>,
    #[garde(length(chars, min = 1, max = MAX_SPORT_LENGTH))]
    pub sport: Option<String>,
    #[garde(inner(custom(validate_instant)))]
    pub starts_at: Option<DateTime<Utc>>,
    #[garde(inner(custom(validate_instant)))]
    pub ends_at: Option<DateTime<Utc>>,
    /// A manual price, or null to return to the calculated price.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[garde(range(min = 0, max = MAX_PRICE_CENTS))]
    pub price_cents: Option<Option<i64>>,
    /// Checked when the price is recalculated.
    pub expected_price_cents: Option<i64>,
    #[garde(length(chars, max = MAX_NOTE_LENGTH))]
    pub note: Option<String>,
    pub status: Option<BookingStatus>,
    /// Required with the status `cancelled`.
    #[garde(length(chars, min = 1, max = MAX_NOTE_LENGTH))]
    pub cancel_reason: Option<String>,
    /// Defaults to `customer`.
    pub cancellation_source: Option<CancellationSource>,
    /// Required to cancel a booking that has payments. A kept deposit can be refunded later.
    pub deposit_outcome: Option<DepositOutcome>,
    /// True records the balance as a payment. False removes a paid booking's latest payment.
    pub paid: Option<bool>,
    /// The method of the payment that `paid` records. Defaults to `pix`.
    pub payment_method: Option<PaymentMethod>,
}

impl UpdateBookingRequest {
    pub fn apply_to_slot(&self, slot: BookingSlot) -> BookingSlot {
        BookingSlot {
            court_id: self.court_id.unwrap_or(slot.court_id),
            sport: self.sport.clone().unwrap_or(slot.sport),
            starts_at: self.starts_at.unwrap_or(slot.starts_at),
            ends_at: self.ends_at.unwrap_or(slot.ends_at),
        }
    }
}

fn validate_initial_status(status: &BookingStatus, _context: &()) -> garde::Result {
    if status.is_open() {
        Ok(())
    } else {
        Err(FieldErrorCode::Invalid.into())
    }
}
