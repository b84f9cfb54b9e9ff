use std::io::{BufRead, BufReader};
use std::process::{Child, Command, ExitStatus, Stdio};
use std::sync::{Arc, Mutex};

use serde_json::Value;

use super::app::DEFAULT_VARIABLES;
use super::{TestApp, TestClient, TestUser, wait_until};

/// The production binary with valid settings for `app`'s database, and no other variable.
pub fn build_server_command(app: &TestApp) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_quadrario-server"));
    command
        .env_clear()
        .envs(DEFAULT_VARIABLES)
        .env("DATABASE_URL", app.database.url.as_str())
        .env("LISTEN_ADDRESS", "127.0.0.1:0")
        // Never contacted: a test that sends mail passes the address of its own server.
        .env("SMTP_URL", "smtp://127.0.0.1:0");
    command
}

/// The production binary in a child process, killed when this value is dropped. It runs on the
/// system clock, so start `app` with `TestApp::spawn_at_system_time`.
pub struct ServerProcess {
    child: Child,
    log_entries: Arc<Mutex<Vec<Value>>>,
    pub client: TestClient,
}

impl ServerProcess {
    pub async fn spawn(app: &TestApp, variables: &[(&str, &str)]) -> Self {
        let mut child = build_server_command(app)
            .envs(variables.iter().copied())
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();
        let log_entries = Arc::<Mutex<Vec<Value>>>::default();
        let (stdout, entries) = (child.stdout.take().unwrap(), log_entries.clone());
        std::thread::spawn(move || {
            let lines = BufReader::new(stdout).lines().map_while(Result::ok);
            for entry in lines.map_while(|line| serde_json::from_str(&line).ok()) {
                entries.lock().unwrap().push(entry);
            }
        });
        let mut process = Self {
            child,
            log_entries,
            client: TestClient::new(String::new()),
        };
        process.client = process.connect_to_logged_address("listening").await;
        process
    }

    /// Returns a client for the `address` of the log entry with this `message`.
    pub async fn connect_to_logged_address(&self, message: &str) -> TestClient {
        let entry = self.wait_for_log_entry("message", message).await;
        TestClient::new(format!("http://{}", entry["address"].as_str().unwrap()))
    }

    pub fn connect_as(&self, user: &TestUser) -> TestUser {
        user.connect_to(&self.client)
    }

    pub fn list_log_entries(&self) -> Vec<Value> {
        self.log_entries.lock().unwrap().clone()
    }

    pub async fn wait_for_log_entry(&self, field: &str, value: &str) -> Value {
        let find_entry = || {
            let mut entries = self.list_log_entries().into_iter();
            entries.find(|entry| entry[field] == value)
        };
        wait_until(&format!("{field} {value} is logged"), async || {
            find_entry().is_some()
        })
        .await;
        find_entry().unwrap()
    }

    pub fn send_sigterm(&self) {
        let command = format!("kill -TERM {}", self.child.id());
        let status = Command::new("sh").args(["-c", &command]).status();
        assert!(status.unwrap().success());
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_until("the server exits", async || {
            self.child.try_wait().unwrap().is_some()
        })
        .await;
        self.child.wait().unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}
