//! Bookings: their rules, history and pending tasks.
//!
//! A new booking goes through `creation`. Every later change is made to a `BookingEdit`, which
//! applies the rules and collects the history, and is stored by `writes::save_booking_edits`.

pub mod creation;
pub mod edit;
pub mod history;
pub mod model;
pub mod page;
pub mod pricing;
pub mod repository;
pub mod requests;
mod routes;
pub mod rules;
pub mod rules_cache;
pub mod slot_rules;
mod submission;
mod tasks;
pub mod update;
pub mod writes;

pub use routes::configure;
