//! The estimate formula. Every function takes a non-empty slice in ascending order.

use std::ops::RangeInclusive;

use rust_decimal::{Decimal, dec};

use crate::money::round_money;

const OUTLIER_IQR_FACTOR: Decimal = dec!(1.5);

#[derive(Clone, Copy, Debug, Eq, PartialEq)]
pub struct PriceStatistics {
    pub low: Decimal,
    pub median: Decimal,
    pub high: Decimal,
    pub average: Decimal,
    pub price_count: usize,
}

/// Returns the range outside which a price is an outlier.
pub fn calculate_inlier_range(sorted_prices: &[Decimal]) -> RangeInclusive<Decimal> {
    let first_quartile = calculate_percentile(sorted_prices, dec!(0.25));
    let third_quartile = calculate_percentile(sorted_prices, dec!(0.75));
    let margin = (third_quartile - first_quartile) * OUTLIER_IQR_FACTOR;
    first_quartile - margin..=third_quartile + margin
}

pub fn calculate_statistics(sorted_prices: &[Decimal], currency: &str) -> PriceStatistics {
    let sum: Decimal = sorted_prices.iter().sum();
    PriceStatistics {
        low: round_money(calculate_percentile(sorted_prices, dec!(0.1)), currency),
        median: round_money(calculate_percentile(sorted_prices, dec!(0.5)), currency),
        high: round_money(calculate_percentile(sorted_prices, dec!(0.9)), currency),
        average: round_money(sum / Decimal::from(sorted_prices.len()), currency),
        price_count: sorted_prices.len(),
    }
}

/// Interpolates linearly at index `(n - 1) * fraction`.
fn calculate_percentile(sorted_prices: &[Decimal], fraction: Decimal) -> Decimal {
    let position = Decimal::from(sorted_prices.len() - 1) * fraction;
    let index = usize::try_from(position.floor()).expect("position is within the slice");
    let lower_price = sorted_prices[index];
    let upper_price = sorted_prices.get(index + 1).unwrap_or(&lower_price);
    lower_price + (upper_price - lower_price) * position.fract()
}
