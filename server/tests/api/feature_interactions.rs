//! Invariants that must survive a seeded mix of series, payments, closures, erasures, court and
//! opening hours changes and background jobs, while the clock runs through three weeks.

use std::collections::BTreeMap;

use chrono::{DurationRound, TimeDelta};
use quadrario_server::clock::Clock;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::builders::*;
use crate::support::{TestApp, TestResponse, parse_instant};

const STEP_COUNT: usize = 160;
const CLOSING_TIMES: [&str; 3] = ["22:00", "00:00", "02:00"];

struct Simulation {
    app: TestApp,
    facility: TestFacility,
    rng: StdRng,
}

impl Simulation {
    async fn start(seed: u64) -> Self {
        let (app, facility) = spawn_facility().await;
        facility.create_court(json!({"name": "Quadra 2"})).await;
        // The export orders customers by creation time.
        app.clock.advance(TimeDelta::minutes(1));
        facility.create_customer(json!({"name": "Davi Melo"})).await;
        let rng = StdRng::seed_from_u64(seed);
        Self { app, facility, rng }
    }

    async fn get_export(&self) -> Value {
        self.facility.owner.get("/export").await.expect_status(200)
    }

    /// Lets three hours pass, sends one write, which the server may refuse, and runs the jobs. No
    /// write asks to remove a payment.
    async fn run_step(&mut self) {
        self.app.clock.advance(TimeDelta::hours(3));
        let data = self.get_export().await;
        let response = match sort_bookings(&data).choose(&mut self.rng) {
            Some(booking) if self.rng.random_bool(0.6) => self.change_booking(&data, booking).await,
            _ => self.change_facility(&data).await,
        };
        assert!(response.status < 500, "{}", response.body);
        self.app.run_jobs().await;
    }

    async fn change_booking(&mut self, data: &Value, booking: &Value) -> TestResponse {
        let slot = self.generate_slot(data);
        let customer_id = self.choose(&data["customers"])["id"].clone();
        let series_path = booking["seriesId"]
            .as_str()
            .map(|id| format!("/booking-series/{id}"));
        let from_booking = json!({"requestId": Uuid::new_v4(), "fromBookingId": booking["id"]});
        let owner = &self.facility.owner;
        let fields = match (self.rng.random_range(0..11), series_path) {
            (0..2, Some(path)) => return owner.patch(&path, merge(from_booking, slot)).await,
            (2, Some(path)) => return owner.post(&format!("{path}/end"), from_booking).await,
            (3, Some(path)) => {
                let request = merge(from_booking, json!({"priceCents": 7_000}));
                return owner.post(&format!("{path}/reprice"), request).await;
            }
            (4..6, _) => {
                return self
                    .facility
                    .post_payment(booking, build_payment(3_000))
                    .await;
            }
            (6, _) => json!({"status": "completed", "paid": true}),
            (7, _) => json!({"status": "no_show"}),
            (8, _) => build_cancellation(json!({"depositOutcome": "refunded"})),
            (9, _) => json!({"customerId": customer_id}),
            _ => slot,
        };
        patch_booking(owner, booking, fields).await
    }

    async fn change_facility(&mut self, data: &Value) -> TestResponse {
        let slot = merge(self.generate_slot(data), json!({"id": Uuid::new_v4()}));
        let (court, customer) = (
            self.choose(&data["courts"]),
            self.choose(&data["customers"]),
        );
        let booking_fields =
            json!({"customerId": customer["id"], "sport": "footvolley", "status": "confirmed"});
        let owner = &self.facility.owner;
        match self.rng.random_range(0..12) {
            0..5 => {
                let series = merge(booking_fields, json!({"endDate": "2026-04-05"}));
                owner.post("/booking-series", merge(slot, series)).await
            }
            5..7 => {
                let fields =
                    json!({"courtIds": [court["id"]], "reason": "Chuva", "depositOutcome": "kept"});
                owner.post("/court-closures", merge(slot, fields)).await
            }
            7 => {
                self.facility.create_customer(json!({})).await;
                owner.delete(&build_path("/customers", customer)).await
            }
            8 => {
                let path = build_path("/courts", court);
                owner
                    .patch(&path, json!({"active": false}))
                    .await
                    .expect_status(200);
                owner.patch(&path, json!({"active": true})).await
            }
            9 => {
                let hours =
                    build_daily_hours("08:00", CLOSING_TIMES.choose(&mut self.rng).unwrap());
                owner
                    .patch("/facility", json!({"openingHours": hours}))
                    .await
            }
            _ => owner.post("/bookings", merge(slot, booking_fields)).await,
        }
    }

    /// A slot that starts from 19:00 to 00:00, within three days.
    fn generate_slot(&mut self, data: &Value) -> Value {
        let utc_midnight = self
            .app
            .clock
            .now()
            .duration_trunc(TimeDelta::days(1))
            .unwrap();
        let starts_at = utc_midnight
            + TimeDelta::days(self.rng.random_range(0..3))
            + TimeDelta::hours(self.rng.random_range(22..=27));
        let ends_at = starts_at + TimeDelta::hours(self.rng.random_range(1..=2));
        json!({"courtId": self.choose(&data["courts"])["id"], "startsAt": starts_at, "endsAt": ends_at})
    }

    fn choose<'a>(&mut self, items: &'a Value) -> &'a Value {
        list_items(items).choose(&mut self.rng).unwrap()
    }
}

fn list_items(array: &Value) -> &[Value] {
    array.as_array().unwrap()
}

/// The export orders simultaneous bookings by id, which differs between runs.
fn sort_bookings(data: &Value) -> Vec<&Value> {
    let mut bookings: Vec<_> = list_items(&data["bookings"]).iter().collect();
    bookings.sort_by_key(|booking| {
        let is_on_first_court = booking["courtId"] == data["courts"][0]["id"];
        (
            booking["startsAt"].as_str(),
            booking["cancelledAt"].as_str(),
            is_on_first_court,
        )
    });
    bookings
}

fn index_by_id(items: &Value) -> BTreeMap<String, Value> {
    let items = list_items(items).iter();
    items
        .map(|item| (item["id"].to_string(), item.clone()))
        .collect()
}

#[actix_web::test]
async fn no_payment_is_lost() {
    let mut simulation = Simulation::start(1).await;
    let mut payment_count = 0;

    for step_index in 0..STEP_COUNT {
        simulation.run_step().await;

        let previous_count = payment_count;
        payment_count = simulation.app.count_rows("payments").await;
        assert!(payment_count >= previous_count, "step {step_index}");
    }
    assert!(payment_count > 0);
}

#[actix_web::test]
async fn paid_amount_equals_the_payments_that_were_not_refunded() {
    let mut simulation = Simulation::start(2).await;
    for _ in 0..STEP_COUNT {
        simulation.run_step().await;
    }

    let data = simulation.get_export().await;

    assert!(!list_items(&data["payments"]).is_empty());
    for booking in list_items(&data["bookings"]) {
        let expected_cents: i64 = list_items(&data["payments"])
            .iter()
            .filter(|item| {
                item["bookingId"] == booking["id"] && item["payment"]["refundedAt"].is_null()
            })
            .map(|item| item["payment"]["amountCents"].as_i64().unwrap())
            .sum();
        assert_eq!(booking["paidCents"], expected_cents, "{booking}");
    }
}

#[actix_web::test]
async fn customer_counts_equal_their_bookings() {
    let mut simulation = Simulation::start(3).await;

    for _ in 0..STEP_COUNT {
        simulation.run_step().await;

        let data = simulation.get_export().await;
        let now = simulation.app.clock.now();
        let is_future_game = |booking: &Value| {
            booking["seriesId"].is_string()
                && booking["status"] == "confirmed"
                && parse_instant(booking["startsAt"].as_str().unwrap()) > now
        };
        for customer in list_items(&data["customers"]) {
            let count_bookings = |is_counted: &dyn Fn(&Value) -> bool| {
                let bookings = list_items(&data["bookings"]).iter();
                bookings
                    .filter(|booking| {
                        booking["customerId"] == customer["id"] && is_counted(booking)
                    })
                    .count()
            };
            let expected = json!({
                "bookingCount": count_bookings(&|booking| booking["status"] != "cancelled" && !is_future_game(booking)),
                "cancellationCount": count_bookings(&|booking| booking["cancellationSource"] == "customer"),
                "noShowCount": count_bookings(&|booking| booking["status"] == "no_show"),
            });
            assert_fields(customer, expected);
        }
    }
}

#[actix_web::test]
async fn device_that_follows_sync_ends_equal_to_the_server() {
    let mut simulation = Simulation::start(4).await;
    let mut response = simulation.facility.get_snapshot().await;
    let mut cache = index_by_id(&response["customers"]);
    let list_rows =
        |data: &Value| ["customers", "bookings", "blocks"].map(|list| index_by_id(&data[list]));

    for _ in 0..STEP_COUNT {
        simulation.run_step().await;
        response = simulation.facility.get_changes(&response).await;
        cache.extend(list_rows(&response).into_iter().flatten());
        for deletion in list_items(&response["deletions"]) {
            cache.remove(&deletion["id"].to_string());
        }
    }

    let expected = list_rows(&simulation.get_export().await)
        .into_iter()
        .flatten()
        .collect();
    assert_eq!(cache, expected);
}
