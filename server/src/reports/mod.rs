//! Occupancy and revenue reports.
//!
//! PostgreSQL reduces a period's bookings to one row per business date, court and sport. Those
//! rows are combined with opening hours, court activity and blocks into `CourtDay`s, and every
//! figure about time is a sum over them.

mod breakdowns;
mod court_day;
mod half_hour_set;
mod model;
mod period;
mod report_builder;
mod repository;
mod routes;

pub use routes::configure;
