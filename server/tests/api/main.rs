//! Tests of the HTTP API against PostgreSQL, with fake providers.
#![allow(clippy::unwrap_used)]

#[path = "../fakes/mod.rs"]
pub mod fakes;
#[path = "../support/mod.rs"]
pub mod support;

mod account;
mod auth;
mod authorization;
mod chat;
mod collection;
mod contract;
mod database_failures;
mod events;
mod items;
mod jobs;
mod migrations;
mod production;
mod scans;
mod subscriptions;
mod valuation;
