//! Extractors that turn invalid input into a problem document that names the field.

mod field_errors;

use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::error::JsonPayloadError;
use actix_web::web::{Json, JsonConfig};
use actix_web::{FromRequest, HttpRequest};
use chrono::{DateTime, Datelike, NaiveDate, Timelike, Utc};
use futures_util::future::LocalBoxFuture;
use garde::Validate;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Deserializer};
use serde_json::{Map, Value};

use crate::error::{ApiError, ApiResult, ErrorCode, FieldErrorCode};

pub const MAX_BODY_BYTES: usize = 64 * 1024;
const SUPPORTED_YEARS: std::ops::RangeInclusive<i32> = 2000..=2100;

/// A JSON body whose strings are trimmed and whose garde rules hold.
pub struct ValidatedJson<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()>> FromRequest for ValidatedJson<T> {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, Result<Self, Self::Error>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let body = Json::<Map<String, Value>>::from_request(request, payload);
        Box::pin(async move {
            let mut value = Value::Object(body.await?.into_inner());
            normalize_strings(&mut value, &mut String::new())?;
            Ok(Self(parse_and_validate(value)?))
        })
    }
}

/// A query string whose garde rules hold.
pub struct ValidatedQuery<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()>> FromRequest for ValidatedQuery<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(parse_query(request.query_string()).map(Self))
    }
}

pub fn build_json_config() -> JsonConfig {
    JsonConfig::default()
        .limit(MAX_BODY_BYTES)
        .error_handler(|error, _| {
            let code = match error {
                JsonPayloadError::Overflow { .. }
                | JsonPayloadError::OverflowKnownLength { .. } => ErrorCode::PayloadTooLarge,
                _ => ErrorCode::MalformedRequest,
            };
            let detail = error.to_string();
            ApiError::RefusedWithDetail { code, detail }.into()
        })
}

/// For a nullable PATCH field, together with `#[serde(default)]`: an absent field is `None` and
/// `null` is `Some(None)`.
pub fn deserialize_nullable<'de, T: Deserialize<'de>, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<T>>, D::Error> {
    Option::deserialize(deserializer).map(Some)
}

/// Keeps date arithmetic far from the limits of chrono and PostgreSQL.
pub fn validate_date(date: &NaiveDate, _: &()) -> garde::Result {
    if SUPPORTED_YEARS.contains(&date.year()) {
        Ok(())
    } else {
        Err(FieldErrorCode::OutOfRange.into())
    }
}

/// Also refuses what PostgreSQL would round, so that two instants keep their order once stored.
pub fn validate_instant(instant: &DateTime<Utc>, context: &()) -> garde::Result {
    let is_leap_second = instant.nanosecond() >= 1_000_000_000;
    let is_whole_microsecond = instant.nanosecond().is_multiple_of(1_000);
    if is_leap_second || !is_whole_microsecond {
        return Err(FieldErrorCode::Invalid.into());
    }
    validate_date(&instant.date_naive(), context)
}

fn parse_query<T: DeserializeOwned + Validate<Context = ()>>(query: &str) -> ApiResult<T> {
    let parameters = url::form_urlencoded::parse(query.as_bytes());
    for (name, value) in parameters {
        refuse_nul(&value, &name)?;
    }
    parse_and_validate(serde_urlencoded::Deserializer::new(parameters))
}

fn parse_and_validate<'de, T: DeserializeOwned + Validate<Context = ()>>(
    deserializer: impl Deserializer<'de>,
) -> ApiResult<T> {
    let parsed: T = serde_path_to_error::deserialize(deserializer)
        .map_err(field_errors::convert_serde_error)?;
    field_errors::validate(&parsed)?;
    Ok(parsed)
}

/// `path` is one buffer for the whole body. A copy for each value would take quadratic time.
fn normalize_strings(value: &mut Value, path: &mut String) -> ApiResult<()> {
    let path_length = path.len();
    match value {
        Value::String(text) => {
            refuse_nul(text, path.strip_prefix('.').unwrap_or(path))?;
            *text = text.trim().to_owned();
        }
        Value::Array(items) => {
            for (index, item) in items.iter_mut().enumerate() {
                path.replace_range(path_length.., &format!("[{index}]"));
                normalize_strings(item, path)?;
            }
        }
        Value::Object(fields) => {
            for (name, field) in fields {
                path.replace_range(path_length.., &format!(".{name}"));
                normalize_strings(field, path)?;
            }
        }
        Value::Null | Value::Bool(_) | Value::Number(_) => {}
    }
    Ok(())
}

/// PostgreSQL cannot store a NUL character in text.
fn refuse_nul(text: &str, path: &str) -> ApiResult<()> {
    if text.contains('\0') {
        return Err(ApiError::invalid_field(path, FieldErrorCode::Invalid));
    }
    Ok(())
}
