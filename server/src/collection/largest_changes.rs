//! The items whose prices moved the total most in a range.

use std::cmp::Reverse;

use chrono::{NaiveDate, Utc};
use diesel::{
    prelude::*,
    sql_types::{self, Date, Nullable, Numeric, Text},
};
use diesel_async::RunQueryDsl;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{HistoryRange, ItemChange, LargestChanges, percent::calculate_percent};
use crate::{
    database::Connection, error::ApiError, exchange_rates::CurrencyConverter,
    schema::collection_items, users::User,
};

const MAX_CHANGE_COUNT: usize = 5;

/// One index lookup per item that was re-priced since the range's start, `$2`. Estimates before
/// `price_baseline_at` are not comparable with the current one.
const COMPARISONS_SQL: &str = "
    SELECT item.id, item.quantity, item.unit_value, item.currency, item.rate_date,
           start.median AS start_median, start.currency AS start_currency,
           start.rate_date AS start_rate_date
    FROM collection_items AS item
    CROSS JOIN LATERAL (
        SELECT median, currency, rate_date FROM value_estimates
        WHERE item_id = item.id AND created_at <= greatest($2, item.price_baseline_at)
        ORDER BY created_at DESC LIMIT 1
    ) AS start
    WHERE item.user_id = $1 AND item.deleted_at IS NULL
      AND item.last_priced_at > greatest($2, item.price_baseline_at)";

#[derive(QueryableByName)]
#[diesel(table_name = collection_items)]
struct PriceComparison {
    id: Uuid,
    quantity: i32,
    #[diesel(sql_type = Numeric)]
    unit_value: Decimal,
    currency: String,
    rate_date: Option<NaiveDate>,
    #[diesel(sql_type = Numeric)]
    start_median: Decimal,
    #[diesel(sql_type = Text)]
    start_currency: String,
    #[diesel(sql_type = Nullable<Date>)]
    start_rate_date: Option<NaiveDate>,
}

impl PriceComparison {
    fn calculate_change(&self, converter: &CurrencyConverter) -> anyhow::Result<ItemChange> {
        let start_value = converter.convert_amount(
            self.start_median,
            &self.start_currency,
            self.start_rate_date,
        )?;
        let unit_value =
            converter.convert_amount(self.unit_value, &self.currency, self.rate_date)?;
        let unit_change = unit_value - start_value;
        Ok(ItemChange {
            item_id: self.id,
            amount: unit_change * Decimal::from(self.quantity),
            percent: calculate_percent(unit_change, start_value),
        })
    }
}

pub async fn load_largest_changes(
    connection: &mut Connection,
    user: &User,
    range: HistoryRange,
) -> Result<LargestChanges, ApiError> {
    let comparisons: Vec<PriceComparison> = diesel::sql_query(COMPARISONS_SQL)
        .bind::<sql_types::Uuid, _>(user.id)
        .bind::<sql_types::Timestamptz, _>(range.get_start(Utc::now()))
        .load(connection)
        .await?;
    let currencies = comparisons
        .iter()
        .flat_map(|row| [row.currency.as_str(), row.start_currency.as_str()])
        .collect();
    let converter = CurrencyConverter::load(connection, currencies, &user.currency).await?;
    let mut changes: Vec<ItemChange> = comparisons
        .iter()
        .map(|comparison| comparison.calculate_change(&converter))
        .collect::<Result<_, _>>()?;
    changes.retain(|change| !change.amount.is_zero());
    changes.sort_unstable_by_key(|change| (Reverse(change.amount.abs()), change.item_id));
    changes.truncate(MAX_CHANGE_COUNT);
    Ok(LargestChanges {
        currency: user.currency.clone(),
        changes,
    })
}
