//! The server under crashes, outages, slow dependencies and shutdown.

use std::cell::Cell;

use chrono::{DurationRound, TimeDelta};
use futures_util::future::join_all;
use quadrario_server::clock::Clock;
use reqwest::Method;
use serde_json::{Value, json};

use crate::builders::{TestFacility, build_customer, build_daily_hours, spawn_facility};
use crate::locks::{lock_facility, wait_for_blocked_writes};
use crate::member_builders::register_device;
use crate::support::loopback::{DatabaseProxy, UnresponsiveServer};
use crate::support::{EventStream, ServerProcess, TestApp, TestResponse, TestUser, wait_until};

const WRITER_COUNT: usize = 8;
const BOOKING_COUNT: usize = 96;
const BOOKINGS_BEFORE_FAULT: usize = 24;

/// A facility that never closes, so that `build_bookings` is valid at any system time.
async fn spawn_always_open_facility() -> (TestApp, TestFacility) {
    let app = TestApp::spawn_at_system_time().await;
    let hours = json!({ "openingHours": build_daily_hours("00:00", "00:00") });
    let facility = TestFacility::create_with(&app, hours).await;
    (app, facility)
}

/// Requests for consecutive hours from tomorrow.
fn build_bookings(app: &TestApp, facility: &TestFacility, count: usize) -> Vec<Value> {
    let hour = TimeDelta::hours(1);
    let first_start = app.clock.now().duration_trunc(hour).unwrap() + TimeDelta::days(1);
    (0..count as i32)
        .map(|index| first_start + hour * index)
        .map(|start| json!({ "startsAt": start, "endsAt": start + hour }))
        .map(|slot| facility.build_booking("10:00", "11:00", slot))
        .collect()
}

/// Posts `bookings` concurrently, calls `inject_fault` part of the way through, and returns each
/// one's status, or `None` where the connection failed.
async fn post_with_fault(
    user: &TestUser,
    bookings: &[Value],
    inject_fault: impl FnOnce(),
) -> Vec<Option<u16>> {
    let response_count = Cell::new(0);
    let inject_fault = Cell::new(Some(inject_fault));
    let writers = bookings
        .chunks(bookings.len() / WRITER_COUNT)
        .map(async |share| {
            let mut statuses = Vec::new();
            for booking in share {
                let request = user.build_request(Method::POST, "/bookings").json(booking);
                statuses.push(
                    request
                        .send()
                        .await
                        .ok()
                        .map(|response| response.status().as_u16()),
                );
                response_count.update(|count| count + 1);
                if response_count.get() == BOOKINGS_BEFORE_FAULT {
                    inject_fault.take().unwrap()();
                }
            }
            statuses
        });
    join_all(writers).await.concat()
}

/// Retries every booking, as the app's queue would. An acknowledged one must already be stored.
async fn assert_each_booking_exists_once(
    app: &TestApp,
    user: &TestUser,
    bookings: &[Value],
    first_statuses: &[Option<u16>],
) {
    assert!(
        first_statuses.iter().any(|status| *status != Some(201)),
        "the fault had no effect"
    );
    for (booking, first_status) in bookings.iter().zip(first_statuses) {
        let status = user.post("/bookings", booking.clone()).await.status;
        let was_acknowledged = *first_status == Some(201);
        assert!(
            status == 200 || (status == 201 && !was_acknowledged),
            "{first_status:?}, {status}"
        );
    }
    for table in ["bookings", "booking_history", "notifications"] {
        assert_eq!(
            app.count_rows(table).await,
            bookings.len() as i64,
            "{table}"
        );
    }
}

async fn post_customer(user: &TestUser) -> TestResponse {
    user.post("/customers", build_customer(json!({}))).await
}

#[actix_web::test]
async fn acknowledged_bookings_survive_a_killed_server() {
    let (app, facility) = spawn_always_open_facility().await;
    let bookings = build_bookings(&app, &facility, BOOKING_COUNT);
    let server = ServerProcess::spawn(&app, &[]).await;
    let owner = server.connect_as(&facility.owner);

    let statuses = post_with_fault(&owner, &bookings, || drop(server)).await;

    let restarted_server = ServerProcess::spawn(&app, &[]).await;
    let owner = restarted_server.connect_as(&facility.owner);
    assert_each_booking_exists_once(&app, &owner, &bookings, &statuses).await;
}

#[actix_web::test]
async fn database_outage_gives_503_and_loses_no_acknowledged_booking() {
    let (app, facility) = spawn_always_open_facility().await;
    let bookings = build_bookings(&app, &facility, BOOKING_COUNT);
    let proxy = DatabaseProxy::spawn(&app.database.url).await;
    let instance = app.spawn_instance(&[("DATABASE_URL", &proxy.url)]);
    let owner = facility.owner.connect_to(instance.anonymous());

    let statuses = post_with_fault(&owner, &bookings, || proxy.cut()).await;
    proxy.restore();

    assert!(
        statuses
            .iter()
            .all(|status| matches!(status, Some(201 | 503))),
        "{statuses:?}"
    );
    assert_each_booking_exists_once(&app, &owner, &bookings, &statuses).await;
}

#[actix_web::test]
async fn server_is_live_but_not_ready_while_the_database_hangs() {
    let app = TestApp::spawn().await;
    let database = UnresponsiveServer::spawn().await;
    let database_url = format!("postgres://quadrario@{}/quadrario", database.address);
    let instance = app.spawn_instance(&[("DATABASE_URL", &database_url)]);

    instance
        .anonymous()
        .get("/health/live")
        .await
        .expect_status(200);
    instance
        .anonymous()
        .get("/health/ready")
        .await
        .expect_problem(503, "service_unavailable");
}

#[actix_web::test]
async fn change_made_while_the_listener_was_disconnected_reaches_the_stream() {
    let (app, facility) = spawn_facility().await;
    let (mut stream, revision) = EventStream::open(&facility.owner).await;
    let listeners = "pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'";
    wait_until("the server listens", async || {
        app.count_rows(listeners).await == 1
    })
    .await;

    // The update sends no notification, like one that is lost while the database restarts.
    let update = sqlx::query("UPDATE facilities SET revision = revision + 1");
    update.execute(&app.state.pool).await.unwrap();
    app.count_rows(&format!(
        "(SELECT pg_terminate_backend(pid) FROM {listeners}) AS terminated"
    ))
    .await;

    assert_eq!(stream.read_until(revision + 1).await, Some(revision + 1));
    facility.create_block("19:00", "20:00").await;
    assert_eq!(stream.read_until(revision + 2).await, Some(revision + 2));
}

#[actix_web::test]
async fn one_facilitys_write_burst_leaves_connections_for_others() {
    let app = TestApp::spawn_with(&[("DATABASE_POOL_SIZE", "3")]).await;
    let busy_facility = TestFacility::create(&app).await;
    let other_facility = TestFacility::create(&app).await;
    let lock = lock_facility(&app, &busy_facility).await;

    let burst = join_all((0..20).map(|_| post_customer(&busy_facility.owner)));
    let other_write = async {
        wait_for_blocked_writes(&app, 2).await;
        let response = post_customer(&other_facility.owner).await;
        lock.rollback().await.unwrap();
        response
    };
    let (_, response) = tokio::join!(burst, other_write);

    response.expect_status(201);
}

#[actix_web::test]
async fn write_behind_a_stuck_transaction_gets_503_and_frees_its_connection() {
    let app = TestApp::spawn_with(&[("DATABASE_POOL_SIZE", "1")]).await;
    let facility = TestFacility::create(&app).await;
    let _lock = lock_facility(&app, &facility).await;

    post_customer(&facility.owner)
        .await
        .expect_problem(503, "service_unavailable");

    facility.owner.get("/sync").await.expect_status(200);
}

#[actix_web::test]
async fn unresponsive_smtp_server_delays_no_other_request() {
    let (app, facility) = spawn_always_open_facility().await;
    let smtp_server = UnresponsiveServer::spawn().await;
    let smtp_url = format!("smtp://{}", smtp_server.address);
    let server = ServerProcess::spawn(
        &app,
        &[("SMTP_URL", &smtp_url), ("DATABASE_POOL_SIZE", "1")],
    )
    .await;
    let owner = server.connect_as(&facility.owner);

    let sign_in = server
        .client
        .post("/auth/request-code", json!({ "email": "bia@example.com" }));
    let other_write = async {
        wait_until("the server connects", async || {
            smtp_server.get_connection_count() == 1
        })
        .await;
        post_customer(&owner).await
    };
    let (sign_in_response, other_response) = tokio::join!(sign_in, other_write);

    // With the only connection held until the SMTP timeout, this write would get 503.
    other_response.expect_status(201);
    sign_in_response.expect_problem(503, "service_unavailable");
}

#[actix_web::test]
async fn unresponsive_push_relay_delays_no_request_or_event() {
    let (app, facility) = spawn_always_open_facility().await;
    register_device(
        &app.add_manager(&facility.owner, "bia@example.com").await,
        "device",
    )
    .await;
    let bookings = build_bookings(&app, &facility, 2);
    facility
        .owner
        .post("/bookings", bookings[0].clone())
        .await
        .expect_status(201);
    let relay = UnresponsiveServer::spawn().await;
    let relay_url = format!("http://{}/push", relay.address);
    let server = ServerProcess::spawn(
        &app,
        &[("PUSH_RELAY_URL", &relay_url), ("DATABASE_POOL_SIZE", "1")],
    )
    .await;
    let owner = server.connect_as(&facility.owner);
    let (mut stream, revision) = EventStream::open(&owner).await;
    wait_until("the server connects", async || {
        relay.get_connection_count() == 1
    })
    .await;

    owner
        .post("/bookings", bookings[1].clone())
        .await
        .expect_status(201);

    assert_eq!(stream.read_until(revision + 1).await, Some(revision + 1));
}

#[actix_web::test]
async fn sigterm_closes_streams_and_finishes_requests_in_flight() {
    let (app, facility) = spawn_always_open_facility().await;
    let mut server = ServerProcess::spawn(&app, &[("WORKER_COUNT", "2")]).await;
    let owner = server.connect_as(&facility.owner);
    let (stream, _) = EventStream::open(&owner).await;
    let lock = lock_facility(&app, &facility).await;

    let shutdown = async {
        wait_for_blocked_writes(&app, 2).await;
        server.send_sigterm();
        stream.read_to_end().await;
        lock.rollback().await.unwrap();
    };
    let (first, second, ()) = tokio::join!(post_customer(&owner), post_customer(&owner), shutdown);

    assert_eq!([first.status, second.status], [201, 201]);
    assert!(server.wait_for_exit().await.success());
}
