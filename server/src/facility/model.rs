use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::opening_hours::{BusinessCalendar, OpeningHours, check_weekly_hours};
use crate::error::FieldErrorCode;
use crate::validation::deserialize_nullable;

pub const DEFAULT_TIMEZONE: Tz = Tz::America__Sao_Paulo;
pub const DEFAULT_CANCEL_NOTICE_HOURS: i32 = 24;
pub const DEFAULT_REMINDER_MINUTES: i32 = 120;

/// The effective date of a version that also applies to every date before it was written.
pub const EARLIEST_EFFECTIVE_DATE: NaiveDate = NaiveDate::from_ymd_opt(1, 1, 1).unwrap();

pub const BRAZILIAN_TIMEZONES: [Tz; 16] = [
    Tz::America__Araguaina,
    Tz::America__Bahia,
    Tz::America__Belem,
    Tz::America__Boa_Vista,
    Tz::America__Campo_Grande,
    Tz::America__Cuiaba,
    Tz::America__Eirunepe,
    Tz::America__Fortaleza,
    Tz::America__Maceio,
    Tz::America__Manaus,
    Tz::America__Noronha,
    Tz::America__Porto_Velho,
    Tz::America__Recife,
    Tz::America__Rio_Branco,
    Tz::America__Santarem,
    Tz::America__Sao_Paulo,
];

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Facility {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub name: String,
    pub city: String,
    #[schema(value_type = String, example = "America/Sao_Paulo")]
    pub timezone: Tz,
    /// A weekday that is not listed is closed.
    pub opening_hours: Vec<OpeningHours>,
    pub slot_minutes: i32,
    pub cancel_notice_hours: i32,
    pub reminder_minutes: i32,
    #[schema(required)]
    pub pix_key: Option<String>,
    pub created_at: DateTime<Utc>,
}

impl Facility {
    pub fn to_calendar(&self) -> BusinessCalendar {
        BusinessCalendar {
            timezone: self.timezone,
            weekly_hours: self.opening_hours.clone(),
        }
    }
}

/// The opening hours in force from `effective_date` until the next version.
#[derive(Clone, Debug)]
pub struct OpeningHoursVersion {
    pub effective_date: NaiveDate,
    pub weekly_hours: Vec<OpeningHours>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CreateFacilityRequest {
    pub id: Uuid,
    #[garde(length(chars, min = 1, max = 80))]
    pub name: String,
    #[garde(length(chars, min = 1, max = 80))]
    pub city: String,
    /// One of Brazil's IANA time zones. Defaults to America/Sao_Paulo.
    #[garde(inner(custom(validate_timezone)))]
    #[schema(value_type = Option<String>)]
    pub timezone: Option<Tz>,
    #[garde(custom(validate_opening_hours))]
    pub opening_hours: Vec<OpeningHours>,
    /// 30 or 60.
    #[garde(custom(validate_slot_minutes))]
    pub slot_minutes: i32,
    #[garde(range(min = 0, max = 72))]
    pub cancel_notice_hours: Option<i32>,
    #[garde(range(min = 1, max = 2880))]
    pub reminder_minutes: Option<i32>,
    #[garde(length(chars, max = 140))]
    pub pix_key: Option<String>,
}

impl CreateFacilityRequest {
    pub fn into_facility(self, owner_id: Uuid, created_at: DateTime<Utc>) -> Facility {
        Facility {
            id: self.id,
            owner_id,
            name: self.name,
            city: self.city,
            timezone: self.timezone.unwrap_or(DEFAULT_TIMEZONE),
            opening_hours: self.opening_hours,
            slot_minutes: self.slot_minutes,
            cancel_notice_hours: self
                .cancel_notice_hours
                .unwrap_or(DEFAULT_CANCEL_NOTICE_HOURS),
            reminder_minutes: self.reminder_minutes.unwrap_or(DEFAULT_REMINDER_MINUTES),
            pix_key: self.pix_key.filter(|key| !key.is_empty()),
            created_at,
        }
    }
}

#[derive(Debug, Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateFacilityRequest {
    #[garde(length(chars, min = 1, max = 80))]
    pub name: Option<String>,
    #[garde(length(chars, min = 1, max = 80))]
    pub city: Option<String>,
    /// Can change only until the first booking.
    #[garde(inner(custom(validate_timezone)))]
    #[schema(value_type = Option<String>)]
    pub timezone: Option<Tz>,
    #[garde(inner(custom(validate_opening_hours)))]
    pub opening_hours: Option<Vec<OpeningHours>>,
    #[garde(inner(custom(validate_slot_minutes)))]
    pub slot_minutes: Option<i32>,
    #[garde(range(min = 0, max = 72))]
    pub cancel_notice_hours: Option<i32>,
    #[garde(range(min = 1, max = 2880))]
    pub reminder_minutes: Option<i32>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[garde(length(chars, max = 140))]
    pub pix_key: Option<Option<String>>,
}

impl UpdateFacilityRequest {
    pub fn apply_to(self, facility: Facility) -> Facility {
        Facility {
            name: self.name.unwrap_or(facility.name),
            city: self.city.unwrap_or(facility.city),
            timezone: self.timezone.unwrap_or(facility.timezone),
            opening_hours: self.opening_hours.unwrap_or(facility.opening_hours),
            slot_minutes: self.slot_minutes.unwrap_or(facility.slot_minutes),
            cancel_notice_hours: self
                .cancel_notice_hours
                .unwrap_or(facility.cancel_notice_hours),
            reminder_minutes: self.reminder_minutes.unwrap_or(facility.reminder_minutes),
            pix_key: self
                .pix_key
                .unwrap_or(facility.pix_key)
                .filter(|key| !key.is_empty()),
            ..facility
        }
    }
}

fn validate_timezone(timezone: &Tz, _context: &()) -> garde::Result {
    if BRAZILIAN_TIMEZONES.contains(timezone) {
        Ok(())
    } else {
        Err(FieldErrorCode::Invalid.into())
    }
}

fn validate_opening_hours(weekly_hours: &[OpeningHours], _context: &()) -> garde::Result {
    Ok(check_weekly_hours(weekly_hours)?)
}

fn validate_slot_minutes(slot_minutes: &i32, _context: &()) -> garde::Result {
    if [30, 60].contains(slot_minutes) {
        Ok(())
    } else {
        Err(FieldErrorCode::OutOfRange.into())
    }
}
