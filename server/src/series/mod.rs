//! Recurring bookings. Each occurrence is an ordinary confirmed booking that carries a `series_id`.
//!
//! An occurrence that was edited on its own is an exception, which changes to the series leave
//! as it is.

pub mod creation;
mod ending;
mod extension;
pub mod model;
pub mod month;
mod occurrences;
mod pricing;
mod recurrence;
pub mod repository;
pub mod requests;
mod routes;
mod update;

pub use ending::{end_court_series, end_customer_series};
pub use extension::extend_open_series;
pub use routes::configure;
