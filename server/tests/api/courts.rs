use serde_json::{Value, json};

use crate::builders::*;

async fn get_courts(arena: &TestFacility) -> Value {
    arena.get_snapshot().await["facilityConfig"]["courts"].take()
}

#[actix_web::test]
async fn new_court_is_active_and_follows_the_existing_ones() {
    let (_app, arena) = spawn_facility().await;

    let court = arena
        .create_court(json!({"sports": ["padel", "Peteca", "padel"]}))
        .await;

    assert_fields(
        &court,
        json!({"active": true, "sortOrder": 1, "sports": ["padel", "Peteca"]}),
    );
}

#[actix_web::test]
async fn name_length_counts_characters_rather_than_bytes() {
    let (_app, arena) = spawn_facility().await;

    let court = arena.create_court(json!({"name": "ã".repeat(40)})).await;

    assert_eq!(court["name"], "ã".repeat(40));
}

#[actix_web::test]
async fn reordering_puts_unlisted_courts_last() {
    let (_app, arena) = spawn_facility().await;
    let second = arena.create_court(json!({"name": "Quadra 2"})).await;
    let third = arena.create_court(json!({"name": "Quadra 3"})).await;

    let request = json!({"courtIds": [third["id"], second["id"]]});
    arena
        .owner
        .put("/courts/order", request)
        .await
        .expect_status(204);

    let names = collect_field(&get_courts(&arena).await, "name");
    assert_eq!(names, json!(["Quadra 3", "Quadra 2", "Quadra 1"]));
}

#[actix_web::test]
async fn court_with_a_future_booking_cannot_be_deleted() {
    let (_app, arena) = spawn_facility().await;
    arena.create_booking("19:00", "20:00", json!({})).await;

    let response = arena
        .owner
        .delete(&build_path("/courts", &arena.court))
        .await;

    response.expect_problem(409, "court_has_future_bookings");
}

#[actix_web::test]
async fn cancelled_bookings_and_blocks_do_not_prevent_deletion() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;
    arena
        .update_booking(&booking, build_cancellation(json!({})))
        .await;
    arena.create_block("20:00", "21:00").await;

    arena
        .owner
        .delete(&build_path("/courts", &arena.court))
        .await
        .expect_status(204);

    assert_eq!(
        arena.get_schedule("2026-03-02", "2026-03-02").await["blocks"],
        json!([])
    );
}

#[actix_web::test]
async fn deleted_court_keeps_its_name_and_past_bookings() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("08:00", "09:00", json!({})).await;

    arena
        .owner
        .delete(&build_path("/courts", &arena.court))
        .await
        .expect_status(204);

    assert_fields(
        &get_courts(&arena).await[0],
        json!({"name": "Quadra 1", "active": false, "deletedAt": format_local_time("09:00")}),
    );
    assert_eq!(
        arena.get_schedule("2026-03-02", "2026-03-02").await["bookings"],
        json!([booking])
    );
}

#[actix_web::test]
async fn deleting_a_court_deletes_its_price_rules() {
    let (_app, arena) = spawn_facility().await;
    arena
        .create_price_rule(json!({"courtId": arena.court["id"]}))
        .await;

    arena
        .owner
        .delete(&build_path("/courts", &arena.court))
        .await
        .expect_status(204);

    let prices = arena.owner.get("/price-rules").await.expect_status(200);
    assert_eq!(prices["rules"], json!([arena.price_rule]));
}

#[actix_web::test]
async fn deleted_court_cannot_be_reactivated() {
    let (_app, arena) = spawn_facility().await;
    let path = build_path("/courts", &arena.court);
    arena.owner.delete(&path).await.expect_status(204);

    let response = arena.owner.patch(&path, json!({"active": true})).await;

    response.expect_problem(404, "not_found");
}

#[actix_web::test]
async fn deactivated_court_keeps_its_future_bookings() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    let path = build_path("/courts", &arena.court);
    arena
        .owner
        .patch(&path, json!({"active": false}))
        .await
        .expect_status(200);

    assert_eq!(
        arena.get_schedule("2026-03-02", "2026-03-02").await["bookings"],
        json!([booking])
    );
}

#[actix_web::test]
async fn invalid_fields_are_named() {
    let (_app, arena) = spawn_facility().await;
    let cases = [
        (json!({"name": ""}), "name", "too_short"),
        (json!({"name": "x".repeat(41)}), "name", "too_long"),
        (json!({"sports": []}), "sports", "too_short"),
        (json!({"sports": [" "]}), "sports", "required"),
        (json!({"sports": ["x".repeat(41)]}), "sports", "too_long"),
    ];

    for (overrides, field, code) in cases {
        arena
            .owner
            .post("/courts", build_court(overrides))
            .await
            .expect_field_error(field, code);
    }
}
