use serde_json::{Value, json};

use super::{
    build_period, build_series_path, create_open_series, create_series, get_detail, get_games,
    update_series,
};
use crate::builders::{
    TestFacility, assert_fields, build_path, collect_field, parse_local_time, spawn_facility,
};

async fn end_series(facility: &TestFacility, series: &Value, request: Value) -> Value {
    facility
        .owner
        .post(&build_series_path(series, "/end"), request)
        .await
        .expect_status(200)
}

async fn delete_customer(facility: &TestFacility) {
    let path = build_path("/customers", &facility.customer);
    facility.owner.delete(&path).await.expect_status(204);
}

async fn update_court(facility: &TestFacility, court: &Value, fields: Value) {
    let path = build_path("/courts", court);
    facility.owner.patch(&path, fields).await.expect_status(200);
}

/// Gives the series' first game to a new customer, and returns it.
async fn reassign_first_game(facility: &TestFacility, series: &Value) -> Value {
    let customer = facility.create_customer(json!({"name": "Davi Melo"})).await;
    let games = get_games(facility, series).await;
    facility
        .update_booking(&games[0], json!({"customerId": customer["id"]}))
        .await
}

#[actix_web::test]
async fn ending_from_a_game_keeps_the_earlier_ones() {
    let (_app, facility) = spawn_facility().await;
    let series = create_open_series(&facility).await;
    let games = get_games(&facility, &series).await;

    let ended = end_series(&facility, &series, json!({"fromBookingId": games[2]["id"]})).await;

    assert_eq!(ended["endDate"], "2026-03-12");
    assert_eq!(
        get_games(&facility, &series).await,
        json!([games[0], games[1]])
    );
}

#[actix_web::test]
async fn ending_counts_as_no_cancellation() {
    let (app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    app.clock.set(parse_local_time("2026-03-12 18:00"));

    end_series(&facility, &series, json!({})).await;

    let expected = json!({"bookingCount": 1, "cancellationCount": 0, "recentIncidentDates": []});
    assert_fields(&facility.get_customer(&facility.customer).await, expected);
}

#[actix_web::test]
async fn ending_leaves_exactly_the_games_that_the_detail_calls_retained() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;
    facility.create_payment(&games[1], 3_000).await;
    facility
        .update_booking(
            &games[2],
            build_period("2026-03-19 10:00", "2026-03-19 11:00"),
        )
        .await;
    let detail = get_detail(&facility, &series, "2026-03").await;

    end_series(&facility, &series, json!({})).await;

    let expected_ids = json!([games[1]["id"], games[2]["id"]]);
    assert_eq!(
        collect_field(&get_games(&facility, &series).await, "id"),
        expected_ids
    );
    assert_eq!(
        collect_field(&detail["retainedBookings"], "id"),
        expected_ids
    );
}

#[actix_web::test]
async fn deleted_games_reach_other_devices() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;
    let snapshot = facility.get_snapshot().await;

    end_series(&facility, &series, json!({"fromBookingId": games[3]["id"]})).await;

    let deletions = facility.get_changes(&snapshot).await["deletions"].take();
    assert_eq!(
        deletions,
        json!([{"type": "booking", "id": games[3]["id"]}])
    );
}

#[actix_web::test]
async fn repeated_ending_returns_the_same_series() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let request = json!({"fromBookingId": get_games(&facility, &series).await[2]["id"]});
    let ended = end_series(&facility, &series, request.clone()).await;

    assert_eq!(end_series(&facility, &series, request).await, ended);
}

#[actix_web::test]
async fn deleting_the_customer_ends_the_series() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;

    delete_customer(&facility).await;

    let detail = get_detail(&facility, &series, "2026-03").await;
    assert_eq!(detail["bookings"], json!([]));
    assert!(detail["series"]["endedAt"].is_string());
}

#[actix_web::test]
async fn deleting_the_customer_erases_the_series_note() {
    let (app, facility) = spawn_facility().await;
    create_series(&facility, json!({"note": "Joga com o irmão"})).await;

    delete_customer(&facility).await;

    assert_eq!(
        app.find_tables_containing("Joga com o irmão").await,
        Vec::<String>::new()
    );
}

#[actix_web::test]
async fn deactivating_the_court_ends_the_series() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;

    update_court(&facility, &facility.court, json!({"active": false})).await;

    let detail = get_detail(&facility, &series, "2026-03").await;
    assert_eq!(detail["bookings"], json!([]));
    assert!(detail["series"]["endedAt"].is_string());
}

#[actix_web::test]
async fn deleting_a_court_ends_an_open_series_that_has_no_future_game() {
    let (app, facility) = spawn_facility().await;
    let series = create_open_series(&facility).await;
    app.clock.set(parse_local_time("2027-06-01 09:00"));

    facility
        .owner
        .delete(&build_path("/courts", &facility.court))
        .await
        .expect_status(204);

    assert!(get_detail(&facility, &series, "2026-03").await["series"]["endedAt"].is_string());
}

#[actix_web::test]
async fn ending_from_a_game_that_was_played_keeps_it() {
    let (app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;
    app.clock.set(parse_local_time("2026-03-05 20:00"));

    end_series(&facility, &series, json!({"fromBookingId": games[0]["id"]})).await;

    assert_eq!(get_games(&facility, &series).await, json!([games[0]]));
}

#[actix_web::test]
async fn deactivating_the_court_keeps_the_games_on_the_previous_court() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;
    let new_court = facility.create_court(json!({"name": "Quadra 2"})).await;
    let court_change = json!({"courtId": new_court["id"]});
    update_series(&facility, &series, &games[2], court_change).await;

    update_court(&facility, &new_court, json!({"active": false})).await;

    assert_eq!(
        get_games(&facility, &series).await,
        json!([games[0], games[1]])
    );
}

#[actix_web::test]
async fn renaming_an_inactive_court_deletes_no_game() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let game = get_games(&facility, &series).await[0].take();
    let paid_game = facility.update_booking(&game, json!({"paid": true})).await;
    update_court(&facility, &facility.court, json!({"active": false})).await;
    facility
        .update_booking(&paid_game, json!({"paid": false}))
        .await;

    update_court(&facility, &facility.court, json!({"name": "Em obras"})).await;

    assert_eq!(facility.get_booking(&game).await["status"], "confirmed");
}

#[actix_web::test]
async fn deleting_the_customer_keeps_a_game_that_was_reassigned_and_then_moved() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let game = reassign_first_game(&facility, &series).await;
    let period = build_period("2026-03-05 21:00", "2026-03-05 22:00");
    update_series(&facility, &series, &game, period).await;

    delete_customer(&facility).await;

    assert_eq!(facility.get_booking(&game).await["status"], "confirmed");
}

#[actix_web::test]
async fn deleting_the_customer_erases_the_series_note_from_a_game_that_was_reassigned() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({"note": "Carla joga com o irmão"})).await;
    let game = reassign_first_game(&facility, &series).await;

    delete_customer(&facility).await;

    assert_eq!(facility.get_booking(&game).await["note"], "");
}
