use std::time::Duration;

use actix_web::web::Data;
use chrono::{DurationRound, TimeDelta, Utc};
use diesel_async::{RunQueryDsl, SimpleAsyncConnection};
use perfora_server::{
    application::Application, auth::SessionResponse, config::Config,
    exchange_rates::refresh_exchange_rates, routes, state::AppState,
};
use serde_json::json;
use tempfile::TempDir;
use tokio::sync::{Semaphore, SemaphorePermit};
use url::Url;
use uuid::Uuid;

use super::{TestClient, TestResponse, postgres_server};
use crate::fakes::Fakes;

const POOL_SIZE: usize = 4;
/// Leaves a wide margin for a loaded machine.
const MAX_TEST_DURATION: Duration = Duration::from_secs(60);
/// Keeps the tests of a many-core machine within PostgreSQL's default of 100 connections.
static RUNNING_APPS: Semaphore = Semaphore::const_new(12);

/// The production application with fake providers, its own database and its own image directory.
pub struct TestApp {
    pub state: Data<AppState>,
    pub fakes: Fakes,
    pub base_url: String,
    pub database_url: Url,
    pub image_directory: TempDir,
    _permit: SemaphorePermit<'static>,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_config(|_| {}).await
    }

    pub async fn start_with_config(modify_config: impl FnOnce(&mut Config)) -> Self {
        let permit = RUNNING_APPS.acquire().await.unwrap();
        // Daily quotas, snapshots and the fake exchange rates depend on the UTC date.
        avoid_window_boundary(TimeDelta::days(1)).await;
        let mut database_url = postgres_server::get_database_url().unwrap();
        database_url.set_path(&format!("perfora_test_{}", Uuid::new_v4().simple()));
        postgres_server::create_database_if_missing(&database_url)
            .await
            .unwrap();
        let image_directory = TempDir::new().unwrap();
        let mut config = Config {
            database_url: database_url.as_str().into(),
            database_pool_size: POOL_SIZE,
            bind_address: ([127, 0, 0, 1], 0).into(),
            public_url: "https://perfora.example".parse().unwrap(),
            session_secret: "test-session-secret-of-32-characters".into(),
            image_directory: image_directory.path().to_owned(),
            model_provider_name: "Example AI".to_owned(),
            ebay_verification_token: "test-verification-token-of-32-characters".into(),
            ebay_daily_search_limit: 5000,
            market_search_timeout: MAX_TEST_DURATION,
        };
        modify_config(&mut config);

        let fakes = Fakes::default();
        let application = Application::build(config, fakes.to_providers())
            .await
            .unwrap();
        let state = application.state.clone();
        refresh_exchange_rates(&state).await.unwrap();
        let base_url = format!("http://{}", application.address);
        tokio::spawn(application.serve(routes::configure_routes, std::future::pending()));
        Self {
            state,
            fakes,
            base_url,
            database_url,
            image_directory,
            _permit: permit,
        }
    }

    pub fn create_anonymous_client(&self) -> TestClient {
        TestClient::new(&self.base_url, None)
    }

    pub fn create_client(&self, session: SessionResponse) -> TestClient {
        TestClient::new(&self.base_url, Some(session))
    }

    pub async fn request_code(&self, email: &str) -> TestResponse {
        self.create_anonymous_client()
            .post("/auth/magic/request", json!({ "email": email }))
            .await
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> TestResponse {
        let body = json!({ "email": email, "code": code });
        self.create_anonymous_client()
            .post("/auth/magic/verify", body)
            .await
    }

    /// Requests a sign-in mail and returns its code.
    pub async fn fetch_code(&self, email: &str) -> String {
        self.request_code(email).await.assert_success();
        self.fakes.mailer.find_sign_in_code(email).unwrap()
    }

    pub async fn sign_in_as(&self, email: &str) -> TestClient {
        let code = self.fetch_code(email).await;
        self.create_client(self.verify_code(email, &code).await.parse_json())
    }

    /// Signs in a new user who has no subscription and has given no AI consent.
    pub async fn sign_in_user(&self) -> TestClient {
        self.sign_in_as(&format!("{}@example.com", Uuid::new_v4()))
            .await
    }

    /// Signs in a new user who has an active subscription and has given AI consent.
    pub async fn sign_in_subscriber(&self) -> TestClient {
        let client = self.sign_in_user().await;
        client.set_subscription_status("active").await;
        client
            .patch("/account", json!({ "has_ai_consent": true }))
            .await
            .assert_success();
        client
    }

    pub async fn execute_sql(&self, sql: &str) {
        self.state
            .pool
            .get()
            .await
            .unwrap()
            .batch_execute(sql)
            .await
            .unwrap();
    }

    /// `from_clause` is a table name, optionally followed by a WHERE clause.
    pub async fn count_rows(&self, from_clause: &str) -> usize {
        let mut connection = self.state.pool.get().await.unwrap();
        diesel::sql_query(format!("SELECT 1 FROM {from_clause}"))
            .execute(&mut connection)
            .await
            .unwrap()
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.pool.close();
        let drop_database = postgres_server::drop_database(&self.database_url);
        tokio::task::block_in_place(|| tokio::runtime::Handle::current().block_on(drop_database))
            .unwrap();
    }
}

pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    let poll_condition = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
    };
    tokio::time::timeout(Duration::from_secs(30), poll_condition)
        .await
        .expect("condition is false after 30 s");
}

/// Waits for the next UTC `window` if the current one could end during the test.
pub async fn avoid_window_boundary(window: TimeDelta) {
    let now = Utc::now();
    let remaining_time = (now.duration_round_up(window).unwrap() - now)
        .to_std()
        .unwrap();
    if remaining_time < MAX_TEST_DURATION {
        tokio::time::sleep(remaining_time).await;
    }
}
