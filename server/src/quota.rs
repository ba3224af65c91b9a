//! Usage limits over fixed time windows, counted in PostgreSQL.

use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use diesel::{prelude::*, query_dsl::methods::FilterDsl as UpsertFilter};
use diesel_async::RunQueryDsl;

use crate::{
    database::Connection,
    error::{ApiError, ErrorCode},
    schema::usage_counters,
};

pub struct Quota {
    pub name: &'static str,
    pub limit: u32,
    /// At most one day. Windows are aligned to midnight UTC.
    pub window: TimeDelta,
}

impl Quota {
    /// Counts one use by `subject`. Returns false, and counts nothing, at the limit.
    pub async fn try_consume_use(
        &self,
        connection: &mut Connection,
        subject: &str,
        now: DateTime<Utc>,
    ) -> QueryResult<bool> {
        if self.limit == 0 {
            return Ok(false);
        }
        let limit = i32::try_from(self.limit).unwrap_or(i32::MAX);
        let upsert = diesel::insert_into(usage_counters::table)
            .values((
                usage_counters::name.eq(self.name),
                usage_counters::subject.eq(subject),
                usage_counters::window_start.eq(self.get_window_start(now)),
                usage_counters::usage_count.eq(1),
            ))
            .on_conflict(usage_counters::table.primary_key())
            .do_update()
            .set(usage_counters::usage_count.eq(usage_counters::usage_count + 1));
        let row_count = UpsertFilter::filter(upsert, usage_counters::usage_count.lt(limit))
            .execute(connection)
            .await?;
        Ok(row_count == 1)
    }

    /// Like `try_consume_use`, but fails with `error_code` at the limit.
    pub async fn consume_use(
        &self,
        connection: &mut Connection,
        subject: &str,
        now: DateTime<Utc>,
        error_code: ErrorCode,
    ) -> Result<(), ApiError> {
        if self.try_consume_use(connection, subject, now).await? {
            return Ok(());
        }
        let Self {
            name,
            limit,
            window,
        } = self;
        let message = format!(
            "limit of {limit} {name} in {} h is reached",
            window.num_hours()
        );
        Err(ApiError::new(error_code, message))
    }

    /// Reverts the use that was counted at `consumed_at`.
    pub async fn refund_use(
        &self,
        connection: &mut Connection,
        subject: &str,
        consumed_at: DateTime<Utc>,
    ) -> QueryResult<()> {
        let key = (self.name, subject, self.get_window_start(consumed_at));
        diesel::update(usage_counters::table.find(key))
            .set(usage_counters::usage_count.eq(usage_counters::usage_count - 1))
            .execute(connection)
            .await?;
        Ok(())
    }

    fn get_window_start(&self, now: DateTime<Utc>) -> DateTime<Utc> {
        now.duration_trunc(self.window)
            .expect("window is a positive duration of at most one day")
    }
}
