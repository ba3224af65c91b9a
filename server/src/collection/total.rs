//! The live total. It reads only the items' own columns, never their estimates.

use chrono::NaiveDate;
use diesel::{
    dsl::{count, count_star, sum},
    prelude::*,
};
use diesel_async::RunQueryDsl;
use rust_decimal::Decimal;
use uuid::Uuid;

use crate::{
    database::Connection,
    error::ApiError,
    items::{CurrencyConverter, match_active_items},
    money::round_money,
    schema::collection_items,
    users::User,
};

#[derive(Default)]
pub struct Total {
    /// In the account's currency.
    pub value: Decimal,
    pub item_count: i64,
    pub unpriced_count: i64,
    /// Whether any item's value is stored in another currency.
    pub has_converted_values: bool,
}

/// The items that are stored in one currency.
#[derive(Queryable)]
struct Subtotal {
    currency: String,
    value: Option<Decimal>,
    item_count: i64,
    priced_count: i64,
}

/// The copies that share one stored unit value.
#[derive(Queryable)]
struct UnitValueGroup {
    unit_value: Decimal,
    currency: String,
    rate_date: Option<NaiveDate>,
    quantity: i64,
}

/// Runs several statements: call it with the user's row locked or under repeatable read.
pub async fn load_total(connection: &mut Connection, user: &User) -> Result<Total, ApiError> {
    let mut total = Total::default();
    for subtotal in load_subtotals(connection, user.id).await? {
        total.item_count += subtotal.item_count;
        total.unpriced_count += subtotal.item_count - subtotal.priced_count;
        match subtotal.value {
            Some(value) if subtotal.currency == user.currency => total.value += value,
            Some(_) => total.has_converted_values = true,
            None => {}
        }
    }
    if total.has_converted_values {
        total.value += sum_converted_values(connection, user).await?;
    }
    total.value = round_money(total.value, &user.currency);
    Ok(total)
}

async fn load_subtotals(connection: &mut Connection, user_id: Uuid) -> QueryResult<Vec<Subtotal>> {
    collection_items::table
        .filter(match_active_items(user_id))
        .group_by(collection_items::currency)
        .select((
            collection_items::currency,
            sum(collection_items::current_value),
            count_star(),
            count(collection_items::current_value),
        ))
        .load(connection)
        .await
}

/// Each unit value is converted and rounded before it is multiplied. Converting a subtotal instead
/// would make the total differ from the sum of the displayed item values.
async fn sum_converted_values(
    connection: &mut Connection,
    user: &User,
) -> Result<Decimal, ApiError> {
    let groups: Vec<UnitValueGroup> = collection_items::table
        .filter(match_active_items(user.id))
        .filter(collection_items::currency.ne(&user.currency))
        .filter(collection_items::unit_value.is_not_null())
        .group_by((
            collection_items::unit_value,
            collection_items::currency,
            collection_items::rate_date,
        ))
        .select((
            collection_items::unit_value.assume_not_null(),
            collection_items::currency,
            collection_items::rate_date,
            sum(collection_items::quantity).assume_not_null(),
        ))
        .load(connection)
        .await?;
    let currencies = groups.iter().map(|group| group.currency.as_str()).collect();
    let converter = CurrencyConverter::load(connection, currencies, &user.currency).await?;
    let mut value = Decimal::ZERO;
    for group in &groups {
        let unit_value =
            converter.convert_amount(group.unit_value, &group.currency, group.rate_date)?;
        value += unit_value * Decimal::from(group.quantity);
    }
    Ok(value)
}
