use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::builders::{
    TestFacility, assert_fields, build_path, collect_field, format_local_time, merge,
    parse_local_time, spawn_facility,
};

fn build_closure(facility: &TestFacility, start: &str, end: &str, overrides: Value) -> Value {
    let closure = json!({
        "id": Uuid::new_v4(), "courtIds": [facility.court["id"]], "reason": "Chuva",
        "startsAt": format_local_time(start), "endsAt": format_local_time(end),
    });
    merge(closure, overrides)
}

async fn create_closure(
    facility: &TestFacility,
    start: &str,
    end: &str,
    overrides: Value,
) -> Value {
    let request = build_closure(facility, start, end, overrides);
    facility
        .owner
        .post("/court-closures", request)
        .await
        .expect_status(201)
}

async fn lift_closure(facility: &TestFacility, closure: &Value) -> Value {
    let path = format!("{}/lift", build_path("/court-closures", closure));
    facility
        .owner
        .post(&path, json!({}))
        .await
        .expect_status(200)
}

async fn get_detail(facility: &TestFacility, closure: &Value) -> Value {
    facility
        .owner
        .get(&build_path("/court-closures", closure))
        .await
        .expect_status(200)
}

/// The local start and end of each block that `closure` holds today, in order.
async fn get_blocked_periods(facility: &TestFacility, closure: &Value) -> Vec<String> {
    let format_time = |instant: &Value| {
        let instant = chrono::DateTime::parse_from_rfc3339(instant.as_str().unwrap()).unwrap();
        instant
            .with_timezone(&chrono_tz::America::Sao_Paulo)
            .format("%H:%M")
    };
    let schedule = facility.get_schedule("2026-03-02", "2026-03-02").await;
    let blocks = schedule["blocks"].as_array().unwrap().iter();
    let mut periods: Vec<_> = blocks
        .filter(|block| block["closureId"] == closure["id"])
        .map(|block| {
            format!(
                "{}-{}",
                format_time(&block["startsAt"]),
                format_time(&block["endsAt"])
            )
        })
        .collect();
    periods.sort();
    periods
}

/// Books the half hours from 10:00 to 20:00, all inside the cancellation notice.
async fn create_twenty_bookings(facility: &TestFacility) {
    for slot_index in 0..20 {
        let starts_at = parse_local_time("10:00") + TimeDelta::minutes(30 * slot_index);
        let period = json!({"startsAt": starts_at, "endsAt": starts_at + TimeDelta::minutes(30)});
        facility.create_booking("10:00", "10:30", period).await;
    }
}

#[actix_web::test]
async fn closure_over_20_bookings_is_one_transaction_and_one_alert() {
    let (_app, facility) = spawn_facility().await;
    create_twenty_bookings(&facility).await;
    let snapshot = facility.get_snapshot().await;

    create_closure(&facility, "10:00", "22:00", json!({})).await;

    let changes = facility.get_changes(&snapshot).await;
    assert_eq!(
        changes["revision"],
        snapshot["revision"].as_i64().unwrap() + 1
    );
    assert_eq!(
        collect_field(&changes["bookings"], "status"),
        json!(vec!["cancelled"; 20])
    );
    assert_eq!(
        collect_field(&changes["notifications"], "bookingCount"),
        json!([20])
    );
}

#[actix_web::test]
async fn closure_over_20_bookings_gives_no_customer_a_warning() {
    let (_app, facility) = spawn_facility().await;
    create_twenty_bookings(&facility).await;

    create_closure(&facility, "10:00", "22:00", json!({})).await;

    let expected = json!({"cancellationCount": 0, "recentIncidentDates": []});
    assert_fields(&facility.get_customer(&facility.customer).await, expected);
}

#[actix_web::test]
async fn booking_is_cancelled_by_the_facility_with_the_reason() {
    let (_app, facility) = spawn_facility().await;
    let booking = facility.create_confirmed_booking("19:00", "20:00").await;

    create_closure(&facility, "18:00", "22:00", json!({})).await;

    let expected =
        json!({"cancellationSource": "facility", "cancelReason": "Chuva", "lateCancel": false});
    assert_fields(&facility.get_booking(&booking).await, expected);
}

#[actix_web::test]
async fn preview_lists_only_the_open_bookings_that_overlap_the_chosen_courts() {
    let (_app, facility) = spawn_facility().await;
    let covered_court = facility.create_court(json!({"name": "Coberta"})).await;
    let overlapping = facility.create_booking("17:30", "18:30", json!({})).await;
    facility.create_booking("21:00", "22:00", json!({})).await;
    facility
        .create_booking("19:00", "20:00", json!({"courtId": covered_court["id"]}))
        .await;

    let request = build_closure(&facility, "18:00", "21:00", json!({}));
    let preview = facility
        .owner
        .post("/court-closures/preview", request)
        .await
        .expect_status(200);

    assert_eq!(preview["bookings"], json!([overlapping]));
}

#[actix_web::test]
async fn free_time_is_blocked_around_finished_games_and_existing_blocks() {
    let (_app, facility) = spawn_facility().await;
    let game = facility.create_confirmed_booking("15:00", "16:00").await;
    facility
        .update_booking(&game, json!({"status": "completed"}))
        .await;
    facility.create_confirmed_booking("17:00", "18:00").await;
    facility.create_block("19:00", "20:00").await;

    let closure = create_closure(&facility, "14:00", "22:00", json!({})).await;

    let expected = ["14:00-15:00", "16:00-19:00", "20:00-22:00"];
    assert_eq!(get_blocked_periods(&facility, &closure).await, expected);
}

#[actix_web::test]
async fn closure_over_a_deposit_needs_its_outcome_and_otherwise_changes_nothing() {
    let (_app, facility) = spawn_facility().await;
    let booking = facility.create_confirmed_booking("19:00", "20:00").await;
    facility.create_payment(&booking, 3_000).await;

    let request = build_closure(&facility, "18:00", "22:00", json!({}));
    let response = facility.owner.post("/court-closures", request).await;

    response.expect_field_error("depositOutcome", "required");
    assert_eq!(facility.get_booking(&booking).await["status"], "confirmed");
}

#[actix_web::test]
async fn detail_shows_whether_a_deposit_was_refunded_or_kept() {
    let (_app, facility) = spawn_facility().await;
    for (start, end, outcome, expected) in [
        (
            "18:00",
            "19:00",
            "refunded",
            json!({"paidCents": 0, "refundedCents": 3_000}),
        ),
        (
            "20:00",
            "21:00",
            "kept",
            json!({"paidCents": 3_000, "refundedCents": 0}),
        ),
    ] {
        let booking = facility.create_confirmed_booking(start, end).await;
        facility.create_payment(&booking, 3_000).await;

        let closure =
            create_closure(&facility, start, end, json!({"depositOutcome": outcome})).await;

        assert_fields(
            &get_detail(&facility, &closure).await["bookings"][0],
            expected,
        );
    }
}

#[actix_web::test]
async fn repeated_closure_writes_nothing() {
    let (_app, facility) = spawn_facility().await;
    facility.create_confirmed_booking("19:00", "20:00").await;
    let request = build_closure(&facility, "18:00", "22:00", json!({}));
    let closure = facility
        .owner
        .post("/court-closures", request.clone())
        .await
        .expect_status(201);
    let snapshot = facility.get_snapshot().await;

    let repeated = facility
        .owner
        .post("/court-closures", request)
        .await
        .expect_status(200);

    assert_eq!(repeated, closure);
    assert_eq!(
        facility.get_snapshot().await["revision"],
        snapshot["revision"]
    );
}

#[actix_web::test]
async fn lifting_frees_the_slots_and_keeps_the_cancellations() {
    let (_app, facility) = spawn_facility().await;
    let booking = facility.create_confirmed_booking("19:00", "20:00").await;
    let closure = create_closure(&facility, "18:00", "22:00", json!({})).await;

    lift_closure(&facility, &closure).await;

    assert_eq!(facility.get_booking(&booking).await["status"], "cancelled");
    facility
        .post_booking("19:00", "20:00", json!({}))
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn lifting_keeps_the_elapsed_hours_blocked() {
    let (app, facility) = spawn_facility().await;
    let closure = create_closure(&facility, "14:00", "22:00", json!({})).await;
    app.clock.set(parse_local_time("17:20"));

    lift_closure(&facility, &closure).await;

    assert_eq!(
        get_blocked_periods(&facility, &closure).await,
        ["14:00-17:00"]
    );
}

#[actix_web::test]
async fn repeated_lifting_keeps_the_first_time() {
    let (app, facility) = spawn_facility().await;
    let closure = create_closure(&facility, "18:00", "22:00", json!({})).await;
    let lifted = lift_closure(&facility, &closure).await;
    app.clock.advance(TimeDelta::minutes(1));

    assert_eq!(lift_closure(&facility, &closure).await, lifted);
}

#[actix_web::test]
async fn lifting_keeps_the_time_of_an_overlapping_closure_blocked() {
    let (_app, facility) = spawn_facility().await;
    let rain = create_closure(&facility, "14:00", "20:00", json!({})).await;
    let repair = create_closure(&facility, "18:00", "22:00", json!({"reason": "Manutenção"})).await;

    lift_closure(&facility, &rain).await;

    assert_eq!(
        get_blocked_periods(&facility, &repair).await,
        ["18:00-20:00", "20:00-22:00"]
    );
}

#[actix_web::test]
async fn closures_are_listed_latest_first() {
    let (_app, facility) = spawn_facility().await;
    let holiday =
        create_closure(&facility, "2026-04-21 08:00", "2026-04-21 22:00", json!({})).await;
    let rain = create_closure(&facility, "18:00", "22:00", json!({})).await;

    let closures = facility
        .owner
        .get("/court-closures")
        .await
        .expect_status(200);

    assert_eq!(closures, json!([holiday, rain]));
}

#[actix_web::test]
async fn notified_customer_is_recorded_once() {
    let (_app, facility) = spawn_facility().await;
    facility.create_confirmed_booking("19:00", "20:00").await;
    let closure = create_closure(&facility, "18:00", "22:00", json!({})).await;
    let collection = format!(
        "{}/notified-customers",
        build_path("/court-closures", &closure)
    );

    for _ in 0..2 {
        facility
            .owner
            .put(&build_path(&collection, &facility.customer), json!({}))
            .await
            .expect_status(204);
    }

    let notified_ids =
        get_detail(&facility, &closure).await["closure"]["notifiedCustomerIds"].take();
    assert_eq!(notified_ids, json!([facility.customer["id"]]));
}

#[actix_web::test]
async fn period_outside_the_limits_names_its_field() {
    let (_app, facility) = spawn_facility().await;
    for (start, end, field) in [
        ("18:00", "18:00", "endsAt"),
        ("18:00", "2026-05-03 18:30", "endsAt"),
        ("2026-02-23 08:30", "18:00", "startsAt"),
        ("2027-03-02 09:30", "2027-03-02 18:00", "startsAt"),
    ] {
        let request = build_closure(&facility, start, end, json!({}));

        let response = facility.owner.post("/court-closures", request).await;

        response.expect_field_error(field, "out_of_range");
    }
}

#[actix_web::test]
async fn court_of_another_facility_cannot_be_closed() {
    let (app, facility) = spawn_facility().await;
    let other_facility = TestFacility::create(&app).await;

    let request = build_closure(&other_facility, "18:00", "22:00", json!({}));

    facility
        .owner
        .post("/court-closures", request)
        .await
        .expect_problem(404, "not_found");
}
