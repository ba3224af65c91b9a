//! One marketplace search, through the cache and the quota.

use chrono::Utc;
use tokio::time::{Instant, timeout_at};
use uuid::Uuid;

use super::{
    models::MarketStatus,
    search_cache::{Search, find_cached_search, normalize_query, store_search},
    search_quota::{acquire_permit, refund_permit},
};
use crate::{error::ApiError, providers::ProviderError, state::AppState};

pub enum SearchOutcome {
    Found(Search),
    Failed(MarketStatus),
}

/// Holds no database connection while it waits. An error is a database failure.
pub async fn search_market(
    state: &AppState,
    user_id: Uuid,
    query: &str,
    deadline: Instant,
) -> Result<SearchOutcome, ApiError> {
    let normalized_query = normalize_query(query);
    let Ok(_query_lock) =
        timeout_at(deadline, state.search_locks.lock_query(&normalized_query)).await
    else {
        return Ok(SearchOutcome::Failed(MarketStatus::Unavailable));
    };

    let daily_limit = state.config.ebay_daily_search_limit;
    let mut connection = state.pool.get().await?;
    if let Some(search) = find_cached_search(&mut connection, &normalized_query).await? {
        return Ok(SearchOutcome::Found(search));
    }
    let Some(permit) = acquire_permit(&mut connection, user_id, daily_limit).await? else {
        return Ok(SearchOutcome::Failed(MarketStatus::QuotaExceeded));
    };
    drop(connection);

    let response = timeout_at(
        deadline,
        state.providers.market_source.search_listings(query),
    )
    .await;

    let mut connection = state.pool.get().await?;
    match response.unwrap_or(Err(ProviderError::Timeout)) {
        Ok(listings) => {
            let search = Search {
                listings,
                fetched_at: Utc::now(),
            };
            store_search(&mut connection, &normalized_query, &search).await?;
            Ok(SearchOutcome::Found(search))
        }
        Err(error) => {
            tracing::warn!("market search failed: {error}");
            refund_permit(&mut connection, permit, daily_limit).await?;
            Ok(SearchOutcome::Failed(match error {
                ProviderError::QuotaExceeded => MarketStatus::QuotaExceeded,
                _ => MarketStatus::Unavailable,
            }))
        }
    }
}
