//! Background jobs. Each exposes one step, which any number of instances may run at once.

use std::time::Duration;

use futures_util::future::{LocalBoxFuture, join_all};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::transaction::FacilityTransaction;
use crate::{account, auth, customers, notifications, series};

const HOUR: Duration = Duration::from_secs(60 * 60);

struct Job {
    name: &'static str,
    interval: Duration,
    run_step: fn(&AppState) -> LocalBoxFuture<'_, ApiResult<()>>,
}

const JOBS: &[Job] = &[
    Job {
        name: "record_reminders",
        interval: Duration::from_secs(10),
        run_step: |state| Box::pin(notifications::record_due_reminders(state)),
    },
    Job {
        name: "send_pushes",
        interval: Duration::from_secs(1),
        run_step: |state| Box::pin(notifications::send_due_pushes(state)),
    },
    Job {
        name: "extend_series",
        interval: HOUR,
        run_step: |state| Box::pin(series::extend_open_series(state)),
    },
    Job {
        name: "refresh_customer_statistics",
        interval: Duration::from_secs(60),
        run_step: |state| Box::pin(customers::refresh_expired_statistics(state)),
    },
    Job {
        name: "purge_accounts",
        interval: HOUR,
        run_step: |state| Box::pin(account::purge_due_accounts(state)),
    },
    Job {
        name: "expire_sign_in_data",
        interval: HOUR,
        run_step: |state| Box::pin(auth::delete_expired_data(state)),
    },
    Job {
        name: "expire_notifications",
        interval: HOUR,
        run_step: |state| Box::pin(notifications::delete_expired_data(state)),
    },
];

/// Runs each job at start and then at its interval, independently, so that a slow one delays no
/// other. Shutdown interrupts the running steps, which rolls their transactions back.
pub async fn run_until_shutdown(state: &AppState) {
    let loops = JOBS.iter().map(async |job| {
        loop {
            if let Err(error) = (job.run_step)(state).await {
                state.metrics.count_job_failure(job.name);
                tracing::error!(job = job.name, %error, "job step failed");
            }
            tokio::time::sleep(job.interval).await;
        }
    });
    state.shutdown.run_until_cancelled(join_all(loops)).await;
}

/// Runs one step of every job, in order.
pub async fn run_all_once(state: &AppState) -> ApiResult<()> {
    for job in JOBS {
        (job.run_step)(state).await?;
    }
    Ok(())
}

/// Calls `write` with a transaction on each facility in turn. One facility's failure does not
/// stop the others; the last error is returned.
pub async fn run_for_each_facility(
    state: &AppState,
    facility_ids: Vec<Uuid>,
    write: impl AsyncFn(FacilityTransaction) -> ApiResult<()>,
) -> ApiResult<()> {
    let mut result = Ok(());
    for facility_id in facility_ids {
        let outcome = match FacilityTransaction::begin_job(state, facility_id).await {
            Ok(transaction) => write(transaction).await,
            // Another instance purged the facility.
            Err(ApiError::Refused(ErrorCode::NotFound)) => Ok(()),
            Err(error) => Err(error),
        };
        if let Err(error) = outcome {
            tracing::error!(%facility_id, %error, "job failed for a facility");
            result = Err(error);
        }
    }
    result
}
