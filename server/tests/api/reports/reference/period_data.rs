//! A period's bookings, and each of its open minutes.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;
use serde_json::{Value, json};

use crate::reports::scenario::History;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Booking {
    pub id: String,
    pub court_id: String,
    pub customer_id: String,
    pub sport: String,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub business_date: NaiveDate,
    pub price_cents: i64,
    pub paid_cents: i64,
    pub paid: bool,
    pub status: String,
    pub cancellation_source: Option<String>,
    pub late_cancel: bool,
}

impl Booking {
    pub fn get_revenue_cents(&self) -> i64 {
        let has_revenue = self.status == "completed" || (self.status == "no_show" && self.paid);
        if has_revenue { self.price_cents } else { 0 }
    }
}

/// One unblocked minute of an active court's opening hours.
pub struct OpenMinute<'a> {
    pub date: NaiveDate,
    pub hour: i64,
    pub instant: DateTime<Utc>,
    pub court_id: &'a str,
    pub booking: Option<&'a Booking>,
}

pub struct PeriodData<'a> {
    pub minutes: Vec<OpenMinute<'a>>,
    pub bookings: Vec<&'a Booking>,
}

impl<'a> PeriodData<'a> {
    pub fn collect(
        history: &History,
        court_ids: &[&'a String],
        all_bookings: &'a [Booking],
        (from, to): (NaiveDate, NaiveDate),
    ) -> Self {
        let mut data = Self {
            minutes: Vec::new(),
            bookings: Vec::new(),
        };
        for date in from.iter_days().take_while(|date| *date <= to) {
            for &court_id in court_ids {
                let bookings: Vec<_> = all_bookings
                    .iter()
                    .filter(|booking| {
                        booking.business_date == date && booking.court_id == *court_id
                    })
                    .collect();
                data.bookings.extend(&bookings);
                let hours = history.find_hours(date);
                let Some((open, close)) = hours.filter(|_| history.is_court_active(court_id, date))
                else {
                    continue;
                };
                for minute in open..close {
                    let instant = history.to_instant(date, minute);
                    let is_blocked = history.blocks.iter().any(|block| {
                        block.court_id == *court_id
                            && (block.starts_at..block.ends_at).contains(&instant)
                    });
                    let booking = bookings.iter().copied().find(|booking| {
                        (booking.starts_at..booking.ends_at).contains(&instant)
                            && ["confirmed", "completed", "no_show"].contains(&&*booking.status)
                    });
                    if !is_blocked {
                        let hour = minute / 60;
                        data.minutes.push(OpenMinute {
                            date,
                            hour,
                            instant,
                            court_id,
                            booking,
                        });
                    }
                }
            }
        }
        data
    }

    pub fn measure_occupancy(&self, is_included: impl Fn(&OpenMinute) -> bool) -> Value {
        to_occupancy(
            self.minutes
                .iter()
                .filter(|minute| is_included(minute))
                .collect(),
        )
    }

    pub fn count(&self, is_included: impl Fn(&Booking) -> bool) -> usize {
        self.bookings
            .iter()
            .filter(|booking| is_included(booking))
            .count()
    }

    pub fn sum(
        &self,
        is_included: impl Fn(&Booking) -> bool,
        get_cents: fn(&Booking) -> i64,
    ) -> i64 {
        self.bookings
            .iter()
            .copied()
            .filter(|booking| is_included(booking))
            .map(get_cents)
            .sum()
    }

    pub fn sum_revenue(&self, is_included: impl Fn(&Booking) -> bool) -> i64 {
        self.sum(is_included, Booking::get_revenue_cents)
    }
}

pub fn divide(part: usize, total: usize) -> Option<f64> {
    (total > 0).then(|| part as f64 / total as f64)
}

pub fn to_occupancy(minutes: Vec<&OpenMinute>) -> Value {
    let booked_count = minutes
        .iter()
        .filter(|minute| minute.booking.is_some())
        .count();
    let rate = divide(booked_count, minutes.len());
    json!({"openMinutes": minutes.len(), "bookedMinutes": booked_count, "occupancyRate": rate})
}
