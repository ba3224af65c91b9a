//! Keyed hashes of values that must not be stored in plain text.

use hmac::{Hmac, KeyInit, Mac};
use secrecy::{ExposeSecret, SecretString};
use sha2::Sha256;

/// Returns the HMAC-SHA-256 in hexadecimal. Without `key`, enumeration would recover a short `text`.
pub fn hash_text(key: &SecretString, text: &str) -> String {
    let mac = Hmac::<Sha256>::new_from_slice(key.expose_secret().as_bytes())
        .expect("HMAC accepts a key of any length");
    hex::encode(mac.chain_update(text).finalize().into_bytes())
}
