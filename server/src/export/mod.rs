//! The data that the app turns into workbooks: a facility's, and one customer's.

mod model;
mod parts;
mod repository;
mod routes;

pub use routes::configure;
