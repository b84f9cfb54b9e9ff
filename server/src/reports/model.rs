//! The report as the API returns it. Rates are from 0 to 1, and null when the divisor is 0.

use std::iter::Sum;
use std::ops::AddAssign;

use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::payments::model::PaymentMethod;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    #[serde(flatten)]
    pub occupancy: Occupancy,
    /// The prices of completed bookings and paid no-shows, on any court.
    pub revenue_cents: i64,
    #[serde(flatten)]
    pub outcomes: BookingOutcomes,
    /// Cancellations by customers, divided by `bookingCount`.
    #[schema(required)]
    pub cancellation_rate: Option<f64>,
    #[schema(required)]
    pub no_show_rate: Option<f64>,
    /// Null for a period that has not started.
    #[schema(required)]
    pub comparison: Option<PeriodComparison>,
    pub sub_period_unit: SubPeriodUnit,
    pub sub_periods: Vec<SubPeriod>,
    /// Every weekday and hour with open minutes.
    pub heatmap: Vec<HeatmapCell>,
    /// Up to five cells with bookings, fullest first.
    pub top_hours: Vec<HeatmapCell>,
    /// Up to five cells that are neither full nor top hours, emptiest first.
    pub emptiest_hours: Vec<HeatmapCell>,
    /// Highest revenue first.
    pub courts: Vec<CourtFigures>,
    /// Highest revenue first.
    pub sports: Vec<SportFigures>,
    /// Up to five customers, highest revenue first.
    pub top_customers: Vec<CustomerFigures>,
    /// Payments recorded in the period and not refunded, whatever their booking's date.
    pub payments: Vec<PaymentMethodTotal>,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Occupancy {
    /// The opening hours of active courts, less blocked minutes.
    pub open_minutes: i64,
    /// The open minutes held by confirmed, completed and no-show bookings.
    pub booked_minutes: i64,
    #[schema(required)]
    pub occupancy_rate: Option<f64>,
}

impl Occupancy {
    pub fn new(open_minutes: i64, booked_minutes: i64) -> Self {
        let occupancy_rate = calculate_rate(booked_minutes, open_minutes);
        Self {
            open_minutes,
            booked_minutes,
            occupancy_rate,
        }
    }
}

impl AddAssign for Occupancy {
    fn add_assign(&mut self, other: Self) {
        *self = Self::new(
            self.open_minutes + other.open_minutes,
            self.booked_minutes + other.booked_minutes,
        );
    }
}

impl Sum for Occupancy {
    fn sum<I: Iterator<Item = Self>>(parts: I) -> Self {
        let mut total = Self::default();
        parts.for_each(|part| total += part);
        total
    }
}

pub fn calculate_rate(part: i64, total: i64) -> Option<f64> {
    (total > 0).then(|| part as f64 / total as f64)
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingOutcomes {
    /// Bookings in any status.
    pub booking_count: i64,
    /// Cancellations by customers.
    pub cancellation_count: i64,
    pub no_show_count: i64,
    pub late_cancellation_count: i64,
    /// The prices of late cancellations, less the deposits that were kept.
    pub late_cancellation_loss_cents: i64,
    pub unpaid_no_show_count: i64,
    /// The unpaid balances of no-shows.
    pub no_show_loss_cents: i64,
    /// Confirmed bookings that have ended, and are not yet marked completed or no-show.
    pub unmarked_count: i64,
    pub unmarked_revenue_cents: i64,
}

/// The period beside the previous one. While the period is in progress, both are measured from
/// their start up to the same point: the latest half hour.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PeriodComparison {
    pub is_in_progress: bool,
    pub current: ComparedFigures,
    pub previous: ComparedFigures,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ComparedFigures {
    pub from: NaiveDate,
    /// The last business date that was measured.
    pub to: NaiveDate,
    pub revenue_cents: i64,
    #[serde(flatten)]
    pub occupancy: Occupancy,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SubPeriodUnit {
    Hour,
    Day,
    Week,
    Month,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubPeriod {
    pub from: NaiveDate,
    pub to: NaiveDate,
    /// Set when the unit is `hour`, and counted as in `HeatmapCell`.
    #[schema(required)]
    pub hour: Option<i32>,
    /// A booking's whole price is in the sub-period where it starts.
    pub revenue_cents: i64,
    #[serde(flatten)]
    pub occupancy: Occupancy,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HeatmapCell {
    /// The weekday of the business date. 0 is Sunday.
    pub weekday: i32,
    /// Hours after the midnight that starts the business date: 25 is 01:00 on the next day.
    pub hour: i32,
    #[serde(flatten)]
    pub occupancy: Occupancy,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CourtFigures {
    pub court_id: Uuid,
    pub revenue_cents: i64,
    #[serde(flatten)]
    pub occupancy: Occupancy,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SportFigures {
    pub sport: String,
    pub revenue_cents: i64,
    pub booked_minutes: i64,
    /// `bookedMinutes` divided by the report's open minutes, so the sports add up to its rate.
    #[schema(required)]
    pub occupancy_rate: Option<f64>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomerFigures {
    pub customer_id: Uuid,
    pub revenue_cents: i64,
    /// The bookings that make up `revenueCents`.
    pub booking_count: i64,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentMethodTotal {
    pub method: PaymentMethod,
    pub amount_cents: i64,
}
