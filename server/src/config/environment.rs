//! Typed access to environment variables. Each error names its variable.

use std::{collections::HashMap, fmt::Display, str::FromStr};

use anyhow::ensure;
use secrecy::SecretString;
use url::Url;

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

/// Unlike `Url`, rejects `localhost:8080`, whose scheme would be `localhost`.
pub struct HttpUrl(pub Url);

impl FromStr for HttpUrl {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let url: Url = text.parse()?;
        ensure!(
            matches!(url.scheme(), "http" | "https"),
            "must start with https:// or http://"
        );
        Ok(Self(url))
    }
}
