use chrono::NaiveDate;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::blocks::model::Block;
use crate::bookings::model::Booking;
use crate::courts::model::Court;
use crate::customers::model::Customer;
use crate::error::FieldErrorCode;
use crate::facility::model::Facility;
use crate::payments::model::Payment;
use crate::prices::model::PriceRule;
use crate::series::model::BookingSeries;
use crate::staff::StaffMember;
use crate::validation::validate_date;

/// The phone builds a workbook synchronously and in memory, which limits its size.
pub const MAX_BOOKINGS_PER_EXPORT: i64 = 10_000;

#[derive(Clone, Copy, Debug, Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ExportPeriod {
    /// The first business date. Without it, the period starts with the facility's history.
    #[garde(inner(custom(validate_date)))]
    pub from: Option<NaiveDate>,
    /// The last business date. Without it, the period includes every future booking.
    #[garde(inner(custom(validate_date)), custom(validate_not_before(self.from)))]
    pub to: Option<NaiveDate>,
}

fn validate_not_before(
    from: Option<NaiveDate>,
) -> impl FnOnce(&Option<NaiveDate>, &()) -> garde::Result {
    move |to, _context| match (from, *to) {
        (Some(from), Some(to)) if to < from => Err(FieldErrorCode::OutOfRange.into()),
        _ => Ok(()),
    }
}

/// A period whose bookings fit in one export.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExportPart {
    #[schema(required)]
    pub from: Option<NaiveDate>,
    #[schema(required)]
    pub to: Option<NaiveDate>,
    pub booking_count: i64,
}

/// Bookings, their payments and blocks are those of the period. The other lists are complete.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FacilityExport {
    pub facility: Facility,
    pub staff: Vec<StaffMember>,
    pub courts: Vec<Court>,
    pub price_rules: Vec<PriceRule>,
    /// Deleted customers are left out.
    pub customers: Vec<Customer>,
    pub series: Vec<BookingSeries>,
    pub bookings: Vec<Booking>,
    pub payments: Vec<BookingPayment>,
    pub blocks: Vec<Block>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct CustomerExport {
    pub customer: Customer,
    pub series: Vec<BookingSeries>,
    pub bookings: Vec<Booking>,
    pub payments: Vec<BookingPayment>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingPayment {
    pub booking_id: Uuid,
    pub payment: Payment,
}
