//! Which periods can be booked, and when.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};

use super::model::{Booking, BookingSlot};
use crate::error::ErrorCode;
use crate::facility::opening_hours::BusinessCalendar;

pub const MAX_SLOTS_PER_BOOKING: i64 = 8;
pub const MAX_TIME_AHEAD: TimeDelta = TimeDelta::days(365);
/// How far back a booking that was queued offline is judged.
const MAX_QUEUE_AGE: TimeDelta = TimeDelta::days(7);

/// Who is booking, and the time at which their request is judged.
#[derive(Clone, Copy, Debug)]
pub struct BookingActor {
    pub now: DateTime<Utc>,
    pub is_owner: bool,
}

impl BookingActor {
    /// The same actor at the time when they entered a booking that was queued offline.
    pub fn backdate(self, client_created_at: Option<DateTime<Utc>>) -> Self {
        let entered_at = client_created_at.unwrap_or(self.now);
        Self {
            now: entered_at.clamp(self.now - MAX_QUEUE_AGE, self.now),
            ..self
        }
    }
}

/// A facility's opening hours, divided into slots from each opening time.
#[derive(Clone, Debug)]
pub struct SlotGrid {
    pub calendar: BusinessCalendar,
    pub slot_minutes: i32,
}

impl SlotGrid {
    /// Checks that the period is one to eight whole slots, and returns its business date.
    pub fn check_period(
        &self,
        starts_at: DateTime<Utc>,
        ends_at: DateTime<Utc>,
    ) -> Result<NaiveDate, ErrorCode> {
        if ends_at <= starts_at {
            return Err(ErrorCode::InvalidDuration);
        }
        let open_period = self
            .calendar
            .find_open_period(starts_at)
            .filter(|period| ends_at <= period.closes_at)
            .ok_or(ErrorCode::OutsideOpeningHours)?;
        self.count_slots(open_period.opens_at, starts_at)
            .ok_or(ErrorCode::SlotMisaligned)?;
        self.count_slots(starts_at, ends_at)
            .filter(|slot_count| *slot_count <= MAX_SLOTS_PER_BOOKING)
            .ok_or(ErrorCode::InvalidDuration)?;
        Ok(open_period.business_date)
    }

    /// Checks that `actor` may make a booking that starts at `starts_at`.
    pub fn check_start(
        &self,
        starts_at: DateTime<Utc>,
        actor: BookingActor,
    ) -> Result<(), ErrorCode> {
        if starts_at > actor.now + MAX_TIME_AHEAD {
            return Err(ErrorCode::BookingTooFarAhead);
        }
        let first_slot_ends_at = starts_at + TimeDelta::minutes(self.slot_minutes.into());
        self.check_not_ended(starts_at, first_slot_ends_at, actor)
    }

    /// Checks that `actor` may move `booking` to `slot`.
    pub fn check_move(
        &self,
        booking: &Booking,
        slot: &BookingSlot,
        actor: BookingActor,
    ) -> Result<(), ErrorCode> {
        if booking.business_date < self.calendar.get_business_date(actor.now) {
            return Err(ErrorCode::BookingInPast);
        }
        if slot.starts_at == booking.starts_at {
            // A game in progress can be extended or change court, though its first slot has ended.
            self.check_not_ended(slot.starts_at, slot.ends_at, actor)
        } else {
            self.check_start(slot.starts_at, actor)
        }
    }

    /// Only the owner books a period that has ended, and only today's, to record a walk-in.
    fn check_not_ended(
        &self,
        starts_at: DateTime<Utc>,
        ends_at: DateTime<Utc>,
        actor: BookingActor,
    ) -> Result<(), ErrorCode> {
        let is_today = || {
            self.calendar.get_business_date(starts_at) == self.calendar.get_business_date(actor.now)
        };
        if ends_at > actor.now || (actor.is_owner && is_today()) {
            Ok(())
        } else {
            Err(ErrorCode::BookingInPast)
        }
    }

    /// Returns `None` unless `end` is a whole number of slots after `start`.
    fn count_slots(&self, start: DateTime<Utc>, end: DateTime<Utc>) -> Option<i64> {
        let slot_seconds = i64::from(self.slot_minutes) * 60;
        let elapsed_seconds = end.timestamp() - start.timestamp();
        (elapsed_seconds % slot_seconds == 0 && end.timestamp_subsec_nanos() == 0)
            .then_some(elapsed_seconds / slot_seconds)
    }
}
