use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    stamps::{Condition, StampDetails},
    valuation::Estimate,
};

/// A saved stamp. All amounts are in `currency`, the account's currency.
#[derive(Clone, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct Item {
    pub id: Uuid,
    pub scan_id: Uuid,
    pub title: String,
    #[serde(flatten)]
    pub details: StampDetails,
    pub search_query: String,
    pub condition: Condition,
    pub quantity: i32,
    pub notes: String,
    pub image_key: Uuid,
    /// Median × quantity; null if the item is unpriced.
    #[schema(required)]
    pub current_value: Option<Decimal>,
    pub currency: String,
    /// The estimate behind `current_value`.
    #[schema(required)]
    pub estimate: Option<Estimate>,
    /// Change of the median at the latest re-pricing, in percent.
    #[schema(required)]
    pub price_change_percent: Option<Decimal>,
    /// Whether the condition or an identifying field was edited after the latest estimate.
    pub is_value_outdated: bool,
    #[schema(required)]
    pub last_priced_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    /// Time of the latest user edit. Re-pricing does not change it.
    pub updated_at: DateTime<Utc>,
    pub deleted: bool,
    /// Increases with every write, so it orders two copies of one item.
    pub sync_version: i64,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct NewItem {
    /// The item takes its details from this scan's selected candidate.
    pub scan_id: Uuid,
    /// The estimate on screen. It must belong to the selected candidate and `condition`.
    pub estimate_id: Option<Uuid>,
    pub title: String,
    pub condition: Condition,
    pub quantity: i32,
    #[serde(default)]
    pub notes: String,
}

/// The changed fields of an item. An absent field is unchanged; null clears it.
#[derive(Debug, Deserialize, ToSchema)]
pub struct ItemEdit {
    pub updated_at: DateTime<Utc>,
    #[schema(nullable = false)]
    pub title: Option<String>,
    #[schema(nullable = false)]
    pub country: Option<String>,
    #[serde(default, with = "double_option")]
    pub year: Option<Option<i32>>,
    #[schema(nullable = false)]
    pub denomination: Option<String>,
    #[serde(default, with = "double_option")]
    pub colour: Option<Option<String>>,
    #[serde(default, with = "double_option")]
    pub issue_name: Option<Option<String>>,
    #[serde(default, with = "double_option")]
    pub catalogue_hint: Option<Option<String>>,
    #[schema(nullable = false)]
    pub condition: Option<Condition>,
    #[schema(nullable = false)]
    pub quantity: Option<i32>,
    #[schema(nullable = false)]
    pub notes: Option<String>,
    #[schema(nullable = false)]
    pub deleted: Option<bool>,
}

#[derive(Debug, Deserialize, Serialize, ToSchema)]
pub struct ItemEditResult {
    /// False if a newer edit took precedence. A replay of an applied edit reports true.
    pub is_applied: bool,
    pub item: Item,
}

#[derive(Deserialize, IntoParams)]
pub struct ItemPageQuery {
    /// `cursor` of the previous page; absent for a full sync.
    pub cursor: Option<String>,
}

#[derive(Debug, Deserialize, Serialize, ToSchema)]
pub struct ItemPage {
    /// Changed items that are not deleted.
    pub items: Vec<Item>,
    pub deleted_item_ids: Vec<Uuid>,
    /// Opaque position after this page.
    pub cursor: String,
    pub has_more: bool,
    /// The account's currency. A cache in another currency needs a full sync.
    pub currency: String,
}

/// Unit prices of one estimate.
#[derive(Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct PricePoint {
    pub priced_at: DateTime<Utc>,
    pub low: Decimal,
    pub median: Decimal,
    pub high: Decimal,
}

#[derive(Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct ItemHistory {
    pub currency: String,
    pub points: Vec<PricePoint>,
    /// Time of the latest estimate that is not comparable with its predecessor.
    #[schema(required)]
    pub price_baseline_at: Option<DateTime<Utc>>,
}
