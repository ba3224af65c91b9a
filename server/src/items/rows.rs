//! Items as they are stored. Amounts are in the currency of their estimate, not the account's.

use chrono::{DateTime, NaiveDate, Utc};
use diesel::prelude::*;
use rust_decimal::Decimal;
use uuid::Uuid;

use crate::{
    error::ApiError,
    schema::{collection_items, value_estimates},
    stamps::{Condition, StampDetails},
    validation::{validate_range, validate_text},
    valuation::EstimateRow,
};

const MAX_TITLE_LENGTH: usize = 120;
const MAX_QUANTITY: i32 = 999;
const MAX_NOTES_LENGTH: usize = 2000;
/// `updated_at` has the precision of a JavaScript date, so that a client can add 1 ms to it.
pub const UPDATED_AT_FRACTION_DIGITS: u16 = 3;

#[derive(Debug, HasQuery)]
#[diesel(table_name = collection_items)]
#[diesel(base_query = collection_items::table.left_join(
    value_estimates::table.on(collection_items::estimate_id.eq(value_estimates::id.nullable()))
))]
pub struct ItemRow {
    pub id: Uuid,
    pub scan_id: Uuid,
    pub image_key: Uuid,
    #[diesel(embed)]
    pub fields: ItemFields,
    pub search_query: String,
    #[diesel(embed)]
    pub estimate: Option<EstimateRow>,
    pub price_change_percent: Option<Decimal>,
    pub is_value_outdated: bool,
    pub last_priced_at: Option<DateTime<Utc>>,
    pub price_baseline_at: Option<DateTime<Utc>>,
    pub sync_version: i64,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    pub deleted_at: Option<DateTime<Utc>>,
}

impl ItemRow {
    pub fn is_deleted(&self) -> bool {
        self.deleted_at.is_some()
    }

    /// Currency of the stored value; `None` if the item is unpriced.
    pub fn get_currency(&self) -> Option<&str> {
        Some(&self.estimate.as_ref()?.currency)
    }

    pub fn reject_deleted(self) -> Result<Self, ApiError> {
        if self.is_deleted() {
            return Err(ApiError::not_found("item", self.id));
        }
        Ok(self)
    }
}

/// The columns that a user edits.
#[derive(AsChangeset, Debug, Insertable, PartialEq, Queryable, Selectable)]
#[diesel(table_name = collection_items, treat_none_as_null = true)]
pub struct ItemFields {
    pub title: String,
    country: String,
    year: Option<i32>,
    denomination: String,
    colour: Option<String>,
    issue_name: Option<String>,
    catalogue_hint: Option<String>,
    pub condition: Condition,
    pub quantity: i32,
    pub notes: String,
}

impl ItemFields {
    /// Validates `title`, `quantity` and `notes`. `details` must already be in their stored form.
    pub fn new(
        title: &str,
        details: StampDetails,
        condition: Condition,
        quantity: i32,
        notes: &str,
    ) -> Result<Self, ApiError> {
        Ok(Self {
            title: validate_text("title", title, 1..=MAX_TITLE_LENGTH)?,
            country: details.country,
            year: details.year,
            denomination: details.denomination,
            colour: details.colour,
            issue_name: details.issue_name,
            catalogue_hint: details.catalogue_hint,
            condition,
            quantity: validate_range("quantity", quantity, 1..=MAX_QUANTITY)?,
            notes: validate_text("notes", notes, 0..=MAX_NOTES_LENGTH)?,
        })
    }

    pub fn to_details(&self) -> StampDetails {
        StampDetails {
            country: self.country.clone(),
            year: self.year,
            denomination: self.denomination.clone(),
            colour: self.colour.clone(),
            issue_name: self.issue_name.clone(),
            catalogue_hint: self.catalogue_hint.clone(),
        }
    }
}

/// The columns that pricing writes. `updated_at` is not among them: changing it would override
/// queued offline edits.
#[derive(AsChangeset, Debug, Default, Insertable)]
#[diesel(table_name = collection_items, treat_none_as_null = true)]
pub struct ItemValue {
    pub estimate_id: Option<Uuid>,
    pub unit_value: Option<Decimal>,
    pub currency: String,
    pub rate_date: Option<NaiveDate>,
    pub price_change_percent: Option<Decimal>,
    pub is_value_outdated: bool,
    pub last_priced_at: Option<DateTime<Utc>>,
    pub price_baseline_at: Option<DateTime<Utc>>,
}

impl ItemValue {
    pub fn new_unpriced(currency: &str) -> Self {
        Self {
            currency: currency.to_owned(),
            ..Self::default()
        }
    }

    /// The value of an estimate that is not comparable with any earlier one.
    pub fn new_baseline(estimate: &EstimateRow) -> Self {
        Self {
            estimate_id: Some(estimate.id),
            unit_value: Some(estimate.median),
            currency: estimate.currency.clone(),
            rate_date: estimate.rate_date,
            price_change_percent: None,
            is_value_outdated: false,
            last_priced_at: Some(estimate.created_at),
            price_baseline_at: Some(estimate.created_at),
        }
    }
}
