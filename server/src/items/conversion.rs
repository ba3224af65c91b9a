//! Conversion of stored items to the API's type, in the account's currency.

use rust_decimal::Decimal;

use super::{Item, ItemRow};
use crate::{
    database::Connection, error::ApiError, exchange_rates::CurrencyConverter, users::User,
};

pub async fn convert_items(
    connection: &mut Connection,
    user: &User,
    rows: Vec<ItemRow>,
) -> Result<Vec<Item>, ApiError> {
    let currencies = rows.iter().filter_map(ItemRow::get_currency).collect();
    let converter = CurrencyConverter::load(connection, currencies, &user.currency).await?;
    rows.into_iter()
        .map(|row| build_item(row, &converter))
        .collect()
}

pub async fn convert_item(
    connection: &mut Connection,
    user: &User,
    row: ItemRow,
) -> Result<Item, ApiError> {
    let currencies = Vec::from_iter(row.get_currency());
    let converter = CurrencyConverter::load(connection, currencies, &user.currency).await?;
    build_item(row, &converter)
}

fn build_item(row: ItemRow, converter: &CurrencyConverter) -> Result<Item, ApiError> {
    let estimate = row
        .estimate
        .as_ref()
        .map(|estimate| estimate.to_estimate(converter))
        .transpose()?;
    let quantity = Decimal::from(row.fields.quantity);
    Ok(Item {
        id: row.id,
        scan_id: row.scan_id,
        deleted: row.is_deleted(),
        details: row.fields.to_details(),
        title: row.fields.title,
        search_query: row.search_query,
        condition: row.fields.condition,
        quantity: row.fields.quantity,
        notes: row.fields.notes,
        image_key: row.image_key,
        current_value: estimate.as_ref().map(|estimate| estimate.median * quantity),
        currency: converter.target_currency.clone(),
        estimate,
        price_change_percent: row.price_change_percent,
        is_value_outdated: row.is_value_outdated,
        last_priced_at: row.last_priced_at,
        created_at: row.created_at,
        updated_at: row.updated_at,
        sync_version: row.sync_version,
    })
}
