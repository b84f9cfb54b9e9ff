//! One reminder per confirmed booking and start time, once it is inside the facility's lead time.

use super::inbox::record_booking_alert;
use super::model::{BookingAlert, NotificationType};
use crate::error::ApiResult;
use crate::jobs::run_for_each_facility;
use crate::state::AppState;
use crate::transaction::FacilityTransaction;

/// The job step that puts the due reminders in the members' inboxes.
pub async fn record_due_reminders(state: &AppState) -> ApiResult<()> {
    let facility_ids = sqlx::query_scalar!(
        "SELECT f.id FROM facilities f, LATERAL (SELECT FROM find_due_reminders(f, $1) LIMIT 1) due",
        state.clock.now()
    )
    .fetch_all(&state.pool)
    .await?;
    run_for_each_facility(state, facility_ids, record_facility_reminders).await
}

/// Looks again under the facility's lock, because a booking may have changed or another instance
/// may have sent its reminder.
async fn record_facility_reminders(mut transaction: FacilityTransaction) -> ApiResult<()> {
    let bookings = sqlx::query!(
        r#"WITH due AS (
               SELECT b.* FROM facilities f, find_due_reminders(f, $2) b WHERE f.id = $1
           ), markers AS (
               INSERT INTO sent_reminders (facility_id, booking_id, starts_at)
               SELECT facility_id, id, starts_at FROM due
           )
           SELECT id, customer_id, court_id, starts_at FROM due ORDER BY starts_at"#,
        transaction.facility_id,
        transaction.now
    )
    .fetch_all(transaction.connection())
    .await?;
    if bookings.is_empty() {
        return Ok(());
    }
    for booking in bookings {
        let alert = BookingAlert {
            notification_type: NotificationType::Reminder,
            booking_id: booking.id,
            booking_count: 1,
            customer_id: booking.customer_id,
            court_id: booking.court_id,
            starts_at: booking.starts_at,
        };
        record_booking_alert(&mut transaction, alert).await?;
    }
    transaction.commit().await
}
