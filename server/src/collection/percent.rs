use rust_decimal::{Decimal, RoundingStrategy};

/// Returns `change` in percent of `base`, to one decimal place; `None` if `base` is zero.
pub fn calculate_percent(change: Decimal, base: Decimal) -> Option<Decimal> {
    let percent = (change * Decimal::ONE_HUNDRED).checked_div(base)?;
    Some(percent.round_dp_with_strategy(1, RoundingStrategy::MidpointAwayFromZero))
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    #[test]
    fn midpoint_rounds_away_from_zero() {
        assert_eq!(calculate_percent(dec!(0.25), dec!(100)), Some(dec!(0.3)));
        assert_eq!(calculate_percent(dec!(-0.25), dec!(100)), Some(dec!(-0.3)));
    }

    #[test]
    fn zero_base_has_no_percent() {
        assert_eq!(calculate_percent(dec!(1), dec!(0)), None);
    }

    #[test]
    fn loss_that_rounds_to_zero_has_no_sign() {
        let percent = calculate_percent(dec!(-0.01), dec!(1000)).unwrap();

        assert_eq!(percent.to_string(), "0.0");
    }
}
