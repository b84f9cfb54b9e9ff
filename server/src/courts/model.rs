use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::FieldErrorCode;

pub const MAX_SPORT_LENGTH: usize = 40;
pub const MAX_SPORT_COUNT: usize = 20;

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "courts")]
pub struct Court {
    pub id: Uuid,
    pub name: String,
    /// Ids of built-in sports, such as `beach_tennis`, or free text.
    pub sports: Vec<String>,
    pub active: bool,
    pub sort_order: i32,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CreateCourtRequest {
    pub id: Uuid,
    #[garde(length(chars, min = 1, max = 40))]
    pub name: String,
    #[garde(length(min = 1), custom(validate_sports))]
    pub sports: Vec<String>,
    /// Defaults to true.
    pub active: Option<bool>,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpdateCourtRequest {
    #[garde(length(chars, min = 1, max = 40))]
    pub name: Option<String>,
    #[garde(length(min = 1), inner(custom(validate_sports)))]
    pub sports: Option<Vec<String>>,
    pub active: Option<bool>,
    #[garde(range(min = 0, max = 1_000_000))]
    pub sort_order: Option<i32>,
}

impl UpdateCourtRequest {
    pub fn apply_to(self, court: Court) -> Court {
        Court {
            name: self.name.unwrap_or(court.name),
            sports: self.sports.map_or(court.sports, remove_duplicate_sports),
            active: self.active.unwrap_or(court.active),
            sort_order: self.sort_order.unwrap_or(court.sort_order),
            ..court
        }
    }
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReorderCourtsRequest {
    /// Courts that are not listed follow the listed ones, in their current order.
    #[garde(length(min = 1, max = 1000))]
    pub court_ids: Vec<Uuid>,
}

pub fn validate_sports(sports: &[String], _context: &()) -> garde::Result {
    if sports.iter().any(String::is_empty) {
        return Err(FieldErrorCode::Required.into());
    }
    if sports.len() > MAX_SPORT_COUNT
        || sports
            .iter()
            .any(|sport| sport.chars().count() > MAX_SPORT_LENGTH)
    {
        return Err(FieldErrorCode::TooLong.into());
    }
    Ok(())
}

/// Keeps the first of each sport, in order.
pub fn remove_duplicate_sports(sports: Vec<String>) -> Vec<String> {
    let mut unique_sports = Vec::new();
    for sport in sports {
        if !unique_sports.contains(&sport) {
            unique_sports.push(sport);
        }
    }
    unique_sports
}
