//! Previews and creates a series. Its first occurrence follows the rules of a single booking.

use super::extension::{
    Extension, apply_extension, extend_facility_series, list_dates, plan_extension,
};
use super::model::{BookingSeries, SeriesPreview};
use super::requests::CreateSeriesRequest;
use crate::bookings::model::{Booking, BookingSlot};
use crate::bookings::pricing::{BookingPrice, PriceRequest, choose_price};
use crate::bookings::rules::BookingRules;
use crate::bookings::slot_rules::BookingActor;
use crate::customers::repository::load_customer;
use crate::error::{ApiError, ApiResult, ErrorCode, FieldErrorCode};
use crate::transaction::FacilityTransaction;

struct SeriesPlan {
    series: BookingSeries,
    price: BookingPrice,
    extension: Extension,
}

/// The customer need not exist yet: the app previews before it saves a quick-added one.
pub(super) async fn preview_new_series(
    transaction: &mut FacilityTransaction,
    request: CreateSeriesRequest,
) -> ApiResult<SeriesPreview> {
    let Extension { free, conflicting } = plan_series(transaction, request).await?.extension;
    Ok(SeriesPreview {
        dates: list_dates(&free),
        skipped_dates: list_dates(&conflicting),
    })
}

/// Returns the series and its bookings. The caller records the alert.
pub async fn insert_series(
    transaction: &mut FacilityTransaction,
    request: CreateSeriesRequest,
) -> ApiResult<(BookingSeries, Vec<Booking>)> {
    load_customer(transaction, request.customer_id).await?;
    let plan = plan_series(transaction, request).await?;
    apply_extension(transaction, plan.series, plan.extension, plan.price).await
}

async fn plan_series(
    transaction: &mut FacilityTransaction,
    request: CreateSeriesRequest,
) -> ApiResult<SeriesPlan> {
    let rules = BookingRules::load(transaction).await?;
    let actor = BookingActor::from(&*transaction);
    let slot = BookingSlot {
        court_id: request.court_id,
        sport: request.sport,
        starts_at: request.starts_at,
        ends_at: request.ends_at,
    };
    let business_date = rules.check_slot(&slot)?;
    rules.grid.check_start(slot.starts_at, actor)?;
    if request
        .end_date
        .is_some_and(|end_date| end_date < business_date)
    {
        return Err(ApiError::invalid_field(
            "endDate",
            FieldErrorCode::OutOfRange,
        ));
    }
    let price_request = PriceRequest {
        manual_cents: request.price_cents,
        expected_cents: request.expected_price_cents,
    };
    let price = choose_price(rules.calculate_price(&slot), price_request, actor.is_owner)?;

    let series = BookingSeries {
        id: request.id,
        court_id: slot.court_id,
        customer_id: request.customer_id,
        sport: slot.sport,
        business_date,
        starts_at: slot.starts_at,
        ends_at: slot.ends_at,
        interval_weeks: request.interval_weeks.unwrap_or(1),
        end_date: request.end_date,
        price_cents: price.cents,
        price_overridden: price.is_manual,
        note: request.note.unwrap_or_default(),
        skipped_dates: Vec::new(),
        created_at: transaction.now,
        ended_at: None,
        next_occurrence_index: 0,
    };
    // Otherwise the new series could take an older one's slot just inside the horizon.
    extend_facility_series(transaction).await?;
    let extension = plan_extension(transaction, &series, rules.grid.calendar.timezone).await?;
    if extension.free.is_empty() {
        return Err(ErrorCode::SlotConflict.into());
    }
    Ok(SeriesPlan {
        series,
        price,
        extension,
    })
}
