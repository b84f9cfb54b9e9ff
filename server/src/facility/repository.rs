use anyhow::Context;
use chrono::NaiveDate;
use chrono_tz::Tz;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::model::{Facility, OpeningHoursVersion};
use super::opening_hours::OpeningHours;
use crate::error::{ApiResult, ErrorCode};
use crate::transaction::FacilityTransaction;

pub fn parse_timezone(name: &str) -> ApiResult<Tz> {
    Ok(name
        .parse()
        .with_context(|| format!("facilities.timezone {name:?} is not an IANA zone"))?)
}

pub async fn load_facility(
    connection: &mut PgConnection,
    facility_id: Uuid,
) -> ApiResult<Facility> {
    let row = sqlx::query!(
        r#"SELECT id, owner_id, name, city, timezone, slot_minutes, cancel_notice_hours,
               reminder_minutes, pix_key, created_at,
               (SELECT weekly_hours FROM current_opening_hours WHERE facility_id = $1)
                   AS "weekly_hours!: Json<Vec<OpeningHours>>"
           FROM facilities WHERE id = $1"#,
        facility_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    Ok(Facility {
        id: row.id,
        owner_id: row.owner_id,
        name: row.name,
        city: row.city,
        timezone: parse_timezone(&row.timezone)?,
        opening_hours: row.weekly_hours.0,
        slot_minutes: row.slot_minutes,
        cancel_notice_hours: row.cancel_notice_hours,
        reminder_minutes: row.reminder_minutes,
        pix_key: row.pix_key,
        created_at: row.created_at,
    })
}

/// The facility that `transaction` has locked.
pub async fn load_locked_facility(transaction: &mut FacilityTransaction) -> ApiResult<Facility> {
    let facility_id = transaction.facility_id;
    load_facility(transaction.connection(), facility_id).await
}

/// Lists the versions by ascending effective date. The first applies to every earlier date.
pub async fn load_opening_hours_versions(
    connection: &mut PgConnection,
    facility_id: Uuid,
) -> ApiResult<Vec<OpeningHoursVersion>> {
    let versions = sqlx::query!(
        r#"SELECT effective_date, weekly_hours AS "weekly_hours: Json<Vec<OpeningHours>>"
           FROM opening_hours_versions WHERE facility_id = $1 ORDER BY effective_date"#,
        facility_id,
    )
    .map(|row| OpeningHoursVersion {
        effective_date: row.effective_date,
        weekly_hours: row.weekly_hours.0,
    })
    .fetch_all(connection)
    .await?;
    Ok(versions)
}

/// Returns false, and writes nothing, when a facility with that id exists.
pub async fn insert_facility(
    connection: &mut PgConnection,
    facility: &Facility,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "INSERT INTO facilities (id, owner_id, name, city, timezone, slot_minutes,
             cancel_notice_hours, reminder_minutes, pix_key, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (id) DO NOTHING",
        facility.id,
        facility.owner_id,
        facility.name,
        facility.city,
        facility.timezone.name(),
        facility.slot_minutes,
        facility.cancel_notice_hours,
        facility.reminder_minutes,
        facility.pix_key,
        facility.created_at,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Stores every setting except the opening hours, which have versions.
pub async fn update_facility(connection: &mut PgConnection, facility: &Facility) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE facilities SET name = $2, city = $3, timezone = $4, slot_minutes = $5,
             cancel_notice_hours = $6, reminder_minutes = $7, pix_key = $8
         WHERE id = $1",
        facility.id,
        facility.name,
        facility.city,
        facility.timezone.name(),
        facility.slot_minutes,
        facility.cancel_notice_hours,
        facility.reminder_minutes,
        facility.pix_key,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Makes the facility's hours the ones in force from `effective_date` onwards.
///
/// A later version exists when the previous change moved today's business date back, by extending
/// yesterday's hours past the current time.
pub async fn save_opening_hours(
    connection: &mut PgConnection,
    facility: &Facility,
    effective_date: NaiveDate,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH later_versions AS (
             DELETE FROM opening_hours_versions WHERE facility_id = $1 AND effective_date > $2
         )
         INSERT INTO opening_hours_versions (facility_id, effective_date, weekly_hours)
         VALUES ($1, $2, $3)
         ON CONFLICT (facility_id, effective_date) DO UPDATE SET weekly_hours = $3",
        facility.id,
        effective_date,
        Json(&facility.opening_hours) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn has_bookings(connection: &mut PgConnection, facility_id: Uuid) -> ApiResult<bool> {
    Ok(sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM bookings WHERE facility_id = $1) AS "exists!""#,
        facility_id,
    )
    .fetch_one(connection)
    .await?)
}
