//! Pure types and functions that describe a stamp, shared by scans, valuation and items.

mod candidate;
mod condition;
mod details;
mod issuers;
mod sanitizing;
mod search_query;

pub use candidate::Candidate;
pub use condition::Condition;
pub use details::StampDetails;
pub use issuers::{ISSUER_SPELLINGS, normalize_country};
pub use sanitizing::sanitize_candidates;
pub use search_query::{abbreviate_denomination, build_search_query};
