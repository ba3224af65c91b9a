//! The total and its change since the last refresh.

use chrono::{DateTime, NaiveDate, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{CollectionSummary, RefreshChange, percent::calculate_percent, total::load_total};
use crate::{
    database::Connection, error::ApiError, exchange_rates::CurrencyConverter, schema::refreshes,
    users::User,
};

/// A refresh that has any price change.
#[derive(HasQuery, Insertable)]
#[diesel(table_name = refreshes)]
pub struct RefreshRow {
    pub user_id: Uuid,
    pub price_change: Decimal,
    pub total_before: Decimal,
    pub currency: String,
    pub rate_date: Option<NaiveDate>,
    pub created_at: DateTime<Utc>,
}

pub async fn load_summary(
    connection: &mut Connection,
    user: &User,
) -> Result<CollectionSummary, ApiError> {
    connection
        .build_transaction()
        .repeatable_read()
        .run(async |connection| {
            let total = load_total(connection, user).await?;
            Ok(CollectionSummary {
                total_value: total.value,
                currency: user.currency.clone(),
                item_count: total.item_count,
                unpriced_count: total.unpriced_count,
                last_change: find_last_change(connection, user).await?,
            })
        })
        .await
}

async fn find_last_change(
    connection: &mut Connection,
    user: &User,
) -> Result<Option<RefreshChange>, ApiError> {
    let refresh = RefreshRow::query()
        .filter(refreshes::user_id.eq(user.id))
        .order(refreshes::created_at.desc())
        .first(connection)
        .await
        .optional()?;
    let Some(refresh) = refresh else {
        return Ok(None);
    };
    let converter =
        CurrencyConverter::load(connection, vec![&refresh.currency], &user.currency).await?;
    Ok(Some(RefreshChange {
        amount: converter.convert_amount(
            refresh.price_change,
            &refresh.currency,
            refresh.rate_date,
        )?,
        percent: calculate_percent(refresh.price_change, refresh.total_before),
        refreshed_at: refresh.created_at,
    }))
}
