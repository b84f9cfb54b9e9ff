//! Converts the errors of serde and garde into field paths and codes.

use std::borrow::Cow;
use std::fmt::Display;

use garde::Validate;
use garde::i18n::{
    I18n, InvalidCreditCard, InvalidEmail, InvalidPhoneNumber, InvalidUrl, IpKind, with_i18n,
};

use crate::error::{ApiError, ApiResult, FieldError, FieldErrorCode};

pub fn validate(value: &impl Validate<Context = ()>) -> ApiResult<()> {
    with_i18n(CodesAsMessages, || value.validate()).map_err(|report| {
        let errors = report.iter().map(|(path, error)| FieldError {
            field: convert_to_camel_case(&path.to_string()),
            code: FieldErrorCode::from_message(error.message()),
        });
        ApiError::Validation(errors.collect())
    })
}

pub fn convert_serde_error(error: serde_path_to_error::Error<impl Display>) -> ApiError {
    let full_path = error.path().to_string();
    let path = full_path.trim_start_matches('.');
    let message = error.inner().to_string();
    // serde reports a missing field at the path of its parent, and names it only in the message.
    match message.strip_prefix("missing field `") {
        Some(name) => ApiError::invalid_field(
            join_path(path, name.trim_end_matches('`')),
            FieldErrorCode::Required,
        ),
        None => ApiError::invalid_field(path, FieldErrorCode::from_message(&message)),
    }
}

fn join_path(parent: &str, name: &str) -> String {
    if parent.is_empty() {
        name.to_owned()
    } else {
        format!("{parent}.{name}")
    }
}

fn convert_to_camel_case(path: &str) -> String {
    let mut words = path.split('_');
    let mut result = words.next().unwrap_or_default().to_owned();
    for word in words {
        let mut characters = word.chars();
        result.extend(characters.next().map(|first| first.to_ascii_uppercase()));
        result.extend(characters);
    }
    result
}

/// Makes garde's built-in rules report a `FieldErrorCode` as their message.
struct CodesAsMessages;

macro_rules! map_rules_to_codes {
    ($($rule:ident($($argument:ty)?) => $code:ident,)*) => {
        $(fn $rule(&self $(, _: $argument)?) -> Cow<'static, str> {
            FieldErrorCode::$code.to_string().into()
        })*
    };
}

impl I18n for CodesAsMessages {
    map_rules_to_codes! {
        required_not_set() => Required,
        length_lower_than(usize) => TooShort,
        length_greater_than(usize) => TooLong,
        range_lower_than(&dyn Display) => OutOfRange,
        range_greater_than(&dyn Display) => OutOfRange,
        email_invalid(InvalidEmail) => InvalidEmail,
        phone_number_invalid(InvalidPhoneNumber) => InvalidPhone,
        credit_card_invalid(InvalidCreditCard) => Invalid,
        pattern_no_match(&dyn Display) => Invalid,
        contains_missing(&dyn Display) => Invalid,
        url_invalid(InvalidUrl) => Invalid,
        prefix_missing(&dyn Display) => Invalid,
        suffix_missing(&dyn Display) => Invalid,
        ip_invalid(IpKind) => Invalid,
        matches_field_mismatch(&dyn Display) => Invalid,
        ascii_invalid() => Invalid,
        alphanumeric_invalid() => Invalid,
    }
}
