//! Exchange rates by publication date.

mod conversion;
mod handlers;
mod queries;

pub use conversion::ExchangeRates;
pub use queries::{
    find_latest_rate_date, load_exchange_rates, load_offered_currencies, store_rates,
};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::state::AppState;

/// Always offered: it is the currency of the searched marketplace, so it needs no rate.
pub const DEFAULT_CURRENCY: &str = "USD";

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::list_currencies);
}

/// Stores the latest publication. A failure leaves the stored rates in use.
pub async fn refresh_exchange_rates(state: &AppState) -> anyhow::Result<()> {
    let daily_rates = state
        .providers
        .exchange_rate_source
        .fetch_latest_rates()
        .await?;
    store_rates(&mut *state.pool.get().await?, &daily_rates).await?;
    Ok(())
}
