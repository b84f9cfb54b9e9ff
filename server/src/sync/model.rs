use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::cursor::SyncCursor;
use crate::auth::Role;
use crate::blocks::model::Block;
use crate::bookings::model::Booking;
use crate::courts::model::Court;
use crate::customers::model::Customer;
use crate::facility::model::Facility;
use crate::notifications::Notification;
use crate::prices::intervals::PriceInterval;

#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncResponse {
    /// The `since` of the next request.
    pub cursor: String,
    pub revision: i64,
    /// A snapshot replaces the device's cache. It has the configuration, all customers and the
    /// latest notifications; the device reloads its days from `/schedule`.
    pub is_snapshot: bool,
    /// Null when no part of it changed.
    #[schema(required)]
    pub facility_config: Option<FacilityConfig>,
    pub customers: Vec<Customer>,
    pub bookings: Vec<Booking>,
    pub blocks: Vec<Block>,
    pub notifications: Vec<Notification>,
    /// A snapshot lists every deleted customer, whose data may remain in the device's unsent writes.
    pub deletions: Vec<Deletion>,
}

impl SyncResponse {
    /// A response without changes.
    pub fn new(cursor: SyncCursor) -> Self {
        Self {
            cursor: cursor.to_string(),
            revision: cursor.revision,
            ..Self::default()
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FacilityConfig {
    pub facility: Facility,
    /// In display order. Deleted courts stay listed, for their past bookings.
    pub courts: Vec<Court>,
    pub members: Vec<FacilityMember>,
    pub price_intervals: Vec<PriceInterval>,
}

/// A current or removed member, whose name the history shows.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FacilityMember {
    pub user_id: Uuid,
    pub name: String,
    pub role: Role,
    pub active: bool,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct Deletion {
    #[serde(rename = "type")]
    pub resource_type: CachedResourceType,
    pub id: Uuid,
}

/// The resources that a device caches one by one.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CachedResourceType {
    Customer,
    Booking,
    Block,
    Notification,
}
