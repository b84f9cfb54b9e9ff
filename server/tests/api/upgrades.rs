//! A database that an earlier release wrote works after the current migrations.

use quadrario_server::database::migrate;
use serde_json::{Value, json};
use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use crate::support::{TestApp, TestDatabase, TestUser, parse_instant};

const LAST_MIGRATION: i64 = 5;
const ROWS: &str = include_str!("../releases/1.0.0/rows.sql");
/// What that release answered to `GET /export`.
const EXPORT: &str = include_str!("../releases/1.0.0/export.json");

async fn spawn_upgraded_app() -> (TestApp, TestUser) {
    let database = TestDatabase::create_empty().await;
    let mut connection = PgConnection::connect(database.url.as_str()).await.unwrap();
    sqlx::migrate!()
        .run_to(LAST_MIGRATION, &mut connection)
        .await
        .unwrap();
    sqlx::raw_sql(ROWS).execute(&mut connection).await.unwrap();

    let app = TestApp::spawn_on(database);
    migrate(&app.state.settings.database).await.unwrap();
    app.clock.set(parse_instant("2027-01-11T12:00:00Z"));
    let owner = app.sign_in("renata@example.com").await;
    (app, owner)
}

fn parse_export() -> Value {
    serde_json::from_str(EXPORT).unwrap()
}

#[actix_web::test]
async fn stored_data_is_unchanged() {
    let (_app, owner) = spawn_upgraded_app().await;

    let export = owner.get("/export").await.expect_status(200);

    assert_eq!(export, parse_export());
}

#[actix_web::test]
async fn stored_booking_keeps_its_slot() {
    let (_app, owner) = spawn_upgraded_app().await;
    let mut request = parse_export()["bookings"][0].take();
    request["id"] = json!(Uuid::new_v4());

    let response = owner.post("/bookings", request).await;

    response.expect_problem(409, "slot_conflict");
}
