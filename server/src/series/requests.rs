use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::month::Month;
use crate::bookings::model::BookingSlot;
use crate::bookings::requests::MAX_NOTE_LENGTH;
use crate::courts::model::MAX_SPORT_LENGTH;
use crate::payments::model::PaymentMethod;
use crate::prices::model::MAX_PRICE_CENTS;
use crate::validation::{deserialize_nullable, validate_date, validate_instant};

/// `startsAt` and `endsAt` are those of the first occurrence.
#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CreateSeriesRequest {
    pub id: Uuid,
    pub court_id: Uuid,
    pub customer_id: Uuid,
    #[garde(length(chars, min = 1, max = MAX_SPORT_LENGTH))]
    pub sport: String,
    #[garde(custom(validate_instant))]
    pub starts_at: DateTime<Utc>,
    #[garde(custom(validate_instant))]
    pub ends_at: DateTime<Utc>,
    /// 1, which is the default, or 2.
    #[garde(range(min = 1, max = 2))]
    pub interval_weeks: Option<i32>,
    /// The last business date on which an occurrence may fall. Without it the series is open.
    #[garde(inner(custom(validate_date)))]
    pub end_date: Option<NaiveDate>,
    /// A manual price for each occurrence, with the permissions of a booking's.
    #[garde(range(min = 0, max = MAX_PRICE_CENTS))]
    pub price_cents: Option<i64>,
    /// The calculated price that the user saw. Any other result fails with `price_changed`.
    pub expected_price_cents: Option<i64>,
    #[garde(length(chars, max = MAX_NOTE_LENGTH))]
    pub note: Option<String>,
}

/// The fields describe `fromBookingId` after the edit, and the following occurrences repeat it.
#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpdateSeriesRequest {
    /// Repeating a request with the same id writes nothing.
    pub request_id: Uuid,
    pub from_booking_id: Uuid,
    /// The version of `fromBookingId` that the user saw. Any other fails with `version_conflict`.
    pub version: Option<i32>,
    pub court_id: Option<Uuid>,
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
}

impl UpdateSeriesRequest {
    pub fn apply_to_slot(&self, slot: BookingSlot) -> BookingSlot {
        BookingSlot {
            court_id: self.court_id.unwrap_or(slot.court_id),
            sport: self.sport.clone().unwrap_or(slot.sport),
            starts_at: self.starts_at.unwrap_or(slot.starts_at),
            ends_at: self.ends_at.unwrap_or(slot.ends_at),
        }
    }
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct EndSeriesRequest {
    /// The first occurrence to delete. Without it, the series ends now.
    pub from_booking_id: Option<Uuid>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct RepriceSeriesRequest {
    /// Repeating a request with the same id writes nothing.
    pub request_id: Uuid,
    /// The first business date to reprice. Without it, every future occurrence is repriced.
    #[garde(inner(custom(validate_date)))]
    pub from_date: Option<NaiveDate>,
    /// A manual price. Without it, the price rules decide.
    #[garde(range(min = 0, max = MAX_PRICE_CENTS))]
    pub price_cents: Option<i64>,
    /// The calculated price that the user saw. Any other result fails with `price_changed`.
    pub expected_price_cents: Option<i64>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct PayMonthRequest {
    /// Repeating a request with the same id writes nothing.
    pub request_id: Uuid,
    #[schema(value_type = String, pattern = r"^\d{4}-\d{2}$", example = "2027-01")]
    pub month: Month,
    pub method: PaymentMethod,
    /// The balance that the user saw. Any other fails with `price_changed`.
    pub expected_amount_cents: i64,
}

#[derive(Debug, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct MonthQuery {
    #[param(value_type = String, pattern = r"^\d{4}-\d{2}$", example = "2027-01")]
    pub month: Month,
}
