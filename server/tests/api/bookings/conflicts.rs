use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::builders::*;
use crate::random_writes::{RandomWriter, WRITE_DATE};

#[actix_web::test]
async fn overlapping_booking_is_refused() {
    let (_app, arena) = spawn_facility().await;
    arena.create_booking("19:00", "20:00", json!({})).await;

    arena
        .post_booking("19:30", "20:30", json!({}))
        .await
        .expect_problem(409, "slot_conflict");
}

#[actix_web::test]
async fn adjacent_bookings_do_not_conflict() {
    let (_app, arena) = spawn_facility().await;
    arena.create_booking("19:00", "20:00", json!({})).await;

    arena
        .post_booking("20:00", "21:00", json!({}))
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn cancelled_booking_frees_its_slot() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    arena
        .update_booking(&booking, build_cancellation(json!({})))
        .await;

    arena
        .post_booking("19:00", "20:00", json!({}))
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn moved_booking_frees_its_previous_slot() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    let fields =
        json!({"startsAt": format_local_time("19:30"), "endsAt": format_local_time("20:30")});
    arena.update_booking(&booking, fields).await;

    arena
        .post_booking("19:00", "19:30", json!({}))
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn refused_move_changes_nothing() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;
    arena.create_booking("20:00", "21:00", json!({})).await;

    let fields = json!({"endsAt": format_local_time("20:30"), "paid": true});
    patch_booking(&arena.owner, &booking, fields)
        .await
        .expect_problem(409, "slot_conflict");

    assert_fields(
        &arena.get_booking(&booking).await,
        merge(booking, json!({"payments": []})),
    );
}

#[actix_web::test]
async fn one_of_fifty_simultaneous_requests_gets_the_slot() {
    let (_app, arena) = spawn_facility().await;

    let responses =
        join_all((0..50).map(|_| arena.post_booking("19:00", "20:00", json!({})))).await;

    let created_count = responses
        .iter()
        .filter(|response| response.status == 201)
        .count();
    let conflict_count = responses
        .iter()
        .filter(|response| response.body["code"] == "slot_conflict")
        .count();
    assert_eq!((created_count, conflict_count), (1, 49));
}

/// The court, start and end of everything that holds a court, sorted.
fn list_held_periods(schedule: &Value) -> Vec<[String; 3]> {
    let mut periods: Vec<_> = ["bookings", "blocks"]
        .iter()
        .flat_map(|collection| schedule[collection].as_array().unwrap())
        .filter(|resource| resource["status"] != "cancelled")
        .map(|resource| ["courtId", "startsAt", "endsAt"].map(|field| resource[field].to_string()))
        .collect();
    periods.sort();
    periods
}

#[actix_web::test]
async fn no_sequence_of_writes_leaves_an_overlap() {
    for seed in 0..3 {
        let (_app, arena) = spawn_facility().await;
        let courts = [arena.court.clone(), arena.create_court(json!({})).await];
        let mut writer = RandomWriter::new(&arena, &arena.owner, &courts, seed).await;
        let mut compared_pair_count = 0;

        for step in 0..120 {
            writer.write().await;

            let periods = list_held_periods(&arena.get_schedule(WRITE_DATE, WRITE_DATE).await);
            for [[court, _, end], [next_court, next_start, _]] in periods.array_windows() {
                assert!(
                    court != next_court || end <= next_start,
                    "seed {seed}, step {step}: {periods:?}"
                );
                compared_pair_count += 1;
            }
        }
        assert!(
            compared_pair_count > 100,
            "seed {seed} stored too few bookings to compare"
        );
    }
}
