//! The production binary, with its real clients pointed at one mock server.

use std::time::Duration;

use secrecy::ExposeSecret;
use serde_json::json;
use tempfile::NamedTempFile;
use tokio::process::{Child, Command};
use wiremock::{Mock, MockServer, Respond, ResponseTemplate, matchers::path};

use super::{TestApp, wait_until};

pub const PRODUCTION_BINARY: &str = env!("CARGO_BIN_EXE_perfora-server");
pub const MODEL_PATH: &str = "/v1/chat/completions";
pub const SEARCH_PATH: &str = "/buy/browse/v1/item_summary/search";

pub struct ProductionServer {
    pub process: Child,
    pub base_url: String,
    provider_server: MockServer,
    log_file: NamedTempFile,
}

impl ProductionServer {
    /// Shares the database, images and session secret of `app`, whose sessions it thus accepts.
    pub async fn start(app: &TestApp) -> Self {
        let provider_server = MockServer::builder()
            .disable_request_recording()
            .start()
            .await;
        let log_file = NamedTempFile::new().unwrap();
        let process = build_command(app, &provider_server)
            .stdout(log_file.reopen().unwrap())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let mut server = Self {
            process,
            base_url: String::new(),
            provider_server,
            log_file,
        };
        wait_until(async || server.find_address().is_some()).await;
        server.base_url = format!("http://{}", server.find_address().unwrap());

        let token = json!({ "access_token": "token", "expires_in": 7200 });
        server
            .set_provider_response(
                "/identity/v1/oauth2/token",
                ResponseTemplate::new(200).set_body_json(token),
            )
            .await;
        server
    }

    pub async fn set_provider_response(&self, route: &str, responder: impl Respond + 'static) {
        Mock::given(path(route))
            .respond_with(responder)
            .mount(&self.provider_server)
            .await;
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    fn find_address(&self) -> Option<String> {
        let log = self.read_log();
        let (_, remainder) = log.split_once("listening on: ")?;
        remainder
            .split_once('\n')
            .map(|(address, _)| address.to_owned())
    }
}

fn build_command(app: &TestApp, provider_server: &MockServer) -> Command {
    let config = &app.state.config;
    let provider_url = provider_server.uri();
    let mut command = Command::new(PRODUCTION_BINARY);
    command
        .env_clear()
        .env("IMAGE_DIRECTORY", &config.image_directory)
        .envs([
            ("DATABASE_URL", app.database_url.as_str()),
            ("BIND_ADDRESS", "127.0.0.1:0"),
            ("PUBLIC_URL", config.public_url.as_str()),
            ("SESSION_SECRET", config.session_secret.expose_secret()),
            ("MODEL_BASE_URL", &format!("{provider_url}/v1")),
            ("MODEL_PROVIDER_NAME", "Example AI"),
            ("VISION_MODEL", "vision-model"),
            ("CHAT_MODEL", "chat-model"),
            ("EBAY_BASE_URL", &provider_url),
            ("EBAY_CLIENT_ID", "client-id"),
            ("EBAY_CLIENT_SECRET", "client-secret"),
            (
                "EBAY_VERIFICATION_TOKEN",
                config.ebay_verification_token.expose_secret(),
            ),
            ("EXCHANGE_RATES_URL", &format!("{provider_url}/rates.xml")),
            ("SMTP_URL", &format!("smtp://{}", provider_server.address())),
            ("MAIL_FROM", "sign-in@perfora.example"),
        ]);
    command
}

/// Identifies the 2c Columbian of 1893.
pub fn build_identification_response(search_query: &str, delay: Duration) -> ResponseTemplate {
    let candidate = json!({
        "country": "USA", "year": 1893, "denomination": "2c", "issue_name": "Columbian",
        "catalogue_hint": "Scott 231", "search_query": search_query, "confidence": 92,
    });
    let content = json!({ "is_stamp": true, "postmark": "present", "candidates": [candidate] });
    let choice = json!({ "message": { "content": content.to_string() }, "finish_reason": "stop" });
    ResponseTemplate::new(200)
        .set_body_json(json!({ "choices": [choice] }))
        .set_delay(delay)
}

/// Lists used copies of the 2c Columbian at 3, 4 and 5 USD in turn.
pub fn build_search_response(listing_count: usize, delay: Duration) -> ResponseTemplate {
    let build_summary = |index| {
        json!({
            "itemId": format!("v1|{index}|0"),
            "title": format!("US Scott #231 1893 2c Columbian used F-VF light cancel (A{index})"),
            "price": { "value": format!("{}.00", 3 + index % 3), "currency": "USD" },
            "image": { "imageUrl": format!("https://i.ebayimg.com/{index}/s-l225.jpg") },
            "itemWebUrl": format!("https://www.ebay.com/itm/{index}"),
            "seller": { "username": format!("seller-name-{index}") },
        })
    };
    let summaries: Vec<_> = (0..listing_count).map(build_summary).collect();
    ResponseTemplate::new(200)
        .set_body_json(json!({ "itemSummaries": summaries }))
        .set_delay(delay)
}
