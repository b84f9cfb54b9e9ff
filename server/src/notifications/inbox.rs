use chrono::TimeDelta;
use sqlx::PgPool;
use uuid::Uuid;

use super::model::{BookingAlert, Notification, NotificationSettings, NotificationType};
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
        "WITH items AS (
             INSERT INTO notifications (facility_id, id, user_id, type, booking_id, booking_count,
                 customer_id, court_id, starts_at, actor_id, read, created_at, revision)
             SELECT $1, gen_random_uuid(), u.id, $2, $3, $4, $5, $6, $7, $8,
                 u.id IS NOT DISTINCT FROM $8, $9, $10
             FROM memberships m
             JOIN users u ON u.id = m.user_id
             WHERE m.facility_id = $1 AND m.status = 'active'
                 AND CASE $2::notification_type
                     WHEN 'new_booking' THEN u.notify_new_booking
                     WHEN 'cancellation' THEN u.notify_cancellation
                     WHEN 'reminder' THEN u.notify_reminder
                 END
             RETURNING id, user_id, read
         )
         INSERT INTO push_deliveries (facility_id, notification_id, device_token_id, next_attempt_at)
         SELECT $1, items.id, d.id, $9
         FROM items
         JOIN device_tokens d ON d.user_id = items.user_id
         WHERE NOT items.read",
        transaction.facility_id,
        alert.notification_type as NotificationType,
        alert.booking_id,
        alert.booking_count,
        alert.customer_id,
        alert.court_id,
        alert.starts_at,
        transaction.user_id,
        transaction.now,
        transaction.revision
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
