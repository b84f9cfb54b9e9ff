use serde_json::{Value, json};

use crate::builders::{
    TestFacility, build_cancellation, collect_field, format_local_time, parse_local_time,
    spawn_facility,
};
use crate::member_builders::{list_notifications, spawn_facility_with_manager};
use crate::support::TestApp;

/// Runs the jobs at `time`, and returns the start times in the owner's reminders, latest first.
async fn list_reminded_starts_at(app: &TestApp, facility: &TestFacility, time: &str) -> Value {
    app.clock.set(parse_local_time(time));
    app.run_jobs().await;
    collect_field(
        &list_notifications(&facility.owner, "reminder").await.into(),
        "startsAt",
    )
}

fn format_local_times(times: &[&str]) -> Value {
    times.iter().map(|time| format_local_time(time)).collect()
}

async fn move_to_21_00(facility: &TestFacility, booking: &Value) {
    let slot =
        json!({ "startsAt": format_local_time("21:00"), "endsAt": format_local_time("22:00") });
    facility.update_booking(booking, slot).await;
}

#[actix_web::test]
async fn reminder_goes_out_at_the_lead_time() {
    let (app, facility) = spawn_facility().await;
    facility.create_confirmed_booking("19:00", "20:00").await;

    assert_eq!(
        list_reminded_starts_at(&app, &facility, "16:59").await,
        json!([])
    );
    assert_eq!(
        list_reminded_starts_at(&app, &facility, "17:00").await,
        format_local_times(&["19:00"])
    );
}

#[actix_web::test]
async fn lead_time_is_the_facilitys() {
    let app = TestApp::spawn().await;
    let facility = TestFacility::create_with(&app, json!({ "reminderMinutes": 30 })).await;
    facility.create_confirmed_booking("19:00", "20:00").await;

    assert_eq!(
        list_reminded_starts_at(&app, &facility, "18:29").await,
        json!([])
    );
    assert_eq!(
        list_reminded_starts_at(&app, &facility, "18:30").await,
        format_local_times(&["19:00"])
    );
}

#[actix_web::test]
async fn booking_confirmed_inside_the_lead_time_is_reminded_at_once() {
    let (app, facility) = spawn_facility().await;
    let booking = facility.create_booking("19:00", "20:00", json!({})).await;
    assert_eq!(
        list_reminded_starts_at(&app, &facility, "18:00").await,
        json!([])
    );

    facility
        .update_booking(&booking, json!({ "status": "confirmed" }))
        .await;

    assert_eq!(
        list_reminded_starts_at(&app, &facility, "18:00").await,
        format_local_times(&["19:00"])
    );
}

#[actix_web::test]
async fn two_workers_and_a_restart_make_one_item_per_member() {
    let (app, facility, manager) = spawn_facility_with_manager().await;
    facility.create_confirmed_booking("10:00", "11:00").await;
    let second_worker = app.spawn_instance(&[]);

    tokio::join!(app.run_jobs(), second_worker.run_jobs());
    drop(second_worker);
    app.spawn_instance(&[]).run_jobs().await;

    for member in [&facility.owner, &manager] {
        assert_eq!(list_notifications(member, "reminder").await.len(), 1);
    }
}

#[actix_web::test]
async fn moved_booking_is_reminded_only_at_its_new_time() {
    let (app, facility) = spawn_facility().await;
    let booking = facility.create_confirmed_booking("19:00", "20:00").await;

    move_to_21_00(&facility, &booking).await;

    assert_eq!(
        list_reminded_starts_at(&app, &facility, "17:00").await,
        json!([])
    );
    assert_eq!(
        list_reminded_starts_at(&app, &facility, "19:00").await,
        format_local_times(&["21:00"])
    );
}

#[actix_web::test]
async fn booking_moved_after_its_reminder_is_reminded_again() {
    let (app, facility) = spawn_facility().await;
    let booking = facility.create_confirmed_booking("19:00", "20:00").await;
    list_reminded_starts_at(&app, &facility, "17:00").await;

    move_to_21_00(&facility, &booking).await;

    let reminded_starts = list_reminded_starts_at(&app, &facility, "19:00").await;
    assert_eq!(reminded_starts, format_local_times(&["21:00", "19:00"]));
}

#[actix_web::test]
async fn cancelled_booking_is_never_reminded() {
    let (app, facility) = spawn_facility().await;
    let booking = facility.create_confirmed_booking("19:00", "20:00").await;

    facility
        .update_booking(&booking, build_cancellation(json!({})))
        .await;

    assert_eq!(
        list_reminded_starts_at(&app, &facility, "17:00").await,
        json!([])
    );
}

#[actix_web::test]
async fn started_booking_is_not_reminded() {
    let (app, facility) = spawn_facility().await;
    facility.create_confirmed_booking("19:00", "20:00").await;

    assert_eq!(
        list_reminded_starts_at(&app, &facility, "19:00").await,
        json!([])
    );
}
