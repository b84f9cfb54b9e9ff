use std::time::Duration;

use anyhow::{Context, anyhow};
use askama::Template;
use async_trait::async_trait;
use lettre::message::header::ContentType;
use lettre::message::{Mailbox, Message};
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Tokio1Executor};
use serde::{Deserialize, Deserializer, de};
use url::Url;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, FieldErrorCode};

const SEND_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_ADDRESS_BYTES: usize = 254;

/// A deliverable e-mail address, in lower case.
#[derive(Debug, Clone, PartialEq, Eq, ToSchema)]
#[schema(value_type = String, format = Email)]
pub struct EmailAddress(Address);

impl EmailAddress {
    pub fn parse(text: &str) -> Result<Self, FieldErrorCode> {
        let text = text.to_lowercase();
        let address: Address = text.parse().map_err(|_| FieldErrorCode::InvalidEmail)?;
        // SMTP allows more, but a missing ".com" or an accent is a typing mistake.
        let is_plausible = text.len() <= MAX_ADDRESS_BYTES
            && address.domain().contains('.')
            && garde::rules::email::parse_email(&text).is_ok();
        is_plausible
            .then_some(Self(address))
            .ok_or(FieldErrorCode::InvalidEmail)
    }

    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }
}

impl<'de> Deserialize<'de> for EmailAddress {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        Self::parse(&String::deserialize(deserializer)?).map_err(de::Error::custom)
    }
}

/// A plain-text message.
#[derive(Debug, Clone)]
pub struct Mail {
    pub recipient: EmailAddress,
    pub subject: String,
    pub body: String,
}

impl Mail {
    /// The template's first line is the subject, and the body follows a blank line.
    pub fn from_template(recipient: EmailAddress, template: &impl Template) -> ApiResult<Self> {
        let text = template.render().context("cannot render the message")?;
        let (subject, body) = text
            .split_once("\n\n")
            .context("the template has no subject line")?;
        Ok(Self {
            recipient,
            subject: subject.to_owned(),
            body: body.to_owned(),
        })
    }
}

#[async_trait]
pub trait Mailer: Send + Sync {
    /// Fails with `ApiError::Unavailable` when the message was not accepted. Callers hold no
    /// database connection meanwhile, so a slow mail server delays no other request.
    async fn send(&self, mail: Mail) -> ApiResult<()>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &Url, sender: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url.as_str())
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self { transport, sender })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, mail: Mail) -> ApiResult<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(mail.recipient.0.into())
            .subject(mail.subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)
            .context("cannot build the message")?;
        let cause = match tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => return Ok(()),
            // The text of an SMTP reply can quote the recipient, so only its code is logged.
            Ok(Err(error)) => match error.status() {
                Some(code) => anyhow!("the SMTP server replied {code}"),
                None => anyhow!("cannot reach the SMTP server: {error}"),
            },
            Err(_) => anyhow!("the SMTP server did not answer in {SEND_TIMEOUT:?}"),
        };
        Err(ApiError::Unavailable(cause))
    }
}
