//! Prices a stamp: searches, classifies the results, and derives estimates from them.

use chrono::{DateTime, NaiveDate, SubsecRound, Utc};
use diesel::QueryResult;
use tokio::time::Instant;
use uuid::Uuid;

use super::{
    classification::{ClassifiedListing, QueryKind, SearchResults},
    estimates::EstimateRow,
    market_search::{SearchOutcome, search_market},
    models::MarketStatus,
    selection::{MIN_LISTING_COUNT, PriceConverter, Selection, select_listings},
    short_query::shorten_query,
};
use crate::{
    database::Connection,
    error::ApiError,
    exchange_rates::{ExchangeRates, find_latest_rate_date, load_exchange_rates},
    stamps::{Condition, StampDetails},
    state::AppState,
    users::User,
};

#[derive(Clone, Copy)]
pub struct PricingRequest<'request> {
    pub stamp: &'request StampDetails,
    pub search_query: &'request str,
    /// Too few listings in this condition trigger the second search.
    pub condition: Condition,
}

/// The listings found for a stamp, from which an estimate for any condition follows.
#[derive(Clone, Debug)]
pub struct Pricing {
    pub stamp: StampDetails,
    pub search_query: String,
    pub market_status: MarketStatus,
    pub listings: Vec<ClassifiedListing>,
    pub suggested_catalogue_hint: Option<String>,
    pub converter: PriceConverter,
    /// When the oldest of the listings was fetched.
    pub fetched_at: DateTime<Utc>,
    pub priced_at: DateTime<Utc>,
}

/// The caller must hold no database connection. A marketplace failure is not an error: it sets
/// `market_status`.
pub async fn price_stamp(
    state: &AppState,
    user: &User,
    request: PricingRequest<'_>,
) -> Result<Pricing, ApiError> {
    let deadline = Instant::now() + state.config.market_search_timeout;
    let mut queries = vec![(request.search_query.to_owned(), QueryKind::Original)];
    let short_query = shorten_query(request.search_query, request.stamp);
    queries.extend(short_query.map(|query| (query, QueryKind::Shortened)));

    let mut pricing = Pricing::new(request, &user.currency);
    let mut results = SearchResults::new(request.stamp);
    for (query, query_kind) in queries {
        let search = match search_market(state, user.id, &query, deadline).await? {
            SearchOutcome::Found(search) => search,
            SearchOutcome::Failed(market_status) => {
                pricing.market_status = market_status;
                break;
            }
        };
        results.add_listings(search.listings, query_kind);
        pricing.listings.clone_from(&results.listings);
        pricing.fetched_at = pricing.fetched_at.min(search.fetched_at);

        let mut connection = state.pool.get().await?;
        let rate_date = find_latest_rate_date(&mut connection).await?;
        pricing.converter = load_converter(
            &mut connection,
            &pricing.listings,
            &user.currency,
            rate_date,
        )
        .await?;
        if pricing.select_listings(request.condition).eligible_count >= MIN_LISTING_COUNT {
            break;
        }
    }
    if pricing
        .select_listings(request.condition)
        .statistics
        .is_none()
    {
        pricing.suggested_catalogue_hint = results.suggest_catalogue_hint();
    }
    Ok(pricing)
}

/// Loads the rates that convert the prices of `listings` to `currency`.
pub async fn load_converter(
    connection: &mut Connection,
    listings: &[ClassifiedListing],
    currency: &str,
    rate_date: Option<NaiveDate>,
) -> QueryResult<PriceConverter> {
    let currencies = listings.iter().map(|row| row.currency.as_str()).collect();
    Ok(PriceConverter {
        currency: currency.to_owned(),
        rate_date,
        rates: load_exchange_rates(connection, currencies, currency).await?,
    })
}

impl Pricing {
    fn new(request: PricingRequest, currency: &str) -> Self {
        // PostgreSQL stores microseconds, and stored estimates are looked up by this time.
        let now = Utc::now().trunc_subsecs(6);
        Self {
            stamp: request.stamp.clone(),
            search_query: request.search_query.to_owned(),
            market_status: MarketStatus::Available,
            listings: Vec::new(),
            suggested_catalogue_hint: None,
            converter: PriceConverter {
                currency: currency.to_owned(),
                rate_date: None,
                rates: ExchangeRates::default(),
            },
            fetched_at: now,
            priced_at: now,
        }
    }

    /// Returns an estimate that belongs to no item yet, or `None` for too few listings.
    pub fn build_estimate(&self, scan_id: Uuid, condition: Condition) -> Option<EstimateRow> {
        let selection = self.select_listings(condition);
        let statistics = selection.statistics?;
        Some(EstimateRow {
            id: Uuid::new_v4(),
            scan_id,
            item_id: None,
            condition,
            low: statistics.low,
            median: statistics.median,
            high: statistics.high,
            average: statistics.average,
            listing_count: statistics.price_count.try_into().ok()?,
            currency: self.converter.currency.clone(),
            rate_date: self.converter.rate_date,
            is_condition_fallback: selection.is_condition_fallback,
            price_change: None,
            fetched_at: self.fetched_at,
            created_at: self.priced_at,
        })
    }

    fn select_listings(&self, condition: Condition) -> Selection<'_> {
        select_listings(&self.listings, condition, &self.converter)
    }
}
