use actix_web::{FromRequest, HttpRequest, dev::Payload, web::Data};
use futures_util::future::LocalBoxFuture;

use super::queries::find_subscription;
use crate::{
    auth::Session,
    error::{ApiError, ErrorCode},
    providers::purchase_verifier::SubscriptionStatus,
    state::AppState,
    users::User,
};

/// Extractor for routes that need an active or trialing subscription.
pub struct ActiveSubscriber {
    pub user: User,
}

impl FromRequest for ActiveSubscriber {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let Session { user, .. } = Session::extract(&request).await?;
            let state: &Data<AppState> = request.app_data().expect("AppState is registered");
            let mut connection = state.pool.get().await?;
            let subscription = find_subscription(&mut connection, user.id).await?;
            match subscription.map(|subscription| subscription.status) {
                Some(SubscriptionStatus::Active | SubscriptionStatus::Trialing) => {
                    Ok(Self { user })
                }
                _ => Err(ApiError::new(
                    ErrorCode::SubscriptionRequired,
                    "subscription status must be active or trialing",
                )),
            }
        })
    }
}
