//! Resolves price rules into intervals of the week, and sums those intervals into a price.

use std::collections::HashMap;

use chrono::{DateTime, Datelike, Timelike, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::PriceRule;
use crate::facility::time_of_day::{MINUTES_PER_DAY, MINUTES_PER_WEEK, TIME_STEP_MINUTES};

/// A part of the week with one price for one court and sport. Minute 0 is Sunday 00:00 in the
/// facility's time zone. An interval excludes its end and never wraps into the next week.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PriceInterval {
    pub court_id: Uuid,
    pub sport: String,
    pub start_minute_of_week: i32,
    pub end_minute_of_week: i32,
    pub price_per_hour_cents: i64,
}

const STEPS_PER_WEEK: usize = (MINUTES_PER_WEEK / TIME_STEP_MINUTES) as usize;

/// The court and the sport that a rule names. `None` stands for all of them.
type RuleScope<'a> = (Option<Uuid>, Option<&'a str>);

/// A facility's rules, reduced to one week of prices for each scope.
#[derive(Debug)]
pub struct PriceTable<'a>(HashMap<RuleScope<'a>, WeeklyPrices>);

impl<'a> PriceTable<'a> {
    /// `rules` must be in creation order: within a scope, a later rule overwrites an earlier one.
    pub fn new(rules: &'a [PriceRule]) -> Self {
        let mut prices_by_scope = HashMap::new();
        for rule in rules {
            let WeeklyPrices(prices) = prices_by_scope
                .entry((rule.court_id, rule.sport.as_deref()))
                .or_insert_with(|| WeeklyPrices(vec![None; STEPS_PER_WEEK]));
            for weekday in &rule.weekdays {
                for minute in rule
                    .start
                    .span_until(rule.end)
                    .step_by(TIME_STEP_MINUTES as usize)
                {
                    prices[get_step_index(weekday * MINUTES_PER_DAY + minute)] =
                        Some(rule.price_per_hour_cents);
                }
            }
        }
        Self(prices_by_scope)
    }

    /// Takes each half hour's price from the most specific scope that has one.
    pub fn resolve(&self, court_id: Uuid, sport: &str) -> WeeklyPrices {
        let scopes = [
            (Some(court_id), Some(sport)),
            (Some(court_id), None),
            (None, Some(sport)),
            (None, None),
        ];
        let scope_prices: Vec<_> = scopes
            .iter()
            .filter_map(|scope| self.0.get(scope))
            .collect();
        let find_price = |step| scope_prices.iter().find_map(|prices| prices.0[step]);
        WeeklyPrices((0..STEPS_PER_WEEK).map(find_price).collect())
    }
}

/// The hourly price for each half hour of the week.
#[derive(Clone, Debug)]
pub struct WeeklyPrices(Vec<Option<i64>>);

impl WeeklyPrices {
    /// `minute_of_week` may run into the next week.
    pub fn get_price_per_hour(&self, minute_of_week: i32) -> Option<i64> {
        self.0[get_step_index(minute_of_week)]
    }

    /// The price of a booking in cents, rounded once, half up. `None` if a minute has no rule.
    pub fn calculate_price(
        &self,
        timezone: Tz,
        starts_at: DateTime<Utc>,
        ends_at: DateTime<Utc>,
    ) -> Option<i64> {
        let start = starts_at.with_timezone(&timezone);
        let start_minute = start.weekday().num_days_from_sunday() as i32 * MINUTES_PER_DAY
            + start.num_seconds_from_midnight() as i32 / 60;
        let end_minute = start_minute + (ends_at - starts_at).num_minutes() as i32;
        let cents_times_60: i64 = (start_minute..end_minute)
            .map(|minute| self.get_price_per_hour(minute))
            .sum::<Option<i64>>()?;
        Some((cents_times_60 + 30) / 60)
    }

    pub fn to_intervals(&self, court_id: Uuid, sport: &str) -> Vec<PriceInterval> {
        let mut intervals = Vec::new();
        let mut start_minute_of_week = 0;
        for equal_prices in self.0.chunk_by(PartialEq::eq) {
            let end_minute_of_week =
                start_minute_of_week + equal_prices.len() as i32 * TIME_STEP_MINUTES;
            if let Some(price_per_hour_cents) = equal_prices[0] {
                intervals.push(PriceInterval {
                    court_id,
                    sport: sport.to_owned(),
                    start_minute_of_week,
                    end_minute_of_week,
                    price_per_hour_cents,
                });
            }
            start_minute_of_week = end_minute_of_week;
        }
        intervals
    }
}

fn get_step_index(minute_of_week: i32) -> usize {
    (minute_of_week % MINUTES_PER_WEEK / TIME_STEP_MINUTES) as usize
}

#[cfg(test)]
mod tests {
    use chrono::TimeDelta;
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;
    use crate::facility::opening_hours::tests::parse_local_time;
    use crate::facility::time_of_day::TimeOfDay;

    const COURT_ID: Uuid = Uuid::from_u128(1);
    const SPORT: &str = "tennis";

    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct PriceCases {
        timezone: Tz,
        court_id: Uuid,
        sport: String,
        cases: Vec<PriceCase>,
    }

    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct PriceCase {
        name: String,
        rules: Vec<RuleFields>,
        intervals: Vec<PriceInterval>,
        starts_at: DateTime<Utc>,
        ends_at: DateTime<Utc>,
        price_cents: Option<i64>,
    }

    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct RuleFields {
        court_id: Option<Uuid>,
        sport: Option<String>,
        weekdays: Vec<i32>,
        start: TimeOfDay,
        end: TimeOfDay,
        price_per_hour_cents: i64,
    }

    fn build_rule(fields: RuleFields) -> PriceRule {
        PriceRule {
            id: Uuid::nil(),
            court_id: fields.court_id,
            sport: fields.sport,
            weekdays: fields.weekdays,
            start: fields.start,
            end: fields.end,
            price_per_hour_cents: fields.price_per_hour_cents,
            created_at: DateTime::UNIX_EPOCH,
        }
    }

    #[test]
    fn prices_the_cases_shared_with_the_app() {
        let PriceCases {
            timezone,
            court_id,
            sport,
            cases,
        } = serde_json::from_str(include_str!("../../../fixtures/price-cases.json")).unwrap();

        for case in cases {
            let rules: Vec<_> = case.rules.into_iter().map(build_rule).collect();
            let prices = PriceTable::new(&rules).resolve(court_id, &sport);

            let price_cents = prices.calculate_price(timezone, case.starts_at, case.ends_at);
            assert_eq!(price_cents, case.price_cents, "{}", case.name);
            assert_eq!(
                prices.to_intervals(court_id, &sport),
                case.intervals,
                "{}",
                case.name
            );
        }
    }

    prop_compose! {
        fn generate_rule()(
            court_id in prop::option::of(prop::sample::select(vec![COURT_ID, Uuid::max()])),
            sport in prop::option::of(prop::sample::select(vec![SPORT, "padel"])),
            weekdays in prop::sample::subsequence(vec![0, 1, 2, 3, 4, 5, 6], 1..=7),
            start_step in 0..48,
            end_step in 0..48,
            price_per_hour_cents in 0..30_000_i64,
        ) -> PriceRule {
            build_rule(RuleFields {
                court_id,
                sport: sport.map(String::from),
                weekdays,
                start: TimeOfDay::from_minutes(start_step * 30),
                end: TimeOfDay::from_minutes(end_step * 30),
                price_per_hour_cents,
            })
        }
    }

    fn covers_minute(rule: &PriceRule, minute_of_week: i32) -> bool {
        let (weekday, minute) = (minute_of_week / 1440 % 7, minute_of_week % 1440);
        let (start, end) = (rule.start.to_minutes(), rule.end.to_minutes());
        let starts_today = rule.weekdays.contains(&weekday);
        let started_yesterday = rule.weekdays.contains(&((weekday + 6) % 7));
        if start < end {
            starts_today && start <= minute && minute < end
        } else {
            (starts_today && start <= minute) || (started_yesterday && minute < end)
        }
    }

    fn find_reference_price_per_hour(rules: &[PriceRule], minute_of_week: i32) -> Option<i64> {
        let court = Some(COURT_ID);
        [
            (court, Some(SPORT)),
            (court, None),
            (None, Some(SPORT)),
            (None, None),
        ]
        .into_iter()
        .find_map(|scope| {
            rules.iter().rfind(|rule| {
                (rule.court_id, rule.sport.as_deref()) == scope
                    && covers_minute(rule, minute_of_week)
            })
        })
        .map(|rule| rule.price_per_hour_cents)
    }

    proptest! {
        #![proptest_config(ProptestConfig {
            cases: 1000,
            rng_seed: RngSeed::Fixed(1),
            failure_persistence: None,
            ..ProptestConfig::default()
        })]

        #[test]
        fn price_equals_a_minute_by_minute_reference(
            rules in prop::collection::vec(generate_rule(), 0..25),
            start_minute in (0..7 * 48_i32).prop_map(|step| step * 30),
            duration_minutes in (1..=16_i32).prop_map(|step_count| step_count * 30),
        ) {
            let sunday_midnight = parse_local_time("2030-03-03 00:00");
            let starts_at = sunday_midnight + TimeDelta::minutes(start_minute.into());
            let ends_at = starts_at + TimeDelta::minutes(duration_minutes.into());
            let expected = (start_minute..start_minute + duration_minutes)
                .map(|minute| find_reference_price_per_hour(&rules, minute))
                .sum::<Option<i64>>()
                .map(|sum| (sum as f64 / 60.0).round() as i64);

            let price_cents = PriceTable::new(&rules).resolve(COURT_ID, SPORT)
                .calculate_price(Tz::America__Sao_Paulo, starts_at, ends_at);

            prop_assert_eq!(price_cents, expected);
        }
    }
}
