use std::time::Duration;

use async_trait::async_trait;
use lettre::{
    Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, MultiPart},
    transport::smtp,
};
use secrecy::ExposeSecret;
use uuid::Uuid;

use super::{Mail, Mailer};
use crate::{
    config::{ConfigError, Environment},
    providers::ProviderError,
};

/// Covers the whole SMTP transaction, and ends before the app's own request timeout.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// RFC 3463 codes for a bad recipient. The reply code 550 alone can also mean a bad sender.
const BAD_RECIPIENT_CODES: &[&str] = &["5.1.1", "5.1.2", "5.1.3"];

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub const REQUIRED_VARIABLES: &[&str] = &["SMTP_URL", "MAIL_FROM"];

    /// Requires a Tokio runtime, on which the connection pool runs.
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        environment.require_all(Self::REQUIRED_VARIABLES)?;
        let url = environment.get_secret("SMTP_URL")?;
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(url.expose_secret())
            .map_err(|error| ConfigError::invalid("SMTP_URL", error))?
            .build();
        let sender = environment.parse_required("MAIL_FROM")?;
        Ok(Self { transport, sender })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: Mail) -> Result<(), ProviderError> {
        let message_id = format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain());
        let message = Message::builder()
            .message_id(Some(message_id))
            .from(self.sender.clone())
            .to(mail.recipient.clone().into())
            .subject(mail.subject)
            .multipart(MultiPart::alternative_plain_html(
                mail.text_body,
                mail.html_body,
            ))
            .map_err(|error| ProviderError::Failed(error.to_string()))?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .map_err(|_| ProviderError::Timeout)?
            .map_err(|error| convert_smtp_error(&error, &mail.recipient))?;
        Ok(())
    }
}

/// The server's reply often repeats `recipient`, which must stay out of the log.
fn convert_smtp_error(error: &smtp::Error, recipient: &Address) -> ProviderError {
    let message = error
        .to_string()
        .replace(&recipient.to_string(), "recipient");
    let bad_recipient_code = message
        .split_whitespace()
        .find(|word| BAD_RECIPIENT_CODES.contains(word));
    match bad_recipient_code {
        Some(code) => ProviderError::Rejected(format!("recipient has SMTP status {code}")),
        None => ProviderError::Failed(message),
    }
}
