//! Chooses the real client of each provider whose variables are set, and a stand-in otherwise.

mod assistant;
mod identifier;
mod market_source;

use std::sync::Arc;

use chrono::NaiveDate;
pub use market_source::build_typical_listings;
use perfora_server::{
    config::{Config, Environment},
    providers::{
        Providers, apple_authenticator::AppleClient, assistant::ModelAssistant,
        exchange_rate_source::EcbClient, identifier::ModelIdentifier, mailer::SmtpMailer,
        market_source::EbayClient,
    },
};
use rust_decimal::{Decimal, dec};

use crate::{
    fakes::{Fakes, build_daily_rates},
    scenario::SharedScenario,
};

/// Invented rates, in units per euro.
const SAMPLE_RATES: &[(&str, Decimal)] = &[
    ("AUD", dec!(1.70)),
    ("BRL", dec!(6.20)),
    ("CAD", dec!(1.58)),
    ("CHF", dec!(0.94)),
    ("DKK", dec!(7.46)),
    ("GBP", dec!(0.86)),
    ("IDR", dec!(19000)),
    ("INR", dec!(102)),
    ("JPY", dec!(175)),
    ("NOK", dec!(11.5)),
    ("NZD", dec!(1.95)),
    ("SEK", dec!(11)),
    ("USD", dec!(1.14)),
];
/// In the past, so that the first real publication supersedes the invented rates.
const SAMPLE_RATE_DATE: NaiveDate = NaiveDate::from_ymd_opt(2025, 1, 2).expect("date is valid");

/// Returns the providers and the names of those that are stand-ins.
pub fn select_providers(
    environment: &Environment,
    config: &Config,
    fakes: &Fakes,
    scenario: &SharedScenario,
) -> anyhow::Result<(Providers, Vec<&'static str>)> {
    let mut providers = build_stand_ins(config, fakes, scenario);
    let mut stand_in_names = Vec::new();
    let mut select_real_client = |name: &'static str, variables: &[&str]| {
        let is_configured = environment.has_any(variables);
        if is_configured {
            println!("  {name}: real client");
        } else {
            println!(
                "  {name}: stand-in (set {} for the real client)",
                variables.join(", ")
            );
            stand_in_names.push(name);
        }
        is_configured
    };

    println!("Providers:");
    if select_real_client("Identifier", &["VISION_MODEL"]) {
        providers.identifier = Arc::new(ModelIdentifier::from_environment(environment)?);
    }
    if select_real_client("Assistant", &["CHAT_MODEL"]) {
        providers.assistant = Arc::new(ModelAssistant::from_environment(environment)?);
    }
    if select_real_client("MarketSource", EbayClient::REQUIRED_VARIABLES) {
        providers.market_source = Arc::new(EbayClient::from_environment(environment)?);
    }
    if select_real_client("ExchangeRateSource", &["EXCHANGE_RATES_URL"]) {
        providers.exchange_rate_source = Arc::new(EcbClient::from_environment(environment)?);
    }
    if select_real_client("Mailer", SmtpMailer::REQUIRED_VARIABLES) {
        providers.mailer = Arc::new(SmtpMailer::from_environment(environment)?);
    }
    if select_real_client("AppleAuthenticator", AppleClient::REQUIRED_VARIABLES) {
        providers.apple_authenticator = Some(Arc::new(AppleClient::from_environment(environment)?));
    }
    println!("  PurchaseVerifier: stand-in");
    Ok((providers, stand_in_names))
}

fn build_stand_ins(config: &Config, fakes: &Fakes, scenario: &SharedScenario) -> Providers {
    fakes
        .exchange_rate_source
        .set_output(build_daily_rates(SAMPLE_RATE_DATE, SAMPLE_RATES));
    fakes.mailer.set_handler(|mail| {
        println!("Mail to {}: {}", mail.recipient, mail.subject);
        Ok(())
    });
    Providers {
        identifier: Arc::new(identifier::SampleIdentifier {
            scenario: scenario.clone(),
        }),
        market_source: Arc::new(market_source::SampleMarketSource {
            scenario: scenario.clone(),
            config: config.clone(),
        }),
        assistant: Arc::new(assistant::CannedAssistant {
            scenario: scenario.clone(),
        }),
        ..fakes.to_providers()
    }
}
