use chrono::TimeDelta;
use serde_json::json;

use crate::builders::{assert_fields, build_cancellation, build_path, collect_field};
use crate::member_builders::{list_notifications, spawn_facility_with_manager};

#[actix_web::test]
async fn new_booking_makes_an_unread_item_for_another_member() {
    let (_app, facility, manager) = spawn_facility_with_manager().await;

    let booking = facility.create_booking("19:00", "20:00", json!({})).await;

    let expected_item = json!({
        "bookingId": booking["id"], "bookingCount": 1, "customerId": booking["customerId"],
        "courtId": booking["courtId"], "startsAt": booking["startsAt"],
        "actorId": facility.owner.id, "read": false,
    });
    assert_fields(
        &list_notifications(&manager, "new_booking").await[0],
        expected_item,
    );
}

#[actix_web::test]
async fn authors_item_is_already_read() {
    let (_app, facility, _manager) = spawn_facility_with_manager().await;

    facility.create_booking("19:00", "20:00", json!({})).await;

    assert_eq!(
        list_notifications(&facility.owner, "new_booking").await[0]["read"],
        true
    );
}

#[actix_web::test]
async fn toggle_silences_only_its_own_type() {
    let (_app, facility, manager) = spawn_facility_with_manager().await;
    let settings = json!({ "newBooking": false, "cancellation": true, "reminder": true });
    manager
        .put("/me/notification-settings", settings)
        .await
        .expect_status(200);

    let booking = facility.create_booking("19:00", "20:00", json!({})).await;
    facility
        .update_booking(&booking, build_cancellation(json!({})))
        .await;

    let snapshot = manager.get("/sync").await.expect_status(200);
    assert_eq!(
        collect_field(&snapshot["notifications"], "type"),
        json!(["cancellation"])
    );
}

#[actix_web::test]
async fn read_state_reaches_the_users_other_device() {
    let (_app, facility, _manager) = spawn_facility_with_manager().await;
    facility.create_booking("19:00", "20:00", json!({})).await;
    let snapshot = facility.get_snapshot().await;
    let path = build_path("/notifications", &snapshot["notifications"][0]);

    let item = facility
        .owner
        .patch(&path, json!({ "read": false }))
        .await
        .expect_status(200);

    assert_eq!(item["read"], false);
    assert_eq!(
        facility.get_changes(&snapshot).await["notifications"],
        json!([item])
    );
}

#[actix_web::test]
async fn read_all_marks_only_the_callers_items() {
    let (app, facility, manager) = spawn_facility_with_manager().await;
    facility.create_confirmed_booking("10:00", "11:00").await;
    app.run_jobs().await;

    manager
        .post("/notifications/read-all", json!({}))
        .await
        .expect_status(204);

    assert_eq!(
        list_notifications(&manager, "reminder").await[0]["read"],
        true
    );
    assert_eq!(
        list_notifications(&facility.owner, "reminder").await[0]["read"],
        false
    );
}

#[actix_web::test]
async fn deleting_a_booking_deletes_its_items() {
    let (_app, facility, manager) = spawn_facility_with_manager().await;
    let booking = facility.create_booking("19:00", "20:00", json!({})).await;

    facility
        .owner
        .delete(&build_path("/bookings", &booking))
        .await
        .expect_status(204);

    assert!(list_notifications(&manager, "new_booking").await.is_empty());
}

#[actix_web::test]
async fn items_expire_after_ninety_days() {
    let (app, facility, manager) = spawn_facility_with_manager().await;
    facility.create_booking("19:00", "20:00", json!({})).await;

    app.clock.advance(TimeDelta::days(91));
    app.run_jobs().await;

    assert!(list_notifications(&manager, "new_booking").await.is_empty());
}

#[actix_web::test]
async fn snapshot_has_the_newest_item_after_many_older_ones_are_read() {
    let (app, facility, manager) = spawn_facility_with_manager().await;
    facility.create_booking("10:00", "11:00", json!({})).await;
    let copy_unread_item = sqlx::query(
        "INSERT INTO notifications (id, type, booking_count, created_at, read, facility_id, user_id,
             revision)
         SELECT gen_random_uuid(), type, 1, created_at, read, facility_id, user_id, revision
         FROM notifications, generate_series(1, 200) WHERE NOT read",
    );
    copy_unread_item.execute(&app.state.pool).await.unwrap();
    app.clock.advance(TimeDelta::hours(1));
    let request = facility.build_booking("19:00", "20:00", json!({}));
    let booking = manager.post("/bookings", request).await.expect_status(201);

    manager
        .post("/notifications/read-all", json!({}))
        .await
        .expect_status(204);

    let items = list_notifications(&manager, "new_booking").await;
    assert_eq!(items[0]["bookingId"], booking["id"]);
}
