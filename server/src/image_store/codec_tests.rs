//! Tests of decoding followed by encoding: what is stored for each kind of upload.

use std::io::Cursor;

use image::{ImageDecoder, ImageFormat, Rgb, RgbImage, Rgba, RgbaImage, codecs::jpeg::JpegDecoder};
use jpeg_encoder::{ColorType, Encoder};

use super::{EncodedPhoto, convert_photo};
use crate::error::ErrorCode;

const RED: [u8; 3] = [220, 30, 30];
const WHITE: [u8; 3] = [255, 255, 255];

/// A white image whose top-left quadrant is red.
fn build_image(width: u32, height: u32) -> RgbImage {
    RgbImage::from_fn(width, height, |x, y| {
        let is_top_left = x < width / 2 && y < height / 2;
        Rgb(if is_top_left { RED } else { WHITE })
    })
}

fn build_jpeg(configure: impl FnOnce(&mut Encoder<&mut Vec<u8>>)) -> Vec<u8> {
    let mut jpeg = Vec::new();
    let mut encoder = Encoder::new(&mut jpeg, 95);
    configure(&mut encoder);
    encoder
        .encode(&build_image(64, 32), 64, 32, ColorType::Rgb)
        .unwrap();
    jpeg
}

fn build_uniform_jpeg(pixel: &[u8], color_type: ColorType, width: u16, height: u16) -> Vec<u8> {
    let mut jpeg = Vec::new();
    let pixels = pixel.repeat(usize::from(width) * usize::from(height));
    Encoder::new(&mut jpeg, 95)
        .encode(&pixels, width, height, color_type)
        .unwrap();
    jpeg
}

fn build_rgba_file(pixel: [u8; 4], format: ImageFormat) -> Vec<u8> {
    let mut file = Cursor::new(Vec::new());
    RgbaImage::from_pixel(32, 32, Rgba(pixel))
        .write_to(&mut file, format)
        .unwrap();
    file.into_inner()
}

fn build_file_of_each_format() -> [Vec<u8>; 4] {
    [
        build_jpeg(|_| {}),
        build_jpeg(|jpeg| jpeg.set_progressive(true)),
        build_rgba_file([1, 2, 3, 255], ImageFormat::Png),
        build_rgba_file([1, 2, 3, 255], ImageFormat::WebP),
    ]
}

/// Big-endian TIFF data whose only entry is the orientation (tag 0x0112, one SHORT).
fn build_exif(orientation: u8) -> Vec<u8> {
    let header_and_entry = b"MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0";
    [header_and_entry.as_slice(), &[orientation], &[0; 6]].concat()
}

fn build_icc_profile(colour_space: &[u8; 4]) -> Vec<u8> {
    [[0; 16].as_slice(), colour_space, &[0; 108]].concat()
}

fn convert_upload(upload: &[u8]) -> EncodedPhoto {
    convert_photo(upload).unwrap()
}

fn get_error_code(upload: &[u8]) -> ErrorCode {
    convert_photo(upload).err().unwrap().code
}

fn read_pixels(jpeg: &[u8]) -> RgbImage {
    image::load_from_memory_with_format(jpeg, ImageFormat::Jpeg)
        .unwrap()
        .into_rgb8()
}

fn read_icc_profile(jpeg: &[u8]) -> Option<Vec<u8>> {
    JpegDecoder::new(Cursor::new(jpeg))
        .unwrap()
        .icc_profile()
        .unwrap()
}

#[track_caller]
fn assert_stored_pixel(upload: &[u8], (x, y): (u32, u32), expected: [u8; 3]) {
    let Rgb(actual) = *read_pixels(&convert_upload(upload).full).get_pixel(x, y);
    let is_close = (0..3).all(|index| actual[index].abs_diff(expected[index]) <= 6);
    assert!(
        is_close,
        "pixel ({x}, {y}) is {actual:?}, expected {expected:?}"
    );
}

#[test]
fn applies_each_exif_orientation() {
    let red_quadrant_centres = [
        (16, 8),
        (48, 8),
        (48, 24),
        (16, 24),
        (8, 16),
        (24, 16),
        (24, 48),
        (8, 48),
    ];

    for (orientation, centre) in (1..=8).zip(red_quadrant_centres) {
        let upload = build_jpeg(|jpeg| jpeg.add_exif_metadata(&build_exif(orientation)).unwrap());

        assert_stored_pixel(&upload, centre, RED);
    }
}

#[test]
fn reads_greyscale_jpeg() {
    let upload = build_uniform_jpeg(&[90], ColorType::Luma, 32, 32);

    assert_stored_pixel(&upload, (16, 16), [90, 90, 90]);
}

#[test]
fn reads_cmyk_jpeg() {
    for color_type in [ColorType::Cmyk, ColorType::CmykAsYcck] {
        let upload = build_uniform_jpeg(&[0, 255, 255, 0], color_type, 32, 32);

        assert_stored_pixel(&upload, (16, 16), [255, 0, 0]);
    }
}

#[test]
fn reads_progressive_jpeg() {
    assert_stored_pixel(&build_jpeg(|jpeg| jpeg.set_progressive(true)), (16, 8), RED);
}

#[test]
fn turns_transparency_white() {
    for format in [ImageFormat::Png, ImageFormat::WebP] {
        assert_stored_pixel(&build_rgba_file([0, 0, 0, 0], format), (16, 16), WHITE);
    }
}

#[test]
fn blends_partial_transparency_with_white() {
    let upload = build_rgba_file([0, 0, 255, 128], ImageFormat::Png);

    assert_stored_pixel(&upload, (16, 16), [127, 127, 255]);
}

#[test]
fn does_not_enlarge_small_photo() {
    let photo = convert_upload(&build_uniform_jpeg(&RED, ColorType::Rgb, 160, 200));

    assert_eq!(read_pixels(&photo.full).dimensions(), (160, 200));
    assert_eq!(read_pixels(&photo.thumbnail).dimensions(), (160, 200));
}

#[test]
fn shrinks_large_photo_in_proportion() {
    let photo = convert_upload(&build_uniform_jpeg(&RED, ColorType::Rgb, 2000, 500));

    assert_eq!(read_pixels(&photo.full).dimensions(), (1600, 400));
    assert_eq!(read_pixels(&photo.thumbnail).dimensions(), (320, 80));
}

#[test]
fn shrinks_narrow_photo_to_at_least_one_pixel() {
    let photo = convert_upload(&build_uniform_jpeg(&RED, ColorType::Rgb, 4000, 1));

    assert_eq!(read_pixels(&photo.thumbnail).dimensions(), (320, 1));
}

#[test]
fn keeps_rgb_profile() {
    let profile = build_icc_profile(b"RGB ");

    let photo = convert_upload(&build_jpeg(|jpeg| jpeg.add_icc_profile(&profile).unwrap()));

    assert_eq!(read_icc_profile(&photo.full).as_ref(), Some(&profile));
    assert_eq!(read_icc_profile(&photo.thumbnail), Some(profile));
}

#[test]
fn drops_profile_of_other_colour_space() {
    let upload = build_jpeg(|jpeg| jpeg.add_icc_profile(&build_icc_profile(b"CMYK")).unwrap());

    assert_eq!(read_icc_profile(&convert_upload(&upload).full), None);
}

#[test]
fn stores_no_exif_xmp_or_iptc_metadata() {
    let upload = build_jpeg(|jpeg| {
        let xmp = b"http://ns.adobe.com/xap/1.0/\0<GPSLatitude>52,22N</GPSLatitude>";
        jpeg.add_exif_metadata(&build_exif(1)).unwrap();
        jpeg.add_app_segment(1, xmp.to_vec()).unwrap();
        jpeg.add_app_segment(13, b"Photoshop 3.0\0Amsterdam".to_vec())
            .unwrap();
    });

    let photo = convert_upload(&upload);

    let photo_without_metadata = convert_upload(&build_jpeg(|_| {}));
    assert_eq!(photo.full, photo_without_metadata.full);
    assert_eq!(photo.thumbnail, photo_without_metadata.thumbnail);
}

#[test]
fn rejects_empty_upload() {
    assert_eq!(get_error_code(&[]), ErrorCode::PhotoEmpty);
}

#[test]
fn rejects_other_formats() {
    for upload in [b"%PDF-1.7".as_slice(), b"GIF89a\x01\0\x01\0"] {
        assert_eq!(get_error_code(upload), ErrorCode::PhotoUnsupportedFormat);
    }
}

#[test]
fn rejects_truncated_file_of_each_format() {
    for upload in build_file_of_each_format() {
        let code = get_error_code(&upload[..upload.len() - 30]);

        assert_eq!(code, ErrorCode::PhotoCorrupt);
    }
}

#[test]
fn corrupt_byte_causes_no_internal_error() {
    for upload in build_file_of_each_format() {
        for index in 0..upload.len() {
            let mut corrupt_upload = upload.clone();
            corrupt_upload[index] ^= 0b11;

            let code = convert_photo(&corrupt_upload).err().map(|error| error.code);

            assert_ne!(code, Some(ErrorCode::InternalError), "byte {index}");
        }
    }
}

#[test]
fn rejects_excess_pixels_before_decoding_them() {
    let upload = build_uniform_jpeg(&[90], ColorType::Luma, 4100, 4100);
    let upload_without_pixel_data = &upload[..1000];

    let code = get_error_code(upload_without_pixel_data);

    assert_eq!(code, ErrorCode::PhotoTooManyPixels);
}
