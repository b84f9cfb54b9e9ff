use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::model::{DevicePlatform, DeviceTokenRequest};
use crate::error::ApiResult;

const MAX_DEVICES_PER_USER: i64 = 10;

/// A token belongs to whoever signed in on its device last. Only a user's latest devices are kept.
pub async fn save_device_token(
    pool: &PgPool,
    user_id: Uuid,
    request: &DeviceTokenRequest,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH oldest AS (
             DELETE FROM device_tokens WHERE id IN (
                 SELECT id FROM device_tokens WHERE user_id = $1 AND token <> $2
                 ORDER BY updated_at DESC OFFSET $5
             )
         )
         INSERT INTO device_tokens (id, user_id, token, platform, updated_at)
         VALUES (gen_random_uuid(), $1, $2, $3, $4)
         ON CONFLICT (token) DO UPDATE SET user_id = $1, platform = $3, updated_at = $4",
        user_id,
        request.token,
        request.platform as DevicePlatform,
        now,
        MAX_DEVICES_PER_USER - 1
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_device_token(pool: &PgPool, token: &str) -> ApiResult<()> {
    sqlx::query!("DELETE FROM device_tokens WHERE token = $1", token)
        .execute(pool)
        .await?;
    Ok(())
}
