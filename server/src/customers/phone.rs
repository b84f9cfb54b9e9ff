//! Brazilian phone numbers, from what people type or paste to E.164.

use crate::error::FieldErrorCode;

const COUNTRY_CODE: &str = "55";

/// The area codes that Anatel has assigned.
const AREA_CODES: [&str; 67] = [
    "11", "12", "13", "14", "15", "16", "17", "18", "19", "21", "22", "24", "27", "28", "31", "32",
    "33", "34", "35", "37", "38", "41", "42", "43", "44", "45", "46", "47", "48", "49", "51", "53",
    "54", "55", "61", "62", "63", "64", "65", "66", "67", "68", "69", "71", "73", "74", "75", "77",
    "79", "81", "82", "83", "84", "85", "86", "87", "88", "89", "91", "92", "93", "94", "95", "96",
    "97", "98", "99",
];

/// Returns the number in E.164, or the field error code that says why `input` is not one.
pub fn normalize_phone(input: &str) -> Result<String, FieldErrorCode> {
    if input.trim().is_empty() {
        return Err(FieldErrorCode::Required);
    }
    let digits: String = input.chars().filter(char::is_ascii_digit).collect();
    let starts_with_plus = input.chars().find(|c| *c == '+' || c.is_ascii_digit()) == Some('+');
    let national_number =
        strip_dialing_prefixes(&digits, starts_with_plus).ok_or(FieldErrorCode::InvalidPhone)?;

    let (area_code, subscriber_number) = match national_number.len() {
        8 | 9 => return Err(FieldErrorCode::MissingAreaCode),
        10 | 11 => national_number.split_at(2),
        _ => return Err(FieldErrorCode::InvalidPhone),
    };
    if !AREA_CODES.contains(&area_code) {
        return Err(FieldErrorCode::InvalidAreaCode);
    }
    let ninth_digit = match (subscriber_number.len(), subscriber_number.as_bytes()[0]) {
        (9, b'9') | (8, b'2'..=b'5') => "",
        (8, b'6'..=b'9') => "9",
        _ => return Err(FieldErrorCode::InvalidPhone),
    };
    Ok(format!(
        "+{COUNTRY_CODE}{area_code}{ninth_digit}{subscriber_number}"
    ))
}

/// Removes the country code, the trunk `0` and a carrier code. Returns `None` for another country.
fn strip_dialing_prefixes(digits: &str, starts_with_plus: bool) -> Option<&str> {
    let domestic_number = if starts_with_plus {
        digits.strip_prefix(COUNTRY_CODE)?
    } else if let Some(international_number) = digits.strip_prefix("00") {
        international_number.strip_prefix(COUNTRY_CODE)?
    } else if digits.len() > 11 {
        // 55 is also an area code, so it is the country code only before a whole number.
        digits.strip_prefix(COUNTRY_CODE).unwrap_or(digits)
    } else {
        digits
    };
    Some(match domestic_number.strip_prefix('0') {
        Some(number_with_carrier_code) if domestic_number.len() > 12 => {
            &number_with_carrier_code[2..]
        }
        Some(number) => number,
        None => domestic_number,
    })
}

#[cfg(test)]
mod tests {
    use serde::Deserialize;

    use super::*;

    #[derive(Deserialize)]
    struct PhoneCase {
        input: String,
        phone: Option<String>,
        error: Option<String>,
    }

    #[test]
    fn normalizes_the_cases_shared_with_the_app() {
        let cases: Vec<PhoneCase> =
            serde_json::from_str(include_str!("../../../fixtures/phone-cases.json")).unwrap();

        for case in cases {
            let expected = case.phone.ok_or_else(|| case.error.unwrap());
            let result = normalize_phone(&case.input).map_err(|code| code.to_string());
            assert_eq!(result, expected, "{:?}", case.input);
        }
    }
}
