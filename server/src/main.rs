//! Production entry: runs the application with the real providers.

use perfora_server::{
    application::{Application, wait_for_termination},
    config::{Config, Environment},
    jobs, logging,
    providers::Providers,
    routes,
};

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    logging::initialize_logging("info");
    let environment = Environment::from_iter(std::env::vars());
    let config = Config::from_environment(&environment)?;
    let application = Application::build(config, build_providers(&environment)?).await?;
    let mut scheduler = jobs::start_scheduler(&application.state).await?;
    application
        .serve(routes::configure_routes, wait_for_termination())
        .await?;
    scheduler.shutdown().await?;
    Ok(())
}

fn build_providers(_environment: &Environment) -> anyhow::Result<Providers> {
    todo!()
}
