use serde_json::json;

use crate::builders::*;
use crate::support::TestApp;

#[actix_web::test]
async fn new_booking_is_pending_and_unpaid() {
    let (_app, arena) = spawn_facility().await;

    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    assert_fields(
        &booking,
        json!({
            "status": "pending", "paid": false, "businessDate": "2026-03-02", "version": 1,
            "createdBy": arena.owner.id,
        }),
    );
}

#[actix_web::test]
async fn periods_that_break_a_slot_rule_are_refused_with_its_code() {
    let (_app, arena) = spawn_facility().await;
    let cases = [
        ("07:30", "08:30", "outside_opening_hours"),
        ("21:30", "22:30", "outside_opening_hours"),
        ("19:15", "20:15", "slot_misaligned"),
        ("19:00", "19:45", "invalid_duration"),
        ("19:00", "19:00", "invalid_duration"),
        ("19:00", "18:00", "invalid_duration"),
        ("10:00", "14:30", "invalid_duration"),
        ("2026-03-01 19:00", "2026-03-01 20:00", "booking_in_past"),
        (
            "2027-03-02 09:30",
            "2027-03-02 10:00",
            "booking_too_far_ahead",
        ),
    ];

    for (start, end, code) in cases {
        arena
            .post_booking(start, end, json!({}))
            .await
            .expect_problem(422, code);
    }
}

#[actix_web::test]
async fn periods_at_the_limits_are_accepted() {
    let (_app, arena) = spawn_facility().await;
    let periods = [
        ("10:00", "14:00"),
        ("21:30", "22:00"),
        ("2027-03-02 09:00", "2027-03-02 09:30"),
    ];

    for (start, end) in periods {
        arena
            .post_booking(start, end, json!({}))
            .await
            .expect_status(201);
    }
}

#[actix_web::test]
async fn start_with_a_fraction_of_a_second_is_misaligned() {
    let (_app, arena) = spawn_facility().await;

    let fields = json!({"startsAt": "2026-03-02T19:00:00.5-03:00"});
    let response = arena.post_booking("19:00", "20:00", fields).await;

    response.expect_problem(422, "slot_misaligned");
}

#[actix_web::test]
async fn slots_align_to_the_opening_time() {
    let app = TestApp::spawn().await;
    let settings = json!({"openingHours": build_daily_hours("07:30", "22:30"), "slotMinutes": 60});
    let arena = TestFacility::create_with(&app, settings).await;

    arena
        .post_booking("19:00", "20:00", json!({}))
        .await
        .expect_problem(422, "slot_misaligned");
    arena
        .post_booking("19:30", "20:30", json!({}))
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn closed_weekday_cannot_be_booked() {
    let app = TestApp::spawn().await;
    let settings = json!({"openingHours": [{"weekday": 2, "open": "08:00", "close": "22:00"}]});
    let arena = TestFacility::create_with(&app, settings).await;

    let response = arena.post_booking("19:00", "20:00", json!({})).await;

    response.expect_problem(422, "outside_opening_hours");
}

#[actix_web::test]
async fn opening_hours_are_in_the_facility_time_zone() {
    let app = TestApp::spawn().await;
    let arena = TestFacility::create_with(&app, json!({"timezone": "America/Rio_Branco"})).await;

    // 21:00–22:00 in Rio Branco.
    let booking = arena
        .create_booking("23:00", "2026-03-03 00:00", json!({}))
        .await;

    assert_eq!(booking["businessDate"], "2026-03-02");
}

#[actix_web::test]
async fn manager_books_a_slot_that_has_started() {
    let (app, arena) = spawn_facility().await;
    let manager = app.add_manager(&arena.owner, "bia@example.com").await;
    app.clock.set(parse_local_time("09:29"));

    let response = manager
        .post(
            "/bookings",
            arena.build_booking("09:00", "10:00", json!({})),
        )
        .await;

    response.expect_status(201);
}

#[actix_web::test]
async fn manager_cannot_book_a_slot_that_has_ended() {
    let (app, arena) = spawn_facility().await;
    let manager = app.add_manager(&arena.owner, "bia@example.com").await;

    let response = manager
        .post(
            "/bookings",
            arena.build_booking("08:30", "09:00", json!({})),
        )
        .await;

    response.expect_problem(422, "booking_in_past");
}

#[actix_web::test]
async fn owner_records_a_walk_in_of_the_current_business_date_after_midnight() {
    let app = TestApp::spawn().await;
    let settings = json!({"openingHours": build_daily_hours("16:00", "02:00")});
    let arena = TestFacility::create_with(&app, settings).await;
    app.clock.set(parse_local_time("2026-03-03 01:00"));

    let booking = arena.create_booking("20:00", "21:00", json!({})).await;

    assert_eq!(booking["businessDate"], "2026-03-02");
}

#[actix_web::test]
async fn queued_booking_is_judged_when_it_was_entered() {
    let (app, arena) = spawn_facility().await;
    let entered_at = format_local_time("09:00");
    app.clock.set(parse_local_time("2026-03-05 09:00"));

    let booking = arena
        .create_booking("19:00", "20:00", json!({"clientCreatedAt": entered_at}))
        .await;

    let entry = &arena.get_booking(&booking).await["history"][0];
    assert_eq!(entry["createdAt"], format_local_time("2026-03-05 09:00"));
    assert_eq!(entry["change"]["clientCreatedAt"], entered_at);
}

#[actix_web::test]
async fn queued_booking_is_judged_at_most_seven_days_back() {
    let (app, arena) = spawn_facility().await;
    app.clock.set(parse_local_time("2026-03-10 09:00"));

    let fields = json!({"clientCreatedAt": format_local_time("09:00")});
    let response = arena.post_booking("19:00", "20:00", fields).await;

    response.expect_problem(422, "booking_in_past");
}

#[actix_web::test]
async fn device_clock_that_runs_ahead_is_ignored() {
    let (_app, arena) = spawn_facility().await;

    let fields = json!({"clientCreatedAt": format_local_time("2026-03-04 09:00")});

    arena
        .post_booking("19:00", "20:00", fields)
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn sport_must_be_one_of_the_court() {
    let (_app, arena) = spawn_facility().await;

    let response = arena
        .post_booking("19:00", "20:00", json!({"sport": "padel"}))
        .await;

    response.expect_problem(422, "sport_not_offered");
}

#[actix_web::test]
async fn inactive_court_cannot_be_booked() {
    let (_app, arena) = spawn_facility().await;
    let court = arena.create_court(json!({"active": false})).await;

    let response = arena
        .post_booking("19:00", "20:00", json!({"courtId": court["id"]}))
        .await;

    response.expect_problem(422, "court_inactive");
}

#[actix_web::test]
async fn invalid_fields_are_named() {
    let (_app, arena) = spawn_facility().await;
    let cases = [
        (json!({"courtId": "quadra-1"}), "courtId", "invalid"),
        (json!({"startsAt": "19:00"}), "startsAt", "invalid"),
        (
            json!({"endsAt": "9999-12-31T23:00:00Z"}),
            "endsAt",
            "out_of_range",
        ),
        (json!({"status": "completed"}), "status", "invalid"),
        (json!({"priceCents": -1}), "priceCents", "out_of_range"),
        (
            json!({"priceCents": i64::MAX}),
            "priceCents",
            "out_of_range",
        ),
        (json!({"note": "x".repeat(501)}), "note", "too_long"),
    ];

    for (overrides, field, code) in cases {
        arena
            .post_booking("19:00", "20:00", overrides)
            .await
            .expect_field_error(field, code);
    }
}
