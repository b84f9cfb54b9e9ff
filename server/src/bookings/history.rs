use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{BookingSlot, BookingStatus, CancellationSource, DepositOutcome};
use crate::payments::model::PaymentMethod;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingHistoryEntry {
    pub id: i64,
    pub created_at: DateTime<Utc>,
    /// Null for a change that a background job made.
    #[schema(required)]
    pub user_id: Option<Uuid>,
    pub change: BookingChange,
}

/// One change to a booking. No variant holds text about a customer.
// The database stores this JSON, so a variant or field can be added but not renamed.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum BookingChange {
    #[serde(rename_all = "camelCase")]
    Created {
        status: BookingStatus,
        price_cents: i64,
        is_manual_price: bool,
        /// The price from the rules, or null when they did not cover the booking.
        #[schema(required)]
        calculated_price_cents: Option<i64>,
        /// When the booking was entered on a device, if it sent that time.
        #[schema(required)]
        client_created_at: Option<DateTime<Utc>>,
    },
    Rescheduled {
        from: BookingSlot,
        to: BookingSlot,
    },
    CustomerChanged {
        from: Uuid,
        to: Uuid,
    },
    #[serde(rename_all = "camelCase")]
    PriceChanged {
        from_cents: i64,
        to_cents: i64,
        is_manual_price: bool,
        #[schema(required)]
        calculated_price_cents: Option<i64>,
    },
    NoteChanged,
    StatusChanged {
        from: BookingStatus,
        to: BookingStatus,
    },
    #[serde(rename_all = "camelCase")]
    Cancelled {
        from: BookingStatus,
        source: CancellationSource,
        late_cancel: bool,
    },
    #[serde(rename_all = "camelCase")]
    PaymentRecorded {
        amount_cents: i64,
        method: PaymentMethod,
    },
    #[serde(rename_all = "camelCase")]
    PaymentRemoved {
        amount_cents: i64,
        method: PaymentMethod,
    },
    #[serde(rename_all = "camelCase")]
    DepositSettled {
        outcome: DepositOutcome,
        amount_cents: i64,
    },
}
