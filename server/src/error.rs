//! The one error type of handlers and jobs, rendered as an RFC 9457 problem document.

use std::fmt;
use std::time::Duration;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::de::IntoDeserializer;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

pub type ApiResult<T> = Result<T, ApiError>;

/// A stable code that the app translates.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    Unauthenticated,
    InvalidCode,
    Forbidden,
    MembershipRequired,
    NotFound,
    SlotConflict,
    VersionConflict,
    PriceChanged,
    InvalidStatusTransition,
    CourtHasFutureBookings,
    AlreadyMember,
    AlreadyInvited,
    TimezoneLocked,
    BookingHasPayments,
    BookingNotEditable,
    PayloadTooLarge,
    ValidationFailed,
    OutsideOpeningHours,
    SlotMisaligned,
    InvalidDuration,
    BookingInPast,
    BookingTooFarAhead,
    ManualPriceRequired,
    PaymentExceedsBalance,
    CourtInactive,
    SportNotOffered,
    FacilityNameMismatch,
    RateLimited,
    InternalError,
    ServiceUnavailable,
}

impl ErrorCode {
    fn get_status(self) -> StatusCode {
        match self {
            Self::MalformedRequest => StatusCode::BAD_REQUEST,
            Self::Unauthenticated | Self::InvalidCode => StatusCode::UNAUTHORIZED,
            Self::Forbidden | Self::MembershipRequired => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::SlotConflict
            | Self::VersionConflict
            | Self::PriceChanged
            | Self::InvalidStatusTransition
            | Self::CourtHasFutureBookings
            | Self::AlreadyMember
            | Self::AlreadyInvited
            | Self::TimezoneLocked
            | Self::BookingHasPayments
            | Self::BookingNotEditable => StatusCode::CONFLICT,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::ValidationFailed
            | Self::OutsideOpeningHours
            | Self::SlotMisaligned
            | Self::InvalidDuration
            | Self::BookingInPast
            | Self::BookingTooFarAhead
            | Self::ManualPriceRequired
            | Self::PaymentExceedsBalance
            | Self::CourtInactive
            | Self::SportNotOffered
            | Self::FacilityNameMismatch => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    TooShort,
    TooLong,
    OutOfRange,
    Invalid,
    InvalidEmail,
    InvalidPhone,
    MissingAreaCode,
    InvalidAreaCode,
    OverlappingHours,
}

impl FieldErrorCode {
    /// serde and garde carry errors as text. A message that is not a code means `Invalid`.
    pub fn from_message(message: &str) -> Self {
        let code: Result<Self, serde::de::value::Error> =
            Self::deserialize(message.into_deserializer());
        code.unwrap_or(Self::Invalid)
    }
}

impl fmt::Display for FieldErrorCode {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.serialize(formatter)
    }
}

impl From<FieldErrorCode> for garde::Error {
    fn from(code: FieldErrorCode) -> Self {
        Self::new(code)
    }
}

#[derive(Debug, Clone, PartialEq, Eq, Serialize, ToSchema)]
pub struct FieldError {
    /// The path of the field in the request, such as `openingHours[0].open`.
    pub field: String,
    pub code: FieldErrorCode,
}

/// An RFC 9457 problem document.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Problem {
    #[serde(rename = "type")]
    problem_type: &'static str,
    title: &'static str,
    status: u16,
    code: ErrorCode,
    /// Present with `malformed_request` and `payload_too_large`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    detail: Option<String>,
    /// Present with `validation_failed`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    errors: Option<Vec<FieldError>>,
    /// The current price, present with `price_changed`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    price_cents: Option<i64>,
}

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("refused with {0:?}")]
    Refused(ErrorCode),
    #[error("refused with {code:?}: {detail}")]
    RefusedWithDetail { code: ErrorCode, detail: String },
    #[error("invalid fields: {0:?}")]
    Validation(Vec<FieldError>),
    #[error("the price changed to {price_cents} cents")]
    PriceChanged { price_cents: i64 },
    #[error("rate limited for {retry_after:?}")]
    RateLimited { retry_after: Duration },
    /// A dependency is down or overloaded. The cause is logged and never sent.
    #[error("unavailable: {0:#}")]
    Unavailable(anyhow::Error),
    /// A defect. The cause is logged and never sent.
    #[error("internal error: {0:#}")]
    Internal(#[from] anyhow::Error),
}

impl ApiError {
    pub fn invalid_field(field: impl Into<String>, code: FieldErrorCode) -> Self {
        let field = field.into();
        Self::Validation(vec![FieldError { field, code }])
    }

    pub fn get_code(&self) -> ErrorCode {
        match self {
            Self::Refused(code) | Self::RefusedWithDetail { code, .. } => *code,
            Self::Validation(_) => ErrorCode::ValidationFailed,
            Self::PriceChanged { .. } => ErrorCode::PriceChanged,
            Self::RateLimited { .. } => ErrorCode::RateLimited,
            Self::Unavailable(_) => ErrorCode::ServiceUnavailable,
            Self::Internal(_) => ErrorCode::InternalError,
        }
    }
}

impl From<ErrorCode> for ApiError {
    fn from(code: ErrorCode) -> Self {
        Self::Refused(code)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let constraint = error
            .as_database_error()
            .and_then(|error| error.constraint());
        match constraint {
            Some("court_allocations_no_overlap") => ErrorCode::SlotConflict.into(),
            Some("memberships_one_active_per_user") => ErrorCode::AlreadyMember.into(),
            _ if is_transient(&error) => Self::Unavailable(error.into()),
            _ => Self::Internal(error.into()),
        }
    }
}

fn is_transient(error: &sqlx::Error) -> bool {
    // SQLSTATE prefixes: connection exception, idle transaction timeout, read-only transaction (a
    // failover), transaction rollback, insufficient resources, database not accepting connections,
    // lock timeout and operator intervention.
    const TRANSIENT_STATES: [&str; 8] =
        ["08", "25P03", "25006", "40", "53", "55000", "55P03", "57"];
    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|state| {
            TRANSIENT_STATES
                .iter()
                .any(|prefix| state.starts_with(prefix))
        }),
        _ => false,
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.get_code().get_status()
    }

    fn error_response(&self) -> HttpResponse {
        let status = self.status_code();
        let mut response = HttpResponse::build(status);
        let mut problem = Problem {
            problem_type: "about:blank",
            title: status.canonical_reason().unwrap_or_default(),
            status: status.as_u16(),
            code: self.get_code(),
            detail: None,
            errors: None,
            price_cents: None,
        };
        match self {
            Self::RefusedWithDetail { detail, .. } => problem.detail = Some(detail.clone()),
            Self::Validation(errors) => problem.errors = Some(errors.clone()),
            Self::PriceChanged { price_cents } => problem.price_cents = Some(*price_cents),
            Self::RateLimited { retry_after } => {
                let seconds = retry_after.as_secs_f64().ceil().max(1.0) as u64;
                response.insert_header((header::RETRY_AFTER, seconds));
            }
            Self::Refused(_) | Self::Unavailable(_) | Self::Internal(_) => {}
        }
        if status == StatusCode::UNAUTHORIZED {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        response.content_type(PROBLEM_CONTENT_TYPE).json(problem)
    }
}
