use jpeg_encoder::{ColorType, Encoder};
use perfora_server::scans::Scan;
use reqwest::{
    Method, RequestBuilder,
    multipart::{Form, Part},
};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestClient, TestResponse, send_request};

/// A uniformly grey JPEG.
pub fn build_jpeg(width: u16, height: u16) -> Vec<u8> {
    let mut jpeg = Vec::new();
    let pixels = vec![128; usize::from(width) * usize::from(height)];
    Encoder::new(&mut jpeg, 85)
        .encode(&pixels, width, height, ColorType::Luma)
        .unwrap();
    jpeg
}

pub fn build_photo() -> Vec<u8> {
    build_jpeg(32, 40)
}

impl TestClient {
    pub fn build_upload_request(&self, scan_id: Uuid, photo: Vec<u8>) -> RequestBuilder {
        let form = Form::new()
            .text("id", scan_id.to_string())
            .part("photo", Part::bytes(photo).file_name("photo.jpg"));
        self.build_request(Method::POST, "/scans").multipart(form)
    }

    pub async fn upload_photo(&self, scan_id: Uuid, photo: Vec<u8>) -> TestResponse {
        send_request(self.build_upload_request(scan_id, photo)).await
    }

    /// Returns a new scan with the fake identifier's current result.
    pub async fn create_scan(&self) -> Scan {
        self.upload_photo(Uuid::new_v4(), build_photo())
            .await
            .parse_json()
    }

    pub async fn get_scan(&self, scan_id: Uuid) -> Scan {
        self.get(&format!("/scans/{scan_id}")).await.parse_json()
    }

    pub async fn list_scans(&self) -> Vec<Scan> {
        self.get("/scans").await.parse_json()
    }

    pub async fn update_scan(&self, scan_id: Uuid, update: Value) -> TestResponse {
        self.patch(&format!("/scans/{scan_id}"), update).await
    }

    pub async fn retry_scan(&self, scan_id: Uuid) -> TestResponse {
        self.post(&format!("/scans/{scan_id}/retry"), json!({}))
            .await
    }

    pub async fn delete_scan(&self, scan_id: Uuid) -> TestResponse {
        self.delete(&format!("/scans/{scan_id}")).await
    }
}

impl TestApp {
    /// Each stored photo has two files: the full size and the thumbnail.
    pub fn count_image_files(&self) -> usize {
        std::fs::read_dir(&self.image_directory)
            .unwrap()
            .map(|user_directory| user_directory.unwrap().path().read_dir().unwrap().count())
            .sum()
    }
}
