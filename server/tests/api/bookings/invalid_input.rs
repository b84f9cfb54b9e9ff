use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::builders::*;

/// Values of the wrong type, or at the limits of a type.
fn list_unusual_values() -> [Value; 12] {
    [
        json!(null),
        json!(true),
        json!(i64::MIN),
        json!(i64::MAX),
        json!(i32::MAX),
        json!(""),
        json!("'; DROP TABLE bookings; --"),
        json!("+262142-12-31T23:59:59Z"),
        json!("2000-01-01T00:00:00Z"),
        json!("2026-03-02T22:59:60Z"),
        json!([i32::MAX]),
        json!([{"weekday": i32::MAX, "open": "00:00", "close": "00:00"}]),
    ]
}

#[actix_web::test]
async fn no_value_of_any_field_causes_a_server_error() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("10:00", "11:00", json!({})).await;
    let block = arena.create_block("11:00", "12:00").await;
    let optional_fields = json!({
        "status": "confirmed", "priceCents": 100, "expectedPriceCents": 100, "note": "Rede",
        "clientCreatedAt": format_local_time("09:00"),
    });
    let new_booking = arena.build_booking("19:00", "20:00", optional_fields);
    let booking_update = merge(
        new_booking.clone(),
        json!({"requestId": Uuid::new_v4(), "version": 1, "paid": true, "startsAt": booking["startsAt"], "endsAt": booking["endsAt"]}),
    );
    let booking_path = build_path("/bookings", &booking);
    let requests = [
        (Method::POST, "/bookings".to_owned(), new_booking),
        (
            Method::POST,
            format!("{booking_path}/payments"),
            build_payment(100),
        ),
        (Method::PATCH, booking_path, booking_update),
        (Method::PATCH, build_path("/blocks", &block), block),
        (
            Method::PATCH,
            build_path("/customers", &arena.customer),
            arena.customer.clone(),
        ),
        (
            Method::PATCH,
            build_path("/price-rules", &arena.price_rule),
            arena.price_rule.clone(),
        ),
        (
            Method::PATCH,
            build_path("/courts", &arena.court),
            arena.court.clone(),
        ),
        (
            Method::PATCH,
            "/facility".to_owned(),
            arena.facility.clone(),
        ),
    ];

    for (method, path, valid_body) in requests {
        for field in valid_body.as_object().unwrap().keys() {
            for value in list_unusual_values() {
                // A used id or a stale version would be answered before the field is looked at.
                let version = arena.get_booking(&booking).await["version"].take();
                let ids =
                    json!({"id": Uuid::new_v4(), "requestId": Uuid::new_v4(), "version": version});
                let body = merge(merge(valid_body.clone(), ids), json!({field: value}));

                let response = match method {
                    Method::POST => arena.owner.post(&path, body).await,
                    _ => arena.owner.patch(&path, body).await,
                };

                assert!(
                    response.status < 500,
                    "{method} {path} with {field} = {value}"
                );
            }
        }
    }
}
