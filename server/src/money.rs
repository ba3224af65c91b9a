//! Rounding of amounts to a currency's minor unit.

use rust_decimal::{Decimal, RoundingStrategy};

/// The offered currencies without a minor unit. All others have two decimal places.
const ZERO_DECIMAL_CURRENCIES: [&str; 3] = ["ISK", "JPY", "KRW"];

/// Rounds half up (away from zero). The result has exactly the currency's decimal places.
pub fn round_money(amount: Decimal, currency: &str) -> Decimal {
    let decimal_places = if ZERO_DECIMAL_CURRENCIES.contains(&currency) {
        0
    } else {
        2
    };
    let mut rounded_amount =
        amount.round_dp_with_strategy(decimal_places, RoundingStrategy::MidpointAwayFromZero);
    rounded_amount.rescale(decimal_places);
    rounded_amount
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    #[test]
    fn midpoint_rounds_up() {
        assert_eq!(round_money(dec!(1.125), "USD"), dec!(1.13));
    }

    #[test]
    fn whole_amount_gets_the_currencys_decimal_places() {
        assert_eq!(round_money(dec!(4), "USD").to_string(), "4.00");
    }

    #[test]
    fn yen_has_no_minor_unit() {
        assert_eq!(round_money(dec!(598.50), "JPY").to_string(), "599");
    }
}
