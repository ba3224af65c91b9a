//! Client of the European Central Bank's daily reference rates.

use std::{collections::BTreeMap, time::Duration};

use async_trait::async_trait;
use chrono::NaiveDate;
use reqwest::Client;
use rust_decimal::Decimal;
use serde::Deserialize;

use super::{DailyRates, ExchangeRateSource};
use crate::{
    config::{ConfigError, Environment, HttpUrl},
    providers::ProviderError,
};

const DEFAULT_URL: &str = "https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml";
const BASE_CURRENCY: &str = "EUR";
const REQUEST_TIMEOUT: Duration = Duration::from_secs(20);

/// The file nests three levels of elements that are all named `Cube`.
#[derive(Deserialize)]
struct Cube<Content> {
    #[serde(rename = "Cube")]
    content: Content,
}

#[derive(Deserialize)]
struct Publication {
    #[serde(rename = "@time")]
    date: NaiveDate,
    #[serde(rename = "Cube")]
    rates: Vec<Rate>,
}

#[derive(Deserialize)]
struct Rate {
    #[serde(rename = "@currency")]
    currency: String,
    #[serde(rename = "@rate")]
    units_per_euro: Decimal,
}

pub struct EcbClient {
    url: String,
    http_client: Client,
}

impl EcbClient {
    pub fn from_environment(environment: &Environment) -> Result<Self, ConfigError> {
        let url = environment.parse_optional("EXCHANGE_RATES_URL")?;
        Ok(Self {
            url: url.map_or(DEFAULT_URL.to_owned(), |HttpUrl(url)| url.into()),
            http_client: Client::new(),
        })
    }
}

#[async_trait]
impl ExchangeRateSource for EcbClient {
    async fn fetch_latest_rates(&self) -> Result<DailyRates, ProviderError> {
        let request = self.http_client.get(&self.url).timeout(REQUEST_TIMEOUT);
        let xml = request.send().await?.error_for_status()?.text().await?;
        let envelope: Cube<Cube<Publication>> = quick_xml::de::from_str(&xml)
            .map_err(|error| ProviderError::Failed(format!("invalid ECB rates file: {error}")))?;
        let publication = envelope.content.content;
        let mut rates = BTreeMap::from([(BASE_CURRENCY.to_owned(), Decimal::ONE)]);
        rates.extend(
            publication
                .rates
                .into_iter()
                .map(|rate| (rate.currency, rate.units_per_euro)),
        );
        Ok(DailyRates {
            date: publication.date,
            rates,
        })
    }
}
