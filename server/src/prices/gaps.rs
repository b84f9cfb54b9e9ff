//! Finds the opening hours that no price rule covers.

use std::collections::BTreeMap;

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::intervals::{PriceTable, WeeklyPrices};
use super::model::PriceRule;
use crate::courts::model::Court;
use crate::facility::opening_hours::OpeningHours;
use crate::facility::time_of_day::{MINUTES_PER_DAY, TIME_STEP_MINUTES, TimeOfDay};

/// Opening hours without a price, in the terms of the rule that would cover them.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PriceGap {
    pub court_ids: Vec<Uuid>,
    /// Null when the gap applies to every sport of those courts.
    #[schema(required)]
    pub sport: Option<String>,
    pub weekdays: Vec<i32>,
    pub start: TimeOfDay,
    pub end: TimeOfDay,
}

/// The weekdays on which each start and end time has no price.
type UnpricedPeriods = BTreeMap<(TimeOfDay, TimeOfDay), Vec<i32>>;

/// Lists the gaps of the active courts, merged across weekdays, sports and courts.
pub fn find_price_gaps(
    rules: &[PriceRule],
    courts: &[Court],
    weekly_hours: &[OpeningHours],
) -> Vec<PriceGap> {
    let price_table = PriceTable::new(rules);
    let mut gaps: Vec<PriceGap> = Vec::new();
    for court in courts.iter().filter(|court| court.active) {
        let periods_by_sport: Vec<UnpricedPeriods> = court
            .sports
            .iter()
            .map(|sport| find_unpriced_periods(&price_table.resolve(court.id, sport), weekly_hours))
            .collect();

        for (sport, periods) in court.sports.iter().zip(&periods_by_sport) {
            for (&(start, end), weekdays) in periods {
                let applies_to_every_sport = periods_by_sport
                    .iter()
                    .all(|other_periods| other_periods.get(&(start, end)) == Some(weekdays));
                let gap = PriceGap {
                    court_ids: vec![court.id],
                    sport: (!applies_to_every_sport).then(|| sport.clone()),
                    weekdays: weekdays.clone(),
                    start,
                    end,
                };
                merge_gap(&mut gaps, gap);
            }
        }
    }
    gaps
}

fn find_unpriced_periods(prices: &WeeklyPrices, weekly_hours: &[OpeningHours]) -> UnpricedPeriods {
    let mut periods = UnpricedPeriods::new();
    for hours in weekly_hours {
        let unpriced_minutes: Vec<i32> = hours
            .to_minute_range()
            .step_by(TIME_STEP_MINUTES as usize)
            .map(|minute| hours.weekday * MINUTES_PER_DAY + minute)
            .filter(|&minute| prices.get_price_per_hour(minute).is_none())
            .collect();

        for minutes in unpriced_minutes.chunk_by(|first, next| next - first == TIME_STEP_MINUTES) {
            let start = TimeOfDay::from_minutes(minutes[0]);
            let end = TimeOfDay::from_minutes(minutes[minutes.len() - 1] + TIME_STEP_MINUTES);
            // A rule names the weekday on which it starts, which after midnight is the next one.
            let weekdays = periods.entry((start, end)).or_default();
            weekdays.push(minutes[0] / MINUTES_PER_DAY % 7);
            weekdays.sort_unstable();
        }
    }
    periods
}

fn merge_gap(gaps: &mut Vec<PriceGap>, gap: PriceGap) {
    let equal_gap = gaps.iter_mut().find(|other| {
        (&other.sport, &other.weekdays, other.start, other.end)
            == (&gap.sport, &gap.weekdays, gap.start, gap.end)
    });
    match equal_gap {
        Some(equal_gap) => {
            equal_gap.court_ids.extend(gap.court_ids);
            equal_gap.court_ids.dedup();
        }
        None => gaps.push(gap),
    }
}
