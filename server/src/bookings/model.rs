use chrono::{DateTime, NaiveDate, SecondsFormat, Utc};
use serde::{Deserialize, Serialize, Serializer};
use utoipa::ToSchema;
use uuid::Uuid;

use super::history::BookingHistoryEntry;
use crate::payments::model::Payment;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "booking_status", rename_all = "snake_case")]
pub enum BookingStatus {
    Pending,
    Confirmed,
    Completed,
    Cancelled,
    NoShow,
}

impl BookingStatus {
    pub fn can_become(self, next: Self) -> bool {
        matches!(
            (self, next),
            (Self::Pending, Self::Confirmed)
                | (
                    Self::Pending | Self::Confirmed,
                    Self::Cancelled | Self::NoShow
                )
                | (Self::Confirmed, Self::Completed)
        )
    }

    /// Whether the booking has no outcome yet, and so can still be moved or cancelled.
    pub fn is_open(self) -> bool {
        matches!(self, Self::Pending | Self::Confirmed)
    }
}

/// Who cancelled. Only a customer's cancellation can be late or count against them.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "cancellation_source", rename_all = "snake_case")]
pub enum CancellationSource {
    Customer,
    Facility,
}

/// What happened to the payments of a cancelled booking.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DepositOutcome {
    Refunded,
    Kept,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "bookings")]
pub struct Booking {
    pub id: Uuid,
    pub court_id: Uuid,
    pub customer_id: Uuid,
    #[schema(required)]
    pub series_id: Option<Uuid>,
    pub sport: String,
    #[serde(serialize_with = "serialize_instant")]
    pub starts_at: DateTime<Utc>,
    #[serde(serialize_with = "serialize_instant")]
    pub ends_at: DateTime<Utc>,
    /// The date on which the opening hours around the booking began.
    pub business_date: NaiveDate,
    pub price_cents: i64,
    /// Whether the price was typed instead of calculated from the price rules.
    pub price_overridden: bool,
    /// Whether `paidCents` covers the price.
    pub paid: bool,
    /// The sum of the payments that were not refunded.
    pub paid_cents: i64,
    pub status: BookingStatus,
    #[schema(required)]
    pub cancel_reason: Option<String>,
    #[schema(required)]
    pub cancellation_source: Option<CancellationSource>,
    #[schema(required)]
    pub cancelled_at: Option<DateTime<Utc>>,
    pub late_cancel: bool,
    pub note: String,
    #[schema(required)]
    pub created_by: Option<Uuid>,
    #[serde(serialize_with = "serialize_instant")]
    pub updated_at: DateTime<Utc>,
    pub version: i32,
}

/// Writes the same text as chrono's `Serialize`, which passes it on one character at a time and so
/// makes a list of bookings take half as long again.
fn serialize_instant<S: Serializer>(
    instant: &DateTime<Utc>,
    serializer: S,
) -> Result<S::Ok, S::Error> {
    serializer.serialize_str(&instant.to_rfc3339_opts(SecondsFormat::AutoSi, true))
}

impl Booking {
    pub fn get_slot(&self) -> BookingSlot {
        BookingSlot {
            court_id: self.court_id,
            sport: self.sport.clone(),
            starts_at: self.starts_at,
            ends_at: self.ends_at,
        }
    }

    /// The part of the price that is still to be paid.
    pub fn get_balance_cents(&self) -> i64 {
        (self.price_cents - self.paid_cents).max(0)
    }
}

/// The fields of a booking that determine its price.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingSlot {
    pub court_id: Uuid,
    pub sport: String,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct BookingDetail {
    #[serde(flatten)]
    pub booking: Booking,
    /// Oldest first.
    pub history: Vec<BookingHistoryEntry>,
    /// Oldest first.
    pub payments: Vec<Payment>,
}
