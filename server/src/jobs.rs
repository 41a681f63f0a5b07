//! Scheduled maintenance. Every node runs every job, so a batch must tolerate a concurrent one.

use std::sync::Arc;

use futures_util::future::BoxFuture;
use tokio::sync::Mutex;
use tokio::time::timeout;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::state::AppState;
use crate::{auth, blobs, limits, relay};

struct JobDefinition {
    name: &'static str,
    /// Cron expression whose first field is the second.
    schedule: &'static str,
    /// Returns how many items it processed, and repeats until that is zero.
    /// None of its transactions changes more than `JOB_BATCH_LENGTH` items.
    run_batch: fn(&AppState) -> BoxFuture<'_, anyhow::Result<u64>>,
}

const JOBS: &[JobDefinition] = &[
    JobDefinition {
        name: "reconcile_connections",
        schedule: "*/10 * * * * *",
        run_batch: |state| Box::pin(relay::reconcile_connections(state)),
    },
    JobDefinition {
        name: "delete_expired_envelopes",
        schedule: "15 */10 * * * *",
        run_batch: |state| Box::pin(relay::delete_expired_envelopes(state)),
    },
    JobDefinition {
        name: "purge_closed_mailboxes",
        schedule: "45 */10 * * * *",
        run_batch: |state| Box::pin(relay::purge_closed_mailboxes(state)),
    },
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
    JobDefinition {
        name: "delete_expired_blobs",
        schedule: "30 */5 * * * *",
        run_batch: |state| Box::pin(blobs::delete_expired_blobs(state)),
    },
];

/// No batch starts after `state.shutdown` is cancelled.
pub(crate) async fn start_scheduler(state: &AppState) -> anyhow::Result<()> {
    let scheduler = JobScheduler::new().await?;
    for definition in JOBS {
        let state = state.clone();
        let run_lock = Arc::new(Mutex::new(()));
        let job = Job::new_async(definition.schedule, move |_, _| {
            let (state, run_lock) = (state.clone(), run_lock.clone());
            Box::pin(async move {
                // A run that outlasts its interval must not overlap the next.
                let Ok(_guard) = run_lock.try_lock() else {
                    return;
                };
                if let Err(error) = run_job(&state, definition).await {
                    tracing::error!(job = definition.name, %error, "job failed");
                    state.metrics.count_job_failure(definition.name);
                }
            })
        })?;
        scheduler.add(job).await?;
    }
    Ok(scheduler.start().await?)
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
        let row_count = timeout(limits::JOB_BATCH_TIMEOUT, (definition.run_batch)(state)).await??;
        if row_count == 0 {
            break;
        }
        tracing::debug!(job = definition.name, row_count, "job batch finished");
    }
    Ok(())
}
