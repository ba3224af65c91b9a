//! eBay's marketplace account deletion endpoint, without which a production keyset is disabled.

use actix_web::{
    HttpResponse, get, post,
    web::{Data, Json, Query},
};
use secrecy::ExposeSecret;
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use utoipa::{IntoParams, ToSchema};

use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
pub struct DeletionChallenge {
    challenge_code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletionChallengeResponse {
    challenge_response: String,
}

/// Proves to eBay that this server owns the registered endpoint.
#[utoipa::path(tag = "marketplace", security(()), params(DeletionChallenge), responses(
    (status = 200, description = "Hash of the code, token and URL", body = DeletionChallengeResponse),
))]
#[get("/marketplace/account-deletion")]
pub async fn answer_deletion_challenge(
    state: Data<AppState>,
    challenge: Query<DeletionChallenge>,
) -> Json<DeletionChallengeResponse> {
    let endpoint_url = state
        .config
        .build_public_url("/marketplace/account-deletion");
    let hash = Sha256::new()
        .chain_update(&challenge.challenge_code)
        .chain_update(state.config.ebay_verification_token.expose_secret())
        .chain_update(endpoint_url.as_str())
        .finalize();
    Json(DeletionChallengeResponse {
        challenge_response: hex::encode(hash),
    })
}

/// Acknowledges a notification. No eBay user name or id is stored, so there is nothing to delete.
#[utoipa::path(tag = "marketplace", security(()), responses(
    (status = 204, description = "Notification acknowledged"),
))]
#[post("/marketplace/account-deletion")]
pub async fn acknowledge_account_deletion() -> HttpResponse {
    HttpResponse::NoContent().finish()
}
