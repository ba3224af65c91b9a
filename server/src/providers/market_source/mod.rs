//! Search of current marketplace listings.

pub mod ebay;

use async_trait::async_trait;
pub use ebay::EbayClient;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};

use super::ProviderError;

#[derive(Clone, Debug, Default, Deserialize, PartialEq, Serialize)]
pub struct Listing {
    pub external_id: String,
    pub title: String,
    pub price: Decimal,
    pub currency: String,
    pub image_url: Option<String>,
    pub item_url: String,
    /// Opaque value that is equal for listings of one seller.
    pub seller_key: Option<String>,
    /// Leaf categories, primary first.
    pub category_ids: Vec<String>,
    /// Whether the buyer picks one of several variations.
    pub has_variations: bool,
}

#[async_trait]
pub trait MarketSource: Send + Sync {
    async fn search_listings(&self, query: &str) -> Result<Vec<Listing>, ProviderError>;
}
