//! Changes a series' price, and decides which games take it.

use chrono::TimeDelta;
use chrono_tz::Tz;

use super::model::BookingSeries;
use super::occurrences::load_series_bookings;
use super::repository::save_series;
use super::requests::RepriceSeriesRequest;
use crate::bookings::edit::BookingEdit;
use crate::bookings::model::BookingSlot;
use crate::bookings::pricing::{PriceRequest, choose_price};
use crate::bookings::writes::save_booking_edits;
use crate::error::ApiResult;
use crate::facility::repository::load_locked_facility;
use crate::prices::intervals::PriceTable;
use crate::prices::model::PriceRule;
use crate::prices::repository::load_price_rules;
use crate::transaction::FacilityTransaction;

/// The slots that a price chosen for one slot also fits: those with its duration and its price by
/// the rules. After a change of schedule, a series still has games in its previous slot.
pub struct EquivalentSlots {
    rules: Vec<PriceRule>,
    timezone: Tz,
    reference_slot: BookingSlot,
}

impl EquivalentSlots {
    pub async fn load(
        transaction: &mut FacilityTransaction,
        timezone: Tz,
        reference_slot: BookingSlot,
    ) -> ApiResult<Self> {
        let facility_id = transaction.facility_id;
        Ok(Self {
            rules: load_price_rules(transaction.connection(), facility_id).await?,
            timezone,
            reference_slot,
        })
    }

    pub fn contains(&self, slot: &BookingSlot) -> bool {
        self.get_duration_and_price(slot) == self.get_duration_and_price(&self.reference_slot)
    }

    fn get_duration_and_price(&self, slot: &BookingSlot) -> (TimeDelta, Option<i64>) {
        (slot.ends_at - slot.starts_at, self.calculate_price(slot))
    }

    fn calculate_price(&self, slot: &BookingSlot) -> Option<i64> {
        let prices = PriceTable::new(&self.rules).resolve(slot.court_id, &slot.sport);
        prices.calculate_price(self.timezone, slot.starts_at, slot.ends_at)
    }
}

/// Gives the future occurrences a new price, apart from exceptions, those with a payment and those
/// whose slot is not equivalent to the series' current one.
pub async fn apply_reprice(
    transaction: &mut FacilityTransaction,
    mut series: BookingSeries,
    request: &RepriceSeriesRequest,
) -> ApiResult<BookingSeries> {
    let (facility_id, now) = (transaction.facility_id, transaction.now);
    let timezone = load_locked_facility(transaction).await?.timezone;
    let priced_slots =
        EquivalentSlots::load(transaction, timezone, series.get_first_slot()).await?;
    let price_request = PriceRequest {
        manual_cents: request.price_cents,
        expected_cents: request.expected_price_cents,
    };
    let calculated_cents = priced_slots.calculate_price(&series.get_first_slot());
    let price = choose_price(calculated_cents, price_request, transaction.is_owner())?;

    let mut edits: Vec<_> = load_series_bookings(transaction.connection(), facility_id, series.id)
        .await?
        .into_iter()
        .filter(|item| item.is_replaceable(now))
        .map(|item| item.booking)
        .filter(|booking| {
            request
                .from_date
                .is_none_or(|date| booking.business_date >= date)
        })
        .filter(|booking| priced_slots.contains(&booking.get_slot()))
        .map(BookingEdit::new)
        .collect();
    for edit in &mut edits {
        edit.set_price(price);
    }
    save_booking_edits(transaction, edits).await?;
    series.set_price(price);
    save_series(transaction, &series).await
}
