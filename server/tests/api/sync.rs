use std::cell::Cell;
use std::collections::BTreeMap;

use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::builders::*;
use crate::random_writes::{RandomWriter, WRITE_DATE};

#[actix_web::test]
async fn missing_cursor_gets_a_snapshot_without_bookings() {
    let (_app, arena) = spawn_facility().await;
    arena.create_booking("19:00", "20:00", json!({})).await;

    let snapshot = arena.get_snapshot().await;

    assert_fields(&snapshot, json!({"isSnapshot": true, "bookings": []}));
    assert_eq!(
        collect_field(&snapshot["customers"], "id"),
        json!([arena.customer["id"]])
    );
    assert_eq!(
        collect_field(&snapshot["notifications"], "type"),
        json!(["new_booking"])
    );
    assert_fields(
        &snapshot["facilityConfig"],
        json!({"facility": arena.facility, "courts": [arena.court]}),
    );
}

#[actix_web::test]
async fn current_cursor_gets_no_changes() {
    let (_app, arena) = spawn_facility().await;
    let snapshot = arena.get_snapshot().await;

    let changes = arena.get_changes(&snapshot).await;

    let expected = json!({
        "cursor": snapshot["cursor"], "isSnapshot": false, "facilityConfig": null, "customers": [],
    });
    assert_fields(&changes, expected);
}

#[actix_web::test]
async fn new_booking_arrives_with_its_customer_and_without_the_configuration() {
    let (_app, arena) = spawn_facility().await;
    arena.create_customer(json!({"name": "Davi Reis"})).await;
    arena.create_booking("18:00", "19:00", json!({})).await;
    let snapshot = arena.get_snapshot().await;
    let booking = arena.create_booking("19:00", "20:00", json!({})).await;

    let changes = arena.get_changes(&snapshot).await;

    assert_fields(
        &changes,
        json!({"isSnapshot": false, "facilityConfig": null, "bookings": [booking]}),
    );
    assert_eq!(
        collect_field(&changes["customers"], "bookingCount"),
        json!([2])
    );
}

#[actix_web::test]
async fn each_configuration_write_resends_the_configuration() {
    let (_app, arena) = spawn_facility().await;
    let writes = [
        ("/facility".to_owned(), json!({"city": "Guarujá"})),
        (
            build_path("/courts", &arena.court),
            json!({"name": "Central"}),
        ),
        (
            build_path("/price-rules", &arena.price_rule),
            json!({"pricePerHourCents": 1}),
        ),
        ("/me".to_owned(), json!({"name": "Ana Lima"})),
    ];

    for (path, fields) in writes {
        let snapshot = arena.get_snapshot().await;
        arena.owner.patch(&path, fields).await.expect_status(200);

        let changes = arena.get_changes(&snapshot).await;

        assert_ne!(
            changes["facilityConfig"], snapshot["facilityConfig"],
            "{path}"
        );
        assert_eq!(
            changes["facilityConfig"],
            arena.get_snapshot().await["facilityConfig"],
            "{path}"
        );
    }
}

#[actix_web::test]
async fn deletions_list_only_what_devices_cache_one_by_one() {
    let (_app, arena) = spawn_facility().await;
    let block = arena.create_block("19:00", "20:00").await;
    let snapshot = arena.get_snapshot().await;
    arena
        .owner
        .delete(&build_path("/blocks", &block))
        .await
        .expect_status(204);
    arena.delete_default_price_rule().await;

    let changes = arena.get_changes(&snapshot).await;

    assert_eq!(
        changes["deletions"],
        json!([{"type": "block", "id": block["id"]}])
    );
}

#[actix_web::test]
async fn snapshot_lists_the_deleted_customers() {
    let (_app, arena) = spawn_facility().await;
    let path = build_path("/customers", &arena.customer);
    arena.owner.delete(&path).await.expect_status(204);

    let snapshot = arena.get_snapshot().await;

    assert_eq!(
        snapshot["deletions"],
        json!([{"type": "customer", "id": arena.customer["id"]}])
    );
}

#[actix_web::test]
async fn member_receives_only_their_own_notifications() {
    let (app, arena) = spawn_facility().await;
    app.add_manager(&arena.owner, "bia@example.com").await;
    let snapshot = arena.get_snapshot().await;
    arena.create_booking("19:00", "20:00", json!({})).await;

    let changes = arena.get_changes(&snapshot).await;

    assert_eq!(
        collect_field(&changes["notifications"], "read"),
        json!([true])
    );
}

#[actix_web::test]
async fn unrecognized_cursor_gets_a_snapshot() {
    let (_app, arena) = spawn_facility().await;

    for cursor in [
        "",
        "0",
        "abc.1",
        "00000000000000000000000000000000.-9223372036854775808",
    ] {
        let response = arena.get_changes(&json!({"cursor": cursor})).await;
        assert_eq!(response["isSnapshot"], true, "{cursor}");
    }
}

#[actix_web::test]
async fn cursor_from_before_a_restore_or_far_behind_gets_a_snapshot() {
    let (app, arena) = spawn_facility().await;

    for statement in [
        "UPDATE facilities SET sync_epoch = gen_random_uuid()",
        "UPDATE facilities SET revision = revision + 100000",
    ] {
        let snapshot = arena.get_snapshot().await;
        sqlx::query(statement)
            .execute(&app.state.pool)
            .await
            .unwrap();

        assert_eq!(
            arena.get_changes(&snapshot).await["isSnapshot"],
            true,
            "{statement}"
        );
    }
}

/// What a device caches: the configuration, and every other resource by its id.
#[derive(Debug, Default, PartialEq)]
struct Replica {
    facility_config: Value,
    resources: BTreeMap<String, Value>,
}

impl Replica {
    /// Applies a `/sync` or `/schedule` response.
    fn apply(&mut self, response: &Value) {
        if !response["facilityConfig"].is_null() {
            self.facility_config = response["facilityConfig"].clone();
        }
        for collection in ["customers", "bookings", "blocks", "notifications"] {
            for resource in response[collection].as_array().into_iter().flatten() {
                self.resources
                    .insert(resource["id"].to_string(), resource.clone());
            }
        }
        for deletion in response["deletions"].as_array().into_iter().flatten() {
            self.resources.remove(&deletion["id"].to_string());
        }
    }
}

#[actix_web::test]
async fn follower_ends_equal_to_the_server_under_concurrent_writes() {
    const WRITER_COUNT: u64 = 5;
    let (_app, arena) = spawn_facility().await;
    let courts = [arena.court.clone(), arena.create_court(json!({})).await];
    let mut replica = Replica::default();
    let mut response = arena.get_snapshot().await;
    replica.apply(&response);
    let finished_writer_count = Cell::new(0);

    let writers = join_all((0..WRITER_COUNT).map(async |seed| {
        let mut writer = RandomWriter::new(&arena, &arena.owner, &courts, seed).await;
        for _ in 0..40 {
            writer.write().await;
        }
        finished_writer_count.update(|count| count + 1);
    }));
    let follower = async {
        let mut is_last_sync = false;
        while !is_last_sync {
            is_last_sync = finished_writer_count.get() == WRITER_COUNT;
            response = arena.get_changes(&response).await;
            assert_eq!(response["isSnapshot"], false);
            replica.apply(&response);
        }
    };
    futures_util::join!(writers, follower);

    let mut expected = Replica::default();
    expected.apply(&arena.get_snapshot().await);
    expected.apply(&arena.get_schedule(WRITE_DATE, WRITE_DATE).await);
    assert_eq!(replica, expected);
}
