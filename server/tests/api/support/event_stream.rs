use reqwest::{Method, Response};
use serde_json::Value;

use super::TestClient;

/// An open `/events` response.
pub struct EventStream {
    response: Response,
    buffer: String,
}

impl EventStream {
    /// Connects, and returns the stream with the revision of its first event.
    pub async fn open(client: &TestClient) -> (Self, i64) {
        let request = client.build_request(Method::GET, "/events");
        let response = request.header("accept-encoding", "gzip").send().await;
        let mut stream = Self {
            response: response.unwrap().error_for_status().unwrap(),
            buffer: String::new(),
        };
        let revision = stream.read_revision().await.unwrap();
        (stream, revision)
    }

    /// Returns `None` when the server has ended the stream.
    pub async fn read_revision(&mut self) -> Option<i64> {
        while !self.buffer.contains("\n\n") {
            let chunk = self.response.chunk().await.unwrap()?;
            self.buffer += str::from_utf8(&chunk).unwrap();
        }
        let (event, rest) = self.buffer.split_once("\n\n").unwrap();
        let data = event.strip_prefix("event: change\ndata: ").unwrap();
        let revision = serde_json::from_str::<Value>(data).unwrap()["revision"].as_i64();
        self.buffer = rest.to_owned();
        revision
    }

    /// Skips the events of earlier revisions, which may still be on their way.
    pub async fn read_until(&mut self, expected_revision: i64) -> Option<i64> {
        loop {
            let revision = self.read_revision().await?;
            if revision >= expected_revision {
                return Some(revision);
            }
        }
    }

    /// Returns the revisions sent until the server ends the stream.
    pub async fn read_to_end(mut self) -> Vec<i64> {
        let mut revisions = Vec::new();
        while let Some(revision) = self.read_revision().await {
            revisions.push(revision);
        }
        revisions
    }
}
