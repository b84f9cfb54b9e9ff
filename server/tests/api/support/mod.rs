//! The test harness: a running application, HTTP clients for it, and its fakes.

mod app;
mod client;
mod database;
mod event_stream;
mod fakes;
pub mod loopback;
mod process;

use std::time::Duration;

pub use app::TestApp;
use chrono::{DateTime, Utc};
pub use client::{TestClient, TestResponse, TestUser};
pub use database::TestDatabase;
pub use event_stream::EventStream;
pub use process::{ServerProcess, build_server_command};
use tokio::time::{interval, timeout};

/// Only turns a hang into a failure. No test measures time.
pub const HANG_TIMEOUT: Duration = Duration::from_secs(60);

pub fn parse_instant(rfc3339: &str) -> DateTime<Utc> {
    rfc3339.parse().unwrap()
}

/// Polls until `condition` holds, for what happens in another process or thread.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let mut ticks = interval(Duration::from_millis(20));
    let polling = async {
        while !condition().await {
            ticks.tick().await;
        }
    };
    timeout(HANG_TIMEOUT, polling)
        .await
        .unwrap_or_else(|_| panic!("timed out waiting until {description}"));
}
