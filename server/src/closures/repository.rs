use std::ops::Range;

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::model::{CancelledBooking, ClosureScope, CourtClosure};
use crate::blocks::model::Block;
use crate::bookings::model::Booking;
use crate::error::{ApiResult, ErrorCode};
use crate::transaction::FacilityTransaction;

const MAX_LISTED_CLOSURES: i64 = 100;

pub async fn find_closure(
    executor: impl PgExecutor<'_>,
    facility_id: Uuid,
    closure_id: Uuid,
) -> ApiResult<Option<CourtClosure>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT court_closures AS "closure!: CourtClosure" FROM court_closures
           WHERE facility_id = $1 AND id = $2"#,
        facility_id,
        closure_id,
    )
    .fetch_optional(executor)
    .await?)
}

pub async fn load_closure(
    executor: impl PgExecutor<'_>,
    facility_id: Uuid,
    closure_id: Uuid,
) -> ApiResult<CourtClosure> {
    Ok(find_closure(executor, facility_id, closure_id)
        .await?
        .ok_or(ErrorCode::NotFound)?)
}

pub async fn load_latest_closures(
    executor: impl PgExecutor<'_>,
    facility_id: Uuid,
) -> ApiResult<Vec<CourtClosure>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT court_closures AS "closure!: CourtClosure" FROM court_closures
           WHERE facility_id = $1 ORDER BY starts_at DESC, created_at DESC LIMIT $2"#,
        facility_id,
        MAX_LISTED_CLOSURES,
    )
    .fetch_all(executor)
    .await?)
}

/// Lists the closures in force that share a court and some time with `closure`.
pub async fn load_overlapping_closures(
    transaction: &mut FacilityTransaction,
    closure: &CourtClosure,
) -> ApiResult<Vec<CourtClosure>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT court_closures AS "closure!: CourtClosure" FROM court_closures
           WHERE facility_id = $1 AND id <> $2 AND lifted_at IS NULL AND court_ids && $3
               AND starts_at < $5 AND ends_at > $4
           ORDER BY created_at"#,
        transaction.facility_id,
        closure.id,
        &closure.court_ids,
        closure.starts_at,
        closure.ends_at,
    )
    .fetch_all(transaction.connection())
    .await?)
}

/// Inserts or updates `closure`, and returns it as stored.
pub async fn save_closure(
    transaction: &mut FacilityTransaction,
    closure: &CourtClosure,
) -> ApiResult<CourtClosure> {
    Ok(sqlx::query_scalar!(
        r#"INSERT INTO court_closures (facility_id, id, court_ids, starts_at, ends_at, reason,
               cancelled_booking_ids, block_ids, created_at, notified_customer_ids, lifted_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
           ON CONFLICT (facility_id, id) DO UPDATE SET notified_customer_ids = $10, lifted_at = $11
           RETURNING court_closures AS "closure!: CourtClosure""#,
        transaction.facility_id,
        closure.id,
        &closure.court_ids,
        closure.starts_at,
        closure.ends_at,
        closure.reason,
        &closure.cancelled_booking_ids,
        &closure.block_ids,
        closure.created_at,
        &closure.notified_customer_ids,
        closure.lifted_at,
    )
    .fetch_one(transaction.connection())
    .await?)
}

/// Lists the pending and confirmed bookings that overlap `scope`, by start time. Fails with
/// `not_found` when one of its courts is unknown or deleted.
pub async fn load_affected_bookings(
    executor: impl PgExecutor<'_>,
    facility_id: Uuid,
    scope: &ClosureScope,
) -> ApiResult<Vec<Booking>> {
    let row = sqlx::query!(
        r#"SELECT
               (SELECT count(*) FROM courts
                WHERE facility_id = $1 AND id = ANY($2) AND deleted_at IS NULL) AS "court_count!",
               ARRAY(
                   SELECT bookings FROM court_allocations allocations
                   JOIN bookings ON bookings.facility_id = $1 AND bookings.id = booking_id
                   WHERE allocations.facility_id = $1 AND allocations.court_id = ANY($2)
                       AND period && tstzrange($3, $4) AND status IN ('pending', 'confirmed')
                   ORDER BY starts_at, id
               ) AS "bookings!: Vec<Booking>""#,
        facility_id,
        &scope.court_ids,
        scope.period.start,
        scope.period.end,
    )
    .fetch_one(executor)
    .await?;
    if row.court_count != scope.court_ids.len() as i64 {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(row.bookings)
}

pub async fn load_cancelled_bookings(
    executor: impl PgExecutor<'_>,
    facility_id: Uuid,
    closure: &CourtClosure,
) -> ApiResult<Vec<CancelledBooking>> {
    Ok(sqlx::query_as!(
        CancelledBooking,
        r#"SELECT bookings AS "booking!: Booking",
               (SELECT coalesce(sum(amount_cents), 0)::bigint FROM payments
                WHERE facility_id = $1 AND booking_id = bookings.id AND refunded_at IS NOT NULL)
                   AS "refunded_cents!"
           FROM bookings WHERE facility_id = $1 AND id = ANY($2) ORDER BY starts_at, id"#,
        facility_id,
        &closure.cancelled_booking_ids,
    )
    .fetch_all(executor)
    .await?)
}

/// Lists the court and the period of each booking and block that holds time inside `scope`.
pub async fn load_allocations(
    transaction: &mut FacilityTransaction,
    scope: &ClosureScope,
) -> ApiResult<Vec<(Uuid, Range<DateTime<Utc>>)>> {
    Ok(sqlx::query!(
        r#"SELECT court_id, lower(period) AS "starts_at!", upper(period) AS "ends_at!"
           FROM court_allocations
           WHERE facility_id = $1 AND court_id = ANY($2) AND period && tstzrange($3, $4)"#,
        transaction.facility_id,
        &scope.court_ids,
        scope.period.start,
        scope.period.end,
    )
    .map(|row| (row.court_id, row.starts_at..row.ends_at))
    .fetch_all(transaction.connection())
    .await?)
}

/// Lists the closure's blocks that end after `instant`.
pub async fn load_blocks_ending_after(
    transaction: &mut FacilityTransaction,
    closure_id: Uuid,
    instant: DateTime<Utc>,
) -> ApiResult<Vec<Block>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT blocks AS "block!: Block" FROM blocks
           WHERE facility_id = $1 AND closure_id = $2 AND ends_at > $3"#,
        transaction.facility_id,
        closure_id,
        instant,
    )
    .fetch_all(transaction.connection())
    .await?)
}
