use chrono::TimeDelta;
use perfora_server::valuation::EstimateRow;
use rand::{RngExt, SeedableRng, rngs::StdRng};
use rust_decimal::Decimal;
use uuid::Uuid;

/// Extends `latest` backwards by a seeded random walk with roughly weekly steps. Oldest first.
pub fn build_price_history(
    latest: EstimateRow,
    history_days: i64,
    quantity: i32,
    seed: u64,
) -> Vec<EstimateRow> {
    let mut generator = StdRng::seed_from_u64(seed);
    let start_time = latest.created_at - TimeDelta::days(history_days);
    let mut estimates = Vec::new();
    let mut current = latest;
    while current.created_at > start_time {
        let created_at = current.created_at - TimeDelta::days(generator.random_range(7..=11));
        let factor = Decimal::new(generator.random_range(950..=1035), 3);
        let scale_price = |price: Decimal| (price * factor).round_dp(2);
        let previous = EstimateRow {
            id: Uuid::new_v4(),
            low: scale_price(current.low),
            median: scale_price(current.median),
            high: scale_price(current.high),
            average: scale_price(current.average),
            fetched_at: created_at,
            created_at,
            ..current.clone()
        };
        current.price_change = Some((current.median - previous.median) * Decimal::from(quantity));
        estimates.push(current);
        current = previous;
    }
    estimates.push(current);
    estimates.reverse();
    estimates
}
