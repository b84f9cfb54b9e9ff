//! Sets up managers and their devices through the API.

use serde_json::{Value, json};

use crate::builders::{TestFacility, build_path, spawn_facility};
use crate::support::{TestApp, TestUser};

pub const DEVICE_TOKEN: &str = "manager-device";

/// A facility with a manager, whose phone is registered as `DEVICE_TOKEN`.
pub async fn spawn_facility_with_manager() -> (TestApp, TestFacility, TestUser) {
    let (app, facility) = spawn_facility().await;
    let manager = app.add_manager(&facility.owner, "bia@example.com").await;
    register_device(&manager, DEVICE_TOKEN).await;
    (app, facility, manager)
}

pub async fn register_device(user: &TestUser, token: &str) {
    let device = json!({ "token": token, "platform": "android" });
    user.put("/me/device-token", device)
        .await
        .expect_status(204);
}

pub async fn list_notifications(user: &TestUser, notification_type: &str) -> Vec<Value> {
    let snapshot = user.get("/sync").await.expect_status(200);
    let mut notifications = snapshot["notifications"].as_array().unwrap().clone();
    notifications.retain(|notification| notification["type"] == notification_type);
    notifications
}

/// Removes the facility's first manager.
pub async fn remove_manager(facility: &TestFacility) {
    let staff = facility.owner.get("/staff").await.expect_status(200);
    let path = build_path("/staff", &staff[1]);
    facility.owner.delete(&path).await.expect_status(204);
}
