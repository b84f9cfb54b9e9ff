use serde_json::{Value, json};
use uuid::Uuid;

use crate::builders::{TestFacility, merge};
use crate::member_builders::remove_manager;
use crate::support::{TestApp, TestUser};

/// A facility with one resource of each kind, and a user in each relation to it.
pub struct Fixture {
    pub facility: TestFacility,
    pub manager: TestUser,
    pub removed_manager: TestUser,
    pub other_owner: TestUser,
    /// Confirmed and unpaid.
    pub booking: Value,
    pub series_booking: Value,
    /// The resource that `{id}` stands for, by the first segment of the path.
    resources: Value,
}

fn generate_email() -> String {
    format!("user-{}@example.com", Uuid::new_v4().simple())
}

impl Fixture {
    pub async fn create(app: &TestApp) -> Self {
        let facility = TestFacility::create(app).await;
        let owner = &facility.owner;
        let create = async |path, body| owner.post(path, body).await.expect_status(201);
        let removed_manager = app.add_manager(owner, &generate_email()).await;
        remove_manager(&facility).await;
        let manager = app.add_manager(owner, &generate_email()).await;

        let booking = facility.create_confirmed_booking("10:00", "11:00").await;
        let paid_booking = facility.create_confirmed_booking("11:00", "12:00").await;
        let series = facility.build_booking("12:00", "13:00", json!({ "endDate": "2026-03-09" }));
        let series = create("/booking-series", series).await;
        facility.create_confirmed_booking("13:00", "14:00").await;
        let closure = create(
            "/court-closures",
            build_closure(&facility, "13:00", "14:00"),
        )
        .await;
        let invite = json!({ "id": Uuid::new_v4(), "email": generate_email() });
        let invite = create("/staff/invites", invite).await;
        let schedule = facility.get_schedule("2026-03-09", "2026-03-09").await;
        let resources = json!({
            "blocks": facility.create_block("14:00", "15:00").await,
            "booking-series": series,
            "bookings": booking,
            "court-closures": closure,
            "courts": facility.create_court(json!({ "name": "Quadra 2" })).await,
            "customers": facility.customer,
            "invitations": invite,
            "notifications": manager.get("/sync").await.expect_status(200)["notifications"][0],
            "payments": facility.create_payment(&paid_booking, 1_000).await["payments"][0],
            "price-rules": facility.price_rule,
            "staff": invite,
        });
        Self {
            other_owner: TestFacility::create(app).await.owner,
            series_booking: schedule["bookings"][0].clone(),
            facility,
            manager,
            removed_manager,
            booking,
            resources,
        }
    }

    pub fn get_id(&self, collection: &str) -> &str {
        self.resources[collection]["id"]
            .as_str()
            .unwrap_or_default()
    }

    pub fn fill_path(&self, template: &str) -> String {
        let collection = template.split('/').nth(1).unwrap();
        template
            .replace("{id}", self.get_id(collection))
            .replace("{customerId}", self.get_id("customers"))
    }

    pub fn is_mentioned_in(&self, text: &str) -> bool {
        let resources = self.resources.as_object().unwrap().values();
        resources
            .chain([&self.facility.facility, &self.facility.court])
            .any(|resource| text.contains(resource["id"].as_str().unwrap()))
    }

    /// Changes with any write to the facility. A removed manager may erase their own account, which
    /// takes a revision, so this compares contents.
    pub async fn get_fingerprint(&self) -> Value {
        let mut snapshot = self.facility.get_snapshot().await;
        snapshot["facilityConfig"]["members"].take();
        let schedule = self.facility.get_schedule("2026-03-02", "2026-03-31").await;
        let staff = self.facility.owner.get("/staff").await.expect_status(200);
        json!([
            snapshot["facilityConfig"],
            snapshot["customers"],
            schedule["bookings"],
            schedule["blocks"],
            staff
        ])
    }
}

pub fn build_closure(facility: &TestFacility, start: &str, end: &str) -> Value {
    let closure = json!({ "courtIds": [facility.court["id"]], "reason": "Chuva" });
    merge(facility.build_block(start, end), closure)
}
