use serde_json::{Value, json};
use uuid::Uuid;

use crate::builders::{TestFacility, build_path, collect_field, spawn_facility};
use crate::support::{TestApp, TestResponse, TestUser};

const EMAIL: &str = "bia@example.com";

async fn post_invite(facility: &TestFacility, email: &str) -> TestResponse {
    let body = json!({ "id": Uuid::new_v4(), "email": email });
    facility.owner.post("/staff/invites", body).await
}

async fn create_invite(facility: &TestFacility) -> Value {
    post_invite(facility, EMAIL).await.expect_status(201)
}

async fn answer_invitation(user: &TestUser, invite: &Value, answer: &str) -> TestResponse {
    let path = format!("{}/{answer}", build_path("/invitations", invite));
    user.post(&path, json!({})).await
}

async fn list_staff(facility: &TestFacility) -> Value {
    facility.owner.get("/staff").await.expect_status(200)
}

async fn remove_staff_member(facility: &TestFacility, member: &Value) -> TestResponse {
    facility.owner.delete(&build_path("/staff", member)).await
}

#[actix_web::test]
async fn invitation_mail_names_the_owner_and_the_facility() {
    let (app, facility) = spawn_facility().await;
    facility
        .owner
        .patch("/me", json!({ "name": "Ana D'Ávila" }))
        .await
        .expect_status(200);

    create_invite(&facility).await;

    let body = &app.mailer.list_mail(EMAIL)[0].body;
    assert!(
        body.contains("Ana D'Ávila convidou você para a equipe de Arena Sol"),
        "{body}"
    );
}

#[actix_web::test]
async fn invited_user_sees_the_invitation_at_sign_in() {
    let (app, facility) = spawn_facility().await;
    let invite = post_invite(&facility, " BIA@example.com")
        .await
        .expect_status(201);

    let me = app.sign_in(EMAIL).await.get("/me").await.expect_status(200);

    assert_eq!(
        me["invitations"],
        json!([{ "id": invite["id"], "facilityName": "Arena Sol" }])
    );
}

#[actix_web::test]
async fn accepting_makes_a_manager_also_when_repeated() {
    let (app, facility) = spawn_facility().await;
    let invite = create_invite(&facility).await;
    let user = app.sign_in(EMAIL).await;

    for _ in 0..2 {
        let me = answer_invitation(&user, &invite, "accept")
            .await
            .expect_status(200);
        let expected_membership =
            json!({ "facilityId": facility.facility["id"], "role": "manager" });
        assert_eq!(me["membership"], expected_membership);
    }
}

#[actix_web::test]
async fn declined_invitation_leaves_the_staff_list() {
    let (app, facility) = spawn_facility().await;
    let invite = create_invite(&facility).await;

    answer_invitation(&app.sign_in(EMAIL).await, &invite, "decline")
        .await
        .expect_status(204);

    assert_eq!(
        collect_field(&list_staff(&facility).await, "role"),
        json!(["owner"])
    );
}

#[actix_web::test]
async fn member_of_another_facility_cannot_accept() {
    let (app, facility) = spawn_facility().await;
    let other_owner = TestFacility::create(&app).await.owner;
    let invite = post_invite(&facility, &other_owner.email)
        .await
        .expect_status(201);

    let response = answer_invitation(&other_owner, &invite, "accept").await;

    response.expect_problem(409, "already_member");
}

#[actix_web::test]
async fn revoked_invitation_cannot_be_accepted() {
    let (app, facility) = spawn_facility().await;
    let invite = create_invite(&facility).await;

    remove_staff_member(&facility, &invite)
        .await
        .expect_status(204);

    let user = app.sign_in(EMAIL).await;
    answer_invitation(&user, &invite, "accept")
        .await
        .expect_problem(404, "not_found");
}

#[actix_web::test]
async fn repeated_invite_sends_no_second_mail() {
    let (app, facility) = spawn_facility().await;
    let invite = create_invite(&facility).await;

    let repeated = facility.owner.post("/staff/invites", invite.clone()).await;

    assert_eq!(repeated.expect_status(200), invite);
    assert_eq!(app.mailer.list_mail(EMAIL).len(), 1);
}

#[actix_web::test]
async fn repeated_invite_does_not_bring_back_a_revoked_one() {
    let (_app, facility) = spawn_facility().await;
    let invite = create_invite(&facility).await;
    remove_staff_member(&facility, &invite)
        .await
        .expect_status(204);

    let repeated = facility.owner.post("/staff/invites", invite).await;

    repeated.expect_problem(404, "not_found");
}

#[actix_web::test]
async fn address_cannot_be_invited_twice() {
    let (_app, facility) = spawn_facility().await;
    create_invite(&facility).await;

    post_invite(&facility, EMAIL)
        .await
        .expect_problem(409, "already_invited");
}

#[actix_web::test]
async fn member_cannot_be_invited() {
    let (_app, facility) = spawn_facility().await;

    post_invite(&facility, &facility.owner.email)
        .await
        .expect_problem(409, "already_member");
}

#[actix_web::test]
async fn undelivered_invitation_is_not_stored() {
    let (app, facility) = spawn_facility().await;
    app.mailer.set_refusing(true);

    post_invite(&facility, EMAIL)
        .await
        .expect_problem(503, "service_unavailable");

    assert_eq!(
        collect_field(&list_staff(&facility).await, "role"),
        json!(["owner"])
    );
}

#[actix_web::test]
async fn resend_sends_the_mail_again() {
    let (app, facility) = spawn_facility().await;
    let path = format!(
        "{}/resend",
        build_path("/staff/invites", &create_invite(&facility).await)
    );

    facility
        .owner
        .post(&path, json!({}))
        .await
        .expect_status(204);

    assert_eq!(app.mailer.list_mail(EMAIL).len(), 2);
}

#[actix_web::test]
async fn invitation_mail_is_limited_per_facility() {
    let app = TestApp::spawn_with(&[("INVITATIONS_PER_HOUR", "1")]).await;
    let facility = TestFacility::create(&app).await;
    create_invite(&facility).await;

    post_invite(&facility, "caio@example.com")
        .await
        .expect_problem(429, "rate_limited");
}

#[actix_web::test]
async fn removal_can_be_repeated() {
    let (app, facility) = spawn_facility().await;
    app.add_manager(&facility.owner, EMAIL).await;
    let staff = list_staff(&facility).await;
    remove_staff_member(&facility, &staff[1])
        .await
        .expect_status(204);

    remove_staff_member(&facility, &staff[1])
        .await
        .expect_status(204);
}

#[actix_web::test]
async fn removed_manager_can_be_invited_again() {
    let (app, facility) = spawn_facility().await;
    app.add_manager(&facility.owner, EMAIL).await;
    remove_staff_member(&facility, &list_staff(&facility).await[1])
        .await
        .expect_status(204);

    let manager = app.add_manager(&facility.owner, EMAIL).await;

    let snapshot = manager.get("/sync").await.expect_status(200);
    let members = &snapshot["facilityConfig"]["members"];
    assert_eq!(collect_field(members, "active"), json!([true, true]));
}

#[actix_web::test]
async fn owner_cannot_be_removed() {
    let (_app, facility) = spawn_facility().await;

    let response = remove_staff_member(&facility, &list_staff(&facility).await[0]).await;

    response.expect_problem(403, "forbidden");
}
