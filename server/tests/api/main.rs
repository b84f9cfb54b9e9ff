//! Tests that go through HTTP to the real application, each on a PostgreSQL database of its own.
//! They form one binary, because linking is the slowest part of building them.

mod builders;
mod random_writes;
mod support;

mod blocks;
mod bookings;
mod closures;
mod courts;
mod customers;
mod export;
mod facility;
mod openapi;
mod payments;
mod prices;
mod reports;
mod schedule;
mod series;
mod sync;
