//! The counts and dates stored on each customer, so that `/sync` never reads their history.

use uuid::Uuid;

use crate::error::ApiResult;
use crate::jobs::run_for_each_facility;
use crate::state::AppState;
use crate::transaction::FacilityTransaction;

/// Recalculates the customers' statistics from their bookings, and gives them the new revision.
pub async fn refresh_customer_statistics(
    transaction: &mut FacilityTransaction,
    customer_ids: &[Uuid],
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE customers SET revision = $3,
             (booking_count, cancellation_count, no_show_count, last_visit_date,
                 recent_incident_dates, statistics_expire_at) = (
                 SELECT count(*) FILTER (WHERE status <> 'cancelled' AND NOT is_future_occurrence),
                     count(*) FILTER (WHERE cancellation_source = 'customer'),
                     count(*) FILTER (WHERE status = 'no_show'),
                     max(business_date) FILTER (WHERE status = 'completed'),
                     coalesce((array_agg(business_date ORDER BY business_date DESC)
                         FILTER (WHERE late_cancel OR status = 'no_show'))[1:2], '{}'),
                     min(starts_at) FILTER (WHERE is_future_occurrence)
                 FROM bookings, LATERAL (
                     SELECT series_id IS NOT NULL AND starts_at > $4
                         AND status IN ('pending', 'confirmed') AS is_future_occurrence
                 ) AS flags
                 WHERE bookings.facility_id = $1 AND customer_id = customers.id
             )
         WHERE facility_id = $1 AND id = ANY($2) AND deleted_at IS NULL",
        transaction.facility_id,
        customer_ids,
        transaction.revision,
        transaction.now,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Job step: counts the series occurrences that have started since their customer's last refresh.
pub async fn refresh_expired_statistics(state: &AppState) -> ApiResult<()> {
    let facility_ids = sqlx::query_scalar!(
        "SELECT DISTINCT facility_id FROM customers WHERE statistics_expire_at <= $1",
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    run_for_each_facility(state, facility_ids, async |mut transaction| {
        let customer_ids = sqlx::query_scalar!(
            "SELECT id FROM customers WHERE facility_id = $1 AND statistics_expire_at <= $2",
            transaction.facility_id,
            transaction.now,
        )
        .fetch_all(transaction.connection())
        .await?;
        refresh_customer_statistics(&mut transaction, &customer_ids).await?;
        transaction.commit().await
    })
    .await
}
