use std::time::Duration;

use async_trait::async_trait;
use reqwest::StatusCode;
use serde::Serialize;
use serde_json::json;
use url::Url;
use uuid::Uuid;

use crate::notifications::NotificationType;

const SEND_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Debug, Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct PushPayload {
    pub notification_id: Uuid,
    #[serde(rename = "type")]
    pub notification_type: NotificationType,
    pub booking_id: Option<Uuid>,
    pub title: String,
    pub body: String,
}

#[derive(Debug, thiserror::Error)]
pub enum PushError {
    #[error("the device token is no longer registered")]
    UnregisteredToken,
    /// The delivery is retried later.
    #[error("the push was refused: {0:#}")]
    Refused(anyhow::Error),
}

#[async_trait]
pub trait PushSender: Send + Sync {
    async fn send(&self, token: &str, payload: &PushPayload) -> Result<(), PushError>;
}

/// Posts `{token, payload}` to the operator's relay, which answers 2xx when it accepts the push
/// and 410 when the token is no longer registered.
pub struct RelayPushSender {
    client: reqwest::Client,
    relay_url: Url,
}

impl RelayPushSender {
    pub fn new(relay_url: Url) -> anyhow::Result<Self> {
        let client = reqwest::Client::builder()
            .timeout(SEND_TIMEOUT)
            .redirect(reqwest::redirect::Policy::none())
            .build()?;
        Ok(Self { client, relay_url })
    }
}

#[async_trait]
impl PushSender for RelayPushSender {
    async fn send(&self, token: &str, payload: &PushPayload) -> Result<(), PushError> {
        let response = self
            .client
            .post(self.relay_url.clone())
            .json(&json!({ "token": token, "payload": payload }))
            .send()
            .await
            // The URL can hold the relay's credentials.
            .map_err(|error| PushError::Refused(error.without_url().into()))?;
        match response.status() {
            status if status.is_success() => Ok(()),
            StatusCode::GONE => Err(PushError::UnregisteredToken),
            status => Err(PushError::Refused(anyhow::anyhow!(
                "the relay answered {status}"
            ))),
        }
    }
}
