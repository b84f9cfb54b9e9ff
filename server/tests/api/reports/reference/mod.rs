//! The report's definitions, applied one minute and one booking at a time.

mod breakdowns;
mod period_data;

use chrono::{DateTime, Datelike, Days, DurationRound, NaiveDate, TimeDelta, Utc};
use serde_json::{Value, json};

pub use self::breakdowns::has_open_minutes_or_revenue;
use self::breakdowns::{
    build_courts, build_heatmap, build_payments, build_sports, build_sub_periods,
    build_top_customers, rank_hours,
};
use self::period_data::{Booking, PeriodData, divide};
use super::scenario::History;
use crate::builders::merge;

pub struct ReportRequest {
    pub from: NaiveDate,
    pub to: NaiveDate,
    /// The first date of the previous period.
    pub previous_from: NaiveDate,
    pub court_id: Option<String>,
    pub now: DateTime<Utc>,
}

pub fn build_expected_report(history: &History, request: &ReportRequest) -> Value {
    let &ReportRequest {
        from,
        to,
        previous_from,
        now,
        ..
    } = request;
    let bookings: Vec<Booking> = serde_json::from_value(json!(history.bookings)).unwrap();
    let mut court_ids: Vec<&String> = history.court_ids.iter().collect();
    court_ids.retain(|id| request.court_id.as_ref().is_none_or(|filter| filter == *id));
    court_ids.sort();
    let data = PeriodData::collect(history, &court_ids, &bookings, (from, to));
    let previous_dates = (previous_from, from - Days::new(1));
    let previous_data = PeriodData::collect(history, &court_ids, &bookings, previous_dates);

    let is_cancellation = |b: &Booking| b.cancellation_source.as_deref() == Some("customer");
    let is_no_show = |b: &Booking| b.status == "no_show";
    let is_unpaid_no_show = |b: &Booking| b.status == "no_show" && !b.paid;
    let is_unmarked = |b: &Booking| b.status == "confirmed" && b.ends_at <= now;
    let get_balance: fn(&Booking) -> i64 = |b| b.price_cents - b.paid_cents;
    let (sub_period_unit, sub_periods) = build_sub_periods(history, &data, request);
    let heatmap = build_heatmap(&data);
    let (top_hours, emptiest_hours) = rank_hours(&heatmap);
    let figures = json!({
        "revenueCents": data.sum_revenue(|_| true),
        "bookingCount": data.bookings.len(),
        "cancellationCount": data.count(is_cancellation),
        "cancellationRate": divide(data.count(is_cancellation), data.bookings.len()),
        "noShowCount": data.count(is_no_show),
        "noShowRate": divide(data.count(is_no_show), data.bookings.len()),
        "lateCancellationCount": data.count(|b| b.late_cancel),
        "lateCancellationLossCents": data.sum(|b| b.late_cancel, get_balance),
        "unpaidNoShowCount": data.count(is_unpaid_no_show),
        "noShowLossCents": data.sum(is_unpaid_no_show, get_balance),
        "unmarkedCount": data.count(is_unmarked),
        "unmarkedRevenueCents": data.sum(is_unmarked, |b| b.price_cents),
        "comparison": build_comparison(history, &data, &previous_data, request),
        "subPeriodUnit": sub_period_unit,
        "subPeriods": sub_periods,
        "heatmap": heatmap,
        "topHours": top_hours,
        "emptiestHours": emptiest_hours,
        "courts": build_courts(&data, &court_ids),
        "sports": build_sports(&data),
        "topCustomers": build_top_customers(&data),
        "payments": build_payments(history, &bookings, &court_ids, request),
    });
    merge(figures, data.measure_occupancy(|_| true))
}

fn build_comparison(
    history: &History,
    data: &PeriodData,
    previous_data: &PeriodData,
    &ReportRequest {
        from,
        to,
        previous_from,
        now,
        ..
    }: &ReportRequest,
) -> Value {
    let calendar_date = now.with_timezone(&history.timezone).date_naive();
    let yesterday = calendar_date - Days::new(1);
    // "Today" follows the latest hours, also when the test has moved the clock back.
    let (_, latest_hours) = history.hours_changes.last().unwrap();
    let is_yesterday_open = latest_hours[yesterday.weekday().num_days_from_sunday() as usize]
        .is_some_and(|(_, close)| now < history.to_instant(yesterday, close));
    let today = if is_yesterday_open {
        yesterday
    } else {
        calendar_date
    };
    if today < from {
        return Value::Null;
    }
    let is_in_progress = today <= to;
    let measure = |data: &PeriodData, first_date: NaiveDate, last_date: NaiveDate| {
        let shift = from - first_date;
        let cutoff_date = if is_in_progress {
            today - shift
        } else {
            NaiveDate::MAX
        };
        let cutoff = now.duration_trunc(TimeDelta::minutes(30)).unwrap() - shift;
        let revenue = data.sum_revenue(|b| (b.business_date, b.ends_at) <= (cutoff_date, cutoff));
        merge(
            json!({"from": first_date, "to": last_date.min(cutoff_date), "revenueCents": revenue}),
            data.measure_occupancy(|minute| (minute.date, minute.instant) < (cutoff_date, cutoff)),
        )
    };
    json!({
        "isInProgress": is_in_progress,
        "current": measure(data, from, to),
        "previous": measure(previous_data, previous_from, from - Days::new(1)),
    })
}
