//! The production binary, with lettre and the system clock.

use std::process::Output;

use mail_parser::MessageParser;
use serde_json::json;

use crate::builders::{TestFacility, spawn_facility};
use crate::support::loopback::SmtpServer;
use crate::support::{ServerProcess, TestApp, TestDatabase, TestResponse, build_server_command};

const EMAIL: &str = "ana@example.com";

#[track_caller]
fn assert_exit_names_variable(output: Output, variable: &str) {
    let message = String::from_utf8(output.stderr).unwrap();
    assert!(
        !output.status.success() && message.contains(variable),
        "{variable}: {message}"
    );
}

async fn spawn_with_smtp_server() -> (TestApp, ServerProcess, SmtpServer) {
    let app = TestApp::spawn_at_system_time().await;
    let smtp_server = SmtpServer::spawn().await;
    let server = ServerProcess::spawn(&app, &[("SMTP_URL", &smtp_server.url)]).await;
    (app, server, smtp_server)
}

async fn request_code(server: &ServerProcess) -> TestResponse {
    server
        .client
        .post("/auth/request-code", json!({ "email": EMAIL }))
        .await
}

#[actix_web::test]
async fn missing_variable_is_named() {
    let app = TestApp::spawn().await;

    for variable in ["DATABASE_URL", "JWT_SECRET", "SMTP_URL", "MAIL_FROM"] {
        let output = build_server_command(&app).env_remove(variable).output();
        assert_exit_names_variable(output.unwrap(), variable);
    }
}

#[actix_web::test]
async fn invalid_variable_is_named() {
    let app = TestApp::spawn().await;

    for (variable, value) in [
        ("DATABASE_URL", "mysql://127.0.0.1/quadrario"),
        ("JWT_SECRET", "too-short"),
        ("LISTEN_ADDRESS", "8080"),
        ("MAIL_FROM", "nobody"),
        ("SMTP_URL", "http://127.0.0.1"),
        ("PUSH_RELAY_URL", "relay"),
        ("TRUSTED_PROXIES", "everyone"),
        ("REQUESTS_PER_MINUTE", "0"),
    ] {
        let output = build_server_command(&app).env(variable, value).output();
        assert_exit_names_variable(output.unwrap(), variable);
    }
}

#[actix_web::test]
async fn empty_database_is_migrated_at_start() {
    let app = TestApp::spawn().await;
    let empty_database = TestDatabase::create_empty().await;

    let server = ServerProcess::spawn(&app, &[("DATABASE_URL", empty_database.url.as_str())]).await;

    let request = json!({ "email": EMAIL, "code": "000000" });
    server
        .client
        .post("/auth/verify", request)
        .await
        .expect_problem(401, "invalid_code");
}

#[actix_web::test]
async fn code_sent_by_smtp_signs_in() {
    let (_app, server, smtp_server) = spawn_with_smtp_server().await;

    request_code(&server).await.expect_status(204);

    let transmitted = smtp_server.get_latest_message();
    let message = MessageParser::default().parse(&transmitted).unwrap();
    let (code, subject) = message.subject().unwrap().split_once(' ').unwrap();
    assert_eq!(subject, "é o seu código de acesso ao Quadrário");
    assert_eq!(
        message.to().unwrap().first().unwrap().address(),
        Some(EMAIL)
    );
    assert!(message.body_text(0).unwrap().contains(code));
    let request = json!({ "email": EMAIL, "code": code });
    server
        .client
        .post("/auth/verify", request)
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn log_entry_has_the_id_of_the_response() {
    let app = TestApp::spawn_at_system_time().await;
    let server = ServerProcess::spawn(&app, &[]).await;

    let response = server.client.get("/health/ready").await;

    let entry = server.wait_for_log_entry("route", "/health/ready").await;
    assert_eq!(
        entry["span"]["request_id"],
        response.headers["x-request-id"].to_str().unwrap()
    );
}

#[actix_web::test]
async fn log_has_no_personal_data() {
    let (_app, server, _smtp_server) = spawn_with_smtp_server().await;

    request_code(&server).await.expect_status(204);
    server
        .client
        .get(&format!("/{EMAIL}"))
        .await
        .expect_status(404);
    server
        .client
        .get(&format!("/operator?email={EMAIL}"))
        .await
        .expect_status(200);

    server.wait_for_log_entry("route", "/operator").await;
    let log = json!(server.list_log_entries()).to_string();
    assert!(!log.contains(EMAIL), "{log}");
}

#[actix_web::test]
async fn metrics_are_served_only_on_their_own_port() {
    let app = TestApp::spawn_at_system_time().await;
    let server = ServerProcess::spawn(&app, &[("METRICS_LISTEN_ADDRESS", "127.0.0.1:0")]).await;
    server.client.get("/metrics").await.expect_status(404);
    server.client.get("/health/live").await.expect_status(200);

    let metrics_client = server.connect_to_logged_address("serving metrics").await;
    let metrics = metrics_client.get("/metrics").await.expect_status(200);

    let expected_line = r#"quadrario_http_request_duration_seconds_count{method="GET",route="/health/live",status="200"} 1"#;
    assert!(
        metrics.as_str().unwrap().contains(expected_line),
        "{metrics}"
    );
}

#[actix_web::test]
async fn dev_routes_do_not_exist() {
    let app = TestApp::spawn_at_system_time().await;
    let server = ServerProcess::spawn(&app, &[]).await;

    server
        .client
        .get("/dev/demo-accounts")
        .await
        .expect_problem(404, "not_found");
}

#[actix_web::test]
async fn reset_sync_epochs_makes_devices_take_a_snapshot() {
    let (app, facility) = spawn_facility().await;
    let snapshot = facility.get_snapshot().await;

    let output = build_server_command(&app).arg("reset-sync-epochs").output();

    assert!(output.unwrap().status.success());
    assert_eq!(facility.get_changes(&snapshot).await["isSnapshot"], true);
}

#[actix_web::test]
async fn delete_account_suspends_the_owners_facility() {
    let app = TestApp::spawn_at_system_time().await;
    let owner = TestFacility::create(&app).await.owner;

    let output = build_server_command(&app)
        .args(["delete-account", &owner.email])
        .output();

    assert!(output.unwrap().status.success());
    let me = owner.get("/me").await.expect_status(200);
    assert_eq!(me["deletionRequest"]["facilityName"], "Arena Sol");
}
