use chrono::TimeDelta;
use quadrario_server::auth::SigningKeys;
use quadrario_server::clock::Clock;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{TestApp, TestResponse, parse_instant};

async fn spawn_session() -> (TestApp, Value) {
    let app = TestApp::spawn().await;
    let tokens = app.start_session("ana@example.com").await;
    (app, tokens)
}

async fn refresh_tokens(app: &TestApp, tokens: &Value) -> TestResponse {
    let body = json!({ "refreshToken": tokens["refreshToken"] });
    app.anonymous().post("/auth/refresh", body).await
}

async fn get_me(app: &TestApp, tokens: &Value) -> TestResponse {
    let token = tokens["accessToken"].as_str().unwrap();
    app.anonymous().with_token(token).get("/me").await
}

/// Refreshes through a proxy on loopback, and returns the recorded address and port.
async fn record_forwarded_access(trusted_proxies: &str) -> (String, Option<i32>) {
    let app = TestApp::spawn_with(&[("TRUSTED_PROXIES", trusted_proxies)]).await;
    let tokens = app.start_session("ana@example.com").await;
    let request = app.anonymous().build_request(Method::POST, "/auth/refresh");
    let request = request
        .header("x-forwarded-for", "198.51.100.7:51000")
        .json(&tokens);
    TestResponse::receive(request).await.expect_status(200);
    sqlx::query_as("SELECT host(ip_address), port FROM access_records ORDER BY id DESC")
        .fetch_one(&app.state.pool)
        .await
        .unwrap()
}

#[actix_web::test]
async fn access_token_expires_after_fifteen_minutes() {
    let (app, tokens) = spawn_session().await;

    app.clock.advance(TimeDelta::minutes(15));

    get_me(&app, &tokens)
        .await
        .expect_problem(401, "unauthenticated");
}

#[actix_web::test]
async fn access_token_signed_with_another_secret_is_refused() {
    let app = TestApp::spawn().await;
    let user = app.sign_in("ana@example.com").await;
    let other_keys = SigningKeys::new("another-secret-of-32-bytes-or-more").unwrap();
    let token = other_keys
        .issue_access_token(user.id, app.clock.now())
        .unwrap();

    let response = app.anonymous().with_token(&token).get("/me").await;

    response.expect_problem(401, "unauthenticated");
}

#[actix_web::test]
async fn refresh_replaces_an_expired_access_token() {
    let (app, tokens) = spawn_session().await;
    app.clock.advance(TimeDelta::days(3));

    let new_tokens = refresh_tokens(&app, &tokens).await.expect_status(200);

    get_me(&app, &new_tokens).await.expect_status(200);
}

#[actix_web::test]
async fn retry_after_a_lost_response_keeps_the_session() {
    let (app, tokens) = spawn_session().await;
    refresh_tokens(&app, &tokens).await.expect_status(200);

    let sibling = refresh_tokens(&app, &tokens).await.expect_status(200);

    refresh_tokens(&app, &sibling).await.expect_status(200);
}

#[actix_web::test]
async fn first_sibling_used_revokes_the_others() {
    let (app, tokens) = spawn_session().await;
    let unused_sibling = refresh_tokens(&app, &tokens).await.expect_status(200);
    let used_sibling = refresh_tokens(&app, &tokens).await.expect_status(200);

    refresh_tokens(&app, &used_sibling).await.expect_status(200);

    refresh_tokens(&app, &unused_sibling)
        .await
        .expect_problem(401, "unauthenticated");
}

#[actix_web::test]
async fn reuse_of_a_retired_token_ends_the_session() {
    let (app, first) = spawn_session().await;
    let second = refresh_tokens(&app, &first).await.expect_status(200);
    let third = refresh_tokens(&app, &second).await.expect_status(200);

    refresh_tokens(&app, &first)
        .await
        .expect_problem(401, "unauthenticated");

    refresh_tokens(&app, &third)
        .await
        .expect_problem(401, "unauthenticated");
}

#[actix_web::test]
async fn refresh_token_expires_after_sixty_days() {
    let (app, tokens) = spawn_session().await;

    app.clock.advance(TimeDelta::days(60));

    refresh_tokens(&app, &tokens)
        .await
        .expect_problem(401, "unauthenticated");
}

#[actix_web::test]
async fn session_in_use_outlives_its_first_token() {
    let (app, first) = spawn_session().await;
    app.clock.advance(TimeDelta::days(50));
    let second = refresh_tokens(&app, &first).await.expect_status(200);

    app.clock.advance(TimeDelta::days(50));
    app.run_jobs().await;

    refresh_tokens(&app, &second).await.expect_status(200);
}

#[actix_web::test]
async fn refresh_token_is_not_stored() {
    let (app, tokens) = spawn_session().await;

    let secret = tokens["refreshToken"].as_str().unwrap();
    let secret_as_hex: String = secret.bytes().map(|byte| format!("{byte:02x}")).collect();

    assert!(app.find_tables_containing(secret).await.is_empty());
    assert!(app.find_tables_containing(&secret_as_hex).await.is_empty());
}

#[actix_web::test]
async fn sign_out_ends_only_its_own_session() {
    let (app, tokens) = spawn_session().await;
    let other_device_tokens = app.start_session("ana@example.com").await;

    app.anonymous()
        .post("/auth/sign-out", tokens.clone())
        .await
        .expect_status(204);

    refresh_tokens(&app, &tokens).await.expect_status(401);
    refresh_tokens(&app, &other_device_tokens)
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn access_record_has_the_address_forwarded_by_a_trusted_proxy() {
    let recorded = record_forwarded_access("127.0.0.1").await;

    assert_eq!(recorded, ("198.51.100.7".to_owned(), Some(51000)));
}

#[actix_web::test]
async fn access_record_ignores_the_address_forwarded_by_anyone_else() {
    let (ip_address, _) = record_forwarded_access("").await;

    assert_eq!(ip_address, "127.0.0.1");
}

#[actix_web::test]
async fn access_record_is_kept_for_six_months() {
    let (app, _) = spawn_session().await;

    for (now, expected_count) in [("2026-09-02T12:00:00Z", 1), ("2026-09-02T12:00:01Z", 0)] {
        app.clock.set(parse_instant(now));
        app.run_jobs().await;
        assert_eq!(
            app.count_rows("access_records").await,
            expected_count,
            "at {now}"
        );
    }
}
