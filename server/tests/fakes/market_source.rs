use async_trait::async_trait;
use perfora_server::providers::{
    ProviderError,
    market_source::{Listing, MarketSource},
};
use rust_decimal::{Decimal, dec};
use uuid::Uuid;

use super::Stub;

pub type FakeMarketSource = Stub<String, Vec<Listing>>;

/// 20 listings of `FakeIdentifier`'s first candidate, with a median of 4.00 USD.
impl Default for FakeMarketSource {
    fn default() -> Self {
        let prices = [dec!(3.00), dec!(3.50), dec!(4.00), dec!(4.50), dec!(5.00)].repeat(4);
        Self::new(build_listings(&prices))
    }
}

#[async_trait]
impl MarketSource for FakeMarketSource {
    async fn search_listings(&self, query: &str) -> Result<Vec<Listing>, ProviderError> {
        self.handle_call(query.to_owned()).await
    }
}

pub fn build_listings(prices: &[Decimal]) -> Vec<Listing> {
    prices
        .iter()
        .map(|price| build_listing("US 1893 2c Columbian stamp used", *price))
        .collect()
}

pub fn build_listing(title: &str, price: Decimal) -> Listing {
    let id = Uuid::new_v4().simple();
    Listing {
        external_id: format!("v1|{id}|0"),
        title: title.to_owned(),
        price,
        currency: "USD".to_owned(),
        item_url: format!("https://www.ebay.com/itm/{id}"),
        ..Listing::default()
    }
}
