use sqlx::PgExecutor;
use uuid::Uuid;

use super::model::BookingSeries;
use crate::error::{ApiResult, ErrorCode};
use crate::transaction::FacilityTransaction;

pub async fn find_series(
    transaction: &mut FacilityTransaction,
    series_id: Uuid,
) -> ApiResult<Option<BookingSeries>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT booking_series AS "series!: BookingSeries" FROM booking_series
           WHERE facility_id = $1 AND id = $2"#,
        transaction.facility_id,
        series_id,
    )
    .fetch_optional(transaction.connection())
    .await?)
}

pub async fn load_series(
    transaction: &mut FacilityTransaction,
    series_id: Uuid,
) -> ApiResult<BookingSeries> {
    Ok(find_series(transaction, series_id)
        .await?
        .ok_or(ErrorCode::NotFound)?)
}

/// Inserts or updates `series`, and returns it as stored.
pub async fn save_series(
    transaction: &mut FacilityTransaction,
    series: &BookingSeries,
) -> ApiResult<BookingSeries> {
    Ok(sqlx::query_scalar!(
        r#"INSERT INTO booking_series (facility_id, id, customer_id, interval_weeks, created_at,
               court_id, sport, business_date, starts_at, ends_at, end_date, price_cents,
               price_overridden, note, skipped_dates, ended_at, next_occurrence_index)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
           ON CONFLICT (facility_id, id) DO UPDATE SET court_id = $6, sport = $7,
               business_date = $8, starts_at = $9, ends_at = $10, end_date = $11, price_cents = $12,
               price_overridden = $13, note = $14, skipped_dates = $15, ended_at = $16,
               next_occurrence_index = $17
           RETURNING booking_series AS "series!: BookingSeries""#,
        transaction.facility_id,
        series.id,
        series.customer_id,
        series.interval_weeks,
        series.created_at,
        series.court_id,
        series.sport,
        series.business_date,
        series.starts_at,
        series.ends_at,
        series.end_date,
        series.price_cents,
        series.price_overridden,
        series.note,
        &series.skipped_dates,
        series.ended_at,
        series.next_occurrence_index,
    )
    .fetch_one(transaction.connection())
    .await?)
}

/// Records `request_id`, and returns false when the series has already received it.
pub async fn claim_request_id(
    transaction: &mut FacilityTransaction,
    series_id: Uuid,
    request_id: Uuid,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "INSERT INTO series_requests (facility_id, series_id, request_id) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        transaction.facility_id,
        series_id,
        request_id,
    )
    .execute(transaction.connection())
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Lists the facility's series in creation order, or only those of `customer_id`.
pub async fn load_facility_series(
    executor: impl PgExecutor<'_>,
    facility_id: Uuid,
    customer_id: Option<Uuid>,
) -> ApiResult<Vec<BookingSeries>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT booking_series AS "series!: BookingSeries" FROM booking_series
           WHERE facility_id = $1 AND ($2::uuid IS NULL OR customer_id = $2)
           ORDER BY creation_order"#,
        facility_id,
        customer_id,
    )
    .fetch_all(executor)
    .await?)
}
