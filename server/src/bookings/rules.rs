//! Everything that decides whether a court can be booked, read in one round trip.

use chrono::NaiveDate;
use sqlx::types::Json;
use uuid::Uuid;

use super::model::BookingSlot;
use super::slot_rules::SlotGrid;
use crate::courts::model::Court;
use crate::error::{ApiResult, ErrorCode};
use crate::facility::opening_hours::{BusinessCalendar, OpeningHours};
use crate::facility::repository::parse_timezone;
use crate::prices::intervals::PriceTable;
use crate::prices::model::PriceRule;
use crate::transaction::FacilityTransaction;

#[derive(Debug)]
pub struct BookingContext {
    pub grid: SlotGrid,
    /// Whether the booking id belongs to a stored or deleted booking.
    pub is_booking_id_used: bool,
    court: Option<Court>,
    price_rules: Vec<PriceRule>,
    customer_exists: bool,
}

impl BookingContext {
    pub async fn load(
        transaction: &mut FacilityTransaction,
        court_id: Uuid,
        customer_id: Uuid,
        booking_id: Option<Uuid>,
    ) -> ApiResult<Self> {
        let row = sqlx::query!(
            r#"SELECT timezone, slot_minutes,
                   (SELECT weekly_hours FROM current_opening_hours WHERE facility_id = $1)
                       AS "weekly_hours!: Json<Vec<OpeningHours>>",
                   (SELECT courts FROM courts WHERE facility_id = $1 AND id = $2
                       AND deleted_at IS NULL) AS "court: Court",
                   ARRAY(
                       SELECT price_rules FROM price_rules
                       WHERE facility_id = $1 AND (court_id IS NULL OR court_id = $2)
                       ORDER BY creation_order
                   ) AS "price_rules!: Vec<PriceRule>",
                   EXISTS (
                       SELECT FROM customers WHERE facility_id = $1 AND id = $3 AND deleted_at IS NULL
                   ) AS "customer_exists!",
                   EXISTS (SELECT FROM bookings WHERE facility_id = $1 AND id = $4) OR EXISTS (
                       SELECT FROM deletions WHERE facility_id = $1 AND type = 'booking' AND id = $4
                   ) AS "is_booking_id_used!"
               FROM facilities WHERE id = $1"#,
            transaction.facility_id,
            court_id,
            customer_id,
            booking_id,
        )
        .fetch_one(transaction.connection())
        .await?;
        let calendar = BusinessCalendar {
            timezone: parse_timezone(&row.timezone)?,
            weekly_hours: row.weekly_hours.0,
        };
        Ok(Self {
            grid: SlotGrid {
                calendar,
                slot_minutes: row.slot_minutes,
            },
            is_booking_id_used: row.is_booking_id_used,
            court: row.court,
            price_rules: row.price_rules,
            customer_exists: row.customer_exists,
        })
    }

    pub fn check_customer(&self) -> Result<(), ErrorCode> {
        if self.customer_exists {
            Ok(())
        } else {
            Err(ErrorCode::NotFound)
        }
    }

    /// Checks the court, the sport and the period, and returns the slot's business date.
    /// `slot` must be on the court that the context was loaded for.
    pub fn check_slot(&self, slot: &BookingSlot) -> Result<NaiveDate, ErrorCode> {
        let court = self.court.as_ref().ok_or(ErrorCode::NotFound)?;
        if !court.active {
            return Err(ErrorCode::CourtInactive);
        }
        if !court.sports.contains(&slot.sport) {
            return Err(ErrorCode::SportNotOffered);
        }
        self.grid.check_period(slot.starts_at, slot.ends_at)
    }

    /// The price from the rules, or `None` when a minute of `slot` has no rule.
    pub fn calculate_price(&self, slot: &BookingSlot) -> Option<i64> {
        PriceTable::new(&self.price_rules)
            .resolve(slot.court_id, &slot.sport)
            .calculate_price(self.grid.calendar.timezone, slot.starts_at, slot.ends_at)
    }
}
