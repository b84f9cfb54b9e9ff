use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    build_period, build_series_path, build_update, create_series, get_games, update_series,
};
use crate::builders::{TestFacility, collect_field, merge, parse_local_time, spawn_facility};
use crate::member_builders::spawn_facility_with_manager;

async fn reprice_series(facility: &TestFacility, series: &Value, fields: Value) {
    let request = merge(json!({"requestId": Uuid::new_v4()}), fields);
    facility
        .owner
        .post(&build_series_path(series, "/reprice"), request)
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn reprice_applies_the_new_rules_to_future_unpaid_games() {
    let (app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    facility
        .create_payment(&get_games(&facility, &series).await[2], 3_000)
        .await;
    app.clock.set(parse_local_time("2026-03-06 09:00"));
    facility
        .create_price_rule(json!({"pricePerHourCents": 12_000}))
        .await;

    reprice_series(&facility, &series, json!({"expectedPriceCents": 12_000})).await;

    let prices = collect_field(&get_games(&facility, &series).await, "priceCents");
    assert_eq!(prices, json!([10_000, 12_000, 10_000, 12_000]));
}

#[actix_web::test]
async fn reprice_sets_an_agreed_price_from_a_date() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;

    reprice_series(
        &facility,
        &series,
        json!({"priceCents": 9_000, "fromDate": "2026-03-19"}),
    )
    .await;

    let prices = collect_field(&get_games(&facility, &series).await, "priceCents");
    assert_eq!(prices, json!([10_000, 10_000, 9_000, 9_000]));
}

/// A series whose first two games last one hour, and the other two, two hours.
async fn create_lengthened_series(facility: &TestFacility) -> Value {
    let series = create_series(facility, json!({})).await;
    let games = get_games(facility, &series).await;
    let period = build_period("2026-03-19 19:00", "2026-03-19 21:00");
    update_series(facility, &series, &games[2], period).await
}

#[actix_web::test]
async fn reprice_leaves_the_shorter_games_of_the_previous_schedule() {
    let (_app, facility) = spawn_facility().await;
    let series = create_lengthened_series(&facility).await;

    reprice_series(&facility, &series, json!({"priceCents": 18_000})).await;

    let prices = collect_field(&get_games(&facility, &series).await, "priceCents");
    assert_eq!(prices, json!([10_000, 10_000, 18_000, 18_000]));
}

#[actix_web::test]
async fn reprice_includes_the_games_on_a_previous_court_with_the_same_price() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;
    let new_court = facility.create_court(json!({"name": "Quadra 2"})).await;
    let court_change = json!({"courtId": new_court["id"]});
    update_series(&facility, &series, &games[2], court_change).await;

    reprice_series(&facility, &series, json!({"priceCents": 9_000})).await;

    let prices = collect_field(&get_games(&facility, &series).await, "priceCents");
    assert_eq!(prices, json!([9_000, 9_000, 9_000, 9_000]));
}

#[actix_web::test]
async fn new_price_of_a_short_game_leaves_the_longer_games_that_follow() {
    let (_app, facility) = spawn_facility().await;
    let series = create_lengthened_series(&facility).await;
    let games = get_games(&facility, &series).await;

    let updated = update_series(&facility, &series, &games[0], json!({"priceCents": 9_000})).await;

    let prices = collect_field(&get_games(&facility, &series).await, "priceCents");
    assert_eq!(prices, json!([9_000, 9_000, 20_000, 20_000]));
    assert_eq!(updated["priceCents"], 20_000);
}

#[actix_web::test]
async fn manager_cannot_drop_the_override_of_the_owner() {
    let (_app, facility, manager) = spawn_facility_with_manager().await;
    let series = create_series(&facility, json!({"priceCents": 15_000})).await;
    let games = get_games(&facility, &series).await;

    for price_cents in [json!(null), json!(10_000)] {
        let request = build_update(&games[0], json!({"priceCents": price_cents}));

        let response = manager
            .patch(&build_series_path(&series, ""), request)
            .await;

        response.expect_problem(403, "forbidden");
    }
}
