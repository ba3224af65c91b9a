//! Settings with which end-to-end tests make the stand-ins slow, fail or return little data.

use std::time::Duration;

use serde::Deserialize;
use tokio::sync::watch;

#[derive(Clone, Copy, Deserialize, PartialEq)]
#[serde(rename_all = "snake_case")]
pub enum IdentifierScenario {
    Timeout,
    Error,
    LowConfidence,
}

#[derive(Clone, Copy, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum MarketScenario {
    NoListings,
    TwoListings,
    FewListings,
    WideRange,
    OtherCatalogueNumber,
    Unavailable,
}

#[derive(Clone, Copy, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum AssistantScenario {
    Error,
}

#[derive(Clone, Copy, Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct Scenario {
    pub identifier: Option<IdentifierScenario>,
    pub market: Option<MarketScenario>,
    pub assistant: Option<AssistantScenario>,
    pub identifier_delay_ms: u64,
    pub market_delay_ms: u64,
    pub assistant_delay_ms: u64,
}

pub type SharedScenario = watch::Sender<Scenario>;

pub async fn simulate_latency(delay_ms: u64) {
    tokio::time::sleep(Duration::from_millis(delay_ms)).await;
}
