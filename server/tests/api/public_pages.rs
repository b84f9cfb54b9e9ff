use serde_json::json;

use crate::support::TestApp;

async fn get_page(app: &TestApp, path: &str) -> String {
    let page = app.anonymous().get(path).await.expect_status(200);
    page.as_str().unwrap().to_owned()
}

#[actix_web::test]
async fn operator_defaults_to_the_mail_sender() {
    let app = TestApp::spawn().await;

    let operator = app.anonymous().get("/operator").await.expect_status(200);

    assert_eq!(
        operator,
        json!({ "name": "Quadrário", "contactEmail": "contato@example.com" })
    );
}

#[actix_web::test]
async fn each_page_has_its_title_and_the_operators_contact() {
    let app = TestApp::spawn_with(&[("OPERATOR_EMAIL", "dpo@example.com")]).await;

    for (path, title) in [
        ("/privacy", "Política de privacidade"),
        ("/terms", "Termos de uso"),
        ("/account-deletion", "Como excluir sua conta"),
    ] {
        let page = get_page(&app, path).await;
        assert!(page.contains(&format!("<h1>{title}</h1>")), "{path}");
        assert!(
            page.contains(" dpo@example.com") && !page.contains("{{"),
            "{path}"
        );
    }
}

#[actix_web::test]
async fn operator_name_is_escaped() {
    let app = TestApp::spawn_with(&[("OPERATOR_NAME", "<b>Sol</b>")]).await;

    let page = get_page(&app, "/privacy").await;

    assert!(page.contains("Sol") && !page.contains("<b>"));
}
