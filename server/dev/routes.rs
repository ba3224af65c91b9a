//! Test login and scenario routes. They exist only in the dev server.

use actix_web::{
    HttpResponse, get,
    http::header::ContentType,
    post, put,
    web::{Data, Json, Path, Query, ServiceConfig},
};
use anyhow::Context;
use chrono::Utc;
use diesel_async::RunQueryDsl;
use perfora_server::{
    auth::{Session, SessionResponse, parse_email, start_session},
    chat::MESSAGES_PER_DAY,
    error::ApiError,
    schema::{market_searches, usage_counters},
    state::AppState,
    users::{DeviceSettings, find_or_create_user_by_email},
};
use serde::Deserialize;
use serde_json::{Value, json};

use crate::{
    demo_data::{DEMO_EMAIL, SeedOptions, seed_items},
    fakes::Fakes,
    samples::list_illustrated_stamps,
    scenario::{Scenario, SharedScenario},
};

pub struct DevState {
    pub fakes: Fakes,
    pub scenario: SharedScenario,
    pub stand_in_names: Vec<&'static str>,
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_status)
        .service(sign_in_without_code)
        .service(get_sign_in_code)
        .service(list_samples)
        .service(get_sample_photo)
        .service(add_sample_items)
        .service(set_scenario)
        .service(exhaust_chat_limit);
}

#[derive(Deserialize)]
struct AccountSelector {
    /// The demo account if absent.
    email: Option<String>,
}

impl AccountSelector {
    fn parse_email(&self) -> Result<String, ApiError> {
        Ok(parse_email(self.email.as_deref().unwrap_or(DEMO_EMAIL))?.to_string())
    }
}

#[get("/dev/status")]
async fn get_status(dev_state: Data<DevState>) -> Json<Value> {
    Json(json!({ "stand_ins": dev_state.stand_in_names }))
}

#[post("/dev/sign-in")]
async fn sign_in_without_code(
    state: Data<AppState>,
    account: Json<AccountSelector>,
) -> Result<Json<SessionResponse>, ApiError> {
    let mut connection = state.pool.get().await?;
    let user = find_or_create_user_by_email(
        &mut connection,
        &account.parse_email()?,
        &DeviceSettings::default(),
    )
    .await?;
    Ok(Json(
        start_session(&mut connection, &state.config, user).await?,
    ))
}

#[get("/dev/sign-in-code")]
async fn get_sign_in_code(
    dev_state: Data<DevState>,
    account: Query<AccountSelector>,
) -> Result<Json<Value>, ApiError> {
    let email = account.parse_email()?;
    let code = dev_state
        .fakes
        .mailer
        .find_sign_in_code(&email)
        .ok_or_else(|| ApiError::not_found("mail to", email))?;
    Ok(Json(json!({ "code": code })))
}

#[get("/dev/samples")]
async fn list_samples() -> Json<Value> {
    Json(
        list_illustrated_stamps()
            .iter()
            .map(|stamp| json!({ "file": stamp.file, "title": stamp.title }))
            .collect(),
    )
}

#[get("/dev/samples/{file}")]
async fn get_sample_photo(file: Path<String>) -> Result<HttpResponse, ApiError> {
    let stamp = list_illustrated_stamps()
        .into_iter()
        .find(|stamp| stamp.file == *file);
    let path = stamp
        .ok_or_else(|| ApiError::not_found("sample", &file))?
        .get_photo_path();
    let jpeg = tokio::fs::read(path)
        .await
        .context("cannot read sample photo")?;
    Ok(HttpResponse::Ok()
        .content_type(ContentType::jpeg())
        .body(jpeg))
}

#[post("/dev/items")]
async fn add_sample_items(
    state: Data<AppState>,
    session: Session,
    options: Json<SeedOptions>,
) -> Result<HttpResponse, ApiError> {
    seed_items(&state, session.user.id, &options).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Also clears the search cache and the usage counters, so that tests do not affect each other.
#[put("/dev/scenario")]
async fn set_scenario(
    state: Data<AppState>,
    dev_state: Data<DevState>,
    scenario: Json<Scenario>,
) -> Result<HttpResponse, ApiError> {
    dev_state.scenario.send_replace(*scenario);
    let mut connection = state.pool.get().await?;
    diesel::delete(market_searches::table)
        .execute(&mut connection)
        .await?;
    diesel::delete(usage_counters::table)
        .execute(&mut connection)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

#[post("/dev/chat-limit")]
async fn exhaust_chat_limit(
    state: Data<AppState>,
    session: Session,
) -> Result<HttpResponse, ApiError> {
    let mut connection = state.pool.get().await?;
    let subject = session.user.id.to_string();
    while MESSAGES_PER_DAY
        .try_consume_use(&mut connection, &subject, Utc::now())
        .await?
    {}
    Ok(HttpResponse::NoContent().finish())
}
