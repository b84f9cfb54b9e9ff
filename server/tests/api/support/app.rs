use std::collections::HashMap;
use std::net::TcpListener;
use std::sync::Arc;

use envconfig::Envconfig;
use quadrario_server::clock::{Clock, SystemClock};
use quadrario_server::settings::Settings;
use quadrario_server::state::AppState;
use quadrario_server::{application, jobs};
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;
use tracing_subscriber::filter::LevelFilter;
use uuid::Uuid;

use super::fakes::{FakeClock, FakeMailer, FakePushSender};
use super::{TestClient, TestDatabase, TestUser, parse_instant};

/// Monday 09:00 in São Paulo.
const START_INSTANT: &str = "2026-03-02T12:00:00Z";

pub const DEFAULT_VARIABLES: [(&str, &str); 6] = [
    ("JWT_SECRET", "a-secret-of-32-bytes-for-testing"),
    ("MAIL_FROM", "Quadrário <contato@example.com>"),
    ("WORKER_COUNT", "1"),
    ("REQUESTS_PER_MINUTE", "1000000"),
    ("SIGN_IN_REQUESTS_PER_MINUTE", "1000000"),
    // Longer than any test, so that an event proves an announcement rather than a heartbeat.
    ("HEARTBEAT_INTERVAL_MS", "3600000"),
];

/// One server instance. Its jobs run only when a test calls `run_jobs`.
pub struct TestApp {
    pub state: AppState,
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<FakeMailer>,
    pub push_sender: Arc<FakePushSender>,
    pub database: Arc<TestDatabase>,
    client: TestClient,
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with(&[]).await
    }

    /// `variables` override the environment variables of the settings.
    pub async fn spawn_with(variables: &[(&str, &str)]) -> Self {
        let _ = tracing_subscriber::fmt()
            .with_max_level(LevelFilter::ERROR)
            .with_test_writer()
            .try_init();
        Self::start(
            Arc::new(TestDatabase::create_migrated().await),
            Arc::new(FakeClock::new(parse_instant(START_INSTANT))),
            variables,
        )
    }

    /// The caller applies the migrations.
    pub fn spawn_on(database: TestDatabase) -> Self {
        let clock = FakeClock::new(parse_instant(START_INSTANT));
        Self::start(Arc::new(database), Arc::new(clock), &[])
    }

    /// For sharing the database and the tokens with a `ServerProcess`.
    pub async fn spawn_at_system_time() -> Self {
        let app = Self::spawn().await;
        app.clock.set(SystemClock.now());
        app
    }

    /// Starts another instance with the same database and clock.
    pub fn spawn_instance(&self, variables: &[(&str, &str)]) -> Self {
        Self::start(self.database.clone(), self.clock.clone(), variables)
    }

    fn start(
        database: Arc<TestDatabase>,
        clock: Arc<FakeClock>,
        variables: &[(&str, &str)],
    ) -> Self {
        let variables: HashMap<String, String> = DEFAULT_VARIABLES
            .iter()
            .chain(&[("DATABASE_URL", database.url.as_str())])
            .chain(variables)
            .map(|(name, value)| (name.to_string(), value.to_string()))
            .collect();
        let mailer = Arc::new(FakeMailer::default());
        let push_sender = Arc::new(FakePushSender::default());
        let state = AppState::new(
            Settings::init_from_hashmap(&variables).unwrap(),
            mailer.clone(),
            Some(push_sender.clone()),
            clock.clone(),
        )
        .unwrap();

        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let client = TestClient::new(format!("http://{}", listener.local_addr().unwrap()));
        let server_state = state.clone();
        // On its own thread, the server can finish its shutdown after the test's runtime is gone.
        std::thread::spawn(move || {
            actix_web::rt::System::new().block_on(async {
                let state = server_state.clone_for_worker();
                application::serve(&state, listener, application::build_app).await
            })
        });
        Self {
            state,
            clock,
            mailer,
            push_sender,
            database,
            client,
        }
    }

    pub fn anonymous(&self) -> &TestClient {
        &self.client
    }

    /// Requests a sign-in code and returns it.
    pub async fn request_code(&self, email: &str) -> String {
        self.client
            .post("/auth/request-code", json!({ "email": email }))
            .await
            .expect_status(204);
        self.mailer.get_sign_in_code(email)
    }

    /// Signs in and returns the token pair.
    pub async fn start_session(&self, email: &str) -> Value {
        let code = self.request_code(email).await;
        self.client
            .post("/auth/verify", json!({ "email": email, "code": code }))
            .await
            .expect_status(200)
    }

    pub async fn sign_in(&self, email: &str) -> TestUser {
        let tokens = self.start_session(email).await;
        let access_token = tokens["accessToken"].as_str().unwrap();
        let (keys, clock) = (self.state.signing_keys.clone(), self.state.clock.clone());
        let token = keys.verify_access_token(access_token, clock.now()).unwrap();
        let client = self.client.with_token_source(move || {
            keys.issue_access_token(token.user_id, clock.now()).unwrap()
        });
        TestUser {
            id: token.user_id,
            email: email.to_owned(),
            client,
        }
    }

    /// Invites `email` to the owner's facility, and signs in and accepts as that user.
    pub async fn add_manager(&self, owner: &TestUser, email: &str) -> TestUser {
        let id = Uuid::new_v4();
        owner
            .post("/staff/invites", json!({ "id": id, "email": email }))
            .await
            .expect_status(201);
        let manager = self.sign_in(email).await;
        manager
            .post(&format!("/invitations/{id}/accept"), json!({}))
            .await
            .expect_status(200);
        manager
    }

    pub async fn run_jobs(&self) {
        jobs::run_all_once(&self.state).await.unwrap();
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {table}")))
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }

    /// Returns the name of every table in which any column of any row contains `text`.
    pub async fn find_tables_containing(&self, text: &str) -> Vec<String> {
        let tables: Vec<String> = sqlx::query_scalar(
            "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
        )
        .fetch_all(&self.state.pool)
        .await
        .unwrap();
        let mut matching_tables = Vec::new();
        for table in tables {
            let sql =
                format!("SELECT EXISTS (SELECT FROM {table} t WHERE strpos(t::text, $1) > 0)");
            let query = sqlx::query_scalar(AssertSqlSafe(sql)).bind(text);
            if query.fetch_one(&self.state.pool).await.unwrap() {
                matching_tables.push(table);
            }
        }
        matching_tables
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}
