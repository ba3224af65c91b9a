use chrono::Utc;
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::Subscription;
use crate::{
    database::Connection,
    providers::purchase_verifier::{SubscriptionStatus, VerifiedPurchase},
    schema::subscriptions,
};

pub async fn find_subscription(
    connection: &mut Connection,
    user_id: Uuid,
) -> QueryResult<Option<Subscription>> {
    let Some(mut subscription) = Subscription::query()
        .find(user_id)
        .first(connection)
        .await
        .optional()?
    else {
        return Ok(None);
    };
    if subscription.current_period_end <= Utc::now() {
        subscription.status = SubscriptionStatus::Expired;
    }
    Ok(Some(subscription))
}

pub async fn store_subscription(
    connection: &mut Connection,
    user_id: Uuid,
    purchase: &VerifiedPurchase,
) -> QueryResult<()> {
    let columns = (
        subscriptions::plan.eq(purchase.plan),
        subscriptions::status.eq(purchase.status),
        subscriptions::current_period_end.eq(purchase.current_period_end),
        subscriptions::provider_customer_id.eq(&purchase.provider_customer_id),
    );
    diesel::insert_into(subscriptions::table)
        .values((subscriptions::user_id.eq(user_id), columns))
        .on_conflict(subscriptions::user_id)
        .do_update()
        .set(columns)
        .execute(connection)
        .await?;
    Ok(())
}
