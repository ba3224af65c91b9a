//! Decodes an untrusted upload into upright, opaque RGB pixels.

use std::{fmt::Display, io::Cursor};

use image::{
    DynamicImage, ImageDecoder, ImageFormat, ImageReader, Rgb, RgbImage, Rgba,
    metadata::Orientation,
};
use zune_jpeg::{
    JpegDecoder,
    zune_core::{bytestream::ZCursor, colorspace::ColorSpace, options::DecoderOptions},
};

use crate::error::{ApiError, ErrorCode};

const MAX_PIXEL_COUNT: u64 = 16 * 1024 * 1024;
/// Camera and scanner profiles are far smaller; the limit bounds the size of a thumbnail.
const MAX_ICC_PROFILE_BYTES: usize = 1024 * 1024;

pub struct DecodedPhoto {
    pub pixels: RgbImage,
    /// Present only if the upload has a profile for the RGB colour space.
    pub icc_profile: Option<Vec<u8>>,
}

/// Detects the format from `bytes`, because file names and content types are often wrong.
pub fn decode_photo(bytes: &[u8]) -> Result<DecodedPhoto, ApiError> {
    let format = detect_format(bytes)?;
    let mut decoder = ImageReader::with_format(Cursor::new(bytes), format)
        .into_decoder()
        .map_err(convert_decoder_error)?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT {
        let message =
            format!("photo must have at most {MAX_PIXEL_COUNT} pixels, got {width}x{height}");
        return Err(ApiError::new(ErrorCode::PhotoTooManyPixels, message));
    }
    // Unreadable metadata does not make the picture unusable.
    let orientation = decoder.orientation().unwrap_or(Orientation::NoTransforms);
    let icc_profile = decoder.icc_profile().unwrap_or_default();

    let mut image = match format {
        ImageFormat::Jpeg => decode_jpeg_strictly(bytes, width, height)?.into(),
        _ => DynamicImage::from_decoder(decoder).map_err(convert_decoder_error)?,
    };
    image.apply_orientation(orientation);
    Ok(DecodedPhoto {
        pixels: composite_over_white(image),
        icc_profile: icc_profile.filter(|profile| is_usable_rgb_profile(profile)),
    })
}

fn detect_format(bytes: &[u8]) -> Result<ImageFormat, ApiError> {
    if bytes.is_empty() {
        return Err(ApiError::new(ErrorCode::PhotoEmpty, "photo has 0 bytes"));
    }
    match image::guess_format(bytes) {
        Ok(format @ (ImageFormat::Jpeg | ImageFormat::Png | ImageFormat::WebP)) => Ok(format),
        _ => Err(ApiError::new(
            ErrorCode::PhotoUnsupportedFormat,
            "photo must be a JPEG, PNG or WebP image",
        )),
    }
}

/// The `image` crate fills the missing part of a truncated JPEG with grey; strict mode rejects it.
fn decode_jpeg_strictly(bytes: &[u8], width: u32, height: u32) -> Result<RgbImage, ApiError> {
    let options = DecoderOptions::default()
        .set_strict_mode(true)
        .jpeg_set_out_colorspace(ColorSpace::RGB);
    let mut pixels = RgbImage::new(width, height);
    JpegDecoder::new_with_options(ZCursor::new(bytes), options)
        .decode_into(&mut pixels)
        .map_err(convert_decoder_error)?;
    Ok(pixels)
}

fn convert_decoder_error(error: impl Display) -> ApiError {
    let message = format!("photo is truncated or corrupt: {error}");
    ApiError::new(ErrorCode::PhotoCorrupt, message)
}

fn composite_over_white(image: DynamicImage) -> RgbImage {
    if !image.has_alpha() {
        return image.into_rgb8();
    }
    let source = image.into_rgba8();
    RgbImage::from_fn(source.width(), source.height(), |x, y| {
        let Rgba([red, green, blue, alpha]) = *source.get_pixel(x, y);
        let opacity = f32::from(alpha) / 255.0;
        let blend = |channel: u8| (f32::from(channel) * opacity + 255.0 * (1.0 - opacity)).round();
        Rgb([red, green, blue].map(|channel| blend(channel) as u8))
    })
}

/// A grey or CMYK profile would misdescribe the pixels after their conversion to RGB.
fn is_usable_rgb_profile(profile: &[u8]) -> bool {
    let colour_space_signature = profile.get(16..20);
    colour_space_signature == Some(b"RGB ") && profile.len() <= MAX_ICC_PROFILE_BYTES
}
