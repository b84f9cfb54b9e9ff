use serde_json::{Value, json};

use crate::builders::{
    TestFacility, assert_fields, build_cancellation, build_daily_hours, build_path, collect_field,
    parse_local_time, spawn_facility,
};
use crate::support::TestApp;

async fn get_report(facility: &TestFacility, from: &str, to: &str) -> Value {
    facility
        .owner
        .get(&format!("/reports?from={from}&to={to}"))
        .await
        .expect_status(200)
}

async fn spawn_facility_with_hours(open: &str, close: &str) -> (TestApp, TestFacility) {
    let app = TestApp::spawn().await;
    let overrides = json!({"openingHours": build_daily_hours(open, close)});
    let facility = TestFacility::create_with(&app, overrides).await;
    (app, facility)
}

async fn create_completed_booking(facility: &TestFacility, start: &str, end: &str) {
    let booking = facility.create_confirmed_booking(start, end).await;
    facility
        .update_booking(&booking, json!({"status": "completed"}))
        .await;
}

#[actix_web::test]
async fn occupancy_counts_confirmed_bookings_and_revenue_only_completed_ones() {
    let (_app, facility) = spawn_facility_with_hours("10:00", "20:00").await;
    for day in 2..=8 {
        let [start, middle, end] = [10, 11, 12].map(|hour| format!("2026-03-0{day} {hour}:00"));
        create_completed_booking(&facility, &start, &middle).await;
        facility.create_confirmed_booking(&middle, &end).await;
    }

    let report = get_report(&facility, "2026-03-02", "2026-03-08").await;

    let expected = json!({
        "openMinutes": 70 * 60, "bookedMinutes": 14 * 60, "occupancyRate": 0.2,
        "revenueCents": 70_000,
    });
    assert_fields(&report, expected);
}

#[actix_web::test]
async fn game_at_2200_on_the_31st_is_in_that_month() {
    let (_app, facility) = spawn_facility_with_hours("08:00", "23:00").await;

    create_completed_booking(&facility, "2026-03-31 22:00", "2026-03-31 23:00").await;

    assert_eq!(
        get_report(&facility, "2026-03-01", "2026-03-31").await["revenueCents"],
        10_000
    );
    assert_eq!(
        get_report(&facility, "2026-04-01", "2026-04-30").await["revenueCents"],
        0
    );
}

#[actix_web::test]
async fn game_after_midnight_is_on_the_date_when_the_hours_began() {
    let (_app, facility) = spawn_facility_with_hours("16:00", "02:00").await;
    create_completed_booking(&facility, "2026-03-07 00:30", "2026-03-07 01:00").await;

    let friday = get_report(&facility, "2026-03-06", "2026-03-06").await;

    assert_eq!(friday["revenueCents"], 5_000);
    assert_fields(
        &friday["topHours"][0],
        json!({"weekday": 5, "hour": 24, "occupancyRate": 0.5}),
    );
}

#[actix_web::test]
async fn changing_the_hours_leaves_earlier_dates_as_they_were() {
    let (app, facility) = spawn_facility().await;
    app.clock.set(parse_local_time("2026-03-04 12:00"));
    let change = json!({"openingHours": build_daily_hours("18:00", "22:00")});
    facility
        .owner
        .patch("/facility", change)
        .await
        .expect_status(200);

    let report = get_report(&facility, "2026-03-03", "2026-03-04").await;

    assert_eq!(
        collect_field(&report["subPeriods"], "openMinutes"),
        json!([14 * 60, 4 * 60])
    );
}

#[actix_web::test]
async fn inactive_court_keeps_its_revenue_and_has_no_occupancy() {
    let (_app, facility) = spawn_facility().await;
    create_completed_booking(&facility, "2026-03-03 19:00", "2026-03-03 20:00").await;
    let court_path = build_path("/courts", &facility.court);
    facility
        .owner
        .patch(&court_path, json!({"active": false}))
        .await
        .expect_status(200);

    let report = get_report(&facility, "2026-03-03", "2026-03-03").await;

    let expected = json!({"revenueCents": 10_000, "bookedMinutes": 0, "occupancyRate": null});
    assert_fields(&report, expected);
}

#[actix_web::test]
async fn week_in_progress_is_compared_with_the_same_part_of_the_previous_week() {
    let (app, facility) = spawn_facility().await;
    create_completed_booking(&facility, "2026-03-04 10:00", "2026-03-04 11:00").await;
    create_completed_booking(&facility, "2026-03-04 19:00", "2026-03-04 21:00").await;
    create_completed_booking(&facility, "2026-03-09 10:00", "2026-03-09 11:30").await;
    app.clock.set(parse_local_time("2026-03-11 12:10"));

    let comparison = &get_report(&facility, "2026-03-09", "2026-03-15").await["comparison"];

    let open_minutes = (14 + 14 + 4) * 60;
    assert_fields(
        &comparison["current"],
        json!({"to": "2026-03-11", "revenueCents": 15_000, "openMinutes": open_minutes}),
    );
    assert_fields(
        &comparison["previous"],
        json!({"to": "2026-03-04", "revenueCents": 10_000, "openMinutes": open_minutes}),
    );
}

#[actix_web::test]
async fn kept_deposit_is_money_received_and_reduces_the_loss() {
    let (_app, facility) = spawn_facility().await;
    let booking = facility.create_confirmed_booking("19:00", "20:00").await;
    let booking = facility.create_payment(&booking, 3_000).await;
    facility
        .update_booking(
            &booking,
            build_cancellation(json!({"depositOutcome": "kept"})),
        )
        .await;

    let report = get_report(&facility, "2026-03-02", "2026-03-02").await;

    let expected = json!({
        "revenueCents": 0, "lateCancellationLossCents": 7_000,
        "payments": [{"method": "pix", "amountCents": 3_000}],
    });
    assert_fields(&report, expected);
}

#[actix_web::test]
async fn reversed_period_and_one_over_three_years_are_refused() {
    let (_app, facility) = spawn_facility().await;

    for to in ["2026-03-01", "2029-03-02"] {
        let response = facility
            .owner
            .get(&format!("/reports?from=2026-03-02&to={to}"))
            .await;

        response.expect_field_error("to", "out_of_range");
    }
}

#[actix_web::test]
async fn another_facilitys_court_is_not_found() {
    let (app, facility) = spawn_facility().await;
    let other_facility = TestFacility::create(&app).await;
    let court_id = other_facility.court["id"].as_str().unwrap();

    let path = format!("/reports?from=2026-03-02&to=2026-03-02&courtId={court_id}");

    facility
        .owner
        .get(&path)
        .await
        .expect_problem(404, "not_found");
}

#[actix_web::test]
async fn manager_is_refused() {
    let (app, facility) = spawn_facility().await;
    let manager = app.add_manager(&facility.owner, "bia@example.com").await;

    let response = manager.get("/reports?from=2026-03-02&to=2026-03-02").await;

    response.expect_problem(403, "forbidden");
}
