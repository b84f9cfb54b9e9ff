use chrono::{Days, NaiveDate, NaiveTime};
use serde::Serialize;
use sqlx::PgPool;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::blocks::model::Block;
use crate::bookings::model::Booking;
use crate::error::{ApiResult, ErrorCode};
use crate::facility::opening_hours::{BusinessCalendar, OpeningHours, to_instant};
use crate::facility::repository::parse_timezone;

#[derive(Debug, Serialize, ToSchema)]
pub struct Schedule {
    /// The facility's revision in the snapshot that the schedule was read from.
    pub revision: i64,
    /// By start time, cancelled ones included.
    pub bookings: Vec<Booking>,
    /// Every block that overlaps the dates, by start time.
    pub blocks: Vec<Block>,
}

/// Reads with one statement, and so from one snapshot.
pub async fn load_schedule(
    pool: &PgPool,
    facility_id: Uuid,
    from: NaiveDate,
    to: NaiveDate,
) -> ApiResult<Schedule> {
    // These bounds hold the dates in any Brazilian zone and with any closing time. The exact
    // bounds need the facility's calendar, which arrives with the rows.
    let earliest_start = from.and_time(NaiveTime::MIN).and_utc();
    let latest_end = (to + Days::new(3)).and_time(NaiveTime::MIN).and_utc();
    // Each booking is a row of its own, because PostgreSQL sends an array of them four times more
    // slowly. The subqueries hide the dates from the planner, which would plan every call anew.
    let rows = sqlx::query!(
        r#"SELECT NULL::bookings AS "booking: Booking", revision, timezone,
               (SELECT weekly_hours FROM current_opening_hours WHERE facility_id = $1)
                   AS "weekly_hours: Json<Vec<OpeningHours>>",
               ARRAY(
                   SELECT blocks FROM blocks
                   WHERE facility_id = $1
                       AND tstzrange(starts_at, ends_at) && (SELECT tstzrange($4, $5))
               ) AS "blocks: Vec<Block>"
           FROM facilities WHERE id = $1
           UNION ALL
           SELECT bookings, NULL, NULL, NULL, NULL FROM bookings
           WHERE facility_id = $1 AND business_date BETWEEN (SELECT $2::date) AND (SELECT $3::date)"#,
        facility_id,
        from,
        to,
        earliest_start,
        latest_end,
    )
    .fetch_all(pool)
    .await?;

    let mut bookings = Vec::with_capacity(rows.len());
    let mut facility_columns = None;
    for row in rows {
        match row.booking {
            Some(booking) => bookings.push(booking),
            None => {
                facility_columns = Some((row.revision, row.timezone, row.weekly_hours, row.blocks))
            }
        }
    }
    let Some((Some(revision), Some(timezone), Some(Json(weekly_hours)), Some(mut blocks))) =
        facility_columns
    else {
        return Err(ErrorCode::NotFound.into());
    };

    let calendar = BusinessCalendar {
        timezone: parse_timezone(&timezone)?,
        weekly_hours,
    };
    let starts_at = to_instant(calendar.timezone, from, 0);
    let ends_at = calendar.get_end_of_business_date(to);
    blocks.retain(|block| block.starts_at < ends_at && block.ends_at > starts_at);
    blocks.sort_unstable_by_key(|block| (block.starts_at, block.id));
    bookings.sort_unstable_by_key(|booking| (booking.starts_at, booking.id));
    Ok(Schedule {
        revision,
        bookings,
        blocks,
    })
}
