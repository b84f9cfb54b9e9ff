use serde_json::json;

use crate::builders::*;
use crate::support::TestApp;

#[actix_web::test]
async fn new_facility_has_the_default_settings() {
    let app = TestApp::spawn().await;
    let user = app.sign_in("ana@example.com").await;

    let facility = user
        .post("/facility", build_facility(json!({})))
        .await
        .expect_status(201);

    assert_fields(
        &facility,
        json!({
            "ownerId": user.id, "timezone": "America/Sao_Paulo", "cancelNoticeHours": 24,
            "reminderMinutes": 120, "pixKey": null,
        }),
    );
}

#[actix_web::test]
async fn repeated_create_returns_the_stored_facility() {
    let (_app, arena) = spawn_facility().await;
    let request = build_facility(json!({"id": arena.facility["id"], "name": "Outro nome"}));

    let facility = arena
        .owner
        .post("/facility", request)
        .await
        .expect_status(200);

    assert_eq!(facility, arena.facility);
}

#[actix_web::test]
async fn member_cannot_create_a_second_facility() {
    let (_app, arena) = spawn_facility().await;

    let response = arena
        .owner
        .post("/facility", build_facility(json!({})))
        .await;

    response.expect_problem(409, "already_member");
}

#[actix_web::test]
async fn update_changes_only_the_sent_fields() {
    let (_app, arena) = spawn_facility().await;
    let fields = json!({"name": "Arena Lua", "pixKey": "pix@example.com"});

    arena
        .owner
        .patch("/facility", fields.clone())
        .await
        .expect_status(200);

    let config = &arena.get_snapshot().await["facilityConfig"];
    assert_eq!(config["facility"], merge(arena.facility, fields));
}

#[actix_web::test]
async fn time_zone_can_change_before_the_first_booking() {
    let (_app, arena) = spawn_facility().await;

    let response = arena
        .owner
        .patch("/facility", json!({"timezone": "America/Manaus"}))
        .await;

    assert_eq!(response.expect_status(200)["timezone"], "America/Manaus");
}

#[actix_web::test]
async fn time_zone_is_fixed_once_a_booking_exists() {
    let (_app, arena) = spawn_facility().await;
    arena.create_booking("19:00", "20:00", json!({})).await;

    let response = arena
        .owner
        .patch("/facility", json!({"timezone": "America/Manaus"}))
        .await;

    response.expect_problem(409, "timezone_locked");
}

#[actix_web::test]
async fn new_opening_hours_apply_to_new_bookings() {
    let (_app, arena) = spawn_facility().await;
    let fields = json!({"openingHours": build_daily_hours("08:00", "18:00")});
    arena
        .owner
        .patch("/facility", fields)
        .await
        .expect_status(200);

    let response = arena.post_booking("19:00", "20:00", json!({})).await;

    response.expect_problem(422, "outside_opening_hours");
}

#[actix_web::test]
async fn booking_left_outside_new_hours_stays_on_the_schedule() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:30", "20:00", json!({})).await;

    let fields = json!({"openingHours": build_daily_hours("08:00", "18:00"), "slotMinutes": 60});
    arena
        .owner
        .patch("/facility", fields)
        .await
        .expect_status(200);

    assert_eq!(
        arena.get_schedule("2026-03-02", "2026-03-02").await["bookings"],
        json!([booking])
    );
}

#[actix_web::test]
async fn booking_left_outside_new_hours_can_still_change_status() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;
    let fields = json!({"openingHours": build_daily_hours("08:00", "18:00")});
    arena
        .owner
        .patch("/facility", fields)
        .await
        .expect_status(200);

    let booking = arena
        .update_booking(&booking, json!({"status": "confirmed"}))
        .await;

    assert_eq!(booking["status"], "confirmed");
}

#[actix_web::test]
async fn invalid_fields_are_named() {
    let app = TestApp::spawn().await;
    let user = app.sign_in("ana@example.com").await;
    let overlapping_hours = json!([
        {"weekday": 5, "open": "16:00", "close": "02:00"},
        {"weekday": 6, "open": "01:00", "close": "12:00"},
    ]);
    let cases = [
        (json!({"name": "  "}), "name", "too_short"),
        (json!({"city": "x".repeat(81)}), "city", "too_long"),
        (json!({"timezone": "Europe/Lisbon"}), "timezone", "invalid"),
        (json!({"timezone": "Santos"}), "timezone", "invalid"),
        (json!({"slotMinutes": 45}), "slotMinutes", "out_of_range"),
        (
            json!({"cancelNoticeHours": 73}),
            "cancelNoticeHours",
            "out_of_range",
        ),
        (json!({"openingHours": []}), "openingHours", "required"),
        (
            json!({"openingHours": overlapping_hours}),
            "openingHours",
            "overlapping_hours",
        ),
        (
            json!({"openingHours": build_daily_hours("08:15", "22:00")}),
            "openingHours[0].open",
            "invalid",
        ),
    ];

    for (overrides, field, code) in cases {
        user.post("/facility", build_facility(overrides))
            .await
            .expect_field_error(field, code);
    }
}
