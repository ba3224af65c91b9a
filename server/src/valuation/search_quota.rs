//! The daily budget of marketplace searches, shared by all users.

use chrono::{DateTime, TimeDelta, Utc};
use diesel::QueryResult;
use uuid::Uuid;

use crate::{database::Connection, quota::Quota};

/// The last fifth of the budget is reserved, so that one large collection cannot exhaust it.
const RESERVED_FRACTION_DIVISOR: u32 = 5;
const SERVICE_SUBJECT: &str = "";

/// The searches of one user that may draw on the reserve.
const PRIORITY_QUOTA: Quota = Quota {
    name: "priority_market_searches",
    limit: 50,
    window: TimeDelta::days(1),
};

/// One search that has been counted.
pub struct SearchPermit {
    user_id: Uuid,
    has_priority: bool,
    consumed_at: DateTime<Utc>,
}

fn build_service_quota(limit: u32) -> Quota {
    Quota {
        name: "market_searches",
        limit,
        ..PRIORITY_QUOTA
    }
}

/// Returns `None` if the part of `daily_limit` that this user may use is exhausted.
pub async fn acquire_permit(
    connection: &mut Connection,
    user_id: Uuid,
    daily_limit: u32,
) -> QueryResult<Option<SearchPermit>> {
    let consumed_at = Utc::now();
    let has_priority = PRIORITY_QUOTA
        .try_consume_use(connection, &user_id.to_string(), consumed_at)
        .await?;
    let reserve = if has_priority {
        0
    } else {
        daily_limit / RESERVED_FRACTION_DIVISOR
    };
    let is_permitted = build_service_quota(daily_limit - reserve)
        .try_consume_use(connection, SERVICE_SUBJECT, consumed_at)
        .await?;
    Ok(is_permitted.then_some(SearchPermit {
        user_id,
        has_priority,
        consumed_at,
    }))
}

/// Reverts the count of a failed search; retries during an outage would exhaust the budget.
pub async fn refund_permit(
    connection: &mut Connection,
    permit: SearchPermit,
    daily_limit: u32,
) -> QueryResult<()> {
    if permit.has_priority {
        PRIORITY_QUOTA
            .refund_use(connection, &permit.user_id.to_string(), permit.consumed_at)
            .await?;
    }
    build_service_quota(daily_limit)
        .refund_use(connection, SERVICE_SUBJECT, permit.consumed_at)
        .await
}
