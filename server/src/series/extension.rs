//! Keeps every series booked further ahead than a single booking can be, so that the exclusion
//! constraint alone protects its slot.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use chrono_tz::Tz;

use super::model::BookingSeries;
use super::occurrences::{find_conflicting_indexes, insert_occurrences};
use super::recurrence::Occurrence;
use super::repository::save_series;
use crate::bookings::model::Booking;
use crate::bookings::pricing::BookingPrice;
use crate::bookings::slot_rules::MAX_TIME_AHEAD;
use crate::error::ApiResult;
use crate::facility::repository::load_locked_facility;
use crate::jobs::run_for_each_facility;
use crate::state::AppState;
use crate::transaction::FacilityTransaction;

/// How long the job may stop before a single booking could take an open series' slot.
const HORIZON_MARGIN: TimeDelta = TimeDelta::days(35);

fn get_horizon_date(now: DateTime<Utc>) -> NaiveDate {
    (now + MAX_TIME_AHEAD + HORIZON_MARGIN).date_naive()
}

/// The occurrences that a series still lacks up to the horizon.
#[derive(Debug)]
pub struct Extension {
    pub free: Vec<Occurrence>,
    pub conflicting: Vec<Occurrence>,
}

pub fn list_dates(occurrences: &[Occurrence]) -> Vec<NaiveDate> {
    occurrences
        .iter()
        .map(|occurrence| occurrence.slot.business_date)
        .collect()
}

pub async fn plan_extension(
    transaction: &mut FacilityTransaction,
    series: &BookingSeries,
    timezone: Tz,
) -> ApiResult<Extension> {
    let last_date =
        get_horizon_date(transaction.now).min(series.end_date.unwrap_or(NaiveDate::MAX));
    let occurrences = series
        .get_recurrence(timezone)
        .list_occurrences(series.next_occurrence_index, last_date);
    let conflicting_indexes =
        find_conflicting_indexes(transaction, series.court_id, &occurrences, &[]).await?;
    let (conflicting, free) = occurrences
        .into_iter()
        .partition(|occurrence| conflicting_indexes.contains(&occurrence.index));
    Ok(Extension { free, conflicting })
}

/// Stores `series` with the occurrences of `extension`, and returns both.
pub async fn apply_extension(
    transaction: &mut FacilityTransaction,
    mut series: BookingSeries,
    extension: Extension,
    price: BookingPrice,
) -> ApiResult<(BookingSeries, Vec<Booking>)> {
    series.next_occurrence_index += (extension.free.len() + extension.conflicting.len()) as i32;
    series
        .skipped_dates
        .extend(list_dates(&extension.conflicting));
    let series = save_series(transaction, &series).await?;
    let bookings = insert_occurrences(transaction, &series, &extension.free, price).await?;
    Ok((series, bookings))
}

/// Extends the facility's series that are short of the horizon, and returns whether there were any.
/// The oldest goes first, so it keeps a slot that two series share.
pub async fn extend_facility_series(transaction: &mut FacilityTransaction) -> ApiResult<bool> {
    let due_series = sqlx::query_scalar!(
        r#"SELECT booking_series AS "series!: BookingSeries" FROM booking_series
           WHERE facility_id = $1 AND next_occurrence_date <= $2 ORDER BY creation_order"#,
        transaction.facility_id,
        get_horizon_date(transaction.now),
    )
    .fetch_all(transaction.connection())
    .await?;
    if due_series.is_empty() {
        return Ok(false);
    }

    let timezone = load_locked_facility(transaction).await?.timezone;
    for series in due_series {
        let extension = plan_extension(transaction, &series, timezone).await?;
        let price = series.get_price();
        apply_extension(transaction, series, extension, price).await?;
    }
    Ok(true)
}

/// One step of the job. Each facility's series are read again under its lock, so a second worker
/// finds nothing left to do.
pub async fn extend_open_series(state: &AppState) -> ApiResult<()> {
    let facility_ids = sqlx::query_scalar!(
        "SELECT DISTINCT facility_id FROM booking_series WHERE next_occurrence_date <= $1",
        get_horizon_date(state.clock.now()),
    )
    .fetch_all(&state.pool)
    .await?;
    run_for_each_facility(state, facility_ids, async |mut transaction| {
        if extend_facility_series(&mut transaction).await? {
            transaction.commit().await?;
        }
        Ok(())
    })
    .await
}
