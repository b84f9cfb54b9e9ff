use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::builders::*;

const STATUSES: [&str; 5] = ["pending", "confirmed", "completed", "cancelled", "no_show"];

fn build_status_change(status: &str) -> Value {
    if status == "cancelled" {
        build_cancellation(json!({}))
    } else {
        json!({"status": status})
    }
}

async fn create_booking_with_status(arena: &TestFacility, status: &str) -> Value {
    let court = arena.create_court(json!({})).await;
    let initial_status = if status == "pending" {
        status
    } else {
        "confirmed"
    };
    let fields = json!({"courtId": court["id"], "status": initial_status});
    let booking = arena.create_booking("19:00", "20:00", fields).await;
    if status == initial_status {
        booking
    } else {
        arena
            .update_booking(&booking, build_status_change(status))
            .await
    }
}

#[actix_web::test]
async fn only_the_listed_transitions_are_allowed() {
    let (_app, arena) = spawn_facility().await;
    let mut allowed_transitions = Vec::new();

    for from in STATUSES {
        for to in STATUSES {
            let booking = create_booking_with_status(&arena, from).await;
            let response = patch_booking(&arena.owner, &booking, build_status_change(to)).await;
            if response.status == 200 {
                allowed_transitions.push((from, to));
            } else {
                response.expect_problem(409, "invalid_status_transition");
            }
        }
    }

    let expected = [
        ("pending", "confirmed"),
        ("pending", "cancelled"),
        ("pending", "no_show"),
        ("confirmed", "completed"),
        ("confirmed", "cancelled"),
        ("confirmed", "no_show"),
    ];
    assert_eq!(allowed_transitions, expected);
}

#[actix_web::test]
async fn booking_with_an_outcome_cannot_be_moved() {
    let (_app, arena) = spawn_facility().await;

    for status in ["completed", "cancelled", "no_show"] {
        let booking = create_booking_with_status(&arena, status).await;
        let fields = json!({"endsAt": format_local_time("21:00")});
        patch_booking(&arena.owner, &booking, fields)
            .await
            .expect_problem(409, "booking_not_editable");
    }
}

#[actix_web::test]
async fn cancellation_inside_the_notice_period_is_late() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_confirmed_booking("14:00", "15:00").await;

    let booking = arena
        .update_booking(&booking, build_cancellation(json!({})))
        .await;

    assert_fields(
        &booking,
        json!({
            "status": "cancelled", "lateCancel": true, "cancellationSource": "customer",
            "cancelReason": "Imprevisto", "cancelledAt": format_local_time("09:00"),
        }),
    );
}

#[actix_web::test]
async fn cancellation_becomes_late_just_after_the_deadline() {
    let (app, arena) = spawn_facility().await;
    let cancel_new_booking = async || {
        let booking = arena
            .create_confirmed_booking("2026-03-03 09:00", "2026-03-03 10:00")
            .await;
        arena
            .update_booking(&booking, build_cancellation(json!({})))
            .await
    };

    let at_deadline = cancel_new_booking().await;
    app.clock.advance(TimeDelta::seconds(1));
    let after_deadline = cancel_new_booking().await;

    assert_eq!(at_deadline["lateCancel"], false);
    assert_eq!(after_deadline["lateCancel"], true);
}

#[actix_web::test]
async fn cancellation_by_the_facility_is_never_late() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_confirmed_booking("14:00", "15:00").await;

    let fields = build_cancellation(json!({"cancellationSource": "facility"}));
    let booking = arena.update_booking(&booking, fields).await;

    assert_eq!(booking["lateCancel"], false);
}

#[actix_web::test]
async fn cancellation_requires_a_reason() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_confirmed_booking("14:00", "15:00").await;

    let response = patch_booking(&arena.owner, &booking, json!({"status": "cancelled"})).await;

    response.expect_field_error("cancelReason", "required");
}

#[actix_web::test]
async fn status_and_payment_of_an_earlier_date_can_still_change() {
    let (app, arena) = spawn_facility().await;
    let booking = arena.create_confirmed_booking("19:00", "20:00").await;
    app.clock.advance(TimeDelta::days(40));

    let booking = arena
        .update_booking(&booking, json!({"status": "no_show", "paid": true}))
        .await;

    assert_fields(&booking, json!({"status": "no_show", "paid": true}));
}
