use std::ops::Deref;
use std::sync::Arc;

use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;

use super::HANG_TIMEOUT;

type TokenSource = Arc<dyn Fn() -> String + Send + Sync>;

#[derive(Clone)]
pub struct TestClient {
    http: reqwest::Client,
    base_url: String,
    token_source: Option<TokenSource>,
}

impl TestClient {
    pub fn new(base_url: String) -> Self {
        let http = reqwest::Client::builder()
            .no_proxy()
            // Loading the system's certificates is slow, and the tests use plain HTTP.
            .tls_certs_only([])
            .timeout(HANG_TIMEOUT)
            .build()
            .unwrap();
        Self {
            http,
            base_url,
            token_source: None,
        }
    }

    pub fn with_token_source(&self, source: impl Fn() -> String + Send + Sync + 'static) -> Self {
        Self {
            token_source: Some(Arc::new(source)),
            ..self.clone()
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        let token = token.to_owned();
        self.with_token_source(move || token.clone())
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self.http.request(method, self.base_url.clone() + path);
        match &self.token_source {
            Some(get_token) => request.bearer_auth(get_token()),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PUT, path).json(&body)).await
    }
}

/// A signed-in user. Each request carries a fresh access token, so tests can move the clock.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub client: TestClient,
}

impl TestUser {
    /// The same user on the instance that `instance_client` talks to.
    pub fn connect_to(&self, instance_client: &TestClient) -> Self {
        let mut user = self.clone();
        user.client.base_url = instance_client.base_url.clone();
        user
    }
}

impl Deref for TestUser {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

#[derive(Debug)]
#[must_use = "check the status with one of the expect methods"]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// The parsed JSON, or a string when the body is not JSON.
    pub body: Value,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let status = response.status().as_u16();
        let headers = response.headers().clone();
        let text = response.text().await.unwrap();
        let body = serde_json::from_str(&text).unwrap_or(Value::String(text));
        Self {
            status,
            headers,
            body,
        }
    }

    #[track_caller]
    pub fn expect_status(self, expected_status: u16) -> Value {
        assert_eq!(self.status, expected_status, "body: {}", self.body);
        self.body
    }

    #[track_caller]
    pub fn expect_problem(self, expected_status: u16, expected_code: &str) -> Value {
        let content_type = self.headers.get("content-type").cloned();
        let problem = self.expect_status(expected_status);
        assert_eq!(problem["code"], expected_code, "body: {problem}");
        assert_eq!(content_type.unwrap(), "application/problem+json");
        problem
    }

    #[track_caller]
    pub fn expect_field_error(self, field: &str, code: &str) {
        let problem = self.expect_problem(422, "validation_failed");
        let expected_error = json!({ "field": field, "code": code });
        let errors = problem["errors"].as_array().unwrap();
        assert!(errors.contains(&expected_error), "body: {problem}");
    }
}
