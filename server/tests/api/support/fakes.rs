use std::sync::Mutex;
use std::sync::atomic::{AtomicBool, Ordering};

use anyhow::anyhow;
use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use quadrario_server::clock::Clock;
use quadrario_server::error::{ApiError, ApiResult};
use quadrario_server::mail::{Mail, Mailer};
use quadrario_server::push::{PushError, PushPayload, PushSender};

/// Stands still until a test moves it.
pub struct FakeClock(Mutex<DateTime<Utc>>);

impl FakeClock {
    pub fn new(now: DateTime<Utc>) -> Self {
        Self(Mutex::new(now))
    }

    pub fn set(&self, now: DateTime<Utc>) {
        *self.0.lock().unwrap() = now;
    }

    pub fn advance(&self, delta: TimeDelta) {
        *self.0.lock().unwrap() += delta;
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}

#[derive(Default)]
pub struct FakeMailer {
    sent: Mutex<Vec<Mail>>,
    is_unresponsive: AtomicBool,
    is_refusing: AtomicBool,
}

impl FakeMailer {
    pub fn set_refusing(&self, is_refusing: bool) {
        self.is_refusing.store(is_refusing, Ordering::Relaxed);
    }

    pub fn stop_responding(&self) {
        self.is_unresponsive.store(true, Ordering::Relaxed);
    }

    pub fn list_mail(&self, recipient: &str) -> Vec<Mail> {
        let mut mail = self.sent.lock().unwrap().clone();
        mail.retain(|mail| mail.recipient.as_str() == recipient);
        mail
    }

    pub fn get_sign_in_code(&self, recipient: &str) -> String {
        let latest = self.list_mail(recipient).pop().expect("no mail was sent");
        latest.subject[..6].to_owned()
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send(&self, mail: Mail) -> ApiResult<()> {
        if self.is_unresponsive.load(Ordering::Relaxed) {
            std::future::pending::<()>().await;
        }
        if self.is_refusing.load(Ordering::Relaxed) {
            return Err(ApiError::Unavailable(anyhow!("refused by the test")));
        }
        self.sent.lock().unwrap().push(mail);
        Ok(())
    }
}

/// Records every attempt, refused ones included.
#[derive(Default)]
pub struct FakePushSender {
    attempts: Mutex<Vec<PushPayload>>,
    is_refusing: AtomicBool,
}

impl FakePushSender {
    pub fn set_refusing(&self, is_refusing: bool) {
        self.is_refusing.store(is_refusing, Ordering::Relaxed);
    }

    pub fn list_attempts(&self) -> Vec<PushPayload> {
        self.attempts.lock().unwrap().clone()
    }
}

#[async_trait]
impl PushSender for FakePushSender {
    async fn send(&self, _token: &str, payload: &PushPayload) -> Result<(), PushError> {
        self.attempts.lock().unwrap().push(payload.clone());
        if self.is_refusing.load(Ordering::Relaxed) {
            return Err(PushError::Refused(anyhow!("refused by the test")));
        }
        Ok(())
    }
}
