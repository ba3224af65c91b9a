//! Fetches, validates and stores the latest publication.

use std::ops::RangeInclusive;

use anyhow::ensure;
use chrono::{Days, Utc};
use rust_decimal::{Decimal, dec};

use super::{DEFAULT_CURRENCY, store_rates};
use crate::{providers::exchange_rate_source::DailyRates, state::AppState};

/// Units per 1 EUR. Far wider than real rates; within it, no converted total overflows.
const RATE_RANGE: RangeInclusive<Decimal> = dec!(0.01)..=dec!(10_000_000);

/// A failure leaves the stored rates in use.
pub async fn refresh_exchange_rates(state: &AppState) -> anyhow::Result<()> {
    let source = &state.providers.exchange_rate_source;
    let daily_rates = source.fetch_latest_rates().await?;
    validate_rates(&daily_rates)?;
    store_rates(&mut *state.pool.get().await?, &daily_rates).await?;
    Ok(())
}

/// Stored rates are never overwritten, and a future date would hide every publication before it.
fn validate_rates(DailyRates { date, rates }: &DailyRates) -> anyhow::Result<()> {
    let max_date = Utc::now().date_naive() + Days::new(1);
    ensure!(
        *date <= max_date,
        "publication date {date} is in the future"
    );
    ensure!(
        rates.contains_key(DEFAULT_CURRENCY),
        "publication of {date} has no rate for {DEFAULT_CURRENCY}"
    );
    for (currency, rate) in rates {
        ensure!(
            RATE_RANGE.contains(rate),
            "rate of {currency} must be in {RATE_RANGE:?}, got {rate}"
        );
    }
    Ok(())
}
