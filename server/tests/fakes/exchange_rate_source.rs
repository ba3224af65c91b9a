use async_trait::async_trait;
use chrono::{NaiveDate, Utc};
use perfora_server::providers::{
    ProviderError,
    exchange_rate_source::{DailyRates, ExchangeRateSource},
};
use rust_decimal::{Decimal, dec};

use super::Stub;

pub type FakeExchangeRateSource = Stub<(), DailyRates>;

/// Today's rates: 1 USD = 0.80 EUR = 0.64 GBP = 150 JPY.
impl Default for FakeExchangeRateSource {
    fn default() -> Self {
        let rates = [
            ("USD", dec!(1.25)),
            ("GBP", dec!(0.80)),
            ("JPY", dec!(187.5)),
        ];
        Self::new(build_daily_rates(Utc::now().date_naive(), &rates))
    }
}

#[async_trait]
impl ExchangeRateSource for FakeExchangeRateSource {
    async fn fetch_latest_rates(&self) -> Result<DailyRates, ProviderError> {
        self.handle_call(()).await
    }
}

pub fn build_daily_rates(date: NaiveDate, units_per_euro: &[(&str, Decimal)]) -> DailyRates {
    let rates = units_per_euro.iter().chain(&[("EUR", Decimal::ONE)]);
    DailyRates {
        date,
        rates: rates
            .map(|(currency, rate)| (currency.to_string(), *rate))
            .collect(),
    }
}
