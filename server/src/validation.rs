//! Checks shared by request bodies.

use std::{fmt::Display, ops::RangeInclusive};

use crate::error::ApiError;

/// Returns `value` trimmed, if its length in code points is within `length_range`.
pub fn validate_text(
    field: &str,
    value: &str,
    length_range: RangeInclusive<usize>,
) -> Result<String, ApiError> {
    // PostgreSQL cannot store U+0000 in text.
    if value.contains('\0') {
        return Err(ApiError::invalid_request(format!(
            "{field} must not contain U+0000"
        )));
    }
    let value = value.trim();
    validate_range(
        &format!("length of {field}"),
        value.chars().count(),
        length_range,
    )?;
    Ok(value.to_owned())
}

/// Like `validate_text`; a blank value becomes `None`.
pub fn validate_optional_text(
    field: &str,
    value: Option<&str>,
    max_length: usize,
) -> Result<Option<String>, ApiError> {
    let value = validate_text(field, value.unwrap_or_default(), 0..=max_length)?;
    Ok(Some(value).filter(|value| !value.is_empty()))
}

pub fn validate_range<T: Display + PartialOrd>(
    field: &str,
    value: T,
    range: RangeInclusive<T>,
) -> Result<T, ApiError> {
    if range.contains(&value) {
        return Ok(value);
    }
    let (minimum, maximum) = range.into_inner();
    Err(ApiError::invalid_request(format!(
        "{field} must be between {minimum} and {maximum}, got {value}"
    )))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn text_is_trimmed_before_its_length_is_checked() {
        assert_eq!(validate_text("title", "  2½d \n", 1..=3).unwrap(), "2½d");
    }

    #[test]
    fn null_character_is_rejected() {
        let error = validate_text("notes", "a\0b", 0..=10).unwrap_err();

        assert_eq!(error.to_string(), "notes must not contain U+0000");
    }

    #[test]
    fn blank_optional_text_becomes_none() {
        assert_eq!(
            validate_optional_text("colour", Some("  "), 10).unwrap(),
            None
        );
    }

    #[test]
    fn range_error_names_field_bounds_and_value() {
        let error = validate_range("quantity", 0, 1..=999).unwrap_err();

        assert_eq!(
            error.to_string(),
            "quantity must be between 1 and 999, got 0"
        );
    }
}
