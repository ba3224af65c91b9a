//! Encodes a decoded photo as the two JPEG files that are stored.

use image::DynamicImage;
use jpeg_encoder::{ColorType, Encoder};

use super::decoding::DecodedPhoto;

const FULL_LONG_EDGE: u32 = 1600;
const THUMBNAIL_LONG_EDGE: u32 = 320;
const JPEG_QUALITY: u8 = 85;

/// JPEG files whose only metadata is the colour profile.
pub struct EncodedPhoto {
    pub full: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

pub fn encode_photo(photo: DecodedPhoto) -> anyhow::Result<EncodedPhoto> {
    let icc_profile = photo.icc_profile.as_deref();
    let image = shrink_to_fit(photo.pixels.into(), FULL_LONG_EDGE);
    let full = encode_jpeg(&image, icc_profile)?;
    let thumbnail = encode_jpeg(&shrink_to_fit(image, THUMBNAIL_LONG_EDGE), icc_profile)?;
    Ok(EncodedPhoto { full, thumbnail })
}

/// Never enlarges, unlike `DynamicImage::thumbnail`.
fn shrink_to_fit(image: DynamicImage, long_edge: u32) -> DynamicImage {
    if image.width().max(image.height()) <= long_edge {
        return image;
    }
    image.thumbnail(long_edge, long_edge)
}

fn encode_jpeg(rgb_image: &DynamicImage, icc_profile: Option<&[u8]>) -> anyhow::Result<Vec<u8>> {
    let mut jpeg = Vec::new();
    let mut encoder = Encoder::new(&mut jpeg, JPEG_QUALITY);
    if let Some(icc_profile) = icc_profile {
        encoder.add_icc_profile(icc_profile)?;
    }
    let width = u16::try_from(rgb_image.width())?;
    let height = u16::try_from(rgb_image.height())?;
    encoder.encode(rgb_image.as_bytes(), width, height, ColorType::Rgb)?;
    Ok(jpeg)
}
