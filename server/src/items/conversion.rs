//! Conversion of stored amounts to the account's currency. Nothing stored is rewritten.

use anyhow::Context;
use chrono::NaiveDate;
use diesel::QueryResult;
use rust_decimal::Decimal;

use super::{Item, ItemRow};
use crate::{
    database::Connection,
    error::ApiError,
    exchange_rates::{ExchangeRates, load_exchange_rates},
    users::User,
    valuation::{Estimate, EstimateRow},
};

/// Converts each amount with the rates of its own `rate_date`.
///
/// Amounts are stored only in currencies that were offered, so a missing rate is an internal error.
pub struct CurrencyConverter {
    target_currency: String,
    rates: ExchangeRates,
}

impl CurrencyConverter {
    pub async fn load(
        connection: &mut Connection,
        source_currencies: Vec<&str>,
        target_currency: &str,
    ) -> QueryResult<Self> {
        let currencies = source_currencies.into_iter().chain([target_currency]);
        Ok(Self {
            target_currency: target_currency.to_owned(),
            rates: load_exchange_rates(connection, currencies).await?,
        })
    }

    pub fn convert_amount(
        &self,
        amount: Decimal,
        currency: &str,
        rate_date: Option<NaiveDate>,
    ) -> anyhow::Result<Decimal> {
        self.rates
            .convert(amount, currency, &self.target_currency, rate_date)
            .with_context(|| self.describe_missing_rate(currency))
    }

    pub fn convert_estimate(&self, estimate: &EstimateRow) -> anyhow::Result<Estimate> {
        estimate
            .convert(&self.rates, &self.target_currency)
            .with_context(|| self.describe_missing_rate(&estimate.currency))
    }

    fn describe_missing_rate(&self, currency: &str) -> String {
        format!(
            "no exchange rate from {currency} to {}",
            self.target_currency
        )
    }
}

pub async fn convert_items(
    connection: &mut Connection,
    user: &User,
    rows: Vec<ItemRow>,
) -> Result<Vec<Item>, ApiError> {
    let currencies = rows.iter().filter_map(ItemRow::get_currency).collect();
    let converter = CurrencyConverter::load(connection, currencies, &user.currency).await?;
    rows.into_iter()
        .map(|row| build_item(row, &converter))
        .collect()
}

pub async fn convert_item(
    connection: &mut Connection,
    user: &User,
    row: ItemRow,
) -> Result<Item, ApiError> {
    let currencies = Vec::from_iter(row.get_currency());
    let converter = CurrencyConverter::load(connection, currencies, &user.currency).await?;
    build_item(row, &converter)
}

fn build_item(row: ItemRow, converter: &CurrencyConverter) -> Result<Item, ApiError> {
    let estimate = row
        .estimate
        .as_ref()
        .map(|estimate| converter.convert_estimate(estimate))
        .transpose()?;
    let quantity = Decimal::from(row.fields.quantity);
    Ok(Item {
        id: row.id,
        scan_id: row.scan_id,
        deleted: row.is_deleted(),
        details: row.fields.to_details(),
        title: row.fields.title,
        search_query: row.search_query,
        condition: row.fields.condition,
        quantity: row.fields.quantity,
        notes: row.fields.notes,
        image_key: row.image_key,
        current_value: estimate.as_ref().map(|estimate| estimate.median * quantity),
        currency: converter.target_currency.clone(),
        estimate,
        price_change_percent: row.price_change_percent,
        is_value_outdated: row.is_value_outdated,
        last_priced_at: row.last_priced_at,
        created_at: row.created_at,
        updated_at: row.updated_at,
        sync_version: row.sync_version,
    })
}
