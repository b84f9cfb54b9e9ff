//! The access records that the Marco Civil da Internet (art. 15) requires. One is written for each
//! access token issued, so at least every 15 minutes of use.

use chrono::{DateTime, Months, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::http::client_address::ClientAddress;

const RETENTION_PERIOD: Months = Months::new(6);

pub async fn record_access(
    pool: &PgPool,
    user_id: Uuid,
    client: ClientAddress,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO access_records (user_id, ip_address, port, accessed_at)
         VALUES ($1, $2::text::inet, $3, $4)",
        user_id,
        client.ip.to_string(),
        client.port.map(i32::from),
        now
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_expired_records(pool: &PgPool, now: DateTime<Utc>) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM access_records WHERE accessed_at < $1",
        now - RETENTION_PERIOD
    )
    .execute(pool)
    .await?;
    Ok(())
}
