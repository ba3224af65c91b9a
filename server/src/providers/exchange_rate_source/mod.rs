//! Daily exchange rates.

mod ecb;

use std::collections::BTreeMap;

use async_trait::async_trait;
use chrono::NaiveDate;
pub use ecb::EcbClient;
use rust_decimal::Decimal;

use super::ProviderError;

#[derive(Clone, Debug, PartialEq)]
pub struct DailyRates {
    /// Publication date.
    pub date: NaiveDate,
    /// Units per 1 EUR by ISO 4217 code, EUR included.
    pub rates: BTreeMap<String, Decimal>,
}

#[async_trait]
pub trait ExchangeRateSource: Send + Sync {
    async fn fetch_latest_rates(&self) -> Result<DailyRates, ProviderError>;
}
