use serde_json::{Value, json};

use super::{
    build_period, build_series_path, create_open_series, create_series, get_detail, get_games,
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

    facility
        .owner
        .delete(&build_path("/customers", &facility.customer))
        .await
        .expect_status(204);

    let detail = get_detail(&facility, &series, "2026-03").await;
    assert_eq!(detail["bookings"], json!([]));
    assert!(detail["series"]["endedAt"].is_string());
}

#[actix_web::test]
async fn deleting_the_customer_erases_the_series_note() {
    let (app, facility) = spawn_facility().await;
    create_series(&facility, json!({"note": "Joga com o irmão"})).await;

    facility
        .owner
        .delete(&build_path("/customers", &facility.customer))
        .await
        .expect_status(204);

    assert_eq!(
        app.find_tables_containing("Joga com o irmão").await,
        Vec::<String>::new()
    );
}

#[actix_web::test]
async fn deactivating_the_court_ends_the_series() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;

    let court_path = build_path("/courts", &facility.court);
    facility
        .owner
        .patch(&court_path, json!({"active": false}))
        .await
        .expect_status(200);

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
