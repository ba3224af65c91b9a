use std::{fmt::Display, time::Duration};

use async_trait::async_trait;
use jsonwebtoken::{Algorithm, EncodingKey, Header, Validation};
use serde::Deserialize;
use serde_json::{Value, json};

use super::{AppleAuthenticator, AppleIdentity, signing_keys::SigningKeys};
use crate::{
    config::{ConfigError, Environment},
    providers::ProviderError,
};

/// The issuer of identity tokens, the audience of client secrets and the host of the API.
const APPLE_ORIGIN: &str = "https://appleid.apple.com";
/// A sign-in makes up to two requests, which together must end before the app's timeout.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(6);
const CLIENT_SECRET_LIFETIME_SECONDS: u64 = 5 * 60;

pub struct AppleClient {
    http_client: reqwest::Client,
    api_origin: String,
    signing_keys: SigningKeys,
    bundle_id: String,
    team_id: String,
    key_id: String,
    private_key: EncodingKey,
}

#[derive(Deserialize)]
struct IdentityClaims {
    sub: String,
    nonce: Option<String>,
    email: Option<String>,
    /// Apple sends a boolean or a string.
    #[serde(default)]
    email_verified: Value,
}

#[derive(Deserialize)]
struct TokenResponse {
    refresh_token: String,
}

impl AppleClient {
    /// Either all or none of these are set; none disables Apple sign-in.
    pub const REQUIRED_VARIABLES: &[&str] = &[
        "APPLE_BUNDLE_ID",
        "APPLE_TEAM_ID",
        "APPLE_KEY_ID",
        "APPLE_PRIVATE_KEY",
    ];

    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        Self::with_api_origin(environment, APPLE_ORIGIN)
    }

    /// `api_origin` is not a variable: whoever serves its keys can sign in as any Apple user.
    pub fn with_api_origin(environment: &Environment, api_origin: &str) -> anyhow::Result<Self> {
        environment.require_all(Self::REQUIRED_VARIABLES)?;
        let convert_key_error = |error| {
            let reason = format!("must be the contents of the .p8 file ({error})");
            ConfigError::invalid("APPLE_PRIVATE_KEY", reason)
        };
        // Hosts that allow no line break in a variable hold the key with `\n` escapes.
        let pem = environment
            .parse_required::<String>("APPLE_PRIVATE_KEY")?
            .replace(r"\n", "\n");
        let http_client = reqwest::Client::builder()
            .timeout(REQUEST_TIMEOUT)
            .build()?;
        let client = Self {
            signing_keys: SigningKeys::new(http_client.clone(), format!("{api_origin}/auth/keys")),
            http_client,
            api_origin: api_origin.to_owned(),
            bundle_id: environment.parse_required("APPLE_BUNDLE_ID")?,
            team_id: environment.parse_required("APPLE_TEAM_ID")?,
            key_id: environment.parse_required("APPLE_KEY_ID")?,
            private_key: EncodingKey::from_ec_pem(pem.as_bytes()).map_err(convert_key_error)?,
        };
        // A key of the wrong curve parses, and fails only when it signs.
        client.create_client_secret().map_err(convert_key_error)?;
        Ok(client)
    }

    fn create_client_secret(&self) -> jsonwebtoken::errors::Result<String> {
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(self.key_id.clone());
        let issued_at = jsonwebtoken::get_current_timestamp();
        let claims = json!({
            "iss": self.team_id,
            "sub": self.bundle_id,
            "aud": APPLE_ORIGIN,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME_SECONDS,
        });
        jsonwebtoken::encode(&header, &claims, &self.private_key)
    }

    /// Posts `fields` with the client's credentials.
    async fn post_form(
        &self,
        path: &str,
        fields: &[(&str, &str)],
    ) -> Result<reqwest::Response, ProviderError> {
        let client_secret = self.create_client_secret().map_err(|error| {
            ProviderError::Failed(format!("cannot sign client_secret: {error}"))
        })?;
        let credentials = [
            ("client_id", self.bundle_id.as_str()),
            ("client_secret", &client_secret),
        ];
        let request = self.http_client.post(format!("{}{path}", self.api_origin));
        let response = request
            .form(&[&credentials, fields].concat())
            .send()
            .await?;
        let status = response.status();
        if status.is_success() {
            return Ok(response);
        }
        let body: Value = response.json().await.unwrap_or_default();
        Err(match body["error"].as_str().unwrap_or("no error code") {
            code @ "invalid_grant" => reject_input(code),
            code => ProviderError::Failed(format!("{path} returned HTTP {status}: {code}")),
        })
    }
}

#[async_trait]
impl AppleAuthenticator for AppleClient {
    async fn verify_identity_token(
        &self,
        identity_token: &str,
        expected_nonce: &str,
    ) -> Result<AppleIdentity, ProviderError> {
        let header = jsonwebtoken::decode_header(identity_token).map_err(reject_input)?;
        let key_id = header
            .kid
            .ok_or_else(|| reject_input("header has no kid"))?;
        let key = self.signing_keys.get_key(&key_id).await?;

        let mut validation = Validation::new(Algorithm::RS256);
        validation.set_issuer(&[APPLE_ORIGIN]);
        validation.set_audience(&[&self.bundle_id]);
        // jsonwebtoken accepts a token without `iss` or `aud` unless they are required.
        validation.set_required_spec_claims(&["iss", "aud", "exp"]);
        let claims: IdentityClaims = jsonwebtoken::decode(identity_token, &key, &validation)
            .map_err(reject_input)?
            .claims;
        if claims.nonce.as_deref() != Some(expected_nonce) {
            return Err(reject_input("nonce claim differs from expected_nonce"));
        }

        let is_email_verified = claims.email_verified == true || claims.email_verified == "true";
        Ok(AppleIdentity {
            subject: claims.sub,
            verified_email: claims.email.filter(|_| is_email_verified),
        })
    }

    async fn exchange_authorization_code(
        &self,
        authorization_code: &str,
    ) -> Result<String, ProviderError> {
        let fields = [
            ("grant_type", "authorization_code"),
            ("code", authorization_code),
        ];
        let response = self.post_form("/auth/token", &fields).await?;
        Ok(response.json::<TokenResponse>().await?.refresh_token)
    }

    async fn revoke_refresh_token(&self, refresh_token: &str) -> Result<(), ProviderError> {
        let fields = [
            ("token", refresh_token),
            ("token_type_hint", "refresh_token"),
        ];
        self.post_form("/auth/revoke", &fields).await?;
        Ok(())
    }
}

fn reject_input(reason: impl Display) -> ProviderError {
    ProviderError::Rejected(reason.to_string())
}
