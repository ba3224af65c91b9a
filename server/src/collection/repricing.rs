//! Applies the pricings of one refresh to its items, and records which differences in value are
//! price changes.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{RefreshOutcome, percent::calculate_percent, summary::RefreshRow, total::load_total};
use crate::{
    database::Connection,
    error::ApiError,
    exchange_rates::{CurrencyConverter, find_latest_rate_date},
    items::{ItemRow, ItemValue},
    schema::{collection_items, refreshes},
    users::{User, increment_sync_version},
    valuation::{EstimateRow, MarketStatus, Pricing, insert_estimates, store_listings},
};

/// Call with the user's row locked. `pricings_by_item` has an entry for each of `items`.
pub async fn store_pricings(
    connection: &mut Connection,
    user: &User,
    items: &[ItemRow],
    pricings_by_item: &HashMap<Uuid, Pricing>,
    now: DateTime<Utc>,
) -> Result<Vec<RefreshOutcome>, ApiError> {
    if items.is_empty() {
        return Ok(Vec::new());
    }
    let total_before = load_total(connection, user).await?.value;
    let currencies = items.iter().filter_map(ItemRow::get_currency).collect();
    let mut repricing = Repricing {
        converter: CurrencyConverter::load(connection, currencies, &user.currency).await?,
        sync_version: increment_sync_version(connection, user.id).await?,
        currency: &user.currency,
        now,
        price_changes: Vec::new(),
    };
    let mut outcomes = Vec::new();
    for item in items {
        let pricing = &pricings_by_item[&item.id];
        outcomes.push(repricing.store_pricing(connection, item, pricing).await?);
    }

    if !repricing.price_changes.is_empty() {
        let refresh = RefreshRow {
            user_id: user.id,
            price_change: repricing.price_changes.iter().sum(),
            total_before,
            currency: user.currency.clone(),
            rate_date: find_latest_rate_date(connection).await?,
            created_at: now,
        };
        diesel::insert_into(refreshes::table)
            .values(refresh)
            .execute(connection)
            .await?;
    }
    Ok(outcomes)
}

/// State that the items of one refresh share.
struct Repricing<'a> {
    converter: CurrencyConverter,
    sync_version: i64,
    currency: &'a str,
    now: DateTime<Utc>,
    price_changes: Vec<Decimal>,
}

impl Repricing<'_> {
    async fn store_pricing(
        &mut self,
        connection: &mut Connection,
        item: &ItemRow,
        pricing: &Pricing,
    ) -> Result<RefreshOutcome, ApiError> {
        let estimate = pricing.build_estimate(item.scan_id, item.fields.condition);
        if estimate.is_none() && pricing.market_status != MarketStatus::Available {
            return Ok(RefreshOutcome::MarketUnavailable);
        }
        store_listings(connection, item.scan_id, pricing).await?;
        match estimate {
            Some(estimate) => {
                self.append_estimate(connection, item, estimate).await?;
                Ok(RefreshOutcome::Updated)
            }
            None => {
                self.record_too_few_listings(connection, item).await?;
                Ok(RefreshOutcome::TooFewListings)
            }
        }
    }

    async fn append_estimate(
        &mut self,
        connection: &mut Connection,
        item: &ItemRow,
        mut estimate: EstimateRow,
    ) -> Result<(), ApiError> {
        estimate.item_id = Some(item.id);
        estimate.created_at = self.now;
        let mut value = ItemValue::new_baseline(&estimate);
        if let Some(previous) = find_comparable_estimate(item, &estimate) {
            let previous_median = self.converter.convert_amount(
                previous.median,
                &previous.currency,
                previous.rate_date,
            )?;
            let unit_change = estimate.median - previous_median;
            let price_change = unit_change * Decimal::from(item.fields.quantity);
            self.price_changes.push(price_change);
            estimate.price_change = Some(price_change);
            value.price_change_percent = calculate_percent(unit_change, previous_median);
            value.price_baseline_at = item.price_baseline_at;
        }
        insert_estimates(connection, &[estimate]).await?;
        Ok(self.store_value(connection, item.id, value).await?)
    }

    /// The item keeps its value, unless that is outdated: it was then another stamp's.
    async fn record_too_few_listings(
        &self,
        connection: &mut Connection,
        item: &ItemRow,
    ) -> QueryResult<()> {
        diesel::update(collection_items::table.find(item.id))
            .set(collection_items::too_few_listings_at.eq(self.now))
            .execute(connection)
            .await?;
        if item.is_value_outdated {
            let value = ItemValue::new_unpriced(self.currency);
            self.store_value(connection, item.id, value).await?;
        }
        Ok(())
    }

    async fn store_value(
        &self,
        connection: &mut Connection,
        item_id: Uuid,
        value: ItemValue,
    ) -> QueryResult<()> {
        diesel::update(collection_items::table.find(item_id))
            .set((value, collection_items::sync_version.eq(self.sync_version)))
            .execute(connection)
            .await?;
        Ok(())
    }
}

/// Returns the item's current estimate if its difference from `estimate` is a market movement. It
/// is not after an identifying edit, or when the condition fallback starts or ends.
fn find_comparable_estimate<'a>(
    item: &'a ItemRow,
    estimate: &EstimateRow,
) -> Option<&'a EstimateRow> {
    item.estimate.as_ref().filter(|previous| {
        !item.is_value_outdated && previous.is_condition_fallback == estimate.is_condition_fallback
    })
}
