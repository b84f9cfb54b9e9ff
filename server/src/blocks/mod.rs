//! Periods in which a court cannot be booked.

pub mod model;
pub mod repository;
mod routes;

pub use routes::configure;
