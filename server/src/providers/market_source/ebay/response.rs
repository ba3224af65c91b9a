//! The Browse API's search response. Its schema requires no field.

use rust_decimal::Decimal;
use secrecy::SecretString;
use serde::Deserialize;
use serde_json::Value;

use super::PAGE_SIZE;
use crate::{
    hashing::hash_text,
    providers::{ProviderError, market_source::Listing},
};

const SELLER_KEY_LENGTH: usize = 16;

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct SearchResponse {
    total: Option<u64>,
    /// Absent if nothing matches. Each is parsed separately, so that one cannot fail the page.
    item_summaries: Vec<Value>,
    warnings: Vec<Notice>,
    errors: Vec<Notice>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct Notice {
    error_id: i64,
    message: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ItemSummary {
    item_id: String,
    title: String,
    price: Amount,
    item_web_url: String,
    image: Option<Image>,
    seller: Option<Seller>,
    buying_options: Option<Vec<String>>,
    item_group_type: Option<String>,
    #[serde(default)]
    leaf_category_ids: Vec<String>,
}

#[derive(Deserialize)]
struct Amount {
    value: Decimal,
    currency: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Image {
    image_url: Option<String>,
}

#[derive(Deserialize)]
struct Seller {
    username: Option<String>,
}

impl SearchResponse {
    pub fn format_notices(&self) -> String {
        let notices = self.errors.iter().chain(&self.warnings);
        let lines: Vec<String> = notices
            .map(|notice| format!("{} {}", notice.error_id, notice.message))
            .collect();
        lines.join("; ")
    }

    /// `seller_secret` keys the hash that replaces each seller's name.
    pub fn into_listings(
        self,
        seller_secret: &SecretString,
    ) -> Result<Vec<Listing>, ProviderError> {
        // Any other JSON object would be cached as a search without results.
        if self.total.is_none() && self.item_summaries.is_empty() {
            return Err(ProviderError::Failed(
                "eBay search response has neither total nor itemSummaries".to_owned(),
            ));
        }
        // An invalid category does not fail the call; it only causes a warning.
        if !self.warnings.is_empty() {
            tracing::warn!("eBay search warnings: {}", self.format_notices());
        }
        let items = self
            .item_summaries
            .into_iter()
            .take(PAGE_SIZE)
            .filter_map(|item| serde_json::from_value::<ItemSummary>(item).ok());
        Ok(items
            .filter(ItemSummary::has_asking_price)
            .map(|item| item.into_listing(seller_secret))
            .filter(Listing::is_valid)
            .collect())
    }
}

impl ItemSummary {
    /// The price of an auction without Buy It Now is a bid.
    fn has_asking_price(&self) -> bool {
        self.buying_options
            .as_ref()
            .is_none_or(|options| options.iter().any(|option| option == "FIXED_PRICE"))
    }

    fn into_listing(self, seller_secret: &SecretString) -> Listing {
        let username = self.seller.and_then(|seller| seller.username);
        Listing {
            external_id: self.item_id,
            title: self.title.replace(char::is_control, " ").trim().to_owned(),
            price: self.price.value,
            currency: self.price.currency,
            image_url: self.image.and_then(|image| image.image_url),
            item_url: self.item_web_url,
            seller_key: username.map(|username| derive_seller_key(&username, seller_secret)),
            category_ids: self.leaf_category_ids,
            has_variations: self.item_group_type.is_some(),
        }
    }
}

fn derive_seller_key(username: &str, secret: &SecretString) -> String {
    hash_text(secret, username)[..SELLER_KEY_LENGTH].to_owned()
}
