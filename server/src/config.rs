//! Settings of the server itself. Each provider's settings are declared beside its client.

use std::{collections::HashMap, fmt::Display, net::SocketAddr, path::PathBuf, str::FromStr};

use secrecy::{ExposeSecret, SecretString};
use url::Url;

const MIN_SESSION_SECRET_LENGTH: usize = 32;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum ConfigError {
    #[error("missing environment variables: {}", .0.join(", "))]
    Missing(Vec<&'static str>),
    #[error("invalid environment variable {name}: {reason}")]
    Invalid { name: &'static str, reason: String },
}

impl ConfigError {
    pub fn invalid(name: &'static str, reason: impl Display) -> Self {
        Self::Invalid {
            name,
            reason: reason.to_string(),
        }
    }
}

/// Environment variables, trimmed. An empty value counts as unset, and a later entry wins.
pub struct Environment(HashMap<String, String>);

impl<K: AsRef<str>, V: AsRef<str>> FromIterator<(K, V)> for Environment {
    fn from_iter<I: IntoIterator<Item = (K, V)>>(variables: I) -> Self {
        let variables = variables
            .into_iter()
            .map(|(name, value)| (name.as_ref().to_owned(), value.as_ref().trim().to_owned()))
            .filter(|(_, value)| !value.is_empty());
        Self(variables.collect())
    }
}

impl Environment {
    pub fn has_any(&self, names: &[&str]) -> bool {
        names.iter().any(|name| self.0.contains_key(*name))
    }

    /// Fails with every name in `names` that is unset.
    pub fn require_all(&self, names: &[&'static str]) -> Result<(), ConfigError> {
        let missing_names: Vec<_> = names
            .iter()
            .copied()
            .filter(|name| !self.0.contains_key(*name))
            .collect();
        if missing_names.is_empty() {
            Ok(())
        } else {
            Err(ConfigError::Missing(missing_names))
        }
    }

    pub fn parse_optional<T: FromStr<Err: Display>>(
        &self,
        name: &'static str,
    ) -> Result<Option<T>, ConfigError> {
        let parsed_value = self.0.get(name).map(|value| value.parse()).transpose();
        parsed_value.map_err(|error| ConfigError::invalid(name, error))
    }

    pub fn parse_required<T: FromStr<Err: Display>>(
        &self,
        name: &'static str,
    ) -> Result<T, ConfigError> {
        self.parse_optional(name)?
            .ok_or(ConfigError::Missing(vec![name]))
    }

    pub fn get_secret(&self, name: &'static str) -> Result<SecretString, ConfigError> {
        self.parse_required::<String>(name).map(SecretString::from)
    }
}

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
        let session_secret = environment.get_secret("SESSION_SECRET")?;
        if session_secret.expose_secret().len() < MIN_SESSION_SECRET_LENGTH {
            let reason = format!("must have at least {MIN_SESSION_SECRET_LENGTH} characters");
            return Err(ConfigError::invalid("SESSION_SECRET", reason));
        }
        let public_url: Url = environment.parse_required("PUBLIC_URL")?;
        if !matches!(public_url.scheme(), "http" | "https") {
            return Err(ConfigError::invalid(
                "PUBLIC_URL",
                "must start with https:// or http://",
            ));
        }
        Ok(Self {
            database_url: environment.get_secret("DATABASE_URL")?,
            database_pool_size: environment
                .parse_optional("DATABASE_POOL_SIZE")?
                .unwrap_or(16),
            bind_address: environment.parse_required("BIND_ADDRESS")?,
            public_url,
            session_secret,
            image_directory: environment.parse_required("IMAGE_DIRECTORY")?,
            model_provider_name: environment.parse_required("MODEL_PROVIDER_NAME")?,
            ebay_verification_token: environment.get_secret("EBAY_VERIFICATION_TOKEN")?,
            ebay_daily_search_limit: environment
                .parse_optional("EBAY_DAILY_SEARCH_LIMIT")?
                .unwrap_or(5000),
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
        let error = parse_config(&[("BIND_ADDRESS", "8080")]).unwrap_err();

        assert!(matches!(
            error,
            ConfigError::Invalid {
                name: "BIND_ADDRESS",
                ..
            }
        ));
    }

    #[test]
    fn short_session_secret_is_rejected() {
        let error = parse_config(&[("SESSION_SECRET", "secret")]).unwrap_err();

        assert!(matches!(
            error,
            ConfigError::Invalid {
                name: "SESSION_SECRET",
                ..
            }
        ));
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
