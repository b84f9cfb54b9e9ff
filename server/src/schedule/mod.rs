//! The bookings and blocks of a range of business dates.

mod repository;
mod routes;

pub use routes::configure;
