use proptest::test_runner::{Config, RngSeed};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::classification::ClassifiedListing;
use crate::stamps::{Condition, StampDetails};

pub fn build_columbian() -> StampDetails {
    StampDetails {
        country: "United States".into(),
        year: Some(1893),
        denomination: "2c".into(),
        colour: Some("brown violet".into()),
        issue_name: Some("Columbian Exposition".into()),
        catalogue_hint: Some("Scott 231".into()),
    }
}

pub fn build_comparable_listing(
    condition: Condition,
    price: impl Into<Decimal>,
) -> ClassifiedListing {
    ClassifiedListing {
        external_id: Uuid::new_v4().to_string(),
        title: "US 1893 2c Columbian".into(),
        price: price.into(),
        currency: "USD".into(),
        image_url: None,
        item_url: "https://www.ebay.com/itm/1".into(),
        seller_key: None,
        condition,
        exclusion_reason: None,
    }
}

pub fn build_seeded_config() -> Config {
    Config {
        rng_seed: RngSeed::Fixed(1840),
        failure_persistence: None,
        ..Config::default()
    }
}
