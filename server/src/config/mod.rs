//! Settings of the server itself. Each provider's settings are declared beside its client.

mod environment;

use std::{net::SocketAddr, num::NonZeroUsize, path::PathBuf, time::Duration};

pub use environment::{ConfigError, Environment, HttpUrl};
use regex::Regex;
use secrecy::{ExposeSecret, SecretString};
use url::Url;

const DEFAULT_DATABASE_POOL_SIZE: usize = 16;
const DEFAULT_EBAY_DAILY_SEARCH_LIMIT: u32 = 5000;
const MIN_SESSION_SECRET_LENGTH: usize = 32;
const EBAY_VERIFICATION_TOKEN_PATTERN: &str = "^[A-Za-z0-9_-]{32,80}$";
pub const MARKET_SEARCH_TIMEOUT: Duration = Duration::from_secs(8);

#[derive(Clone, Debug)]
pub struct Config {
    pub database_url: SecretString,
    pub database_pool_size: usize,
    pub bind_address: SocketAddr,
    pub public_url: Url,
    pub session_secret: SecretString,
    pub image_directory: PathBuf,
    /// Shown to users when they are asked for AI consent.
    pub model_provider_name: String,
    pub ebay_verification_token: SecretString,
    pub ebay_daily_search_limit: u32,
    /// Shared by all marketplace calls for one stamp.
    pub market_search_timeout: Duration,
}

impl Config {
    pub const REQUIRED_VARIABLES: &[&str] = &[
        "DATABASE_URL",
        "BIND_ADDRESS",
        "PUBLIC_URL",
        "SESSION_SECRET",
        "IMAGE_DIRECTORY",
        "MODEL_PROVIDER_NAME",
        "EBAY_VERIFICATION_TOKEN",
    ];

    pub fn from_environment(environment: &Environment) -> Result<Self, ConfigError> {
        environment.require_all(Self::REQUIRED_VARIABLES)?;
        let HttpUrl(public_url) = environment.parse_required("PUBLIC_URL")?;
        Ok(Self {
            database_url: environment.get_secret("DATABASE_URL")?,
            database_pool_size: environment
                .parse_optional("DATABASE_POOL_SIZE")?
                .map_or(DEFAULT_DATABASE_POOL_SIZE, NonZeroUsize::get),
            bind_address: environment.parse_required("BIND_ADDRESS")?,
            public_url,
            session_secret: read_session_secret(environment)?,
            image_directory: environment.parse_required("IMAGE_DIRECTORY")?,
            model_provider_name: environment.parse_required("MODEL_PROVIDER_NAME")?,
            ebay_verification_token: read_ebay_verification_token(environment)?,
            ebay_daily_search_limit: environment
                .parse_optional("EBAY_DAILY_SEARCH_LIMIT")?
                .unwrap_or(DEFAULT_EBAY_DAILY_SEARCH_LIMIT),
            market_search_timeout: MARKET_SEARCH_TIMEOUT,
        })
    }

    /// Appends `path`, which starts with a slash, to `public_url`.
    pub fn build_public_url(&self, path: &str) -> Url {
        let mut url = self.public_url.clone();
        url.set_path(&format!(
            "{}{path}",
            self.public_url.path().trim_end_matches('/')
        ));
        url
    }
}

fn read_session_secret(environment: &Environment) -> Result<SecretString, ConfigError> {
    let secret = environment.get_secret("SESSION_SECRET")?;
    if secret.expose_secret().len() < MIN_SESSION_SECRET_LENGTH {
        let reason = format!("must have at least {MIN_SESSION_SECRET_LENGTH} characters");
        return Err(ConfigError::invalid("SESSION_SECRET", reason));
    }
    Ok(secret)
}

fn read_ebay_verification_token(environment: &Environment) -> Result<SecretString, ConfigError> {
    let token = environment.get_secret("EBAY_VERIFICATION_TOKEN")?;
    let pattern = Regex::new(EBAY_VERIFICATION_TOKEN_PATTERN).expect("token pattern is valid");
    if !pattern.is_match(token.expose_secret()) {
        let reason = format!("must match {EBAY_VERIFICATION_TOKEN_PATTERN}");
        return Err(ConfigError::invalid("EBAY_VERIFICATION_TOKEN", reason));
    }
    Ok(token)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_config(overrides: &[(&str, &str)]) -> Result<Config, ConfigError> {
        let variables = [
            ("DATABASE_URL", "postgres://localhost/perfora"),
            ("BIND_ADDRESS", "127.0.0.1:8080"),
            ("PUBLIC_URL", "https://perfora.example"),
            ("SESSION_SECRET", "0123456789abcdef0123456789abcdef"),
            ("IMAGE_DIRECTORY", "images"),
            ("MODEL_PROVIDER_NAME", "Example AI"),
            (
                "EBAY_VERIFICATION_TOKEN",
                "0123456789abcdef0123456789abcdef",
            ),
        ];
        Config::from_environment(&variables.iter().chain(overrides).copied().collect())
    }

    #[test]
    fn error_names_every_missing_variable() {
        let environment = Environment::from_iter([("BIND_ADDRESS", "127.0.0.1:8080")]);

        let message = Config::from_environment(&environment)
            .unwrap_err()
            .to_string();

        assert!(
            message.contains("DATABASE_URL, PUBLIC_URL, SESSION_SECRET"),
            "{message}"
        );
    }

    #[test]
    fn error_names_an_invalid_variable() {
        for (variable, value) in [
            ("BIND_ADDRESS", "8080"),
            ("DATABASE_POOL_SIZE", "0"),
            ("EBAY_VERIFICATION_TOKEN", "token"),
            ("PUBLIC_URL", "perfora.example:443"),
            ("SESSION_SECRET", "secret"),
        ] {
            let error = parse_config(&[(variable, value)]).unwrap_err();

            assert!(matches!(error, ConfigError::Invalid { name, .. } if name == variable));
        }
    }

    #[test]
    fn public_url_keeps_its_path_prefix() {
        let config = parse_config(&[("PUBLIC_URL", " https://perfora.example/api/ ")]).unwrap();

        assert_eq!(
            config.build_public_url("/health").as_str(),
            "https://perfora.example/api/health"
        );
    }
}
