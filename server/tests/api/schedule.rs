use serde_json::json;

use crate::builders::*;
use crate::support::TestApp;

#[actix_web::test]
async fn lists_the_bookings_of_the_dates_by_start_time() {
    let (_app, arena) = spawn_facility().await;
    let later = arena
        .create_booking("2026-03-04 08:00", "2026-03-04 09:00", json!({}))
        .await;
    let earlier = arena
        .create_booking("2026-03-03 21:00", "2026-03-03 22:00", json!({}))
        .await;
    arena.create_booking("21:00", "22:00", json!({})).await;
    arena
        .create_booking("2026-03-05 08:00", "2026-03-05 09:00", json!({}))
        .await;

    let schedule = arena.get_schedule("2026-03-03", "2026-03-04").await;

    assert_eq!(schedule["bookings"], json!([earlier, later]));
}

#[actix_web::test]
async fn includes_cancelled_bookings() {
    let (_app, arena) = spawn_facility().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;
    arena
        .update_booking(&booking, build_cancellation(json!({})))
        .await;

    let schedule = arena.get_schedule("2026-03-02", "2026-03-02").await;

    assert_eq!(
        collect_field(&schedule["bookings"], "status"),
        json!(["cancelled"])
    );
}

#[actix_web::test]
async fn hours_after_midnight_are_on_the_previous_date() {
    let app = TestApp::spawn().await;
    let hours = json!({"openingHours": build_daily_hours("16:00", "02:00")});
    let arena = TestFacility::create_with(&app, hours).await;
    let booking = arena
        .create_booking("2026-03-07 00:30", "2026-03-07 01:00", json!({}))
        .await;
    let block = arena
        .create_block("2026-03-07 01:00", "2026-03-07 02:00")
        .await;

    let friday = arena.get_schedule("2026-03-06", "2026-03-06").await;

    assert_fields(&friday, json!({"bookings": [booking], "blocks": [block]}));
}

#[actix_web::test]
async fn lists_only_the_blocks_that_overlap_the_dates() {
    let (_app, arena) = spawn_facility().await;
    arena.create_block("22:00", "2026-03-03 00:00").await;
    let block = arena
        .create_block("2026-03-03 20:00", "2026-03-04 07:00")
        .await;
    arena
        .create_block("2026-03-04 08:00", "2026-03-04 09:00")
        .await;

    let schedule = arena.get_schedule("2026-03-03", "2026-03-03").await;

    assert_eq!(schedule["blocks"], json!([block]));
}

#[actix_web::test]
async fn has_the_same_revision_as_sync() {
    let (_app, arena) = spawn_facility().await;

    let schedule = arena.get_schedule("2026-03-02", "2026-03-02").await;

    assert_eq!(schedule["revision"], arena.get_snapshot().await["revision"]);
}

#[actix_web::test]
async fn accepts_62_dates() {
    let (_app, arena) = spawn_facility().await;

    arena
        .owner
        .get("/schedule?from=2026-07-01&to=2026-08-31")
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn invalid_ranges_name_the_field() {
    let (_app, arena) = spawn_facility().await;
    let cases = [
        ("from=2026-07-01&to=2026-09-01", "to", "out_of_range"),
        ("from=2026-03-02&to=2026-03-01", "to", "out_of_range"),
        ("from=0001-01-01&to=2026-03-01", "from", "out_of_range"),
        ("from=02/03/2026&to=2026-03-02", "from", "invalid"),
        ("from=2026-03-02", "to", "required"),
    ];

    for (query, field, code) in cases {
        arena
            .owner
            .get(&format!("/schedule?{query}"))
            .await
            .expect_field_error(field, code);
    }
}
