//! Invents a results page for each sample: comparable listings among others that the filter excludes.

use async_trait::async_trait;
use perfora_server::{
    config::Config,
    providers::{
        ProviderError,
        market_source::{Listing, MarketSource},
    },
    stamps::Condition,
};
use rust_decimal::{Decimal, dec};
use url::Url;

use crate::{
    fakes::build_listing,
    samples::{SAMPLE_STAMPS, SampleStamp},
    scenario::{MarketScenario, SharedScenario, simulate_latency},
};

/// Prices of comparable listings in percent of their median.
const TYPICAL_PERCENTAGES: &[u32] = &[
    48, 56, 70, 82, 88, 95, 100, 100, 112, 124, 137, 150, 168, 186,
];
const MINT_TO_USED_RATIO: Decimal = dec!(3.2);
const MIN_MATCHING_WORD_COUNT: usize = 2;

pub struct SampleMarketSource {
    pub scenario: SharedScenario,
    pub config: Config,
}

#[async_trait]
impl MarketSource for SampleMarketSource {
    async fn search_listings(&self, query: &str) -> Result<Vec<Listing>, ProviderError> {
        let scenario = *self.scenario.borrow();
        simulate_latency(scenario.market_delay_ms).await;
        let Some(stamp) = find_stamp(query) else {
            return Ok(Vec::new());
        };
        let offers = match scenario.market {
            None => build_typical_offers(stamp),
            Some(MarketScenario::NoListings) => Vec::new(),
            Some(MarketScenario::TwoListings) => build_comparable_offers(stamp, &[90, 110]),
            Some(MarketScenario::FewListings) => build_comparable_offers(stamp, &[80, 100, 130]),
            Some(MarketScenario::WideRange) => {
                build_comparable_offers(stamp, &[20, 25, 40, 100, 450, 700, 900])
            }
            Some(MarketScenario::OtherCatalogueNumber) => build_typical_offers(&SampleStamp {
                scott_number: "233".to_owned(),
                ..stamp.clone()
            }),
            Some(MarketScenario::Unavailable) => {
                return Err(ProviderError::Failed(
                    "scenario.market is unavailable".to_owned(),
                ));
            }
        };
        Ok(convert_offers(offers, stamp, &self.config))
    }
}

pub fn build_typical_listings(stamp: &SampleStamp, config: &Config) -> Vec<Listing> {
    convert_offers(build_typical_offers(stamp), stamp, config)
}

/// Returns the stamp whose own query shares the most words with `query`.
fn find_stamp(query: &str) -> Option<&'static SampleStamp> {
    let query = query.to_lowercase();
    let count_matching_words = |stamp: &&SampleStamp| {
        let stamp_query = stamp.to_candidate().search_query.to_lowercase();
        stamp_query
            .split(' ')
            .filter(|word| query.split(' ').any(|query_word| query_word == *word))
            .count()
    };
    // Reversed because `max_by_key` returns the last of equal elements.
    let best_match = SAMPLE_STAMPS.iter().rev().max_by_key(count_matching_words);
    best_match.filter(|stamp| count_matching_words(stamp) >= MIN_MATCHING_WORD_COUNT)
}

/// A title and a price in USD.
type Offer = (String, Decimal);

fn build_typical_offers(stamp: &SampleStamp) -> Vec<Offer> {
    let used_median = match stamp.condition {
        Condition::Mint => stamp.median / MINT_TO_USED_RATIO,
        _ => stamp.median,
    };
    let used_stamp = SampleStamp {
        condition: Condition::Used,
        median: used_median,
        ..stamp.clone()
    };
    let mint_stamp = SampleStamp {
        condition: Condition::Mint,
        median: used_median * MINT_TO_USED_RATIO,
        ..stamp.clone()
    };
    let SampleStamp {
        country,
        year,
        denomination,
        issue_name,
        scott_number,
        ..
    } = stamp;
    let name = format!("{country} {year} {denomination} Scott {scott_number}");
    let other_offers = [
        (format!("{name} used, small thin"), dec!(0.3)),
        (format!("{name} used spacefiller with tear"), dec!(0.2)),
        (format!("{name} used, corner crease"), dec!(0.4)),
        (format!("{name} used RARE museum quality"), dec!(25)),
        (format!("{name} block of 4 used"), dec!(6)),
        (
            format!("{country} {year} {issue_name} complete set used"),
            dec!(4),
        ),
        (format!("{name} on cover"), dec!(9)),
        (
            format!("{country} {year} {issue_name} replica, modern print"),
            dec!(0.75),
        ),
    ];
    let mut offers = build_comparable_offers(&used_stamp, TYPICAL_PERCENTAGES);
    offers.extend(build_comparable_offers(&mint_stamp, TYPICAL_PERCENTAGES));
    offers.extend(other_offers.map(|(title, factor)| (title, used_median * factor)));
    offers
}

fn build_comparable_offers(stamp: &SampleStamp, percentages: &[u32]) -> Vec<Offer> {
    let SampleStamp {
        country,
        year,
        denomination,
        colour,
        issue_name,
        scott_number,
        ..
    } = stamp;
    let names = [
        format!("{country} Scott {scott_number} {denomination} {colour}"),
        format!("{year} {country} #{scott_number} {denomination} {issue_name}"),
        format!("{country} {year} {issue_name} {denomination} Sc {scott_number}"),
    ];
    let grades = match stamp.condition {
        Condition::Mint => ["mint hinged", "MH F-VF", "unused OG", "MNH, well centred"],
        _ => [
            "used, light cancel",
            "F-VF used",
            "fine used",
            "used, neat CDS",
        ],
    };
    let titles = names
        .iter()
        .cycle()
        .zip(grades.iter().cycle())
        .map(|(name, grade)| format!("{name} {grade}"));
    let prices = percentages
        .iter()
        .map(|percentage| stamp.median * Decimal::from(*percentage) / dec!(100));
    titles.zip(prices).collect()
}

fn convert_offers(offers: Vec<Offer>, stamp: &SampleStamp, config: &Config) -> Vec<Listing> {
    let image_url = config.build_public_url(&format!("/dev/samples/{}", stamp.file));
    let convert_offer = |(index, (title, price)): (usize, Offer)| Listing {
        // Stable, so that the second search does not add the same listings again.
        external_id: format!("v1|{index}|0"),
        image_url: Some(image_url.to_string()),
        item_url: Url::parse_with_params("https://www.ebay.com/sch/i.html", [("_nkw", &title)])
            .expect("base URL is valid")
            .into(),
        ..build_listing(&title, price.round_dp(2))
    };
    offers.into_iter().enumerate().map(convert_offer).collect()
}
