use actix_web::{
    get, put,
    web::{Data, Json},
};

use super::{
    models::*,
    queries::{find_subscription, store_subscription},
};
use crate::{
    auth::Session,
    error::{ApiError, ErrorCode},
    events::Event,
    providers::ProviderError,
    state::AppState,
};

/// Returns the user's subscription.
#[utoipa::path(tag = "account", responses(
    (status = 200, description = "Current subscription", body = SubscriptionResponse),
))]
#[get("/subscription")]
pub async fn get_subscription(
    state: Data<AppState>,
    session: Session,
) -> Result<Json<SubscriptionResponse>, ApiError> {
    let mut connection = state.pool.get().await?;
    let subscription = find_subscription(&mut connection, session.user.id).await?;
    Ok(Json(SubscriptionResponse { subscription }))
}

/// Stores the subscription that a verified receipt describes.
#[utoipa::path(tag = "account", responses(
    (status = 200, description = "Updated subscription", body = SubscriptionResponse),
))]
#[put("/subscription")]
pub async fn update_subscription(
    state: Data<AppState>,
    session: Session,
    update: Json<SubscriptionUpdate>,
) -> Result<Json<SubscriptionResponse>, ApiError> {
    let verifier = &state.providers.purchase_verifier;
    let purchase = verifier
        .verify_receipt(&update.receipt)
        .await
        .map_err(convert_receipt_error)?;
    let mut connection = state.pool.get().await?;
    store_subscription(&mut connection, session.user.id, &purchase).await?;
    state
        .events
        .publish_event(session.user.id, Event::AccountChanged);
    let subscription = find_subscription(&mut connection, session.user.id).await?;
    Ok(Json(SubscriptionResponse { subscription }))
}

fn convert_receipt_error(error: ProviderError) -> ApiError {
    let api_error = match error {
        ProviderError::Rejected(_) => {
            ApiError::new(ErrorCode::InvalidReceipt, "receipt is invalid")
        }
        _ => ApiError::new(ErrorCode::StoreUnavailable, "receipt could not be verified"),
    };
    api_error.with_cause(error)
}
