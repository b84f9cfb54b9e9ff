use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{Court, CreateCourtRequest, remove_duplicate_sports};
use crate::error::{ApiResult, ErrorCode};
use crate::facility::model::EARLIEST_EFFECTIVE_DATE;
use crate::facility::repository::load_locked_facility;
use crate::transaction::FacilityTransaction;

/// Lists the courts in display order, deleted ones included.
pub async fn load_courts(
    connection: &mut PgConnection,
    facility_id: Uuid,
) -> ApiResult<Vec<Court>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT courts AS "court!: Court" FROM courts
           WHERE facility_id = $1 ORDER BY sort_order, id"#,
        facility_id,
    )
    .fetch_all(connection)
    .await?)
}

/// Finds a court, even a deleted one.
pub async fn find_court(
    transaction: &mut FacilityTransaction,
    court_id: Uuid,
) -> ApiResult<Option<Court>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT courts AS "court!: Court" FROM courts WHERE facility_id = $1 AND id = $2"#,
        transaction.facility_id,
        court_id,
    )
    .fetch_optional(transaction.connection())
    .await?)
}

/// Fails with `not_found` for an unknown or deleted court.
pub async fn load_court(transaction: &mut FacilityTransaction, court_id: Uuid) -> ApiResult<Court> {
    let court = find_court(transaction, court_id).await?;
    Ok(court
        .filter(|court| court.deleted_at.is_none())
        .ok_or(ErrorCode::NotFound)?)
}

/// Adds a court after the existing ones.
pub async fn insert_court(
    transaction: &mut FacilityTransaction,
    request: CreateCourtRequest,
) -> ApiResult<Court> {
    let facility = load_locked_facility(transaction).await?;
    let calendar = facility.to_calendar();
    let today = calendar.get_business_date(transaction.now);
    let is_first_day = today <= calendar.get_business_date(facility.created_at);

    let court = sqlx::query_scalar!(
        r#"WITH first_version AS (
               INSERT INTO court_activity_versions (facility_id, court_id, effective_date, active)
               VALUES ($1, $2, $6, $5)
           )
           INSERT INTO courts (facility_id, id, name, sports, active, sort_order)
           SELECT $1, $2, $3, $4, $5, coalesce(max(sort_order) + 1, 0)
           FROM courts WHERE facility_id = $1
           RETURNING courts AS "court!: Court""#,
        transaction.facility_id,
        request.id,
        request.name,
        &remove_duplicate_sports(request.sports),
        request.active.unwrap_or(true),
        if is_first_day {
            EARLIEST_EFFECTIVE_DATE
        } else {
            today
        },
    )
    .fetch_one(transaction.connection())
    .await?;
    transaction.mark_config_changed().await?;
    Ok(court)
}

/// Stores `court`. Its active flag takes effect on today's business date.
pub async fn update_court(transaction: &mut FacilityTransaction, court: &Court) -> ApiResult<()> {
    let facility = load_locked_facility(transaction).await?;
    let today = facility.to_calendar().get_business_date(transaction.now);
    sqlx::query!(
        "WITH later_versions AS (
             DELETE FROM court_activity_versions
             WHERE facility_id = $1 AND court_id = $2 AND effective_date > $8
         ), current_version AS (
             INSERT INTO court_activity_versions (facility_id, court_id, effective_date, active)
             VALUES ($1, $2, $8, $5)
             ON CONFLICT (facility_id, court_id, effective_date) DO UPDATE SET active = $5
         )
         UPDATE courts SET name = $3, sports = $4, active = $5, sort_order = $6, deleted_at = $7
         WHERE facility_id = $1 AND id = $2",
        transaction.facility_id,
        court.id,
        court.name,
        &court.sports,
        court.active,
        court.sort_order,
        court.deleted_at,
        today,
    )
    .execute(transaction.connection())
    .await?;
    transaction.mark_config_changed().await
}

pub async fn reorder_courts(
    transaction: &mut FacilityTransaction,
    court_ids: &[Uuid],
) -> ApiResult<()> {
    let known_court_ids = sqlx::query_scalar!(
        "UPDATE courts SET sort_order = ordered.sort_order
         FROM (
             SELECT id,
                 row_number() OVER (ORDER BY array_position($2, id), sort_order, id) - 1 AS sort_order
             FROM courts WHERE facility_id = $1
         ) AS ordered
         WHERE courts.facility_id = $1 AND courts.id = ordered.id
         RETURNING courts.id",
        transaction.facility_id,
        court_ids,
    )
    .fetch_all(transaction.connection())
    .await?;
    if !court_ids.iter().all(|id| known_court_ids.contains(id)) {
        return Err(ErrorCode::NotFound.into());
    }
    transaction.mark_config_changed().await
}

/// Whether the court has a booking that is not cancelled and has not ended.
pub async fn has_future_bookings(
    transaction: &mut FacilityTransaction,
    court_id: Uuid,
) -> ApiResult<bool> {
    Ok(sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM court_allocations
               WHERE facility_id = $1 AND court_id = $2 AND period && tstzrange($3, NULL)
                   AND booking_id IS NOT NULL
           ) AS "exists!""#,
        transaction.facility_id,
        court_id,
        transaction.now,
    )
    .fetch_one(transaction.connection())
    .await?)
}
