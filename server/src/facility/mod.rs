//! The facility's settings, opening hours and business dates.

pub mod model;
pub mod opening_hours;
pub mod repository;
mod routes;
pub mod time_of_day;

pub use routes::configure;
