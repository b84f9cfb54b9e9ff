//! Brings a device's cache up to date: the changes after its cursor, or a snapshot.

mod cursor;
mod model;
mod repository;
mod routes;

pub use routes::configure;
