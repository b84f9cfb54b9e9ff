//! Ends a series. Its unpaid future occurrences are deleted, so they count as no cancellation.

use uuid::Uuid;

use super::model::BookingSeries;
use super::occurrences::{SeriesBooking, load_series_bookings};
use super::repository::{load_facility_series, save_series};
use crate::bookings::model::BookingStatus;
use crate::bookings::writes::delete_bookings;
use crate::error::{ApiResult, ErrorCode};
use crate::transaction::FacilityTransaction;

/// Ends the series from `from_booking_id`, or from now. Earlier occurrences, exceptions and
/// occurrences with a payment stay; the chosen booking stays only with a payment or an outcome.
pub(super) async fn end_series_from(
    transaction: &mut FacilityTransaction,
    mut series: BookingSeries,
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

    let (deleted_items, kept_items): (Vec<_>, Vec<_>) = items.iter().partition(|item| {
        if is_chosen(item) {
            item.booking.status.is_open() && item.booking.paid_cents == 0
        } else {
            item.index >= first_index && item.is_replaceable(now)
        }
    });
    let deleted_ids: Vec<_> = deleted_items.iter().map(|item| item.booking.id).collect();
    delete_bookings(transaction, &deleted_ids).await?;

    series.ended_at.get_or_insert(now);
    series.end_date = kept_items
        .iter()
        .filter(|item| item.booking.status != BookingStatus::Cancelled)
        .map(|item| item.booking.business_date)
        .max();
    save_series(transaction, &series).await
}

/// Ends every series of a customer who is being deleted, and erases their notes.
pub async fn end_customer_series(
    transaction: &mut FacilityTransaction,
    customer_id: Uuid,
) -> ApiResult<()> {
    let facility_id = transaction.facility_id;
    let customer_series =
        load_facility_series(transaction.connection(), facility_id, Some(customer_id)).await?;
    for series in customer_series {
        end_series_from(
            transaction,
            BookingSeries {
                note: String::new(),
                ..series
            },
            None,
        )
        .await?;
    }
    Ok(())
}

/// Ends the series that are still to be played on a court that is being deactivated or deleted.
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
    for series in court_series {
        end_series_from(transaction, series, None).await?;
    }
    Ok(())
}
