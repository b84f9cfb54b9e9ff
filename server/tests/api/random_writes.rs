//! A seeded sequence of valid requests that compete for the same few slots.

use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use crate::builders::*;
use crate::support::{TestResponse, TestUser};

/// The business date of every write.
pub const WRITE_DATE: &str = "2026-03-03";

pub struct RandomWriter<'a> {
    arena: &'a TestFacility,
    user: &'a TestUser,
    courts: &'a [Value],
    rng: StdRng,
    customer: Value,
}

impl<'a> RandomWriter<'a> {
    pub async fn new(
        arena: &'a TestFacility,
        user: &'a TestUser,
        courts: &'a [Value],
        seed: u64,
    ) -> Self {
        let customer = user
            .post("/customers", build_customer(json!({})))
            .await
            .expect_status(201);
        Self {
            arena,
            user,
            courts,
            rng: StdRng::seed_from_u64(seed),
            customer,
        }
    }

    /// Sends one write, which the server may refuse because of an earlier or concurrent one.
    pub async fn write(&mut self) {
        let schedule = self.arena.get_schedule(WRITE_DATE, WRITE_DATE).await;
        let booking = schedule["bookings"]
            .as_array()
            .unwrap()
            .choose(&mut self.rng);
        let block = schedule["blocks"].as_array().unwrap().choose(&mut self.rng);
        let slot = self.generate_slot();
        let new_id = json!({"id": uuid::Uuid::from_u128(self.rng.random())});
        let user = self.user;

        let response = match (self.rng.random_range(0..24), booking, block) {
            (0..4, Some(booking), _) => patch_booking(user, booking, slot).await,
            (4..6, Some(booking), _) => {
                let fields = build_cancellation(json!({"depositOutcome": "refunded"}));
                patch_booking(user, booking, fields).await
            }
            (6, Some(booking), _) => {
                patch_booking(user, booking, json!({"status": "no_show"})).await
            }
            (7, Some(booking), _) => patch_booking(user, booking, json!({"paid": true})).await,
            (8..10, Some(booking), _) => user.delete(&build_path("/bookings", booking)).await,
            (10..12, _, _) => user.post("/blocks", merge(new_id, slot)).await,
            (12, _, Some(block)) => user.patch(&build_path("/blocks", block), slot).await,
            (13, _, Some(block)) => user.delete(&build_path("/blocks", block)).await,
            (14, _, _) => self.replace_customer().await,
            (15, _, _) => {
                let fields = json!({"pricePerHourCents": self.rng.random_range(1..20_000)});
                user.patch(&build_path("/price-rules", &self.arena.price_rule), fields)
                    .await
            }
            _ => {
                let fields = json!({"customerId": self.customer["id"], "sport": "footvolley", "note": "Rede"});
                user.post("/bookings", merge(merge(new_id, slot), fields))
                    .await
            }
        };
        assert!(
            [200, 201, 204, 404, 409].contains(&response.status),
            "{}",
            response.body
        );
    }

    async fn replace_customer(&mut self) -> TestResponse {
        let path = build_path("/customers", &self.customer);
        self.customer = self.arena.create_customer(json!({})).await;
        self.user.delete(&path).await
    }

    fn generate_slot(&mut self) -> Value {
        let start_step = self.rng.random_range(16..40);
        let end_step = start_step + self.rng.random_range(1..=4);
        let format_step = |step: u32| {
            format_local_time(&format!(
                "{WRITE_DATE} {:02}:{:02}",
                step / 2,
                step % 2 * 30
            ))
        };
        json!({
            "courtId": self.courts.choose(&mut self.rng).unwrap()["id"],
            "startsAt": format_step(start_step), "endsAt": format_step(end_step),
        })
    }
}
