use clap::Parser;
use quadrario_server::database::migrate;

use super::*;
use crate::database::DevDatabase;
use crate::stand_ins::StandIns;
use crate::{Arguments, load_settings};

#[derive(Debug, PartialEq, sqlx::FromRow)]
struct DemoSummary {
    facility_count: i64,
    statuses: Vec<String>,
    flagged_customers: Vec<String>,
}

/// Starts a new database `start_count` times with the clock at `now`.
async fn summarize_demo(now: &str, start_count: usize) -> DemoSummary {
    let server_url = Arguments::parse_from(["test"]).database_url;
    let database = DevDatabase::open(&server_url, true).await.unwrap();
    let StandIns { mailer, clock, .. } = StandIns::default();
    clock.set(now.parse().unwrap());
    let state = AppState::new(load_settings(&database.url).unwrap(), mailer, None, clock).unwrap();
    migrate(&state.settings.database).await.unwrap();
    for _ in 0..start_count {
        seed_demo_facility(&state).await.unwrap();
    }
    let summary = sqlx::query_as(
        "SELECT (SELECT count(*) FROM facilities) AS facility_count,
             ARRAY(SELECT DISTINCT status::text FROM bookings ORDER BY 1) AS statuses,
             ARRAY(SELECT name FROM customers WHERE cardinality(recent_incident_dates) = 2)
                 AS flagged_customers",
    )
    .fetch_one(&state.pool)
    .await;
    state.pool.close().await;
    database.close().await.unwrap();
    summary.unwrap()
}

#[actix_web::test]
async fn demo_has_every_status_and_one_flagged_customer_just_after_midnight() {
    let summary = summarize_demo("2030-03-10T00:10:00-03:00", 1).await;

    assert_eq!(
        summary.statuses,
        ["cancelled", "completed", "confirmed", "no_show", "pending"]
    );
    assert_eq!(summary.flagged_customers, ["Caio Nunes"]);
}

#[actix_web::test]
async fn second_start_keeps_the_existing_demo() {
    let summary = summarize_demo("2030-03-08T23:50:00-03:00", 2).await;

    assert_eq!(summary.facility_count, 1);
}
