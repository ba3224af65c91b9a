//! Creates and drops databases on the developer's PostgreSQL server.

use anyhow::Context;
use diesel::sql_types::Text;
use diesel_async::{RunQueryDsl, SimpleAsyncConnection, pooled_connection::deadpool::Object};
use perfora_server::database::{Connection, create_pool};
use url::Url;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/perfora_dev";
const SETUP_HINT: &str = "Start PostgreSQL, and set DATABASE_URL in .env to a role that may create \
                          databases, such as postgres://user:password@localhost/perfora_dev";

/// Reads `DATABASE_URL` from the environment or from `.env`.
pub fn get_database_url() -> anyhow::Result<Url> {
    let url = dotenvy::var("DATABASE_URL")
        .ok()
        .filter(|url| !url.trim().is_empty());
    url.as_deref()
        .unwrap_or(DEFAULT_DATABASE_URL)
        .parse()
        .with_context(|| format!("DATABASE_URL is not a URL. {SETUP_HINT}"))
}

pub fn get_database_name(database_url: &Url) -> &str {
    database_url.path().trim_start_matches('/')
}

fn quote_database_name(database_url: &Url) -> String {
    format!(
        "\"{}\"",
        get_database_name(database_url).replace('"', "\"\"")
    )
}

async fn connect_to_server(database_url: &Url) -> anyhow::Result<Object<Connection>> {
    let mut server_url = database_url.clone();
    server_url.set_path("postgres");
    create_pool(server_url.as_str(), 1)?
        .get()
        .await
        .with_context(|| format!("Cannot connect to PostgreSQL. {SETUP_HINT}"))
}

pub async fn create_database_if_missing(database_url: &Url) -> anyhow::Result<()> {
    let mut connection = connect_to_server(database_url).await?;
    let database_count = diesel::sql_query("SELECT 1 FROM pg_database WHERE datname = $1")
        .bind::<Text, _>(get_database_name(database_url))
        .execute(&mut connection)
        .await?;
    if database_count == 0 {
        let name = quote_database_name(database_url);
        connection
            .batch_execute(&format!(
                "CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
            ))
            .await
            .with_context(|| format!("Cannot create database {name}. {SETUP_HINT}"))?;
    }
    Ok(())
}

pub async fn drop_database(database_url: &Url) -> anyhow::Result<()> {
    let statement = format!(
        "DROP DATABASE IF EXISTS {} WITH (FORCE)",
        quote_database_name(database_url)
    );
    Ok(connect_to_server(database_url)
        .await?
        .batch_execute(&statement)
        .await?)
}
