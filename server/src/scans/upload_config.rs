//! Size limit and error mapping of the multipart extractor.

use actix_multipart::{
    MultipartError,
    form::{MultipartFormConfig, tempfile::TempFileConfig},
};
use actix_web::error::PayloadError;
use uuid::fmt::Hyphenated;

use crate::{
    error::{ApiError, ErrorCode},
    image_store::convert_storage_error,
};

pub const MAX_PHOTO_BYTES: usize = 10 * 1024 * 1024;

pub fn build_form_config() -> MultipartFormConfig {
    MultipartFormConfig::default()
        // The limit covers the contents of both fields, `photo` and `id`.
        .total_limit(MAX_PHOTO_BYTES + Hyphenated::LENGTH)
        .error_handler(|error, _| convert_multipart_error(error))
}

pub fn build_temp_file_config() -> TempFileConfig {
    TempFileConfig::default().error_handler(|error, _| convert_storage_error(error).into())
}

fn convert_multipart_error(error: MultipartError) -> actix_web::Error {
    match error {
        MultipartError::Payload(PayloadError::Overflow) => {
            let message = format!("photo must be at most {MAX_PHOTO_BYTES} bytes");
            ApiError::new(ErrorCode::PhotoTooLarge, message).into()
        }
        MultipartError::Field { source, .. } if source.as_error::<ApiError>().is_some() => source,
        _ => ApiError::invalid_request(error.to_string()).into(),
    }
}
