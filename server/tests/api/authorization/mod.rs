//! Calls every route of the OpenAPI document as each kind of caller.

mod fixture;
mod table;

use std::collections::BTreeSet;

use futures_util::{StreamExt, stream};
use serde_json::Value;

use self::fixture::Fixture;
use self::table::{Row, build_table};
use crate::support::{TestApp, TestClient};

/// Sends the row's request. The body of `/events` never ends, so it is not read.
async fn call_route(client: &TestClient, fixture: &Fixture, row: &Row) -> (u16, String) {
    let (method, path_template) = row.route.split_once(' ').unwrap();
    let path = fixture.fill_path(path_template);
    let mut request = client.build_request(method.parse().unwrap(), &path);
    if !row.body.is_null() {
        request = request.json(&row.body);
    }
    let response = request.send().await.unwrap();
    let status = response.status().as_u16();
    match path_template {
        "/events" => (status, String::new()),
        _ => (status, response.text().await.unwrap()),
    }
}

/// Returns a description of each way in which the row at `row_index` is violated.
async fn check_row(app: &TestApp, row_index: usize) -> Vec<String> {
    let fixture = Fixture::create(app).await;
    let row = &build_table(&fixture)[row_index];
    let [anonymous, removed_manager, other_owner, manager] = row.expected_statuses;
    let mut violations = Vec::new();
    let mut call_as = async |caller: &str, client: &TestClient, expected_status: u16| {
        // Built again, so that each caller's create has its own id.
        let row = &build_table(&fixture)[row_index];
        let (status, body) = call_route(client, &fixture, row).await;
        let status_class = if (200..300).contains(&status) {
            200
        } else {
            status
        };
        if status_class != expected_status {
            violations.push(format!("{} as {caller}: {status} {body}", row.route));
        }
        body
    };

    let fingerprint = fixture.get_fingerprint().await;
    let outsider_bodies = [
        call_as("anonymous", app.anonymous(), anonymous).await,
        call_as("removed manager", &fixture.removed_manager, removed_manager).await,
        call_as("other owner", &fixture.other_owner, other_owner).await,
    ];
    let was_changed_by_outsider = fixture.get_fingerprint().await != fingerprint;
    call_as("manager", &fixture.manager, manager).await;
    // Shows that the request is valid, so that only the caller explains the refusals.
    if manager == 403 {
        call_as("owner", &fixture.facility.owner, 200).await;
    }

    if was_changed_by_outsider {
        violations.push(format!("{}: an outsider changed the facility", row.route));
    }
    if outsider_bodies
        .iter()
        .any(|body| fixture.is_mentioned_in(body))
    {
        violations.push(format!("{}: an outsider read the facility", row.route));
    }
    violations
}

#[actix_web::test]
async fn every_route_admits_only_the_callers_in_its_row() {
    let app = TestApp::spawn().await;
    let row_count = build_table(&Fixture::create(&app).await).len();

    let violations: Vec<String> = stream::iter(0..row_count)
        .map(|row_index| check_row(&app, row_index))
        .buffered(4)
        .concat()
        .await;

    assert!(violations.is_empty(), "{violations:#?}");
}

#[actix_web::test]
async fn table_has_every_route_of_the_openapi_document() {
    let app = TestApp::spawn().await;
    let table = build_table(&Fixture::create(&app).await);
    let document: Value = quadrario_server::openapi::get_document_json()
        .parse()
        .unwrap();

    let mut documented_routes = BTreeSet::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        let methods = operations.as_object().unwrap().keys();
        documented_routes.extend(methods.map(|method| format!("{} {path}", method.to_uppercase())));
    }
    let tested_routes: BTreeSet<String> = table
        .iter()
        .map(|row| row.route.split('?').next().unwrap().to_owned())
        .collect();

    let differences: Vec<_> = documented_routes
        .symmetric_difference(&tested_routes)
        .collect();
    assert!(
        differences.is_empty(),
        "in only one of the two: {differences:#?}"
    );
}
