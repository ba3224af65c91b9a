use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::StampDetails;

/// One possible identity of a photographed stamp.
#[derive(Clone, Debug, Default, Deserialize, PartialEq, Serialize, ToSchema)]
pub struct Candidate {
    #[serde(flatten)]
    pub details: StampDetails,
    /// 0 to 100.
    pub confidence: i32,
    pub search_query: String,
    /// What to check on the stamp itself to tell apart the varieties of this design.
    #[schema(required)]
    pub variety_note: Option<String>,
    /// Whether the user edited the details; `confidence` then refers to the model's version.
    pub is_corrected: bool,
}
