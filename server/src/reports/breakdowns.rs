//! Splits a period's occupancy and revenue by sub-period, hour of the week, court and sport.

use std::cmp::{Ordering, Reverse};
use std::collections::BTreeMap;
use std::ops::Range;

use chrono::NaiveDate;
use uuid::Uuid;

use super::court_day::{CourtDays, WHOLE_DAY, get_weekday};
use super::model::{
    CourtFigures, HeatmapCell, Occupancy, SportFigures, SubPeriod, SubPeriodUnit, calculate_rate,
};
use super::period::Period;
use super::repository::BookingGroup;

const RANKED_HOUR_COUNT: usize = 5;
/// A business date's hours may run until late on the next day.
const HOURS_PER_BUSINESS_DATE: usize = 48;

pub fn build_sub_periods(
    period: Period,
    court_days: &CourtDays,
    groups: &[BookingGroup],
) -> Vec<SubPeriod> {
    if period.get_sub_period_unit() == SubPeriodUnit::Hour {
        return build_hourly_sub_periods(period.from, court_days, groups);
    }
    let parts = period.split();
    let find_index = |date: NaiveDate| parts.partition_point(|part| part.to < date);
    let mut sub_periods: Vec<SubPeriod> = parts
        .iter()
        .map(|&Period { from, to }| SubPeriod {
            from,
            to,
            hour: None,
            revenue_cents: 0,
            occupancy: Occupancy::default(),
        })
        .collect();
    for ((date, _), court_day) in court_days {
        sub_periods[find_index(*date)].occupancy += court_day.measure_occupancy(&WHOLE_DAY);
    }
    for group in groups {
        sub_periods[find_index(group.business_date)].revenue_cents += group.revenue_cents;
    }
    sub_periods
}

/// Covers the opening hours, extended to any hour outside them that has revenue.
fn build_hourly_sub_periods(
    date: NaiveDate,
    court_days: &CourtDays,
    groups: &[BookingGroup],
) -> Vec<SubPeriod> {
    let open_hours = court_days
        .values()
        .flat_map(|day| to_hour_range(&day.open_minutes));
    let revenue_hours = groups
        .iter()
        .filter(|group| group.revenue_cents > 0)
        .filter_map(|group| group.start_hour);
    let hours = open_hours.chain(revenue_hours);
    let (Some(first_hour), Some(last_hour)) = (hours.clone().min(), hours.max()) else {
        return Vec::new();
    };
    (first_hour..=last_hour)
        .map(|hour| SubPeriod {
            from: date,
            to: date,
            hour: Some(hour),
            revenue_cents: groups
                .iter()
                .filter(|group| group.start_hour == Some(hour))
                .map(|group| group.revenue_cents)
                .sum(),
            occupancy: court_days
                .values()
                .map(|day| day.measure_occupancy(&to_minute_range(hour)))
                .sum(),
        })
        .collect()
}

/// The hours that `minutes` touches.
fn to_hour_range(minutes: &Range<i32>) -> Range<i32> {
    minutes.start / 60..(minutes.end + 59) / 60
}

fn to_minute_range(hour: i32) -> Range<i32> {
    hour * 60..(hour + 1) * 60
}

/// Returns the cells in order of weekday and hour.
pub fn build_heatmap(court_days: &CourtDays) -> Vec<HeatmapCell> {
    let mut grid = [[Occupancy::default(); HOURS_PER_BUSINESS_DATE]; 7];
    for ((date, _), court_day) in court_days {
        let row = &mut grid[get_weekday(*date) as usize];
        for hour in to_hour_range(&court_day.open_minutes) {
            row[hour as usize] += court_day.measure_occupancy(&to_minute_range(hour));
        }
    }
    (0..)
        .zip(grid)
        .flat_map(|(weekday, row)| {
            (0..).zip(row).map(move |(hour, occupancy)| HeatmapCell {
                weekday,
                hour,
                occupancy,
            })
        })
        .filter(|cell| cell.occupancy.open_minutes > 0)
        .collect()
}

/// Returns the top hours and the emptiest hours. The sorts are stable, so remaining ties keep the
/// heatmap's order of weekday and hour.
pub fn rank_hours(heatmap: &[HeatmapCell]) -> (Vec<HeatmapCell>, Vec<HeatmapCell>) {
    let mut top_hours = heatmap.to_vec();
    top_hours.retain(|cell| cell.occupancy.booked_minutes > 0);
    top_hours.sort_by(|left, right| {
        compare_rates(right, left).then(
            right
                .occupancy
                .booked_minutes
                .cmp(&left.occupancy.booked_minutes),
        )
    });
    top_hours.truncate(RANKED_HOUR_COUNT);

    let mut emptiest_hours = heatmap.to_vec();
    emptiest_hours.retain(|cell| {
        cell.occupancy.booked_minutes < cell.occupancy.open_minutes
            && !top_hours
                .iter()
                .any(|top| (top.weekday, top.hour) == (cell.weekday, cell.hour))
    });
    emptiest_hours.sort_by(|left, right| {
        compare_rates(left, right).then(
            right
                .occupancy
                .open_minutes
                .cmp(&left.occupancy.open_minutes),
        )
    });
    emptiest_hours.truncate(RANKED_HOUR_COUNT);

    (top_hours, emptiest_hours)
}

/// Cross-multiplies, so that equal rates tie exactly.
fn compare_rates(left: &HeatmapCell, right: &HeatmapCell) -> Ordering {
    let (left, right) = (left.occupancy, right.occupancy);
    (left.booked_minutes * right.open_minutes).cmp(&(right.booked_minutes * left.open_minutes))
}

pub fn build_court_figures(court_days: &CourtDays, groups: &[BookingGroup]) -> Vec<CourtFigures> {
    let mut totals: BTreeMap<Uuid, (i64, Occupancy)> = BTreeMap::new();
    for ((_, court_id), court_day) in court_days {
        totals.entry(*court_id).or_default().1 += court_day.measure_occupancy(&WHOLE_DAY);
    }
    for group in groups {
        totals.entry(group.court_id).or_default().0 += group.revenue_cents;
    }
    let mut courts: Vec<CourtFigures> = totals
        .into_iter()
        .map(|(court_id, (revenue_cents, occupancy))| CourtFigures {
            court_id,
            revenue_cents,
            occupancy,
        })
        .filter(|court| court.revenue_cents > 0 || court.occupancy.open_minutes > 0)
        .collect();
    courts.sort_by_key(|court| Reverse((court.revenue_cents, court.occupancy.booked_minutes)));
    courts
}

pub fn build_sport_figures(
    court_days: &CourtDays,
    groups: &[BookingGroup],
    total_open_minutes: i64,
) -> Vec<SportFigures> {
    let mut totals: BTreeMap<&str, (i64, i64)> = BTreeMap::new();
    for group in groups {
        let Some(sport) = &group.sport else { continue };
        let (revenue_cents, booked_minutes) = totals.entry(sport).or_default();
        *revenue_cents += group.revenue_cents;
        if let Some(day) = court_days.get(&(group.business_date, group.court_id)) {
            *booked_minutes += group.booked.count_minutes_in(&day.open_minutes);
        }
    }
    let mut sports: Vec<SportFigures> = totals
        .into_iter()
        .map(|(sport, (revenue_cents, booked_minutes))| SportFigures {
            sport: sport.to_owned(),
            revenue_cents,
            booked_minutes,
            occupancy_rate: calculate_rate(booked_minutes, total_open_minutes),
        })
        .filter(|sport| sport.revenue_cents > 0 || sport.booked_minutes > 0)
        .collect();
    sports.sort_by_key(|sport| Reverse((sport.revenue_cents, sport.booked_minutes)));
    sports
}
