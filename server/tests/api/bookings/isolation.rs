//! One facility can neither read nor reference another's data.

use serde_json::json;

use crate::builders::*;

#[actix_web::test]
async fn lists_hold_nothing_of_another_facility() {
    let (app, arena) = spawn_facility().await;
    let other = TestFacility::create(&app).await;
    other.create_booking("19:00", "20:00", json!({})).await;
    other.create_block("20:00", "21:00").await;

    let schedule = arena.get_schedule("2026-03-02", "2026-03-02").await;
    let snapshot = arena.get_snapshot().await;
    let tasks = arena
        .owner
        .get("/booking-tasks?type=confirm")
        .await
        .expect_status(200);
    let prices = arena.owner.get("/price-rules").await.expect_status(200);

    assert_fields(&schedule, json!({"bookings": [], "blocks": []}));
    assert_fields(
        &snapshot,
        json!({"customers": [arena.customer], "notifications": []}),
    );
    assert_eq!(snapshot["facilityConfig"]["courts"], json!([arena.court]));
    assert_eq!(tasks["bookings"], json!([]));
    assert_eq!(prices["rules"], json!([arena.price_rule]));
}

#[actix_web::test]
async fn request_body_cannot_reference_another_facility() {
    let (app, arena) = spawn_facility().await;
    let other = TestFacility::create(&app).await;
    let other_booking = other.create_confirmed_booking("08:00", "09:00").await;
    let other_court = json!({"courtId": other.court["id"]});
    let other_customer = json!({"customerId": other.customer["id"]});
    let booking = arena.create_booking("18:00", "19:00", json!({})).await;
    let block = arena.create_block("20:00", "21:00").await;
    let owner = &arena.owner;

    let responses = [
        arena
            .post_booking("19:00", "20:00", other_court.clone())
            .await,
        arena
            .post_booking("19:00", "20:00", other_customer.clone())
            .await,
        patch_booking(owner, &booking, other_court.clone()).await,
        patch_booking(owner, &booking, other_customer).await,
        owner
            .post("/blocks", other.build_block("19:00", "20:00"))
            .await,
        owner
            .patch(&build_path("/blocks", &block), other_court.clone())
            .await,
        owner
            .post("/price-rules", build_price_rule(other_court.clone()))
            .await,
        owner
            .patch(&build_path("/price-rules", &arena.price_rule), other_court)
            .await,
        owner
            .put("/courts/order", json!({"courtIds": [other.court["id"]]}))
            .await,
        owner
            .post(
                "/booking-tasks/complete",
                json!({"bookingIds": [other_booking["id"]]}),
            )
            .await,
        owner
            .post(
                "/facility",
                build_facility(json!({"id": other.facility["id"]})),
            )
            .await,
    ];

    for response in responses {
        response.expect_problem(404, "not_found");
    }
}

#[actix_web::test]
async fn reusing_the_ids_of_another_facility_leaves_its_data() {
    let (app, arena) = spawn_facility().await;
    let other = TestFacility::create(&app).await;
    let other_booking = other.create_booking("19:00", "20:00", json!({})).await;
    let other_snapshot = other.get_snapshot().await;

    arena.create_court(json!({"id": other.court["id"]})).await;
    arena
        .create_customer(json!({"id": other.customer["id"], "name": "Outra pessoa"}))
        .await;
    let request = other.build_booking("19:00", "20:00", json!({"id": other_booking["id"]}));
    arena
        .owner
        .post("/bookings", request)
        .await
        .expect_status(201);
    arena
        .owner
        .delete(&build_path("/customers", &other.customer))
        .await
        .expect_status(204);

    assert_eq!(other.get_snapshot().await, other_snapshot);
    assert_fields(&other.get_booking(&other_booking).await, other_booking);
}

#[actix_web::test]
async fn cursor_of_another_facility_gets_a_snapshot_of_the_own_one() {
    let (app, arena) = spawn_facility().await;
    let other = TestFacility::create(&app).await;

    let response = arena.get_changes(&other.get_snapshot().await).await;

    assert_eq!(response, arena.get_snapshot().await);
}
