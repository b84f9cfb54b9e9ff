use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::gaps::PriceGap;
use crate::courts::model::MAX_SPORT_LENGTH;
use crate::error::FieldErrorCode;
use crate::facility::time_of_day::TimeOfDay;
use crate::validation::deserialize_nullable;

/// The largest hourly or manual price that can be typed: R$ 100.000,00.
pub const MAX_PRICE_CENTS: i64 = 10_000_000;

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "price_rules")]
pub struct PriceRule {
    pub id: Uuid,
    /// Null for every court.
    #[schema(required)]
    pub court_id: Option<Uuid>,
    /// Null for every sport.
    #[schema(required)]
    pub sport: Option<String>,
    /// The weekdays on which the rule starts. 0 is Sunday.
    pub weekdays: Vec<i32>,
    pub start: TimeOfDay,
    pub end: TimeOfDay,
    pub price_per_hour_cents: i64,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct PriceRuleList {
    /// In creation order.
    pub rules: Vec<PriceRule>,
    pub gaps: Vec<PriceGap>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CreatePriceRuleRequest {
    pub id: Uuid,
    pub court_id: Option<Uuid>,
    #[garde(length(chars, min = 1, max = MAX_SPORT_LENGTH))]
    pub sport: Option<String>,
    #[garde(custom(validate_weekdays))]
    pub weekdays: Vec<i32>,
    pub start: TimeOfDay,
    pub end: TimeOfDay,
    #[garde(range(min = 0, max = MAX_PRICE_CENTS))]
    pub price_per_hour_cents: i64,
}

impl CreatePriceRuleRequest {
    pub fn into_rule(self, created_at: DateTime<Utc>) -> PriceRule {
        PriceRule {
            id: self.id,
            court_id: self.court_id,
            sport: self.sport,
            weekdays: sort_weekdays(self.weekdays),
            start: self.start,
            end: self.end,
            price_per_hour_cents: self.price_per_hour_cents,
            created_at,
        }
    }
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpdatePriceRuleRequest {
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub court_id: Option<Option<Uuid>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[garde(length(chars, min = 1, max = MAX_SPORT_LENGTH))]
    pub sport: Option<Option<String>>,
    #[garde(inner(custom(validate_weekdays)))]
    pub weekdays: Option<Vec<i32>>,
    pub start: Option<TimeOfDay>,
    pub end: Option<TimeOfDay>,
    #[garde(range(min = 0, max = MAX_PRICE_CENTS))]
    pub price_per_hour_cents: Option<i64>,
}

impl UpdatePriceRuleRequest {
    pub fn apply_to(self, rule: PriceRule) -> PriceRule {
        PriceRule {
            court_id: self.court_id.unwrap_or(rule.court_id),
            sport: self.sport.unwrap_or(rule.sport),
            weekdays: self.weekdays.map_or(rule.weekdays, sort_weekdays),
            start: self.start.unwrap_or(rule.start),
            end: self.end.unwrap_or(rule.end),
            price_per_hour_cents: self
                .price_per_hour_cents
                .unwrap_or(rule.price_per_hour_cents),
            ..rule
        }
    }
}

fn validate_weekdays(weekdays: &[i32], _context: &()) -> garde::Result {
    if weekdays.is_empty() {
        return Err(FieldErrorCode::Required.into());
    }
    if weekdays.iter().any(|weekday| !(0..=6).contains(weekday)) {
        return Err(FieldErrorCode::OutOfRange.into());
    }
    Ok(())
}

fn sort_weekdays(mut weekdays: Vec<i32>) -> Vec<i32> {
    weekdays.sort_unstable();
    weekdays.dedup();
    weekdays
}
