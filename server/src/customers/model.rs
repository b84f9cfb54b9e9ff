use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::phone::normalize_phone;
use crate::bookings::page::{BookingPage, PageCursor};
use crate::courts::model::{remove_duplicate_sports, validate_sports};
use crate::error::{ApiError, ApiResult};
use crate::mail::EmailAddress;
use crate::validation::deserialize_nullable;

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "customers")]
pub struct Customer {
    pub id: Uuid,
    pub name: String,
    /// E.164.
    pub phone: String,
    #[schema(required)]
    pub email: Option<String>,
    pub preferred_sports: Vec<String>,
    pub preferred_times: String,
    pub notes: String,
    pub created_at: DateTime<Utc>,
    /// Leaves out cancelled bookings and series occurrences that have not started.
    pub booking_count: i32,
    /// Leaves out cancellations by the facility.
    pub cancellation_count: i32,
    pub no_show_count: i32,
    /// The business date of the latest completed booking.
    #[schema(required)]
    pub last_visit_date: Option<NaiveDate>,
    /// The business dates of the two latest late cancellations or no-shows, latest first.
    pub recent_incident_dates: Vec<NaiveDate>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CreateCustomerRequest {
    pub id: Uuid,
    #[garde(length(chars, min = 2, max = 80))]
    pub name: String,
    /// A Brazilian number with its area code, in any usual format.
    #[garde(custom(validate_phone))]
    pub phone: String,
    #[garde(inner(custom(validate_optional_email)))]
    pub email: Option<String>,
    #[garde(inner(custom(validate_sports)))]
    pub preferred_sports: Option<Vec<String>>,
    #[garde(length(chars, max = 120))]
    pub preferred_times: Option<String>,
    #[garde(length(chars, max = 500))]
    pub notes: Option<String>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateCustomerRequest {
    #[garde(length(chars, min = 2, max = 80))]
    pub name: Option<String>,
    #[garde(inner(custom(validate_phone)))]
    pub phone: Option<String>,
    /// Null or empty removes the address.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[garde(inner(inner(custom(validate_optional_email))))]
    pub email: Option<Option<String>>,
    #[garde(inner(custom(validate_sports)))]
    pub preferred_sports: Option<Vec<String>>,
    #[garde(length(chars, max = 120))]
    pub preferred_times: Option<String>,
    #[garde(length(chars, max = 500))]
    pub notes: Option<String>,
}

impl UpdateCustomerRequest {
    pub fn apply_to(self, customer: Customer) -> CreateCustomerRequest {
        CreateCustomerRequest {
            id: customer.id,
            name: self.name.unwrap_or(customer.name),
            phone: self.phone.unwrap_or(customer.phone),
            email: self.email.unwrap_or(customer.email),
            preferred_sports: self.preferred_sports.or(Some(customer.preferred_sports)),
            preferred_times: self.preferred_times.or(Some(customer.preferred_times)),
            notes: self.notes.or(Some(customer.notes)),
        }
    }
}

/// The fields of a customer that staff type, in their stored form.
#[derive(Debug)]
pub struct CustomerProfile {
    pub id: Uuid,
    pub name: String,
    pub phone: String,
    pub email: Option<String>,
    pub preferred_sports: Vec<String>,
    pub preferred_times: String,
    pub notes: String,
}

impl CreateCustomerRequest {
    pub fn normalize(self) -> ApiResult<CustomerProfile> {
        Ok(CustomerProfile {
            id: self.id,
            name: self.name,
            phone: normalize_phone(&self.phone)
                .map_err(|code| ApiError::invalid_field("phone", code))?,
            email: self
                .email
                .filter(|email| !email.is_empty())
                .map(|email| email.to_lowercase()),
            preferred_sports: remove_duplicate_sports(self.preferred_sports.unwrap_or_default()),
            preferred_times: self.preferred_times.unwrap_or_default(),
            notes: self.notes.unwrap_or_default(),
        })
    }
}

#[derive(Debug, Deserialize, Validate, IntoParams)]
#[garde(allow_unvalidated)]
#[into_params(parameter_in = Query)]
pub struct CustomerBookingsQuery {
    #[param(value_type = Option<String>)]
    pub cursor: Option<PageCursor>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomerBookingPage {
    #[serde(flatten)]
    pub page: BookingPage,
    /// What the customer owes for completed bookings.
    pub balance_cents: i64,
    /// How many bookings deleting the customer would cancel.
    pub upcoming_booking_count: i64,
}

fn validate_phone(phone: &str, _context: &()) -> garde::Result {
    normalize_phone(phone)?;
    Ok(())
}

fn validate_optional_email(email: &str, _context: &()) -> garde::Result {
    if !email.is_empty() {
        EmailAddress::parse(email)?;
    }
    Ok(())
}
