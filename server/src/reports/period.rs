//! A report's period, its sub-periods, and the earlier period that it is compared with.

use chrono::{Datelike, Days, Months, NaiveDate, Weekday};

use super::model::SubPeriodUnit;

const MAX_PERIOD_MONTHS: u32 = 36;
const MAX_DAYS_SHOWN_BY_DAY: u64 = 31;
const MAX_DAYS_SHOWN_BY_WEEK: u64 = 26 * 7;

/// An inclusive range of business dates.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Period {
    pub from: NaiveDate,
    pub to: NaiveDate,
}

/// A local time, as minutes after the midnight that starts a business date.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct BusinessTime {
    pub date: NaiveDate,
    pub minute: i32,
}

impl BusinessTime {
    pub fn end_of(date: NaiveDate) -> Self {
        Self {
            date,
            minute: i32::MAX,
        }
    }
}

impl Period {
    /// Returns `None` when `to` is before `from`, or the period is longer than three years.
    pub fn new(from: NaiveDate, to: NaiveDate) -> Option<Self> {
        let limit = from.checked_add_months(Months::new(MAX_PERIOD_MONTHS))?;
        (from..limit).contains(&to).then_some(Self { from, to })
    }

    pub fn contains(self, date: NaiveDate) -> bool {
        (self.from..=self.to).contains(&date)
    }

    pub fn iter_dates(self) -> impl Iterator<Item = NaiveDate> {
        self.from
            .iter_days()
            .take_while(move |date| *date <= self.to)
    }

    fn count_days(self) -> u64 {
        (self.to - self.from).num_days().unsigned_abs() + 1
    }

    pub fn get_sub_period_unit(self) -> SubPeriodUnit {
        match self.count_days() {
            1 => SubPeriodUnit::Hour,
            day_count if day_count <= MAX_DAYS_SHOWN_BY_DAY => SubPeriodUnit::Day,
            day_count if day_count <= MAX_DAYS_SHOWN_BY_WEEK => SubPeriodUnit::Week,
            _ => SubPeriodUnit::Month,
        }
    }

    /// Splits into days, weeks from Monday or calendar months. The first and last may be partial.
    pub fn split(self) -> Vec<Period> {
        let unit = self.get_sub_period_unit();
        let mut parts: Vec<Period> = Vec::new();
        for date in self.iter_dates() {
            let starts_part = match unit {
                SubPeriodUnit::Hour | SubPeriodUnit::Day => true,
                SubPeriodUnit::Week => date.weekday() == Weekday::Mon,
                SubPeriodUnit::Month => date.day() == 1,
            };
            match parts.last_mut() {
                Some(part) if !starts_part => part.to = date,
                _ => parts.push(Period {
                    from: date,
                    to: date,
                }),
            }
        }
        parts
    }

    /// The period that ends the day before this one: as many calendar months when this one is
    /// made of whole months, and otherwise as many days.
    pub fn get_previous(self) -> Period {
        let day_after = self.to + Days::new(1);
        let from = if self.from.day() == 1 && day_after.day() == 1 {
            let month_count = (day_after.year() - self.from.year()) as u32 * 12 + day_after.month()
                - self.from.month();
            self.from - Months::new(month_count)
        } else {
            self.from - Days::new(self.count_days())
        };
        Period {
            from,
            to: self.from - Days::new(1),
        }
    }

    /// Where this period and the previous one stop for a like-for-like comparison at `now`.
    pub fn get_comparison_cutoffs(self, now: BusinessTime) -> (BusinessTime, BusinessTime) {
        let previous = self.get_previous();
        let previous_end = BusinessTime::end_of(previous.to);
        if !self.contains(now.date) {
            return (BusinessTime::end_of(self.to), previous_end);
        }
        let same_point = BusinessTime {
            date: previous.from + (now.date - self.from),
            ..now
        };
        (now, same_point.min(previous_end))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_period(from: &str, to: &str) -> Period {
        Period {
            from: from.parse().unwrap(),
            to: to.parse().unwrap(),
        }
    }

    fn build_time(date: &str, minute: i32) -> BusinessTime {
        BusinessTime {
            date: date.parse().unwrap(),
            minute,
        }
    }

    #[test]
    fn period_lasts_from_one_day_to_three_years() {
        let is_valid =
            |to: &str| Period::new("2030-03-10".parse().unwrap(), to.parse().unwrap()).is_some();

        assert!(!is_valid("2030-03-09"));
        assert!(is_valid("2030-03-10"));
        assert!(is_valid("2033-03-09"));
        assert!(!is_valid("2033-03-10"));
    }

    #[test]
    fn sub_period_unit_grows_with_the_period() {
        for (to, expected_unit) in [
            ("2030-01-01", SubPeriodUnit::Hour),
            ("2030-01-02", SubPeriodUnit::Day),
            ("2030-01-31", SubPeriodUnit::Day),
            ("2030-02-01", SubPeriodUnit::Week),
            ("2030-07-01", SubPeriodUnit::Week),
            ("2030-07-02", SubPeriodUnit::Month),
        ] {
            assert_eq!(
                build_period("2030-01-01", to).get_sub_period_unit(),
                expected_unit,
                "{to}"
            );
        }
    }

    #[test]
    fn weeks_start_on_monday_and_are_clipped_to_the_period() {
        let weeks = build_period("2030-01-02", "2030-02-05").split();

        assert_eq!(weeks[0], build_period("2030-01-02", "2030-01-06"));
        assert_eq!(weeks[1], build_period("2030-01-07", "2030-01-13"));
        assert_eq!(weeks[5..], [build_period("2030-02-04", "2030-02-05")]);
    }

    #[test]
    fn previous_period_of_a_month_is_the_whole_previous_month() {
        let previous = build_period("2030-03-01", "2030-03-31").get_previous();

        assert_eq!(previous, build_period("2030-02-01", "2030-02-28"));
    }

    #[test]
    fn previous_period_of_a_leap_year_is_the_whole_previous_year() {
        let previous = build_period("2032-01-01", "2032-12-31").get_previous();

        assert_eq!(previous, build_period("2031-01-01", "2031-12-31"));
    }

    #[test]
    fn previous_period_of_other_dates_has_as_many_days() {
        let previous = build_period("2030-03-01", "2030-03-10").get_previous();

        assert_eq!(previous, build_period("2030-02-19", "2030-02-28"));
    }

    #[test]
    fn week_in_progress_is_compared_up_to_the_same_weekday_and_time() {
        let now = build_time("2030-03-06", 18 * 60);

        let cutoffs = build_period("2030-03-04", "2030-03-10").get_comparison_cutoffs(now);

        assert_eq!(cutoffs, (now, build_time("2030-02-27", 18 * 60)));
    }

    #[test]
    fn march_30th_is_compared_with_all_of_february() {
        let now = build_time("2030-03-30", 600);

        let (_, cutoff) = build_period("2030-03-01", "2030-03-31").get_comparison_cutoffs(now);

        assert_eq!(cutoff, BusinessTime::end_of("2030-02-28".parse().unwrap()));
    }
}
