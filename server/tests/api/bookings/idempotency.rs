//! A device repeats a request whose response it lost.

use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::builders::*;

/// The path to post to, the collection to delete from, and the body, for every kind of resource.
async fn build_create_requests(arena: &TestFacility) -> Vec<(String, &'static str, Value)> {
    let booking = arena.create_booking("10:00", "11:00", json!({})).await;
    let payments_path = format!("{}/payments", build_path("/bookings", &booking));
    let mut requests = vec![(payments_path, "/payments", build_payment(1000))];
    for (collection, body) in [
        ("/courts", build_court(json!({}))),
        ("/price-rules", build_price_rule(json!({}))),
        ("/customers", build_customer(json!({}))),
        (
            "/bookings",
            arena.build_booking("19:00", "20:00", json!({})),
        ),
        ("/blocks", arena.build_block("20:00", "21:00")),
    ] {
        requests.push((collection.to_owned(), collection, body));
    }
    requests
}

#[actix_web::test]
async fn repeated_create_returns_the_resource_and_writes_nothing() {
    let (_app, arena) = spawn_facility().await;

    for (path, _, body) in build_create_requests(&arena).await {
        let created = arena
            .owner
            .post(&path, body.clone())
            .await
            .expect_status(201);
        let snapshot = arena.get_snapshot().await;

        let repeated = arena.owner.post(&path, body).await.expect_status(200);

        assert_eq!(repeated, created, "{path}");
        assert_eq!(arena.get_snapshot().await, snapshot, "{path}");
    }
}

#[actix_web::test]
async fn repeated_create_never_restores_a_deleted_resource() {
    let (_app, arena) = spawn_facility().await;

    for (path, collection, body) in build_create_requests(&arena).await {
        arena
            .owner
            .post(&path, body.clone())
            .await
            .expect_status(201);
        arena
            .owner
            .delete(&build_path(collection, &body))
            .await
            .expect_status(204);

        arena
            .owner
            .post(&path, body)
            .await
            .expect_problem(404, "not_found");
    }
}

#[actix_web::test]
async fn repeated_delete_succeeds() {
    let (_app, arena) = spawn_facility().await;

    for (path, collection, body) in build_create_requests(&arena).await {
        arena
            .owner
            .post(&path, body.clone())
            .await
            .expect_status(201);
        arena
            .owner
            .delete(&build_path(collection, &body))
            .await
            .expect_status(204);

        arena
            .owner
            .delete(&build_path(collection, &body))
            .await
            .expect_status(204);
    }
}

#[actix_web::test]
async fn repeated_booking_is_returned_though_it_would_now_be_refused() {
    let (app, arena) = spawn_facility().await;
    let request = arena.build_booking("19:00", "20:00", json!({"expectedPriceCents": 10_000}));
    let booking = arena
        .owner
        .post("/bookings", request.clone())
        .await
        .expect_status(201);
    arena.delete_default_price_rule().await;
    app.clock.advance(TimeDelta::days(30));

    let repeated = arena
        .owner
        .post("/bookings", request)
        .await
        .expect_status(200);

    assert_eq!(repeated, booking);
}

#[actix_web::test]
async fn simultaneous_repeats_store_one_booking() {
    let (_app, arena) = spawn_facility().await;
    let request = arena.build_booking("19:00", "20:00", json!({}));

    let responses = join_all((0..10).map(|_| arena.owner.post("/bookings", request.clone()))).await;

    let count_status = |status| {
        responses
            .iter()
            .filter(|response| response.status == status)
            .count()
    };
    assert_eq!((count_status(201), count_status(200)), (1, 9));
}

#[actix_web::test]
async fn repeated_update_writes_nothing_even_after_a_later_one() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;
    let fields = json!({"requestId": Uuid::new_v4(), "paid": true});
    let paid_booking = arena.update_booking(&booking, fields.clone()).await;
    let unpaid_booking = arena
        .update_booking(&paid_booking, json!({"paid": false}))
        .await;

    let repeated = arena.update_booking(&booking, fields).await;

    assert_eq!(repeated, unpaid_booking);
}
