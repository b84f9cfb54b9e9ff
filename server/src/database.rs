use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, PgConnection, PgPool, PgTransaction};

use crate::settings::DatabaseSettings;

/// How long a request waits for a connection before it gets 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(2);
/// A ping on every acquire costs a round trip, so only connections idle for this long get one.
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);

pub fn create_background_pool(settings: &DatabaseSettings) -> PgPool {
    create_pool(settings, "0")
}

/// A request that times out cannot cancel its statement, which would keep the connection for as
/// long as it waits for a lock.
pub fn create_request_pool(settings: &DatabaseSettings) -> PgPool {
    create_pool(settings, "5s")
}

fn create_pool(settings: &DatabaseSettings, lock_timeout: &str) -> PgPool {
    let connect_options = settings.url.0.clone().options([
        ("statement_timeout", "30s"),
        ("lock_timeout", lock_timeout),
        // Releases a facility's lock when the instance that holds it freezes or is partitioned.
        ("idle_in_transaction_session_timeout", "30s"),
        // Compiling takes longer than any of the server's queries runs.
        ("jit", "off"),
    ]);
    PgPoolOptions::new()
        .max_connections(settings.pool_size.get())
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_AFTER_IDLE {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(connect_options)
}

/// Begins a read-only transaction whose queries all see the same committed state.
pub async fn begin_snapshot(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await
}

pub async fn migrate(settings: &DatabaseSettings) -> anyhow::Result<()> {
    let mut connection = connect(settings).await?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot apply the migrations")?;
    Ok(connection.close().await?)
}

/// Invalidates every sync cursor, and returns the number of facilities. A restored database reuses
/// revisions that devices have already seen with other contents.
pub async fn reset_sync_epochs(settings: &DatabaseSettings) -> anyhow::Result<u64> {
    let result = sqlx::query!("UPDATE facilities SET sync_epoch = gen_random_uuid()")
        .execute(&mut connect(settings).await?)
        .await?;
    Ok(result.rows_affected())
}

/// Opens a connection without the pool's timeouts.
async fn connect(settings: &DatabaseSettings) -> anyhow::Result<PgConnection> {
    PgConnection::connect_with(&settings.url.0)
        .await
        .context("cannot connect to the database at DATABASE_URL")
}
