use std::sync::{Arc, Mutex};

use base64::prelude::*;
use perfora_server::{
    config::Environment,
    providers::{
        ProviderError,
        mailer::{Mail, Mailer, SmtpMailer},
    },
};
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::TcpListener,
};

const SENDER: &str = "Perfora <hello@perfora.example>";

/// Serves one SMTP session, appending each received line to `transcript`.
async fn serve_session(
    listener: TcpListener,
    recipient_reply: &str,
    transcript: Arc<Mutex<String>>,
) {
    let (reader, mut writer) = listener.accept().await.unwrap().0.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 Ready\r\n").await.unwrap();
    while let Ok(Some(line)) = lines.next_line().await {
        *transcript.lock().unwrap() += &format!("{line}\n");
        let reply = match line.split(' ').next().unwrap() {
            "EHLO" => "250-localhost\r\n250 AUTH PLAIN",
            "AUTH" => "235 Authenticated",
            "MAIL" | "." => "250 OK",
            "RCPT" => recipient_reply,
            "DATA" => "354 Continue",
            "QUIT" => "221 Closing",
            _ => continue,
        };
        writer
            .write_all(format!("{reply}\r\n").as_bytes())
            .await
            .unwrap();
    }
}

fn create_mailer(url: &str, sender: &str) -> anyhow::Result<SmtpMailer> {
    SmtpMailer::from_environment(&Environment::from_iter([
        ("SMTP_URL", url),
        ("MAIL_FROM", sender),
    ]))
}

async fn bind_listener() -> (TcpListener, SmtpMailer) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("smtp://user:p%40ss@{}", listener.local_addr().unwrap());
    (listener, create_mailer(&url, SENDER).unwrap())
}

fn build_mail() -> Mail {
    Mail {
        recipient: "ada@example.com".parse().unwrap(),
        subject: "Your code".into(),
        text_body: "Code 12345678".into(),
        html_body: "<b>12345678</b>".into(),
    }
}

/// Returns the result and everything that the server received.
async fn send_mail(recipient_reply: &'static str) -> (Result<(), ProviderError>, String) {
    let (listener, mailer) = bind_listener().await;
    let transcript = Arc::<Mutex<String>>::default();
    tokio::spawn(serve_session(listener, recipient_reply, transcript.clone()));
    let result = mailer.send_mail(build_mail()).await;
    (result, transcript.lock().unwrap().clone())
}

#[tokio::test]
async fn mail_is_delivered_with_text_and_html_parts() {
    let (result, transcript) = send_mail("250 OK").await;

    assert_eq!(result, Ok(()));
    for expected_text in [
        "RCPT TO:<ada@example.com>",
        "From: Perfora <hello@perfora.example>",
        "Message-ID: <",
        "Subject: Your code",
        "multipart/alternative",
        "Code 12345678",
        "<b>12345678</b>",
    ] {
        assert!(transcript.contains(expected_text), "{expected_text}");
    }
}

#[tokio::test]
async fn credentials_come_from_the_url() {
    let (_, transcript) = send_mail("250 OK").await;

    let credentials = BASE64_STANDARD.encode("\0user\0p@ss");
    assert!(transcript.contains(&format!("AUTH PLAIN {credentials}")));
}

#[tokio::test]
async fn unknown_recipient_is_rejected_without_naming_the_address() {
    let (result, _) = send_mail("550 5.1.1 <ada@example.com>: User unknown").await;

    let expected_message = "recipient has SMTP status 5.1.1".to_owned();
    assert_eq!(result, Err(ProviderError::Rejected(expected_message)));
}

#[tokio::test]
async fn other_refusals_are_provider_failures() {
    for reply in ["550 5.7.1 Relaying denied", "451 4.3.0 Try again later"] {
        let (result, _) = send_mail(reply).await;

        assert!(matches!(result, Err(ProviderError::Failed(_))), "{reply}");
    }
}

#[tokio::test]
async fn provider_failure_does_not_name_the_address() {
    let (result, _) = send_mail("452 4.2.2 <ada@example.com>: Mailbox full").await;

    let message = result.unwrap_err().to_string();
    assert!(message.ends_with("<recipient>: Mailbox full"), "{message}");
}

#[tokio::test(start_paused = true)]
async fn server_without_a_greeting_times_out() {
    let (_listener, mailer) = bind_listener().await;

    assert_eq!(
        mailer.send_mail(build_mail()).await,
        Err(ProviderError::Timeout)
    );
}

#[tokio::test]
async fn invalid_setting_is_named_without_the_password() {
    let cases = [
        ("imap://user:hunter2@mail.example", SENDER, "SMTP_URL"),
        ("smtp://user:hunter2@mail.example", "Perfora", "MAIL_FROM"),
    ];

    for (url, sender, variable) in cases {
        let message = create_mailer(url, sender).err().unwrap().to_string();

        assert!(
            message.contains(variable) && !message.contains("hunter2"),
            "{message}"
        );
    }
}
