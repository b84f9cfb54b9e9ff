//! Makes writes wait, so that a test controls their order.

use sqlx::PgTransaction;

use crate::builders::TestFacility;
use crate::support::{TestApp, wait_until};

/// Holds the facility's row lock, as a slow write would.
pub async fn lock_facility(app: &TestApp, facility: &TestFacility) -> PgTransaction<'static> {
    let mut transaction = app.state.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM facilities WHERE owner_id = $1 FOR NO KEY UPDATE")
        .bind(facility.owner.id)
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction
}

pub async fn wait_for_blocked_writes(app: &TestApp, expected_count: i64) {
    let blocked_sessions =
        "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    wait_until("the writes wait for the lock", async || {
        app.count_rows(blocked_sessions).await >= expected_count
    })
    .await;
}
