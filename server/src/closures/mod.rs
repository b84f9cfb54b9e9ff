//! Closing courts for a period, as for rain or a holiday.

mod gaps;
pub mod model;
mod repository;
mod routes;
pub mod writes;

pub use routes::configure;
