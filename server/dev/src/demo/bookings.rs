//! Fills the demo's calendar with pending and confirmed bookings, and blocks.

use std::collections::HashMap;
use std::ops::Range;

use chrono::{DateTime, Datelike, TimeDelta, Utc, Weekday};
use quadrario_server::blocks::model::Block;
use quadrario_server::blocks::repository::save_block;
use quadrario_server::bookings::creation::{check_new_booking, insert_bookings};
use quadrario_server::bookings::model::{Booking, BookingSlot, BookingStatus};
use quadrario_server::bookings::requests::CreateBookingRequest;
use quadrario_server::bookings::rules::BookingRules;
use quadrario_server::bookings::writes::record_alert;
use quadrario_server::courts::model::Court;
use quadrario_server::facility::time_of_day::TimeOfDay;
use quadrario_server::notifications::NotificationType;
use quadrario_server::transaction::FacilityTransaction;
use rand::RngExt;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use uuid::Uuid;

use super::arena::{CLOSE_MINUTE, DemoArena, HISTORY_DAY_COUNT, OPEN_MINUTE, derive_id};
use super::outcomes::Outcome;
use super::scripted::{BLOCKS, BOOKINGS, ScriptedSlot};

const FUTURE_DAY_COUNT: i64 = 12;
/// From this minute on, today has only scripted bookings.
const SCRIPTED_EVENING_MINUTE: i32 = 15 * 60;
const MANUAL_PRICE_CENTS: i64 = 9_000;

/// Returns the outcome that each scripted booking is to have, by booking id.
pub async fn create_bookings(
    transaction: &mut FacilityTransaction,
    arena: &DemoArena,
    random: &mut StdRng,
) -> anyhow::Result<HashMap<Uuid, Outcome>> {
    let mut writer = CalendarWriter::load(transaction, arena, random).await?;
    for (slot, reason) in BLOCKS {
        writer.add_block(slot, reason).await?;
    }
    let mut outcomes = HashMap::new();
    for (slot, customer_name, outcome, note) in BOOKINGS {
        let slot = writer.resolve_slot(slot)?;
        if writer.reserve_slot(&slot) {
            let customer_id = arena.get_customer(customer_name).id;
            let is_pending = outcome == Outcome::Pending;
            let booking = writer
                .add_booking(slot, customer_id, is_pending, note)
                .await?;
            outcomes.insert(booking.id, outcome);
        }
    }
    for day_offset in -HISTORY_DAY_COUNT..=FUTURE_DAY_COUNT {
        for court in &arena.courts {
            writer.fill_day(day_offset, court).await?;
        }
    }
    Ok(outcomes)
}

/// The chance that a game starts in a free half hour.
fn get_demand(weekday: Weekday, minute: i32, day_offset: i64) -> f64 {
    let demand = match (weekday, minute / 60) {
        (Weekday::Sat, 8..=11 | 15..=17) => 0.6,
        (Weekday::Sun, 8..=10 | 16..=17) => 0.45,
        (Weekday::Sat | Weekday::Sun, _) => 0.12,
        (Weekday::Mon | Weekday::Fri, 18..=20) => 0.5,
        (_, 18..=20) => 0.85,
        (_, 8 | 17 | 21) => 0.25,
        _ => 0.04,
    };
    // Dates further ahead are still being booked.
    demand * 0.8_f64.powi(day_offset.max(0) as i32)
}

struct CalendarWriter<'a> {
    transaction: &'a mut FacilityTransaction,
    arena: &'a DemoArena,
    random: &'a mut StdRng,
    rules: BookingRules,
    /// The periods taken on each court.
    allocations: HashMap<Uuid, Vec<Range<DateTime<Utc>>>>,
}

impl<'a> CalendarWriter<'a> {
    async fn load(
        transaction: &'a mut FacilityTransaction,
        arena: &'a DemoArena,
        random: &'a mut StdRng,
    ) -> anyhow::Result<Self> {
        let rules = BookingRules::load(transaction).await?;
        let mut allocations = HashMap::new();
        for court in &arena.courts {
            let periods: Vec<(DateTime<Utc>, DateTime<Utc>)> = sqlx::query_as(
                "SELECT lower(period), upper(period) FROM court_allocations
                 WHERE facility_id = $1 AND court_id = $2",
            )
            .bind(arena.facility.id)
            .bind(court.id)
            .fetch_all(transaction.connection())
            .await?;
            allocations.insert(
                court.id,
                periods.iter().map(|&(start, end)| start..end).collect(),
            );
        }
        Ok(Self {
            transaction,
            arena,
            random,
            rules,
            allocations,
        })
    }

    fn build_slot(&mut self, day_offset: i64, court: &Court, minutes: Range<i32>) -> BookingSlot {
        BookingSlot {
            court_id: court.id,
            sport: court
                .sports
                .choose(self.random)
                .expect("a court has a sport")
                .clone(),
            starts_at: self.arena.to_instant(day_offset, minutes.start),
            ends_at: self.arena.to_instant(day_offset, minutes.end),
        }
    }

    fn resolve_slot(&mut self, slot: ScriptedSlot) -> anyhow::Result<BookingSlot> {
        let (day_offset, court_name, start_time, duration) = slot;
        let start = start_time.parse::<TimeOfDay>()?.to_minutes();
        Ok(self.build_slot(
            day_offset,
            self.arena.get_court(court_name),
            start..start + duration,
        ))
    }

    /// Returns false when the slot is already taken.
    fn reserve_slot(&mut self, slot: &BookingSlot) -> bool {
        let periods = self.allocations.entry(slot.court_id).or_default();
        let is_free = periods
            .iter()
            .all(|taken| taken.end <= slot.starts_at || slot.ends_at <= taken.start);
        if is_free {
            periods.push(slot.starts_at..slot.ends_at);
        }
        is_free
    }

    async fn add_block(&mut self, slot: ScriptedSlot, reason: &str) -> anyhow::Result<()> {
        let slot = self.resolve_slot(slot)?;
        if self.reserve_slot(&slot) {
            let block = Block {
                id: derive_id(reason),
                court_id: slot.court_id,
                starts_at: slot.starts_at,
                ends_at: slot.ends_at,
                reason: reason.to_owned(),
                closure_id: None,
            };
            save_block(self.transaction, &block).await?;
        }
        Ok(())
    }

    async fn fill_day(&mut self, day_offset: i64, court: &Court) -> anyhow::Result<()> {
        let weekday = (self.arena.today + TimeDelta::days(day_offset)).weekday();
        let last_minute = if day_offset == 0 {
            SCRIPTED_EVENING_MINUTE
        } else {
            CLOSE_MINUTE
        };
        for start in (OPEN_MINUTE..last_minute).step_by(30) {
            let end = start + [60, 60, 90, 90, 120][self.random.random_range(0..5)];
            if end > last_minute
                || !self
                    .random
                    .random_bool(get_demand(weekday, start, day_offset))
            {
                continue;
            }
            let slot = self.build_slot(day_offset, court, start..end);
            if self.reserve_slot(&slot) {
                let customer_id = self.choose_customer(&slot.sport);
                self.add_booking(slot, customer_id, false, "").await?;
            }
        }
        Ok(())
    }

    /// Favors the customers who are listed first.
    fn choose_customer(&mut self, sport: &String) -> Uuid {
        let mut players: Vec<_> = self.arena.customers.iter().collect();
        players.retain(|customer| customer.preferred_sports.contains(sport));
        players[(self.random.random::<f64>().powf(1.6) * players.len() as f64) as usize].id
    }

    /// A pending booking was entered by the manager a short while ago, and makes an inbox item.
    async fn add_booking(
        &mut self,
        slot: BookingSlot,
        customer_id: Uuid,
        is_pending: bool,
        note: &str,
    ) -> anyhow::Result<Booking> {
        let latest_time = slot.starts_at.min(self.arena.now);
        if is_pending {
            let age = TimeDelta::minutes(self.random.random_range(10..300));
            self.arena
                .act_as_manager(self.transaction, latest_time - age);
        } else {
            let day_offset =
                (latest_time - self.arena.now).num_days() - self.random.random_range(4..9);
            let minute = self.random.random_range(OPEN_MINUTE..CLOSE_MINUTE);
            let act = [DemoArena::act_as_owner, DemoArena::act_as_manager][minute as usize % 2];
            act(
                self.arena,
                self.transaction,
                self.arena.to_instant(day_offset, minute),
            );
        }
        let request = CreateBookingRequest {
            id: derive_id(&format!("booking {} {}", slot.court_id, slot.starts_at)),
            price_cents: self
                .rules
                .calculate_price(&slot)
                .is_none()
                .then_some(MANUAL_PRICE_CENTS),
            court_id: slot.court_id,
            customer_id,
            sport: slot.sport,
            starts_at: slot.starts_at,
            ends_at: slot.ends_at,
            status: Some(if is_pending {
                BookingStatus::Pending
            } else {
                BookingStatus::Confirmed
            }),
            expected_price_cents: None,
            note: Some(note.to_owned()),
            client_created_at: None,
        };
        let new_booking = check_new_booking(&self.rules, (&*self.transaction).into(), &request)?;
        let mut bookings = insert_bookings(self.transaction, &[new_booking]).await?;
        if is_pending {
            record_alert(self.transaction, NotificationType::NewBooking, &bookings).await?;
        }
        Ok(bookings.remove(0))
    }
}
