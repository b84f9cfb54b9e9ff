//! Courts, their sports and the dates on which they are active.

pub mod model;
pub mod repository;
mod routes;

pub use routes::configure;
