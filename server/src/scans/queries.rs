use chrono::{DateTime, TimeDelta, Utc};
use diesel::{dsl::now, prelude::*};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::{Identification, Scan, ScanErrorCode, ScanStatus};
use crate::{
    database::Connection,
    error::ApiError,
    providers::identifier::IDENTIFICATION_TIMEOUT,
    schema::{identifications, scans},
    stamps::Condition,
};

/// The identification timeout plus a margin for writing the result.
const MAX_IDENTIFYING_DURATION: TimeDelta =
    TimeDelta::seconds(IDENTIFICATION_TIMEOUT.as_secs() as i64 + 5);

#[derive(HasQuery)]
#[diesel(table_name = scans, base_query = scans::table.left_join(identifications::table))]
struct ScanRow {
    id: Uuid,
    image_key: Uuid,
    status: ScanStatus,
    error_code: Option<ScanErrorCode>,
    created_at: DateTime<Utc>,
    #[diesel(embed)]
    identification: Option<IdentificationRow>,
}

#[derive(AsChangeset, Insertable, Queryable, Selectable)]
#[diesel(table_name = identifications)]
struct IdentificationRow {
    candidates: serde_json::Value,
    selected_index: i32,
    suggested_condition: Condition,
}

impl TryFrom<ScanRow> for Scan {
    type Error = anyhow::Error;

    fn try_from(row: ScanRow) -> anyhow::Result<Self> {
        Ok(Self {
            id: row.id,
            image_key: row.image_key,
            status: row.status,
            error_code: row.error_code,
            identification: row.identification.map(TryInto::try_into).transpose()?,
            created_at: row.created_at,
        })
    }
}

impl TryFrom<IdentificationRow> for Identification {
    type Error = anyhow::Error;

    fn try_from(row: IdentificationRow) -> anyhow::Result<Self> {
        Ok(Self {
            candidates: serde_json::from_value(row.candidates)?,
            selected_index: row.selected_index.try_into()?,
            suggested_condition: row.suggested_condition,
        })
    }
}

impl TryFrom<&Identification> for IdentificationRow {
    type Error = anyhow::Error;

    fn try_from(identification: &Identification) -> anyhow::Result<Self> {
        Ok(Self {
            candidates: serde_json::to_value(&identification.candidates)?,
            selected_index: identification.selected_index.try_into()?,
            suggested_condition: identification.suggested_condition,
        })
    }
}

pub async fn load_scan(
    connection: &mut Connection,
    user_id: Uuid,
    scan_id: Uuid,
) -> Result<Scan, ApiError> {
    let row = ScanRow::query()
        .filter(scans::id.eq(scan_id))
        .filter(scans::user_id.eq(user_id))
        .first(connection)
        .await
        .optional()?
        .ok_or_else(|| ApiError::not_found("scan", scan_id))?;
    Ok(row.try_into()?)
}

/// Like `load_scan`, and locks the scan's row until the transaction ends.
pub async fn lock_scan(
    connection: &mut Connection,
    user_id: Uuid,
    scan_id: Uuid,
) -> Result<Scan, ApiError> {
    // A separate statement: a locking join would return the identification from before the wait.
    scans::table
        .find(scan_id)
        .filter(scans::user_id.eq(user_id))
        .select(scans::id)
        .for_no_key_update()
        .execute(connection)
        .await?;
    load_scan(connection, user_id, scan_id).await
}

pub async fn load_unsaved_scans(
    connection: &mut Connection,
    user_id: Uuid,
) -> Result<Vec<Scan>, ApiError> {
    use ScanStatus::{Failed, Identified, Identifying};
    // Unlike `status <> 'saved'`, a list of values can use the index.
    let rows = ScanRow::query()
        .filter(scans::user_id.eq(user_id))
        .filter(scans::status.eq_any([Identifying, Identified, Failed]))
        .order((scans::created_at.desc(), scans::id))
        .load(connection)
        .await?;
    rows.into_iter().map(|row| Ok(row.try_into()?)).collect()
}

/// Considers the scans of all users.
pub async fn is_scan_id_used(connection: &mut Connection, scan_id: Uuid) -> QueryResult<bool> {
    diesel::select(diesel::dsl::exists(scans::table.find(scan_id)))
        .get_result(connection)
        .await
}

pub async fn is_image_owner(
    connection: &mut Connection,
    user_id: Uuid,
    image_key: Uuid,
) -> QueryResult<bool> {
    let scan = scans::table
        .filter(scans::image_key.eq(image_key))
        .filter(scans::user_id.eq(user_id));
    diesel::select(diesel::dsl::exists(scan))
        .get_result(connection)
        .await
}

/// Inserts the scan as `identifying`. Returns false if `scan_id` is already used.
pub async fn insert_scan(
    connection: &mut Connection,
    user_id: Uuid,
    scan_id: Uuid,
    image_key: Uuid,
) -> QueryResult<bool> {
    let row_count = diesel::insert_into(scans::table)
        .values((
            scans::id.eq(scan_id),
            scans::user_id.eq(user_id),
            scans::image_key.eq(image_key),
            scans::status.eq(ScanStatus::Identifying),
        ))
        .on_conflict(scans::id)
        .do_nothing()
        .execute(connection)
        .await?;
    Ok(row_count == 1)
}

/// Returns false, and changes nothing, unless the scan has `expected_status`.
pub async fn transition_status(
    connection: &mut Connection,
    scan_id: Uuid,
    expected_status: ScanStatus,
    new_status: ScanStatus,
    error_code: Option<ScanErrorCode>,
) -> QueryResult<bool> {
    let row_count = diesel::update(scans::table.find(scan_id))
        .filter(scans::status.eq(expected_status))
        .set((
            scans::status.eq(new_status),
            scans::error_code.eq(error_code),
            scans::status_changed_at.eq(now),
        ))
        .execute(connection)
        .await?;
    Ok(row_count == 1)
}

pub async fn mark_scan_saved(connection: &mut Connection, scan_id: Uuid) -> QueryResult<()> {
    use ScanStatus::{Identified, Saved};
    transition_status(connection, scan_id, Identified, Saved, None).await?;
    Ok(())
}

/// Fails the user's scans that have been `identifying` for longer than any task can run.
///
/// Recovery goes by age, not by server start, so that it also covers a result that could not be
/// written and spares the scans of other server instances.
pub async fn fail_interrupted_scans(connection: &mut Connection, user_id: Uuid) -> QueryResult<()> {
    diesel::update(scans::table)
        .filter(scans::user_id.eq(user_id))
        .filter(scans::status.eq(ScanStatus::Identifying))
        .filter((scans::status_changed_at + MAX_IDENTIFYING_DURATION).lt(now))
        .set((
            scans::status.eq(ScanStatus::Failed),
            scans::error_code.eq(ScanErrorCode::Interrupted),
            scans::status_changed_at.eq(now),
        ))
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn upsert_identification(
    connection: &mut Connection,
    scan_id: Uuid,
    identification: &Identification,
) -> Result<(), ApiError> {
    let row = IdentificationRow::try_from(identification)?;
    diesel::insert_into(identifications::table)
        .values((identifications::scan_id.eq(scan_id), &row))
        .on_conflict(identifications::scan_id)
        .do_update()
        .set(&row)
        .execute(connection)
        .await?;
    Ok(())
}
