//! Ends a series. Its unpaid future occurrences are deleted, so they count as no cancellation.

use uuid::Uuid;

use super::model::BookingSeries;
use super::occurrences::{SeriesBooking, load_series_bookings};
use super::repository::{load_facility_series, save_series};
use crate::bookings::edit::BookingEdit;
use crate::bookings::model::BookingStatus;
use crate::bookings::writes::{delete_bookings, save_booking_edits};
use crate::error::{ApiResult, ErrorCode};
use crate::transaction::FacilityTransaction;

/// Ends the series from `from_booking_id`, or from now. Earlier occurrences, exceptions and
/// occurrences with a payment stay; the chosen booking stays only when it has a payment or an
/// outcome, or has ended.
pub(super) async fn end_series_from(
    transaction: &mut FacilityTransaction,
    series: BookingSeries,
    from_booking_id: Option<Uuid>,
) -> ApiResult<BookingSeries> {
    let (facility_id, now) = (transaction.facility_id, transaction.now);
    let items = load_series_bookings(transaction.connection(), facility_id, series.id).await?;
    let is_chosen = |item: &SeriesBooking| Some(item.booking.id) == from_booking_id;
    let first_index = match from_booking_id {
        Some(_) => {
            items
                .iter()
                .find(|item| is_chosen(item))
                .ok_or(ErrorCode::NotFound)?
                .index
        }
        None => 0,
    };
    save_ending(transaction, series, &items, |item| {
        let booking = &item.booking;
        if is_chosen(item) {
            booking.status.is_open() && booking.paid_cents == 0 && booking.ends_at > now
        } else {
            item.index >= first_index && item.is_replaceable(now)
        }
    })
    .await
}

/// Ends every series of a customer who is being deleted, and erases their notes.
pub async fn end_customer_series(
    transaction: &mut FacilityTransaction,
    customer_id: Uuid,
) -> ApiResult<()> {
    let (facility_id, now) = (transaction.facility_id, transaction.now);
    let customer_series =
        load_facility_series(transaction.connection(), facility_id, Some(customer_id)).await?;
    for mut series in customer_series {
        let items = load_series_bookings(transaction.connection(), facility_id, series.id).await?;
        erase_notes_of_reassigned_games(transaction, &series, &items).await?;
        series.note.clear();
        save_ending(transaction, series, &items, |item| item.is_replaceable(now)).await?;
    }
    Ok(())
}

/// A game that was reassigned to another customer still has its copy of the series' note.
async fn erase_notes_of_reassigned_games(
    transaction: &mut FacilityTransaction,
    series: &BookingSeries,
    items: &[SeriesBooking],
) -> ApiResult<()> {
    let mut edits: Vec<_> = items
        .iter()
        .map(|item| &item.booking)
        .filter(|booking| booking.customer_id != series.customer_id && booking.note == series.note)
        .map(|booking| BookingEdit::new(booking.clone()))
        .collect();
    for edit in &mut edits {
        edit.set_note(String::new());
    }
    save_booking_edits(transaction, edits).await?;
    Ok(())
}

/// Ends the series that are still to be played on a court that is being deactivated or deleted.
/// Their games on a previous court stay.
pub async fn end_court_series(
    transaction: &mut FacilityTransaction,
    court_id: Uuid,
) -> ApiResult<()> {
    let court_series = sqlx::query_scalar!(
        r#"SELECT series AS "series!: BookingSeries" FROM booking_series series
           WHERE facility_id = $1 AND court_id = $2 AND (
               next_occurrence_date IS NOT NULL OR EXISTS (
                   SELECT FROM bookings
                   WHERE facility_id = $1 AND series_id = series.id AND starts_at > $3
               )
           )"#,
        transaction.facility_id,
        court_id,
        transaction.now,
    )
    .fetch_all(transaction.connection())
    .await?;
    let (facility_id, now) = (transaction.facility_id, transaction.now);
    for series in court_series {
        let items = load_series_bookings(transaction.connection(), facility_id, series.id).await?;
        save_ending(transaction, series, &items, |item| {
            item.booking.court_id == court_id && item.is_replaceable(now)
        })
        .await?;
    }
    Ok(())
}

/// Deletes the `items` that `should_delete` selects, and ends `series` on the last of the others.
async fn save_ending(
    transaction: &mut FacilityTransaction,
    mut series: BookingSeries,
    items: &[SeriesBooking],
    should_delete: impl Fn(&SeriesBooking) -> bool,
) -> ApiResult<BookingSeries> {
    let (deleted_items, kept_items): (Vec<_>, Vec<_>) =
        items.iter().partition(|item| should_delete(item));
    let deleted_ids: Vec<_> = deleted_items.iter().map(|item| item.booking.id).collect();
    delete_bookings(transaction, &deleted_ids).await?;

    series.ended_at.get_or_insert(transaction.now);
    series.end_date = kept_items
        .iter()
        .filter(|item| item.booking.status != BookingStatus::Cancelled)
        .map(|item| item.booking.business_date)
        .max();
    save_series(transaction, &series).await
}
