use std::collections::{BTreeMap, HashMap};

use chrono::NaiveDate;
use rust_decimal::Decimal;

use crate::money::round_money;

/// Units per 1 EUR, by currency and publication date.
#[derive(Clone, Debug, Default)]
pub struct ExchangeRates(HashMap<String, BTreeMap<NaiveDate, Decimal>>);

impl FromIterator<(String, NaiveDate, Decimal)> for ExchangeRates {
    fn from_iter<Rows: IntoIterator<Item = (String, NaiveDate, Decimal)>>(rows: Rows) -> Self {
        let mut rates = Self::default();
        for (currency, rate_date, rate) in rows {
            rates.0.entry(currency).or_default().insert(rate_date, rate);
        }
        rates
    }
}

impl ExchangeRates {
    /// Converts with the rates of `rate_date` and rounds to the target's minor unit.
    ///
    /// A currency missing on that date takes its last rate before it. A `rate_date` that is absent
    /// or predates a currency's rates takes the earliest. Returns `None` if a currency has no rate.
    pub fn convert_amount(
        &self,
        amount: Decimal,
        source_currency: &str,
        target_currency: &str,
        rate_date: Option<NaiveDate>,
    ) -> Option<Decimal> {
        if source_currency == target_currency {
            return Some(round_money(amount, target_currency));
        }
        let converted_amount = amount
            .checked_mul(self.find_rate(target_currency, rate_date)?)?
            .checked_div(self.find_rate(source_currency, rate_date)?)?;
        Some(round_money(converted_amount, target_currency))
    }

    fn find_rate(&self, currency: &str, rate_date: Option<NaiveDate>) -> Option<Decimal> {
        let history = self.0.get(currency)?;
        let current_entry = rate_date.and_then(|date| history.range(..=date).next_back());
        let (_, rate) = current_entry.or(history.first_key_value())?;
        Some(*rate)
    }
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    fn build_date(day: u32) -> NaiveDate {
        NaiveDate::from_ymd_opt(2026, 3, day).unwrap()
    }

    fn convert_ten_dollars(target_currency: &str, day: Option<u32>) -> Option<Decimal> {
        let rows = [
            ("USD", 10, dec!(1.25)),
            ("GBP", 10, dec!(0.80)),
            ("JPY", 10, dec!(187.57)),
            ("USD", 20, dec!(1.00)),
            ("GBP", 20, dec!(0.90)),
        ];
        let rates = ExchangeRates::from_iter(
            rows.map(|(currency, day, rate)| (currency.to_owned(), build_date(day), rate)),
        );
        rates.convert_amount(dec!(10), "USD", target_currency, day.map(build_date))
    }

    #[test]
    fn conversion_uses_the_rates_of_its_date() {
        assert_eq!(convert_ten_dollars("GBP", Some(10)), Some(dec!(6.40)));
        assert_eq!(convert_ten_dollars("GBP", Some(20)), Some(dec!(9.00)));
    }

    #[test]
    fn date_before_all_rates_uses_the_earliest() {
        assert_eq!(convert_ten_dollars("GBP", Some(1)), Some(dec!(6.40)));
    }

    #[test]
    fn absent_date_uses_the_earliest_rates() {
        assert_eq!(convert_ten_dollars("GBP", None), Some(dec!(6.40)));
    }

    #[test]
    fn currency_missing_on_the_date_uses_its_previous_rate() {
        assert_eq!(convert_ten_dollars("JPY", Some(20)), Some(dec!(1876)));
    }

    #[test]
    fn currency_without_rates_is_unconvertible() {
        assert_eq!(convert_ten_dollars("RUB", Some(20)), None);
    }

    #[test]
    fn same_currency_needs_no_rate() {
        let amount = ExchangeRates::default().convert_amount(dec!(10), "USD", "USD", None);

        assert_eq!(amount, Some(dec!(10.00)));
    }
}
