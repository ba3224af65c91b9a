use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    providers::purchase_verifier::{Plan, SubscriptionStatus},
    schema::subscriptions,
};

#[derive(Debug, Deserialize, HasQuery, Serialize, ToSchema)]
#[diesel(table_name = subscriptions)]
pub struct Subscription {
    pub plan: Plan,
    /// `expired` once `current_period_end` has passed. Only `active` and `trialing` grant access.
    pub status: SubscriptionStatus,
    pub current_period_end: DateTime<Utc>,
}

#[derive(Debug, Deserialize, Serialize, ToSchema)]
pub struct SubscriptionResponse {
    /// Null if the user has never subscribed.
    #[schema(required)]
    pub subscription: Option<Subscription>,
}

#[derive(Deserialize, ToSchema)]
pub struct SubscriptionUpdate {
    /// Proof of purchase from the store.
    pub receipt: String,
}
