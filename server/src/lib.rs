//! HTTP API of the Perfora app. `application::Application` is the composition root.

pub mod account;
pub mod application;
pub mod auth;
pub mod chat;
pub mod collection;
pub mod config;
pub mod database;
pub mod error;
pub mod events;
pub mod exchange_rates;
pub mod health;
pub mod image_store;
pub mod items;
pub mod jobs;
pub mod logging;
pub mod providers;
pub mod quota;
pub mod routes;
pub mod scans;
pub mod schema;
pub mod stamps;
pub mod state;
pub mod subscriptions;
pub mod users;
pub mod validation;
pub mod valuation;
