//! Stored estimates. Those of an item are its price history.

use chrono::{DateTime, NaiveDate, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::models::Estimate;
use crate::{
    database::Connection, exchange_rates::CurrencyConverter, schema::value_estimates,
    stamps::Condition,
};

#[derive(Clone, Debug, HasQuery, Insertable, PartialEq)]
#[diesel(table_name = value_estimates)]
pub struct EstimateRow {
    pub id: Uuid,
    pub scan_id: Uuid,
    /// `None` until the estimate is bound to an item.
    pub item_id: Option<Uuid>,
    pub condition: Condition,
    pub low: Decimal,
    pub median: Decimal,
    pub high: Decimal,
    pub average: Decimal,
    pub listing_count: i32,
    pub currency: String,
    pub rate_date: Option<NaiveDate>,
    pub is_condition_fallback: bool,
    pub price_change: Option<Decimal>,
    pub fetched_at: DateTime<Utc>,
    pub created_at: DateTime<Utc>,
}

impl EstimateRow {
    pub fn to_estimate(&self, converter: &CurrencyConverter) -> anyhow::Result<Estimate> {
        let convert_amount =
            |amount| converter.convert_amount(amount, &self.currency, self.rate_date);
        Ok(Estimate {
            id: self.id,
            condition: self.condition,
            low: convert_amount(self.low)?,
            median: convert_amount(self.median)?,
            high: convert_amount(self.high)?,
            average: convert_amount(self.average)?,
            listing_count: self.listing_count,
            currency: converter.target_currency.clone(),
            is_condition_fallback: self.is_condition_fallback,
            fetched_at: self.fetched_at,
        })
    }
}

pub async fn insert_estimates(
    connection: &mut Connection,
    estimates: &[EstimateRow],
) -> QueryResult<()> {
    if !estimates.is_empty() {
        diesel::insert_into(value_estimates::table)
            .values(estimates)
            .execute(connection)
            .await?;
    }
    Ok(())
}

/// Loads the estimates that the pricing of `priced_at` produced.
pub async fn load_pricing_estimates(
    connection: &mut Connection,
    scan_id: Uuid,
    priced_at: DateTime<Utc>,
) -> QueryResult<Vec<EstimateRow>> {
    EstimateRow::query()
        .filter(value_estimates::scan_id.eq(scan_id))
        .filter(value_estimates::created_at.eq(priced_at))
        .order(value_estimates::condition)
        .load(connection)
        .await
}

/// Estimates of earlier pricings stay valid until the scan's selected candidate changes.
pub async fn find_scan_estimate(
    connection: &mut Connection,
    scan_id: Uuid,
    estimate_id: Uuid,
) -> QueryResult<Option<EstimateRow>> {
    EstimateRow::query()
        .find(estimate_id)
        .filter(value_estimates::scan_id.eq(scan_id))
        .first(connection)
        .await
        .optional()
}

/// Makes `estimate` the item's first history point and deletes the scan's other estimates.
pub async fn bind_estimate(
    connection: &mut Connection,
    estimate: &EstimateRow,
    item_id: Uuid,
) -> QueryResult<()> {
    diesel::update(value_estimates::table.find(estimate.id))
        .set(value_estimates::item_id.eq(item_id))
        .execute(connection)
        .await?;
    let unbound_estimates = value_estimates::table
        .filter(value_estimates::scan_id.eq(estimate.scan_id))
        .filter(value_estimates::item_id.is_null());
    diesel::delete(unbound_estimates)
        .execute(connection)
        .await?;
    Ok(())
}
