use chrono::TimeDelta;
use serde_json::json;

use crate::builders::{TestFacility, spawn_facility};
use crate::member_builders::{remove_manager, spawn_facility_with_manager};
use crate::support::{EventStream, TestApp, wait_until};

const FAST_HEARTBEAT: (&str, &str) = ("HEARTBEAT_INTERVAL_MS", "20");

#[actix_web::test]
async fn first_event_has_the_current_revision() {
    let (_app, facility) = spawn_facility().await;

    let (_stream, revision) = EventStream::open(&facility.owner).await;

    assert_eq!(facility.get_snapshot().await["revision"], revision);
}

#[actix_web::test]
async fn write_on_one_instance_reaches_a_stream_on_another() {
    let (app, facility) = spawn_facility().await;
    let other_instance = app.spawn_instance(&[]);
    let (mut stream, revision) =
        EventStream::open(&facility.owner.connect_to(other_instance.anonymous())).await;

    facility.create_booking("19:00", "20:00", json!({})).await;

    assert_eq!(stream.read_until(revision + 1).await, Some(revision + 1));
}

#[actix_web::test]
async fn another_facilitys_revision_is_never_sent() {
    let (app, facility) = spawn_facility().await;
    let other_facility = TestFacility::create(&app).await;
    let (mut stream, revision) = EventStream::open(&facility.owner).await;

    other_facility.create_block("18:00", "19:00").await;
    other_facility.create_block("19:00", "20:00").await;
    facility.create_block("19:00", "20:00").await;

    assert_eq!(stream.read_until(revision + 1).await, Some(revision + 1));
}

#[actix_web::test]
async fn heartbeat_carries_a_revision_that_was_never_announced() {
    let app = TestApp::spawn_with(&[FAST_HEARTBEAT]).await;
    let facility = TestFacility::create(&app).await;
    let (mut stream, _) = EventStream::open(&facility.owner).await;

    let update = sqlx::query("UPDATE facilities SET revision = 500");
    update.execute(&app.state.pool).await.unwrap();

    assert_eq!(stream.read_until(500).await, Some(500));
}

#[actix_web::test]
async fn stream_ends_when_its_member_is_removed() {
    let (_app, facility, manager) = spawn_facility_with_manager().await;
    let (stream, revision) = EventStream::open(&manager).await;

    remove_manager(&facility).await;

    assert!(
        stream
            .read_to_end()
            .await
            .iter()
            .all(|sent| *sent == revision)
    );
}

#[actix_web::test]
async fn stream_outlives_the_removal_of_another_member() {
    let (_app, facility, _manager) = spawn_facility_with_manager().await;
    let (mut stream, revision) = EventStream::open(&facility.owner).await;

    remove_manager(&facility).await;

    assert_eq!(stream.read_until(revision + 1).await, Some(revision + 1));
}

#[actix_web::test]
async fn stream_ends_when_the_facility_is_suspended() {
    let (_app, facility, manager) = spawn_facility_with_manager().await;
    let (mut stream, revision) = EventStream::open(&manager).await;

    let body = json!({ "facilityName": "Arena Sol" });
    facility
        .owner
        .post("/me/deletion", body)
        .await
        .expect_status(202);

    assert_eq!(stream.read_until(revision + 1).await, None);
}

#[actix_web::test]
async fn stream_ends_when_its_token_expires() {
    let (app, facility) = spawn_facility().await;
    let (mut stream, revision) = EventStream::open(&facility.owner).await;

    app.clock.advance(TimeDelta::minutes(16));
    facility.create_block("19:00", "20:00").await;

    assert_eq!(stream.read_until(revision + 1).await, None);
}

#[actix_web::test]
async fn idle_stream_ends_when_its_token_expires() {
    let (app, facility) = spawn_facility().await;
    let tokens = app.start_session(&facility.owner.email).await;
    let client = app
        .anonymous()
        .with_token(tokens["accessToken"].as_str().unwrap());
    app.clock
        .advance(TimeDelta::minutes(15) - TimeDelta::milliseconds(1));

    // Reads the whole body, so it returns only when the stream has ended.
    client.get("/events").await.expect_status(200);
}

#[actix_web::test]
async fn streams_are_limited_per_facility() {
    let app = TestApp::spawn_with(&[("MAX_STREAMS_PER_FACILITY", "1")]).await;
    let facility = TestFacility::create(&app).await;
    let _open_stream = EventStream::open(&facility.owner).await;

    facility
        .owner
        .get("/events")
        .await
        .expect_problem(429, "rate_limited");
}

#[actix_web::test]
async fn disconnected_client_releases_its_stream() {
    let app = TestApp::spawn_with(&[FAST_HEARTBEAT]).await;
    let facility = TestFacility::create(&app).await;
    let (stream, _) = EventStream::open(&facility.owner).await;
    let open_streams = &app.state.metrics.open_streams;
    assert_eq!(open_streams.get(), 1);

    drop(stream);

    wait_until("the stream is released", async || open_streams.get() == 0).await;
}
