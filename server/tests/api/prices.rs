use serde_json::{Value, json};

use crate::builders::*;

async fn get_gaps(arena: &TestFacility) -> Value {
    arena.owner.get("/price-rules").await.expect_status(200)["gaps"].take()
}

#[actix_web::test]
async fn latest_rule_wins_among_rules_created_at_the_same_instant() {
    let (_app, arena) = spawn_facility().await;
    arena
        .create_price_rule(json!({"pricePerHourCents": 7000}))
        .await;

    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    assert_eq!(booking["priceCents"], 7000);
}

#[actix_web::test]
async fn edited_rule_keeps_its_creation_order() {
    let (_app, arena) = spawn_facility().await;
    arena
        .create_price_rule(json!({"pricePerHourCents": 7000}))
        .await;
    let path = build_path("/price-rules", &arena.price_rule);
    arena
        .owner
        .patch(&path, json!({"pricePerHourCents": 20_000}))
        .await
        .expect_status(200);

    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    assert_eq!(booking["priceCents"], 7000);
}

#[actix_web::test]
async fn null_court_makes_a_rule_apply_to_every_court() {
    let (_app, arena) = spawn_facility().await;
    let rule = arena
        .create_price_rule(json!({"courtId": arena.court["id"], "sport": "padel"}))
        .await;

    let response = arena
        .owner
        .patch(&build_path("/price-rules", &rule), json!({"courtId": null}))
        .await;

    assert_fields(
        &response.expect_status(200),
        json!({"courtId": null, "sport": "padel"}),
    );
}

#[actix_web::test]
async fn changing_prices_leaves_existing_bookings() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    arena
        .create_price_rule(json!({"pricePerHourCents": 7000}))
        .await;

    assert_eq!(arena.get_booking(&booking).await["priceCents"], 10_000);
}

#[actix_web::test]
async fn manager_receives_the_resolved_price_intervals() {
    let (app, arena) = spawn_facility().await;
    arena.delete_default_price_rule().await;
    let rule = json!({"sport": "footvolley", "weekdays": [1], "start": "18:00", "end": "22:00"});
    arena.create_price_rule(rule).await;
    let manager = app.add_manager(&arena.owner, "bia@example.com").await;

    let snapshot = manager.get("/sync").await.expect_status(200);

    let expected = json!([{
        "courtId": arena.court["id"], "sport": "footvolley", "pricePerHourCents": 10_000,
        "startMinuteOfWeek": (24 + 18) * 60, "endMinuteOfWeek": (24 + 22) * 60,
    }]);
    assert_eq!(snapshot["facilityConfig"]["priceIntervals"], expected);
}

#[actix_web::test]
async fn closed_hours_are_not_gaps() {
    let (_app, arena) = spawn_facility().await;
    arena.delete_default_price_rule().await;
    arena
        .create_price_rule(json!({"start": "08:00", "end": "22:00"}))
        .await;

    assert_eq!(get_gaps(&arena).await, json!([]));
}

#[actix_web::test]
async fn equal_gaps_are_merged_across_weekdays_sports_and_active_courts() {
    let (_app, arena) = spawn_facility().await;
    let second_court = arena.create_court(json!({"sports": ["padel"]})).await;
    arena.create_court(json!({"active": false})).await;
    arena.delete_default_price_rule().await;
    arena
        .create_price_rule(json!({"start": "08:00", "end": "18:00"}))
        .await;

    let expected = json!([{
        "courtIds": [arena.court["id"], second_court["id"]], "sport": null,
        "weekdays": [0, 1, 2, 3, 4, 5, 6], "start": "18:00", "end": "22:00",
    }]);
    assert_eq!(get_gaps(&arena).await, expected);
}

#[actix_web::test]
async fn gap_of_one_sport_names_it() {
    let (_app, arena) = spawn_facility().await;
    arena.delete_default_price_rule().await;
    arena
        .create_price_rule(json!({"sport": "beach_tennis"}))
        .await;

    assert_eq!(
        collect_field(&get_gaps(&arena).await, "sport"),
        json!(["footvolley"])
    );
}

#[actix_web::test]
async fn gap_after_midnight_names_the_weekday_on_which_it_starts() {
    let (_app, arena) = spawn_facility().await;
    let hours = json!({"openingHours": [{"weekday": 6, "open": "16:00", "close": "02:00"}]});
    arena
        .owner
        .patch("/facility", hours)
        .await
        .expect_status(200);
    arena.delete_default_price_rule().await;
    arena
        .create_price_rule(json!({"start": "16:00", "end": "00:00"}))
        .await;

    let gaps = get_gaps(&arena).await;

    assert_fields(
        &gaps[0],
        json!({"weekdays": [0], "start": "00:00", "end": "02:00"}),
    );
}

#[actix_web::test]
async fn invalid_fields_are_named() {
    let (_app, arena) = spawn_facility().await;
    let cases = [
        (json!({"weekdays": []}), "weekdays", "required"),
        (json!({"weekdays": [7]}), "weekdays", "out_of_range"),
        (json!({"start": "18:10"}), "start", "invalid"),
        (json!({"sport": ""}), "sport", "too_short"),
        (
            json!({"pricePerHourCents": -1}),
            "pricePerHourCents",
            "out_of_range",
        ),
        (
            json!({"pricePerHourCents": 99.5}),
            "pricePerHourCents",
            "invalid",
        ),
    ];

    for (overrides, field, code) in cases {
        let response = arena
            .owner
            .post("/price-rules", build_price_rule(overrides))
            .await;
        response.expect_field_error(field, code);
    }
}
