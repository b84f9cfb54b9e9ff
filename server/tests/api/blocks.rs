use serde_json::json;

use crate::builders::*;

#[actix_web::test]
async fn blocked_slot_cannot_be_booked() {
    let (_app, arena) = spawn_facility().await;
    arena.create_block("19:00", "2026-03-04 12:00").await;

    let response = arena
        .post_booking("2026-03-03 10:00", "2026-03-03 11:00", json!({}))
        .await;

    response.expect_problem(409, "slot_conflict");
}

#[actix_web::test]
async fn booked_slot_cannot_be_blocked() {
    let (_app, arena) = spawn_facility().await;
    arena.create_booking("19:00", "20:00", json!({})).await;

    let response = arena
        .owner
        .post("/blocks", arena.build_block("19:30", "21:00"))
        .await;

    response.expect_problem(409, "slot_conflict");
}

#[actix_web::test]
async fn deleted_block_frees_its_slot() {
    let (_app, arena) = spawn_facility().await;
    let block = arena.create_block("19:00", "20:00").await;

    arena
        .owner
        .delete(&build_path("/blocks", &block))
        .await
        .expect_status(204);

    arena
        .post_booking("19:00", "20:00", json!({}))
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn shortened_block_frees_the_remainder() {
    let (_app, arena) = spawn_facility().await;
    let block = arena.create_block("18:00", "20:00").await;

    let fields = json!({"endsAt": format_local_time("19:00"), "reason": "Manutenção"});
    arena
        .owner
        .patch(&build_path("/blocks", &block), fields)
        .await
        .expect_status(200);

    arena
        .post_booking("19:00", "20:00", json!({}))
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn block_cannot_be_extended_over_a_booking() {
    let (_app, arena) = spawn_facility().await;
    let block = arena.create_block("18:00", "19:00").await;
    arena.create_booking("19:00", "20:00", json!({})).await;

    let fields = json!({"endsAt": format_local_time("19:30")});
    let response = arena
        .owner
        .patch(&build_path("/blocks", &block), fields)
        .await;

    response.expect_problem(409, "slot_conflict");
}

#[actix_web::test]
async fn empty_reversed_and_overlong_periods_are_refused() {
    let (_app, arena) = spawn_facility().await;

    for end in ["19:00", "18:00", "2027-03-04 19:00"] {
        let response = arena
            .owner
            .post("/blocks", arena.build_block("19:00", end))
            .await;
        response.expect_problem(422, "invalid_duration");
    }
}
