use serde_json::{Value, json};

use crate::builders::*;

fn build_move(start: &str, end: &str) -> Value {
    json!({"startsAt": format_local_time(start), "endsAt": format_local_time(end)})
}

#[actix_web::test]
async fn moved_booking_takes_the_new_business_date() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    let booking = arena
        .update_booking(&booking, build_move("2026-03-04 10:00", "2026-03-04 11:00"))
        .await;

    assert_fields(
        &booking,
        json!({"businessDate": "2026-03-04", "version": 2}),
    );
}

#[actix_web::test]
async fn move_follows_the_slot_rules() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;
    let cases = [
        (build_move("21:30", "22:30"), "outside_opening_hours"),
        (
            build_move("2026-03-01 19:00", "2026-03-01 20:00"),
            "booking_in_past",
        ),
        (json!({"sport": "padel"}), "sport_not_offered"),
    ];

    for (fields, code) in cases {
        patch_booking(&arena.owner, &booking, fields)
            .await
            .expect_problem(422, code);
    }
}

#[actix_web::test]
async fn booking_of_an_earlier_date_cannot_be_moved() {
    let (app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;
    app.clock.set(parse_local_time("2026-03-03 09:00"));

    let fields = build_move("2026-03-04 19:00", "2026-03-04 20:00");
    let response = patch_booking(&arena.owner, &booking, fields).await;

    response.expect_problem(422, "booking_in_past");
}

#[actix_web::test]
async fn manager_extends_a_game_in_progress() {
    let (app, arena) = spawn_facility().await;
    let manager = app.add_manager(&arena.owner, "bia@example.com").await;
    let booking = arena.create_confirmed_booking("19:00", "20:00").await;
    app.clock.set(parse_local_time("19:55"));

    let response = patch_booking(&manager, &booking, build_move("19:00", "20:30")).await;

    assert_eq!(response.expect_status(200)["priceCents"], 15_000);
}

#[actix_web::test]
async fn stale_version_is_refused() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;
    arena
        .update_booking(&booking, json!({"note": "Com bolas"}))
        .await;

    let response = patch_booking(&arena.owner, &booking, json!({"status": "confirmed"})).await;

    response.expect_problem(409, "version_conflict");
}

#[actix_web::test]
async fn edit_without_a_change_keeps_the_version() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    let booking = arena
        .update_booking(&booking, build_move("19:00", "20:00"))
        .await;

    assert_eq!(booking["version"], 1);
}

#[actix_web::test]
async fn history_says_who_changed_what_and_when() {
    let (app, arena) = spawn_facility().await;
    let manager = app.add_manager(&arena.owner, "bia@example.com").await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;
    app.clock.set(parse_local_time("10:15"));

    let fields = merge(build_move("20:00", "22:00"), json!({"status": "confirmed"}));
    let history = patch_booking(&manager, &booking, fields)
        .await
        .expect_status(200)["history"]
        .take();

    let types = collect_field(&collect_field(&history, "change"), "type");
    assert_eq!(
        types,
        json!(["created", "rescheduled", "price_changed", "status_changed"])
    );
    assert_fields(
        &history[1],
        json!({"userId": manager.id, "createdAt": format_local_time("10:15")}),
    );
    assert_fields(&history[1]["change"]["from"], build_move("19:00", "20:00"));
    assert_fields(&history[1]["change"]["to"], build_move("20:00", "22:00"));
}

#[actix_web::test]
async fn deleted_booking_counts_nowhere() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;
    arena
        .update_booking(&booking, json!({"status": "no_show"}))
        .await;

    arena
        .owner
        .delete(&build_path("/bookings", &booking))
        .await
        .expect_status(204);

    assert_eq!(
        arena.get_schedule("2026-03-02", "2026-03-02").await["bookings"],
        json!([])
    );
    let expected = json!({"customers": [arena.customer], "notifications": []});
    assert_fields(&arena.get_snapshot().await, expected);
}
