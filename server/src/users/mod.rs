//! User rows.

mod models;
mod queries;

pub use models::{Account, DeviceSettings, Theme, User};
pub use queries::{
    find_or_create_user_by_apple_subject, find_or_create_user_by_email, increment_sync_version,
    lock_user,
};
