use std::ops::RangeInclusive;

use chrono::{Datelike, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::normalize_country;
use crate::{
    error::ApiError,
    validation::{validate_optional_text, validate_range, validate_text},
};

const FIRST_STAMP_YEAR: i32 = 1840;
const MAX_UTC_OFFSET: TimeDelta = TimeDelta::hours(14);

/// The fields that identify a stamp.
#[derive(Clone, Debug, Default, Deserialize, Eq, PartialEq, Serialize, ToSchema)]
pub struct StampDetails {
    /// English name of the historical issuer.
    pub country: String,
    #[schema(required)]
    pub year: Option<i32>,
    /// Face value as text; empty if unknown.
    pub denomination: String,
    #[schema(required)]
    pub colour: Option<String>,
    #[schema(required)]
    pub issue_name: Option<String>,
    #[schema(required)]
    pub catalogue_hint: Option<String>,
}

impl StampDetails {
    pub const MAX_COUNTRY_LENGTH: usize = 80;
    pub const MAX_DENOMINATION_LENGTH: usize = 40;
    pub const MAX_COLOUR_LENGTH: usize = 60;
    pub const MAX_ISSUE_NAME_LENGTH: usize = 120;
    pub const MAX_CATALOGUE_HINT_LENGTH: usize = 60;

    /// From the first stamp to the current year in the easternmost time zone.
    pub fn get_year_range() -> RangeInclusive<i32> {
        FIRST_STAMP_YEAR..=(Utc::now() + MAX_UTC_OFFSET).year()
    }

    /// Checks details that a user typed, and returns them in their stored form.
    pub fn validate(&self) -> Result<Self, ApiError> {
        let country = normalize_country(&self.country);
        Ok(Self {
            country: validate_text("country", &country, 1..=Self::MAX_COUNTRY_LENGTH)?,
            year: self
                .year
                .map(|year| validate_range("year", year, Self::get_year_range()))
                .transpose()?,
            denomination: validate_text(
                "denomination",
                &self.denomination,
                0..=Self::MAX_DENOMINATION_LENGTH,
            )?,
            colour: validate_optional_text(
                "colour",
                self.colour.as_deref(),
                Self::MAX_COLOUR_LENGTH,
            )?,
            issue_name: validate_optional_text(
                "issue_name",
                self.issue_name.as_deref(),
                Self::MAX_ISSUE_NAME_LENGTH,
            )?,
            catalogue_hint: validate_optional_text(
                "catalogue_hint",
                self.catalogue_hint.as_deref(),
                Self::MAX_CATALOGUE_HINT_LENGTH,
            )?,
        })
    }
}
