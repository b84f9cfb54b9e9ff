use std::sync::atomic::{AtomicI64, Ordering};
use std::sync::{Arc, Mutex};

use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use quadrario_server::clock::{Clock, SystemClock};
use quadrario_server::error::ApiResult;
use quadrario_server::mail::{EmailAddress, Mail, Mailer};
use quadrario_server::push::{PushError, PushPayload, PushSender};
use serde::Serialize;

#[derive(Default)]
pub struct StandIns {
    pub mailer: Arc<InMemoryMailer>,
    pub push_sender: Arc<InMemoryPushSender>,
    pub clock: Arc<AdjustableClock>,
}

#[derive(Default)]
pub struct InMemoryMailer(Mutex<Vec<Mail>>);

impl InMemoryMailer {
    /// Returns the messages sent to `recipient`, oldest first.
    pub fn list_mail(&self, recipient: &EmailAddress) -> Vec<Mail> {
        let mut mail = self.0.lock().unwrap().clone();
        mail.retain(|mail| mail.recipient == *recipient);
        mail
    }
}

#[async_trait]
impl Mailer for InMemoryMailer {
    async fn send(&self, mail: Mail) -> ApiResult<()> {
        println!("mail to {}: {}", mail.recipient.as_str(), mail.subject);
        self.0.lock().unwrap().push(mail);
        Ok(())
    }
}

#[derive(Clone, Serialize)]
pub struct PushMessage {
    token: String,
    payload: PushPayload,
}

#[derive(Default)]
pub struct InMemoryPushSender(Mutex<Vec<PushMessage>>);

impl InMemoryPushSender {
    pub fn list_messages(&self) -> Vec<PushMessage> {
        self.0.lock().unwrap().clone()
    }
}

#[async_trait]
impl PushSender for InMemoryPushSender {
    async fn send(&self, token: &str, payload: &PushPayload) -> Result<(), PushError> {
        self.0.lock().unwrap().push(PushMessage {
            token: token.to_owned(),
            payload: payload.clone(),
        });
        Ok(())
    }
}

/// Runs at the system clock's pace, from whichever instant it was last set to.
#[derive(Default)]
pub struct AdjustableClock {
    offset_ms: AtomicI64,
}

impl AdjustableClock {
    pub fn set(&self, now: DateTime<Utc>) {
        let offset = now - SystemClock.now();
        self.offset_ms
            .store(offset.num_milliseconds(), Ordering::Relaxed);
    }
}

impl Clock for AdjustableClock {
    fn now(&self) -> DateTime<Utc> {
        SystemClock.now() + TimeDelta::milliseconds(self.offset_ms.load(Ordering::Relaxed))
    }
}
