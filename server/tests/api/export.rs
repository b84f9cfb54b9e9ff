use serde_json::{Value, json};

use crate::builders::{TestFacility, assert_fields, build_path, collect_field, spawn_facility};
use crate::support::TestApp;

async fn get_export(facility: &TestFacility, query: &str) -> Value {
    facility
        .owner
        .get(&format!("/export{query}"))
        .await
        .expect_status(200)
}

/// Inserts 1,000 cancelled bookings a day from 2026-02-01, which would be slow through the API.
async fn insert_booking_history(app: &TestApp, booking_count: i32) {
    sqlx::query(
        "INSERT INTO bookings (facility_id, id, court_id, customer_id, sport, starts_at, ends_at,
             business_date, start_minute, end_minute, price_cents, status, cancellation_source,
             updated_at, revision)
         SELECT facility_id, gen_random_uuid(), courts.id, customers.id, 'beach_tennis',
             date + time '12:00', date + time '13:00', date, 540, 600, 10000, 'cancelled',
             'facility', date, 1
         FROM courts JOIN customers USING (facility_id),
             (SELECT date '2026-02-01' + generate_series(0, $1 - 1) / 1000 AS date) AS dates",
    )
    .bind(booking_count)
    .execute(&app.state.pool)
    .await
    .unwrap();
}

#[actix_web::test]
async fn export_without_a_period_has_all_of_the_facility_data() {
    let (_app, facility) = spawn_facility().await;
    let booking = facility
        .create_confirmed_booking("2026-09-01 19:00", "2026-09-01 20:00")
        .await;
    let payment = facility.create_payment(&booking, 3_000).await["payments"][0].clone();
    let block = facility.create_block("10:00", "11:00").await;

    let export = get_export(&facility, "").await;

    assert_fields(
        &export,
        json!({
            "facility": facility.facility,
            "courts": [facility.court],
            "priceRules": [facility.price_rule],
            "customers": [facility.get_customer(&facility.customer).await],
            "payments": [{"bookingId": booking["id"], "payment": payment}],
            "blocks": [block],
        }),
    );
    assert_eq!(
        collect_field(&export["bookings"], "id"),
        json!([booking["id"]])
    );
    assert_eq!(
        collect_field(&export["staff"], "email"),
        json!([facility.owner.email])
    );
}

#[actix_web::test]
async fn period_limits_bookings_payments_and_blocks() {
    let (_app, facility) = spawn_facility().await;
    for date in ["2026-03-03", "2026-03-04", "2026-03-05"] {
        let [start, middle, end] = ["19:00", "20:00", "21:00"].map(|time| format!("{date} {time}"));
        let booking = facility.create_confirmed_booking(&start, &middle).await;
        facility.create_payment(&booking, 3_000).await;
        facility.create_block(&middle, &end).await;
    }

    let export = get_export(&facility, "?from=2026-03-04&to=2026-03-04").await;

    assert_eq!(
        collect_field(&export["bookings"], "businessDate"),
        json!(["2026-03-04"])
    );
    assert_eq!(
        collect_field(&export["payments"], "bookingId"),
        collect_field(&export["bookings"], "id")
    );
    assert_eq!(
        collect_field(&export["blocks"], "startsAt"),
        json!(["2026-03-04T23:00:00Z"])
    );
}

#[actix_web::test]
async fn export_has_nothing_of_another_facility() {
    let (app, other_facility) = spawn_facility().await;
    let booking = other_facility
        .create_confirmed_booking("19:00", "20:00")
        .await;
    other_facility.create_payment(&booking, 3_000).await;
    other_facility.create_block("10:00", "11:00").await;
    let facility = TestFacility::create(&app).await;

    let export = get_export(&facility, "").await;

    let expected =
        json!({"customers": [facility.customer], "bookings": [], "payments": [], "blocks": []});
    assert_fields(&export, expected);
}

#[actix_web::test]
async fn deleted_customer_is_in_no_export() {
    let (_app, facility) = spawn_facility().await;
    let customer_path = build_path("/customers", &facility.customer);

    facility
        .owner
        .delete(&customer_path)
        .await
        .expect_status(204);

    assert_eq!(get_export(&facility, "").await["customers"], json!([]));
    facility
        .owner
        .get(&format!("{customer_path}/export"))
        .await
        .expect_problem(404, "not_found");
}

#[actix_web::test]
async fn period_that_ends_before_it_starts_is_refused() {
    let (_app, facility) = spawn_facility().await;

    let response = facility
        .owner
        .get("/export?from=2026-03-04&to=2026-03-03")
        .await;

    response.expect_field_error("to", "out_of_range");
}

#[actix_web::test]
async fn more_than_10000_bookings_are_refused() {
    let (app, facility) = spawn_facility().await;
    insert_booking_history(&app, 10_001).await;

    facility
        .owner
        .get("/export")
        .await
        .expect_field_error("to", "out_of_range");
}

#[actix_web::test]
async fn long_history_is_split_into_parts_that_can_be_exported() {
    let (app, facility) = spawn_facility().await;
    insert_booking_history(&app, 10_001).await;

    let parts = facility.owner.get("/export/parts").await.expect_status(200);

    let expected_parts = json!([
        {"from": null, "to": "2026-02-10", "bookingCount": 10_000},
        {"from": "2026-02-11", "to": null, "bookingCount": 1},
    ]);
    assert_eq!(parts, expected_parts);
    let first_part = get_export(&facility, "?to=2026-02-10").await;
    assert_eq!(first_part["bookings"].as_array().unwrap().len(), 10_000);
}

#[actix_web::test]
async fn customer_export_has_only_that_customers_data() {
    let (_app, facility) = spawn_facility().await;
    let other_customer = facility
        .create_customer(json!({"name": "Bruno Reis"}))
        .await;
    let overrides = json!({"customerId": other_customer["id"]});
    let other_booking = facility.create_booking("18:00", "19:00", overrides).await;
    let booking = facility.create_confirmed_booking("19:00", "20:00").await;
    facility.create_payment(&other_booking, 1_000).await;
    facility.create_payment(&booking, 3_000).await;

    let path = format!("{}/export", build_path("/customers", &facility.customer));
    let export = facility.owner.get(&path).await.expect_status(200);

    assert_eq!(export["customer"]["name"], "Carla Dias");
    assert_eq!(
        collect_field(&export["bookings"], "id"),
        json!([booking["id"]])
    );
    assert_eq!(
        collect_field(&export["payments"], "bookingId"),
        json!([booking["id"]])
    );
}
