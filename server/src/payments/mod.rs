//! Deposits and other payments that staff record against a booking. No money is processed.

pub mod model;
pub mod repository;
mod routes;

pub use routes::configure;
