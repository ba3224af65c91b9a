use jsonwebtoken::{Algorithm, EncodingKey, Header};
use perfora_server::providers::{ProviderError, apple_authenticator::AppleIdentity};
use serde_json::{Value, json};

use super::server::{AppleServer, KEY_ID, SIGNING_KEY, build_claims, generate_rsa_key, sign_token};

async fn verify_token(token: &str) -> Result<AppleIdentity, ProviderError> {
    AppleServer::start().await.verify_token(token).await
}

/// A `value` of `None` removes the claim.
async fn verify_with_claim(
    name: &str,
    value: Option<Value>,
) -> Result<AppleIdentity, ProviderError> {
    let mut claims = build_claims();
    claims.as_object_mut().unwrap().remove(name);
    if let Some(value) = value {
        claims[name] = value;
    }
    verify_token(&sign_token(&claims, KEY_ID, &SIGNING_KEY)).await
}

#[track_caller]
fn assert_rejected(result: Result<AppleIdentity, ProviderError>) {
    assert!(
        matches!(result, Err(ProviderError::Rejected(_))),
        "{result:?}"
    );
}

#[tokio::test]
async fn valid_token_yields_subject_and_email() {
    let identity = verify_token(&sign_token(&build_claims(), KEY_ID, &SIGNING_KEY)).await;

    let expected_identity = AppleIdentity {
        subject: "001234.abcdef".into(),
        verified_email: Some("ada@privaterelay.appleid.com".into()),
    };
    assert_eq!(identity, Ok(expected_identity));
}

#[tokio::test]
async fn email_verified_may_be_a_string() {
    let identity = verify_with_claim("email_verified", Some(json!("true"))).await;

    assert!(identity.unwrap().verified_email.is_some());
}

#[tokio::test]
async fn unverified_email_is_omitted() {
    for value in [Some(json!(false)), Some(json!("false")), None] {
        let identity = verify_with_claim("email_verified", value).await;

        assert_eq!(identity.unwrap().verified_email, None);
    }
}

#[tokio::test]
async fn signature_of_another_key_is_rejected() {
    let token = sign_token(&build_claims(), KEY_ID, &generate_rsa_key());

    assert_rejected(verify_token(&token).await);
}

#[tokio::test]
async fn other_algorithm_is_rejected() {
    let mut header = Header::new(Algorithm::HS256);
    header.kid = Some(KEY_ID.to_owned());
    let key = EncodingKey::from_secret(b"secret").unwrap();
    let token = jsonwebtoken::encode(&header, &build_claims(), &key).unwrap();

    assert_rejected(verify_token(&token).await);
}

#[tokio::test]
async fn other_issuer_is_rejected() {
    assert_rejected(verify_with_claim("iss", Some(json!("https://example.com"))).await);
}

#[tokio::test]
async fn other_audience_is_rejected() {
    assert_rejected(verify_with_claim("aud", Some(json!("host.exp.Exponent"))).await);
}

#[tokio::test]
async fn expired_token_is_rejected() {
    let expired_at = jsonwebtoken::get_current_timestamp() - 120;

    assert_rejected(verify_with_claim("exp", Some(json!(expired_at))).await);
}

#[tokio::test]
async fn other_nonce_is_rejected() {
    assert_rejected(verify_with_claim("nonce", Some(json!("other-nonce"))).await);
}

#[tokio::test]
async fn token_without_a_required_claim_is_rejected() {
    for name in ["iss", "aud", "exp", "sub", "nonce"] {
        assert_rejected(verify_with_claim(name, None).await);
    }
}

#[tokio::test]
async fn malformed_token_is_rejected() {
    assert_rejected(verify_token("not a token").await);
}
