//! A series created on the test clock's first day is booked until Thursday 2027-04-01.

use chrono::TimeDelta;
use quadrario_server::series::extend_open_series;
use serde_json::{Value, json};

use super::{
    build_period, build_series_path, create_open_series, create_series, format_local_times,
    get_detail, get_games, patch_series,
};
use crate::builders::{TestFacility, collect_field, merge, parse_local_time, spawn_facility};
use crate::support::TestApp;

async fn extend_after_two_weeks(app: &TestApp) {
    app.clock.advance(TimeDelta::weeks(2));
    extend_open_series(&app.state).await.unwrap();
}

async fn collect_april_2027(facility: &TestFacility, series: &Value, field: &str) -> Value {
    collect_field(
        &get_detail(facility, series, "2027-04").await["bookings"],
        field,
    )
}

#[actix_web::test]
async fn open_series_holds_its_slot_on_the_last_bookable_thursday() {
    let (app, facility) = spawn_facility().await;
    create_open_series(&facility).await;
    app.clock.set(parse_local_time("2026-09-03 09:00"));
    app.run_jobs().await;

    let response = facility
        .post_booking("2027-09-02 19:00", "2027-09-02 20:00", json!({}))
        .await;

    response.expect_problem(409, "slot_conflict");
}

#[actix_web::test]
async fn extension_follows_the_edited_schedule() {
    let (app, facility) = spawn_facility().await;
    let series = create_open_series(&facility).await;
    let games = get_games(&facility, &series).await;
    let friday = build_period("2026-03-13 20:00", "2026-03-13 21:00");
    patch_series(&facility, &series, &games[1], friday)
        .await
        .expect_status(200);

    extend_after_two_weeks(&app).await;

    let expected = format_local_times(["2027-04-02 20:00", "2027-04-09 20:00", "2027-04-16 20:00"]);
    assert_eq!(
        collect_april_2027(&facility, &series, "startsAt").await,
        expected
    );
}

#[actix_web::test]
async fn extension_keeps_the_price_of_the_series() {
    let (app, facility) = spawn_facility().await;
    let series = create_open_series(&facility).await;
    facility
        .create_price_rule(json!({"pricePerHourCents": 12_000}))
        .await;

    extend_after_two_weeks(&app).await;

    let prices = collect_april_2027(&facility, &series, "priceCents").await;
    assert_eq!(prices, json!([10_000, 10_000, 10_000]));
}

#[actix_web::test]
async fn extension_stops_at_the_end_date() {
    let (app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({"endDate": "2027-04-08"})).await;

    extend_after_two_weeks(&app).await;

    let dates = collect_april_2027(&facility, &series, "businessDate").await;
    assert_eq!(dates, json!(["2027-04-01", "2027-04-08"]));
}

#[actix_web::test]
async fn ended_series_is_not_extended() {
    let (app, facility) = spawn_facility().await;
    let series = create_open_series(&facility).await;
    facility
        .owner
        .post(&build_series_path(&series, "/end"), json!({}))
        .await
        .expect_status(200);

    extend_after_two_weeks(&app).await;

    assert_eq!(
        collect_april_2027(&facility, &series, "id").await,
        json!([])
    );
}

#[actix_web::test]
async fn older_series_keeps_the_dates_that_it_shares_with_a_newer_one() {
    let (app, facility) = spawn_facility().await;
    let older = create_series(&facility, json!({"endDate": null, "intervalWeeks": 2})).await;
    create_open_series(&facility).await;

    extend_after_two_weeks(&app).await;

    let dates = collect_april_2027(&facility, &older, "businessDate").await;
    assert_eq!(dates, json!(["2027-04-01", "2027-04-15"]));
}

#[actix_web::test]
async fn two_workers_extend_200_open_series_without_duplicates() {
    let app = TestApp::spawn().await;
    let second_instance = app.spawn_instance(&[]);
    // Starting on the last bookable Monday gives each series six occurrences instead of 58.
    for _ in 0..10 {
        let facility = TestFacility::create(&app).await;
        for slot_index in 0..20 {
            let starts_at =
                parse_local_time("2027-03-01 08:00") + TimeDelta::minutes(30 * slot_index);
            let period =
                json!({"startsAt": starts_at, "endsAt": starts_at + TimeDelta::minutes(30)});
            create_series(&facility, merge(period, json!({"endDate": null}))).await;
        }
    }
    app.clock.advance(TimeDelta::weeks(2));

    let workers = (
        extend_open_series(&app.state),
        extend_open_series(&second_instance.state),
    );
    tokio::try_join!(workers.0, workers.1).unwrap();

    let counts: Vec<(i64, i64, i32)> = sqlx::query_as(
        "SELECT count(*), count(DISTINCT bookings.business_date), max(cardinality(skipped_dates))
         FROM bookings JOIN booking_series ON booking_series.id = series_id GROUP BY series_id",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap();
    assert_eq!(counts, vec![(8, 8, 0); 200]);
}
