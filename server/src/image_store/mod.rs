//! Photos and their thumbnails on disk, in one directory per user.

use std::{
    io,
    path::{Path, PathBuf},
};

use uuid::Uuid;

pub struct ImageStore {
    directory: PathBuf,
}

impl ImageStore {
    pub async fn open(directory: &Path) -> io::Result<Self> {
        tokio::fs::create_dir_all(directory).await?;
        Ok(Self {
            directory: directory.to_owned(),
        })
    }

    pub async fn delete_user_images(&self, user_id: Uuid) -> io::Result<()> {
        match tokio::fs::remove_dir_all(self.directory.join(user_id.to_string())).await {
            Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(()),
            result => result,
        }
    }
}
