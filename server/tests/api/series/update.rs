use serde_json::json;

use super::{
    build_period, build_series_path, build_update, create_series, format_local_times, get_detail,
    get_games, patch_series, update_series,
};
use crate::builders::{build_cancellation, collect_field, spawn_facility};

#[actix_web::test]
async fn edit_moves_the_chosen_and_following_games_and_keeps_earlier_ones() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;

    let friday = build_period("2026-03-13 20:00", "2026-03-13 21:00");
    update_series(&facility, &series, &games[1], friday).await;

    let expected = [
        "2026-03-05 19:00",
        "2026-03-13 20:00",
        "2026-03-20 20:00",
        "2026-03-27 20:00",
    ];
    let starts = collect_field(&get_games(&facility, &series).await, "startsAt");
    assert_eq!(starts, format_local_times(expected));
}

#[actix_web::test]
async fn longer_games_are_priced_again() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;

    let period = build_period("2026-03-19 19:00", "2026-03-19 20:30");
    update_series(&facility, &series, &games[2], period).await;

    let prices = collect_field(&get_games(&facility, &series).await, "priceCents");
    assert_eq!(prices, json!([10_000, 10_000, 15_000, 15_000]));
}

#[actix_web::test]
async fn skipped_date_stays_skipped_after_an_edit() {
    let (app, facility) = spawn_facility().await;
    facility
        .create_block("2026-03-12 19:00", "2026-03-12 20:00")
        .await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;

    let free_period = build_period("2026-03-05 21:00", "2026-03-05 22:00");
    let updated = update_series(&facility, &series, &games[0], free_period).await;
    app.run_jobs().await;

    assert_eq!(updated["skippedDates"], json!(["2026-03-12"]));
    let dates = collect_field(&get_games(&facility, &series).await, "businessDate");
    assert_eq!(dates, json!(["2026-03-05", "2026-03-19", "2026-03-26"]));
}

#[actix_web::test]
async fn cancelled_and_moved_games_stay_as_they_are() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;
    facility
        .update_booking(&games[1], build_cancellation(json!({})))
        .await;
    facility
        .update_booking(
            &games[2],
            build_period("2026-03-19 10:00", "2026-03-19 11:00"),
        )
        .await;

    let period = build_period("2026-03-05 21:00", "2026-03-05 22:00");
    update_series(&facility, &series, &games[0], period).await;

    let expected = [
        "2026-03-05 21:00",
        "2026-03-12 19:00",
        "2026-03-19 10:00",
        "2026-03-26 21:00",
    ];
    let starts = collect_field(&get_games(&facility, &series).await, "startsAt");
    assert_eq!(starts, format_local_times(expected));
}

#[actix_web::test]
async fn game_whose_new_slot_is_taken_stays_in_place() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;
    facility
        .create_confirmed_booking("2026-03-19 21:00", "2026-03-19 22:00")
        .await;

    let period = build_period("2026-03-05 21:00", "2026-03-05 22:00");
    update_series(&facility, &series, &games[0], period).await;

    let expected = [
        "2026-03-05 21:00",
        "2026-03-12 21:00",
        "2026-03-19 19:00",
        "2026-03-26 21:00",
    ];
    let starts = collect_field(&get_games(&facility, &series).await, "startsAt");
    assert_eq!(starts, format_local_times(expected));
}

#[actix_web::test]
async fn edit_preview_lists_the_taken_dates_and_changes_nothing() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;
    facility
        .create_confirmed_booking("2026-03-26 21:00", "2026-03-26 22:00")
        .await;
    let request = build_update(
        &games[2],
        build_period("2026-03-19 21:00", "2026-03-19 22:00"),
    );

    let preview = facility
        .owner
        .post(&build_series_path(&series, "/preview"), request)
        .await;

    let expected = json!({"dates": ["2026-03-19"], "skippedDates": ["2026-03-26"]});
    assert_eq!(preview.expect_status(200), expected);
    assert_eq!(get_games(&facility, &series).await, games);
}

#[actix_web::test]
async fn taken_slot_of_the_chosen_game_refuses_the_whole_edit() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;
    facility
        .create_block("2026-03-05 21:00", "2026-03-05 22:00")
        .await;

    let period = build_period("2026-03-05 21:00", "2026-03-05 22:00");
    patch_series(&facility, &series, &games[0], period)
        .await
        .expect_problem(409, "slot_conflict");

    assert_eq!(get_games(&facility, &series).await, games);
}

#[actix_web::test]
async fn games_can_move_into_one_anothers_slots() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;

    let next_week = build_period("2026-03-12 19:00", "2026-03-12 20:00");
    let updated = update_series(&facility, &series, &games[0], next_week).await;

    assert_eq!(updated["endDate"], "2026-04-02");
    let april_games = get_detail(&facility, &series, "2026-04").await["bookings"].take();
    assert_eq!(collect_field(&april_games, "id"), json!([games[3]["id"]]));
}

#[actix_web::test]
async fn repeated_edit_writes_nothing() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;
    let request = build_update(&games[0], json!({"version": 1, "priceCents": 9_000}));
    let path = build_series_path(&series, "");
    facility
        .owner
        .patch(&path, request.clone())
        .await
        .expect_status(200);
    let snapshot = facility.get_snapshot().await;

    facility
        .owner
        .patch(&path, request)
        .await
        .expect_status(200);

    assert_eq!(
        facility.get_snapshot().await["revision"],
        snapshot["revision"]
    );
}

#[actix_web::test]
async fn edit_of_a_stale_version_is_refused() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;
    facility
        .update_booking(&games[0], json!({"note": "Traz a bola"}))
        .await;

    let response = patch_series(
        &facility,
        &series,
        &games[0],
        json!({"version": 1, "priceCents": 1}),
    )
    .await;

    response.expect_problem(409, "version_conflict");
}

#[actix_web::test]
async fn new_note_leaves_a_note_written_for_one_game() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({"note": "Rede alta"})).await;
    let games = get_games(&facility, &series).await;
    facility
        .update_booking(&games[2], json!({"note": "Aniversário"}))
        .await;

    update_series(&facility, &series, &games[1], json!({"note": "Rede baixa"})).await;

    let notes = collect_field(&get_games(&facility, &series).await, "note");
    assert_eq!(
        notes,
        json!(["Rede alta", "Rede baixa", "Aniversário", "Rede baixa"])
    );
}
