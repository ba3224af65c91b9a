use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::stamps::Condition;

/// Asking prices for one copy of a stamp in one condition, in the account's currency.
#[derive(Clone, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct Estimate {
    pub id: Uuid,
    pub condition: Condition,
    pub low: Decimal,
    pub median: Decimal,
    pub high: Decimal,
    pub average: Decimal,
    /// Number of prices used.
    pub listing_count: i32,
    pub currency: String,
    /// Whether listings that state no condition (for `damaged`, used ones too) were added.
    pub is_condition_fallback: bool,
    /// When the listings were fetched from the marketplace.
    pub fetched_at: DateTime<Utc>,
}

#[derive(
    Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize, ToSchema, diesel::types::Enum,
)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum MarketStatus {
    Available,
    Unavailable,
    QuotaExceeded,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct ValuationRequest {
    /// The selected condition; fewer than 3 listings for it trigger the second search.
    pub condition: Condition,
}

#[derive(Clone, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct Valuation {
    /// `available` if every search succeeded; a missing estimate then means too few listings.
    pub market_status: MarketStatus,
    /// One estimate for each condition that has at least 3 listings.
    pub estimates: Vec<Estimate>,
    /// Number of listings found, excluded ones included.
    pub found_listing_count: usize,
    /// Catalogue number that sellers use instead of the candidate's, such as "Scott 233".
    #[schema(required)]
    pub suggested_catalogue_hint: Option<String>,
    pub fetched_at: DateTime<Utc>,
}

#[derive(
    Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize, ToSchema, diesel::types::Enum,
)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ExclusionReason {
    MultipleStamps,
    PostalCover,
    NotGenuine,
    DifferentStamp,
    UnconvertibleCurrency,
    DifferentCondition,
    SellerLimit,
    Outlier,
}

#[derive(Clone, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct SimilarListing {
    pub external_id: String,
    pub title: String,
    pub price: Decimal,
    /// The account's currency, unless the listing's is unconvertible.
    pub currency: String,
    /// Price before conversion; null if it was not converted.
    #[schema(required)]
    pub original_price: Option<Decimal>,
    #[schema(required)]
    pub original_currency: Option<String>,
    #[schema(required)]
    pub image_url: Option<String>,
    pub item_url: String,
    /// Condition stated in the title.
    pub condition: Condition,
    /// Null if the listing is counted.
    #[schema(required)]
    pub exclusion_reason: Option<ExclusionReason>,
}

#[derive(Clone, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct SimilarListings {
    pub search_query: String,
    pub fetched_at: DateTime<Utc>,
    /// eBay's own search of sold items for `search_query`.
    pub sold_search_url: String,
    /// Counted listings by ascending price, then excluded ones.
    pub listings: Vec<SimilarListing>,
}

#[derive(Deserialize, IntoParams)]
pub struct ListingsQuery {
    pub condition: Condition,
}
