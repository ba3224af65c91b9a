use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    config::Config,
    error::{ApiError, ErrorCode},
    schema::users,
};

#[derive(
    Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize, ToSchema, diesel::types::Enum,
)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum Theme {
    System,
    Light,
    Dark,
}

#[derive(Clone, Debug, HasQuery)]
#[diesel(table_name = users)]
pub struct User {
    pub id: Uuid,
    pub email: Option<String>,
    pub currency: String,
    pub theme: Theme,
    pub time_zone: String,
    pub ai_consent_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

impl User {
    /// Must succeed before the user's photo or text is sent to the model provider.
    pub fn require_ai_consent(&self) -> Result<(), ApiError> {
        match self.ai_consent_at {
            Some(_) => Ok(()),
            None => Err(ApiError::new(
                ErrorCode::ConsentRequired,
                "has_ai_consent is false; set it with PATCH /account",
            )),
        }
    }

    pub fn get_local_date(&self, time: DateTime<Utc>) -> NaiveDate {
        let time_zone: Tz = self.time_zone.parse().unwrap_or(Tz::UTC);
        time.with_timezone(&time_zone).date_naive()
    }
}

/// The API's view of a user.
#[derive(Clone, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct Account {
    pub id: Uuid,
    /// Null for an Apple account without a verified email.
    #[schema(required)]
    pub email: Option<String>,
    pub currency: String,
    pub theme: Theme,
    pub time_zone: String,
    pub has_ai_consent: bool,
    /// The company that receives photos and questions.
    pub ai_provider_name: String,
    pub created_at: DateTime<Utc>,
}

impl Account {
    pub fn new(user: User, config: &Config) -> Self {
        Self {
            id: user.id,
            email: user.email,
            currency: user.currency,
            theme: user.theme,
            time_zone: user.time_zone,
            has_ai_consent: user.ai_consent_at.is_some(),
            ai_provider_name: config.model_provider_name.clone(),
            created_at: user.created_at,
        }
    }
}

/// Initial settings of a new account. An unsupported value is replaced by the default.
#[derive(Debug, Default, Deserialize, ToSchema)]
pub struct DeviceSettings {
    pub currency: Option<String>,
    pub time_zone: Option<String>,
}
