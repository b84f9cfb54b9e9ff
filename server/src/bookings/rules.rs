//! The part of a facility's configuration that decides what can be booked, and at what price.

use chrono::NaiveDate;
use sqlx::types::Json;

use super::model::BookingSlot;
use super::slot_rules::SlotGrid;
use crate::courts::model::Court;
use crate::error::{ApiResult, ErrorCode};
use crate::facility::opening_hours::{BusinessCalendar, OpeningHours};
use crate::facility::repository::parse_timezone;
use crate::prices::intervals::PriceTable;
use crate::prices::model::PriceRule;
use crate::transaction::FacilityTransaction;

/// Every write that changes these must call `FacilityTransaction::mark_config_changed`, or cached
/// copies would stay in use.
#[derive(Debug)]
pub struct BookingRules {
    pub grid: SlotGrid,
    pub(super) courts: Vec<Court>,
    pub(super) price_rules: Vec<PriceRule>,
}

impl BookingRules {
    pub async fn load(transaction: &mut FacilityTransaction) -> ApiResult<Self> {
        let row = sqlx::query!(
            r#"SELECT timezone, slot_minutes,
                   (SELECT weekly_hours FROM current_opening_hours WHERE facility_id = $1)
                       AS "weekly_hours!: Json<Vec<OpeningHours>>",
                   ARRAY(SELECT courts FROM courts WHERE facility_id = $1 AND deleted_at IS NULL)
                       AS "courts!: Vec<Court>",
                   ARRAY(
                       SELECT price_rules FROM price_rules
                       WHERE facility_id = $1 ORDER BY creation_order
                   ) AS "price_rules!: Vec<PriceRule>"
               FROM facilities WHERE id = $1"#,
            transaction.facility_id,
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
            courts: row.courts,
            price_rules: row.price_rules,
        })
    }

    /// Checks the court, the sport and the period, and returns the slot's business date.
    pub fn check_slot(&self, slot: &BookingSlot) -> Result<NaiveDate, ErrorCode> {
        let court = self.courts.iter().find(|court| court.id == slot.court_id);
        let court = court.ok_or(ErrorCode::NotFound)?;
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
