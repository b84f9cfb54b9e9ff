use crate::support::TestApp;

#[test]
fn committed_document_is_current() {
    let committed = include_str!("../../openapi.json");
    assert!(
        committed.trim_end() == quadrario_server::openapi::get_document_json(),
        "openapi.json is stale: run `cargo run -- openapi > openapi.json`"
    );
}

#[actix_web::test]
async fn document_is_served_without_a_token() {
    let app = TestApp::spawn().await;

    let document = app
        .anonymous()
        .get("/openapi.json")
        .await
        .expect_status(200);

    assert_eq!(document["info"]["title"], "Quadrário API");
}
