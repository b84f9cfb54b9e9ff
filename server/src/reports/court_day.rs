//! One court on one business date: when it was open, blocked and booked.

use std::collections::HashMap;
use std::ops::Range;

use chrono::{DateTime, Datelike, Days, NaiveDate, NaiveTime, Utc};
use chrono_tz::Tz;
use uuid::Uuid;

use super::half_hour_set::HalfHourSet;
use super::model::Occupancy;
use super::period::Period;
use super::repository::{BlockedPeriod, BookingGroup, CourtActivityVersion};
use crate::facility::model::OpeningHoursVersion;

/// Every minute that a business date can have.
pub const WHOLE_DAY: Range<i32> = 0..i32::MAX;

/// Minutes are local, and counted from the midnight that starts the business date.
#[derive(Debug)]
pub struct CourtDay {
    pub open_minutes: Range<i32>,
    blocked_minutes: Vec<Range<i32>>,
    booked: HalfHourSet,
}

impl CourtDay {
    /// The occupancy inside `window`, whose bounds are on the half hour.
    pub fn measure_occupancy(&self, window: &Range<i32>) -> Occupancy {
        let open = intersect(&self.open_minutes, window);
        let blocked_count: usize = self
            .blocked_minutes
            .iter()
            .map(|blocked| intersect(blocked, &open).len())
            .sum();
        Occupancy::new(
            (open.len() - blocked_count) as i64,
            self.booked.count_minutes_in(&open),
        )
    }
}

fn intersect(left: &Range<i32>, right: &Range<i32>) -> Range<i32> {
    left.start.max(right.start)..left.end.min(right.end)
}

/// Keyed by business date and court id. A closed day or an inactive court has no entry.
pub type CourtDays = HashMap<(NaiveDate, Uuid), CourtDay>;

/// What decides when courts can be booked. Versions are in ascending order of effective date.
pub struct Availability {
    pub timezone: Tz,
    pub hours_versions: Vec<OpeningHoursVersion>,
    pub court_versions: Vec<CourtActivityVersion>,
    pub blocks: Vec<BlockedPeriod>,
}

impl Availability {
    pub fn build_court_days(&self, period: Period, groups: &[BookingGroup]) -> CourtDays {
        let mut court_days = self.build_empty_court_days(period);
        for block in &self.blocks {
            self.apply_block(block, period, &mut court_days);
        }
        for group in groups {
            if let Some(court_day) = court_days.get_mut(&(group.business_date, group.court_id)) {
                court_day.booked |= group.booked;
            }
        }
        court_days
    }

    fn build_empty_court_days(&self, period: Period) -> CourtDays {
        let mut court_days = CourtDays::new();
        let mut active_by_court = HashMap::new();
        let mut court_versions = self.court_versions.iter().peekable();
        for date in period.iter_dates() {
            while let Some(version) = court_versions.next_if(|next| next.effective_date <= date) {
                active_by_court.insert(version.court_id, version.active);
            }
            let Some(open_minutes) = self.find_open_minutes(date) else {
                continue;
            };
            for (court_id, _) in active_by_court.iter().filter(|(_, active)| **active) {
                let court_day = CourtDay {
                    open_minutes: open_minutes.clone(),
                    blocked_minutes: Vec::new(),
                    booked: HalfHourSet::default(),
                };
                court_days.insert((date, *court_id), court_day);
            }
        }
        court_days
    }

    fn find_open_minutes(&self, date: NaiveDate) -> Option<Range<i32>> {
        let version = self
            .hours_versions
            .iter()
            .rfind(|version| version.effective_date <= date)?;
        let weekday = get_weekday(date);
        let hours = version
            .weekly_hours
            .iter()
            .find(|hours| hours.weekday == weekday)?;
        Some(hours.to_minute_range())
    }

    fn apply_block(&self, block: &BlockedPeriod, period: Period, court_days: &mut CourtDays) {
        let get_date = |instant: DateTime<Utc>| instant.with_timezone(&self.timezone).date_naive();
        let affected_dates = Period {
            // The previous date's hours may run past midnight.
            from: period.from.max(get_date(block.starts_at) - Days::new(1)),
            to: period.to.min(get_date(block.ends_at)),
        };
        for date in affected_dates.iter_dates() {
            if let Some(court_day) = court_days.get_mut(&(date, block.court_id)) {
                let start = to_local_minute(block.starts_at, date, self.timezone);
                let end = to_local_minute(block.ends_at, date, self.timezone);
                court_day.blocked_minutes.push(start..end);
            }
        }
    }
}

/// 0 is Sunday.
pub fn get_weekday(date: NaiveDate) -> i32 {
    date.weekday().num_days_from_sunday() as i32
}

/// The wall-clock minutes from the midnight that starts `date` to `instant`.
pub fn to_local_minute(instant: DateTime<Utc>, date: NaiveDate, timezone: Tz) -> i32 {
    let elapsed = instant.with_timezone(&timezone).naive_local() - date.and_time(NaiveTime::MIN);
    elapsed
        .num_minutes()
        .clamp(i32::MIN.into(), i32::MAX.into()) as i32
}
