//! Size limit and error mapping of the multipart extractor.

use actix_multipart::{
    MultipartError,
    form::{MultipartFormConfig, tempfile::TempFileError},
};
use actix_web::error::PayloadError;
use anyhow::anyhow;
use uuid::fmt::Hyphenated;

use crate::{
    error::{ApiError, ErrorCode},
    image_store::convert_storage_error,
};

pub const MAX_PHOTO_BYTES: usize = 10 * 1024 * 1024;

pub fn build_form_config() -> MultipartFormConfig {
    // The limit covers the contents of both fields, `photo` and `id`.
    MultipartFormConfig::default().total_limit(MAX_PHOTO_BYTES + Hyphenated::LENGTH)
}

/// Used in place of `MultipartFormConfig::error_handler`, which a wrong content type bypasses.
pub fn convert_form_error(error: actix_web::Error) -> ApiError {
    match error.as_error() {
        Some(MultipartError::Payload(PayloadError::Overflow)) => {
            let message = format!("photo must be at most {MAX_PHOTO_BYTES} bytes");
            ApiError::new(ErrorCode::PhotoTooLarge, message)
        }
        Some(MultipartError::Field { source, .. })
            if source.as_error::<TempFileError>().is_some() =>
        {
            convert_storage_error(anyhow!("{source}"))
        }
        _ => ApiError::invalid_request(error.to_string()),
    }
}
