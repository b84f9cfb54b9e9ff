use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_type", rename_all = "snake_case")]
pub enum NotificationType {
    NewBooking,
    Cancellation,
    Reminder,
}

/// An inbox item. It holds no text: the app words it from the ids.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "notifications")]
pub struct Notification {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub notification_type: NotificationType,
    #[schema(required)]
    pub booking_id: Option<Uuid>,
    /// More than 1 for a bulk action.
    pub booking_count: i32,
    #[schema(required)]
    pub customer_id: Option<Uuid>,
    #[schema(required)]
    pub court_id: Option<Uuid>,
    #[schema(required)]
    pub starts_at: Option<DateTime<Utc>>,
    /// The member who made the change. Null for a reminder.
    #[schema(required)]
    pub actor_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
    pub read: bool,
}

/// What an alert is about. A bulk action sets only the fields that its bookings share.
#[derive(Debug, Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "booking_alert")]
pub struct BookingAlert {
    pub notification_type: NotificationType,
    pub booking_id: Option<Uuid>,
    pub booking_count: i32,
    pub customer_id: Option<Uuid>,
    pub court_id: Option<Uuid>,
    pub starts_at: Option<DateTime<Utc>>,
}

/// Which types of alert the user receives.
#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct NotificationSettings {
    pub new_booking: bool,
    pub cancellation: bool,
    pub reminder: bool,
}

#[derive(Debug, Clone, Copy, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "device_platform", rename_all = "snake_case")]
pub enum DevicePlatform {
    Android,
    Ios,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct DeviceTokenRequest {
    #[garde(length(bytes, min = 1, max = 1024))]
    #[schema(min_length = 1, max_length = 1024)]
    pub token: String,
    #[garde(skip)]
    pub platform: DevicePlatform,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct UpdateNotificationRequest {
    pub read: bool,
}
