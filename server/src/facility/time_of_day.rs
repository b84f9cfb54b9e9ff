//! Wall-clock times and weekly periods, shared by opening hours and price rules.

use std::fmt;
use std::ops::Range;
use std::str::FromStr;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const MINUTES_PER_DAY: i32 = 24 * 60;
pub const MINUTES_PER_WEEK: i32 = 7 * MINUTES_PER_DAY;
/// Opening hours and price rules start and end on multiples of this many minutes.
pub const TIME_STEP_MINUTES: i32 = 30;

/// A local time on the hour or half hour: `HH:mm` in JSON, minutes after midnight in SQL.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, pattern = "^([01][0-9]|2[0-3]):[03]0$", example = "08:00")]
#[sqlx(transparent)]
pub struct TimeOfDay(i32);

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("expected a time as HH:mm on the hour or half hour")]
pub struct InvalidTimeOfDay;

impl TimeOfDay {
    /// The time `minutes` after any midnight.
    pub fn from_minutes(minutes: i32) -> Self {
        Self(minutes.rem_euclid(MINUTES_PER_DAY))
    }

    pub fn to_minutes(self) -> i32 {
        self.0
    }

    /// The minutes from `self` to `end`, counted from the midnight before `self`.
    /// An `end` at or before `self` is on the next day.
    pub fn span_until(self, end: Self) -> Range<i32> {
        if end > self {
            self.0..end.0
        } else {
            self.0..end.0 + MINUTES_PER_DAY
        }
    }
}

impl FromStr for TimeOfDay {
    type Err = InvalidTimeOfDay;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let time =
            chrono::NaiveTime::parse_from_str(text, "%H:%M").map_err(|_| InvalidTimeOfDay)?;
        let minutes = (time - chrono::NaiveTime::MIN).num_minutes() as i32;
        if minutes % TIME_STEP_MINUTES == 0 {
            Ok(Self(minutes))
        } else {
            Err(InvalidTimeOfDay)
        }
    }
}

impl fmt::Display for TimeOfDay {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{:02}:{:02}", self.0 / 60, self.0 % 60)
    }
}

impl TryFrom<String> for TimeOfDay {
    type Error = InvalidTimeOfDay;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse()
    }
}

impl From<TimeOfDay> for String {
    fn from(time: TimeOfDay) -> Self {
        time.to_string()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn count_minutes(start: &str, end: &str) -> usize {
        let start: TimeOfDay = start.parse().unwrap();
        start.span_until(end.parse().unwrap()).len()
    }

    #[test]
    fn end_before_start_is_on_the_next_day() {
        assert_eq!(count_minutes("16:00", "02:00"), 10 * 60);
    }

    #[test]
    fn midnight_ends_the_day() {
        assert_eq!(count_minutes("08:00", "00:00"), 16 * 60);
    }

    #[test]
    fn equal_start_and_end_span_the_whole_day() {
        assert_eq!(count_minutes("00:00", "00:00"), 24 * 60);
    }

    #[test]
    fn times_off_the_half_hour_or_the_clock_are_refused() {
        for text in ["08:15", "24:00", "08:60", "8", "", "08:00:00"] {
            assert_eq!(text.parse::<TimeOfDay>(), Err(InvalidTimeOfDay), "{text}");
        }
    }
}
