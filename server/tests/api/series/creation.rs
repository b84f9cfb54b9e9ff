use chrono::{DateTime, TimeZone, Utc};
use chrono_tz::Tz;
use quadrario_server::facility::model::BRAZILIAN_TIMEZONES;
use serde_json::json;
use uuid::Uuid;

use super::{build_series, create_series, get_games};
use crate::builders::{
    TestFacility, assert_fields, build_cancellation, build_daily_hours, collect_field,
    parse_local_time, spawn_facility,
};
use crate::support::TestApp;

#[actix_web::test]
async fn series_books_a_confirmed_priced_game_every_week() {
    let (_app, facility) = spawn_facility().await;

    let series = create_series(&facility, json!({})).await;

    let bookings = facility.get_schedule("2026-03-01", "2026-04-30").await["bookings"].take();
    let expected_dates = json!(["2026-03-05", "2026-03-12", "2026-03-19", "2026-03-26"]);
    assert_eq!(collect_field(&bookings, "businessDate"), expected_dates);
    for booking in bookings.as_array().unwrap() {
        let expected =
            json!({"seriesId": series["id"], "status": "confirmed", "priceCents": 10_000});
        assert_fields(booking, expected);
    }
}

#[actix_web::test]
async fn fortnightly_series_books_every_other_week() {
    let (_app, facility) = spawn_facility().await;

    let series = create_series(&facility, json!({"intervalWeeks": 2})).await;

    let games = get_games(&facility, &series).await;
    assert_eq!(
        collect_field(&games, "businessDate"),
        json!(["2026-03-05", "2026-03-19"])
    );
}

#[actix_web::test]
async fn thursday_night_series_stays_on_thursdays_in_every_brazilian_zone() {
    let app = TestApp::spawn().await;
    for timezone in BRAZILIAN_TIMEZONES {
        let settings =
            json!({"timezone": timezone, "openingHours": build_daily_hours("08:00", "23:00")});
        let facility = TestFacility::create_with(&app, settings).await;
        let build_instant = |hour| {
            timezone
                .with_ymd_and_hms(2026, 3, 5, hour, 0, 0)
                .unwrap()
                .to_utc()
        };
        let period = json!({"startsAt": build_instant(22), "endsAt": build_instant(23)});

        let series = create_series(&facility, period).await;

        let format_start = |game: &serde_json::Value, timezone: Tz| {
            let starts_at: DateTime<Utc> = game["startsAt"].as_str().unwrap().parse().unwrap();
            let local_start = starts_at.with_timezone(&timezone).format("%a %H:%M");
            format!("{} {local_start}", game["businessDate"].as_str().unwrap())
        };
        let games = get_games(&facility, &series).await;
        let starts: Vec<_> = games
            .as_array()
            .unwrap()
            .iter()
            .map(|game| format_start(game, timezone))
            .collect();
        let expected = ["05", "12", "19", "26"].map(|day| format!("2026-03-{day} Thu 22:00"));
        assert_eq!(starts, expected, "{timezone}");
    }
}

#[actix_web::test]
async fn taken_dates_are_skipped() {
    let (_app, facility) = spawn_facility().await;
    facility
        .create_confirmed_booking("2026-03-12 19:30", "2026-03-12 20:30")
        .await;
    facility
        .create_block("2026-03-26 08:00", "2026-03-26 22:00")
        .await;

    let series = create_series(&facility, json!({})).await;

    assert_eq!(series["skippedDates"], json!(["2026-03-12", "2026-03-26"]));
    let games = get_games(&facility, &series).await;
    assert_eq!(
        collect_field(&games, "businessDate"),
        json!(["2026-03-05", "2026-03-19"])
    );
}

#[actix_web::test]
async fn preview_lists_taken_dates_for_a_customer_who_is_not_saved_yet() {
    let (_app, facility) = spawn_facility().await;
    facility
        .create_confirmed_booking("2026-03-12 19:00", "2026-03-12 20:00")
        .await;
    let request = build_series(&facility, json!({"customerId": Uuid::new_v4()}));

    let preview = facility
        .owner
        .post("/booking-series/preview", request)
        .await
        .expect_status(200);

    let free_dates = ["2026-03-05", "2026-03-19", "2026-03-26"];
    assert_eq!(
        preview,
        json!({"dates": free_dates, "skippedDates": ["2026-03-12"]})
    );
}

#[actix_web::test]
async fn series_with_no_free_date_is_refused() {
    let (_app, facility) = spawn_facility().await;
    facility
        .create_block("2026-03-05 08:00", "2026-03-27 08:00")
        .await;

    let response = facility
        .owner
        .post("/booking-series", build_series(&facility, json!({})))
        .await;

    response.expect_problem(409, "slot_conflict");
}

#[actix_web::test]
async fn repeated_creation_writes_nothing() {
    let (_app, facility) = spawn_facility().await;
    let request = build_series(&facility, json!({}));
    let series = facility
        .owner
        .post("/booking-series", request.clone())
        .await
        .expect_status(201);
    let snapshot = facility.get_snapshot().await;

    let repeated = facility
        .owner
        .post("/booking-series", request)
        .await
        .expect_status(200);

    assert_eq!(repeated, series);
    assert_eq!(
        facility.get_snapshot().await["revision"],
        snapshot["revision"]
    );
}

#[actix_web::test]
async fn preview_of_a_stored_series_does_not_conflict_with_its_own_games() {
    let (_app, facility) = spawn_facility().await;
    let request = build_series(&facility, json!({}));
    facility
        .owner
        .post("/booking-series", request.clone())
        .await
        .expect_status(201);

    let preview = facility
        .owner
        .post("/booking-series/preview", request)
        .await
        .expect_status(200);

    assert_eq!(preview["skippedDates"], json!([]));
}

#[actix_web::test]
async fn series_makes_one_alert() {
    let (_app, facility) = spawn_facility().await;

    create_series(&facility, json!({})).await;

    let notifications = facility.get_snapshot().await["notifications"].take();
    assert_eq!(collect_field(&notifications, "bookingCount"), json!([4]));
}

#[actix_web::test]
async fn cancelling_the_second_of_four_leaves_three() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;

    facility
        .update_booking(&games[1], build_cancellation(json!({})))
        .await;

    let statuses = collect_field(&get_games(&facility, &series).await, "status");
    assert_eq!(
        statuses,
        json!(["confirmed", "cancelled", "confirmed", "confirmed"])
    );
}

#[actix_web::test]
async fn customer_total_counts_only_the_games_that_have_started() {
    let (app, facility) = spawn_facility().await;
    create_series(&facility, json!({})).await;

    app.clock.set(parse_local_time("2026-03-12 19:01"));
    app.run_jobs().await;

    assert_eq!(
        facility.get_customer(&facility.customer).await["bookingCount"],
        2
    );
}

#[actix_web::test]
async fn invalid_recurrence_names_its_field() {
    let (_app, facility) = spawn_facility().await;
    for (field, value) in [
        ("endDate", json!("2026-03-04")),
        ("intervalWeeks", json!(3)),
    ] {
        let request = build_series(&facility, json!({field: value}));

        let response = facility.owner.post("/booking-series", request).await;

        response.expect_field_error(field, "out_of_range");
    }
}

#[actix_web::test]
async fn series_is_not_stored_at_an_unexpected_price() {
    let (_app, facility) = spawn_facility().await;
    let request = build_series(&facility, json!({"expectedPriceCents": 8_000}));

    facility
        .owner
        .post("/booking-series", request)
        .await
        .expect_problem(409, "price_changed");
}

#[actix_web::test]
async fn manager_cannot_override_the_price() {
    let (app, facility) = spawn_facility().await;
    let manager = app.add_manager(&facility.owner, "bia@example.com").await;

    let response = manager
        .post(
            "/booking-series",
            build_series(&facility, json!({"priceCents": 1})),
        )
        .await;

    response.expect_problem(403, "forbidden");
}

#[actix_web::test]
async fn series_cannot_reference_a_customer_of_another_facility() {
    let (app, facility) = spawn_facility().await;
    let other_facility = TestFacility::create(&app).await;
    let request = build_series(
        &facility,
        json!({"customerId": other_facility.customer["id"]}),
    );

    facility
        .owner
        .post("/booking-series", request)
        .await
        .expect_problem(404, "not_found");
}
