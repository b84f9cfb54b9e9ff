use serde_json::json;

use crate::builders::spawn_facility;
use crate::support::TestApp;

#[actix_web::test]
async fn new_user_has_no_facility_and_every_alert_on() {
    let app = TestApp::spawn().await;
    let user = app.sign_in("ana@example.com").await;

    let me = user.get("/me").await.expect_status(200);

    let expected_me = json!({
        "user": { "id": user.id, "name": "", "email": "ana@example.com" },
        "membership": null,
        "invitations": [],
        "deletionRequest": null,
        "notificationSettings": { "newBooking": true, "cancellation": true, "reminder": true },
        "pushAvailable": true,
    });
    assert_eq!(me, expected_me);
}

#[actix_web::test]
async fn creator_of_a_facility_is_its_owner() {
    let (_app, facility) = spawn_facility().await;

    let me = facility.owner.get("/me").await.expect_status(200);

    let expected_membership = json!({ "facilityId": facility.facility["id"], "role": "owner" });
    assert_eq!(me["membership"], expected_membership);
}

#[actix_web::test]
async fn new_name_reaches_the_other_members() {
    let (app, facility) = spawn_facility().await;
    let manager = app.add_manager(&facility.owner, "bia@example.com").await;
    let snapshot = facility.get_snapshot().await;

    manager
        .patch("/me", json!({ "name": "Bia Conceição" }))
        .await
        .expect_status(200);

    let changes = facility.get_changes(&snapshot).await;
    let members = changes["facilityConfig"]["members"].as_array().unwrap();
    assert!(
        members
            .iter()
            .any(|member| member["name"] == "Bia Conceição")
    );
}
