//! The evidence behind an estimate, as the API presents it.

use diesel::QueryResult;
use url::form_urlencoded;

use super::{
    listing_store::{ValuationRow, load_listings},
    models::{SimilarListing, SimilarListings},
    pricing::load_converter,
    selection::{SelectionEntry, select_listings},
};
use crate::{
    database::Connection,
    providers::market_source::ebay::{STAMPS_CATEGORY_ID, sanitize_query},
    stamps::Condition,
};

const SOLD_SEARCH_URL: &str = "https://www.ebay.com/sch/i.html";

pub async fn load_similar_listings(
    connection: &mut Connection,
    valuation: ValuationRow,
    condition: Condition,
    currency: &str,
) -> QueryResult<SimilarListings> {
    let listings = load_listings(connection, valuation.scan_id).await?;
    let converter = load_converter(connection, &listings, currency, valuation.rate_date).await?;
    let mut entries = select_listings(&listings, condition, &converter).entries;
    entries.sort_by_key(|entry| entry.exclusion_reason.is_some());
    Ok(SimilarListings {
        sold_search_url: build_sold_search_url(&valuation.search_query),
        search_query: valuation.search_query,
        fetched_at: valuation.fetched_at,
        listings: entries
            .iter()
            .map(|entry| build_similar_listing(entry, currency))
            .collect(),
    })
}

fn build_similar_listing(entry: &SelectionEntry, account_currency: &str) -> SimilarListing {
    let listing = entry.listing.clone();
    let (price, currency) = match entry.converted_price {
        Some(price) => (price, account_currency.to_owned()),
        None => (listing.price, listing.currency.clone()),
    };
    let is_converted = currency != listing.currency;
    SimilarListing {
        external_id: listing.external_id,
        title: listing.title,
        price,
        currency,
        original_price: is_converted.then_some(listing.price),
        original_currency: is_converted.then_some(listing.currency),
        image_url: listing.image_url,
        item_url: listing.item_url,
        condition: listing.condition,
        exclusion_reason: entry.exclusion_reason,
    }
}

fn build_sold_search_url(search_query: &str) -> String {
    let parameters = form_urlencoded::Serializer::new(String::new())
        .append_pair("_nkw", &sanitize_query(search_query))
        .append_pair("_sacat", STAMPS_CATEGORY_ID)
        .append_pair("LH_Sold", "1")
        .append_pair("LH_Complete", "1")
        .finish();
    format!("{SOLD_SEARCH_URL}?{parameters}")
}
