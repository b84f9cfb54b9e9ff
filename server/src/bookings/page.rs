//! Keyset pagination of bookings, ordered by start time and id.

use chrono::{DateTime, Utc};
use serde::de::Error;
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::Booking;
use crate::error::FieldErrorCode;

const PAGE_SIZE: usize = 50;
/// The row limit of a page's query. The extra row shows whether another page follows.
pub const PAGE_QUERY_LIMIT: i64 = PAGE_SIZE as i64 + 1;

/// The sort key of the last booking of the previous page.
#[derive(Clone, Copy, Debug)]
pub struct PageCursor {
    pub starts_at: DateTime<Utc>,
    pub id: Uuid,
}

impl PageCursor {
    fn parse(text: &str) -> Option<Self> {
        let (seconds, id) = text.split_once('_')?;
        let starts_at = DateTime::from_timestamp(seconds.parse::<u32>().ok()?.into(), 0)?;
        Some(Self {
            starts_at,
            id: id.parse().ok()?,
        })
    }
}

impl<'de> Deserialize<'de> for PageCursor {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        Self::parse(&String::deserialize(deserializer)?)
            .ok_or_else(|| D::Error::custom(FieldErrorCode::Invalid))
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingPage {
    /// At most 50.
    pub bookings: Vec<Booking>,
    /// The `cursor` of the next page, or null on the last one.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl BookingPage {
    /// `bookings` is the result of a query with `PAGE_QUERY_LIMIT`.
    pub fn new(mut bookings: Vec<Booking>) -> Self {
        let has_next_page = bookings.len() > PAGE_SIZE;
        bookings.truncate(PAGE_SIZE);
        let next_cursor = bookings
            .last()
            .filter(|_| has_next_page)
            .map(|booking| format!("{}_{}", booking.starts_at.timestamp(), booking.id));
        Self {
            bookings,
            next_cursor,
        }
    }
}
