//! Opening hours, and the business dates that they define.

use std::ops::Range;

use chrono::{DateTime, Datelike, Days, NaiveDate, NaiveTime, TimeDelta, TimeZone, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::time_of_day::{MINUTES_PER_DAY, TimeOfDay};
use crate::error::FieldErrorCode;

/// The opening hours of one weekday. A `close` at or before `open` is on the next day.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct OpeningHours {
    /// 0 is Sunday.
    #[schema(minimum = 0, maximum = 6)]
    pub weekday: i32,
    pub open: TimeOfDay,
    pub close: TimeOfDay,
}

impl OpeningHours {
    /// The open minutes, counted from the midnight that starts the weekday.
    pub fn to_minute_range(self) -> Range<i32> {
        self.open.span_until(self.close)
    }
}

/// Checks a week of opening hours, and returns the code of the first rule that it breaks.
pub fn check_weekly_hours(weekly_hours: &[OpeningHours]) -> Result<(), FieldErrorCode> {
    if weekly_hours.is_empty() {
        return Err(FieldErrorCode::Required);
    }
    for (index, hours) in weekly_hours.iter().enumerate() {
        if !(0..=6).contains(&hours.weekday) {
            return Err(FieldErrorCode::OutOfRange);
        }
        if find_hours(&weekly_hours[..index], hours.weekday).is_some() {
            return Err(FieldErrorCode::OverlappingHours);
        }
        let next_day_hours = find_hours(weekly_hours, (hours.weekday + 1) % 7);
        if next_day_hours.is_some_and(|next| {
            hours.to_minute_range().end > MINUTES_PER_DAY + next.open.to_minutes()
        }) {
            return Err(FieldErrorCode::OverlappingHours);
        }
    }
    Ok(())
}

fn find_hours(weekly_hours: &[OpeningHours], weekday: i32) -> Option<&OpeningHours> {
    weekly_hours.iter().find(|hours| hours.weekday == weekday)
}

/// The instants during which the facility is open on one business date.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct OpenPeriod {
    pub business_date: NaiveDate,
    pub opens_at: DateTime<Utc>,
    pub closes_at: DateTime<Utc>,
}

/// Converts between instants and a facility's business dates.
#[derive(Clone, Debug)]
pub struct BusinessCalendar {
    pub timezone: Tz,
    pub weekly_hours: Vec<OpeningHours>,
}

impl BusinessCalendar {
    /// Returns `None` when the facility is closed on `business_date`.
    pub fn get_open_period(&self, business_date: NaiveDate) -> Option<OpenPeriod> {
        let weekday = business_date.weekday().num_days_from_sunday() as i32;
        let minutes = find_hours(&self.weekly_hours, weekday)?.to_minute_range();
        Some(OpenPeriod {
            business_date,
            opens_at: to_instant(self.timezone, business_date, minutes.start),
            closes_at: to_instant(self.timezone, business_date, minutes.end),
        })
    }

    /// Returns `None` when the facility is closed at `instant`.
    pub fn find_open_period(&self, instant: DateTime<Utc>) -> Option<OpenPeriod> {
        let calendar_date = self.get_calendar_date(instant);
        [calendar_date, calendar_date - Days::new(1)]
            .into_iter()
            .filter_map(|date| self.get_open_period(date))
            .find(|period| (period.opens_at..period.closes_at).contains(&instant))
    }

    /// The date on which the hours around `instant` began, or its calendar date while closed.
    pub fn get_business_date(&self, instant: DateTime<Utc>) -> NaiveDate {
        self.find_open_period(instant).map_or_else(
            || self.get_calendar_date(instant),
            |period| period.business_date,
        )
    }

    /// The first instant whose business date is after `business_date`.
    pub fn get_end_of_business_date(&self, business_date: NaiveDate) -> DateTime<Utc> {
        let midnight = to_instant(self.timezone, business_date, MINUTES_PER_DAY);
        self.get_open_period(business_date)
            .map_or(midnight, |period| period.closes_at.max(midnight))
    }

    fn get_calendar_date(&self, instant: DateTime<Utc>) -> NaiveDate {
        instant.with_timezone(&self.timezone).date_naive()
    }
}

/// The instant `minutes` of wall-clock time after the local midnight that starts `date`.
pub fn to_instant(timezone: Tz, date: NaiveDate, minutes: i32) -> DateTime<Utc> {
    let local_time = date.and_time(NaiveTime::MIN) + TimeDelta::minutes(minutes.into());
    match timezone.from_local_datetime(&local_time).earliest() {
        Some(instant) => instant.to_utc(),
        // Daylight saving time, which Brazil had until 2019, skips one local hour.
        None => to_instant(timezone, date, minutes + 60),
    }
}

#[cfg(test)]
pub(crate) mod tests {
    use super::*;

    pub fn build_hours(weekday: i32, open: &str, close: &str) -> OpeningHours {
        OpeningHours {
            weekday,
            open: open.parse().unwrap(),
            close: close.parse().unwrap(),
        }
    }

    pub fn build_calendar(weekly_hours: Vec<OpeningHours>) -> BusinessCalendar {
        BusinessCalendar {
            timezone: Tz::America__Sao_Paulo,
            weekly_hours,
        }
    }

    /// Parses `YYYY-MM-DD HH:mm` as a time in São Paulo.
    pub fn parse_local_time(text: &str) -> DateTime<Utc> {
        format!("{text}:00-03:00").parse().unwrap()
    }

    fn parse_date(text: &str) -> NaiveDate {
        text.parse().unwrap()
    }

    fn build_friday_night_calendar() -> BusinessCalendar {
        build_calendar(vec![build_hours(5, "16:00", "02:00")])
    }

    #[test]
    fn hours_after_midnight_belong_to_the_previous_date() {
        let saturday_night = parse_local_time("2030-03-09 00:30");

        let business_date = build_friday_night_calendar().get_business_date(saturday_night);

        assert_eq!(business_date, parse_date("2030-03-08"));
    }

    #[test]
    fn business_date_is_the_calendar_date_from_closing_time() {
        let closing_time = parse_local_time("2030-03-09 02:00");

        let business_date = build_friday_night_calendar().get_business_date(closing_time);

        assert_eq!(business_date, parse_date("2030-03-09"));
    }

    #[test]
    fn weekday_without_hours_is_closed() {
        assert_eq!(
            build_friday_night_calendar().get_open_period(parse_date("2030-03-07")),
            None
        );
    }

    #[test]
    fn open_period_is_in_the_facility_time_zone() {
        let calendar = BusinessCalendar {
            timezone: Tz::America__Rio_Branco,
            ..build_friday_night_calendar()
        };

        let period = calendar.get_open_period(parse_date("2030-03-08")).unwrap();

        assert_eq!(period.opens_at.to_rfc3339(), "2030-03-08T21:00:00+00:00");
    }

    #[test]
    fn local_time_skipped_by_daylight_saving_moves_forward() {
        let instant = to_instant(Tz::America__Sao_Paulo, parse_date("2018-11-04"), 0);

        assert_eq!(instant.to_rfc3339(), "2018-11-04T03:00:00+00:00");
    }

    #[test]
    fn hours_may_end_when_the_next_day_opens() {
        let weekly_hours = [
            build_hours(5, "16:00", "02:00"),
            build_hours(6, "02:00", "12:00"),
        ];

        assert_eq!(check_weekly_hours(&weekly_hours), Ok(()));
    }

    #[test]
    fn saturday_hours_may_not_overlap_sunday_hours() {
        let weekly_hours = [
            build_hours(6, "16:00", "02:00"),
            build_hours(0, "01:30", "12:00"),
        ];

        assert_eq!(
            check_weekly_hours(&weekly_hours),
            Err(FieldErrorCode::OverlappingHours)
        );
    }

    #[test]
    fn weekday_may_appear_only_once() {
        let weekly_hours = [
            build_hours(1, "08:00", "12:00"),
            build_hours(1, "14:00", "18:00"),
        ];

        assert_eq!(
            check_weekly_hours(&weekly_hours),
            Err(FieldErrorCode::OverlappingHours)
        );
    }
}
