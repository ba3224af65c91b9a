//! The valuation of a scan that is not saved yet: one estimate for each condition.

use diesel_async::AsyncConnection;
use uuid::Uuid;

use super::{
    estimates::{insert_estimates, load_pricing_estimates},
    listing_store::{count_listings, load_valuation_row, store_listings},
    models::Valuation,
    pricing::{Pricing, PricingRequest, price_stamp},
};
use crate::{
    database::Connection,
    error::{ApiError, ErrorCode},
    exchange_rates::CurrencyConverter,
    scans::{Scan, ScanStatus, load_scan, lock_scan},
    stamps::{Candidate, Condition},
    state::AppState,
    users::User,
};

const CONDITIONS: [Condition; 4] = [
    Condition::Mint,
    Condition::Used,
    Condition::Damaged,
    Condition::Unknown,
];

pub async fn price_scan(
    state: &AppState,
    user: &User,
    scan_id: Uuid,
    condition: Condition,
) -> Result<Valuation, ApiError> {
    let scan = load_scan(&mut *state.pool.get().await?, user.id, scan_id).await?;
    let candidate = get_unsaved_candidate(&scan)?;
    let request = PricingRequest {
        stamp: &candidate.details,
        search_query: &candidate.search_query,
        condition,
    };
    let pricing = price_stamp(state, user, request).await?;

    let mut connection = state.pool.get().await?;
    let valuation = connection
        .transaction(async |connection| {
            store_pricing(connection, user.id, scan_id, &pricing).await?;
            load_valuation(connection, scan_id, &user.currency).await
        })
        .await?;
    // After a failed search the stored valuation may be an earlier, successful one.
    Ok(Valuation {
        market_status: pricing.market_status,
        ..valuation
    })
}

pub async fn load_valuation(
    connection: &mut Connection,
    scan_id: Uuid,
    currency: &str,
) -> Result<Valuation, ApiError> {
    let row = load_valuation_row(connection, scan_id).await?;
    let estimates = load_pricing_estimates(connection, scan_id, row.priced_at).await?;
    let currencies = estimates.iter().map(|row| row.currency.as_str()).collect();
    let converter = CurrencyConverter::load(connection, currencies, currency).await?;
    Ok(Valuation {
        market_status: row.market_status,
        estimates: estimates
            .iter()
            .map(|estimate| estimate.to_estimate(&converter))
            .collect::<Result<_, _>>()?,
        found_listing_count: count_listings(connection, scan_id).await?,
        suggested_catalogue_hint: row.suggested_catalogue_hint,
        fetched_at: row.fetched_at,
    })
}

async fn store_pricing(
    connection: &mut Connection,
    user_id: Uuid,
    scan_id: Uuid,
    pricing: &Pricing,
) -> Result<(), ApiError> {
    let scan = lock_scan(connection, user_id, scan_id).await?;
    if get_unsaved_candidate(&scan)?.details != pricing.stamp {
        let message = format!("selected candidate of scan {scan_id} changed during the search");
        return Err(ApiError::new(ErrorCode::ScanStateConflict, message));
    }
    store_listings(connection, scan_id, pricing).await?;
    let estimates: Vec<_> = CONDITIONS
        .into_iter()
        .filter_map(|condition| pricing.build_estimate(scan_id, condition))
        .collect();
    Ok(insert_estimates(connection, &estimates).await?)
}

/// The listings of a saved scan belong to its item, whose details may have been edited.
fn get_unsaved_candidate(scan: &Scan) -> Result<&Candidate, ApiError> {
    if scan.status == ScanStatus::Saved {
        let message = format!("scan {} is saved; refresh its item instead", scan.id);
        return Err(ApiError::new(ErrorCode::ScanStateConflict, message));
    }
    scan.get_selected_candidate()
}
