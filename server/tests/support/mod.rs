//! Harness for tests that call the HTTP API of a running application.

mod app;
mod chat;
mod client;
mod postgres_server;
mod scans;

pub use app::*;
pub use client::*;
pub use scans::*;
