use perfora_server::{
    config::Environment,
    providers::{
        ProviderError,
        exchange_rate_source::{DailyRates, EcbClient, ExchangeRateSource},
    },
};
use rust_decimal::dec;
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::method};

fn build_rates_response(rate_elements: &str) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_string(format!(
        r#"<?xml version="1.0" encoding="UTF-8"?>
        <gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01"
            xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
            <gesmes:subject>Reference rates</gesmes:subject>
            <Cube><Cube time='2026-03-10'>{rate_elements}</Cube></Cube>
        </gesmes:Envelope>"#
    ))
}

async fn fetch_rates(response: ResponseTemplate) -> Result<DailyRates, ProviderError> {
    let server = MockServer::start().await;
    Mock::given(method("GET"))
        .respond_with(response)
        .mount(&server)
        .await;
    let environment = Environment::from_iter([("EXCHANGE_RATES_URL", server.uri())]);
    EcbClient::from_environment(&environment)
        .unwrap()
        .fetch_latest_rates()
        .await
}

#[tokio::test]
async fn daily_file_gives_dated_rates_that_include_the_euro() {
    let response = build_rates_response(
        "<Cube currency='USD' rate='1.0842'/><Cube currency='JPY' rate='160.50'/>",
    );

    let daily_rates = fetch_rates(response).await.unwrap();

    let expected_rates = [
        ("EUR", dec!(1)),
        ("JPY", dec!(160.50)),
        ("USD", dec!(1.0842)),
    ];
    assert_eq!(daily_rates.date.to_string(), "2026-03-10");
    assert_eq!(
        daily_rates.rates,
        expected_rates
            .map(|(currency, rate)| (currency.to_owned(), rate))
            .into()
    );
}

#[tokio::test]
async fn file_without_rates_is_a_failure() {
    let result = fetch_rates(build_rates_response("")).await;

    assert!(matches!(result, Err(ProviderError::Failed(_))));
}

#[tokio::test]
async fn html_page_is_a_failure() {
    let result = fetch_rates(ResponseTemplate::new(200).set_body_string("<html></html>")).await;

    assert!(matches!(result, Err(ProviderError::Failed(_))));
}

#[tokio::test]
async fn error_status_is_reported() {
    let error = fetch_rates(ResponseTemplate::new(503)).await.unwrap_err();

    assert!(error.to_string().contains("503"), "{error}");
}
