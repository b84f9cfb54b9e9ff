use std::sync::Arc;

use chrono::TimeDelta;
use quadrario_server::notifications::send_due_pushes;
use quadrario_server::push::RelayPushSender;
use quadrario_server::state::AppState;
use serde_json::json;

use crate::builders::{build_cancellation, parse_local_time};
use crate::member_builders::{
    DEVICE_TOKEN, list_notifications, register_device, remove_manager, spawn_facility_with_manager,
};
use crate::support::TestApp;
use crate::support::loopback::PushRelay;

fn list_pushed_titles(app: &TestApp) -> Vec<String> {
    let attempts = app.push_sender.list_attempts().into_iter();
    attempts.map(|payload| payload.title).collect()
}

fn count_reminder_attempts(app: &TestApp) -> usize {
    let titles = list_pushed_titles(app).into_iter();
    titles
        .filter(|title| title == "Lembrete de reserva")
        .count()
}

async fn run_jobs_after(app: &TestApp, seconds: i64) {
    app.clock.advance(TimeDelta::seconds(seconds));
    app.run_jobs().await;
}

async fn send_through_relay(app: &TestApp, relay: &PushRelay) {
    let sender = RelayPushSender::new(relay.url.parse().unwrap()).unwrap();
    let state = AppState {
        push_sender: Some(Arc::new(sender)),
        ..app.state.clone()
    };
    send_due_pushes(&state).await.unwrap();
}

#[actix_web::test]
async fn relay_receives_the_token_and_the_booking_in_local_time() {
    let (app, facility, manager) = spawn_facility_with_manager().await;
    let booking = facility.create_booking("19:00", "20:00", json!({})).await;
    let relay = PushRelay::spawn(202);

    send_through_relay(&app, &relay).await;

    let payload = json!({
        "notificationId": list_notifications(&manager, "new_booking").await[0]["id"],
        "type": "new_booking",
        "bookingId": booking["id"],
        "title": "Nova reserva",
        "body": "Carla Dias · Quadra 1 · 02/03/2026 às 19:00",
    });
    assert_eq!(
        relay.list_requests(),
        [json!({ "token": DEVICE_TOKEN, "payload": payload })]
    );
}

#[actix_web::test]
async fn relay_error_keeps_the_delivery_queued() {
    let (app, facility, _manager) = spawn_facility_with_manager().await;
    facility.create_booking("19:00", "20:00", json!({})).await;

    send_through_relay(&app, &PushRelay::spawn(500)).await;

    run_jobs_after(&app, 30).await;
    assert_eq!(list_pushed_titles(&app), ["Nova reserva"]);
}

#[actix_web::test]
async fn token_that_the_relay_reports_gone_is_deleted() {
    let (app, facility, _manager) = spawn_facility_with_manager().await;
    facility.create_booking("19:00", "20:00", json!({})).await;

    send_through_relay(&app, &PushRelay::spawn(410)).await;

    assert_eq!(app.count_rows("device_tokens").await, 0);
}

#[actix_web::test]
async fn deliveries_do_not_accumulate_without_a_relay() {
    let (app, facility, _manager) = spawn_facility_with_manager().await;
    facility.create_booking("19:00", "20:00", json!({})).await;
    let state = AppState {
        push_sender: None,
        ..app.state.clone()
    };

    send_due_pushes(&state).await.unwrap();

    assert_eq!(app.count_rows("push_deliveries").await, 0);
}

#[actix_web::test]
async fn author_gets_no_push() {
    let (app, facility, manager) = spawn_facility_with_manager().await;
    let request = facility.build_booking("19:00", "20:00", json!({}));
    manager.post("/bookings", request).await.expect_status(201);

    app.run_jobs().await;

    assert!(list_pushed_titles(&app).is_empty());
}

#[actix_web::test]
async fn two_workers_send_each_push_once() {
    let (app, facility, _manager) = spawn_facility_with_manager().await;
    for hour in 12..20 {
        facility
            .create_booking(&format!("{hour}:00"), &format!("{hour}:30"), json!({}))
            .await;
    }
    let second_worker = app.spawn_instance(&[]);

    tokio::join!(app.run_jobs(), second_worker.run_jobs());
    run_jobs_after(&app, 3600).await;

    assert_eq!(
        list_pushed_titles(&app).len() + list_pushed_titles(&second_worker).len(),
        8
    );
}

#[actix_web::test]
async fn refused_push_is_retried_with_a_doubling_delay() {
    let (app, facility, _manager) = spawn_facility_with_manager().await;
    facility.create_booking("19:00", "20:00", json!({})).await;
    app.push_sender.set_refusing(true);

    for (seconds, expected_attempt_count) in [(0, 1), (29, 1), (1, 2), (59, 2), (1, 3)] {
        run_jobs_after(&app, seconds).await;
        assert_eq!(list_pushed_titles(&app).len(), expected_attempt_count);
    }
}

#[actix_web::test]
async fn abandoned_push_keeps_its_inbox_item() {
    let (app, facility, manager) = spawn_facility_with_manager().await;
    facility.create_booking("19:00", "20:00", json!({})).await;
    app.push_sender.set_refusing(true);

    for _ in 0..10 {
        run_jobs_after(&app, 7200).await;
    }

    assert_eq!(list_pushed_titles(&app).len(), 8);
    assert_eq!(list_notifications(&manager, "new_booking").await.len(), 1);
}

#[actix_web::test]
async fn reminder_is_not_retried_after_a_cancellation() {
    let (app, facility, _manager) = spawn_facility_with_manager().await;
    let booking = facility.create_confirmed_booking("10:00", "11:00").await;
    app.push_sender.set_refusing(true);
    app.run_jobs().await;

    facility
        .update_booking(&booking, build_cancellation(json!({})))
        .await;
    run_jobs_after(&app, 30).await;

    assert_eq!(count_reminder_attempts(&app), 1);
}

#[actix_web::test]
async fn reminder_is_not_retried_after_the_start() {
    let (app, facility, _manager) = spawn_facility_with_manager().await;
    facility.create_confirmed_booking("10:00", "11:00").await;
    app.push_sender.set_refusing(true);
    app.run_jobs().await;

    app.clock.set(parse_local_time("10:00"));
    app.run_jobs().await;

    assert_eq!(count_reminder_attempts(&app), 1);
}

#[actix_web::test]
async fn removed_manager_gets_no_queued_push() {
    let (app, facility, _manager) = spawn_facility_with_manager().await;
    facility.create_booking("19:00", "20:00", json!({})).await;

    remove_manager(&facility).await;
    app.run_jobs().await;

    assert!(list_pushed_titles(&app).is_empty());
}

#[actix_web::test]
async fn device_taken_over_by_another_user_gets_no_queued_push() {
    let (app, facility, _manager) = spawn_facility_with_manager().await;
    facility.create_booking("19:00", "20:00", json!({})).await;

    register_device(&app.sign_in("caio@example.com").await, DEVICE_TOKEN).await;
    app.run_jobs().await;

    assert!(list_pushed_titles(&app).is_empty());
}

#[actix_web::test]
async fn sign_out_unregisters_the_device() {
    let (app, facility, manager) = spawn_facility_with_manager().await;
    let mut request = app.start_session(&manager.email).await;
    request["deviceToken"] = json!(DEVICE_TOKEN);

    app.anonymous()
        .post("/auth/sign-out", request)
        .await
        .expect_status(204);

    facility.create_booking("19:00", "20:00", json!({})).await;
    app.run_jobs().await;
    assert!(list_pushed_titles(&app).is_empty());
}

#[actix_web::test]
async fn user_keeps_at_most_ten_devices() {
    let app = TestApp::spawn().await;
    let user = app.sign_in("ana@example.com").await;

    for index in 0..12 {
        register_device(&user, &format!("device-{index}")).await;
    }

    assert_eq!(app.count_rows("device_tokens").await, 10);
}
