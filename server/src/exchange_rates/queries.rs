use chrono::NaiveDate;
use diesel::{dsl::max, prelude::*};
use diesel_async::RunQueryDsl;

use super::DEFAULT_CURRENCY;
use crate::{database::Connection, schema::exchange_rates};

/// Returns the currencies of the latest publication, in alphabetical order.
pub async fn load_offered_currencies(connection: &mut Connection) -> QueryResult<Vec<String>> {
    let latest_date: Option<NaiveDate> = exchange_rates::table
        .select(max(exchange_rates::rate_date))
        .first(connection)
        .await?;
    let Some(latest_date) = latest_date else {
        return Ok(vec![DEFAULT_CURRENCY.to_owned()]);
    };
    exchange_rates::table
        .filter(exchange_rates::rate_date.eq(latest_date))
        .select(exchange_rates::currency)
        .order(exchange_rates::currency)
        .load(connection)
        .await
}
