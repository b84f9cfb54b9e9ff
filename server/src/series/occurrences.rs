//! The bookings that belong to a series, and the slots that are free for them.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::model::BookingSeries;
use super::recurrence::Occurrence;
use crate::bookings::creation::{NewBooking, build_creation_change, insert_bookings};
use crate::bookings::model::{Booking, BookingStatus};
use crate::bookings::pricing::BookingPrice;
use crate::error::ApiResult;
use crate::transaction::FacilityTransaction;

#[derive(Debug)]
pub struct SeriesBooking {
    pub booking: Booking,
    pub index: i32,
    pub is_exception: bool,
}

impl SeriesBooking {
    pub fn is_upcoming(&self, now: DateTime<Utc>) -> bool {
        self.booking.status.is_open() && self.booking.starts_at > now
    }

    /// Whether editing the series changes this booking.
    pub fn follows_series(&self, now: DateTime<Utc>) -> bool {
        self.is_upcoming(now) && !self.is_exception
    }

    /// Whether repricing or ending the series affects this booking.
    pub fn is_replaceable(&self, now: DateTime<Utc>) -> bool {
        self.follows_series(now) && self.booking.paid_cents == 0
    }
}

/// Lists the series' bookings by start time.
pub async fn load_series_bookings(
    executor: impl PgExecutor<'_>,
    facility_id: Uuid,
    series_id: Uuid,
) -> ApiResult<Vec<SeriesBooking>> {
    Ok(sqlx::query_as!(
        SeriesBooking,
        r#"SELECT bookings AS "booking!: Booking", occurrence_index AS index,
               is_series_exception AS is_exception
           FROM series_occurrences occurrences
           JOIN bookings ON bookings.facility_id = $1 AND bookings.id = occurrences.booking_id
           WHERE occurrences.facility_id = $1 AND occurrences.series_id = $2
           ORDER BY starts_at"#,
        facility_id,
        series_id,
    )
    .fetch_all(executor)
    .await?)
}

/// Returns the indexes of the `occurrences` that overlap a block or a booking on the court.
/// The bookings in `ignored_booking_ids` count as free time.
pub async fn find_conflicting_indexes(
    transaction: &mut FacilityTransaction,
    court_id: Uuid,
    occurrences: &[Occurrence],
    ignored_booking_ids: &[Uuid],
) -> ApiResult<Vec<i32>> {
    let indexes: Vec<_> = occurrences
        .iter()
        .map(|occurrence| occurrence.index)
        .collect();
    let starts: Vec<_> = occurrences
        .iter()
        .map(|occurrence| occurrence.slot.starts_at)
        .collect();
    let ends: Vec<_> = occurrences
        .iter()
        .map(|occurrence| occurrence.slot.ends_at)
        .collect();
    // The limit makes each occurrence probe the index. With EXISTS, the planner takes the court for
    // an average one and compares its whole history with every occurrence.
    Ok(sqlx::query_scalar!(
        r#"SELECT index AS "index!"
           FROM unnest($3::integer[], $4::timestamptz[], $5::timestamptz[])
               AS occurrence (index, starts_at, ends_at)
           CROSS JOIN LATERAL (
               SELECT FROM court_allocations
               WHERE facility_id = $1 AND court_id = $2 AND period && tstzrange(starts_at, ends_at)
                   AND (booking_id IS NULL OR booking_id <> ALL($6))
               LIMIT 1
           ) AS conflict"#,
        transaction.facility_id,
        court_id,
        &indexes,
        &starts,
        &ends,
        ignored_booking_ids,
    )
    .fetch_all(transaction.connection())
    .await?)
}

/// Stores a confirmed booking for each of `occurrences`, whose slots must be free.
pub async fn insert_occurrences(
    transaction: &mut FacilityTransaction,
    series: &BookingSeries,
    occurrences: &[Occurrence],
    price: BookingPrice,
) -> ApiResult<Vec<Booking>> {
    let status = BookingStatus::Confirmed;
    let new_bookings: Vec<_> = occurrences
        .iter()
        .map(|occurrence| NewBooking {
            id: Uuid::now_v7(),
            court_id: series.court_id,
            customer_id: series.customer_id,
            series_id: Some(series.id),
            sport: series.sport.clone(),
            starts_at: occurrence.slot.starts_at,
            ends_at: occurrence.slot.ends_at,
            business_date: occurrence.slot.business_date,
            price_cents: price.cents,
            price_overridden: price.is_manual,
            status,
            note: series.note.clone(),
            history_change: build_creation_change(status, price, None),
        })
        .collect();
    let bookings = insert_bookings(transaction, &new_bookings).await?;

    let indexes: Vec<_> = occurrences
        .iter()
        .map(|occurrence| occurrence.index)
        .collect();
    let booking_ids: Vec<_> = new_bookings.iter().map(|booking| booking.id).collect();
    sqlx::query!(
        "INSERT INTO series_occurrences (facility_id, series_id, occurrence_index, booking_id)
         SELECT $1, $2, * FROM unnest($3::integer[], $4::uuid[])",
        transaction.facility_id,
        series.id,
        &indexes,
        &booking_ids,
    )
    .execute(transaction.connection())
    .await?;
    Ok(bookings)
}

/// Makes `exception_ids` exceptions, and makes `regular_id` follow its series again.
pub async fn save_exception_flags(
    transaction: &mut FacilityTransaction,
    exception_ids: &[Uuid],
    regular_id: Option<Uuid>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE bookings SET is_series_exception = id = ANY($2)
         WHERE facility_id = $1 AND (id = ANY($2) OR id = $3)",
        transaction.facility_id,
        exception_ids,
        regular_id,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
