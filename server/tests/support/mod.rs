//! Harness for tests that call the HTTP API of a running application.

mod app;
mod chat;
mod client;
mod collection;
mod item_fixtures;
mod items;
mod market;
mod postgres_server;
mod production_server;
mod raw_request;
mod scans;
mod valuation;

pub use app::*;
pub use client::*;
pub use item_fixtures::*;
pub use items::*;
pub use production_server::*;
pub use raw_request::*;
pub use scans::*;
pub use valuation::*;
