//! State changes of a scan: upload, identification, retry and deletion.
//!
//! A scan's row is inserted after its photo is stored, so every scan on the server has a photo.
//! `uploading` is the state of a scan that exists only on the device.

use chrono::{TimeDelta, Utc};
use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use uuid::Uuid;

use super::{
    Scan,
    ScanStatus::{Failed, Identified, Identifying, Saved},
    ScanUpload, identify_photo,
    queries::{self, transition_status},
};
use crate::{
    database::Connection,
    error::{ApiError, ErrorCode},
    image_store::ImageSize,
    quota::Quota,
    schema::scans,
    state::AppState,
};

const IDENTIFICATIONS_PER_DAY: Quota = Quota {
    name: "identifications",
    limit: 2000,
    window: TimeDelta::days(1),
};

/// Of any number of calls with one `upload.id`, only one stores its photo and identifies it.
pub async fn create_scan(
    state: &AppState,
    user_id: Uuid,
    upload: &ScanUpload,
) -> Result<Scan, ApiError> {
    let scan_id = *upload.id;
    if queries::is_scan_id_used(&mut *state.pool.get().await?, scan_id).await? {
        return load_current_scan(state, user_id, scan_id).await;
    }
    let image_key = state
        .image_store
        .save_photo(user_id, upload.photo.file.path())
        .await?;
    let insertion = state
        .pool
        .get()
        .await?
        .transaction::<_, ApiError, _>(async |connection| {
            let is_inserted = queries::insert_scan(connection, user_id, scan_id, image_key).await?;
            if is_inserted {
                consume_quota(connection, user_id).await?;
            }
            Ok(is_inserted)
        })
        .await;
    match insertion {
        Ok(true) => identify_scan(state, user_id, scan_id, image_key).await?,
        Ok(false) => delete_unreferenced_photo(state, user_id, image_key).await,
        Err(error) => {
            // After a database error the commit may have succeeded, so the photo must stay.
            if error.code == ErrorCode::IdentificationLimitReached {
                delete_unreferenced_photo(state, user_id, image_key).await;
            }
            return Err(error);
        }
    }
    load_current_scan(state, user_id, scan_id).await
}

/// Returns a scan that is not `failed` unchanged, so that repeating the request is harmless.
pub async fn retry_scan(state: &AppState, user_id: Uuid, scan_id: Uuid) -> Result<Scan, ApiError> {
    let scan = load_current_scan(state, user_id, scan_id).await?;
    let is_restarted = state
        .pool
        .get()
        .await?
        .transaction::<_, ApiError, _>(async |connection| {
            let is_restarted =
                transition_status(connection, scan_id, Failed, Identifying, None).await?;
            if is_restarted {
                consume_quota(connection, user_id).await?;
            }
            Ok(is_restarted)
        })
        .await?;
    if is_restarted {
        identify_scan(state, user_id, scan_id, scan.image_key).await?;
    }
    load_current_scan(state, user_id, scan_id).await
}

/// Loads a scan after crash recovery, so that `identifying` means that a task can still finish.
pub async fn load_current_scan(
    state: &AppState,
    user_id: Uuid,
    scan_id: Uuid,
) -> Result<Scan, ApiError> {
    let mut connection = state.pool.get().await?;
    queries::fail_interrupted_scans(&mut connection, user_id).await?;
    queries::load_scan(&mut connection, user_id, scan_id).await
}

pub async fn delete_scan(state: &AppState, user_id: Uuid, scan_id: Uuid) -> Result<(), ApiError> {
    let image_key = state
        .pool
        .get()
        .await?
        .transaction(async |connection| {
            let scan = queries::lock_scan(connection, user_id, scan_id).await?;
            if scan.status == Saved {
                return Err(scan.build_state_conflict("deletion"));
            }
            diesel::delete(scans::table.find(scan_id))
                .execute(connection)
                .await?;
            Ok(scan.image_key)
        })
        .await?;
    delete_unreferenced_photo(state, user_id, image_key).await;
    Ok(())
}

async fn consume_quota(connection: &mut Connection, user_id: Uuid) -> Result<(), ApiError> {
    let error_code = ErrorCode::IdentificationLimitReached;
    IDENTIFICATIONS_PER_DAY
        .consume_use(connection, &user_id.to_string(), Utc::now(), error_code)
        .await
}

/// Moves an `identifying` scan to `identified` or `failed`, unless it was deleted meanwhile.
async fn identify_scan(
    state: &AppState,
    user_id: Uuid,
    scan_id: Uuid,
    image_key: Uuid,
) -> Result<(), ApiError> {
    let jpeg = state
        .image_store
        .read_photo(user_id, image_key, ImageSize::Full)
        .await?;
    let result = identify_photo(state.providers.identifier.as_ref(), &jpeg).await;
    let mut connection = state.pool.get().await?;
    connection
        .transaction(async |connection| {
            match &result {
                Ok(identification) => {
                    if transition_status(connection, scan_id, Identifying, Identified, None).await?
                    {
                        queries::upsert_identification(connection, scan_id, identification).await?;
                    }
                }
                Err(code) => {
                    transition_status(connection, scan_id, Identifying, Failed, Some(*code))
                        .await?;
                }
            }
            Ok(())
        })
        .await
}

/// A failure is only logged: no route serves the file, and the account's purge removes it.
async fn delete_unreferenced_photo(state: &AppState, user_id: Uuid, image_key: Uuid) {
    if let Err(error) = state.image_store.delete_photo(user_id, image_key).await {
        tracing::warn!(%image_key, %error, "photo deletion failed");
    }
}
