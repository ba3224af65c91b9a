//! PostgreSQL connection pool and migrations.

use std::time::Duration;

use anyhow::{Context, anyhow};
use deadpool::Runtime;
use diesel::{ConnectionError, ConnectionResult};
use diesel_async::{
    AsyncMigrationHarness, AsyncPgConnection,
    pooled_connection::{AsyncDieselConnectionManager, ManagerConfig},
};
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};
use futures_util::FutureExt;
use tokio_postgres::config::SslMode;
use tokio_postgres_rustls::MakeRustlsConnect;

use crate::config::ConfigError;

pub type Connection = AsyncPgConnection;
pub type Pool = diesel_async::pooled_connection::deadpool::Pool<Connection>;

pub const MIGRATIONS: EmbeddedMigrations = embed_migrations!();
const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
const WAIT_TIMEOUT: Duration = Duration::from_secs(10);

pub fn create_pool(database_url: &str, max_size: usize) -> anyhow::Result<Pool> {
    let postgres_config: tokio_postgres::Config = database_url
        .parse()
        .map_err(|error| ConfigError::invalid("DATABASE_URL", error))?;
    let mut manager_config = ManagerConfig::default();
    // Under the default sslmode, `prefer`, rustls would reject a local self-signed certificate.
    if postgres_config.get_ssl_mode() == SslMode::Require {
        let (tls, _) = MakeRustlsConnect::with_native_certs()
            .map_err(|errors| anyhow!("cannot load the system's root certificates: {errors:?}"))?;
        manager_config.custom_setup =
            Box::new(move |url| connect_with_tls(url, tls.clone()).boxed());
    }
    let manager = AsyncDieselConnectionManager::new_with_config(database_url, manager_config);
    let pool = Pool::builder(manager)
        .max_size(max_size)
        .runtime(Runtime::Tokio1)
        .create_timeout(Some(CONNECT_TIMEOUT))
        .recycle_timeout(Some(CONNECT_TIMEOUT))
        .wait_timeout(Some(WAIT_TIMEOUT))
        .build()?;
    Ok(pool)
}

async fn connect_with_tls(url: &str, tls: MakeRustlsConnect) -> ConnectionResult<Connection> {
    let (client, connection) = tokio_postgres::connect(url, tls)
        .await
        .map_err(|error| ConnectionError::BadConnection(format!("{:#}", anyhow!(error))))?;
    Connection::try_from_client_and_connection(client, connection).await
}

/// Requires a multi-threaded Tokio runtime.
pub async fn run_migrations(pool: &Pool) -> anyhow::Result<()> {
    let connection = pool
        .get()
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")?;
    AsyncMigrationHarness::new(connection)
        .run_pending_migrations(MIGRATIONS)
        .map_err(|error| anyhow!("migration failed: {error}"))?;
    Ok(())
}
