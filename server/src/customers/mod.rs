//! Customer records, their stored statistics and their erasure.

mod erasure;
pub mod model;
pub mod phone;
pub mod repository;
mod routes;
pub mod statistics;

pub use routes::configure;
pub use statistics::refresh_expired_statistics;
