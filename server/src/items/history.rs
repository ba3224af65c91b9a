use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{ItemHistory, PricePoint, load_item_row};
use crate::{
    database::Connection, error::ApiError, exchange_rates::CurrencyConverter,
    schema::value_estimates, users::User, valuation::EstimateRow,
};

pub async fn load_item_history(
    connection: &mut Connection,
    user: &User,
    item_id: Uuid,
) -> Result<ItemHistory, ApiError> {
    let item = load_item_row(connection, user.id, item_id)
        .await?
        .reject_deleted()?;
    let estimates = EstimateRow::query()
        .filter(value_estimates::item_id.eq(item.id))
        .order(value_estimates::created_at)
        .load(connection)
        .await?;
    let currencies = estimates.iter().map(|row| row.currency.as_str()).collect();
    let converter = CurrencyConverter::load(connection, currencies, &user.currency).await?;
    let points = estimates
        .iter()
        .map(|row| build_price_point(row, &converter))
        .collect::<Result<_, _>>()?;
    Ok(ItemHistory {
        currency: user.currency.clone(),
        points,
        price_baseline_at: item.price_baseline_at,
    })
}

fn build_price_point(
    row: &EstimateRow,
    converter: &CurrencyConverter,
) -> anyhow::Result<PricePoint> {
    let estimate = row.to_estimate(converter)?;
    Ok(PricePoint {
        priced_at: row.created_at,
        low: estimate.low,
        median: estimate.median,
        high: estimate.high,
    })
}
