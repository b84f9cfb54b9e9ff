//! Price rules, and their resolution into the price of each half hour of the week.

mod gaps;
pub mod intervals;
pub mod model;
pub mod repository;
mod routes;

pub use routes::configure;
