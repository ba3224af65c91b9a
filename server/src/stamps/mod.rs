//! Pure types that describe a stamp, shared by scans, valuation and items.

mod candidate;
mod condition;
mod details;

pub use candidate::Candidate;
pub use condition::Condition;
pub use details::StampDetails;
