use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::builders::*;

async fn get_tasks(arena: &TestFacility, query: &str) -> Value {
    arena
        .owner
        .get(&format!("/booking-tasks?{query}"))
        .await
        .expect_status(200)
}

async fn get_task_ids(arena: &TestFacility, task_type: &str) -> Value {
    collect_field(
        &get_tasks(arena, &format!("type={task_type}")).await["bookings"],
        "id",
    )
}

#[actix_web::test]
async fn pending_bookings_wait_for_confirmation_soonest_first() {
    let (_app, arena) = spawn_facility().await;
    let later = arena.create_booking("20:00", "21:00", json!({})).await;
    let sooner = arena.create_booking("18:00", "19:00", json!({})).await;
    arena.create_confirmed_booking("19:00", "20:00").await;

    assert_eq!(
        get_task_ids(&arena, "confirm").await,
        json!([sooner["id"], later["id"]])
    );
}

#[actix_web::test]
async fn ended_confirmed_bookings_wait_for_completion_latest_first() {
    let (app, arena) = spawn_facility().await;
    let earlier = arena.create_confirmed_booking("17:00", "18:00").await;
    let ended = arena.create_confirmed_booking("18:00", "19:00").await;
    arena.create_confirmed_booking("19:00", "20:00").await;
    app.clock.set(parse_local_time("19:59"));

    assert_eq!(
        get_task_ids(&arena, "complete").await,
        json!([ended["id"], earlier["id"]])
    );
}

#[actix_web::test]
async fn completed_booking_with_a_balance_waits_however_old_it_is() {
    let (app, arena) = spawn_facility().await;
    let unpaid = arena.create_confirmed_booking("18:00", "19:00").await;
    arena
        .update_booking(&unpaid, json!({"status": "completed"}))
        .await;
    let paid = arena.create_confirmed_booking("19:00", "20:00").await;
    arena
        .update_booking(&paid, json!({"status": "completed", "paid": true}))
        .await;
    app.clock.advance(TimeDelta::days(800));

    assert_eq!(get_task_ids(&arena, "collect").await, json!([unpaid["id"]]));
}

#[actix_web::test]
async fn every_list_has_the_counts_of_all_types() {
    let (_app, arena) = spawn_facility().await;
    arena.create_confirmed_booking("08:00", "09:00").await;
    arena.create_booking("18:00", "19:00", json!({})).await;
    arena.create_booking("19:00", "20:00", json!({})).await;

    let tasks = get_tasks(&arena, "type=collect").await;

    assert_eq!(
        tasks["counts"],
        json!({"confirm": 2, "complete": 1, "collect": 0})
    );
}

#[actix_web::test]
async fn pages_split_simultaneous_bookings_without_loss() {
    let (_app, arena) = spawn_facility().await;
    let mut expected_ids = Vec::new();
    for _ in 0..51 {
        let fields = json!({"courtId": arena.create_court(json!({})).await["id"]});
        expected_ids.push(arena.create_booking("19:00", "20:00", fields).await["id"].take());
    }
    expected_ids.sort_by_key(Value::to_string);

    let first_page = get_tasks(&arena, "type=confirm").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = get_tasks(&arena, &format!("type=confirm&cursor={cursor}")).await;

    assert_eq!(
        collect_field(&first_page["bookings"], "id"),
        json!(expected_ids[..50])
    );
    assert_eq!(
        collect_field(&second_page["bookings"], "id"),
        json!(expected_ids[50..])
    );
}

#[actix_web::test]
async fn malformed_cursor_is_refused() {
    let (_app, arena) = spawn_facility().await;

    let response = arena
        .owner
        .get("/booking-tasks?type=confirm&cursor=2")
        .await;

    response.expect_field_error("cursor", "invalid");
}

#[actix_web::test]
async fn completing_all_skips_a_booking_that_was_marked_meanwhile() {
    let (_app, arena) = spawn_facility().await;
    let confirmed = arena.create_confirmed_booking("08:00", "08:30").await;
    let no_show = arena.create_confirmed_booking("08:30", "09:00").await;
    arena
        .update_booking(&no_show, json!({"status": "no_show"}))
        .await;

    let request = json!({"bookingIds": [confirmed["id"], no_show["id"]]});
    let result = arena
        .owner
        .post("/booking-tasks/complete", request)
        .await
        .expect_status(200);

    assert_eq!(
        collect_field(&result["bookings"], "status"),
        json!(["completed", "no_show"])
    );
}
