//! Search of current marketplace listings.

pub mod ebay;

use async_trait::async_trait;
pub use ebay::EbayClient;
use rust_decimal::{Decimal, dec};
use serde::{Deserialize, Serialize};

use super::ProviderError;

/// Keeps sums of prices far from decimal overflow.
const MAX_PRICE: Decimal = dec!(1_000_000_000);
/// `external_id` must fit in a PostgreSQL index entry, which has at most 2,704 bytes.
const MAX_TEXT_BYTES: usize = 2048;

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

impl Listing {
    /// Whether the listing can be stored and displayed. PostgreSQL cannot store U+0000 in text.
    fn is_valid(&self) -> bool {
        let has_valid_price = self.price > Decimal::ZERO && self.price <= MAX_PRICE;
        let has_currency_code =
            self.currency.len() == 3 && self.currency.bytes().all(|byte| byte.is_ascii_uppercase());
        let has_storable_text = [&self.external_id, &self.title, &self.item_url]
            .into_iter()
            .chain(&self.image_url)
            .chain(&self.category_ids)
            .all(|text| text.len() <= MAX_TEXT_BYTES && !text.contains('\0'));
        has_valid_price && has_currency_code && has_storable_text
    }
}

#[async_trait]
pub trait MarketSource: Send + Sync {
    /// Returns only listings that pass `Listing::is_valid`.
    async fn search_listings(&self, query: &str) -> Result<Vec<Listing>, ProviderError>;
}
