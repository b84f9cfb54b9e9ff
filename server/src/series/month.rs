//! A series' games, totals and payment for one calendar month.

use chrono::{DateTime, Months, NaiveDate, Utc};
use serde::Deserialize;
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::model::{BookingSeries, SeriesDetail, SeriesSummary};
use super::occurrences::load_series_bookings;
use super::requests::PayMonthRequest;
use crate::bookings::edit::BookingEdit;
use crate::bookings::model::{Booking, BookingStatus};
use crate::bookings::writes::save_booking_edits;
use crate::error::{ApiError, ApiResult, ErrorCode, FieldErrorCode};
use crate::transaction::FacilityTransaction;
use crate::validation::validate_date;

/// A calendar month, written `YYYY-MM`.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(try_from = "String")]
pub struct Month {
    first_date: NaiveDate,
}

impl Month {
    fn get_end_date(self) -> NaiveDate {
        self.first_date + Months::new(1)
    }

    fn contains(self, date: NaiveDate) -> bool {
        (self.first_date..self.get_end_date()).contains(&date)
    }
}

impl TryFrom<String> for Month {
    type Error = FieldErrorCode;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let first_date = format!("{text}-01")
            .parse()
            .map_err(|_| FieldErrorCode::Invalid)?;
        validate_date(&first_date, &()).map_err(|_| FieldErrorCode::OutOfRange)?;
        Ok(Self { first_date })
    }
}

/// Returns the summary of `series_id`. Without it, lists the series that have a game in `month`
/// and, unless the month has passed, those with a next game, by weekday from Monday and time.
pub(super) async fn load_summaries(
    executor: impl PgExecutor<'_>,
    facility_id: Uuid,
    series_id: Option<Uuid>,
    month: Month,
    now: DateTime<Utc>,
) -> ApiResult<Vec<SeriesSummary>> {
    Ok(sqlx::query_as!(
        SeriesSummary,
        r#"SELECT series AS "series!: BookingSeries",
               upcoming.booking AS "next_booking?: Booking",
               totals.game_count AS "game_count!",
               totals.total_cents AS "total_cents!",
               totals.balance_cents AS "balance_cents!"
           FROM booking_series series
           CROSS JOIN LATERAL (
               SELECT count(*) AS game_count,
                   coalesce(sum(price_cents), 0)::bigint AS total_cents,
                   coalesce(sum(greatest(price_cents - paid_cents, 0)), 0)::bigint AS balance_cents
               FROM bookings
               WHERE facility_id = $1 AND series_id = series.id AND customer_id = series.customer_id
                   AND business_date >= $3 AND business_date < $4 AND status <> 'cancelled'
           ) totals
           LEFT JOIN LATERAL (
               SELECT id, bookings AS booking FROM bookings
               WHERE facility_id = $1 AND series_id = series.id AND customer_id = series.customer_id
                   AND ends_at > $5 AND status IN ('pending', 'confirmed')
               ORDER BY starts_at LIMIT 1
           ) upcoming ON true
           WHERE series.facility_id = $1 AND ($2::uuid IS NULL OR series.id = $2)
               AND ($2 IS NOT NULL OR totals.game_count > 0
                   OR (upcoming.id IS NOT NULL AND $4 > $6::date))
           ORDER BY extract(isodow FROM series.business_date),
               series.starts_at - (series.business_date::timestamp AT TIME ZONE 'UTC'),
               series.creation_order"#,
        facility_id,
        series_id,
        month.first_date,
        month.get_end_date(),
        now,
        now.date_naive(),
    )
    .fetch_all(executor)
    .await?)
}

pub(super) async fn load_detail(
    pool: &PgPool,
    facility_id: Uuid,
    series_id: Uuid,
    month: Month,
    now: DateTime<Utc>,
) -> ApiResult<SeriesDetail> {
    let mut summaries = load_summaries(pool, facility_id, Some(series_id), month, now).await?;
    let summary = summaries.pop().ok_or(ErrorCode::NotFound)?;
    let mut bookings = Vec::new();
    let mut retained_bookings = Vec::new();
    for item in load_series_bookings(pool, facility_id, series_id).await? {
        if item.is_upcoming(now) && !item.is_replaceable(now) {
            retained_bookings.push(item.booking.clone());
        }
        if is_billed_in(&item.booking, &summary.series, month) {
            bookings.push(item.booking);
        }
    }
    Ok(SeriesDetail {
        summary,
        bookings,
        retained_bookings,
    })
}

/// Records one payment for the balance of each of the month's games.
pub async fn pay_month(
    transaction: &mut FacilityTransaction,
    series: &BookingSeries,
    request: &PayMonthRequest,
) -> ApiResult<()> {
    let facility_id = transaction.facility_id;
    let games: Vec<Booking> =
        load_series_bookings(transaction.connection(), facility_id, series.id)
            .await?
            .into_iter()
            .map(|item| item.booking)
            .filter(|booking| is_billed_in(booking, series, request.month))
            .filter(|booking| booking.status != BookingStatus::Cancelled)
            .collect();
    let balance_cents = games.iter().map(Booking::get_balance_cents).sum();
    if balance_cents != request.expected_amount_cents {
        return Err(ApiError::PriceChanged {
            price_cents: balance_cents,
        });
    }

    let mut edits: Vec<_> = games.into_iter().map(BookingEdit::new).collect();
    for edit in &mut edits {
        edit.pay_balance(request.method)?;
    }
    save_booking_edits(transaction, edits).await?;
    Ok(())
}

/// An occurrence that was reassigned to another customer is billed to them, not to the series.
fn is_billed_in(booking: &Booking, series: &BookingSeries, month: Month) -> bool {
    month.contains(booking.business_date) && booking.customer_id == series.customer_id
}
