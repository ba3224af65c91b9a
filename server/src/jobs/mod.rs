//! Scheduled jobs. Runs can overlap and can be interrupted, so every job is idempotent.

mod purge;

use actix_web::web::Data;
use chrono::Utc;
use futures_util::{FutureExt, future::BoxFuture};
pub use purge::purge_deleted_data;
use tokio_cron_scheduler::JobScheduler;

use crate::{exchange_rates::refresh_exchange_rates, state::AppState};

#[derive(Clone, Copy)]
struct Job {
    name: &'static str,
    /// Cron expression in UTC, starting with the seconds field.
    schedule: &'static str,
    task: fn(&AppState) -> BoxFuture<'_, anyhow::Result<()>>,
}

const JOBS: &[Job] = &[
    Job {
        name: "purge_deleted_data",
        schedule: "0 */15 * * * *",
        task: |state| purge_deleted_data(state, Utc::now()).boxed(),
    },
    Job {
        name: "refresh_exchange_rates",
        // The ECB publishes at about 16:00 Central European Time.
        schedule: "0 0 16 * * *",
        task: |state| refresh_exchange_rates(state).boxed(),
    },
];

async fn run_job(job: Job, state: Data<AppState>) {
    if let Err(error) = (job.task)(&state).await {
        tracing::error!(job = job.name, "job failed: {error:#}");
    }
}

/// Also runs each job at once, because the scheduler does not repeat runs missed during downtime.
pub async fn start_scheduler(state: &Data<AppState>) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    for &job in JOBS {
        let state = state.clone();
        tokio::spawn(run_job(job, state.clone()));
        let cron_job = tokio_cron_scheduler::Job::new_async(job.schedule, move |_, _| {
            run_job(job, state.clone()).boxed()
        })?;
        scheduler.add(cron_job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}
