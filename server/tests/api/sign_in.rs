use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use crate::support::{TestApp, TestResponse};

const EMAIL: &str = "ana@example.com";

async fn request_code(app: &TestApp, email: &str) -> TestResponse {
    let body = json!({ "email": email });
    app.anonymous().post("/auth/request-code", body).await
}

async fn verify_code(app: &TestApp, email: &str, code: &str) -> TestResponse {
    let body = json!({ "email": email, "code": code });
    app.anonymous().post("/auth/verify", body).await
}

async fn make_wrong_guesses(app: &TestApp, code: &str, guess_count: u32) {
    let wrong_code = format!("{:06}", (code.parse::<u32>().unwrap() + 1) % 1_000_000);
    let guesses = (0..guess_count).map(|_| verify_code(app, EMAIL, &wrong_code));
    for response in join_all(guesses).await {
        response.expect_problem(401, "invalid_code");
    }
}

#[actix_web::test]
async fn code_gives_a_token_for_its_address() {
    let app = TestApp::spawn().await;
    let code = app.request_code(EMAIL).await;

    let tokens = verify_code(&app, EMAIL, &code).await.expect_status(200);

    let client = app
        .anonymous()
        .with_token(tokens["accessToken"].as_str().unwrap());
    assert_eq!(
        client.get("/me").await.expect_status(200)["user"]["email"],
        EMAIL
    );
}

#[actix_web::test]
async fn second_sign_in_finds_the_same_user() {
    let app = TestApp::spawn().await;

    assert_eq!(app.sign_in(EMAIL).await.id, app.sign_in(EMAIL).await.id);
}

#[actix_web::test]
async fn address_is_trimmed_and_compared_without_case() {
    let app = TestApp::spawn().await;
    request_code(&app, " Ana@Example.com\n")
        .await
        .expect_status(204);

    let response = verify_code(&app, "ANA@example.COM", &app.mailer.get_sign_in_code(EMAIL)).await;

    response.expect_status(200);
}

#[actix_web::test]
async fn code_is_accepted_with_separators() {
    let app = TestApp::spawn().await;
    let code = app.request_code(EMAIL).await;

    let response = verify_code(&app, EMAIL, &format!("{} - {}", &code[..3], &code[3..])).await;

    response.expect_status(200);
}

#[actix_web::test]
async fn malformed_address_is_refused() {
    let app = TestApp::spawn().await;

    for email in [
        "",
        "ana",
        "ana@gmail",
        "ana @example.com",
        "joão@example.com",
        "a@example.com\r\nBcc: b@example.com",
    ] {
        request_code(&app, email)
            .await
            .expect_field_error("email", "invalid_email");
    }
}

#[actix_web::test]
async fn code_works_once() {
    let app = TestApp::spawn().await;
    let code = app.request_code(EMAIL).await;

    let responses = join_all((0..4).map(|_| verify_code(&app, EMAIL, &code))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 401, 401, 401]);
}

#[actix_web::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::spawn().await;
    let code = app.request_code(EMAIL).await;

    app.clock.advance(TimeDelta::minutes(10));

    verify_code(&app, EMAIL, &code)
        .await
        .expect_problem(401, "invalid_code");
}

#[actix_web::test]
async fn code_is_accepted_at_the_fifth_attempt() {
    let app = TestApp::spawn().await;
    let code = app.request_code(EMAIL).await;

    make_wrong_guesses(&app, &code, 4).await;

    verify_code(&app, EMAIL, &code).await.expect_status(200);
}

#[actix_web::test]
async fn code_is_refused_at_the_sixth_attempt() {
    let app = TestApp::spawn().await;
    let code = app.request_code(EMAIL).await;

    make_wrong_guesses(&app, &code, 5).await;

    verify_code(&app, EMAIL, &code)
        .await
        .expect_problem(401, "invalid_code");
}

#[actix_web::test]
async fn new_code_has_its_own_attempts() {
    let app = TestApp::spawn().await;
    make_wrong_guesses(&app, &app.request_code(EMAIL).await, 5).await;

    let new_code = app.request_code(EMAIL).await;

    verify_code(&app, EMAIL, &new_code).await.expect_status(200);
}

#[actix_web::test]
async fn code_is_refused_for_another_address() {
    let app = TestApp::spawn().await;
    let code = app.request_code(EMAIL).await;

    let response = verify_code(&app, "bia@example.com", &code).await;

    response.expect_problem(401, "invalid_code");
}

#[actix_web::test]
async fn stored_code_is_useless_without_the_secret() {
    let app = TestApp::spawn().await;
    let other_instance =
        app.spawn_instance(&[("JWT_SECRET", "another-secret-of-32-bytes-or-more")]);
    let code = app.request_code(EMAIL).await;

    let response = verify_code(&other_instance, EMAIL, &code).await;

    response.expect_problem(401, "invalid_code");
}

#[actix_web::test]
async fn address_limit_is_shared_by_instances_and_states_the_wait() {
    let limit = [("SIGN_IN_CODES_PER_HOUR", "1")];
    let app = TestApp::spawn_with(&limit).await;
    app.request_code(EMAIL).await;
    app.clock.advance(TimeDelta::minutes(20));

    let response = request_code(&app.spawn_instance(&limit), EMAIL).await;

    assert_eq!(response.headers["retry-after"], "2400");
    response.expect_problem(429, "rate_limited");
}

#[actix_web::test]
async fn refused_request_keeps_the_previous_code_valid() {
    let app = TestApp::spawn_with(&[("SIGN_IN_CODES_PER_HOUR", "1")]).await;
    let code = app.request_code(EMAIL).await;

    request_code(&app, EMAIL).await.expect_status(429);

    verify_code(&app, EMAIL, &code).await.expect_status(200);
}

#[actix_web::test]
async fn address_limit_resets_after_an_hour() {
    let app = TestApp::spawn_with(&[("SIGN_IN_CODES_PER_HOUR", "1")]).await;
    app.request_code(EMAIL).await;

    app.clock.advance(TimeDelta::hours(1));

    request_code(&app, EMAIL).await.expect_status(204);
}

#[actix_web::test]
async fn requests_are_limited_per_ip_address() {
    let app = TestApp::spawn_with(&[("SIGN_IN_REQUESTS_PER_MINUTE", "1")]).await;
    app.request_code(EMAIL).await;

    let response = request_code(&app, "bia@example.com").await;

    response.expect_problem(429, "rate_limited");
}

#[actix_web::test]
async fn undelivered_code_is_reported() {
    let app = TestApp::spawn().await;
    app.mailer.set_refusing(true);

    request_code(&app, EMAIL)
        .await
        .expect_problem(503, "service_unavailable");
}

#[actix_web::test]
async fn address_that_never_signed_in_is_forgotten() {
    let app = TestApp::spawn().await;
    app.request_code(EMAIL).await;

    app.clock.advance(TimeDelta::hours(1));
    app.run_jobs().await;

    assert!(app.find_tables_containing(EMAIL).await.is_empty());
}
