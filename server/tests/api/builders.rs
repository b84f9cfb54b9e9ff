//! Creates domain data through the API. Each `overrides` object replaces fields of a valid request.

use chrono::{DateTime, SecondsFormat, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestResponse, TestUser};

/// Parses a time in São Paulo: `YYYY-MM-DD HH:mm`, or `HH:mm` on Monday 2026-03-02, where the
/// test clock starts at 09:00.
pub fn parse_local_time(text: &str) -> DateTime<Utc> {
    let date_prefix = if text.contains(' ') {
        ""
    } else {
        "2026-03-02 "
    };
    format!("{date_prefix}{text}:00-03:00").parse().unwrap()
}

/// `parse_local_time` in the API's format.
pub fn format_local_time(text: &str) -> String {
    parse_local_time(text).to_rfc3339_opts(SecondsFormat::Secs, true)
}

pub fn merge(mut base: Value, overrides: Value) -> Value {
    base.as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    base
}

/// The path of `resource` in `collection`, such as `/courts/{id}`.
pub fn build_path(collection: &str, resource: &Value) -> String {
    format!("{collection}/{}", resource["id"].as_str().unwrap())
}

/// One field of each object in the array `resources`.
pub fn collect_field(resources: &Value, field: &str) -> Value {
    resources
        .as_array()
        .unwrap()
        .iter()
        .map(|resource| resource[field].clone())
        .collect()
}

/// Asserts that `actual` has every field of `expected`, with the same value.
#[track_caller]
pub fn assert_fields(actual: &Value, expected: Value) {
    for (field, expected_value) in expected.as_object().unwrap() {
        assert_eq!(
            actual.get(field),
            Some(expected_value),
            "field {field} of {actual}"
        );
    }
}

pub fn build_daily_hours(open: &str, close: &str) -> Value {
    (0..7)
        .map(|weekday| json!({"weekday": weekday, "open": open, "close": close}))
        .collect()
}

pub fn build_facility(overrides: Value) -> Value {
    let facility = json!({
        "id": Uuid::new_v4(), "name": "Arena Sol", "city": "Santos",
        "openingHours": build_daily_hours("08:00", "22:00"), "slotMinutes": 30,
    });
    merge(facility, overrides)
}

pub fn build_court(overrides: Value) -> Value {
    let court =
        json!({"id": Uuid::new_v4(), "name": "Quadra 1", "sports": ["beach_tennis", "footvolley"]});
    merge(court, overrides)
}

/// R$ 100,00 an hour at all times.
pub fn build_price_rule(overrides: Value) -> Value {
    let rule = json!({
        "id": Uuid::new_v4(), "weekdays": [0, 1, 2, 3, 4, 5, 6], "start": "00:00", "end": "00:00",
        "pricePerHourCents": 10_000,
    });
    merge(rule, overrides)
}

pub fn build_customer(overrides: Value) -> Value {
    merge(
        json!({"id": Uuid::new_v4(), "name": "Carla Dias", "phone": "(11) 98765-4321"}),
        overrides,
    )
}

/// A Pix payment.
pub fn build_payment(amount_cents: i64) -> Value {
    json!({"id": Uuid::new_v4(), "amountCents": amount_cents, "method": "pix"})
}

pub fn build_cancellation(overrides: Value) -> Value {
    merge(
        json!({"status": "cancelled", "cancelReason": "Imprevisto"}),
        overrides,
    )
}

/// Sends `fields` with a new request id and the version of `booking`.
pub async fn patch_booking(user: &TestUser, booking: &Value, fields: Value) -> TestResponse {
    let request = json!({"requestId": Uuid::new_v4(), "version": booking["version"]});
    user.patch(&build_path("/bookings", booking), merge(request, fields))
        .await
}

/// A facility open 08:00–22:00 every day in 30-minute slots, with one court, one customer and one
/// price rule of R$ 100,00 an hour.
pub struct TestFacility {
    pub owner: TestUser,
    pub facility: Value,
    pub court: Value,
    pub customer: Value,
    pub price_rule: Value,
}

impl TestFacility {
    pub async fn create(app: &TestApp) -> Self {
        Self::create_with(app, json!({})).await
    }

    /// Each call makes another facility, with its own owner.
    pub async fn create_with(app: &TestApp, overrides: Value) -> Self {
        let owner = app
            .sign_in(&format!("owner-{}@example.com", Uuid::new_v4().simple()))
            .await;
        let create = async |path, body| owner.post(path, body).await.expect_status(201);
        Self {
            facility: create("/facility", build_facility(overrides)).await,
            court: create("/courts", build_court(json!({}))).await,
            customer: create("/customers", build_customer(json!({}))).await,
            price_rule: create("/price-rules", build_price_rule(json!({}))).await,
            owner,
        }
    }

    pub async fn create_court(&self, overrides: Value) -> Value {
        self.owner
            .post("/courts", build_court(overrides))
            .await
            .expect_status(201)
    }

    pub async fn create_customer(&self, overrides: Value) -> Value {
        self.owner
            .post("/customers", build_customer(overrides))
            .await
            .expect_status(201)
    }

    pub async fn create_price_rule(&self, overrides: Value) -> Value {
        self.owner
            .post("/price-rules", build_price_rule(overrides))
            .await
            .expect_status(201)
    }

    pub async fn delete_default_price_rule(&self) {
        self.owner
            .delete(&build_path("/price-rules", &self.price_rule))
            .await
            .expect_status(204);
    }

    /// `start` and `end` are in the format of `parse_local_time`.
    pub fn build_booking(&self, start: &str, end: &str, overrides: Value) -> Value {
        let booking = json!({"customerId": self.customer["id"], "sport": "beach_tennis"});
        merge(merge(self.build_block(start, end), booking), overrides)
    }

    pub async fn post_booking(&self, start: &str, end: &str, overrides: Value) -> TestResponse {
        self.owner
            .post("/bookings", self.build_booking(start, end, overrides))
            .await
    }

    pub async fn create_booking(&self, start: &str, end: &str, overrides: Value) -> Value {
        self.post_booking(start, end, overrides)
            .await
            .expect_status(201)
    }

    pub async fn create_confirmed_booking(&self, start: &str, end: &str) -> Value {
        self.create_booking(start, end, json!({"status": "confirmed"}))
            .await
    }

    /// Returns the booking's detail.
    pub async fn update_booking(&self, booking: &Value, fields: Value) -> Value {
        patch_booking(&self.owner, booking, fields)
            .await
            .expect_status(200)
    }

    pub async fn get_booking(&self, booking: &Value) -> Value {
        self.owner
            .get(&build_path("/bookings", booking))
            .await
            .expect_status(200)
    }

    pub async fn post_payment(&self, booking: &Value, payment: Value) -> TestResponse {
        self.owner
            .post(
                &format!("{}/payments", build_path("/bookings", booking)),
                payment,
            )
            .await
    }

    /// Returns the booking's detail.
    pub async fn create_payment(&self, booking: &Value, amount_cents: i64) -> Value {
        self.post_payment(booking, build_payment(amount_cents))
            .await
            .expect_status(201)
    }

    pub fn build_block(&self, start: &str, end: &str) -> Value {
        json!({
            "id": Uuid::new_v4(), "courtId": self.court["id"],
            "startsAt": format_local_time(start), "endsAt": format_local_time(end),
        })
    }

    pub async fn create_block(&self, start: &str, end: &str) -> Value {
        self.owner
            .post("/blocks", self.build_block(start, end))
            .await
            .expect_status(201)
    }

    pub async fn get_schedule(&self, from: &str, to: &str) -> Value {
        self.owner
            .get(&format!("/schedule?from={from}&to={to}"))
            .await
            .expect_status(200)
    }

    pub async fn get_snapshot(&self) -> Value {
        self.owner.get("/sync").await.expect_status(200)
    }

    /// The changes after the `/sync` response `previous`.
    pub async fn get_changes(&self, previous: &Value) -> Value {
        let cursor = previous["cursor"].as_str().unwrap();
        self.owner
            .get(&format!("/sync?since={cursor}"))
            .await
            .expect_status(200)
    }

    /// The current state of `customer`, or null when it was deleted.
    pub async fn get_customer(&self, customer: &Value) -> Value {
        let snapshot = self.get_snapshot().await;
        let mut customers = snapshot["customers"].as_array().unwrap().iter();
        customers
            .find(|other| other["id"] == customer["id"])
            .cloned()
            .unwrap_or_default()
    }
}

/// A new application with one `TestFacility`.
pub async fn spawn_facility() -> (TestApp, TestFacility) {
    let app = TestApp::spawn().await;
    let facility = TestFacility::create(&app).await;
    (app, facility)
}
