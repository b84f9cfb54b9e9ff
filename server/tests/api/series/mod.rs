//! The test clock starts on Monday 2026-03-02. March has Thursdays on 5, 12, 19 and 26.

mod creation;
mod ending;
mod extension;
mod month;
mod pricing;
mod update;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::builders::{TestFacility, build_path, format_local_time, merge};
use crate::support::TestResponse;

/// Thursdays from 19:00 to 20:00, four times.
fn build_series(facility: &TestFacility, overrides: Value) -> Value {
    let end_date = json!({"endDate": "2026-03-26"});
    facility.build_booking(
        "2026-03-05 19:00",
        "2026-03-05 20:00",
        merge(end_date, overrides),
    )
}

async fn create_series(facility: &TestFacility, overrides: Value) -> Value {
    let request = build_series(facility, overrides);
    facility
        .owner
        .post("/booking-series", request)
        .await
        .expect_status(201)
}

async fn create_open_series(facility: &TestFacility) -> Value {
    create_series(facility, json!({"endDate": null})).await
}

fn build_series_path(series: &Value, suffix: &str) -> String {
    format!("{}{suffix}", build_path("/booking-series", series))
}

async fn get_detail(facility: &TestFacility, series: &Value, month: &str) -> Value {
    let path = build_series_path(series, &format!("?month={month}"));
    facility.owner.get(&path).await.expect_status(200)
}

/// The series' bookings in March 2026, by start time.
async fn get_games(facility: &TestFacility, series: &Value) -> Value {
    get_detail(facility, series, "2026-03").await["bookings"].take()
}

fn build_period(start: &str, end: &str) -> Value {
    json!({"startsAt": format_local_time(start), "endsAt": format_local_time(end)})
}

fn build_update(from_booking: &Value, fields: Value) -> Value {
    merge(
        json!({"requestId": Uuid::new_v4(), "fromBookingId": from_booking["id"]}),
        fields,
    )
}

async fn patch_series(
    facility: &TestFacility,
    series: &Value,
    from_booking: &Value,
    fields: Value,
) -> TestResponse {
    facility
        .owner
        .patch(
            &build_series_path(series, ""),
            build_update(from_booking, fields),
        )
        .await
}

async fn update_series(
    facility: &TestFacility,
    series: &Value,
    from_booking: &Value,
    fields: Value,
) -> Value {
    patch_series(facility, series, from_booking, fields)
        .await
        .expect_status(200)
}

fn format_local_times<const N: usize>(times: [&str; N]) -> Value {
    times.into_iter().map(format_local_time).collect()
}
