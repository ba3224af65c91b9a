//! Production entry: reads the environment and runs the application with the real providers.

use std::{process::ExitCode, sync::Arc};

use perfora_server::{
    application::{Application, wait_for_termination},
    config::{Config, Environment},
    jobs, logging,
    providers::{
        Providers,
        apple_authenticator::{AppleAuthenticator, AppleClient},
        assistant::ModelAssistant,
        exchange_rate_source::EcbClient,
        identifier::ModelIdentifier,
        mailer::SmtpMailer,
        market_source::EbayClient,
        purchase_verifier::RejectingPurchaseVerifier,
    },
    routes,
};

const REQUIRED_VARIABLES: &[&[&str]] = &[
    Config::REQUIRED_VARIABLES,
    ModelIdentifier::REQUIRED_VARIABLES,
    ModelAssistant::REQUIRED_VARIABLES,
    EbayClient::REQUIRED_VARIABLES,
    SmtpMailer::REQUIRED_VARIABLES,
];

#[tokio::main]
async fn main() -> ExitCode {
    logging::initialize_logging("info");
    match run_server(&std::env::vars().collect()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("perfora-server: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_server(environment: &Environment) -> anyhow::Result<()> {
    // Checked together, so that one message names every missing variable.
    let mut required_variables = REQUIRED_VARIABLES.concat();
    required_variables.sort_unstable();
    required_variables.dedup();
    environment.require_all(&required_variables)?;

    let config = Config::from_environment(environment)?;
    let application = Application::build(config, create_providers(environment)?).await?;
    let mut scheduler = jobs::start_scheduler(&application.state).await?;
    application
        .serve(routes::configure_routes, wait_for_termination())
        .await?;
    Ok(scheduler.shutdown().await?)
}

fn create_providers(environment: &Environment) -> anyhow::Result<Providers> {
    Ok(Providers {
        identifier: Arc::new(ModelIdentifier::from_environment(environment)?),
        market_source: Arc::new(EbayClient::from_environment(environment)?),
        assistant: Arc::new(ModelAssistant::from_environment(environment)?),
        mailer: Arc::new(SmtpMailer::from_environment(environment)?),
        exchange_rate_source: Arc::new(EcbClient::from_environment(environment)?),
        apple_authenticator: create_apple_authenticator(environment)?,
        purchase_verifier: Arc::new(RejectingPurchaseVerifier),
    })
}

fn create_apple_authenticator(
    environment: &Environment,
) -> anyhow::Result<Option<Arc<dyn AppleAuthenticator>>> {
    if !environment.has_any(AppleClient::REQUIRED_VARIABLES) {
        return Ok(None);
    }
    Ok(Some(Arc::new(AppleClient::from_environment(environment)?)))
}
