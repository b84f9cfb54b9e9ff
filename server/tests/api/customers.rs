use chrono::Days;
use serde_json::{Value, json};

use crate::builders::*;

async fn get_history(arena: &TestFacility, query: &str) -> Value {
    let path = format!(
        "{}/bookings{query}",
        build_path("/customers", &arena.customer)
    );
    arena.owner.get(&path).await.expect_status(200)
}

async fn delete_customer(arena: &TestFacility, customer: &Value) {
    arena
        .owner
        .delete(&build_path("/customers", customer))
        .await
        .expect_status(204);
}

#[actix_web::test]
async fn phone_and_email_are_normalized() {
    let (_app, arena) = spawn_facility().await;

    let fields = json!({"phone": "(31) 8765-4321", "email": " Duda@Example.com "});
    let customer = arena.create_customer(fields).await;

    assert_fields(
        &customer,
        json!({"phone": "+5531987654321", "email": "duda@example.com"}),
    );
}

#[actix_web::test]
async fn shared_phone_never_overwrites_the_existing_customer() {
    let (_app, arena) = spawn_facility().await;

    arena
        .create_customer(json!({"name": "Davi Dias", "phone": arena.customer["phone"]}))
        .await;

    assert_eq!(arena.get_customer(&arena.customer).await, arena.customer);
}

#[actix_web::test]
async fn update_changes_only_the_sent_fields() {
    let (_app, arena) = spawn_facility().await;
    let fields = json!({"email": "duda@example.com", "preferredSports": ["padel"], "notes": "VIP"});
    let customer = arena.create_customer(fields).await;

    let fields = json!({"name": "Duda Reis", "email": null});
    let response = arena
        .owner
        .patch(&build_path("/customers", &customer), fields.clone())
        .await;

    assert_eq!(response.expect_status(200), merge(customer, fields));
}

#[actix_web::test]
async fn invalid_fields_are_named() {
    let (_app, arena) = spawn_facility().await;
    let cases = [
        (json!({"name": "A"}), "name", "too_short"),
        (json!({"name": "Ana\u{0}"}), "name", "invalid"),
        (json!({"phone": "98765-4321"}), "phone", "missing_area_code"),
        (
            json!({"phone": "(39) 98765-4321"}),
            "phone",
            "invalid_area_code",
        ),
        (json!({"email": "ana@"}), "email", "invalid_email"),
        (json!({"email": "ana@gmail"}), "email", "invalid_email"),
        (json!({"notes": "x".repeat(501)}), "notes", "too_long"),
    ];

    for (overrides, field, code) in cases {
        let response = arena
            .owner
            .post("/customers", build_customer(overrides))
            .await;
        response.expect_field_error(field, code);
    }
}

#[actix_web::test]
async fn booking_count_leaves_out_cancelled_bookings() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("18:00", "19:00", json!({})).await;
    arena
        .update_booking(&booking, build_cancellation(json!({})))
        .await;
    arena.create_booking("19:00", "20:00", json!({})).await;

    let customer = arena.get_customer(&arena.customer).await;

    assert_fields(
        &customer,
        json!({"bookingCount": 1, "cancellationCount": 1}),
    );
}

#[actix_web::test]
async fn last_visit_is_the_latest_completed_booking() {
    let (_app, arena) = spawn_facility().await;
    for date in ["2026-03-04", "2026-03-03"] {
        let booking = arena
            .create_confirmed_booking(&format!("{date} 19:00"), &format!("{date} 20:00"))
            .await;
        arena
            .update_booking(&booking, json!({"status": "completed"}))
            .await;
    }
    arena
        .create_confirmed_booking("2026-03-05 19:00", "2026-03-05 20:00")
        .await;

    assert_eq!(
        arena.get_customer(&arena.customer).await["lastVisitDate"],
        "2026-03-04"
    );
}

#[actix_web::test]
async fn customer_carries_the_two_latest_late_cancellations_or_no_shows() {
    let (app, arena) = spawn_facility().await;
    let no_show = json!({"status": "no_show"});
    let late_cancellation = build_cancellation(json!({}));
    for (date, fields) in [
        ("02", &no_show),
        ("03", &late_cancellation),
        ("04", &no_show),
    ] {
        app.clock
            .set(parse_local_time(&format!("2026-03-{date} 12:00")));
        let (start, end) = (
            format!("2026-03-{date} 19:00"),
            format!("2026-03-{date} 20:00"),
        );
        let booking = arena.create_confirmed_booking(&start, &end).await;
        arena.update_booking(&booking, fields.clone()).await;
    }

    let customer = arena.get_customer(&arena.customer).await;

    assert_fields(
        &customer,
        json!({"noShowCount": 2, "recentIncidentDates": ["2026-03-04", "2026-03-03"]}),
    );
}

#[actix_web::test]
async fn cancellation_by_the_facility_does_not_count_against_the_customer() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    arena
        .update_booking(
            &booking,
            build_cancellation(json!({"cancellationSource": "facility"})),
        )
        .await;

    let customer = arena.get_customer(&arena.customer).await;
    assert_fields(
        &customer,
        json!({"cancellationCount": 0, "recentIncidentDates": []}),
    );
}

#[actix_web::test]
async fn reassigning_a_booking_updates_both_customers() {
    let (_app, arena) = spawn_facility().await;
    let other_customer = arena.create_customer(json!({})).await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    arena
        .update_booking(&booking, json!({"customerId": other_customer["id"]}))
        .await;

    assert_eq!(arena.get_customer(&arena.customer).await["bookingCount"], 0);
    assert_eq!(arena.get_customer(&other_customer).await["bookingCount"], 1);
}

#[actix_web::test]
async fn history_is_paged_latest_first() {
    let (_app, arena) = spawn_facility().await;
    let mut expected = Vec::new();
    for day_offset in (0..52).rev() {
        let date = (parse_local_time("09:00") + Days::new(day_offset)).date_naive();
        let (start, end) = (format!("{date} 19:00"), format!("{date} 20:00"));
        expected.push(arena.create_booking(&start, &end, json!({})).await);
    }

    let first_page = get_history(&arena, "").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = get_history(&arena, &format!("?cursor={cursor}")).await;

    assert_eq!(first_page["bookings"], json!(expected[..50]));
    assert_fields(
        &second_page,
        json!({"bookings": expected[50..], "nextCursor": null}),
    );
}

#[actix_web::test]
async fn history_has_the_balance_and_the_upcoming_count() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_confirmed_booking("08:00", "09:00").await;
    let booking = arena.create_payment(&booking, 4000).await;
    arena
        .update_booking(&booking, json!({"status": "completed"}))
        .await;
    arena.create_booking("19:00", "20:00", json!({})).await;

    let history = get_history(&arena, "").await;

    assert_fields(
        &history,
        json!({"balanceCents": 6000, "upcomingBookingCount": 1}),
    );
}

#[actix_web::test]
async fn deletion_cancels_future_bookings_as_the_facility() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_confirmed_booking("19:00", "20:00").await;

    delete_customer(&arena, &arena.customer).await;

    let expected =
        json!({"status": "cancelled", "cancellationSource": "facility", "lateCancel": false});
    assert_fields(&arena.get_booking(&booking).await, expected);
}

#[actix_web::test]
async fn deletion_keeps_the_amounts_of_past_bookings() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_confirmed_booking("08:00", "09:00").await;
    arena
        .update_booking(&booking, json!({"status": "completed", "paid": true}))
        .await;

    delete_customer(&arena, &arena.customer).await;

    let expected = json!({"status": "completed", "priceCents": 10_000, "paidCents": 10_000});
    assert_fields(&arena.get_booking(&booking).await, expected);
}

#[actix_web::test]
async fn deletion_leaves_personal_data_in_no_table() {
    let (app, arena) = spawn_facility().await;
    app.add_manager(&arena.owner, "bia@example.com").await;
    let customer = arena
        .create_customer(json!({
            "name": "Zuleica Prado", "phone": "(21) 99111-2233", "email": "zuleica@example.com",
            "preferredSports": ["Peteca"], "preferredTimes": "Madrugada", "notes": "Alérgica",
        }))
        .await;
    let fields = json!({"customerId": customer["id"], "note": "Zuleica traz a rede"});
    arena.create_booking("19:00", "20:00", fields.clone()).await;
    let booking = arena.create_booking("08:00", "09:00", fields).await;
    let booking = arena
        .update_booking(&booking, json!({"note": "Ligar para 991112233"}))
        .await;
    arena
        .update_booking(
            &booking,
            build_cancellation(json!({"cancelReason": "Cirurgia"})),
        )
        .await;
    assert_eq!(
        app.find_tables_containing("Zuleica").await,
        ["bookings", "customers"]
    );

    delete_customer(&arena, &customer).await;

    for text in [
        "Zuleica",
        "991112233",
        "zuleica@",
        "Peteca",
        "Madrugada",
        "Alérgica",
        "Cirurgia",
    ] {
        assert_eq!(app.find_tables_containing(text).await, [""; 0], "{text}");
    }
}

#[actix_web::test]
async fn deletion_replaces_the_copies_that_devices_hold() {
    let (_app, arena) = spawn_facility().await;
    arena
        .create_booking("08:00", "09:00", json!({"note": "Carla traz a rede"}))
        .await;
    let snapshot = arena.get_snapshot().await;

    delete_customer(&arena, &arena.customer).await;

    let changes = arena.get_changes(&snapshot).await;
    let deletion = json!({"type": "customer", "id": arena.customer["id"]});
    assert_fields(&changes, json!({"customers": [], "deletions": [deletion]}));
    assert_eq!(collect_field(&changes["bookings"], "note"), json!([""]));
}

#[actix_web::test]
async fn deleted_customer_cannot_be_booked() {
    let (_app, arena) = spawn_facility().await;
    delete_customer(&arena, &arena.customer).await;

    arena
        .post_booking("19:00", "20:00", json!({}))
        .await
        .expect_problem(404, "not_found");
}
