use serde_json::{Value, json};
use uuid::Uuid;

use super::fixture::{Fixture, build_closure};
use crate::builders::{
    build_court, build_customer, build_facility, build_payment, build_price_rule,
};

/// For an anonymous caller, a removed manager, another facility's owner and a manager, in that
/// order. 200 stands for any success.
type ExpectedStatuses = [u16; 4];

const PUBLIC: ExpectedStatuses = [200, 200, 200, 200];
/// Gets as far as the validation of its empty body, with or without a token.
const PUBLIC_WITH_CREDENTIALS: ExpectedStatuses = [422, 422, 422, 422];
const OWN_ACCOUNT: ExpectedStatuses = [401, 200, 200, 200];
const INVITED_ADDRESS: ExpectedStatuses = [401, 404, 404, 404];
/// Acts on the caller's own facility.
const MEMBER: ExpectedStatuses = [401, 403, 200, 200];
const OWNER: ExpectedStatuses = [401, 403, 200, 403];
/// Names one of the fixture's resources.
const MEMBER_RESOURCE: ExpectedStatuses = [401, 403, 404, 200];
const OWNER_RESOURCE: ExpectedStatuses = [401, 403, 404, 403];

pub struct Row {
    pub route: &'static str,
    pub expected_statuses: ExpectedStatuses,
    pub body: Value,
}

#[rustfmt::skip]
pub fn build_table(fixture: &Fixture) -> Vec<Row> {
    const NO_BODY: Value = Value::Null;
    let facility = &fixture.facility;
    let id = Uuid::new_v4();
    let new_booking = facility.build_booking("19:00", "20:00", json!({}));
    let new_series = facility.build_booking("19:00", "20:00", json!({ "endDate": "2026-03-09" }));
    let new_closure = build_closure(facility, "19:00", "20:00");
    let booking_update = json!({ "requestId": id, "version": 1, "note": "Trazer bola" });
    let series_update = json!({ "requestId": id, "fromBookingId": fixture.series_booking["id"], "note": "Trazer bola" });
    let month_payment = json!({ "requestId": id, "month": "2026-03", "method": "pix", "expectedAmountCents": 20_000 });
    let court_order = json!({ "courtIds": [fixture.get_id("courts"), facility.court["id"]] });
    let alert_settings = json!({ "newBooking": false, "cancellation": false, "reminder": false });

    [
        ("GET /health/live", PUBLIC, NO_BODY),
        ("GET /health/ready", PUBLIC, NO_BODY),
        ("GET /openapi.json", PUBLIC, NO_BODY),
        ("GET /operator", PUBLIC, NO_BODY),
        ("GET /privacy", PUBLIC, NO_BODY),
        ("GET /terms", PUBLIC, NO_BODY),
        ("GET /account-deletion", PUBLIC, NO_BODY),
        ("POST /auth/request-code", PUBLIC, json!({ "email": "ana@example.com" })),
        ("POST /auth/verify", PUBLIC_WITH_CREDENTIALS, json!({})),
        ("POST /auth/refresh", PUBLIC_WITH_CREDENTIALS, json!({})),
        ("POST /auth/sign-out", PUBLIC_WITH_CREDENTIALS, json!({})),

        ("GET /me", OWN_ACCOUNT, NO_BODY),
        ("PATCH /me", OWN_ACCOUNT, json!({ "name": "Bia" })),
        ("POST /me/deletion", OWN_ACCOUNT, json!({ "facilityName": "Arena Sol" })),
        ("DELETE /me/deletion", OWN_ACCOUNT, NO_BODY),
        ("PUT /me/device-token", OWN_ACCOUNT, json!({ "token": id, "platform": "ios" })),
        ("PUT /me/notification-settings", OWN_ACCOUNT, alert_settings),
        ("POST /invitations/{id}/accept", INVITED_ADDRESS, NO_BODY),
        ("POST /invitations/{id}/decline", INVITED_ADDRESS, NO_BODY),

        ("POST /facility", [401, 200, 409, 409], build_facility(json!({}))),
        ("PATCH /facility", OWNER, json!({ "city": "Guarujá" })),
        ("GET /staff", OWNER, NO_BODY),
        ("POST /staff/invites", OWNER, json!({ "id": id, "email": "caio@example.com" })),
        ("POST /staff/invites/{id}/resend", OWNER_RESOURCE, NO_BODY),
        ("DELETE /staff/{id}", OWNER_RESOURCE, NO_BODY),
        ("POST /courts", OWNER, build_court(json!({ "name": "Quadra 3" }))),
        ("PUT /courts/order", OWNER_RESOURCE, court_order),
        ("PATCH /courts/{id}", OWNER_RESOURCE, json!({ "name": "Areia" })),
        ("DELETE /courts/{id}", OWNER_RESOURCE, NO_BODY),
        ("GET /price-rules", OWNER, NO_BODY),
        ("POST /price-rules", OWNER, build_price_rule(json!({}))),
        ("PATCH /price-rules/{id}", OWNER_RESOURCE, json!({ "pricePerHourCents": 100 })),
        ("DELETE /price-rules/{id}", OWNER_RESOURCE, NO_BODY),
        ("GET /reports?from=2026-03-01&to=2026-03-31", OWNER, NO_BODY),
        ("GET /export", OWNER, NO_BODY),
        ("GET /export/parts", OWNER, NO_BODY),
        ("GET /customers/{id}/export", OWNER_RESOURCE, NO_BODY),

        ("GET /sync", MEMBER, NO_BODY),
        ("GET /events", MEMBER, NO_BODY),
        ("GET /schedule?from=2026-03-02&to=2026-03-02", MEMBER, NO_BODY),
        ("POST /notifications/read-all", MEMBER, NO_BODY),
        ("PATCH /notifications/{id}", MEMBER_RESOURCE, json!({ "read": true })),
        ("POST /customers", MEMBER, build_customer(json!({}))),
        ("PATCH /customers/{id}", MEMBER_RESOURCE, json!({ "name": "Carla Reis" })),
        ("DELETE /customers/{id}", MEMBER_RESOURCE, NO_BODY),
        ("GET /customers/{id}/bookings", MEMBER_RESOURCE, NO_BODY),
        ("POST /bookings", MEMBER_RESOURCE, new_booking),
        ("GET /bookings/{id}", MEMBER_RESOURCE, NO_BODY),
        ("PATCH /bookings/{id}", MEMBER_RESOURCE, booking_update),
        ("DELETE /bookings/{id}", OWNER_RESOURCE, NO_BODY),
        ("POST /bookings/{id}/payments", MEMBER_RESOURCE, build_payment(1_000)),
        ("DELETE /payments/{id}", MEMBER_RESOURCE, NO_BODY),
        ("GET /booking-tasks?type=complete", MEMBER, NO_BODY),
        ("POST /booking-tasks/complete", MEMBER_RESOURCE, json!({ "bookingIds": [fixture.booking["id"]] })),
        ("POST /blocks", MEMBER_RESOURCE, facility.build_block("19:00", "20:00")),
        ("PATCH /blocks/{id}", MEMBER_RESOURCE, json!({ "reason": "Rede nova" })),
        ("DELETE /blocks/{id}", MEMBER_RESOURCE, NO_BODY),

        ("GET /booking-series?month=2026-03", MEMBER, NO_BODY),
        ("POST /booking-series", MEMBER_RESOURCE, new_series.clone()),
        ("POST /booking-series/preview", MEMBER_RESOURCE, new_series),
        ("GET /booking-series/{id}?month=2026-03", MEMBER_RESOURCE, NO_BODY),
        ("PATCH /booking-series/{id}", MEMBER_RESOURCE, series_update.clone()),
        ("POST /booking-series/{id}/preview", MEMBER_RESOURCE, series_update),
        ("POST /booking-series/{id}/end", MEMBER_RESOURCE, json!({})),
        ("POST /booking-series/{id}/payments", MEMBER_RESOURCE, month_payment),
        ("POST /booking-series/{id}/reprice", OWNER_RESOURCE, json!({ "requestId": id })),
        ("GET /court-closures", MEMBER, NO_BODY),
        ("POST /court-closures", MEMBER_RESOURCE, new_closure.clone()),
        ("POST /court-closures/preview", MEMBER_RESOURCE, new_closure),
        ("GET /court-closures/{id}", MEMBER_RESOURCE, NO_BODY),
        ("POST /court-closures/{id}/lift", MEMBER_RESOURCE, NO_BODY),
        ("PUT /court-closures/{id}/notified-customers/{customerId}", MEMBER_RESOURCE, NO_BODY),
    ]
    .map(|(route, expected_statuses, body)| Row { route, expected_statuses, body })
    .into()
}
