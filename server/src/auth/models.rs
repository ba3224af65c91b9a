use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::users::{Account, DeviceSettings};

#[derive(Deserialize, ToSchema)]
pub struct MagicCodeRequest {
    pub email: String,
}

#[derive(Deserialize, ToSchema)]
pub struct MagicCodeVerification {
    pub email: String,
    /// 8 digits; spaces and hyphens are ignored.
    pub code: String,
    #[serde(flatten)]
    pub device: DeviceSettings,
}

#[derive(Deserialize, IntoParams)]
pub struct MagicLinkQuery {
    pub email: String,
    pub code: String,
}

#[derive(Serialize, ToSchema)]
pub struct AppleNonce {
    pub nonce: String,
}

#[derive(Deserialize, ToSchema)]
pub struct AppleSignIn {
    pub identity_token: String,
    /// Exchanged for the token that account deletion revokes.
    pub authorization_code: Option<String>,
    /// The value from `POST /auth/apple/nonce` that was passed to Apple.
    pub nonce: String,
    #[serde(flatten)]
    pub device: DeviceSettings,
}

#[derive(Deserialize, Serialize, ToSchema)]
pub struct SessionResponse {
    /// Bearer token for all other routes.
    pub token: String,
    pub account: Account,
}
