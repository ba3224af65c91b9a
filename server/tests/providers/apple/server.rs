//! A mock of Apple's endpoints, with keys that are generated for each test run.

use std::sync::LazyLock;

use aws_lc_rs::{
    encoding::AsDer,
    rsa,
    signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair},
};
use base64::prelude::*;
use jsonwebtoken::{Algorithm, EncodingKey, Header, jwk::Jwk};
use perfora_server::{
    config::Environment,
    providers::{
        ProviderError,
        apple_authenticator::{AppleAuthenticator, AppleClient, AppleIdentity},
    },
};
use serde_json::{Value, json};
use wiremock::{Mock, MockServer, Request, ResponseTemplate, matchers};

pub const APPLE_ORIGIN: &str = "https://appleid.apple.com";
pub const BUNDLE_ID: &str = "app.perfora";
pub const KEY_ID: &str = "first-key";

pub static SIGNING_KEY: LazyLock<EncodingKey> = LazyLock::new(generate_rsa_key);
pub static DEVELOPER_KEY: LazyLock<EcdsaKeyPair> =
    LazyLock::new(|| EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap());

pub struct AppleServer {
    pub client: AppleClient,
    server: MockServer,
}

impl AppleServer {
    pub async fn start() -> Self {
        let server = MockServer::start().await;
        let environment = build_environment(&get_developer_key_pem());
        let client = AppleClient::with_api_origin(&environment, &server.uri()).unwrap();
        let apple = Self { client, server };
        apple.publish_key(KEY_ID).await;
        apple
    }

    /// Replaces all earlier responses and clears the recorded requests.
    pub async fn set_response(&self, path: &str, response: ResponseTemplate) {
        self.server.reset().await;
        Mock::given(matchers::path(path))
            .respond_with(response)
            .mount(&self.server)
            .await;
    }

    pub async fn publish_key(&self, key_id: &str) {
        let mut key = Jwk::from_encoding_key(&SIGNING_KEY, Algorithm::RS256).unwrap();
        key.common.key_id = Some(key_id.to_owned());
        let response = ResponseTemplate::new(200).set_body_json(json!({ "keys": [key] }));
        self.set_response("/auth/keys", response).await;
    }

    pub async fn get_requests(&self) -> Vec<Request> {
        self.server.received_requests().await.unwrap()
    }

    pub async fn verify_token(&self, token: &str) -> Result<AppleIdentity, ProviderError> {
        self.client.verify_identity_token(token, "test-nonce").await
    }
}

pub fn build_environment(private_key: &str) -> Environment {
    Environment::from_iter([
        ("APPLE_BUNDLE_ID", BUNDLE_ID),
        ("APPLE_TEAM_ID", "TEAM123456"),
        ("APPLE_KEY_ID", "KEY1234567"),
        ("APPLE_PRIVATE_KEY", private_key),
    ])
}

pub fn build_claims() -> Value {
    json!({
        "iss": APPLE_ORIGIN,
        "aud": BUNDLE_ID,
        "exp": jsonwebtoken::get_current_timestamp() + 600,
        "sub": "001234.abcdef",
        "nonce": "test-nonce",
        "email": "ada@privaterelay.appleid.com",
        "email_verified": true,
    })
}

pub fn sign_token(claims: &Value, key_id: &str, key: &EncodingKey) -> String {
    let mut header = Header::new(Algorithm::RS256);
    header.kid = Some(key_id.to_owned());
    jsonwebtoken::encode(&header, claims, key).unwrap()
}

pub fn generate_rsa_key() -> EncodingKey {
    let key_pair = rsa::KeyPair::generate(rsa::KeySize::Rsa2048).unwrap();
    EncodingKey::from_rsa_pem(encode_pem(key_pair.as_der().unwrap().as_ref()).as_bytes()).unwrap()
}

pub fn get_developer_key_pem() -> String {
    encode_pem(DEVELOPER_KEY.to_pkcs8v1().unwrap().as_ref())
}

fn encode_pem(pkcs8: &[u8]) -> String {
    let contents = BASE64_STANDARD.encode(pkcs8);
    format!("-----BEGIN PRIVATE KEY-----\n{contents}\n-----END PRIVATE KEY-----\n")
}
