use chrono::{DateTime, TimeDelta, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ErrorCode;
use crate::validation::validate_instant;

pub const MAX_BLOCK_REASON_LENGTH: usize = 120;
const MIN_BLOCK_DURATION: TimeDelta = TimeDelta::minutes(1);
const MAX_BLOCK_DURATION: TimeDelta = TimeDelta::days(366);

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "blocks")]
pub struct Block {
    pub id: Uuid,
    pub court_id: Uuid,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub reason: String,
    /// The court closure that made the block.
    #[schema(required)]
    pub closure_id: Option<Uuid>,
}

impl Block {
    pub fn check_duration(&self) -> Result<(), ErrorCode> {
        if (MIN_BLOCK_DURATION..=MAX_BLOCK_DURATION).contains(&(self.ends_at - self.starts_at)) {
            Ok(())
        } else {
            Err(ErrorCode::InvalidDuration)
        }
    }
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CreateBlockRequest {
    pub id: Uuid,
    pub court_id: Uuid,
    #[garde(custom(validate_instant))]
    pub starts_at: DateTime<Utc>,
    /// At most 366 days after `startsAt`.
    #[garde(custom(validate_instant))]
    pub ends_at: DateTime<Utc>,
    #[garde(length(chars, max = MAX_BLOCK_REASON_LENGTH))]
    pub reason: Option<String>,
}

impl From<CreateBlockRequest> for Block {
    fn from(request: CreateBlockRequest) -> Self {
        Self {
            id: request.id,
            court_id: request.court_id,
            starts_at: request.starts_at,
            ends_at: request.ends_at,
            reason: request.reason.unwrap_or_default(),
            closure_id: None,
        }
    }
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpdateBlockRequest {
    pub court_id: Option<Uuid>,
    #[garde(inner(custom(validate_instant)))]
    pub starts_at: Option<DateTime<Utc>>,
    #[garde(inner(custom(validate_instant)))]
    pub ends_at: Option<DateTime<Utc>>,
    #[garde(length(chars, max = MAX_BLOCK_REASON_LENGTH))]
    pub reason: Option<String>,
}

impl UpdateBlockRequest {
    pub fn apply_to(self, block: Block) -> Block {
        Block {
            court_id: self.court_id.unwrap_or(block.court_id),
            starts_at: self.starts_at.unwrap_or(block.starts_at),
            ends_at: self.ends_at.unwrap_or(block.ends_at),
            reason: self.reason.unwrap_or(block.reason),
            ..block
        }
    }
}
