//! The dates and times of a series' occurrences.

use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, Utc};
use chrono_tz::Tz;

use crate::facility::opening_hours::to_instant;

/// The time that one occurrence takes.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Slot {
    pub business_date: NaiveDate,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Occurrence {
    pub index: i32,
    pub slot: Slot,
}

/// A slot that repeats at the same local time every `interval_weeks` weeks.
#[derive(Clone, Copy, Debug)]
pub struct Recurrence {
    pub timezone: Tz,
    /// Any one occurrence. The others are derived from it.
    pub anchor: Occurrence,
    pub interval_weeks: i32,
}

impl Recurrence {
    pub fn get_occurrence(&self, index: i32) -> Occurrence {
        let anchor_slot = self.anchor.slot;
        let week_count = (index - self.anchor.index) * self.interval_weeks;
        let business_date = anchor_slot.business_date + TimeDelta::weeks(week_count.into());

        let anchor_start = anchor_slot
            .starts_at
            .with_timezone(&self.timezone)
            .naive_local();
        let anchor_midnight = anchor_slot.business_date.and_time(NaiveTime::MIN);
        let start_minute = (anchor_start - anchor_midnight).num_minutes() as i32;

        let starts_at = to_instant(self.timezone, business_date, start_minute);
        let ends_at = starts_at + (anchor_slot.ends_at - anchor_slot.starts_at);
        Occurrence {
            index,
            slot: Slot {
                business_date,
                starts_at,
                ends_at,
            },
        }
    }

    /// Lists the occurrences from `first_index` whose business date is not after `last_date`.
    pub fn list_occurrences(&self, first_index: i32, last_date: NaiveDate) -> Vec<Occurrence> {
        (first_index..)
            .map(|index| self.get_occurrence(index))
            .take_while(|occurrence| occurrence.slot.business_date <= last_date)
            .collect()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_date(text: &str) -> NaiveDate {
        text.parse().unwrap()
    }

    fn build_recurrence(business_date: &str, starts_at: &str) -> Recurrence {
        let starts_at: DateTime<Utc> = starts_at.parse().unwrap();
        let slot = Slot {
            business_date: parse_date(business_date),
            starts_at,
            ends_at: starts_at + TimeDelta::hours(1),
        };
        Recurrence {
            timezone: Tz::America__Sao_Paulo,
            anchor: Occurrence { index: 0, slot },
            interval_weeks: 1,
        }
    }

    #[test]
    fn fortnightly_occurrences_include_the_last_date() {
        let recurrence = Recurrence {
            interval_weeks: 2,
            ..build_recurrence("2030-03-07", "2030-03-07T19:00:00-03:00")
        };

        let occurrences = recurrence.list_occurrences(1, parse_date("2030-04-04"));

        let dates: Vec<_> = occurrences
            .iter()
            .map(|item| item.slot.business_date)
            .collect();
        assert_eq!(dates, [parse_date("2030-03-21"), parse_date("2030-04-04")]);
    }

    #[test]
    fn slot_after_midnight_keeps_the_previous_business_date() {
        let recurrence = build_recurrence("2030-03-08", "2030-03-09T00:30:00-03:00");

        let slot = recurrence.get_occurrence(1).slot;

        assert_eq!(slot.business_date, parse_date("2030-03-15"));
        assert_eq!(slot.starts_at.to_rfc3339(), "2030-03-16T03:30:00+00:00");
    }

    #[test]
    fn local_time_is_kept_across_a_daylight_saving_change() {
        let recurrence = build_recurrence("2018-11-01", "2018-11-01T22:00:00-03:00");

        let starts_at = recurrence.get_occurrence(1).slot.starts_at;

        let local_start = starts_at.with_timezone(&recurrence.timezone);
        assert_eq!(local_start.to_rfc3339(), "2018-11-08T22:00:00-02:00");
    }

    #[test]
    fn occurrence_before_the_anchor_is_derived_backwards() {
        let mut recurrence = build_recurrence("2030-03-21", "2030-03-21T19:00:00-03:00");
        recurrence.anchor.index = 2;

        assert_eq!(
            recurrence.get_occurrence(0).slot.business_date,
            parse_date("2030-03-07")
        );
    }
}
