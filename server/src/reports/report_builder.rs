//! Runs the report's queries and assembles their results.

use chrono::{DateTime, Utc};
use sqlx::PgPool;

use super::breakdowns::{
    build_court_figures, build_heatmap, build_sport_figures, build_sub_periods, rank_hours,
};
use super::court_day::{Availability, CourtDays, WHOLE_DAY, to_local_minute};
use super::model::{
    ComparedFigures, Occupancy, PeriodComparison, Report, SubPeriodUnit, calculate_rate,
};
use super::period::{BusinessTime, Period};
use super::repository::{self, BookingGroup, Grouping, ReportScope};
use crate::error::{ApiResult, ErrorCode};
use crate::facility::opening_hours::{BusinessCalendar, to_instant};
use crate::facility::repository::{load_facility, load_opening_hours_versions};
use crate::facility::time_of_day::{MINUTES_PER_DAY, TIME_STEP_MINUTES};

/// The queries run concurrently, each on its own snapshot. Figures that must add up (a total, its
/// sub-periods, courts and sports) all come from one of them.
pub async fn build_report(
    pool: &PgPool,
    scope: ReportScope,
    period: Period,
    now: DateTime<Utc>,
) -> ApiResult<Report> {
    let mut connection = pool.acquire().await?;
    let calendar = load_facility(&mut connection, scope.facility_id)
        .await?
        .to_calendar();
    let hours_versions = load_opening_hours_versions(&mut connection, scope.facility_id).await?;
    let court_versions = repository::list_court_activity_versions(&mut connection, scope).await?;
    drop(connection);
    if scope.court_id.is_some() && court_versions.is_empty() {
        return Err(ErrorCode::NotFound.into());
    }

    let timezone = calendar.timezone;
    let current_time = get_latest_half_hour(&calendar, now);
    let (cutoff, previous_cutoff) = period.get_comparison_cutoffs(current_time);
    let previous_period = Period {
        from: period.get_previous().from,
        to: previous_cutoff.date,
    };
    let earliest_instant = to_instant(timezone, previous_period.from, 0);
    let latest_instant = to_instant(timezone, period.to, 2 * MINUTES_PER_DAY);
    let sub_period_unit = period.get_sub_period_unit();
    let grouping = match sub_period_unit {
        SubPeriodUnit::Hour => Grouping::BySportAndHour,
        _ => Grouping::BySport,
    };
    let (groups, previous_groups, top_customers, payments, outcomes, blocks) = tokio::try_join!(
        repository::list_booking_groups(pool, scope, period, cutoff, grouping),
        repository::list_booking_groups(
            pool,
            scope,
            previous_period,
            previous_cutoff,
            Grouping::None
        ),
        repository::list_top_customers(pool, scope, period),
        repository::sum_payments_by_method(pool, scope, period),
        repository::count_booking_outcomes(pool, scope, period, now),
        repository::list_blocked_periods(pool, scope, earliest_instant, latest_instant),
    )?;

    let availability = Availability {
        timezone,
        hours_versions,
        court_versions,
        blocks,
    };
    let court_days = availability.build_court_days(period, &groups);
    let comparison = (period.from <= current_time.date).then(|| {
        let previous_days = availability.build_court_days(previous_period, &previous_groups);
        PeriodComparison {
            is_in_progress: period.contains(current_time.date),
            current: measure_until(cutoff, period, &court_days, &groups),
            previous: measure_until(
                previous_cutoff,
                previous_period,
                &previous_days,
                &previous_groups,
            ),
        }
    });
    let occupancy: Occupancy = court_days
        .values()
        .map(|day| day.measure_occupancy(&WHOLE_DAY))
        .sum();
    let heatmap = build_heatmap(&court_days);
    let (top_hours, emptiest_hours) = rank_hours(&heatmap);
    Ok(Report {
        occupancy,
        revenue_cents: groups.iter().map(|group| group.revenue_cents).sum(),
        cancellation_rate: calculate_rate(outcomes.cancellation_count, outcomes.booking_count),
        no_show_rate: calculate_rate(outcomes.no_show_count, outcomes.booking_count),
        outcomes,
        comparison,
        sub_period_unit,
        sub_periods: build_sub_periods(period, &court_days, &groups),
        heatmap,
        top_hours,
        emptiest_hours,
        courts: build_court_figures(&court_days, &groups),
        sports: build_sport_figures(&court_days, &groups, occupancy.open_minutes),
        top_customers,
        payments,
    })
}

fn get_latest_half_hour(calendar: &BusinessCalendar, now: DateTime<Utc>) -> BusinessTime {
    let date = calendar.get_business_date(now);
    let minute = to_local_minute(now, date, calendar.timezone);
    BusinessTime {
        date,
        minute: minute - minute % TIME_STEP_MINUTES,
    }
}

/// `groups` must have been queried with the same `cutoff`.
fn measure_until(
    cutoff: BusinessTime,
    period: Period,
    court_days: &CourtDays,
    groups: &[BookingGroup],
) -> ComparedFigures {
    let occupancy = court_days
        .iter()
        .filter(|((date, _), _)| *date <= cutoff.date)
        .map(|((date, _), day)| {
            let window = if *date == cutoff.date {
                0..cutoff.minute
            } else {
                WHOLE_DAY
            };
            day.measure_occupancy(&window)
        })
        .sum();
    let revenue_cents = groups
        .iter()
        .map(|group| group.revenue_cents - group.revenue_after_cutoff_cents)
        .sum();
    ComparedFigures {
        from: period.from,
        to: cutoff.date,
        revenue_cents,
        occupancy,
    }
}
