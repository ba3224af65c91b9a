//! Composition root, shared by the production entry, the dev entry and the tests.

use std::net::{SocketAddr, TcpListener};

use actix_web::{
    App, HttpServer,
    http::header::CACHE_CONTROL,
    middleware,
    web::{Data, ServiceConfig},
};
use anyhow::Context;
use secrecy::ExposeSecret;

use crate::{
    auth, config::Config, database, events::EventBus, image_store::ImageStore, logging,
    providers::Providers, state::AppState, valuation::SearchLocks,
};

/// Longer than the slowest provider call, so that requests in flight complete.
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 40;

pub struct Application {
    pub state: Data<AppState>,
    pub address: SocketAddr,
    listener: TcpListener,
}

impl Application {
    /// Migrates the database and binds the listening socket.
    pub async fn build(config: Config, providers: Providers) -> anyhow::Result<Self> {
        let pool = database::create_pool(
            config.database_url.expose_secret(),
            config.database_pool_size,
        )?;
        database::run_migrations(&pool).await?;
        let image_store = ImageStore::open(&config.image_directory)
            .await
            .with_context(|| {
                format!(
                    "cannot create IMAGE_DIRECTORY {}",
                    config.image_directory.display()
                )
            })?;
        let listener = TcpListener::bind(config.bind_address)
            .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
        let address = listener.local_addr()?;
        let state = Data::new(AppState {
            config,
            pool,
            providers,
            image_store,
            events: EventBus::default(),
            search_locks: SearchLocks::default(),
        });
        Ok(Self {
            state,
            address,
            listener,
        })
    }

    /// Serves the routes that `configure_routes` registers until `shutdown_signal` completes, then
    /// finishes the requests in flight.
    pub async fn serve(
        self,
        configure_routes: impl Fn(&mut ServiceConfig) + Clone + Send + 'static,
        shutdown_signal: impl Future<Output = ()> + Send + 'static,
    ) -> std::io::Result<()> {
        let state = self.state.clone();
        let server = HttpServer::new(move || {
            App::new()
                .app_data(state.clone())
                .wrap(middleware::from_fn(auth::authenticate_request))
                // A phone's HTTP cache would keep a user's data on disk after sign-out.
                .wrap(middleware::DefaultHeaders::new().add((CACHE_CONTROL, "no-store")))
                .wrap(middleware::Compress::default())
                .wrap(middleware::from_fn(logging::log_request))
                .configure(configure_routes.clone())
        })
        .tcp_nodelay(true)
        .listen(self.listener)?
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .shutdown_signal(async move {
            shutdown_signal.await;
            // An open WebSocket would otherwise delay the exit until the shutdown timeout.
            self.state.events.disconnect_all();
        })
        .run();
        server.await
    }
}

/// Completes on Ctrl+C or, on Unix, SIGTERM.
pub async fn wait_for_termination() {
    #[cfg(unix)]
    {
        use tokio::signal::unix::{SignalKind, signal};
        let mut terminate =
            signal(SignalKind::terminate()).expect("SIGTERM handler is installable");
        tokio::select! {
            _ = terminate.recv() => {}
            _ = tokio::signal::ctrl_c() => {}
        }
    }
    #[cfg(not(unix))]
    let _ = tokio::signal::ctrl_c().await;
}
