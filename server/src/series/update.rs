//! Changes one occurrence and those that follow it. Earlier ones and exceptions stay as they are.

use uuid::Uuid;

use super::model::{BookingSeries, SeriesPreview};
use super::occurrences::{
    SeriesBooking, find_conflicting_indexes, load_series_bookings, save_exception_flags,
};
use super::pricing::EquivalentSlots;
use super::recurrence::{Occurrence, Recurrence, Slot};
use super::repository::save_series;
use super::requests::UpdateSeriesRequest;
use crate::bookings::edit::BookingEdit;
use crate::bookings::model::Booking;
use crate::bookings::pricing::{PriceRequest, choose_edited_price};
use crate::bookings::rules::BookingRules;
use crate::bookings::slot_rules::BookingActor;
use crate::bookings::writes::save_booking_edits;
use crate::error::{ApiResult, ErrorCode};
use crate::transaction::FacilityTransaction;

/// An edit that has passed every rule and is not stored yet.
pub struct UpdatePlan {
    series: BookingSeries,
    edits: Vec<BookingEdit>,
    /// The occurrences whose new slot is taken. They stay in place and become exceptions.
    conflicting_bookings: Vec<Booking>,
    /// The chosen booking, when its new slot becomes the series' schedule. One that was reassigned to
    /// another customer stays an exception.
    regular_booking_id: Option<Uuid>,
}

impl UpdatePlan {
    pub fn to_preview(&self) -> SeriesPreview {
        let mut skipped_dates: Vec<_> = self
            .conflicting_bookings
            .iter()
            .map(|booking| booking.business_date)
            .collect();
        skipped_dates.sort();
        let dates = self
            .edits
            .iter()
            .filter(|edit| edit.has_changes())
            .map(|edit| edit.booking().business_date)
            .collect();
        SeriesPreview {
            dates,
            skipped_dates,
        }
    }
}

pub async fn plan_update(
    transaction: &mut FacilityTransaction,
    mut series: BookingSeries,
    request: &UpdateSeriesRequest,
) -> ApiResult<UpdatePlan> {
    let mut items = load_following_bookings(transaction, series.id, request).await?;
    let (chosen, chosen_index) = (items[0].booking.clone(), items[0].index);
    let actor = BookingActor::from(&*transaction);
    let slot = request.apply_to_slot(chosen.get_slot());
    let is_new_slot = slot != chosen.get_slot();
    let is_new_price = request
        .price_cents
        .is_some_and(|cents| cents != Some(chosen.price_cents));
    let rules = BookingRules::load(transaction).await?;
    let timezone = rules.grid.calendar.timezone;

    let mut conflicting_bookings = Vec::new();
    if is_new_slot {
        let business_date = rules.check_slot(&slot)?;
        rules.grid.check_move(&chosen, &slot, actor)?;
        let anchor_slot = Slot {
            business_date,
            starts_at: slot.starts_at,
            ends_at: slot.ends_at,
        };
        let anchor = Occurrence {
            index: chosen_index,
            slot: anchor_slot,
        };
        let recurrence = Recurrence {
            timezone,
            anchor,
            interval_weeks: series.interval_weeks,
        };
        series.move_to(&slot, &recurrence);
        conflicting_bookings =
            remove_conflicts(transaction, slot.court_id, &recurrence, &mut items).await?;
    }

    let price_request = PriceRequest {
        manual_cents: request.price_cents.flatten(),
        expected_cents: request.expected_price_cents,
    };
    let calculated_cents = rules.calculate_price(&slot);
    let price = (is_new_slot || is_new_price)
        .then(|| choose_edited_price(calculated_cents, price_request, actor.is_owner, is_new_slot))
        .transpose()?;
    let priced_slots = EquivalentSlots::load(transaction, timezone, slot).await?;
    if let Some(price) = price.filter(|_| priced_slots.contains(&series.get_first_slot())) {
        series.set_price(price);
    }
    let previous_note = series.note.clone();
    let new_note = request.note.as_ref().filter(|note| **note != chosen.note);
    if let Some(note) = new_note {
        series.note.clone_from(note);
    }

    let recurrence = series.get_recurrence(timezone);
    let mut edits = Vec::new();
    for SeriesBooking { booking, index, .. } in items {
        let is_chosen = booking.id == chosen.id;
        let keeps_price = !is_chosen
            && !is_new_slot
            && (booking.paid_cents > 0 || !priced_slots.contains(&booking.get_slot()));
        let keeps_note = !is_chosen && booking.note != previous_note;
        let mut edit = BookingEdit::new(booking);
        if is_new_slot {
            let slot = recurrence.get_occurrence(index).slot;
            edit.reschedule(series.to_booking_slot(slot), slot.business_date)?;
        }
        if let Some(price) = price.filter(|_| !keeps_price) {
            edit.set_price(price);
        }
        if let Some(note) = new_note.filter(|_| !keeps_note) {
            edit.set_note(note.clone());
        }
        edits.push(edit);
    }
    let regular_booking_id =
        (is_new_slot && chosen.customer_id == series.customer_id).then_some(chosen.id);
    Ok(UpdatePlan {
        series,
        edits,
        conflicting_bookings,
        regular_booking_id,
    })
}

pub async fn apply_update(
    transaction: &mut FacilityTransaction,
    plan: UpdatePlan,
) -> ApiResult<BookingSeries> {
    save_booking_edits(transaction, plan.edits).await?;
    let exception_ids: Vec<_> = plan
        .conflicting_bookings
        .iter()
        .map(|booking| booking.id)
        .collect();
    save_exception_flags(transaction, &exception_ids, plan.regular_booking_id).await?;
    save_series(transaction, &plan.series).await
}

/// Returns the chosen booking, then the later occurrences that follow the series.
async fn load_following_bookings(
    transaction: &mut FacilityTransaction,
    series_id: Uuid,
    request: &UpdateSeriesRequest,
) -> ApiResult<Vec<SeriesBooking>> {
    let (facility_id, now) = (transaction.facility_id, transaction.now);
    let mut items = load_series_bookings(transaction.connection(), facility_id, series_id).await?;
    let chosen = items
        .iter()
        .find(|item| item.booking.id == request.from_booking_id)
        .ok_or(ErrorCode::NotFound)?;
    if request
        .version
        .is_some_and(|version| version != chosen.booking.version)
    {
        return Err(ErrorCode::VersionConflict.into());
    }
    let first_index = chosen.index;
    items.retain(|item| {
        item.index == first_index || (item.index > first_index && item.follows_series(now))
    });
    items.sort_by_key(|item| item.index);
    Ok(items)
}

/// Removes from `items` and returns the bookings whose slot under `recurrence` is taken. Fails
/// with `slot_conflict` when that is the anchor's.
async fn remove_conflicts(
    transaction: &mut FacilityTransaction,
    court_id: Uuid,
    recurrence: &Recurrence,
    items: &mut Vec<SeriesBooking>,
) -> ApiResult<Vec<Booking>> {
    let mut conflicting_bookings = Vec::new();
    // A booking that stays keeps its old slot, which another one may have been moving into.
    loop {
        let targets: Vec<_> = items
            .iter()
            .map(|item| recurrence.get_occurrence(item.index))
            .collect();
        let moving_ids: Vec<_> = items.iter().map(|item| item.booking.id).collect();
        let indexes =
            find_conflicting_indexes(transaction, court_id, &targets, &moving_ids).await?;
        if indexes.is_empty() {
            return Ok(conflicting_bookings);
        }
        if indexes.contains(&recurrence.anchor.index) {
            return Err(ErrorCode::SlotConflict.into());
        }
        let removed_items = items.extract_if(.., |item| indexes.contains(&item.index));
        conflicting_bookings.extend(removed_items.map(|item| item.booking));
    }
}
