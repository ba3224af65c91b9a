mod identity_token;
mod server;
mod signing_keys;
mod token_endpoints;
