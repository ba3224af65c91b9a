//! Conversion of stored amounts to the account's currency. Nothing stored is rewritten.

use anyhow::Context;
use chrono::NaiveDate;
use diesel::QueryResult;
use rust_decimal::Decimal;

use super::{ExchangeRates, load_exchange_rates};
use crate::database::Connection;

/// Converts each amount with the rates of its own `rate_date`.
///
/// Amounts are stored only in currencies that were offered, so a missing rate is an internal error.
pub struct CurrencyConverter {
    pub target_currency: String,
    rates: ExchangeRates,
}

impl CurrencyConverter {
    pub async fn load(
        connection: &mut Connection,
        source_currencies: Vec<&str>,
        target_currency: &str,
    ) -> QueryResult<Self> {
        Ok(Self {
            target_currency: target_currency.to_owned(),
            rates: load_exchange_rates(connection, source_currencies, target_currency).await?,
        })
    }

    pub fn convert_amount(
        &self,
        amount: Decimal,
        currency: &str,
        rate_date: Option<NaiveDate>,
    ) -> anyhow::Result<Decimal> {
        let Self {
            target_currency,
            rates,
        } = self;
        rates
            .convert_amount(amount, currency, target_currency, rate_date)
            .with_context(|| format!("no exchange rate from {currency} to {target_currency}"))
    }
}
