use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::recurrence::{Occurrence, Recurrence, Slot};
use crate::bookings::model::{Booking, BookingSlot};
use crate::bookings::pricing::BookingPrice;

/// `businessDate`, `startsAt` and `endsAt` are those of the first occurrence under the current
/// schedule, so they give the weekday and the local time of the occurrences to come.
#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "booking_series")]
pub struct BookingSeries {
    pub id: Uuid,
    pub court_id: Uuid,
    pub customer_id: Uuid,
    pub sport: String,
    pub business_date: NaiveDate,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub interval_weeks: i32,
    /// The last business date on which an occurrence may fall.
    #[schema(required)]
    pub end_date: Option<NaiveDate>,
    /// The price of one occurrence. Changes to the price rules leave it until it is repriced.
    pub price_cents: i64,
    pub price_overridden: bool,
    pub note: String,
    /// The business dates that got no occurrence because the court was taken.
    pub skipped_dates: Vec<NaiveDate>,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub ended_at: Option<DateTime<Utc>>,
    #[serde(skip)]
    pub next_occurrence_index: i32,
}

impl BookingSeries {
    pub(super) fn get_recurrence(&self, timezone: Tz) -> Recurrence {
        let Self {
            business_date,
            starts_at,
            ends_at,
            interval_weeks,
            ..
        } = *self;
        let anchor = Occurrence {
            index: 0,
            slot: Slot {
                business_date,
                starts_at,
                ends_at,
            },
        };
        Recurrence {
            timezone,
            anchor,
            interval_weeks,
        }
    }

    /// Takes the court and sport of `slot` and the times of `recurrence`. The end date moves with
    /// the weekday, so the number of occurrences stays the same.
    pub(super) fn move_to(&mut self, slot: &BookingSlot, recurrence: &Recurrence) {
        let first_slot = recurrence.get_occurrence(0).slot;
        let date_shift = first_slot.business_date - self.business_date;
        self.end_date = self.end_date.map(|end_date| end_date + date_shift);
        self.business_date = first_slot.business_date;
        self.starts_at = first_slot.starts_at;
        self.ends_at = first_slot.ends_at;
        self.court_id = slot.court_id;
        self.sport.clone_from(&slot.sport);
    }

    /// The slot of the first occurrence under the current schedule.
    pub(super) fn get_first_slot(&self) -> BookingSlot {
        BookingSlot {
            court_id: self.court_id,
            sport: self.sport.clone(),
            starts_at: self.starts_at,
            ends_at: self.ends_at,
        }
    }

    pub(super) fn to_booking_slot(&self, slot: Slot) -> BookingSlot {
        BookingSlot {
            starts_at: slot.starts_at,
            ends_at: slot.ends_at,
            ..self.get_first_slot()
        }
    }

    pub(super) fn get_price(&self) -> BookingPrice {
        BookingPrice {
            cents: self.price_cents,
            is_manual: self.price_overridden,
            calculated_cents: (!self.price_overridden).then_some(self.price_cents),
        }
    }

    pub(super) fn set_price(&mut self, price: BookingPrice) {
        self.price_cents = price.cents;
        self.price_overridden = price.is_manual;
    }
}

/// The outcome that creating or editing a series would have.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SeriesPreview {
    /// The business dates that would be booked or changed.
    pub dates: Vec<NaiveDate>,
    /// The business dates on which the slot is taken. A new series skips them; an edit leaves
    /// their occurrences in place.
    pub skipped_dates: Vec<NaiveDate>,
}

/// A series with the totals of one month. Cancelled occurrences count in none of them.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SeriesSummary {
    pub series: BookingSeries,
    /// The first pending or confirmed occurrence that has not ended, in any month.
    #[schema(required)]
    pub next_booking: Option<Booking>,
    pub game_count: i64,
    pub total_cents: i64,
    pub balance_cents: i64,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SeriesDetail {
    #[serde(flatten)]
    pub summary: SeriesSummary,
    /// The month's occurrences by start time, cancelled ones included.
    pub bookings: Vec<Booking>,
    /// The future occurrences that ending the series would leave: those with a payment, and
    /// exceptions.
    pub retained_bookings: Vec<Booking>,
}
