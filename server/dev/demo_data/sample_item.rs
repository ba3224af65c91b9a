use anyhow::Context;
use chrono::{DateTime, SubsecRound, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use perfora_server::{
    config::Config,
    database::Connection,
    exchange_rates::{ExchangeRates, find_latest_rate_date},
    items::ItemValue,
    scans::ScanStatus,
    schema::{collection_items, identifications, scans},
    users::increment_sync_version,
    valuation::{
        EstimateRow, MarketStatus, Pricing,
        classification::{QueryKind, SearchResults},
        insert_estimates,
        selection::PriceConverter,
        store_listings,
    },
};
use rust_decimal::Decimal;
use serde_json::json;
use uuid::Uuid;

use super::price_history::build_price_history;
use crate::{samples::SampleStamp, stand_ins::build_typical_listings};

pub struct SampleItem {
    pub id: Uuid,
    pub scan_id: Uuid,
    pub user_id: Uuid,
    pub stamp: &'static SampleStamp,
    pub image_key: Uuid,
    pub quantity: i32,
    pub priced_at: DateTime<Utc>,
    pub history_days: i64,
}

impl SampleItem {
    pub async fn insert_rows(
        &self,
        connection: &mut Connection,
        config: &Config,
    ) -> anyhow::Result<()> {
        let pricing = self.build_pricing(connection, config).await?;
        let latest_estimate = pricing
            .build_estimate(self.scan_id, self.stamp.condition)
            .with_context(|| {
                format!("sample {} has too few comparable listings", self.stamp.file)
            })?;
        let estimates = build_price_history(
            EstimateRow {
                item_id: Some(self.id),
                ..latest_estimate
            },
            self.history_days,
            self.quantity,
            self.stamp.year.try_into()?,
        );
        self.insert_scan(connection).await?;
        store_listings(connection, self.scan_id, &pricing).await?;
        self.insert_item(connection, &pricing, &estimates).await?;
        insert_estimates(connection, &estimates).await?;
        Ok(())
    }

    async fn build_pricing(
        &self,
        connection: &mut Connection,
        config: &Config,
    ) -> QueryResult<Pricing> {
        let candidate = self.stamp.to_candidate();
        let mut results = SearchResults::new(&candidate.details);
        results.add_listings(
            build_typical_listings(self.stamp, config),
            QueryKind::Original,
        );
        Ok(Pricing {
            listings: results.listings,
            stamp: candidate.details,
            search_query: candidate.search_query,
            market_status: MarketStatus::Available,
            suggested_catalogue_hint: None,
            converter: PriceConverter {
                currency: "USD".to_owned(),
                rate_date: find_latest_rate_date(connection).await?,
                rates: ExchangeRates::default(),
            },
            fetched_at: self.priced_at,
            priced_at: self.priced_at,
        })
    }

    async fn insert_scan(&self, connection: &mut Connection) -> QueryResult<()> {
        diesel::insert_into(scans::table)
            .values((
                scans::id.eq(self.scan_id),
                scans::user_id.eq(self.user_id),
                scans::image_key.eq(self.image_key),
                scans::status.eq(ScanStatus::Saved),
            ))
            .execute(connection)
            .await?;
        diesel::insert_into(identifications::table)
            .values((
                identifications::scan_id.eq(self.scan_id),
                identifications::candidates.eq(json!(self.stamp.list_candidates())),
                identifications::suggested_condition.eq(self.stamp.condition),
            ))
            .execute(connection)
            .await?;
        Ok(())
    }

    async fn insert_item(
        &self,
        connection: &mut Connection,
        pricing: &Pricing,
        estimates: &[EstimateRow],
    ) -> QueryResult<()> {
        use collection_items as items;

        let (first, latest) = (&estimates[0], &estimates[estimates.len() - 1]);
        let change_percent = estimates.iter().nth_back(1).map(|previous| {
            ((latest.median - previous.median) / previous.median * Decimal::ONE_HUNDRED).round_dp(1)
        });
        let sync_version = increment_sync_version(connection, self.user_id).await?;
        let identity_columns = (
            items::id.eq(self.id),
            items::user_id.eq(self.user_id),
            items::scan_id.eq(self.scan_id),
            items::image_key.eq(self.image_key),
            items::sync_version.eq(sync_version),
            items::created_at.eq(first.created_at),
            items::updated_at.eq(first.created_at.trunc_subsecs(3)),
        );
        let stamp_columns = (
            items::title.eq(&self.stamp.title),
            items::country.eq(&self.stamp.country),
            items::year.eq(self.stamp.year),
            items::denomination.eq(&self.stamp.denomination),
            items::colour.eq(&self.stamp.colour),
            items::issue_name.eq(&self.stamp.issue_name),
            items::catalogue_hint.eq(&pricing.stamp.catalogue_hint),
            items::search_query.eq(&pricing.search_query),
            items::condition.eq(self.stamp.condition),
            items::quantity.eq(self.quantity),
            items::notes.eq(""),
        );
        let value = ItemValue {
            price_change_percent: change_percent,
            price_baseline_at: Some(first.created_at),
            ..ItemValue::new_baseline(latest)
        };
        let value_columns = (value, items::last_attempted_at.eq(latest.created_at));
        diesel::insert_into(items::table)
            .values((identity_columns, stamp_columns, value_columns))
            .execute(connection)
            .await?;
        Ok(())
    }
}
