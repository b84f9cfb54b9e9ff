//! The expected lists of a report.

use std::cmp::Reverse;
use std::collections::{BTreeMap, BTreeSet};

use chrono::{Datelike, NaiveDate};
use serde_json::{Value, json};

use super::ReportRequest;
use super::period_data::{Booking, OpenMinute, PeriodData, divide, to_occupancy};
use crate::builders::merge;
use crate::reports::scenario::History;

/// A stable sort, highest first.
fn sort_by_fields(mut rows: Vec<Value>, fields: &[&str]) -> Vec<Value> {
    rows.sort_by_key(|row| {
        Reverse(Vec::from_iter(
            fields.iter().map(|field| row[field].as_i64()),
        ))
    });
    rows
}

pub fn build_sub_periods(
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

pub fn build_heatmap(data: &PeriodData) -> Vec<Value> {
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

pub fn rank_hours(heatmap: &[Value]) -> (Vec<Value>, Vec<Value>) {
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

pub fn build_courts(data: &PeriodData, court_ids: &[&String]) -> Vec<Value> {
    let courts = court_ids.iter().map(|&id| {
        merge(
            json!({"courtId": id, "revenueCents": data.sum_revenue(|b| b.court_id == *id)}),
            data.measure_occupancy(|minute| minute.court_id == id),
        )
    });
    let courts = courts.filter(has_open_minutes_or_revenue).collect();
    sort_by_fields(courts, &["revenueCents", "bookedMinutes"])
}

pub fn build_sports(data: &PeriodData) -> Vec<Value> {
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

pub fn build_top_customers(data: &PeriodData) -> Vec<Value> {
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

pub fn build_payments(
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
