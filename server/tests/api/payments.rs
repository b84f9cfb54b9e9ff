use serde_json::{Value, json};

use crate::builders::*;

/// A confirmed booking of R$ 100,00 with a deposit of R$ 30,00.
async fn create_booking_with_deposit(arena: &TestFacility) -> Value {
    let booking = arena.create_confirmed_booking("19:00", "20:00").await;
    arena.create_payment(&booking, 3000).await
}

#[actix_web::test]
async fn deposit_records_its_amount_method_time_and_author() {
    let (_app, arena) = spawn_facility().await;

    let booking = create_booking_with_deposit(&arena).await;

    assert_fields(&booking, json!({"paidCents": 3000, "paid": false}));
    assert_fields(
        &booking["payments"][0],
        json!({
            "amountCents": 3000, "method": "pix", "createdAt": format_local_time("09:00"),
            "createdBy": arena.owner.id, "refundedAt": null,
        }),
    );
}

#[actix_web::test]
async fn booking_is_paid_once_payments_cover_its_price() {
    let (_app, arena) = spawn_facility().await;
    let booking = create_booking_with_deposit(&arena).await;

    let booking = arena.create_payment(&booking, 7000).await;

    assert_fields(&booking, json!({"paidCents": 10_000, "paid": true}));
}

#[actix_web::test]
async fn payment_above_the_balance_is_refused() {
    let (_app, arena) = spawn_facility().await;
    let booking = create_booking_with_deposit(&arena).await;

    let response = arena.post_payment(&booking, build_payment(7001)).await;

    response.expect_problem(422, "payment_exceeds_balance");
}

#[actix_web::test]
async fn payment_of_zero_is_refused() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_confirmed_booking("19:00", "20:00").await;

    let response = arena.post_payment(&booking, build_payment(0)).await;

    response.expect_field_error("amountCents", "out_of_range");
}

#[actix_web::test]
async fn marking_as_paid_records_the_remainder() {
    let (_app, arena) = spawn_facility().await;
    let booking = create_booking_with_deposit(&arena).await;

    let booking = arena
        .update_booking(&booking, json!({"paid": true, "paymentMethod": "cash"}))
        .await;

    assert_eq!(booking["paid"], true);
    assert_fields(
        &booking["payments"][1],
        json!({"amountCents": 7000, "method": "cash"}),
    );
}

#[actix_web::test]
async fn undoing_the_paid_mark_keeps_the_deposit() {
    let (_app, arena) = spawn_facility().await;
    let booking = create_booking_with_deposit(&arena).await;
    let booking = arena.update_booking(&booking, json!({"paid": true})).await;

    let booking = arena.update_booking(&booking, json!({"paid": false})).await;

    assert_fields(&booking, json!({"paidCents": 3000, "paid": false}));
}

#[actix_web::test]
async fn one_request_completes_and_collects() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_confirmed_booking("08:00", "09:00").await;

    let booking = arena
        .update_booking(&booking, json!({"status": "completed", "paid": true}))
        .await;

    assert_fields(
        &booking,
        json!({"status": "completed", "paid": true, "version": 2}),
    );
}

#[actix_web::test]
async fn removed_payment_stays_in_the_history() {
    let (_app, arena) = spawn_facility().await;
    let booking = create_booking_with_deposit(&arena).await;

    arena
        .owner
        .delete(&build_path("/payments", &booking["payments"][0]))
        .await
        .expect_status(204);

    let booking = arena.get_booking(&booking).await;
    assert_fields(&booking, json!({"paidCents": 0, "payments": []}));
    let expected = json!({"type": "payment_removed", "amountCents": 3000, "method": "pix"});
    assert_eq!(booking["history"][2]["change"], expected);
}

#[actix_web::test]
async fn extending_a_paid_booking_opens_a_balance() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_confirmed_booking("19:00", "20:00").await;
    let booking = arena.update_booking(&booking, json!({"paid": true})).await;

    let booking = arena
        .update_booking(&booking, json!({"endsAt": format_local_time("20:30")}))
        .await;

    assert_fields(
        &booking,
        json!({"priceCents": 15_000, "paidCents": 10_000, "paid": false}),
    );
}

#[actix_web::test]
async fn cancelling_with_a_deposit_requires_its_outcome() {
    let (_app, arena) = spawn_facility().await;
    let booking = create_booking_with_deposit(&arena).await;

    let response = patch_booking(&arena.owner, &booking, build_cancellation(json!({}))).await;

    response.expect_field_error("depositOutcome", "required");
}

#[actix_web::test]
async fn refunded_deposit_no_longer_counts_as_paid() {
    let (_app, arena) = spawn_facility().await;
    let booking = create_booking_with_deposit(&arena).await;

    let fields = build_cancellation(json!({"depositOutcome": "refunded"}));
    let booking = arena.update_booking(&booking, fields).await;

    assert_eq!(booking["paidCents"], 0);
    assert_eq!(
        booking["payments"][0]["refundedAt"],
        format_local_time("09:00")
    );
}

#[actix_web::test]
async fn kept_deposit_is_recorded_in_the_history() {
    let (_app, arena) = spawn_facility().await;
    let booking = create_booking_with_deposit(&arena).await;

    let fields = build_cancellation(json!({"depositOutcome": "kept"}));
    let booking = arena.update_booking(&booking, fields).await;

    assert_eq!(booking["paidCents"], 3000);
    let expected = json!({"type": "deposit_settled", "outcome": "kept", "amountCents": 3000});
    assert_eq!(booking["history"][3]["change"], expected);
}

#[actix_web::test]
async fn kept_deposit_can_be_refunded_later() {
    let (_app, arena) = spawn_facility().await;
    let booking = create_booking_with_deposit(&arena).await;
    let fields = build_cancellation(json!({"depositOutcome": "kept"}));
    let booking = arena.update_booking(&booking, fields).await;

    let booking = arena
        .update_booking(&booking, json!({"depositOutcome": "refunded"}))
        .await;

    assert_eq!(booking["paidCents"], 0);
}

#[actix_web::test]
async fn removing_a_refunded_payment_leaves_the_paid_amount_at_zero() {
    let (_app, arena) = spawn_facility().await;
    let booking = create_booking_with_deposit(&arena).await;
    arena
        .update_booking(
            &booking,
            build_cancellation(json!({"depositOutcome": "refunded"})),
        )
        .await;

    arena
        .owner
        .delete(&build_path("/payments", &booking["payments"][0]))
        .await
        .expect_status(204);

    assert_eq!(arena.get_booking(&booking).await["paidCents"], 0);
}

#[actix_web::test]
async fn cancelled_booking_takes_no_payment() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_confirmed_booking("19:00", "20:00").await;
    arena
        .update_booking(&booking, build_cancellation(json!({})))
        .await;

    let response = arena.post_payment(&booking, build_payment(1000)).await;

    response.expect_problem(409, "booking_not_editable");
}

#[actix_web::test]
async fn booking_with_a_payment_cannot_be_deleted() {
    let (_app, arena) = spawn_facility().await;
    let booking = create_booking_with_deposit(&arena).await;

    let response = arena.owner.delete(&build_path("/bookings", &booking)).await;

    response.expect_problem(409, "booking_has_payments");
}
