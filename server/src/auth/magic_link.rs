//! The sign-in mail and the page that its link opens.

use html_escape::encode_quoted_attribute;
use lettre::Address;
use url::form_urlencoded;

use super::magic_code::CODE_LIFETIME;
use crate::{config::Config, providers::mailer::Mail};

const APP_SIGN_IN_URL: &str = "perfora://sign-in";

fn build_link(base_url: &str, email: &Address, code: &str) -> String {
    let query = form_urlencoded::Serializer::new(String::new())
        .append_pair("email", email.as_ref())
        .append_pair("code", code)
        .finish();
    format!("{base_url}?{query}")
}

/// The link points to this server because mail clients drop links with a custom scheme.
pub fn build_mail(config: &Config, email: &Address, code: &str) -> Mail {
    let link = build_link(
        config.build_public_url("/auth/magic/open").as_str(),
        email,
        code,
    );
    let minutes = CODE_LIFETIME.num_minutes();
    Mail {
        recipient: email.clone(),
        subject: format!("{code} is your Perfora sign-in code"),
        text_body: format!(
            include_str!("templates/mail.txt"),
            code = code,
            link = link,
            minutes = minutes
        ),
        html_body: format!(
            include_str!("templates/mail.html"),
            code = code,
            link = encode_quoted_attribute(&link),
            minutes = minutes
        ),
    }
}

pub fn render_page(email: &Address, code: &str) -> String {
    let link = build_link(APP_SIGN_IN_URL, email, code);
    format!(
        include_str!("templates/page.html"),
        code = code,
        link = encode_quoted_attribute(&link)
    )
}
