use std::collections::BTreeSet;

use chrono::NaiveDate;
use diesel::{dsl::max, prelude::*};
use diesel_async::RunQueryDsl;

use super::{DEFAULT_CURRENCY, ExchangeRates};
use crate::{
    database::Connection, providers::exchange_rate_source::DailyRates, schema::exchange_rates,
};

pub async fn find_latest_rate_date(connection: &mut Connection) -> QueryResult<Option<NaiveDate>> {
    exchange_rates::table
        .select(max(exchange_rates::rate_date))
        .first(connection)
        .await
}

/// Returns the currencies of the latest publication, in alphabetical order.
pub async fn load_offered_currencies(connection: &mut Connection) -> QueryResult<Vec<String>> {
    let Some(latest_date) = find_latest_rate_date(connection).await? else {
        return Ok(vec![DEFAULT_CURRENCY.to_owned()]);
    };
    exchange_rates::table
        .filter(exchange_rates::rate_date.eq(latest_date))
        .select(exchange_rates::currency)
        .order(exchange_rates::currency)
        .load(connection)
        .await
}

/// Loads the rates of all dates that convert `source_currencies` to `target_currency`.
pub async fn load_exchange_rates(
    connection: &mut Connection,
    source_currencies: Vec<&str>,
    target_currency: &str,
) -> QueryResult<ExchangeRates> {
    let mut currencies = BTreeSet::from_iter(source_currencies);
    currencies.insert(target_currency);
    if currencies.len() < 2 {
        return Ok(ExchangeRates::default());
    }
    let rows = exchange_rates::table
        .filter(exchange_rates::currency.eq_any(currencies))
        .select((
            exchange_rates::currency,
            exchange_rates::rate_date,
            exchange_rates::rate,
        ))
        .load(connection)
        .await?;
    Ok(ExchangeRates::from_iter(rows))
}

/// Never overwrites a date's rates: stored amounts are converted with them.
pub async fn store_rates(connection: &mut Connection, daily_rates: &DailyRates) -> QueryResult<()> {
    let rows: Vec<_> = daily_rates
        .rates
        .iter()
        .map(|(currency, rate)| {
            (
                exchange_rates::rate_date.eq(daily_rates.date),
                exchange_rates::currency.eq(currency),
                exchange_rates::rate.eq(rate),
            )
        })
        .collect();
    diesel::insert_into(exchange_rates::table)
        .values(rows)
        .on_conflict_do_nothing()
        .execute(connection)
        .await?;
    Ok(())
}
