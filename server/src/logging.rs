//! Log output and the request log.

use std::{io::IsTerminal, time::Instant};

use actix_web::{
    Error,
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    middleware::Next,
};
use tracing_subscriber::EnvFilter;

use crate::error::ApiError;

/// `default_filter` applies unless `RUST_LOG` is set.
pub fn initialize_logging(default_filter: &str) {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| default_filter.into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(std::io::stdout().is_terminal())
        .init();
}

/// Logs one line per request. Query strings, headers and bodies hold secrets and are omitted.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let started_at = Instant::now();
    let response = next.call(request).await?;
    let duration_ms = started_at.elapsed().as_millis();
    let method = response.request().method();
    let path = response.request().path();
    let status = response.status().as_u16();
    let error = response
        .response()
        .error()
        .and_then(Error::as_error::<ApiError>);
    let code = error.map(|error| tracing::field::debug(error.code));
    let cause = error
        .and_then(|error| error.cause.as_ref())
        .map(|cause| format!("{cause:#}"));
    if response.status().is_server_error() {
        tracing::error!(%method, path, status, duration_ms, code, cause);
    } else {
        tracing::info!(%method, path, status, duration_ms, code, cause);
    }
    Ok(response)
}
