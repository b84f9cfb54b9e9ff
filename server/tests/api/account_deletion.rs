use chrono::TimeDelta;
use serde_json::json;
use uuid::Uuid;

use crate::builders::{TestFacility, build_facility, collect_field, merge, spawn_facility};
use crate::member_builders::{remove_manager, spawn_facility_with_manager};
use crate::support::{TestApp, TestUser};

const MANAGER_EMAIL: &str = "bia@example.com";

async fn request_facility_deletion(facility: &TestFacility) {
    let body = json!({ "facilityName": facility.facility["name"] });
    facility
        .owner
        .post("/me/deletion", body)
        .await
        .expect_status(202);
}

async fn pass_grace_period(app: &TestApp) {
    app.clock.advance(TimeDelta::days(7));
    app.run_jobs().await;
}

/// Writes a row to every table that holds a facility's data.
async fn fill_facility(app: &TestApp, facility: &TestFacility) -> TestUser {
    let owner = &facility.owner;
    let manager = app.add_manager(owner, MANAGER_EMAIL).await;
    let device = json!({ "token": "device-1", "platform": "ios" });
    manager
        .put("/me/device-token", device)
        .await
        .expect_status(204);
    let booking = facility.create_confirmed_booking("10:00", "11:00").await;
    facility.create_payment(&booking, 5_000).await;
    facility.create_block("12:00", "13:00").await;
    let series = facility.build_booking("14:00", "15:00", json!({ "endDate": "2026-03-16" }));
    owner
        .post("/booking-series", series)
        .await
        .expect_status(201);
    let closure = json!({ "courtIds": [facility.court["id"]], "reason": "Chuva" });
    let closure = merge(facility.build_block("14:00", "16:00"), closure);
    owner
        .post("/court-closures", closure)
        .await
        .expect_status(201);
    facility.create_price_rule(json!({})).await;
    facility.delete_default_price_rule().await;
    app.push_sender.set_refusing(true);
    app.run_jobs().await;
    manager
}

#[actix_web::test]
async fn owner_must_type_the_facility_name() {
    let (_app, facility) = spawn_facility().await;

    for body in [json!({}), json!({ "facilityName": "Arena Lua" })] {
        let response = facility.owner.post("/me/deletion", body).await;
        response.expect_problem(422, "facility_name_mismatch");
    }
}

#[actix_web::test]
async fn typed_name_may_differ_in_case_and_spacing() {
    let (_app, facility) = spawn_facility().await;

    let response = facility
        .owner
        .post("/me/deletion", json!({ "facilityName": "arena  SOL " }))
        .await;

    response.expect_status(202);
}

#[actix_web::test]
async fn request_ends_every_members_access() {
    let (app, facility) = spawn_facility().await;
    let manager = app.add_manager(&facility.owner, MANAGER_EMAIL).await;

    request_facility_deletion(&facility).await;

    for user in [&facility.owner, &manager] {
        user.get("/sync")
            .await
            .expect_problem(403, "membership_required");
        assert!(user.get("/me").await.expect_status(200)["membership"].is_null());
    }
}

#[actix_web::test]
async fn repeated_request_keeps_the_purge_date() {
    let (app, facility) = spawn_facility().await;
    request_facility_deletion(&facility).await;
    app.clock.advance(TimeDelta::days(1));

    request_facility_deletion(&facility).await;

    let me = facility.owner.get("/me").await.expect_status(200);
    let expected_request =
        json!({ "facilityName": "Arena Sol", "purgeAt": "2026-03-09T12:00:00Z" });
    assert_eq!(me["deletionRequest"], expected_request);
}

#[actix_web::test]
async fn cancellation_on_the_last_day_restores_access_for_good() {
    let (app, facility) = spawn_facility().await;
    let manager = app.add_manager(&facility.owner, MANAGER_EMAIL).await;
    request_facility_deletion(&facility).await;
    app.clock
        .advance(TimeDelta::days(7) - TimeDelta::seconds(1));
    app.run_jobs().await;

    facility
        .owner
        .delete("/me/deletion")
        .await
        .expect_status(204);

    pass_grace_period(&app).await;
    manager.get("/sync").await.expect_status(200);
}

#[actix_web::test]
async fn manager_cannot_cancel_the_owners_request() {
    let (app, facility) = spawn_facility().await;
    let manager = app.add_manager(&facility.owner, MANAGER_EMAIL).await;
    request_facility_deletion(&facility).await;

    manager.delete("/me/deletion").await.expect_status(204);

    manager
        .get("/sync")
        .await
        .expect_problem(403, "membership_required");
}

#[actix_web::test]
async fn owner_cannot_create_a_facility_while_the_request_is_pending() {
    let (_app, facility) = spawn_facility().await;
    request_facility_deletion(&facility).await;

    let response = facility
        .owner
        .post("/facility", build_facility(json!({})))
        .await;

    response.expect_problem(409, "already_member");
}

#[actix_web::test]
async fn manager_of_a_suspended_facility_can_create_their_own() {
    let (app, facility) = spawn_facility().await;
    let manager = app.add_manager(&facility.owner, MANAGER_EMAIL).await;
    request_facility_deletion(&facility).await;

    manager
        .post("/facility", build_facility(json!({})))
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn purge_leaves_only_the_access_records() {
    let (app, facility) = spawn_facility().await;
    fill_facility(&app, &facility).await;
    let invite = json!({ "id": Uuid::new_v4(), "email": "caio@example.com" });
    facility
        .owner
        .post("/staff/invites", invite)
        .await
        .expect_status(201);
    request_facility_deletion(&facility).await;

    pass_grace_period(&app).await;

    let facility_id = facility.facility["id"].as_str().unwrap();
    for text in [
        facility_id,
        "Arena Sol",
        "Carla Dias",
        "caio@",
        &facility.owner.email,
    ] {
        assert_eq!(app.find_tables_containing(text).await, [""; 0], "{text}");
    }
    let owner_id = facility.owner.id.to_string();
    assert_eq!(
        app.find_tables_containing(&owner_id).await,
        ["access_records"]
    );
}

/// Guards the purge against a table that is added later and that `fill_facility` does not fill.
#[actix_web::test]
async fn every_table_with_a_facility_id_has_a_cascading_foreign_key() {
    let app = TestApp::spawn().await;

    let tables_without_cascade: Vec<String> = sqlx::query_scalar(
        "SELECT relname::text FROM pg_class c
         JOIN pg_attribute a ON a.attrelid = c.oid AND attname = 'facility_id'
         WHERE relkind = 'r' AND NOT EXISTS (
             SELECT FROM pg_constraint
             WHERE conrelid = c.oid AND attnum = ANY(conkey) AND confdeltype = 'c'
         )",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap();

    // A deletion request outlives the purge, with its references set to null.
    assert_eq!(tables_without_cascade, ["deletion_requests"]);
}

#[actix_web::test]
async fn purge_keeps_the_managers_account_and_other_facilities() {
    let (app, facility) = spawn_facility().await;
    let manager = fill_facility(&app, &facility).await;
    let other_facility = TestFacility::create(&app).await;
    let other_booking = other_facility
        .create_confirmed_booking("10:00", "11:00")
        .await;
    request_facility_deletion(&facility).await;

    pass_grace_period(&app).await;

    manager.get("/me").await.expect_status(200);
    assert_eq!(
        other_facility.get_booking(&other_booking).await["id"],
        other_booking["id"]
    );
}

#[actix_web::test]
async fn manager_account_is_erased_at_once() {
    let (app, facility) = spawn_facility().await;
    let manager = fill_facility(&app, &facility).await;
    manager
        .patch("/me", json!({ "name": "Bia Lopes" }))
        .await
        .expect_status(200);

    manager
        .post("/me/deletion", json!({}))
        .await
        .expect_status(202);

    manager
        .get("/me")
        .await
        .expect_problem(401, "unauthenticated");
    for text in [MANAGER_EMAIL, "Bia Lopes", "device-1"] {
        assert_eq!(app.find_tables_containing(text).await, [""; 0], "{text}");
    }
}

#[actix_web::test]
async fn deleted_manager_leaves_the_members_and_their_bookings_stay() {
    let (app, facility) = spawn_facility().await;
    let manager = app.add_manager(&facility.owner, MANAGER_EMAIL).await;
    let request = facility.build_booking("10:00", "11:00", json!({}));
    let booking = manager.post("/bookings", request).await.expect_status(201);
    let snapshot = facility.get_snapshot().await;

    manager
        .post("/me/deletion", json!({}))
        .await
        .expect_status(202);

    let members = &facility.get_changes(&snapshot).await["facilityConfig"]["members"];
    assert_eq!(collect_field(members, "userId"), json!([facility.owner.id]));
    assert_eq!(facility.get_booking(&booking).await["status"], "pending");
}

#[actix_web::test]
async fn purged_owner_leaves_the_members_of_a_facility_that_they_once_managed() {
    let (app, facility, former_manager) = spawn_facility_with_manager().await;
    remove_manager(&facility).await;
    former_manager
        .post("/facility", build_facility(json!({ "name": "Arena Lua" })))
        .await
        .expect_status(201);
    former_manager
        .post("/me/deletion", json!({ "facilityName": "Arena Lua" }))
        .await
        .expect_status(202);
    let snapshot = facility.get_snapshot().await;

    pass_grace_period(&app).await;

    let members = &facility.get_changes(&snapshot).await["facilityConfig"]["members"];
    assert_eq!(collect_field(members, "userId"), json!([facility.owner.id]));
}
