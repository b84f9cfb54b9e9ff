//! Behavior that all routes share: error shapes, input handling, limits and compression.

use std::io::Read;

use actix_web::test::{TestRequest, init_service, try_call_service};
use actix_web::{HttpResponse, web};
use flate2::read::GzDecoder;
use quadrario_server::application::build_app;
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::builders::{build_facility, build_path, merge, spawn_facility};
use crate::support::{TestApp, TestResponse, TestUser};

async fn spawn_user() -> (TestApp, TestUser) {
    let app = TestApp::spawn().await;
    let user = app.sign_in("ana@example.com").await;
    (app, user)
}

async fn rename(user: &TestUser, name: impl Into<Value>) -> TestResponse {
    user.patch("/me", json!({ "name": name.into() })).await
}

#[actix_web::test]
async fn unknown_route_is_a_problem_document() {
    let app = TestApp::spawn().await;

    app.anonymous()
        .get("/nothing")
        .await
        .expect_problem(404, "not_found");
}

#[actix_web::test]
async fn malformed_id_is_not_found() {
    let (_app, facility) = spawn_facility().await;

    facility
        .owner
        .get("/bookings/123")
        .await
        .expect_problem(404, "not_found");
}

#[actix_web::test]
async fn body_that_is_not_a_json_object_is_malformed() {
    let (_app, user) = spawn_user().await;

    for body in [
        &b""[..],
        b"{\"name\":",
        b"[\"Ana\"]",
        b"null",
        b"{\"name\":\"\xff\"}",
    ] {
        let request = user.build_request(Method::PATCH, "/me");
        let request = request
            .header("content-type", "application/json")
            .body(body);
        TestResponse::receive(request)
            .await
            .expect_problem(400, "malformed_request");
    }
}

#[actix_web::test]
async fn body_over_64_kib_is_refused() {
    let (_app, user) = spawn_user().await;

    rename(&user, "a".repeat(64 * 1024))
        .await
        .expect_problem(413, "payload_too_large");
}

#[actix_web::test]
async fn missing_nested_field_is_named_by_its_path() {
    let (_app, user) = spawn_user().await;
    let facility = build_facility(json!({ "openingHours": [{ "weekday": 1, "open": "08:00" }] }));

    user.post("/facility", facility)
        .await
        .expect_field_error("openingHours[0].close", "required");
}

#[actix_web::test]
async fn broken_rule_names_the_field_in_camel_case() {
    let (_app, user) = spawn_user().await;
    let facility = build_facility(json!({ "cancelNoticeHours": 73 }));

    user.post("/facility", facility)
        .await
        .expect_field_error("cancelNoticeHours", "out_of_range");
}

#[actix_web::test]
async fn value_of_the_wrong_type_is_invalid() {
    let (_app, user) = spawn_user().await;

    rename(&user, 7).await.expect_field_error("name", "invalid");
}

#[actix_web::test]
async fn nul_character_is_invalid() {
    let (_app, user) = spawn_user().await;

    rename(&user, "An\0a")
        .await
        .expect_field_error("name", "invalid");
}

#[actix_web::test]
async fn nested_nul_character_is_named_by_its_path() {
    let (_app, user) = spawn_user().await;
    let facility = build_facility(json!({ "openingHours": [{}, { "open": "08:00\0" }] }));

    user.post("/facility", facility)
        .await
        .expect_field_error("openingHours[1].open", "invalid");
}

#[actix_web::test]
async fn text_is_trimmed_before_it_is_validated() {
    let (_app, user) = spawn_user().await;

    rename(&user, "  A\u{a0}\n")
        .await
        .expect_field_error("name", "too_short");
}

#[actix_web::test]
async fn length_counts_characters_rather_than_bytes() {
    let (_app, user) = spawn_user().await;

    rename(&user, "ç".repeat(80)).await.expect_status(200);
    rename(&user, "ç".repeat(81))
        .await
        .expect_field_error("name", "too_long");
}

#[actix_web::test]
async fn instant_that_the_database_cannot_store_is_invalid() {
    let (_app, facility) = spawn_facility().await;
    for (starts_at, ends_at, field) in [
        ("21:00:00", "21:00:00.0000001", "endsAt"),
        ("20:59:60", "21:00:00", "startsAt"),
    ] {
        let period = json!({
            "startsAt": format!("2026-03-02T{starts_at}Z"), "endsAt": format!("2026-03-02T{ends_at}Z"),
        });
        let closure =
            json!({ "id": Uuid::new_v4(), "courtIds": [facility.court["id"]], "reason": "Chuva" });

        let response = facility
            .owner
            .post("/court-closures", merge(closure, period))
            .await;

        response.expect_field_error(field, "invalid");
    }
}

#[actix_web::test]
async fn invalid_query_parameter_is_named() {
    let (_app, facility) = spawn_facility().await;

    let response = facility
        .owner
        .get("/schedule?from=ontem&to=2026-03-02")
        .await;

    response.expect_field_error("from", "invalid");
}

#[actix_web::test]
async fn requests_are_limited_per_user() {
    let app = TestApp::spawn_with(&[("REQUESTS_PER_MINUTE", "1")]).await;
    let limited_user = app.sign_in("ana@example.com").await;
    let other_user = app.sign_in("bia@example.com").await;
    limited_user.get("/me").await.expect_status(200);

    let response = limited_user.get("/me").await;

    assert!(response.headers.contains_key("retry-after"));
    response.expect_problem(429, "rate_limited");
    other_user.get("/me").await.expect_status(200);
}

#[actix_web::test]
async fn internal_error_hides_its_cause() {
    let (app, user) = spawn_user().await;
    let rename_column = sqlx::query("ALTER TABLE users RENAME email TO address");
    rename_column.execute(&app.state.pool).await.unwrap();

    let problem = user.get("/me").await.expect_problem(500, "internal_error");

    assert!(!problem.to_string().contains("email"), "{problem}");
}

#[actix_web::test]
async fn response_is_compressed_with_gzip() {
    let (_app, facility) = spawn_facility().await;
    let request = facility.owner.build_request(Method::GET, "/sync");

    let response = request
        .header("accept-encoding", "br, gzip")
        .send()
        .await
        .unwrap();

    assert_eq!(response.headers()["content-encoding"], "gzip");
    let mut text = String::new();
    let compressed = response.bytes().await.unwrap();
    GzDecoder::new(&*compressed)
        .read_to_string(&mut text)
        .unwrap();
    assert_eq!(
        text.parse::<Value>().unwrap(),
        facility.get_snapshot().await
    );
}

#[actix_web::test]
async fn response_is_uncompressed_unless_gzip_is_accepted() {
    let (_app, user) = spawn_user().await;

    for accepted_encodings in ["", "br", "identity", "gzip;q=0"] {
        let request = user.build_request(Method::GET, "/me");
        let response =
            TestResponse::receive(request.header("accept-encoding", accepted_encodings)).await;

        assert_eq!(response.expect_status(200)["user"]["email"], user.email);
    }
}

#[actix_web::test]
async fn empty_response_has_no_encoding() {
    let (_app, facility) = spawn_facility().await;
    let path = build_path("/customers", &facility.customer);
    let request = facility.owner.build_request(Method::DELETE, &path);

    let response = TestResponse::receive(request.header("accept-encoding", "gzip")).await;

    assert_eq!(response.status, 204);
    assert!(!response.headers.contains_key("content-encoding"));
}

#[actix_web::test]
async fn response_must_not_be_cached() {
    let (_app, user) = spawn_user().await;

    assert_eq!(user.get("/me").await.headers["cache-control"], "no-store");
}

#[actix_web::test]
async fn request_past_its_timeout_gets_503_with_its_request_id() {
    let app = TestApp::spawn().await;
    let instance = app.spawn_instance(&[("REQUEST_TIMEOUT_MS", "1")]);
    instance.mailer.stop_responding();

    let response = instance
        .anonymous()
        .post("/auth/request-code", json!({ "email": "ana@example.com" }))
        .await;

    assert!(response.headers.contains_key("x-request-id"));
    response.expect_problem(503, "service_unavailable");
}

#[actix_web::test]
async fn panic_in_a_handler_is_an_internal_error() {
    let app = TestApp::spawn().await;
    let handler = web::to(async || -> HttpResponse { panic!("a defect in the handler") });
    let service = init_service(build_app(app.state.clone()).route("/panic", handler)).await;

    let result = try_call_service(&service, TestRequest::with_uri("/panic").to_request()).await;

    let response = result.err().unwrap().error_response();
    assert_eq!(response.status(), 500);
    assert_eq!(
        response.headers().get("content-type").unwrap(),
        "application/problem+json"
    );
}
