//! Usage limits over fixed time windows, counted in PostgreSQL.

use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use diesel::{prelude::*, query_dsl::methods::FilterDsl as UpsertFilter};
use diesel_async::RunQueryDsl;

use crate::{database::Connection, schema::usage_counters};

pub struct Quota {
    pub name: &'static str,
    pub limit: u32,
    /// At most one day. Windows are aligned to midnight UTC.
    pub window: TimeDelta,
}

impl Quota {
    /// Counts one use by `subject`. Returns false, and counts nothing, at the limit.
    pub async fn try_consume(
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

    /// Reverts the `try_consume` call that was made with `consumed_at`.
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

    pub async fn get_usage_count(
        &self,
        connection: &mut Connection,
        subject: &str,
        now: DateTime<Utc>,
    ) -> QueryResult<i32> {
        let usage_count = usage_counters::table
            .find((self.name, subject, self.get_window_start(now)))
            .select(usage_counters::usage_count)
            .first(connection)
            .await
            .optional()?;
        Ok(usage_count.unwrap_or(0))
    }

    fn get_window_start(&self, now: DateTime<Utc>) -> DateTime<Utc> {
        now.duration_trunc(self.window)
            .expect("window is a positive duration of at most one day")
    }
}
