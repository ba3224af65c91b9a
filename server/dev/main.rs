//! Dev entry: the production application with stand-ins, a demo account and test-login routes.

mod demo_data;
#[allow(clippy::unwrap_used)]
#[path = "../tests/fakes/mod.rs"]
pub mod fakes;
#[path = "../tests/support/postgres_server.rs"]
pub mod postgres_server;
mod routes;
mod samples;
mod scenario;
mod stand_ins;

use std::process::ExitCode;

use actix_cors::Cors;
use actix_web::{
    dev::RequestHead,
    http::header::HeaderValue,
    web::{self, Data, ServiceConfig},
};
use perfora_server::{
    application::{Application, wait_for_termination},
    config::{Config, Environment},
    jobs, logging,
};
use url::Url;

use crate::{fakes::Fakes, routes::DevState, scenario::SharedScenario};

const DEFAULT_BIND_ADDRESS: &str = "127.0.0.1:8080";

#[tokio::main]
async fn main() -> ExitCode {
    match run_dev_server().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("{error}\nCause: {}", error.root_cause());
            ExitCode::FAILURE
        }
    }
}

async fn run_dev_server() -> anyhow::Result<()> {
    if let Err(error) = dotenvy::dotenv()
        && !error.not_found()
    {
        return Err(anyhow::Error::from(error).context("Cannot read .env"));
    }
    logging::initialize_logging("warn");
    let database_url = postgres_server::get_database_url()?;
    postgres_server::create_database_if_missing(&database_url).await?;
    let environment = read_environment(&database_url);
    let config = Config::from_environment(&environment)?;

    let (fakes, scenario) = (Fakes::default(), SharedScenario::default());
    let (providers, stand_in_names) =
        stand_ins::select_providers(&environment, &config, &fakes, &scenario)?;
    let application = Application::build(config, providers).await?;
    let mut scheduler = jobs::start_scheduler(&application.state).await?;
    demo_data::seed_demo_account(&application.state).await?;
    println!("Dev server: http://{}", application.address);

    let dev_state = Data::new(DevState {
        fakes,
        scenario,
        stand_in_names,
    });
    let configure_routes = move |config: &mut ServiceConfig| {
        let cors = Cors::default()
            .allowed_origin_fn(is_dev_app_origin)
            .allow_any_method()
            .allow_any_header()
            .max_age(3600);
        config.service(
            web::scope("")
                .app_data(dev_state.clone())
                .configure(routes::configure_routes)
                .configure(perfora_server::routes::configure_routes)
                .wrap(cors),
        );
    };
    application
        .serve(configure_routes, wait_for_termination())
        .await?;
    Ok(scheduler.shutdown().await?)
}

/// Returns the process's variables over defaults that need no setup.
fn read_environment(database_url: &Url) -> Environment {
    let bind_address = std::env::var("BIND_ADDRESS")
        .ok()
        .filter(|address| !address.is_empty());
    let public_url = format!(
        "http://{}",
        bind_address.as_deref().unwrap_or(DEFAULT_BIND_ADDRESS)
    );
    let image_directory = format!(
        "{}/.data/{}",
        env!("CARGO_MANIFEST_DIR"),
        postgres_server::get_database_name(database_url)
    );
    let defaults = [
        ("DATABASE_URL", database_url.as_str()),
        ("BIND_ADDRESS", DEFAULT_BIND_ADDRESS),
        ("PUBLIC_URL", &public_url),
        ("SESSION_SECRET", "session-secret-for-development-only"),
        ("IMAGE_DIRECTORY", &image_directory),
        ("MODEL_PROVIDER_NAME", "Sample AI"),
        (
            "EBAY_VERIFICATION_TOKEN",
            "verification-token-for-development-only",
        ),
    ];
    let defaults = defaults.map(|(name, value)| (name.to_owned(), value.to_owned()));
    defaults.into_iter().chain(std::env::vars()).collect()
}

/// Allows the app's browser preview on any loopback port. Other sites must not reach the test login.
fn is_dev_app_origin(origin: &HeaderValue, _: &RequestHead) -> bool {
    let origin = origin
        .to_str()
        .ok()
        .and_then(|origin| Url::parse(origin).ok());
    origin.is_some_and(|origin| {
        matches!(origin.host_str(), Some("localhost" | "127.0.0.1" | "[::1]"))
    })
}
