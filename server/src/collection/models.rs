use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::items::Item;

/// Sum of the price changes of one refresh.
#[derive(Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct RefreshChange {
    pub amount: Decimal,
    /// Share of the total before the refresh; null if that was zero.
    #[schema(required)]
    pub percent: Option<Decimal>,
    pub refreshed_at: DateTime<Utc>,
}

#[derive(Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct CollectionSummary {
    pub total_value: Decimal,
    pub currency: String,
    pub item_count: i64,
    pub unpriced_count: i64,
    /// The latest refresh that has any price change.
    #[schema(required)]
    pub last_change: Option<RefreshChange>,
}

#[derive(Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RefreshOutcome {
    Updated,
    TooFewListings,
    MarketUnavailable,
    /// Another refresh holds the item, or an edit superseded this one.
    Skipped,
}

#[derive(Debug, Deserialize, Serialize, ToSchema)]
pub struct ItemRefreshResult {
    pub outcome: RefreshOutcome,
    pub item: Item,
}

#[derive(Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct CollectionRefreshResult {
    pub updated_count: usize,
    pub too_few_listings_count: usize,
    pub market_unavailable_count: usize,
    /// Items that still need a refresh, without those that just had too few listings.
    pub remaining_count: i64,
}

#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
pub enum HistoryRange {
    #[serde(rename = "30d")]
    ThirtyDays,
    #[serde(rename = "1y")]
    OneYear,
    #[default]
    #[serde(rename = "all")]
    All,
}

impl HistoryRange {
    pub fn get_start(self, now: DateTime<Utc>) -> DateTime<Utc> {
        match self {
            Self::ThirtyDays => now - TimeDelta::days(30),
            Self::OneYear => now - TimeDelta::days(365),
            Self::All => DateTime::UNIX_EPOCH,
        }
    }
}

#[derive(Deserialize, IntoParams)]
pub struct HistoryQuery {
    #[serde(default)]
    pub range: HistoryRange,
}

#[derive(Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct Snapshot {
    /// Calendar date in the account's time zone.
    pub date: NaiveDate,
    pub total_value: Decimal,
    pub item_count: i32,
    pub created_at: DateTime<Utc>,
}

/// Change from a range's first snapshot to the live total.
#[derive(Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct RangeChange {
    pub total: Decimal,
    pub price_changes: Decimal,
    /// `total` minus `price_changes`.
    pub added_or_edited: Decimal,
    /// Whether the range holds values stored in another currency.
    pub includes_exchange_rates: bool,
}

#[derive(Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct CollectionHistory {
    pub currency: String,
    /// Oldest first.
    pub snapshots: Vec<Snapshot>,
    /// The live total.
    pub total_value: Decimal,
    /// Null if the range has no snapshot.
    #[schema(required)]
    pub change: Option<RangeChange>,
}

#[derive(Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct ItemChange {
    pub item_id: Uuid,
    /// Change of the unit value × quantity.
    pub amount: Decimal,
    #[schema(required)]
    pub percent: Option<Decimal>,
}

#[derive(Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct LargestChanges {
    pub currency: String,
    /// Largest absolute `amount` first.
    pub changes: Vec<ItemChange>,
}
