//! Scheduled maintenance. Every node runs every job, so a batch must tolerate a concurrent one.

use futures_util::future::BoxFuture;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::state::AppState;
use crate::{auth, limits};

struct JobDefinition {
    name: &'static str,
    /// Cron expression whose first field is the second.
    schedule: &'static str,
    /// Processes at most `JOB_BATCH_LENGTH` rows and returns their count. It repeats until that is zero.
    run_batch: fn(&AppState) -> BoxFuture<'_, anyhow::Result<u64>>,
}

const JOBS: &[JobDefinition] = &[
    JobDefinition {
        name: "prune_rate_limiters",
        schedule: "0 * * * * *",
        run_batch: |state| Box::pin(limits::prune_rate_limiters(state)),
    },
    JobDefinition {
        name: "delete_expired_challenges",
        schedule: "0 5 * * * *",
        run_batch: |state| Box::pin(auth::delete_expired_challenges(state)),
    },
    JobDefinition {
        name: "delete_expired_registration_tokens",
        schedule: "0 10 * * * *",
        run_batch: |state| Box::pin(auth::delete_expired_registration_tokens(state)),
    },
];

pub(crate) async fn start_scheduler(state: &AppState) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    for definition in JOBS {
        let state = state.clone();
        let job = Job::new_async(definition.schedule, move |_, _| {
            let state = state.clone();
            Box::pin(async move {
                if let Err(error) = run_job(&state, definition).await {
                    tracing::error!(job = definition.name, %error, "job failed");
                }
            })
        })?;
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

/// Runs each job once, whatever its schedule.
pub async fn run_all_jobs(state: &AppState) -> anyhow::Result<()> {
    for definition in JOBS {
        run_job(state, definition).await?;
    }
    Ok(())
}

async fn run_job(state: &AppState, definition: &JobDefinition) -> anyhow::Result<()> {
    while !state.shutdown.is_cancelled() {
        let row_count = (definition.run_batch)(state).await?;
        if row_count == 0 {
            break;
        }
        tracing::debug!(job = definition.name, row_count, "job batch finished");
    }
    Ok(())
}
