use async_trait::async_trait;
use perfora_server::providers::{
    ProviderError,
    mailer::{Mail, Mailer},
};

use super::Stub;

pub type FakeMailer = Stub<Mail, ()>;

impl Default for FakeMailer {
    fn default() -> Self {
        Self::new(())
    }
}

impl FakeMailer {
    /// Returns the code in the latest mail to `email`.
    pub fn find_sign_in_code(&self, email: &str) -> Option<String> {
        let mail = self
            .get_calls()
            .into_iter()
            .rfind(|mail| mail.recipient.to_string() == email)?;
        Some(mail.subject.chars().filter(char::is_ascii_digit).collect())
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_mail(&self, mail: Mail) -> Result<(), ProviderError> {
        self.handle_call(mail).await
    }
}
