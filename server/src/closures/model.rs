use std::ops::Range;

use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::blocks::model::MAX_BLOCK_REASON_LENGTH;
use crate::bookings::model::{Booking, DepositOutcome};
use crate::bookings::slot_rules::MAX_TIME_AHEAD;
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::validation::validate_instant;

const MAX_COURT_COUNT: usize = 200;
const MAX_DURATION: TimeDelta = TimeDelta::days(62);
/// Rain is often recorded afterwards, but a mistyped date must not cancel old games.
const MAX_TIME_BACK: TimeDelta = TimeDelta::days(7);

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "court_closures")]
pub struct CourtClosure {
    pub id: Uuid,
    pub court_ids: Vec<Uuid>,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub reason: String,
    pub cancelled_booking_ids: Vec<Uuid>,
    /// The blocks that were made together with the closure.
    pub block_ids: Vec<Uuid>,
    /// The customers whom a member has already told.
    pub notified_customer_ids: Vec<Uuid>,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub lifted_at: Option<DateTime<Utc>>,
}

/// The courts and the period that a closure covers.
#[derive(Debug)]
pub struct ClosureScope {
    /// Sorted, without repetitions.
    pub court_ids: Vec<Uuid>,
    pub period: Range<DateTime<Utc>>,
}

impl ClosureScope {
    pub fn parse(
        mut court_ids: Vec<Uuid>,
        period: Range<DateTime<Utc>>,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        if !(now - MAX_TIME_BACK..=now + MAX_TIME_AHEAD).contains(&period.start) {
            return Err(ApiError::invalid_field(
                "startsAt",
                FieldErrorCode::OutOfRange,
            ));
        }
        if period.is_empty() || period.end - period.start > MAX_DURATION {
            return Err(ApiError::invalid_field(
                "endsAt",
                FieldErrorCode::OutOfRange,
            ));
        }
        court_ids.sort();
        court_ids.dedup();
        Ok(Self { court_ids, period })
    }
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PreviewClosureRequest {
    #[garde(length(min = 1, max = MAX_COURT_COUNT))]
    pub court_ids: Vec<Uuid>,
    #[garde(custom(validate_instant))]
    pub starts_at: DateTime<Utc>,
    #[garde(custom(validate_instant))]
    pub ends_at: DateTime<Utc>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CreateClosureRequest {
    pub id: Uuid,
    #[garde(length(min = 1, max = MAX_COURT_COUNT))]
    pub court_ids: Vec<Uuid>,
    /// From 7 days ago to 365 days ahead.
    #[garde(custom(validate_instant))]
    pub starts_at: DateTime<Utc>,
    /// At most 62 days after `startsAt`.
    #[garde(custom(validate_instant))]
    pub ends_at: DateTime<Utc>,
    #[garde(length(chars, min = 1, max = MAX_BLOCK_REASON_LENGTH))]
    pub reason: String,
    /// What happens to the payments of the cancelled bookings. Required when there are any.
    pub deposit_outcome: Option<DepositOutcome>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ClosurePreview {
    /// The bookings that the closure would cancel, by start time.
    pub bookings: Vec<Booking>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CancelledBooking {
    #[serde(flatten)]
    pub booking: Booking,
    pub refunded_cents: i64,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ClosureDetail {
    pub closure: CourtClosure,
    /// By start time.
    pub bookings: Vec<CancelledBooking>,
}
