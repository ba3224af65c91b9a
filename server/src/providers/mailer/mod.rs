//! Outgoing mail.

mod client;

use async_trait::async_trait;
pub use client::SmtpMailer;
use lettre::Address;

use super::ProviderError;

#[derive(Clone, Debug)]
pub struct Mail {
    pub recipient: Address,
    pub subject: String,
    pub text_body: String,
    pub html_body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_mail(&self, mail: Mail) -> Result<(), ProviderError>;
}
