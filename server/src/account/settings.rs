use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use diesel::{prelude::*, result::OptionalEmptyChangesetExtension};
use diesel_async::RunQueryDsl;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::{
    database::Connection,
    error::{ApiError, ErrorCode},
    exchange_rates::load_offered_currencies,
    schema::users,
    users::{Theme, User},
};

#[derive(Debug, Deserialize, ToSchema)]
pub struct AccountUpdate {
    /// One of the codes of `GET /currencies`.
    #[schema(nullable = false)]
    pub currency: Option<String>,
    #[schema(nullable = false)]
    pub theme: Option<Theme>,
    /// IANA name, such as `Europe/Oslo`.
    #[schema(nullable = false)]
    pub time_zone: Option<String>,
    #[schema(nullable = false)]
    pub has_ai_consent: Option<bool>,
}

#[derive(AsChangeset)]
#[diesel(table_name = users)]
struct SettingsChangeset {
    currency: Option<String>,
    theme: Option<Theme>,
    time_zone: Option<&'static str>,
    ai_consent_at: Option<Option<DateTime<Utc>>>,
}

pub async fn update_settings(
    connection: &mut Connection,
    user: User,
    update: &AccountUpdate,
) -> Result<User, ApiError> {
    let currency = match &update.currency {
        Some(currency) => Some(validate_currency(connection, currency).await?),
        None => None,
    };
    let changeset = SettingsChangeset {
        currency,
        theme: update.theme,
        time_zone: update
            .time_zone
            .as_deref()
            .map(validate_time_zone)
            .transpose()?,
        ai_consent_at: update
            .has_ai_consent
            .map(|has_consent| has_consent.then(Utc::now)),
    };
    let updated_user = diesel::update(users::table.find(user.id))
        .set(changeset)
        .returning(User::as_returning())
        .get_result(connection)
        .await
        .optional_empty_changeset()?;
    Ok(updated_user.unwrap_or(user))
}

async fn validate_currency(connection: &mut Connection, code: &str) -> Result<String, ApiError> {
    let code = code.trim().to_uppercase();
    if load_offered_currencies(connection).await?.contains(&code) {
        return Ok(code);
    }
    Err(ApiError::new(
        ErrorCode::UnsupportedCurrency,
        format!("currency {code:?} has no exchange rate"),
    ))
}

fn validate_time_zone(name: &str) -> Result<&'static str, ApiError> {
    match name.trim().parse::<Tz>() {
        Ok(time_zone) => Ok(time_zone.name()),
        Err(_) => Err(ApiError::invalid_request(format!(
            "time_zone must be an IANA name, got {name:?}"
        ))),
    }
}
