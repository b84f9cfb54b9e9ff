use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    build_period, build_series_path, create_open_series, create_series, get_detail, get_games,
};
use crate::builders::{
    TestFacility, assert_fields, build_cancellation, collect_field, parse_local_time,
    spawn_facility,
};

async fn list_series(facility: &TestFacility, month: &str) -> Value {
    facility
        .owner
        .get(&format!("/booking-series?month={month}"))
        .await
        .expect_status(200)
}

fn build_march_payment(expected_amount_cents: i64) -> Value {
    json!({
        "requestId": Uuid::new_v4(), "month": "2026-03", "method": "cash",
        "expectedAmountCents": expected_amount_cents,
    })
}

#[actix_web::test]
async fn month_total_has_four_or_five_games() {
    let (_app, facility) = spawn_facility().await;
    create_open_series(&facility).await;

    let march = list_series(&facility, "2026-03").await;
    let april = list_series(&facility, "2026-04").await;

    assert_fields(&march[0], json!({"gameCount": 4, "totalCents": 40_000}));
    assert_fields(&april[0], json!({"gameCount": 5, "totalCents": 50_000}));
}

#[actix_web::test]
async fn balance_leaves_out_cancelled_games_and_deposits() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let games = get_games(&facility, &series).await;
    facility
        .update_booking(&games[0], build_cancellation(json!({})))
        .await;
    facility.create_payment(&games[1], 3_000).await;

    let summaries = list_series(&facility, "2026-03").await;

    assert_fields(
        &summaries[0],
        json!({"gameCount": 3, "totalCents": 30_000, "balanceCents": 27_000}),
    );
}

#[actix_web::test]
async fn game_reassigned_to_another_customer_is_not_billed_to_the_series() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let other_customer = facility
        .create_customer(json!({"name": "Davi Rocha"}))
        .await;
    let games = get_games(&facility, &series).await;

    facility
        .update_booking(&games[0], json!({"customerId": other_customer["id"]}))
        .await;

    let expected = json!({"balanceCents": 30_000, "bookings": [games[1], games[2], games[3]]});
    assert_fields(&get_detail(&facility, &series, "2026-03").await, expected);
}

#[actix_web::test]
async fn next_game_is_the_first_that_has_not_ended() {
    let (app, facility) = spawn_facility().await;
    create_series(&facility, json!({})).await;
    app.clock.set(parse_local_time("2026-03-12 20:00"));

    let summaries = list_series(&facility, "2026-03").await;

    assert_eq!(summaries[0]["nextBooking"]["businessDate"], "2026-03-19");
}

#[actix_web::test]
async fn finished_series_is_listed_only_in_the_months_of_its_games() {
    let (app, facility) = spawn_facility().await;
    create_series(&facility, json!({})).await;
    app.clock.set(parse_local_time("2026-04-01 09:00"));

    assert_eq!(
        collect_field(&list_series(&facility, "2026-03").await, "nextBooking"),
        json!([null])
    );
    assert_eq!(list_series(&facility, "2026-04").await, json!([]));
}

#[actix_web::test]
async fn list_is_ordered_by_weekday_from_monday_and_time() {
    let (_app, facility) = spawn_facility().await;
    let sunday = create_series(
        &facility,
        build_period("2026-03-08 08:00", "2026-03-08 09:00"),
    )
    .await;
    let night = create_series(
        &facility,
        build_period("2026-03-05 21:00", "2026-03-05 22:00"),
    )
    .await;
    let noon = create_series(
        &facility,
        build_period("2026-03-12 12:00", "2026-03-12 13:00"),
    )
    .await;

    let summaries = list_series(&facility, "2026-03").await;

    assert_eq!(
        collect_field(&summaries, "series"),
        json!([noon, night, sunday])
    );
}

#[actix_web::test]
async fn invalid_month_names_its_field() {
    let (_app, facility) = spawn_facility().await;

    facility
        .owner
        .get("/booking-series?month=2026-13")
        .await
        .expect_field_error("month", "invalid");
}

#[actix_web::test]
async fn month_payment_settles_each_game_of_that_month_only() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({"endDate": "2026-04-02"})).await;
    facility
        .create_payment(&get_games(&facility, &series).await[0], 3_000)
        .await;

    let path = build_series_path(&series, "/payments");
    facility
        .owner
        .post(&path, build_march_payment(37_000))
        .await
        .expect_status(200);

    let bookings = facility.get_schedule("2026-03-01", "2026-04-30").await["bookings"].take();
    assert_eq!(
        collect_field(&bookings, "paidCents"),
        json!([10_000, 10_000, 10_000, 10_000, 0])
    );
}

#[actix_web::test]
async fn repeated_month_payment_is_recorded_once() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    let (path, request) = (
        build_series_path(&series, "/payments"),
        build_march_payment(40_000),
    );
    facility
        .owner
        .post(&path, request.clone())
        .await
        .expect_status(200);

    facility.owner.post(&path, request).await.expect_status(200);

    let game = facility
        .get_booking(&get_games(&facility, &series).await[0])
        .await;
    assert_eq!(collect_field(&game["payments"], "method"), json!(["cash"]));
}

#[actix_web::test]
async fn month_payment_of_an_outdated_balance_is_refused() {
    let (_app, facility) = spawn_facility().await;
    let series = create_series(&facility, json!({})).await;
    facility
        .create_payment(&get_games(&facility, &series).await[0], 3_000)
        .await;

    let path = build_series_path(&series, "/payments");
    let response = facility
        .owner
        .post(&path, build_march_payment(40_000))
        .await;

    assert_eq!(
        response.expect_problem(409, "price_changed")["priceCents"],
        37_000
    );
}
