//! Chooses between a booking's calculated price and a manual one.

use crate::error::{ApiError, ApiResult, ErrorCode};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct BookingPrice {
    pub cents: i64,
    pub is_manual: bool,
    /// The price from the rules, or `None` when they do not cover the booking.
    pub calculated_cents: Option<i64>,
}

/// What a request says about the price.
#[derive(Clone, Copy, Debug, Default)]
pub struct PriceRequest {
    pub manual_cents: Option<i64>,
    pub expected_cents: Option<i64>,
}

/// Returns the price that the user saw, or an error: a booking is never stored at another.
pub fn choose_price(
    calculated_cents: Option<i64>,
    request: PriceRequest,
    is_owner: bool,
) -> ApiResult<BookingPrice> {
    let cents = request
        .manual_cents
        .or(calculated_cents)
        .ok_or(ErrorCode::ManualPriceRequired)?;
    let is_manual = Some(cents) != calculated_cents;
    if is_manual && calculated_cents.is_some() && !is_owner {
        return Err(ErrorCode::Forbidden.into());
    }
    if request.manual_cents.is_none()
        && request
            .expected_cents
            .is_some_and(|expected| expected != cents)
    {
        return Err(ApiError::PriceChanged { price_cents: cents });
    }
    Ok(BookingPrice {
        cents,
        is_manual,
        calculated_cents,
    })
}

/// `choose_price` for a stored booking. Dropping an override without moving the booking is the
/// owner's decision, like making it.
pub fn choose_edited_price(
    calculated_cents: Option<i64>,
    request: PriceRequest,
    is_owner: bool,
    is_new_slot: bool,
) -> ApiResult<BookingPrice> {
    if !is_new_slot && calculated_cents.is_some() && !is_owner {
        return Err(ErrorCode::Forbidden.into());
    }
    choose_price(calculated_cents, request, is_owner)
}
