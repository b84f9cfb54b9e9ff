//! The report's definitions, applied one minute and one booking at a time.

use std::cmp::Reverse;
use std::collections::{BTreeMap, BTreeSet};

use chrono::{DateTime, Datelike, Days, DurationRound, NaiveDate, TimeDelta, Utc};
use serde::Deserialize;
use serde_json::{Value, json};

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

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Booking {
    id: String,
    court_id: String,
    customer_id: String,
    sport: String,
    starts_at: DateTime<Utc>,
    ends_at: DateTime<Utc>,
    business_date: NaiveDate,
    price_cents: i64,
    paid_cents: i64,
    paid: bool,
    status: String,
    cancellation_source: Option<String>,
    late_cancel: bool,
}

impl Booking {
    fn get_revenue_cents(&self) -> i64 {
        let has_revenue = self.status == "completed" || (self.status == "no_show" && self.paid);
        if has_revenue { self.price_cents } else { 0 }
    }
}

/// One unblocked minute of an active court's opening hours.
struct OpenMinute<'a> {
    date: NaiveDate,
    hour: i64,
    instant: DateTime<Utc>,
    court_id: &'a str,
    booking: Option<&'a Booking>,
}

struct PeriodData<'a> {
    minutes: Vec<OpenMinute<'a>>,
    bookings: Vec<&'a Booking>,
}

impl<'a> PeriodData<'a> {
    fn collect(
        history: &History,
        court_ids: &[&'a String],
        all_bookings: &'a [Booking],
        (from, to): (NaiveDate, NaiveDate),
    ) -> Self {
        let mut data = Self {
            minutes: Vec::new(),
            bookings: Vec::new(),
        };
        for date in from.iter_days().take_while(|date| *date <= to) {
            for &court_id in court_ids {
                let bookings: Vec<_> = all_bookings
                    .iter()
                    .filter(|booking| {
                        booking.business_date == date && booking.court_id == *court_id
                    })
                    .collect();
                data.bookings.extend(&bookings);
                let hours = history.find_hours(date);
                let Some((open, close)) = hours.filter(|_| history.is_court_active(court_id, date))
                else {
                    continue;
                };
                for minute in open..close {
                    let instant = history.to_instant(date, minute);
                    let is_blocked = history.blocks.iter().any(|block| {
                        block.court_id == *court_id
                            && (block.starts_at..block.ends_at).contains(&instant)
                    });
                    let booking = bookings.iter().copied().find(|booking| {
                        (booking.starts_at..booking.ends_at).contains(&instant)
                            && ["confirmed", "completed", "no_show"].contains(&&*booking.status)
                    });
                    if !is_blocked {
                        let hour = minute / 60;
                        data.minutes.push(OpenMinute {
                            date,
                            hour,
                            instant,
                            court_id,
                            booking,
                        });
                    }
                }
            }
        }
        data
    }

    fn measure_occupancy(&self, is_included: impl Fn(&OpenMinute) -> bool) -> Value {
        to_occupancy(
            self.minutes
                .iter()
                .filter(|minute| is_included(minute))
                .collect(),
        )
    }

    fn count(&self, is_included: impl Fn(&Booking) -> bool) -> usize {
        self.bookings
            .iter()
            .filter(|booking| is_included(booking))
            .count()
    }

    fn sum(&self, is_included: impl Fn(&Booking) -> bool, get_cents: fn(&Booking) -> i64) -> i64 {
        self.bookings
            .iter()
            .copied()
            .filter(|booking| is_included(booking))
            .map(get_cents)
            .sum()
    }

    fn sum_revenue(&self, is_included: impl Fn(&Booking) -> bool) -> i64 {
        self.sum(is_included, Booking::get_revenue_cents)
    }
}

fn divide(part: usize, total: usize) -> Option<f64> {
    (total > 0).then(|| part as f64 / total as f64)
}

fn to_occupancy(minutes: Vec<&OpenMinute>) -> Value {
    let booked_count = minutes
        .iter()
        .filter(|minute| minute.booking.is_some())
        .count();
    let rate = divide(booked_count, minutes.len());
    json!({"openMinutes": minutes.len(), "bookedMinutes": booked_count, "occupancyRate": rate})
}

/// A stable sort, highest first.
fn sort_by_fields(mut rows: Vec<Value>, fields: &[&str]) -> Vec<Value> {
    rows.sort_by_key(|row| {
        Reverse(Vec::from_iter(
            fields.iter().map(|field| row[field].as_i64()),
        ))
    });
    rows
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

fn build_sub_periods(
    history: &History,
    data: &PeriodData,
    &ReportRequest { from, to, .. }: &ReportRequest,
) -> (&'static str, Vec<Value>) {
    let dates: Vec<NaiveDate> = from.iter_days().take_while(|date| *date <= to).collect();
    let (unit, get_key): (_, fn(&NaiveDate) -> u32) = match dates.len() {
        1 => return ("hour", build_hours(history, data, from)),
        2..=31 => ("day", |date| date.day()),
        32..=182 => ("week", |date| date.iso_week().week()),
        _ => ("month", |date| date.month()),
    };
    let sub_periods = dates.chunk_by(|left, right| get_key(left) == get_key(right)).map(|dates| {
        let range = dates[0]..=dates[dates.len() - 1];
        let revenue = data.sum_revenue(|booking| range.contains(&booking.business_date));
        merge(
            json!({"from": range.start(), "to": range.end(), "hour": null, "revenueCents": revenue}),
            data.measure_occupancy(|minute| range.contains(&minute.date)),
        )
    });
    (unit, sub_periods.collect())
}

/// Leaves out hours with neither open minutes nor revenue, which the API may add as padding.
fn build_hours(history: &History, data: &PeriodData, date: NaiveDate) -> Vec<Value> {
    let midnight = history.to_instant(date, 0);
    let hours = (0..48).map(|hour| {
        let revenue =
            data.sum_revenue(|booking| (booking.starts_at - midnight).num_hours() == hour);
        merge(
            json!({"from": date, "to": date, "hour": hour, "revenueCents": revenue}),
            data.measure_occupancy(|minute| minute.hour == hour),
        )
    });
    hours.filter(has_open_minutes_or_revenue).collect()
}

pub fn has_open_minutes_or_revenue(figures: &Value) -> bool {
    figures["openMinutes"] != 0 || figures["revenueCents"] != 0
}

fn build_heatmap(data: &PeriodData) -> Vec<Value> {
    let mut cells: BTreeMap<(u32, i64), Vec<&OpenMinute>> = BTreeMap::new();
    for minute in &data.minutes {
        let weekday = minute.date.weekday().num_days_from_sunday();
        cells
            .entry((weekday, minute.hour))
            .or_default()
            .push(minute);
    }
    let to_cell = |((weekday, hour), minutes)| {
        merge(
            json!({"weekday": weekday, "hour": hour}),
            to_occupancy(minutes),
        )
    };
    cells.into_iter().map(to_cell).collect()
}

fn rank_hours(heatmap: &[Value]) -> (Vec<Value>, Vec<Value>) {
    let get_rate = |cell: &Value| cell["occupancyRate"].as_f64().unwrap();
    let mut top_hours = sort_by_fields(heatmap.to_vec(), &["bookedMinutes"]);
    top_hours.sort_by(|left, right| get_rate(right).total_cmp(&get_rate(left)));
    top_hours.retain(|cell| get_rate(cell) > 0.0);
    top_hours.truncate(5);
    let mut emptiest_hours = sort_by_fields(heatmap.to_vec(), &["openMinutes"]);
    emptiest_hours.sort_by(|left, right| get_rate(left).total_cmp(&get_rate(right)));
    emptiest_hours.retain(|cell| get_rate(cell) < 1.0 && !top_hours.contains(cell));
    emptiest_hours.truncate(5);
    (top_hours, emptiest_hours)
}

fn build_courts(data: &PeriodData, court_ids: &[&String]) -> Vec<Value> {
    let courts = court_ids.iter().map(|&id| {
        merge(
            json!({"courtId": id, "revenueCents": data.sum_revenue(|b| b.court_id == *id)}),
            data.measure_occupancy(|minute| minute.court_id == id),
        )
    });
    let courts = courts.filter(has_open_minutes_or_revenue).collect();
    sort_by_fields(courts, &["revenueCents", "bookedMinutes"])
}

fn build_sports(data: &PeriodData) -> Vec<Value> {
    let names: BTreeSet<&String> = data.bookings.iter().map(|booking| &booking.sport).collect();
    let sports = names.into_iter().map(|sport| {
        let booked_minutes = data.minutes.iter().filter_map(|minute| minute.booking);
        let booked_count = booked_minutes
            .filter(|booking| booking.sport == *sport)
            .count();
        json!({
            "sport": sport,
            "revenueCents": data.sum_revenue(|booking| booking.sport == *sport),
            "bookedMinutes": booked_count,
            "occupancyRate": divide(booked_count, data.minutes.len()),
        })
    });
    let sports = sports.filter(|sport| sport["revenueCents"] != 0 || sport["bookedMinutes"] != 0);
    sort_by_fields(sports.collect(), &["revenueCents", "bookedMinutes"])
}

fn build_top_customers(data: &PeriodData) -> Vec<Value> {
    let ids: BTreeSet<&String> = data
        .bookings
        .iter()
        .map(|booking| &booking.customer_id)
        .collect();
    let customers = ids.into_iter().map(|id| {
        let is_included = |b: &Booking| b.customer_id == *id && b.get_revenue_cents() > 0;
        json!({
            "customerId": id,
            "revenueCents": data.sum_revenue(is_included),
            "bookingCount": data.count(is_included),
        })
    });
    let customers = customers
        .filter(|customer| customer["revenueCents"] != 0)
        .collect();
    sort_by_fields(customers, &["revenueCents", "bookingCount"])
        .into_iter()
        .take(5)
        .collect()
}

fn build_payments(
    history: &History,
    bookings: &[Booking],
    court_ids: &[&String],
    request: &ReportRequest,
) -> Vec<Value> {
    let totals = ["pix", "cash", "card", "other"].map(|method| {
        let payments = history.payments.iter().filter(|payment| {
            let booking = bookings
                .iter()
                .find(|booking| booking.id == payment.booking_id)
                .unwrap();
            payment.method == method
                && (request.from..=request.to).contains(&payment.date)
                && court_ids.contains(&&booking.court_id)
        });
        let amount_cents: i64 = payments.map(|payment| payment.amount_cents).sum();
        json!({"method": method, "amountCents": amount_cents})
    });
    let totals = totals
        .into_iter()
        .filter(|total| total["amountCents"] != 0)
        .collect();
    sort_by_fields(totals, &["amountCents"])
}
