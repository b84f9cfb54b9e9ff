use serde_json::json;

use crate::builders::*;

#[actix_web::test]
async fn price_sums_the_rules_that_the_booking_crosses() {
    let (_app, arena) = spawn_facility().await;
    arena
        .create_price_rule(json!({"end": "18:00", "pricePerHourCents": 8000}))
        .await;
    arena
        .create_price_rule(json!({"start": "18:00", "pricePerHourCents": 12_000}))
        .await;

    let booking = arena
        .create_booking("17:30", "19:00", json!({"expectedPriceCents": 16_000}))
        .await;

    assert_fields(
        &booking,
        json!({"priceCents": 16_000, "priceOverridden": false}),
    );
}

#[actix_web::test]
async fn court_and_sport_rule_beats_a_later_generic_rule() {
    let (_app, arena) = spawn_facility().await;
    let rule =
        json!({"courtId": arena.court["id"], "sport": "beach_tennis", "pricePerHourCents": 15_000});
    arena.create_price_rule(rule).await;
    arena.create_price_rule(json!({})).await;

    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    assert_eq!(booking["priceCents"], 15_000);
}

#[actix_web::test]
async fn incomplete_price_requires_a_manual_one() {
    let (_app, arena) = spawn_facility().await;
    arena.delete_default_price_rule().await;
    arena.create_price_rule(json!({"end": "18:00"})).await;

    let response = arena.post_booking("17:00", "19:00", json!({})).await;

    response.expect_problem(422, "manual_price_required");
}

#[actix_web::test]
async fn manager_enters_the_price_that_no_rule_gives() {
    let (app, arena) = spawn_facility().await;
    let manager = app.add_manager(&arena.owner, "bia@example.com").await;
    arena.delete_default_price_rule().await;

    let request = arena.build_booking("19:00", "20:00", json!({"priceCents": 9000}));
    let booking = manager.post("/bookings", request).await.expect_status(201);

    assert_fields(
        &arena.get_booking(&booking).await["history"][0]["change"],
        json!({"priceCents": 9000, "isManualPrice": true, "calculatedPriceCents": null}),
    );
}

#[actix_web::test]
async fn manager_cannot_override_a_complete_price() {
    let (app, arena) = spawn_facility().await;
    let manager = app.add_manager(&arena.owner, "bia@example.com").await;
    let booking = arena.create_booking("18:00", "19:00", json!({})).await;
    let fields = json!({"priceCents": 9000});

    let creation = manager
        .post(
            "/bookings",
            arena.build_booking("19:00", "20:00", fields.clone()),
        )
        .await;
    let update = patch_booking(&manager, &booking, fields).await;

    creation.expect_problem(403, "forbidden");
    update.expect_problem(403, "forbidden");
}

#[actix_web::test]
async fn history_records_the_price_that_the_owner_overrode() {
    let (_app, arena) = spawn_facility().await;

    let booking = arena
        .create_booking("19:00", "20:00", json!({"priceCents": 9000}))
        .await;

    assert_fields(
        &booking,
        json!({"priceCents": 9000, "priceOverridden": true}),
    );
    let change = &arena.get_booking(&booking).await["history"][0]["change"];
    assert_eq!(change["calculatedPriceCents"], 10_000);
}

#[actix_web::test]
async fn unexpected_price_is_refused_with_the_new_price() {
    let (_app, arena) = spawn_facility().await;

    let response = arena
        .post_booking("19:00", "20:00", json!({"expectedPriceCents": 8000}))
        .await;

    assert_eq!(response.body["priceCents"], 10_000);
    response.expect_problem(409, "price_changed");
}

#[actix_web::test]
async fn move_to_an_unexpected_price_is_refused() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    let fields = json!({"endsAt": format_local_time("21:00"), "expectedPriceCents": 10_000});
    let response = patch_booking(&arena.owner, &booking, fields).await;

    response.expect_problem(409, "price_changed");
}

#[actix_web::test]
async fn edit_that_keeps_the_slot_keeps_the_price() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;
    let other_customer = arena.create_customer(json!({})).await;
    arena
        .create_price_rule(json!({"pricePerHourCents": 20_000}))
        .await;

    let fields = json!({"customerId": other_customer["id"], "startsAt": booking["startsAt"]});
    let booking = arena.update_booking(&booking, fields).await;

    assert_eq!(booking["priceCents"], 10_000);
}

#[actix_web::test]
async fn changing_the_sport_drops_a_manual_price() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena
        .create_booking("19:00", "20:00", json!({"priceCents": 9000}))
        .await;

    let booking = arena
        .update_booking(&booking, json!({"sport": "footvolley"}))
        .await;

    assert_fields(
        &booking,
        json!({"priceCents": 10_000, "priceOverridden": false}),
    );
}

#[actix_web::test]
async fn owner_keeps_a_manual_price_by_sending_it_again() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena
        .create_booking("19:00", "20:00", json!({"priceCents": 9000}))
        .await;

    let booking = arena
        .update_booking(&booking, json!({"sport": "footvolley", "priceCents": 9000}))
        .await;

    assert_fields(
        &booking,
        json!({"priceCents": 9000, "priceOverridden": true}),
    );
}

#[actix_web::test]
async fn null_price_returns_to_the_calculated_one() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena
        .create_booking("19:00", "20:00", json!({"priceCents": 9000}))
        .await;

    let booking = arena
        .update_booking(&booking, json!({"priceCents": null}))
        .await;

    assert_fields(
        &booking,
        json!({"priceCents": 10_000, "priceOverridden": false}),
    );
}

#[actix_web::test]
async fn manager_cannot_drop_the_override_of_the_owner() {
    let (app, arena) = spawn_facility().await;
    let manager = app.add_manager(&arena.owner, "bia@example.com").await;
    let booking = arena
        .create_booking("19:00", "20:00", json!({"priceCents": 12_000}))
        .await;

    for price_cents in [json!(null), json!(10_000)] {
        let response = patch_booking(&manager, &booking, json!({"priceCents": price_cents})).await;
        response.expect_problem(403, "forbidden");
    }
}
