//! The inbox, booking reminders and push delivery.

mod devices;
mod inbox;
mod model;
mod push_delivery;
mod push_text;
mod reminders;
mod routes;

pub use devices::delete_device_token;
pub use inbox::{delete_booking_notifications, delete_expired_data, record_booking_alert};
pub use model::{BookingAlert, Notification, NotificationSettings, NotificationType};
pub use push_delivery::send_due_pushes;
pub use reminders::record_due_reminders;
pub use routes::configure;
