//! Tests that go through HTTP to the real application, each on a PostgreSQL database of its own.
//! They form one binary, because linking is the slowest part of building them.

mod builders;
mod locks;
mod member_builders;
mod random_writes;
mod support;

mod account;
mod account_deletion;
mod authorization;
mod blocks;
mod bookings;
mod closures;
mod courts;
mod customers;
mod events;
mod export;
mod facility;
mod faults;
mod feature_interactions;
mod http;
mod inbox;
mod openapi;
mod payments;
mod prices;
mod production_binary;
mod public_pages;
mod push;
mod reminders;
mod reports;
mod schedule;
mod series;
mod sessions;
mod sign_in;
mod staff;
mod sync;
mod upgrades;
