use chrono::TimeDelta;
use sqlx::PgPool;
use uuid::Uuid;

use super::model::{BookingAlert, Notification, NotificationSettings};
use crate::error::ApiResult;
use crate::state::AppState;
use crate::transaction::{DeletionType, FacilityTransaction};

const RETENTION_PERIOD: TimeDelta = TimeDelta::days(90);

/// Adds an inbox item for every member who wants this type of alert, and queues a push to their
/// devices. The author's item is already read and sends no push.
pub async fn record_booking_alert(
    transaction: &mut FacilityTransaction,
    alert: BookingAlert,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT record_booking_alert(facilities, $2, $3, $4) FROM facilities WHERE id = $1",
        transaction.facility_id,
        transaction.user_id,
        transaction.now,
        alert as _,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Deletes the inbox items that would open a deleted booking.
pub async fn delete_booking_notifications(
    transaction: &mut FacilityTransaction,
    booking_ids: &[Uuid],
) -> ApiResult<()> {
    let ids = sqlx::query_scalar!(
        "DELETE FROM notifications WHERE facility_id = $1 AND booking_id = ANY($2) RETURNING id",
        transaction.facility_id,
        booking_ids
    )
    .fetch_all(transaction.connection())
    .await?;
    transaction
        .record_deletions(DeletionType::Notification, &ids)
        .await
}

/// Returns `None` when the item is not in the inbox of the transaction's author.
pub async fn set_read(
    transaction: &mut FacilityTransaction,
    id: Uuid,
    read: bool,
) -> ApiResult<Option<Notification>> {
    let notification = sqlx::query_scalar!(
        r#"UPDATE notifications n SET read = $4, revision = $5
           WHERE facility_id = $1 AND id = $2 AND user_id = $3
           RETURNING n AS "notification!: Notification""#,
        transaction.facility_id,
        id,
        transaction.user_id,
        read,
        transaction.revision
    )
    .fetch_optional(transaction.connection())
    .await?;
    Ok(notification)
}

pub async fn mark_all_read(transaction: &mut FacilityTransaction) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE notifications SET read = true, revision = $3
         WHERE facility_id = $1 AND user_id = $2 AND NOT read",
        transaction.facility_id,
        transaction.user_id,
        transaction.revision
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

pub async fn save_settings(
    pool: &PgPool,
    user_id: Uuid,
    settings: &NotificationSettings,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users SET notify_new_booking = $2, notify_cancellation = $3, notify_reminder = $4
         WHERE id = $1",
        user_id,
        settings.new_booking,
        settings.cancellation,
        settings.reminder
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// The job step that drops old inbox items and reminder markers. It records no deletions, because
/// the app keeps only recent items.
pub async fn delete_expired_data(state: &AppState) -> ApiResult<()> {
    let cutoff = state.clock.now() - RETENTION_PERIOD;
    // Skipping locked rows avoids a deadlock with a facility's own transaction.
    sqlx::query!(
        "DELETE FROM notifications WHERE (facility_id, id) IN (
             SELECT facility_id, id FROM notifications WHERE created_at < $1 FOR UPDATE SKIP LOCKED
         )",
        cutoff
    )
    .execute(&state.pool)
    .await?;
    sqlx::query!(
        "DELETE FROM sent_reminders WHERE starts_at < $1",
        state.clock.now() - TimeDelta::days(1)
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
