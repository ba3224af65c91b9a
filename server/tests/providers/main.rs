//! Tests of the real provider clients against mock servers on loopback.
#![allow(clippy::unwrap_used)]

mod apple;
mod assistant;
mod ebay;
mod ecb;
mod identifier;
mod mailer;
mod model_client;
mod model_server;
