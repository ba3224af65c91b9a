//! The latest listings of each scan or item, with the search that found them.

use chrono::{DateTime, NaiveDate, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{classification::ClassifiedListing, models::MarketStatus, pricing::Pricing};
use crate::{
    database::Connection,
    error::ApiError,
    schema::{similar_listings, valuations},
};

#[derive(HasQuery, Insertable)]
#[diesel(table_name = valuations)]
pub struct ValuationRow {
    pub scan_id: Uuid,
    pub search_query: String,
    pub market_status: MarketStatus,
    pub suggested_catalogue_hint: Option<String>,
    pub rate_date: Option<NaiveDate>,
    pub fetched_at: DateTime<Utc>,
    pub priced_at: DateTime<Utc>,
}

pub async fn load_valuation_row(
    connection: &mut Connection,
    scan_id: Uuid,
) -> Result<ValuationRow, ApiError> {
    ValuationRow::query()
        .find(scan_id)
        .first(connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("valuation of scan", scan_id))
}

pub async fn load_listings(
    connection: &mut Connection,
    scan_id: Uuid,
) -> QueryResult<Vec<ClassifiedListing>> {
    ClassifiedListing::query()
        .filter(similar_listings::scan_id.eq(scan_id))
        .load(connection)
        .await
}

pub async fn count_listings(connection: &mut Connection, scan_id: Uuid) -> QueryResult<usize> {
    let listing_count: i64 = similar_listings::table
        .filter(similar_listings::scan_id.eq(scan_id))
        .count()
        .get_result(connection)
        .await?;
    Ok(listing_count.try_into().expect("row count is not negative"))
}

/// Replaces the scan's listings. A failed search without listings leaves earlier ones in place.
/// Must run in a transaction that has locked the scan's row or its user's.
pub async fn store_listings(
    connection: &mut Connection,
    scan_id: Uuid,
    pricing: &Pricing,
) -> QueryResult<()> {
    if pricing.market_status == MarketStatus::Available || !pricing.listings.is_empty() {
        diesel::delete(valuations::table.find(scan_id))
            .execute(connection)
            .await?;
    }
    let valuation = ValuationRow {
        scan_id,
        search_query: pricing.search_query.clone(),
        market_status: pricing.market_status,
        suggested_catalogue_hint: pricing.suggested_catalogue_hint.clone(),
        rate_date: pricing.converter.rate_date,
        fetched_at: pricing.fetched_at,
        priced_at: pricing.priced_at,
    };
    diesel::insert_into(valuations::table)
        .values(valuation)
        .on_conflict_do_nothing()
        .execute(connection)
        .await?;
    let rows: Vec<_> = pricing
        .listings
        .iter()
        .map(|listing| (similar_listings::scan_id.eq(scan_id), listing))
        .collect();
    if !rows.is_empty() {
        diesel::insert_into(similar_listings::table)
            .values(rows)
            .execute(connection)
            .await?;
    }
    Ok(())
}
