//! A random facility history, played through the API and recorded for the reference.

use chrono::{DateTime, Datelike, Days, NaiveDate, NaiveTime, TimeDelta, Utc};
use chrono_tz::{America, Tz};
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestUser};

pub const FIRST_DATE: NaiveDate = NaiveDate::from_ymd_opt(2026, 3, 20).unwrap();
pub const DAY_COUNT: u64 = 18;
/// Each day's actions happen at this local minute. No opening hours cross it from the day before.
const ACTION_MINUTE: i64 = 7 * 60;
const BOOKING_ATTEMPTS_PER_DAY: usize = 7;
const SPORTS: [&str; 2] = ["tennis", "padel"];
const CANCELLATION_SOURCES: [&str; 2] = ["customer", "facility"];
const DEPOSIT_OUTCOMES: [&str; 2] = ["refunded", "kept"];
const TIMEZONES: [Tz; 4] = [
    America::Sao_Paulo,
    America::Manaus,
    America::Rio_Branco,
    America::Noronha,
];

/// Open and close minutes after midnight for each weekday from Sunday, or `None` when closed.
pub type WeeklyHours = [Option<(i64, i64)>; 7];

pub struct Block {
    pub court_id: String,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
}

pub struct Payment {
    pub booking_id: String,
    pub date: NaiveDate,
    pub method: &'static str,
    pub amount_cents: i64,
}

/// Changes are listed with the date on which they took effect, oldest first.
pub struct History {
    pub timezone: Tz,
    pub hours_changes: Vec<(NaiveDate, WeeklyHours)>,
    pub court_changes: Vec<(NaiveDate, String, bool)>,
    pub court_ids: Vec<String>,
    pub blocks: Vec<Block>,
    /// The latest API response for each booking.
    pub bookings: Vec<Value>,
    /// Refunded payments are removed.
    pub payments: Vec<Payment>,
}

impl History {
    pub fn to_instant(&self, date: NaiveDate, minute: i64) -> DateTime<Utc> {
        let local_time = date.and_time(NaiveTime::MIN) + TimeDelta::minutes(minute);
        local_time
            .and_local_timezone(self.timezone)
            .unwrap()
            .to_utc()
    }

    pub fn find_hours(&self, date: NaiveDate) -> Option<(i64, i64)> {
        let (_, hours) = self
            .hours_changes
            .iter()
            .rfind(|(since, _)| *since <= date)?;
        hours[date.weekday().num_days_from_sunday() as usize]
    }

    pub fn is_court_active(&self, court_id: &str, date: NaiveDate) -> bool {
        let is_in_force = |(since, id, _): &&(_, String, _)| *since <= date && id == court_id;
        self.court_changes
            .iter()
            .rfind(is_in_force)
            .is_some_and(|(_, _, active)| *active)
    }
}

pub struct Scenario {
    pub owner: TestUser,
    pub history: History,
    pub random: StdRng,
    customer_ids: Vec<Value>,
}

impl Scenario {
    pub async fn play(app: &TestApp, seed: u64) -> Self {
        let mut scenario = Self::create_facility(app, seed).await;
        for today in FIRST_DATE.iter_days().take(DAY_COUNT as usize) {
            app.clock
                .set(scenario.history.to_instant(today, ACTION_MINUTE));
            if today > FIRST_DATE {
                scenario.change_facility(today).await;
            }
            scenario.add_block(today).await;
            for _ in 0..BOOKING_ATTEMPTS_PER_DAY {
                scenario.add_booking(today).await;
            }
            for index in 0..scenario.history.bookings.len() {
                scenario.advance_booking(index, today).await;
            }
        }
        scenario
    }

    async fn create_facility(app: &TestApp, seed: u64) -> Self {
        let mut random = StdRng::seed_from_u64(seed);
        let hours = generate_hours(&mut random);
        let history = History {
            timezone: TIMEZONES[seed as usize % TIMEZONES.len()],
            hours_changes: vec![(NaiveDate::MIN, hours)],
            court_changes: Vec::new(),
            court_ids: Vec::new(),
            blocks: Vec::new(),
            bookings: Vec::new(),
            payments: Vec::new(),
        };
        app.clock.set(history.to_instant(FIRST_DATE, ACTION_MINUTE));
        let owner = app.sign_in(&format!("owner{seed}@example.com")).await;
        let facility = json!({
            "id": Uuid::new_v4(), "name": "Arena", "city": "Santos", "slotMinutes": 30,
            "timezone": history.timezone, "openingHours": to_json(hours),
        });
        owner.post("/facility", facility).await.expect_status(201);
        let mut customer_ids = Vec::new();
        for _ in 0..8 {
            let customer = json!({"id": Uuid::new_v4(), "name": "Ana", "phone": "11987654321"});
            let customer = owner.post("/customers", customer).await.expect_status(201);
            customer_ids.push(customer["id"].clone());
        }
        let mut scenario = Self {
            owner,
            history,
            random,
            customer_ids,
        };
        scenario.add_court(NaiveDate::MIN).await;
        scenario.add_court(NaiveDate::MIN).await;
        scenario
    }

    async fn add_court(&mut self, active_since: NaiveDate) {
        let id = Uuid::new_v4().to_string();
        let court = json!({"id": id, "name": &id[..8], "sports": SPORTS});
        self.owner.post("/courts", court).await.expect_status(201);
        self.history.court_ids.push(id.clone());
        self.history.court_changes.push((active_since, id, true));
    }

    fn choose_court(&mut self) -> String {
        self.history
            .court_ids
            .choose(&mut self.random)
            .unwrap()
            .clone()
    }

    async fn change_facility(&mut self, today: NaiveDate) {
        if self.random.random_bool(0.2) {
            let hours = generate_hours(&mut self.random);
            let change = json!({"openingHours": to_json(hours)});
            self.owner
                .patch("/facility", change)
                .await
                .expect_status(200);
            self.history.hours_changes.push((today, hours));
        }
        if self.random.random_bool(0.08) {
            self.add_court(today).await;
        }
        if self.random.random_bool(0.3) {
            let (court_id, active) = (self.choose_court(), self.random.random_bool(0.55));
            let path = format!("/courts/{court_id}");
            self.owner
                .patch(&path, json!({"active": active}))
                .await
                .expect_status(200);
            self.history.court_changes.push((today, court_id, active));
        }
    }

    async fn add_block(&mut self, today: NaiveDate) {
        let start_minute = ACTION_MINUTE + self.random.random_range(0..6000);
        let duration = *[20, 90, 245, 1800].choose(&mut self.random).unwrap();
        let block = Block {
            court_id: self.choose_court(),
            starts_at: self.history.to_instant(today, start_minute),
            ends_at: self.history.to_instant(today, start_minute + duration),
        };
        let request = json!({
            "id": Uuid::new_v4(), "courtId": block.court_id,
            "startsAt": block.starts_at, "endsAt": block.ends_at,
        });
        let response = self.owner.post("/blocks", request).await;
        if response.body["code"] != "slot_conflict" {
            response.expect_status(201);
            self.history.blocks.push(block);
        }
    }

    async fn add_booking(&mut self, today: NaiveDate) {
        let date = today + Days::new(self.random.random_range(0..4));
        let court_id = self.choose_court();
        let Some((open, close)) = self.history.find_hours(date) else {
            return;
        };
        if !self.history.is_court_active(&court_id, today) {
            return;
        }
        let start = 30 * self.random.random_range(open / 30..close / 30);
        let end = close.min(start + 30 * self.random.random_range(1..=6));
        let request = json!({
            "id": Uuid::new_v4(),
            "courtId": court_id,
            "customerId": self.customer_ids.choose(&mut self.random),
            "sport": SPORTS.choose(&mut self.random),
            "startsAt": self.history.to_instant(date, start),
            "endsAt": self.history.to_instant(date, end),
            "status": if self.random.random_bool(0.85) { "confirmed" } else { "pending" },
            "priceCents": self.random.random_range(2..30_000),
        });
        let response = self.owner.post("/bookings", request).await;
        if response.body["code"] != "slot_conflict" {
            self.history.bookings.push(response.expect_status(201));
        }
    }

    /// Sometimes records a payment for an open booking, and sometimes gives it a final status.
    async fn advance_booking(&mut self, index: usize, today: NaiveDate) {
        let status = self.history.bookings[index]["status"].clone();
        if (status != "pending" && status != "confirmed") || self.random.random_bool(0.7) {
            return;
        }
        if self.history.bookings[index]["paidCents"] == 0 && self.random.random_bool(0.6) {
            self.add_payment(index, today).await;
        }
        let booking = &self.history.bookings[index];
        let id = booking["id"].as_str().unwrap();
        let mut change = match self.random.random_range(0..10) {
            0..5 if status == "confirmed" => json!({"status": "completed"}),
            0..7 => json!({"status": "no_show"}),
            _ => json!({
                "status": "cancelled",
                "cancelReason": "Imprevisto",
                "cancellationSource": CANCELLATION_SOURCES.choose(&mut self.random),
                "depositOutcome": DEPOSIT_OUTCOMES.choose(&mut self.random),
            }),
        };
        if change["depositOutcome"] == "refunded" {
            self.history
                .payments
                .retain(|payment| payment.booking_id != id);
        }
        change["requestId"] = json!(Uuid::new_v4());
        change["version"] = booking["version"].clone();
        let response = self.owner.patch(&format!("/bookings/{id}"), change).await;
        self.history.bookings[index] = response.expect_status(200);
    }

    async fn add_payment(&mut self, index: usize, today: NaiveDate) {
        let booking = &self.history.bookings[index];
        let price_cents = booking["priceCents"].as_i64().unwrap();
        let payment = Payment {
            booking_id: booking["id"].as_str().unwrap().to_owned(),
            date: today,
            method: ["pix", "cash", "card", "other"]
                .choose(&mut self.random)
                .unwrap(),
            amount_cents: price_cents / self.random.random_range(1..=2),
        };
        let path = format!("/bookings/{}/payments", payment.booking_id);
        let request = json!({
            "id": Uuid::new_v4(), "amountCents": payment.amount_cents, "method": payment.method,
        });
        self.history.bookings[index] = self.owner.post(&path, request).await.expect_status(201);
        self.history.payments.push(payment);
    }
}

/// Days open from 06:00 on and close by 06:00 on the next day. Wednesday is never closed.
fn generate_hours(random: &mut StdRng) -> WeeklyHours {
    std::array::from_fn(|weekday| {
        let open = 30 * random.random_range(12..44);
        let close = 30 * random.random_range(open / 30 + 4..=60);
        (weekday == 3 || random.random_bool(0.85)).then_some((open, close))
    })
}

fn to_json(weekly_hours: WeeklyHours) -> Value {
    let format_time = |minute: i64| format!("{:02}:{:02}", minute / 60 % 24, minute % 60);
    let days = weekly_hours
        .iter()
        .enumerate()
        .filter_map(|(weekday, hours)| {
            let (open, close) = (*hours)?;
            Some(
                json!({"weekday": weekday, "open": format_time(open), "close": format_time(close)}),
            )
        });
    days.collect()
}
