use chrono::{Days, NaiveDate, NaiveTime};
use serde::Serialize;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::blocks::model::Block;
use crate::bookings::model::Booking;
use crate::error::{ApiResult, ErrorCode};
use crate::facility::opening_hours::{BusinessCalendar, OpeningHours, to_instant};
use crate::facility::repository::parse_timezone;

#[derive(Debug, Serialize, ToSchema)]
pub struct Schedule {
    /// The schedule has every change up to this revision, and possibly later ones.
    pub revision: i64,
    /// By start time, cancelled ones included.
    pub bookings: Vec<Booking>,
    /// Every block that overlaps the dates, by start time.
    pub blocks: Vec<Block>,
}

/// Loads the schedule of the user's facility. The first query also checks the membership, which
/// saves the `Member` extractor's round trips.
pub async fn load_schedule(
    pool: &PgPool,
    user_id: Uuid,
    from: NaiveDate,
    to: NaiveDate,
) -> ApiResult<Schedule> {
    let mut connection = pool.acquire().await?;
    // These bounds hold the dates in any Brazilian zone and with any closing time. The exact
    // bounds need the facility's calendar, which arrives with the blocks.
    let earliest_start = from.and_time(NaiveTime::MIN).and_utc();
    let latest_end = (to + Days::new(3)).and_time(NaiveTime::MIN).and_utc();
    // Here and below, a subquery hides the dates from the planner, which would plan every call anew.
    let row = sqlx::query!(
        r#"SELECT facility_id AS "facility_id!", revision AS "revision!", timezone AS "timezone!",
               (SELECT weekly_hours FROM current_opening_hours WHERE facility_id = m.facility_id)
                   AS "weekly_hours!: Json<Vec<OpeningHours>>",
               ARRAY(
                   SELECT blocks FROM blocks
                   WHERE facility_id = m.facility_id
                       AND tstzrange(starts_at, ends_at) && (SELECT tstzrange($2, $3))
               ) AS "blocks!: Vec<Block>"
           FROM active_members m WHERE user_id = $1"#,
        user_id,
        earliest_start,
        latest_end,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ErrorCode::MembershipRequired)?;

    let calendar = BusinessCalendar {
        timezone: parse_timezone(&row.timezone)?,
        weekly_hours: row.weekly_hours.0,
    };
    let starts_at = to_instant(calendar.timezone, from, 0);
    let ends_at = calendar.get_end_of_business_date(to);
    let mut blocks = row.blocks;
    blocks.retain(|block| block.starts_at < ends_at && block.ends_at > starts_at);
    blocks.sort_unstable_by_key(|block| (block.starts_at, block.id));
    Ok(Schedule {
        revision: row.revision,
        bookings: load_bookings(&mut connection, row.facility_id, from, to).await?,
        blocks,
    })
}

/// Lists the columns, because whole-row values take half as long again to send and decode.
async fn load_bookings(
    connection: &mut PgConnection,
    facility_id: Uuid,
    from: NaiveDate,
    to: NaiveDate,
) -> ApiResult<Vec<Booking>> {
    let mut bookings = sqlx::query_as!(
        Booking,
        r#"SELECT id, court_id, customer_id, series_id, sport, starts_at, ends_at, business_date,
               price_cents, price_overridden, paid, paid_cents, status AS "status: _",
               cancel_reason, cancellation_source AS "cancellation_source: _", cancelled_at,
               late_cancel, note, created_by, updated_at, version
           FROM bookings
           WHERE facility_id = $1 AND business_date BETWEEN (SELECT $2::date) AND (SELECT $3::date)"#,
        facility_id,
        from,
        to,
    )
    .fetch_all(connection)
    .await?;
    bookings.sort_unstable_by_key(|booking| (booking.starts_at, booking.id));
    Ok(bookings)
}
