//! The Quadrário API. `application` assembles the features; each feature module registers its
//! routes in a `configure` function.

// Infrastructure
pub mod application;
pub mod clock;
pub mod database;
pub mod error;
pub mod health;
pub mod http;
pub mod jobs;
pub mod mail;
pub mod metrics;
pub mod openapi;
pub mod push;
pub mod settings;
pub mod state;
pub mod transaction;
pub mod validation;

// Features
pub mod account;
pub mod auth;
pub mod blocks;
pub mod bookings;
pub mod closures;
pub mod courts;
pub mod customers;
pub mod events;
pub mod export;
pub mod facility;
pub mod notifications;
pub mod payments;
pub mod prices;
pub mod public_pages;
pub mod reports;
pub mod schedule;
pub mod series;
pub mod staff;
pub mod sync;
