//! The live total. It reads only the items' own columns, never their estimates.

use chrono::NaiveDate;
use diesel::{
    prelude::*,
    sql_types::{self, Array, BigInt, Integer, Nullable, Numeric, Record, Text},
};
use diesel_async::RunQueryDsl;
use rust_decimal::Decimal;

use crate::{
    database::Connection, error::ApiError, exchange_rates::CurrencyConverter, money::round_money,
    schema::collection_items, users::User,
};

const SUBTOTALS_SQL: &str = "
    SELECT currency, rate_date, count(*) AS item_count, count(unit_value) AS priced_count,
           coalesce(sum(current_value), 0) AS stored_value,
           array_agg((unit_value, quantity))
               FILTER (WHERE currency <> $2 AND unit_value IS NOT NULL) AS items_to_convert
    FROM collection_items
    WHERE user_id = $1 AND deleted_at IS NULL
    GROUP BY currency, rate_date";

#[derive(Default)]
pub struct Total {
    /// In the account's currency.
    pub value: Decimal,
    pub item_count: i64,
    pub unpriced_count: i64,
    /// Whether any item's value is stored in another currency.
    pub has_converted_values: bool,
}

/// The items that share one exchange rate.
#[derive(QueryableByName)]
#[diesel(table_name = collection_items)]
struct Subtotal {
    currency: String,
    rate_date: Option<NaiveDate>,
    #[diesel(sql_type = BigInt)]
    item_count: i64,
    #[diesel(sql_type = BigInt)]
    priced_count: i64,
    #[diesel(sql_type = Numeric)]
    stored_value: Decimal,
    /// Unit value and quantity of each priced item; `None` if no value needs converting.
    #[diesel(sql_type = Nullable<Array<Record<(Numeric, Integer)>>>)]
    items_to_convert: Option<Vec<(Decimal, i32)>>,
}

impl Subtotal {
    /// Each unit value is converted and rounded before it is multiplied. Converting `stored_value`
    /// instead would make the total differ from the sum of the displayed item values.
    fn calculate_value(&self, converter: &CurrencyConverter) -> anyhow::Result<Decimal> {
        let Some(items) = &self.items_to_convert else {
            return Ok(self.stored_value);
        };
        let mut value = Decimal::ZERO;
        for &(unit_value, quantity) in items {
            let unit_value =
                converter.convert_amount(unit_value, &self.currency, self.rate_date)?;
            value += unit_value * Decimal::from(quantity);
        }
        Ok(value)
    }
}

pub async fn load_total(connection: &mut Connection, user: &User) -> Result<Total, ApiError> {
    let subtotals: Vec<Subtotal> = diesel::sql_query(SUBTOTALS_SQL)
        .bind::<sql_types::Uuid, _>(user.id)
        .bind::<Text, _>(&user.currency)
        .load(connection)
        .await?;
    let currencies = subtotals.iter().map(|row| row.currency.as_str()).collect();
    let converter = CurrencyConverter::load(connection, currencies, &user.currency).await?;
    let mut total = Total::default();
    for subtotal in &subtotals {
        total.value += subtotal.calculate_value(&converter)?;
        total.item_count += subtotal.item_count;
        total.unpriced_count += subtotal.item_count - subtotal.priced_count;
        total.has_converted_values |= subtotal.items_to_convert.is_some();
    }
    total.value = round_money(total.value, &user.currency);
    Ok(total)
}
