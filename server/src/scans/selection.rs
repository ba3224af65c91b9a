//! The user's choice among a scan's candidates, and corrections to the chosen one.

use diesel::prelude::*;
use diesel_async::{AsyncConnection, RunQueryDsl};
use uuid::Uuid;

use super::{Identification, Scan, ScanStatus, ScanUpdate, queries};
use crate::{
    database::Connection,
    error::ApiError,
    schema::{valuations, value_estimates},
    stamps::{Candidate, StampDetails, build_search_query},
    validation::validate_range,
};

pub async fn update_scan(
    connection: &mut Connection,
    user_id: Uuid,
    scan_id: Uuid,
    update: &ScanUpdate,
) -> Result<Scan, ApiError> {
    connection
        .transaction(async |connection| {
            let scan = queries::lock_scan(connection, user_id, scan_id).await?;
            let (ScanStatus::Identified, Some(previous)) = (scan.status, &scan.identification)
            else {
                return Err(scan.build_state_conflict("an update"));
            };
            let identification = apply_update(previous.clone(), update)?;
            if identification != *previous {
                queries::upsert_identification(connection, scan_id, &identification).await?;
                delete_prices(connection, scan_id).await?;
            }
            Ok(Scan {
                identification: Some(identification),
                ..scan
            })
        })
        .await
}

fn apply_update(
    mut identification: Identification,
    update: &ScanUpdate,
) -> Result<Identification, ApiError> {
    if let Some(index) = update.selected_index {
        let last_index = identification.candidates.len() - 1;
        identification.selected_index = validate_range("selected_index", index, 0..=last_index)?;
    }
    if let Some(correction) = &update.correction {
        let candidate = &mut identification.candidates[identification.selected_index];
        correct_candidate(candidate, correction.validate()?);
    }
    Ok(identification)
}

fn correct_candidate(candidate: &mut Candidate, details: StampDetails) {
    if details == candidate.details {
        return;
    }
    // The note is about one design; its varieties differ only in the other fields.
    let is_same_design = details.country == candidate.details.country
        && details.denomination == candidate.details.denomination;
    if !is_same_design {
        candidate.variety_note = None;
    }
    candidate.search_query = build_search_query(&details);
    candidate.details = details;
    candidate.is_corrected = true;
}

/// The previous stamp's listings and estimates must be neither shown nor saved for the new one.
async fn delete_prices(connection: &mut Connection, scan_id: Uuid) -> QueryResult<()> {
    let estimates = value_estimates::table.filter(value_estimates::scan_id.eq(scan_id));
    diesel::delete(estimates).execute(connection).await?;
    let valuation = valuations::table.find(scan_id);
    diesel::delete(valuation).execute(connection).await?;
    Ok(())
}
