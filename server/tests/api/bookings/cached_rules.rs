//! After a user's first booking, the server checks their next ones against cached rules.

use quadrario_server::database::reset_sync_epochs;
use serde_json::{Value, json};

use crate::builders::*;
use crate::locks::{lock_facility, wait_for_blocked_writes};
use crate::member_builders::{list_notifications, remove_manager, spawn_facility_with_manager};
use crate::support::{EventStream, TestApp, TestResponse, TestUser};

async fn fill_cache(arena: &TestFacility, user: &TestUser) -> Value {
    let request = arena.build_booking("10:00", "11:00", json!({}));
    user.post("/bookings", request).await.expect_status(201)
}

async fn spawn_facility_with_cached_rules() -> (TestApp, TestFacility) {
    let (app, arena) = spawn_facility().await;
    fill_cache(&arena, &arena.owner).await;
    (app, arena)
}

async fn set_price_without_revision(app: &TestApp, cents: i64) {
    let update = sqlx::query("UPDATE price_rules SET price_per_hour_cents = $1").bind(cents);
    update.execute(&app.state.pool).await.unwrap();
}

/// Posts a booking whose statement begins before `write` commits, and runs after it.
async fn post_booking_behind(
    app: &TestApp,
    arena: &TestFacility,
    write: impl Future<Output = TestResponse>,
) -> TestResponse {
    let lock = lock_facility(app, arena).await;
    let booking = async {
        wait_for_blocked_writes(app, 1).await;
        arena.post_booking("19:00", "20:00", json!({})).await
    };
    let unlock = async {
        wait_for_blocked_writes(app, 2).await;
        lock.rollback().await.unwrap();
    };
    tokio::join!(write, booking, unlock).1
}

#[actix_web::test]
async fn rules_are_not_read_again_at_the_same_revision() {
    let (app, arena) = spawn_facility_with_cached_rules().await;
    set_price_without_revision(&app, 15_000).await;

    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    assert_eq!(booking["priceCents"], 10_000);
}

#[actix_web::test]
async fn booking_is_stored_like_the_first() {
    let (_app, arena) = spawn_facility().await;
    let first = fill_cache(&arena, &arena.owner).await;

    let second = arena.create_booking("19:00", "20:00", json!({})).await;

    let (first, second) = (
        arena.get_booking(&first).await,
        arena.get_booking(&second).await,
    );
    let differences = json!({
        "id": second["id"], "startsAt": format_local_time("19:00"),
        "endsAt": format_local_time("20:00"),
        "history": [merge(first["history"][0].clone(), json!({"id": second["history"][0]["id"]}))],
    });
    assert_eq!(second, merge(first, differences));
}

#[actix_web::test]
async fn booking_alerts_the_other_members() {
    let (app, arena, manager) = spawn_facility_with_manager().await;
    fill_cache(&arena, &arena.owner).await;

    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    let expected = json!({
        "bookingId": booking["id"], "bookingCount": 1, "customerId": booking["customerId"],
        "courtId": booking["courtId"], "startsAt": booking["startsAt"],
        "actorId": arena.owner.id, "read": false,
    });
    assert_fields(
        &list_notifications(&manager, "new_booking").await[0],
        expected,
    );
    assert_eq!(app.count_rows("push_deliveries").await, 2);
}

#[actix_web::test]
async fn booking_is_announced() {
    let (_app, arena) = spawn_facility_with_cached_rules().await;
    let (mut stream, revision) = EventStream::open(&arena.owner).await;

    arena.create_booking("19:00", "20:00", json!({})).await;

    assert_eq!(stream.read_until(revision + 1).await, Some(revision + 1));
}

#[actix_web::test]
async fn price_changed_on_another_instance_applies() {
    let (app, arena) = spawn_facility_with_cached_rules().await;
    let instance = app.spawn_instance(&[]);
    let path = build_path("/price-rules", &arena.price_rule);
    let owner = arena.owner.connect_to(instance.anonymous());
    owner
        .patch(&path, json!({"pricePerHourCents": 15_000}))
        .await
        .expect_status(200);

    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    assert_eq!(booking["priceCents"], 15_000);
}

#[actix_web::test]
async fn price_changed_while_the_booking_waits_applies() {
    let (app, arena) = spawn_facility_with_cached_rules().await;
    let path = build_path("/price-rules", &arena.price_rule);
    let write = arena
        .owner
        .patch(&path, json!({"pricePerHourCents": 15_000}));

    let response = post_booking_behind(&app, &arena, write).await;

    assert_eq!(response.expect_status(201)["priceCents"], 15_000);
}

#[actix_web::test]
async fn price_from_a_restored_database_applies() {
    let (app, arena) = spawn_facility_with_cached_rules().await;
    set_price_without_revision(&app, 15_000).await;
    reset_sync_epochs(&app.state.settings.database)
        .await
        .unwrap();

    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    assert_eq!(booking["priceCents"], 15_000);
}

#[actix_web::test]
async fn new_court_can_be_booked() {
    let (_app, arena) = spawn_facility_with_cached_rules().await;
    let court = arena.create_court(json!({})).await;

    let response = arena
        .post_booking("19:00", "20:00", json!({"courtId": court["id"]}))
        .await;

    response.expect_status(201);
}

#[actix_web::test]
async fn deactivated_court_is_refused() {
    let (_app, arena) = spawn_facility_with_cached_rules().await;
    let path = build_path("/courts", &arena.court);
    arena
        .owner
        .patch(&path, json!({"active": false}))
        .await
        .expect_status(200);

    let response = arena.post_booking("19:00", "20:00", json!({})).await;

    response.expect_problem(422, "court_inactive");
}

#[actix_web::test]
async fn shortened_opening_hours_apply() {
    let (_app, arena) = spawn_facility_with_cached_rules().await;
    let hours = json!({"openingHours": build_daily_hours("08:00", "18:00")});
    arena
        .owner
        .patch("/facility", hours)
        .await
        .expect_status(200);

    let response = arena.post_booking("19:00", "20:00", json!({})).await;

    response.expect_problem(422, "outside_opening_hours");
}

#[actix_web::test]
async fn customer_deleted_while_the_booking_waits_is_refused() {
    let (app, arena) = spawn_facility_with_cached_rules().await;
    let path = build_path("/customers", &arena.customer);

    let response = post_booking_behind(&app, &arena, arena.owner.delete(&path)).await;

    response.expect_problem(404, "not_found");
}

#[actix_web::test]
async fn another_facilitys_customer_is_refused() {
    let (app, arena) = spawn_facility_with_cached_rules().await;
    let customer = TestFacility::create(&app).await.customer;

    let response = arena
        .post_booking("19:00", "20:00", json!({"customerId": customer["id"]}))
        .await;

    response.expect_problem(404, "not_found");
}

#[actix_web::test]
async fn manager_cannot_override_the_price() {
    let (_app, arena, manager) = spawn_facility_with_manager().await;
    fill_cache(&arena, &manager).await;

    let request = arena.build_booking("19:00", "20:00", json!({"priceCents": 1}));
    let response = manager.post("/bookings", request).await;

    response.expect_problem(403, "forbidden");
}

#[actix_web::test]
async fn removed_manager_is_refused() {
    let (_app, arena, manager) = spawn_facility_with_manager().await;
    fill_cache(&arena, &manager).await;
    remove_manager(&arena).await;

    let request = arena.build_booking("19:00", "20:00", json!({}));
    let response = manager.post("/bookings", request).await;

    response.expect_problem(403, "membership_required");
}

#[actix_web::test]
async fn owner_is_refused_once_they_request_deletion() {
    let (_app, arena) = spawn_facility_with_cached_rules().await;
    let request = json!({"facilityName": arena.facility["name"]});
    arena
        .owner
        .post("/me/deletion", request)
        .await
        .expect_status(202);

    let response = arena.post_booking("19:00", "20:00", json!({})).await;

    response.expect_problem(403, "membership_required");
}
