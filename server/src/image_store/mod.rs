//! Photos and their thumbnails on disk, in one directory per user.

mod allocator;
#[cfg(test)]
mod codec_tests;
mod decoding;
mod encoding;

use std::{
    io,
    path::{Path, PathBuf},
};

pub use encoding::EncodedPhoto;
use serde::Deserialize;
use tokio::{fs, io::AsyncWriteExt, sync::Semaphore};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ErrorCode};

/// Bounds memory: converting a 16-megapixel photo takes about 100 MB.
const MAX_CONCURRENT_CONVERSIONS: usize = 2;

#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImageSize {
    #[default]
    Full,
    Thumbnail,
}

pub struct ImageStore {
    directory: PathBuf,
    conversion_permits: Semaphore,
}

impl ImageStore {
    pub async fn open(directory: &Path) -> io::Result<Self> {
        allocator::set_mmap_threshold();
        fs::create_dir_all(directory).await?;
        Ok(Self {
            directory: directory.to_owned(),
            conversion_permits: Semaphore::new(MAX_CONCURRENT_CONVERSIONS),
        })
    }

    /// Converts the file at `upload_path` and returns its new image key once both sizes are durable.
    pub async fn save_photo(&self, user_id: Uuid, upload_path: &Path) -> Result<Uuid, ApiError> {
        let permit = self
            .conversion_permits
            .acquire()
            .await
            .map_err(anyhow::Error::from)?;
        let upload = fs::read(upload_path).await.map_err(convert_storage_error)?;
        let photo = tokio::task::spawn_blocking(move || convert_photo(&upload)).await??;
        drop(permit);

        let image_key = Uuid::new_v4();
        self.write_photo(user_id, image_key, &photo)
            .await
            .map_err(convert_storage_error)?;
        Ok(image_key)
    }

    pub async fn read_photo(
        &self,
        user_id: Uuid,
        image_key: Uuid,
        size: ImageSize,
    ) -> Result<Vec<u8>, ApiError> {
        let path = self.get_photo_path(user_id, image_key, size);
        fs::read(path).await.map_err(convert_storage_error)
    }

    /// Succeeds if the photo does not exist.
    pub async fn delete_photo(&self, user_id: Uuid, image_key: Uuid) -> io::Result<()> {
        for size in [ImageSize::Full, ImageSize::Thumbnail] {
            ignore_not_found(fs::remove_file(self.get_photo_path(user_id, image_key, size)).await)?;
        }
        Ok(())
    }

    pub async fn delete_user_images(&self, user_id: Uuid) -> io::Result<()> {
        ignore_not_found(fs::remove_dir_all(self.get_user_directory(user_id)).await)
    }

    pub fn get_photo_path(&self, user_id: Uuid, image_key: Uuid, size: ImageSize) -> PathBuf {
        self.get_user_directory(user_id).join(match size {
            ImageSize::Full => format!("{image_key}.jpg"),
            ImageSize::Thumbnail => format!("{image_key}-thumbnail.jpg"),
        })
    }

    fn get_user_directory(&self, user_id: Uuid) -> PathBuf {
        self.directory.join(user_id.to_string())
    }

    async fn write_photo(
        &self,
        user_id: Uuid,
        image_key: Uuid,
        photo: &EncodedPhoto,
    ) -> io::Result<()> {
        let user_directory = self.get_user_directory(user_id);
        fs::create_dir_all(&user_directory).await?;
        let get_path = |size| self.get_photo_path(user_id, image_key, size);
        tokio::try_join!(
            write_atomically(get_path(ImageSize::Full), &photo.full),
            write_atomically(get_path(ImageSize::Thumbnail), &photo.thumbnail),
        )?;
        // A rename is durable only after its directory is synced, which Windows does not offer.
        #[cfg(unix)]
        fs::File::open(user_directory).await?.sync_all().await?;
        Ok(())
    }
}

/// Converts an untrusted upload to the files that are stored. CPU-bound.
pub fn convert_photo(upload: &[u8]) -> Result<EncodedPhoto, ApiError> {
    Ok(encoding::encode_photo(decoding::decode_photo(upload)?)?)
}

pub fn convert_storage_error(cause: impl Into<anyhow::Error>) -> ApiError {
    ApiError::new(ErrorCode::StorageUnavailable, "photo storage failed").with_cause(cause)
}

async fn write_atomically(path: PathBuf, contents: &[u8]) -> io::Result<()> {
    let temporary_path = path.with_extension("tmp");
    let mut file = fs::File::create(&temporary_path).await?;
    file.write_all(contents).await?;
    // Tokio reports the error of a buffered write from `flush`, not from `sync_all`.
    file.flush().await?;
    file.sync_all().await?;
    fs::rename(temporary_path, path).await
}

fn ignore_not_found(result: io::Result<()>) -> io::Result<()> {
    match result {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(()),
        result => result,
    }
}
